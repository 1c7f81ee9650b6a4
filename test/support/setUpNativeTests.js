import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { setUpTests } from 'react-native-reanimated';

const mockSecureTextByKey = new Map();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The picker's JavaScript runs unchanged. Only its Android native modules are replaced.
for (const pickerName of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${pickerName}Picker`,
    () => ({ open: jest.fn() }),
  );
}

// Jest has no layout engine, so FlashList gets the sizes of a phone screen and a list row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 68 }),
}));

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({ seekTo: jest.fn(async () => {}), play: jest.fn() })),
}));

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: jest.fn(async () => {}) }));

jest.mock('expo-keep-awake', () => {
  const { useEffect } = jest.requireActual('react');
  const activateKeepAwakeAsync = jest.fn();
  const deactivateKeepAwake = jest.fn();

  function useKeepAwake() {
    useEffect(() => {
      activateKeepAwakeAsync();
      return deactivateKeepAwake;
    }, []);
  }
  return { activateKeepAwakeAsync, deactivateKeepAwake, useKeepAwake };
});

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'WHEN_UNLOCKED_THIS_DEVICE_ONLY',
  getItemAsync: jest.fn(async (key) => mockSecureTextByKey.get(key) ?? null),
  setItemAsync: jest.fn(async (key, text) => {
    mockSecureTextByKey.set(key, text);
  }),
}));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

setUpTests();

let consoleMessages;

function recordConsoleMessage(...args) {
  consoleMessages.push(format(...args));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 15, 25) });
  jest.clearAllMocks();
  mockSecureTextByKey.clear();
  await AsyncStorage.clear();

  consoleMessages = [];
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
  // twrnc reports a class that it cannot resolve as a warning.
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
