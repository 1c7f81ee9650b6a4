import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

const PRELOAD_INTERVAL_MS = 1500;

/**
 * Mounts the other tabs one by one, so that a first visit is as quick as a later one. It waits while
 * another screen covers the tabs, so that it cannot delay a cue in Brew mode.
 */
export function TabPreloader({ state, navigation, children }) {
  const pendingNamesRef = useRef(state.routeNames.slice(1));

  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => {
        const tabName = pendingNamesRef.current.shift();
        const { routeNames, index } = navigation.getState();
        if (tabName === undefined) clearInterval(timer);
        else if (tabName !== routeNames[index]) navigation.preload(tabName);
      }, PRELOAD_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [navigation]),
  );

  return children;
}
