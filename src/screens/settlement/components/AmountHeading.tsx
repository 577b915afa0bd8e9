import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, FittedText } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { createStylesHook } from '../../../theme';

interface AmountHeadingProps {
  label: string;
  cents: number;
  badge?: ReactNode;
}

export function AmountHeading({ label, cents, badge }: AmountHeadingProps): ReactElement {
  const styles = useStyles();
  const { formatAmount } = useFormatter();
  return (
    <View style={styles.heading}>
      <View style={styles.labelLine}>
        <AppText variant="overline" color="secondary" style={styles.label}>
          {label}
        </AppText>
        {badge}
      </View>
      <FittedText variant="figure">{formatAmount(cents)}</FittedText>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  heading: { gap: spacing.xs },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
}));
