import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReports } from '../../api/reports';
import {
  EmptyState,
  FilterChips,
  OnlineNeededState,
  QueryContent,
  StaleDataBanner,
  TabScreen,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLocale } from '../../hooks/useLocale';
import { joinCaption } from '../../utils/text';
import { ReportCharts } from './components/ReportCharts';
import { ReportsSkeleton } from './components/ReportsSkeleton';
import { formatSaleDate } from './report.view';

const ALL_DAYS = 'all';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { formatAmount } = useFormatter();
  const locale = useLocale();
  const [selectedDay, setSelectedDay] = useState(ALL_DAYS);
  const date = selectedDay === ALL_DAYS ? undefined : selectedDay;
  const query = useReports(date);
  const isOffline = useIsOffline(query.error);
  const title = t('common:destinations.Reports');

  if (isOffline) {
    return (
      <TabScreen title={title}>
        <OnlineNeededState onRetry={query.refetch} />
      </TabScreen>
    );
  }

  // Placeholder data belongs to the previous day, and only keeps the day selector in place.
  const dayReports = query.isPlaceholderData ? undefined : query.data;
  const subtitle =
    dayReports &&
    joinCaption(
      t('common:counts.sales', { count: dayReports.saleCount }),
      formatAmount(dayReports.revenueCents),
    );
  const dayOptions = (query.data?.saleDates ?? [])
    .map((saleDate) => ({ value: saleDate, label: formatSaleDate(saleDate, locale) }))
    .reverse();

  return (
    <TabScreen
      title={title}
      subtitle={query.isPending || query.isPlaceholderData ? null : subtitle}
      onRefresh={query.refetch}
    >
      {(dayOptions.length > 1 || date !== undefined) && (
        <FilterChips
          label={t('day')}
          options={[{ value: ALL_DAYS, label: t('allDays') }, ...dayOptions]}
          value={selectedDay}
          onChange={setSelectedDay}
        />
      )}
      {query.data && <StaleDataBanner query={query} />}
      <QueryContent
        query={{ data: dayReports, error: query.error, refetch: query.refetch }}
        skeleton={<ReportsSkeleton />}
      >
        {(reports) =>
          reports.saleCount === 0 ? (
            <EmptyState icon={ChartColumn} title={t('empty.title')} message={t('empty.message')} />
          ) : (
            <ReportCharts reports={reports} date={date} />
          )
        }
      </QueryContent>
    </TabScreen>
  );
}
