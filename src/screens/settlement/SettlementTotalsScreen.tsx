import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SettlementTotals } from '../../api/generated';
import { useCashBreakdown, useSettlementList } from '../../api/settlements';
import {
  Banner,
  Card,
  DetailLine,
  QueryContent,
  Separator,
  StackScreen,
  StaleDataBanner,
} from '../../components';
import { useBazaar } from '../../hooks/useBazaar';
import { useFormatter } from '../../hooks/useFormatter';
import { AmountHeading } from './components/AmountHeading';
import { CashBreakdownCard } from './components/CashBreakdownCard';
import { PayoutCalculation } from './components/PayoutCalculation';
import { TotalsCardSkeleton } from './components/TotalsCard';
import { getTotalLines } from './settlement.view';

export function SettlementTotalsScreen(): ReactElement {
  const { t } = useTranslation('settlement');
  const bazaar = useBazaar();
  const { formatAmount } = useFormatter();
  const listQuery = useSettlementList();
  const cashQuery = useCashBreakdown();
  const isDraft = bazaar.status !== 'settled';

  function renderReconciliation({
    registerRevenueCents,
    grossCents,
  }: SettlementTotals): ReactElement {
    const revenue = formatAmount(registerRevenueCents);
    const difference = formatAmount(Math.abs(registerRevenueCents - grossCents));
    return registerRevenueCents === grossCents ? (
      <Banner
        tone="success"
        title={t('reconciliation.equal')}
        message={t('reconciliation.equalMessage', { revenue })}
      />
    ) : (
      <Banner
        tone="warning"
        title={t('reconciliation.different', { difference })}
        message={t(isDraft ? 'reconciliation.draftMessage' : 'reconciliation.finalMessage', {
          revenue,
        })}
      />
    );
  }

  return (
    <StackScreen
      title={t('totals.title')}
      subtitle={bazaar.name}
      onRefresh={() => Promise.all([listQuery.refetch(), cashQuery.refetch()])}
    >
      <QueryContent query={listQuery} skeleton={<TotalsCardSkeleton />}>
        {({ totals }) => (
          <>
            <StaleDataBanner query={listQuery} />
            {renderReconciliation(totals)}
            <Card>
              <AmountHeading label={t('totals.payouts')} cents={totals.payoutCents} />
              <Separator />
              <PayoutCalculation lines={getTotalLines(totals)} amounts={totals} isDraft={isDraft} />
            </Card>
            <Card>
              <DetailLine
                isTotal
                label={t('totals.retained')}
                value={formatAmount(totals.grossCents - totals.payoutCents)}
              />
            </Card>
            <QueryContent query={cashQuery} skeleton={<TotalsCardSkeleton />}>
              {(breakdown) => (
                <CashBreakdownCard breakdown={breakdown} caption={t('cash.caption')} />
              )}
            </QueryContent>
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
