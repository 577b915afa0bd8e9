import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStylesHook, useTheme, type Tone } from '../../theme';
import type { Action } from './AppButton';
import { AppText } from './AppText';
import { Card } from './Card';
import { Tile } from './Tile';

const MAX_LINE_ACTION_COUNT = 4;
/** Fits a word of 15 letters at 100% text size. */
const MIN_GRID_COLUMN_WIDTH = 112;

export interface QuickAction extends Action {
  icon: LucideIcon;
  tone?: Tone;
  isHighlighted?: boolean;
}

/** Up to four icon buttons share a line, and wrap if large text needs it. More form a grid. */
export function QuickActions({ actions }: { actions: readonly QuickAction[] }): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const lineWidth = width - 2 * spacing.page + spacing.sm;
  const columnCount = lineWidth / 3 >= MIN_GRID_COLUMN_WIDTH * fontScale ? 3 : 2;
  const widthStyle =
    actions.length > MAX_LINE_ACTION_COUNT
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
