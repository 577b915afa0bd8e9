import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Summary } from '../../../api/generated';
import { Columns, StatCard } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { joinCaption } from '../../../utils/text';
import { getSoldPercentage } from '../dashboard.model';

export function CountCards({ summary }: { summary: Summary | undefined }): ReactElement {
  const { t } = useTranslation();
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
        label={joinCaption(
          t('status.sold'),
          soldPercentage !== undefined && formatPercentage(soldPercentage),
        )}
        value={summary && formatCount(summary.soldCount)}
      />
    </Columns>
  );
}
