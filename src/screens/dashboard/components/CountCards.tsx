import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Summary } from '../../../api/generated';
import { Columns, StatCard } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { getSoldPercentage } from '../dashboard.model';

export function CountCards({ summary }: { summary: Summary | undefined }): ReactElement {
  const { t } = useTranslation(['common', 'dashboard']);
  const { formatCount, formatPercentage } = useFormatter();
  const openTab = useOpenTab();
  const soldPercentage = summary && getSoldPercentage(summary);

  return (
    <Columns>
      <StatCard
        label={t('destinations.Vendors')}
        value={summary && formatCount(summary.vendorCount)}
        onPress={() => {
          openTab('Vendors');
        }}
      />
      <StatCard
        label={t('destinations.Items')}
        value={summary && formatCount(summary.itemCount)}
        onPress={() => {
          openTab('Items');
        }}
      />
      <StatCard
        label={
          soldPercentage === undefined
            ? t('status.sold')
            : t('dashboard:soldShare', { percentage: formatPercentage(soldPercentage) })
        }
        value={summary && formatCount(summary.soldCount)}
      />
    </Columns>
  );
}
