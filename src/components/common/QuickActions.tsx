import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { createStylesHook, useTheme, type Tone } from '../../theme';
import type { Action } from './AppButton';
import { AppText } from './AppText';
import { Card } from './Card';
import { Tile } from './Tile';

/** Fits a word of 15 letters at 100% text size. */
const MIN_GRID_COLUMN_WIDTH = 112;

export interface QuickAction extends Action {
  icon: LucideIcon;
  tone?: Tone;
  isHighlighted?: boolean;
}

interface QuickActionsProps {
  actions: readonly QuickAction[];
  /** A line holds up to four buttons, and becomes a grid if large text needs the width. */
  layout?: 'line' | 'grid';
}

export function QuickActions({ actions, layout = 'line' }: QuickActionsProps): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const isCompact = useIsCompactWidth();
  const lineWidth = width - 2 * spacing.page + spacing.sm;
  const canFitThreeColumns = lineWidth >= 3 * MIN_GRID_COLUMN_WIDTH * fontScale;
  const columnCount = canFitThreeColumns && actions.length !== 4 ? 3 : 2;
  const widthStyle =
    layout === 'grid' || isCompact
      ? { width: Math.floor(lineWidth / columnCount) - spacing.sm }
      : styles.lineAction;

  return (
    <View style={styles.actions}>
      {actions.map(({ label, icon, tone, isHighlighted, onPress }) => (
        <Card
          key={label}
          isHighlighted={isHighlighted}
          onPress={onPress}
          style={[styles.action, widthStyle]}
        >
          <Tile icon={icon} tone={tone} />
          <AppText variant="badge" align="center">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  lineAction: { flexGrow: 1, minWidth: '22%' },
}));
