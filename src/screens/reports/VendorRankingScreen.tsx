import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReports } from '../../api/reports';
import { Card, ListScreen } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import type { StackScreenProps } from '../../types/navigation';
import { RankingRow } from './components/RankingRow';
import { formatSaleDate, getVendorRanking } from './report.view';

export function VendorRankingScreen({ route }: StackScreenProps<'VendorRanking'>): ReactElement {
  const { t } = useTranslation('reports');
  const formatter = useFormatter();
  const locale = useLocale();
  const { date } = route.params;
  const query = useReports(date);

  return (
    <ListScreen
      layout="stack"
      title={t('itemsSoldByVendor')}
      subtitle={date === undefined ? t('allDays') : formatSaleDate(date, locale)}
      query={query}
      items={query.data && getVendorRanking(query.data.itemsSoldByVendor, formatter)}
      renderItem={(entry) => (
        <Card>
          <RankingRow entry={entry} />
        </Card>
      )}
      emptyState={{ icon: ChartColumn, title: t('empty.title'), message: t('empty.message') }}
    />
  );
}
