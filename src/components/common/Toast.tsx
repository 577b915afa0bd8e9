import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { createStylesHook, useTheme } from '../../theme';
import { AppButton, type Action } from './AppButton';
import { AppText } from './AppText';
import { messageIcons, type MessageTone } from './messageTone';
import { Tile } from './Tile';

export interface ToastContent {
  tone: MessageTone;
  message: string;
  action?: Action;
}

interface ToastProps extends ToastContent {
  onDismiss: () => void;
}

/** Only its action takes touches, so that the header buttons underneath stay usable. */
export function Toast({ tone, message, action, onDismiss }: ToastProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const isCompact = useIsCompactWidth();
  const insets = useSafeAreaInsets();
  useAnnouncement(message, { isQueued: true });

  return (
    <View style={[styles.overlay, { top: insets.top + theme.spacing.sm }]}>
      <Animated.View entering={FadeInUp.duration(theme.durations.short)} style={styles.animation}>
        <View role="alert" style={styles.toast}>
          <View style={styles.content}>
            {!isCompact && <Tile icon={messageIcons[tone]} tone={tone} />}
            <AppText variant="label" style={styles.message}>
              {message}
            </AppText>
          </View>
          {action && (
            <AppButton
              label={action.label}
              variant="text"
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
              style={styles.action}
            />
          )}
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radii, shadows }) => ({
  overlay: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'box-none',
  },
  animation: { pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
  action: { maxWidth: '40%' },
}));
