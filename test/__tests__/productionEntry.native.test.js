import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Appearance, AppRegistry } from 'react-native';

import { createEntitlementCache } from '../../src/data/entitlementCache.js';
import { createDeviceServices } from '../../src/services/deviceServices.js';
import {
  advanceTime,
  changeText,
  openMethod,
  openTab,
  pressButton,
  queryHeading,
} from '../support/nativeActions.js';
import { launchRoot } from '../support/renderApp.js';

const UNAVAILABLE_MESSAGE = 'Purchases are not available in this build.';

let ProductionApp;

beforeAll(() => {
  delete process.env.EXPO_PUBLIC_COACH_URL;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index.js');
  const [, getComponent] = registerComponent.mock.calls.find(([appKey]) => appKey === 'main');
  ProductionApp = getComponent();
});

function queryMethodSearch() {
  return screen.queryByLabelText('Search 25 methods');
}

describe('launch', () => {
  test('keeps the splash screen until the fonts have loaded', async () => {
    let resolveFonts;
    loadFonts.mockReturnValueOnce(
      new Promise((resolve) => {
        resolveFonts = resolve;
      }),
    );
    await launchRoot(<ProductionApp />);
    expect(hideSplashScreen).not.toHaveBeenCalled();

    resolveFonts();
    await advanceTime(0);

    expect(hideSplashScreen).toHaveBeenCalled();
  });

  test('shows Methods if the fonts fail to load', async () => {
    loadFonts.mockRejectedValueOnce(new Error('Font registration failed.'));

    await launchRoot(<ProductionApp />);

    expect(hideSplashScreen).toHaveBeenCalled();
    expect(queryMethodSearch()).toBeOnTheScreen();
  });
});

describe('error boundary', () => {
  test('offers a way back to Methods', async () => {
    const error = new Error('Appearance.setColorScheme failed.');
    jest.spyOn(Appearance, 'setColorScheme').mockImplementationOnce(() => {
      throw error;
    });
    // React logs an error that a boundary catches.
    console.error.mockImplementationOnce(() => {});
    await launchRoot(<ProductionApp />);
    expect(console.error.mock.lastCall).toContain(error);
    expect(queryHeading('Something went wrong')).toBeOnTheScreen();

    await pressButton('Back to Methods');

    expect(queryMethodSearch()).toBeOnTheScreen();
  });
});

describe('without a store adapter', () => {
  test('the Paywall has no plan, price or Buy button', async () => {
    await launchRoot(<ProductionApp />);
    await openTab('Settings');

    await pressButton('Go Pro');

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio')).toHaveLength(0);
    expect(screen.queryAllByText(/[$€£]|\d[.,]\d\d/)).toHaveLength(0);
    expect(screen.queryAllByRole('button', { name: /Buy|Restore/ })).toHaveLength(0);
  });

  test('Restore is disabled for any reference', async () => {
    await launchRoot(<ProductionApp />);
    await openTab('Settings');
    await pressButton('Restore purchase');

    await changeText('Purchase reference', 'TEST-LIFETIME');

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  test('an entitlement cached by another build does not grant Pro', async () => {
    await createEntitlementCache(createDeviceServices().secureStore).write({
      plan: 'lifetime',
      status: 'active',
      purchaseRef: 'TEST-LIFETIME',
      expiresAt: null,
      token: 'cached-token',
      checkedAt: new Date().toISOString(),
    });

    await launchRoot(<ProductionApp />);
    await openTab('Settings');

    expect(queryHeading('Free plan')).toBeOnTheScreen();
  });
});

describe('without EXPO_PUBLIC_COACH_URL', () => {
  test('the coach says that it is not set up and counts nothing', async () => {
    await launchRoot(<ProductionApp />);
    await openMethod('V60');
    await pressButton('Ask coach');

    await changeText('Your question', 'Why is it sour?');
    await pressButton('Send');

    expect(screen.getByText(/^The coach is not set up/)).toBeOnTheScreen();
    expect(screen.getByText('Asks left today: 3/3')).toBeOnTheScreen();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
