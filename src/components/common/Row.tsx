import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { useLongestWordWidth } from '../../hooks/useLongestWordWidth';
import { createStylesHook, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IsInRowGroupContext } from './RowGroup';
import { Tile } from './Tile';
import { Touchable } from './Touchable';

interface RowProps extends AccessibilityProps {
  title: string;
  caption?: string;
  icon?: LucideIcon;
  /** The tile's text when there is no icon: a vendor number or initials. */
  tileText?: string | number;
  tone?: Tone;
  /** Replaces the tile. */
  leading?: ReactNode;
  amount?: string;
  badge?: ReactNode;
  hasChevron?: boolean;
  /** A second control. It lies outside the pressable area, since controls cannot be nested. */
  accessory?: ReactNode;
  onPress?: () => void;
  isHighlighted?: boolean;
  isDisabled?: boolean;
}

export function Row({
  title,
  caption,
  icon,
  tileText,
  tone,
  leading,
  amount,
  badge,
  hasChevron = false,
  accessory,
  onPress,
  isHighlighted = false,
  isDisabled,
  ...accessibilityProps
}: RowProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactWidth();
  const minTextWidth = Math.max(
    useLongestWordWidth(title, 'rowTitle'),
    useLongestWordWidth(caption ?? '', 'caption'),
  );
  const isInGroup = useContext(IsInRowGroupContext);
  const canFitTile = !isCompact || !accessory;
  const hasTile = canFitTile && (icon !== undefined || tileText !== undefined);
  const contentStyle = [styles.content, Boolean(accessory) && styles.contentBeforeAccessory];

  const content = (
    <>
      {hasTile ? <Tile icon={icon} text={tileText} tone={tone} /> : leading}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: minTextWidth }]}>
          <AppText variant="rowTitle">{title}</AppText>
          {Boolean(caption) && (
            <AppText variant="caption" color="secondary">
              {caption}
            </AppText>
          )}
        </View>
        {(amount !== undefined || Boolean(badge)) && (
          <View style={[styles.values, isCompact && styles.inlineValues]}>
            {amount !== undefined && <AppText variant="amount">{amount}</AppText>}
            {badge}
          </View>
        )}
      </View>
      {hasChevron && <Icon icon={ChevronRight} color="secondary" />}
    </>
  );

  return (
    <View style={[styles.row, !isInGroup && styles.card, isHighlighted && styles.highlighted]}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          isDisabled={isDisabled}
          style={contentStyle}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle} {...accessibilityProps}>
          {content}
        </View>
      )}
      {Boolean(accessory) && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tints, spacing, radii, sizes }) => ({
  row: { flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.accentFill, backgroundColor: tints.accent },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.mainControl,
    padding: spacing.md,
  },
  contentBeforeAccessory: { paddingRight: 0 },
  // The values wrap below the texts where they would otherwise break a word.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  values: { alignItems: 'flex-end', marginLeft: 'auto' },
  inlineValues: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    maxWidth: '100%',
  },
  accessory: { paddingHorizontal: spacing.xs },
}));
