import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet, Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { fireAndFlush } from '../../../test/support/nativeActions.js';
import { ThemeContext } from '../../hooks/useAppTheme.js';
import { createTheme } from '../../theme.js';
import { Screen } from '../Screen.js';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const KEYBOARD_HEIGHT = 336;
const [SHOW_EVENT, HIDE_EVENT] = Platform.select({
  ios: ['keyboardWillShow', 'keyboardWillHide'],
  android: ['keyboardDidShow', 'keyboardDidHide'],
});

async function emitKeyboardEvent(eventName, height) {
  const endCoordinates = { screenX: 0, screenY: FRAME.height - height, width: FRAME.width, height };
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

/** Sums `paddingName` over the native views that contain the content. */
function getTotalPadding(paddingName) {
  let totalPadding = 0;
  for (let element = screen.getByText('Content'); element; element = element.parent) {
    if (element.type === 'View') {
      totalPadding += StyleSheet.flatten(element.props.style)[paddingName] ?? 0;
    }
  }
  return totalPadding;
}

beforeEach(async () => {
  render(
    <SafeAreaProvider initialMetrics={{ frame: FRAME, insets: INSETS }}>
      <ThemeContext value={createTheme('light')}>
        <Screen>
          <Text>Content</Text>
        </Screen>
      </ThemeContext>
    </SafeAreaProvider>,
  );
  await fireAndFlush(screen.root, 'layout', { nativeEvent: { layout: FRAME }, persist() {} });
});

test('keeps content inside the safe area', () => {
  expect(getTotalPadding('paddingTop')).toBe(INSETS.top);
  expect(getTotalPadding('paddingBottom')).toBe(INSETS.bottom);
});

test('ends content at the top edge of the keyboard', async () => {
  await emitKeyboardEvent(SHOW_EVENT, KEYBOARD_HEIGHT);

  expect(getTotalPadding('paddingBottom')).toBe(KEYBOARD_HEIGHT);
});

test('restores the bottom inset when the keyboard hides', async () => {
  await emitKeyboardEvent(SHOW_EVENT, KEYBOARD_HEIGHT);

  await emitKeyboardEvent(HIDE_EVENT, 0);

  expect(getTotalPadding('paddingBottom')).toBe(INSETS.bottom);
});
