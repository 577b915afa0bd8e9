import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import { createStylesHook, useTheme, type AppTheme } from '../../theme';
import { Card } from './Card';

interface SkeletonProps {
  width?: DimensionValue;
  /** Defaults to the height of a line of text. */
  height?: number;
  radius?: keyof AppTheme['radii'];
}

export function Skeleton({
  width = '100%',
  height,
  radius = 'small',
}: SkeletonProps): ReactElement {
  const { colors, radii, typography } = useTheme();
  return (
    <View
      style={{
        width,
        height: height ?? typography.body.fontSize,
        borderRadius: radii[radius],
        backgroundColor: colors.raised,
      }}
    />
  );
}

export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={sizes.tile} height={sizes.tile} radius="tile" />
          <View style={styles.texts}>
            <Skeleton width={index % 2 === 0 ? '75%' : '60%'} />
            <Skeleton width="40%" />
          </View>
          <Skeleton width={sizes.control} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  rows: { flexShrink: 1, gap: spacing.sm, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  texts: { flex: 1, gap: spacing.sm },
}));
