import { screen } from '@testing-library/react-native';

import {
  changeText,
  openTab,
  pressButton,
  queryHeading,
} from '../../../../test/support/nativeActions.js';
import {
  changeAppState,
  describeOnPlatform,
  performSystemBack,
} from '../../../../test/support/nativeSystem.js';
import { renderApp } from '../../../../test/support/renderApp.js';

const QUESTION = 'Why is it sour?';
const DAY_MS = 24 * 60 * 60 * 1000;

async function openConsentDialog() {
  await openTab('Coach');
  await pressButton(/^Method:/);
  await pressButton('V60');
  await changeText('Your question', QUESTION);
  await pressButton('Send');
}

test('sends the method name and the question, and shows a selectable answer', async () => {
  const { services } = await renderApp();
  services.coachClient.ask.mockResolvedValue('Use hotter water.');
  await openConsentDialog();

  await pressButton('Agree and send');

  expect(services.coachClient.ask.mock.calls).toEqual([['V60', QUESTION]]);
  expect(screen.getByText('Use hotter water.')).toHaveProp('selectable', true);
});

test('resets the counter on returning to the foreground on the next day', async () => {
  await renderApp();
  await openConsentDialog();
  await pressButton('Agree and send');
  expect(screen.getByText('Asks left today: 2/3')).toBeOnTheScreen();

  await changeAppState('background');
  // Timers do not fire in a suspended app, so only the wall clock moves.
  jest.setSystemTime(Date.now() + DAY_MS);
  await changeAppState('active');

  expect(screen.getByText('Asks left today: 3/3')).toBeOnTheScreen();
});

describeOnPlatform('android', () => {
  test('Back closes the consent dialog and sends nothing', async () => {
    const { services } = await renderApp();
    await openConsentDialog();

    await performSystemBack();

    expect(screen.queryByRole('button', { name: 'Agree and send' })).not.toBeOnTheScreen();
    expect(queryHeading('Coach')).toBeOnTheScreen();
    expect(services.coachClient.ask).not.toHaveBeenCalled();
  });
});
