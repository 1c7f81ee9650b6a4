import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Appearance, Linking, Platform } from 'react-native';

import { TEST_REFERENCES } from '../../../../dev/billingStandIn.js';
import {
  changeText,
  openTab,
  pressButton,
  pressControl,
  queryHeading,
} from '../../../../test/support/nativeActions.js';
import { renderApp } from '../../../../test/support/renderApp.js';

async function renderSettings(options) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

describe('Pro', () => {
  test('a purchase returns to Settings with the plan active', async () => {
    await renderSettings();

    await pressButton('Go Pro');
    await pressButton('Buy');

    expect(queryHeading('Pourwell Pro, Yearly')).toBeOnTheScreen();
  });

  test('a purchase is cached under a key that expo-secure-store accepts', async () => {
    await renderSettings();

    await pressButton('Go Pro');
    await pressButton('Buy');

    const [key, text] = setItemAsync.mock.lastCall;
    expect(key).toMatch(/^[\w.-]+$/);
    expect(text).toContain(TEST_REFERENCES.yearly);
  });

  test('a restore returns to Settings with the plan active', async () => {
    await renderSettings();

    await pressButton('Restore purchase');
    await changeText('Purchase reference', TEST_REFERENCES.lifetime);
    await pressButton('Restore');

    expect(queryHeading('Pourwell Pro, Lifetime')).toBeOnTheScreen();
  });
});

describe('Manage or cancel subscription', () => {
  test('opens the subscriptions page of the platform’s store', async () => {
    Linking.openURL.mockResolvedValueOnce();
    await renderSettings();

    await pressControl('link', 'Manage or cancel subscription');

    const expectedUrl = Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android: 'https://play.google.com/store/account/subscriptions',
    });
    expect(Linking.openURL.mock.calls).toEqual([[expectedUrl]]);
  });

  test('shows a message if no app handles the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No handler for the URL.'));
    await renderSettings();

    await pressControl('link', 'Manage or cancel subscription');

    expect(screen.getByText(/Look for Subscriptions in your app store/)).toBeOnTheScreen();
  });
});

test('names a switch with the prop that the native Switch reads', async () => {
  await renderSettings();

  expect(screen.getByLabelText('Haptics')).toHaveProp('accessibilityLabel', 'Haptics');
});

test('applies the chosen theme to system surfaces', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderSettings();

  await pressControl('radio', 'Dark');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('imports the exported file on a fresh install', async () => {
  const { entries, services } = await renderSettings({ entryCount: 3 });
  await pressButton('Export log');
  const [uri] = shareAsync.mock.lastCall;
  screen.unmount();
  await services.storage.clear();

  const { readStoredEntries } = await renderSettings();
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ name: 'log.json', uri }] });
  await pressButton('Import log');
  await pressButton('Import');

  expect(await readStoredEntries()).toEqual(entries);
});

test('opens the privacy text', async () => {
  await renderSettings();

  await pressButton('Privacy');

  expect(queryHeading('On your phone')).toBeOnTheScreen();
});
