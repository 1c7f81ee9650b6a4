import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  advanceTime,
  fireAndFlush,
  openTab,
  pressButton,
  pressControl,
  queryHeading,
} from '../../../../test/support/nativeActions.js';
import { renderApp } from '../../../../test/support/renderApp.js';

const ENTRY_ROW_NAME = /^V60, Today/;

async function performDeleteAction() {
  const row = screen.getByRole('button', { name: ENTRY_ROW_NAME });
  const action = row.props.accessibilityActions.find(({ label }) => label === 'Delete');
  await fireAndFlush(row, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
}

test('shows an edited rating in the row', async () => {
  await renderApp({ entryCount: 1 });
  await openTab('Log');

  await pressButton(ENTRY_ROW_NAME);
  await pressControl('radio', '2 stars');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: ENTRY_ROW_NAME })).toHaveAccessibleName(/2 of 5 stars/);
});

test.each([
  [-100, true],
  [-30, false],
])('a swipe of %d points asks to delete: %s', async (translationX, isConfirmationExpected) => {
  await renderApp({ entryCount: 1 });
  await openTab('Log');

  act(() => fireGestureHandler(getByGestureTestId('swipe-to-delete'), [{ translationX }]));
  await advanceTime(200);

  expect(queryHeading('Delete this brew?') !== null).toBe(isConfirmationExpected);
});

describe('the screen reader’s Delete action', () => {
  test('deletes the entry if the confirmation is accepted', async () => {
    const { readStoredEntries } = await renderApp({ entryCount: 1 });
    await openTab('Log');

    await performDeleteAction();
    await pressButton('Delete');

    expect(queryHeading('No brews yet')).toBeOnTheScreen();
    expect(await readStoredEntries()).toEqual([]);
  });

  test('keeps the entry if the confirmation is cancelled', async () => {
    const { entries, readStoredEntries } = await renderApp({ entryCount: 1 });
    await openTab('Log');

    await performDeleteAction();
    await pressButton('Cancel');

    expect(await readStoredEntries()).toEqual(entries);
  });
});
