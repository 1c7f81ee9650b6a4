import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { changeText, openMethod, pressButton } from '../../../../test/support/nativeActions.js';
import { renderApp } from '../../../../test/support/renderApp.js';
import { getMethod } from '../../../data/methods.js';

test('search matches an alias typed without its accent', async () => {
  await renderApp();

  await changeText('Search 25 methods', 'cafetiere');

  expect(screen.getByRole('button', { name: /^French Press,/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^V60,/ })).not.toBeOnTheScreen();
});

test('opening a search result dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderApp();

  await openMethod('V60');

  expect(dismissKeyboard).toHaveBeenCalled();
});

describe('Method detail', () => {
  beforeEach(async () => {
    await renderApp();
    await openMethod('V60');
  });

  test('scales the water to a typed dose', async () => {
    await changeText('Your dose', '17,3');

    expect(screen.getByLabelText('Your water')).toHaveDisplayValue('288');
  });

  test('dose fields open a decimal keypad and select their text on focus', () => {
    for (const label of ['Your dose', 'Your water']) {
      expect(screen.getByLabelText(label)).toHaveProp('inputMode', 'decimal');
      expect(screen.getByLabelText(label)).toHaveProp('selectTextOnFocus', true);
    }
  });

  test('collapses a section and reports its state', async () => {
    const { history } = getMethod('v60');
    expect(screen.getByText(history)).toBeOnTheScreen();

    await pressButton('History');

    expect(screen.getByRole('button', { name: 'History' })).toBeCollapsed();
    expect(screen.queryByText(history)).not.toBeOnTheScreen();
  });
});
