import { useEffect } from 'react';

import { useAppStateChange } from './useAppStateChange.js';

const MINUTE_MS = 60_000;

/** Refreshes time-dependent state on each minute boundary, midnight included, and on foreground. */
export function usePeriodicRefresh({ clock, entitlement }) {
  useEffect(() => {
    let timer;
    function scheduleRefresh({ wallMs, refreshClock }) {
      clearTimeout(timer);
      timer = setTimeout(refreshClock, MINUTE_MS - (wallMs % MINUTE_MS));
    }
    scheduleRefresh(clock.getState());
    const unsubscribe = clock.subscribe(scheduleRefresh);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [clock]);

  useAppStateChange((appState) => {
    if (appState !== 'active') return;
    clock.getState().refreshClock();
    entitlement.getState().refreshEntitlement();
  });
}
