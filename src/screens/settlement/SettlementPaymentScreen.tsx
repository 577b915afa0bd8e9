import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import type { Settlement } from '../../api/generated';
import { useSetPayment, useSettlement } from '../../api/settlements';
import { AmountField, FormScreen, FormSection, useAppForm } from '../../components';
import { PendingScreen } from '../../components/layout/PendingScreen';
import { useFormatter } from '../../hooks/useFormatter';
import type { StackScreenProps } from '../../types/navigation';
import { MAX_AMOUNT_CENTS, parseCents } from '../../utils/amount';
import { createAmountSchema } from '../../utils/fieldSchemas';
import { getSettlementVendorName } from './settlement.view';

const PAYMENT_LIMITS = { minCents: 0, maxCents: MAX_AMOUNT_CENTS, stepCents: 1 };

function PaymentForm({ settlement }: { settlement: Settlement }): ReactElement {
  const { t } = useTranslation(['settlement', 'vendors']);
  const navigation = useNavigation();
  const formatter = useFormatter();
  const setPayment = useSetPayment(settlement.id);
  const dueCents = settlement.paidCents + settlement.outstandingCents;
  const form = useAppForm({
    schema: object({
      amount: createAmountSchema({ isRequired: true, limits: PAYMENT_LIMITS, formatter }),
    }),
    defaultValues: { amount: formatter.formatAmountInput(dueCents) },
    apiFields: { paidCents: 'amount' },
    onSubmit: ({ amount }) => setPayment.mutateAsync(parseCents(amount)),
    onSuccess: () => {
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={getSettlementVendorName(settlement)}
      subtitle={t('vendors:numbered', { number: settlement.vendorNumber })}
      form={form}
      submitLabel={t('payment.action')}
      submitIcon={HandCoins}
    >
      <FormSection
        icon={HandCoins}
        title={t('payment.due', { amount: formatter.formatAmount(dueCents) })}
      >
        <AmountField
          control={form.control}
          name="amount"
          label={t('payment.amount')}
          hint={
            settlement.paidCents > 0
              ? t('payment.earlierHint', { amount: formatter.formatAmount(settlement.paidCents) })
              : t('payment.hint')
          }
        />
      </FormSection>
    </FormScreen>
  );
}

export function SettlementPaymentScreen({
  route,
}: StackScreenProps<'SettlementPayment'>): ReactElement {
  const { t } = useTranslation('settlement');
  const query = useSettlement(route.params.settlementId);
  const settlement = query.data;
  if (settlement) {
    // The key resets the prefilled amount if a refresh changes what is due.
    return (
      <PaymentForm
        key={settlement.paidCents + settlement.outstandingCents}
        settlement={settlement}
      />
    );
  }
  return <PendingScreen title={t('payment.action')} query={query} />;
}
