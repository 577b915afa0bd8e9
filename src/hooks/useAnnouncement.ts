import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` whenever it changes, unless its screen is not focused.
 * Without `isQueued`, VoiceOver interrupts the current announcement.
 */
export function useAnnouncement(message: string | undefined, { isQueued = false } = {}): void {
  // Toasts, dialogs and sheets lie outside every screen, and have no navigation context.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (message !== undefined && navigation?.isFocused() !== false) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: isQueued });
    }
  }, [message, isQueued, navigation]);
}
