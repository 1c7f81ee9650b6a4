import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { Appearance } from 'react-native';

import { createCuePlayer } from './cuePlayer.js';
import { fileExchange } from './fileExchange.js';

/**
 * What an entry point hands to App.
 *
 * @typedef {ReturnType<typeof createDeviceServices> & {
 *   billing: import('./billing.js').Billing | null,
 *   coachClient: import('./coachClient.js').CoachClient | null,
 *   DateTimeInput: import('react').ComponentType<{ value: Date, onChange: (value: Date) => void }>,
 * }} Services
 */

/** @returns {import('../domain/brewSession.js').Instant} */
function readClock() {
  const date = new Date();
  return {
    monotonicMs: Math.round(performance.now()),
    wallMs: date.getTime(),
    utcOffsetMinutes: -date.getTimezoneOffset(),
  };
}

export function createDeviceServices() {
  return {
    storage: AsyncStorage,
    secureStore: {
      getItemAsync: (key) => getItemAsync(key),
      // THIS_DEVICE_ONLY prevents an iOS backup from carrying the token to another device.
      setItemAsync: (key, text) =>
        setItemAsync(key, text, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
    },
    cuePlayer: createCuePlayer(),
    fileExchange,
    readClock,
    createId: () => randomUUID(),
    // Applies the theme setting to the keyboard, the pickers and other system surfaces.
    setNativeColorScheme: (themePreference) =>
      Appearance.setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference),
  };
}
