import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** The iOS counterpart of `aria-live`, which VoiceOver ignores: speaks `message` when it changes. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
