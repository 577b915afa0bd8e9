import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettlementList, type SettlementFilters } from '../../api/settlements';
import {
  EmptyState,
  OnlineNeededState,
  QueryContent,
  SkeletonRows,
  TabScreen,
} from '../../components';
import { useBazaar } from '../../hooks/useBazaar';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOpenTab } from '../../hooks/useOpenTab';
import { CloseSaleStep } from './components/CloseSaleStep';
import { GenerateStep } from './components/GenerateStep';
import { PayoutListStep } from './components/PayoutListStep';
import { TotalsCardSkeleton } from './components/TotalsCard';

/** Shows the step that the bazaar has reached: close the sale, generate, or pay out. */
export function SettlementScreen(): ReactElement {
  const { t } = useTranslation(['settlement', 'common']);
  const bazaar = useBazaar();
  const { formatDateTime } = useFormatter();
  const openTab = useOpenTab();
  const [filters, setFilters] = useState<SettlementFilters>({});
  const query = useSettlementList(filters);
  const isOffline = useIsOffline(query.error);
  const header = {
    title: t('common:destinations.Settlement'),
    subtitle: bazaar.closedAt
      ? t('closedAt', { time: formatDateTime(bazaar.closedAt) })
      : bazaar.name,
  };

  if (isOffline) {
    return (
      <TabScreen {...header}>
        <OnlineNeededState onRetry={query.refetch} />
      </TabScreen>
    );
  }
  if (query.data === undefined || bazaar.status === 'setup') {
    const skeleton = (
      <>
        <TotalsCardSkeleton />
        <SkeletonRows />
      </>
    );
    return (
      <TabScreen {...header}>
        <QueryContent query={query} skeleton={skeleton}>
          {() => (
            <EmptyState
              icon={HandCoins}
              title={t('setup.title')}
              message={t('setup.message')}
              action={{
                label: t('setup.action'),
                onPress: () => {
                  openTab('Overview');
                },
              }}
            />
          )}
        </QueryContent>
      </TabScreen>
    );
  }
  if (bazaar.status === 'open') {
    return <CloseSaleStep header={header} list={query.data} />;
  }
  if (bazaar.status === 'closed' && query.data.totals.vendorCount === 0) {
    return <GenerateStep header={header} list={query.data} />;
  }
  return (
    <PayoutListStep
      header={header}
      list={query.data}
      query={query}
      filters={filters}
      onChangeFilters={setFilters}
    />
  );
}
