import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedChoice } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { getQuickAmounts } from '../payment.model';

interface QuickAmountsProps {
  totalCents: number;
  tenderedCents: number;
  onSelect: (cents: number) => void;
}

export function QuickAmounts({
  totalCents,
  tenderedCents,
  onSelect,
}: QuickAmountsProps): ReactElement {
  const { t } = useTranslation('register');
  const { formatShortAmount } = useFormatter();
  return (
    <SegmentedChoice
      label={t('payment.quickAmounts')}
      options={[
        { value: totalCents, label: t('payment.exact') },
        ...getQuickAmounts(totalCents).map((value) => ({ value, label: formatShortAmount(value) })),
      ]}
      value={tenderedCents}
      onChange={onSelect}
    />
  );
}
