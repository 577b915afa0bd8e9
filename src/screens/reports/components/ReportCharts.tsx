import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reports } from '../../../api/generated';
import { AppButton, Columns } from '../../../components';
import { HourlyRevenueChart } from '../../../components/charts/HourlyRevenueChart';
import { findPeakHour, getHourlyTotals } from '../../../components/charts/hourlyTotals';
import { useBazaar } from '../../../hooks/useBazaar';
import { useFormatter } from '../../../hooks/useFormatter';
import { getCashierRanking, getVendorRanking } from '../report.view';
import { ChartCard } from './ChartCard';
import { FigureCard } from './FigureCard';
import { RankingRow } from './RankingRow';

const TOP_VENDOR_COUNT = 5;

interface ReportChartsProps {
  reports: Reports;
  date: string | undefined;
}

export function ReportCharts({ reports, date }: ReportChartsProps): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { formatAmount, formatPercentage } = formatter;
  const peakHour = findPeakHour(getHourlyTotals(reports.revenueByHour, useBazaar().timeZone));
  const vendors = reports.itemsSoldByVendor;

  return (
    <>
      <Columns>
        <FigureCard
          title={t('sellThrough')}
          exportName="sell-through"
          date={date}
          figure={formatPercentage(reports.sellThroughPct)}
          ratio={reports.sellThroughPct / 100}
          caption={t('soldOfItems', { soldCount: reports.soldItemCount, count: reports.itemCount })}
        />
        <FigureCard
          title={t('averageBasket')}
          exportName="average-basket"
          date={date}
          figure={formatAmount(reports.averageBasketCents)}
          caption={t('itemsPerSale', { average: reports.lineCount / reports.saleCount })}
        />
      </Columns>
      <ChartCard
        title={t('revenueByHour')}
        exportName="revenue-by-hour"
        date={date}
        caption={
          peakHour &&
          t('peakHour', { hour: peakHour.label, amount: formatAmount(peakHour.revenueCents) })
        }
      >
        <HourlyRevenueChart hours={reports.revenueByHour} size="large" />
      </ChartCard>
      <ChartCard title={t('itemsSoldByVendor')} exportName="items-sold-by-vendor" date={date}>
        {getVendorRanking(vendors.slice(0, TOP_VENDOR_COUNT), formatter).map((entry) => (
          <RankingRow key={entry.id} entry={entry} />
        ))}
        {vendors.length > TOP_VENDOR_COUNT && (
          <AppButton
            variant="secondary"
            label={t('showAllVendors', { vendorCount: vendors.length })}
            onPress={() => {
              navigation.navigate('VendorRanking', { date });
            }}
          />
        )}
      </ChartCard>
      <ChartCard title={t('revenueByCashier')} exportName="revenue-by-cashier" date={date}>
        {getCashierRanking(reports.revenueByCashier, formatter).map((entry) => (
          <RankingRow key={entry.id} entry={entry} />
        ))}
      </ChartCard>
    </>
  );
}
