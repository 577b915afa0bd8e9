import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Settlement } from '../../../api/generated';
import { useSetPayment } from '../../../api/settlements';
import { AppButton, Columns } from '../../../components';
import { useConfirmation } from '../../../context/ConfirmationContext';
import { useToast } from '../../../context/ToastContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { getSettlementVendorName } from '../settlement.view';

export function PaymentButtons({ settlement }: { settlement: Settlement }): ReactElement {
  const { t } = useTranslation('settlement');
  const navigation = useNavigation();
  const { formatAmount } = useFormatter();
  const { showToast, showError } = useToast();
  const requestConfirmation = useConfirmation();
  const { id: settlementId, status, paidCents, outstandingCents } = settlement;
  const setPayment = useSetPayment(settlementId);
  const name = getSettlementVendorName(settlement);

  function payOutstandingAmount(): void {
    setPayment.mutate(paidCents + outstandingCents, {
      onError: showError,
      onSuccess: () => {
        const amount = formatAmount(outstandingCents);
        showToast({ tone: 'success', message: t('payment.done', { amount, name }) });
      },
    });
  }

  async function undoPayment(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('payment.undoTitle', { name }),
      message: t('payment.undoMessage', { amount: formatAmount(paidCents) }),
      confirmLabel: t('payment.undo'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setPayment.mutate(null, { onError: showError });
    }
  }

  if (status === 'draft') {
    return (
      <AppButton
        icon={HandCoins}
        label={t('payment.action')}
        onPress={() => {
          navigation.navigate('Finalization', { settlementIdToPay: settlementId });
        }}
      />
    );
  }
  return (
    <>
      <Columns canWrap>
        <AppButton
          variant="secondary"
          label={t('payment.otherAmount')}
          onPress={() => {
            navigation.navigate('SettlementPayment', { settlementId });
          }}
        />
        {status === 'paid' && (
          <AppButton
            variant="secondary"
            label={t('payment.undo')}
            onPress={() => void undoPayment()}
          />
        )}
      </Columns>
      {(status === 'final' || outstandingCents > 0) && (
        <AppButton
          icon={HandCoins}
          label={t('payment.actionWithAmount', { amount: formatAmount(outstandingCents) })}
          isLoading={setPayment.isPending}
          onPress={payOutstandingAmount}
        />
      )}
    </>
  );
}
