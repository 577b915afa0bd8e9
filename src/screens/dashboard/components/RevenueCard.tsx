import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Summary } from '../../../api/generated';
import { AppText, Card, FittedText, Skeleton, StatusBadge } from '../../../components';
import { HourlyRevenueChart } from '../../../components/charts/HourlyRevenueChart';
import { useBazaar } from '../../../hooks/useBazaar';
import { useFormatter } from '../../../hooks/useFormatter';
import { createStylesHook, useTheme } from '../../../theme';

export function RevenueCard({ summary }: { summary: Summary | undefined }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { typography, sizes } = useTheme();
  const styles = useStyles();
  const { status } = useBazaar();

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="overline" color="secondary" style={styles.title}>
          {t('revenue.today')}
        </AppText>
        <StatusBadge status={status} />
      </View>
      {summary ? (
        <RevenueFigures summary={summary} />
      ) : (
        <View accessible role="progressbar" aria-label={t('common:loading')} style={styles.figures}>
          <Skeleton width="55%" height={typography.figure.lineHeight} />
          <Skeleton height={sizes.stateIcon} />
        </View>
      )}
    </Card>
  );
}

function RevenueFigures({ summary }: { summary: Summary }): ReactElement {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const bazaar = useBazaar();
  const { formatAmount, formatDateTime } = useFormatter();

  function getCaption(): string | undefined {
    if (bazaar.status === 'setup') {
      return t('revenue.startsAt', { time: formatDateTime(bazaar.startsAt) });
    }
    if (summary.totalRevenueCents !== summary.todayRevenueCents) {
      return t('revenue.total', { amount: formatAmount(summary.totalRevenueCents) });
    }
    return summary.totalRevenueCents === 0 ? t('revenue.none') : undefined;
  }

  const caption = getCaption();

  return (
    <View style={styles.figures}>
      <View>
        <FittedText variant="figure">{formatAmount(summary.todayRevenueCents)}</FittedText>
        {caption !== undefined && <AppText color="secondary">{caption}</AppText>}
      </View>
      <HourlyRevenueChart hours={summary.todayRevenueByHour} size="compact" />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  card: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  figures: { gap: spacing.sm },
}));
