import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAcceptLateSales } from '../../../api/sales';
import { AppButton } from '../../../components';
import { useConfirmation } from '../../../context/ConfirmationContext';
import { useToast } from '../../../context/ToastContext';
import { useFormatter } from '../../../hooks/useFormatter';

interface AcceptLateSalesButtonProps {
  saleCount: number;
  totalCents: number;
}

export function AcceptLateSalesButton({
  saleCount,
  totalCents,
}: AcceptLateSalesButtonProps): ReactElement {
  const { t } = useTranslation('conflicts');
  const { formatAmount } = useFormatter();
  const requestConfirmation = useConfirmation();
  const { showToast, showError } = useToast();
  const acceptance = useAcceptLateSales();

  async function confirmAcceptance(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('lateSales.title', { saleCount }),
      message: t('lateSales.message', { amount: formatAmount(totalCents) }),
      confirmLabel: t('lateSales.confirm'),
    });
    if (isConfirmed) {
      await acceptance.mutateAsync();
      showToast({ tone: 'success', message: t('lateSales.done') });
    }
  }

  return (
    <AppButton
      label={t('lateSales.action', { saleCount })}
      icon={CheckCheck}
      variant="text"
      isLoading={acceptance.isPending}
      onPress={() => void confirmAcceptance().catch(showError)}
    />
  );
}
