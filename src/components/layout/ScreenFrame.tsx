import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { createStylesHook } from '../../theme';
import { AccentGradient } from './AccentGradient';
import { useFocusedInputScroll } from './useFocusedInputScroll';

export interface ScreenBodyProps {
  /** Stays at the bottom, above the keyboard. It holds the main action. */
  footer?: ReactNode;
  /** Set it to false if the children scroll themselves, as a list does. */
  isScrollable?: boolean;
  /** Set it to false for children that reach the edges of the screen. */
  hasPadding?: boolean;
  hasGradient?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

interface ScreenFrameProps extends ScreenBodyProps {
  header?: ReactNode;
}

/** Keeps a screen clear of the system bars and the keyboard. */
export function ScreenFrame({
  header,
  footer,
  isScrollable = true,
  hasPadding = true,
  hasGradient = false,
  onRefresh,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactWidth();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollProps = useFocusedInputScroll();
  const isAboveTabBar = useContext(TabBarLayoutContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
  };

  return (
    // Edge-to-edge Android windows do not resize for the keyboard, so both platforms add padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {hasGradient && <AccentGradient />}
      <View style={[styles.fill, safeAreaStyle]}>
        {header}
        {isScrollable ? (
          <ScrollView
            {...scrollProps}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.scrollContent, hasPadding && styles.padded]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, hasPadding && styles.padded]}>{children}</View>
        )}
        {Boolean(footer) && (
          <View style={[styles.footer, isCompact && styles.footerBorder]}>{footer}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.lg },
  padded: { gap: spacing.md, paddingHorizontal: spacing.page },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.page,
  },
  // With large text, nearly every screen scrolls under its footer.
  footerBorder: { borderTopWidth: 1, borderTopColor: colors.border },
}));
