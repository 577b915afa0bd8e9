import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton, AppText, FittedText } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { createStylesHook } from '../../../theme';

interface TotalBarProps {
  lineCount: number;
  totalCents: number;
  isDisabled: boolean;
  onPay: () => void;
}

export function TotalBar({
  lineCount,
  totalCents,
  isDisabled,
  onPay,
}: TotalBarProps): ReactElement {
  const { t } = useTranslation(['register', 'common']);
  const styles = useStyles();
  const total = useFormatter().formatAmount(totalCents);
  const itemCountText = t('common:counts.items', { count: lineCount });

  return (
    <View style={styles.bar}>
      <View
        accessible
        role="summary"
        aria-label={t('cartTotal', { items: itemCountText, total })}
        style={styles.total}
      >
        <AppText variant="caption" color="secondary">
          {itemCountText}
        </AppText>
        <FittedText variant="figure">{total}</FittedText>
      </View>
      <AppButton
        label={t('payCash')}
        icon={Banknote}
        isDisabled={isDisabled}
        onPress={onPay}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radii }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
    marginHorizontal: -spacing.page,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  total: { flexShrink: 1, minWidth: '42%' },
  button: { flexGrow: 1, maxWidth: '54%', paddingHorizontal: spacing.md },
}));
