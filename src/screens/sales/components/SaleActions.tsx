import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton, AppText, Columns } from '../../../components';
import { useConfirmation } from '../../../context/ConfirmationContext';
import { useFormatter } from '../../../hooks/useFormatter';
import type { CartLine } from '../../../storage/types';
import { ShareReceiptButton } from '../../receipt/components/ShareReceiptButton';
import type { SaleRecord } from '../sale.model';
import { describeVoid, getVoidLabel } from '../sale.view';
import { useSaleReplacement } from '../useSaleReplacement';

interface SaleActionsProps {
  sale: SaleRecord;
  canVoid: boolean;
  /** `null` while no line is corrected. */
  correctedLines: CartLine[] | null;
}

export function SaleActions({ sale, canVoid, correctedLines }: SaleActionsProps): ReactElement {
  const { t } = useTranslation('sales');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const requestConfirmation = useConfirmation();
  const { replaceSale, isBusy } = useSaleReplacement(({ replacedBySaleId }) => {
    if (replacedBySaleId !== undefined) {
      navigation.navigate('SaleDetail', { saleId: replacedBySaleId });
    }
  });

  async function confirmVoid(): Promise<void> {
    const amount = formatter.formatAmount(sale.totalCents);
    const isConfirmed = await requestConfirmation({
      title: t('void.title', { time: formatter.formatTime(sale.createdAt) }),
      message: t('void.message', { count: sale.lines.length, amount }),
      confirmLabel: t('void.confirm'),
      cancelLabel: t('void.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      replaceSale(sale.id, [], t('void.done'));
    }
  }

  if (correctedLines) {
    const isEmpty = correctedLines.length === 0;
    return (
      <>
        <AppText variant="caption" color="secondary" align="center">
          {describeVoid(sale, correctedLines, formatter)}
        </AppText>
        <AppButton
          label={getVoidLabel(correctedLines)}
          isLoading={isBusy}
          onPress={() => {
            replaceSale(sale.id, correctedLines, t(isEmpty ? 'void.done' : 'correction.done'));
          }}
        />
      </>
    );
  }
  return (
    <Columns canWrap>
      <ShareReceiptButton sale={sale} />
      {canVoid && (
        <AppButton
          label={t('void.confirm')}
          icon={Ban}
          variant="danger"
          isLoading={isBusy}
          onPress={() => void confirmVoid()}
        />
      )}
    </Columns>
  );
}
