import { act, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { advanceTime } from './nativeActions.js';

/** Sends the event that react-native-screens sends for a completed iOS edge swipe. */
function emitEdgeSwipe() {
  const { props } = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  if (props.gestureEnabled === false) return;
  const handleSwipe = props.preventNativeDismiss
    ? props.onNativeDismissCancelled
    : props.onDismissed;
  handleSwipe({ nativeEvent: { dismissCount: 1 } });
}

/** Presses Back on Android. Swipes from the left edge on iOS. */
export async function performSystemBack() {
  act(() => {
    if (Platform.OS === 'ios') emitEdgeSwipe();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
  await advanceTime(0);
}

export async function changeAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    ([eventName], index) =>
      eventName === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  act(() => {
    for (const [, listener] of activeCalls) listener(appState);
  });
  await advanceTime(0);
}

export function isScreenKeptAwake() {
  return activateKeepAwakeAsync.mock.calls.length > deactivateKeepAwake.mock.calls.length;
}

/** Declares tests for behaviour that exists only on `platform`. */
export function describeOnPlatform(platform, declareTests) {
  if (Platform.OS === platform) describe(`on ${platform}`, declareTests);
}
