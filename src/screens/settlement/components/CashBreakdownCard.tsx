import Banknote from 'lucide-react-native/icons/banknote';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CashBreakdown } from '../../../api/generated';
import { AppText, Card, Icon, SectionHeader } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { createStylesHook } from '../../../theme';

interface CashBreakdownCardProps {
  breakdown: CashBreakdown;
  caption?: string;
}

export function CashBreakdownCard({
  breakdown,
  caption,
}: CashBreakdownCardProps): ReactElement | null {
  const { t } = useTranslation('settlement');
  const styles = useStyles();
  const { formatAmount, formatCount, formatShortAmount } = useFormatter();
  if (breakdown.denominations.length === 0) {
    return null;
  }

  return (
    <Card>
      <SectionHeader
        variant="overline"
        title={t('cash.title', { amount: formatAmount(breakdown.totalCents) })}
      />
      <View style={styles.denominations}>
        {breakdown.denominations.map(({ valueCents, count, isNote }) => (
          <View key={valueCents} style={styles.denomination}>
            <Icon icon={isNote ? Banknote : Coins} size="small" color="accent" />
            <AppText variant="label">{`${formatCount(count)} × ${formatShortAmount(valueCents)}`}</AppText>
          </View>
        ))}
      </View>
      {breakdown.remainderCents > 0 && (
        <AppText variant="caption" color="warning">
          {t('cash.remainder', { amount: formatAmount(breakdown.remainderCents) })}
        </AppText>
      )}
      {caption !== undefined && (
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  denominations: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  denomination: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
  },
}));
