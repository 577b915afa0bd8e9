import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  useEffect,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook, useTheme } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useSheetRegistration } from './SheetHost';

export const IsInSheetContext = createContext(false);

interface SheetProps {
  isOpen: boolean;
  /** Called after a swipe, a tap outside, the close button or Android's back button. */
  onClose: () => void;
  /** Called when the opening animation ends, from which time an input can take the focus. */
  onOpened?: () => void;
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** As tall as its content, which scrolls if necessary and is mounted only while `isOpen`. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  // The screen's keyboard would cover the sheet. This runs before an input in the sheet mounts.
  useLayoutEffect(() => {
    if (isOpen && Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  if (!isOpen) {
    return null;
  }
  return (
    <Portal>
      <OpenSheet {...sheetProps} />
    </Portal>
  );
}

function OpenSheet({
  onClose,
  onOpened,
  title,
  subtitle,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  useSheetRegistration();

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return (): void => {
      subscription.remove();
    };
  }, [onClose]);

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      aria-label={title}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        onClose={onClose}
        onChange={(index) => {
          if (index === 0) {
            onOpened?.();
          }
        }}
        topInset={insets.top + theme.spacing.lg}
        keyboardBlurBehavior="restore"
        animationConfigs={{ duration: theme.durations.long }}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + theme.spacing.lg }]}>
            <View style={styles.header}>
              <View style={styles.titles}>
                <AppText role="heading" variant="section">
                  {title}
                </AppText>
                {subtitle !== undefined && (
                  <AppText variant="caption" color="secondary">
                    {subtitle}
                  </AppText>
                )}
              </View>
              <IconButton icon={X} label={t('actions.close')} variant="plain" onPress={onClose} />
            </View>
            <IsInSheetContext value>{children}</IsInSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

// The library's own backdrop, background and handle carry accessibility labels in English only.

function Backdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        accessibilityRole="none"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={[style, styles.backdrop]}
      />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStylesHook(({ colors, spacing, radii, sizes }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: sizes.tile,
    height: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accentFill,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.page },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
}));
