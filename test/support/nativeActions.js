import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Advances the fake clock and flushes the promises and renders that result. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function fireAndFlush(element, eventName, ...eventData) {
  fireEvent(element, eventName, ...eventData);
  await advanceTime(0);
}

export async function pressControl(role, name) {
  await fireAndFlush(screen.getByRole(role, { name }), 'press', { nativeEvent: {} });
}

export async function pressButton(name) {
  await pressControl('button', name);
}

export async function changeText(label, text) {
  await fireAndFlush(screen.getByLabelText(label), 'changeText', text);
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

export async function openTab(tabName) {
  // React Navigation exposes a tab as a button on iOS, which has no tab role.
  if (Platform.OS === 'ios') await pressButton(new RegExp(`^${tabName}, tab`));
  else await pressControl('tab', tabName);
}

export async function openMethod(methodName) {
  await changeText(/^Search \d+ methods/, methodName);
  await pressButton(new RegExp(`^${methodName},`));
}
