import { setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { Appearance } from 'react-native';

import { createDeviceServices } from '../deviceServices.js';

const { readClock, secureStore, setNativeColorScheme } = createDeviceServices();

describe('secureStore', () => {
  test('reads a written value', async () => {
    await secureStore.setItemAsync('key', 'token');

    expect(await secureStore.getItemAsync('key')).toBe('token');
  });

  test('restricts a written value to this device', async () => {
    await secureStore.setItemAsync('key', 'token');

    expect(setItemAsync).toHaveBeenCalledWith('key', 'token', {
      keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
  });
});

describe('readClock', () => {
  test('advances both clocks as time passes', () => {
    const start = readClock();

    jest.advanceTimersByTime(1500);

    expect(readClock()).toMatchObject({
      monotonicMs: start.monotonicMs + 1500,
      wallMs: start.wallMs + 1500,
    });
  });

  test('keeps monotonicMs unchanged when the system time is set', () => {
    const start = readClock();

    jest.setSystemTime(start.wallMs - 60_000);

    expect(readClock()).toMatchObject({
      monotonicMs: start.monotonicMs,
      wallMs: start.wallMs - 60_000,
    });
  });

  test('reports a positive utcOffsetMinutes east of UTC', () => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-330);

    expect(readClock().utcOffsetMinutes).toBe(330);
  });
});

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('setNativeColorScheme passes %s to Appearance as %s', (themePreference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  setNativeColorScheme(themePreference);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
