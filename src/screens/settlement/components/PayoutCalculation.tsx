import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Settlement, SettlementTotals } from '../../../api/generated';
import { DetailLine, Separator } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { getLatePayoutCents } from '../settlement.model';
import type { AmountLine } from '../settlement.view';

interface PayoutCalculationProps {
  /** The lines whose sum is `amounts.payoutCents`. */
  lines: readonly AmountLine[];
  amounts: Settlement | SettlementTotals;
  isDraft: boolean;
}

/** Renders `lines` and, unless `isDraft`, the late, paid and outstanding amounts. */
export function PayoutCalculation({
  lines,
  amounts,
  isDraft,
}: PayoutCalculationProps): ReactElement {
  const { t } = useTranslation('settlement');
  const { formatAmount } = useFormatter();
  const balanceLines = [
    { label: t('lines.lateSales'), cents: getLatePayoutCents(amounts) },
    { label: t('lines.paid'), cents: -amounts.paidCents },
  ].filter((line) => line.cents !== 0);

  function renderLine({ label, cents }: AmountLine): ReactElement {
    const sign = cents < 0 ? '− ' : '';
    return <DetailLine key={label} label={label} value={sign + formatAmount(Math.abs(cents))} />;
  }

  return (
    <>
      {lines.map(renderLine)}
      {!isDraft && balanceLines.length > 0 && (
        <>
          <Separator />
          {renderLine({ label: t('lines.finalPayout'), cents: amounts.payoutCents })}
          {balanceLines.map(renderLine)}
          {amounts.outstandingCents !== 0 && (
            <DetailLine
              isTotal
              label={t(amounts.outstandingCents > 0 ? 'lines.outstanding' : 'lines.overpaid')}
              value={formatAmount(Math.abs(amounts.outstandingCents))}
            />
          )}
        </>
      )}
    </>
  );
}
