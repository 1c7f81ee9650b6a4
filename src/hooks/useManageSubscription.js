import { Linking, Platform } from 'react-native';

import { useSnackbarStore } from './useStores.js';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

/** Returns a function that opens the platform's subscriptions page. */
export function useManageSubscription() {
  const showMessage = useSnackbarStore((state) => state.showMessage);
  return () =>
    Linking.openURL(SUBSCRIPTIONS_URL).catch(() =>
      showMessage('That page would not open. Look for Subscriptions in your app store.'),
    );
}
