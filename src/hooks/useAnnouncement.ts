import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` whenever it changes, unless its screen is not focused. */
export function useAnnouncement(message: string | undefined): void {
  // Toasts, dialogs and sheets lie outside every screen, and have no navigation context.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (message !== undefined && navigation?.isFocused() !== false) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
