import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Speaks `message` when it changes, unless the caller is on a covered screen or an inactive tab.
 * iOS ignores `aria-live`, and Android ignores it on Text.
 */
export function useAnnouncement(message) {
  // Undefined outside the navigator, where the snackbar renders.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    const isVisible = navigation?.isFocused() ?? true;
    if (message && isVisible) AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
