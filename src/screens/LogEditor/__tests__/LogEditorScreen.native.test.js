import { screen } from '@testing-library/react-native';

import {
  changeText,
  openMethod,
  pressButton,
  queryHeading,
} from '../../../../test/support/nativeActions.js';
import { describeOnPlatform, performSystemBack } from '../../../../test/support/nativeSystem.js';
import { renderApp } from '../../../../test/support/renderApp.js';
import { FREE_ENTRY_LIMIT } from '../../../domain/limits.js';

async function openEditor() {
  await openMethod('V60');
  await pressButton('Log a brew');
}

test('saves a weight typed with a decimal comma', async () => {
  const { readStoredEntries } = await renderApp();
  await openEditor();

  await changeText('Coffee', '18,5');
  await pressButton('Save');

  expect(await readStoredEntries()).toMatchObject([{ methodId: 'v60', coffeeG: 18.5 }]);
  expect(screen.getByText('1 of 20 entries')).toBeOnTheScreen();
});

test('disables Save while a field is invalid', async () => {
  await renderApp();
  await openEditor();

  await changeText('Coffee', '0');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('number fields open a decimal keypad and select their text on focus', async () => {
  await renderApp();
  await openEditor();

  for (const label of ['Coffee', 'Water', 'Temperature']) {
    expect(screen.getByLabelText(label)).toHaveProp('inputMode', 'decimal');
    expect(screen.getByLabelText(label)).toHaveProp('selectTextOnFocus', true);
  }
});

test('the brew time opens a keyboard that has a colon', async () => {
  await renderApp();
  await openEditor();

  expect(screen.getByLabelText('Brew time')).toHaveProp('keyboardType', 'numbers-and-punctuation');
});

test('keeps the draft of a 21st entry through a purchase', async () => {
  const { readStoredEntries } = await renderApp({ entryCount: FREE_ENTRY_LIMIT });
  await openEditor();
  await changeText('Tasting notes', 'Jasmine');

  await pressButton('Save');
  await pressButton('Buy');
  await pressButton('Save');

  expect(await readStoredEntries()).toContainEqual(expect.objectContaining({ notes: 'Jasmine' }));
});

describeOnPlatform('ios', () => {
  test('the edge swipe does not discard changes', async () => {
    await renderApp();
    await openEditor();
    await changeText('Tasting notes', 'Jasmine');

    await performSystemBack();

    expect(screen.getByLabelText('Tasting notes')).toHaveDisplayValue('Jasmine');
  });
});

describeOnPlatform('android', () => {
  test('Back closes an unchanged editor', async () => {
    await renderApp();
    await openEditor();

    await performSystemBack();

    expect(screen.getByRole('button', { name: 'Log a brew' })).toBeOnTheScreen();
  });

  test('Back keeps changes if the confirmation is cancelled', async () => {
    await renderApp();
    await openEditor();
    await changeText('Tasting notes', 'Jasmine');

    await performSystemBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Tasting notes')).toHaveDisplayValue('Jasmine');
  });

  test('Back discards changes if the confirmation is accepted', async () => {
    const { readStoredEntries } = await renderApp();
    await openEditor();
    await changeText('Tasting notes', 'Jasmine');

    await performSystemBack();
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Log a brew' })).toBeOnTheScreen();
    expect(await readStoredEntries()).toEqual([]);
  });

  test('Back closes the method picker and keeps the editor open', async () => {
    await renderApp();
    await openEditor();
    await pressButton('Method: V60');

    await performSystemBack();

    expect(queryHeading('Choose a method')).not.toBeOnTheScreen();
    expect(queryHeading('New brew')).toBeOnTheScreen();
  });
});
