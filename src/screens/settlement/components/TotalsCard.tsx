import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SettlementTotals } from '../../../api/generated';
import { AppText, Card, Icon, Separator, Skeleton, StatusBadge } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { createStylesHook, useTheme } from '../../../theme';
import { AmountHeading } from './AmountHeading';

interface TotalsCardProps {
  totals: SettlementTotals;
  isDraft: boolean;
}

export function TotalsCard({ totals, isDraft }: TotalsCardProps): ReactElement {
  const { t } = useTranslation('settlement');
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatAmount } = useFormatter();
  const settledStatus = totals.unpaidCount === 0 ? 'paid' : 'final';
  const status = isDraft ? 'draft' : settledStatus;
  const { count, cents } = {
    draft: { count: totals.vendorCount, cents: totals.payoutCents },
    final: { count: totals.unpaidCount, cents: totals.unpaidCents },
    paid: { count: totals.paidCount, cents: totals.paidCents },
  }[status];
  const figures = [
    { label: t('lines.gross'), cents: totals.grossCents },
    { label: t('lines.commission'), cents: totals.commissionCents },
    { label: t('lines.fees'), cents: totals.feesCents },
  ];

  return (
    <Card
      onPress={() => {
        navigation.navigate('SettlementTotals');
      }}
    >
      <AmountHeading
        label={t(`totals.${status}`, { count })}
        cents={cents}
        badge={<StatusBadge status={status} />}
      />
      <Separator />
      <View style={styles.figures}>
        {figures.map((figure) => (
          <View key={figure.label} style={styles.figure}>
            <AppText variant="amount">{formatAmount(figure.cents)}</AppText>
            <AppText variant="caption" color="secondary">
              {figure.label}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.link}>
        <AppText variant="label" color="accent">
          {t('totals.title')}
        </AppText>
        <Icon icon={ChevronRight} size="small" color="accent" />
      </View>
    </Card>
  );
}

export function TotalsCardSkeleton(): ReactElement {
  const { typography } = useTheme();
  return (
    <Card>
      <Skeleton width="50%" />
      <Skeleton width="60%" height={typography.figure.lineHeight} />
      <Separator />
      <Skeleton height={typography.figure.lineHeight} />
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1 },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
