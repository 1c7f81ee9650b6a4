import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { loadDeferredState, loadLaunchState } from '../state/createStores.js';
import { FONT_SOURCES } from '../theme.js';

// Keeps the log out of the first frames. A screen that needs it sooner loads it on demand.
const DEFERRED_LOAD_DELAY_MS = 500;

/** Returns true once the first screen can render. A failed load does not block the launch. */
export function useLaunch(stores) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    Promise.allSettled([loadFonts(FONT_SOURCES), loadLaunchState(stores)]).then(() =>
      setIsReady(true),
    );
  }, [stores]);

  useEffect(() => {
    if (!isReady) return undefined;
    stores.entitlement.getState().refreshEntitlement();
    const timer = setTimeout(() => loadDeferredState(stores), DEFERRED_LOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isReady, stores]);

  return isReady;
}
