import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSummary } from '../../api/bazaars';
import { AppButton, ErrorState, StaleDataBanner, TabScreen } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useBazaar } from '../../hooks/useBazaar';
import { useFormatter } from '../../hooks/useFormatter';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { NextBazaarBanner } from '../bazaars/components/NextBazaarBanner';
import { ConflictBanner } from '../conflicts/components/ConflictBanner';
import { UnsavedItemsBanner } from '../items/components/UnsavedItemsBanner';
import { SyncBanner } from '../register/components/SyncBanner';
import { RegisterSummaryList } from '../registers/components/RegisterSummaryList';
import { BazaarChip } from './components/BazaarChip';
import { ClosingSteps } from './components/ClosingSteps';
import { CountCards } from './components/CountCards';
import { OfflineReadiness } from './components/OfflineReadiness';
import { RevenueCard } from './components/RevenueCard';
import { SetupChecklist } from './components/SetupChecklist';
import { Shortcuts } from './components/Shortcuts';
import { useMainAction } from './useMainAction';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation('dashboard');
  const { clock } = useServices();
  const { formatWeekday } = useFormatter();
  const { role, status } = useBazaar();
  const { unsyncedCount } = useSyncStatus();
  const mainAction = useMainAction();
  const query = useSummary();
  const summary = query.data;
  const isOrganizer = role === 'organizer';
  const hasClosed = status === 'closed' || status === 'settled';

  return (
    <TabScreen
      title={t('title')}
      // A cached summary shows the date of `dataUpdatedAt`.
      subtitle={formatWeekday(summary ? query.dataUpdatedAt : clock.now())}
      actions={<BazaarChip />}
      footer={mainAction && <AppButton {...mainAction} />}
      hasGradient
      onRefresh={query.refetch}
    >
      {summary && <StaleDataBanner query={query} />}
      {unsyncedCount > 0 && <SyncBanner />}
      <UnsavedItemsBanner />
      <NextBazaarBanner />
      {isOrganizer && summary && <ConflictBanner conflictCount={summary.conflictCount} />}
      {isOrganizer && hasClosed && <ClosingSteps status={status} />}
      {!summary && query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <>
          {isOrganizer && status === 'setup' && summary ? (
            <SetupChecklist summary={summary} />
          ) : (
            <RevenueCard summary={summary} />
          )}
          <CountCards summary={summary} />
        </>
      )}
      {isOrganizer && <Shortcuts />}
      {isOrganizer && status !== 'setup' && <RegisterSummaryList />}
      {role !== 'helper' && !hasClosed && <OfflineReadiness />}
    </TabScreen>
  );
}
