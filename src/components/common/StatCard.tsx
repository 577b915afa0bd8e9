import type { ReactElement } from 'react';

import { createStylesHook, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { FittedText } from './FittedText';
import { Skeleton } from './Skeleton';

interface StatCardProps {
  label: string;
  /** `undefined` shows a skeleton. */
  value: string | undefined;
  onPress?: () => void;
}

export function StatCard({ label, value, onPress }: StatCardProps): ReactElement {
  const { typography } = useTheme();
  const styles = useStyles();
  return (
    <Card accessible onPress={onPress} style={styles.card}>
      {value === undefined ? (
        <Skeleton width="60%" height={typography.figureSmall.lineHeight} />
      ) : (
        <FittedText variant="figureSmall">{value}</FittedText>
      )}
      <AppText variant="caption" color="secondary" align="center">
        {label}
      </AppText>
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
}));
