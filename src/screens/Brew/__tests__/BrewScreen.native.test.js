import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  advanceTime,
  fireAndFlush,
  openMethod,
  openTab,
  pressButton,
  pressControl,
  queryHeading,
} from '../../../../test/support/nativeActions.js';
import {
  changeAppState,
  describeOnPlatform,
  isScreenKeptAwake,
  performSystemBack,
} from '../../../../test/support/nativeSystem.js';
import { renderApp } from '../../../../test/support/renderApp.js';
import { getMethod } from '../../../data/methods.js';
import { COUNT_IN_MS } from '../../../domain/brewSession.js';
import { isSteepStep } from '../../../domain/recipe.js';

const V60_SECOND_STEP_START_SEC = COUNT_IN_MS / 1000 + getMethod('v60').steps[0].durationSec;

async function openBrew(methodName) {
  await openMethod(methodName);
  await pressButton('Brew now');
}

async function startBrew(methodName) {
  await openBrew(methodName);
  await pressButton('Start');
}

/** Renders after every second. One long `advanceTime` call would batch the renders. */
async function advanceSeconds(secondCount) {
  for (let second = 0; second < secondCount; second += 1) await advanceTime(1000);
}

async function skipSteps(stepCount) {
  for (let index = 0; index < stepCount; index += 1) {
    await advanceTime(COUNT_IN_MS);
    await pressButton('Next');
  }
}

async function startSteep() {
  await startBrew('Cold Brew');
  await skipSteps(getMethod('cold-brew').steps.findIndex(isSteepStep));
}

test('logs an espresso with the time that the shot took', async () => {
  const { readStoredEntries } = await renderApp();
  await startBrew('Espresso');
  await skipSteps(getMethod('espresso').steps.length - 1);
  await advanceTime(COUNT_IN_MS + 36_000);

  await pressButton('Done');
  await pressButton('Log this brew');
  await pressButton('Save');

  expect(await readStoredEntries()).toMatchObject([{ methodId: 'espresso', brewTimeSec: 36 }]);
});

describe('Android Back and the iOS edge swipe', () => {
  test('leave the get-ready view without a confirmation', async () => {
    await renderApp();
    await openBrew('V60');

    await performSystemBack();

    expect(screen.getByRole('button', { name: 'Brew now' })).toBeOnTheScreen();
  });

  test('keep the brew running if the confirmation is cancelled', async () => {
    await renderApp();
    await startBrew('V60');

    await performSystemBack();
    await pressButton('Keep brewing');
    await advanceSeconds(V60_SECOND_STEP_START_SEC);

    expect(screen.getByText(/^Step 2 of/)).toBeOnTheScreen();
  });

  test('leave the brew if the confirmation is accepted', async () => {
    await renderApp();
    await startBrew('V60');

    await performSystemBack();
    await pressButton('Leave');

    expect(screen.getByRole('button', { name: 'Brew now' })).toBeOnTheScreen();
  });

  test('leave a steep running, with a card on Methods', async () => {
    await renderApp();
    await startSteep();

    await performSystemBack();
    await performSystemBack();
    await pressButton('Clear search');

    expect(screen.getByText('Cold Brew is steeping')).toBeOnTheScreen();
  });

  describeOnPlatform('android', () => {
    test('a second Back closes the confirmation and keeps the brew', async () => {
      await renderApp();
      await startBrew('V60');
      await performSystemBack();
      expect(queryHeading('Leave this brew?')).toBeOnTheScreen();

      await performSystemBack();

      expect(queryHeading('Leave this brew?')).not.toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
    });
  });
});

describe('app state', () => {
  test('`inactive` does not pause the timer', async () => {
    await renderApp();
    await startBrew('V60');

    await changeAppState('inactive');
    await advanceSeconds(V60_SECOND_STEP_START_SEC);
    await changeAppState('active');

    expect(screen.getByText(/^Step 2 of/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('`background` pauses the timer and offers the elapsed time on return', async () => {
    await renderApp();
    await startBrew('V60');

    await changeAppState('background');
    await advanceTime(20_000);
    await changeAppState('active');

    expect(screen.getByText(/^Step 1 of/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Catch up 0:20' })).toBeOnTheScreen();
  });

  test('a brew is offered again after the system unmounts the app in the background', async () => {
    await renderApp();
    await startBrew('V60');
    await advanceSeconds(V60_SECOND_STEP_START_SEC);
    await changeAppState('background');

    screen.unmount();
    await renderApp();

    expect(screen.getByText(/^Continue at step 2 of/)).toBeOnTheScreen();
  });
});

describe('keep-awake', () => {
  test('starts with the get-ready view', async () => {
    await renderApp();
    await openMethod('V60');
    expect(isScreenKeptAwake()).toBe(false);

    await pressButton('Brew now');

    expect(isScreenKeptAwake()).toBe(true);
  });

  test('lasts until the brew is left', async () => {
    await renderApp();
    await startBrew('V60');
    await pressButton('Close');
    expect(isScreenKeptAwake()).toBe(true);

    await pressButton('Leave');

    expect(isScreenKeptAwake()).toBe(false);
  });

  test('is released for the duration of a steep', async () => {
    await renderApp();
    await startSteep();
    expect(isScreenKeptAwake()).toBe(false);

    await skipSteps(1);

    expect(isScreenKeptAwake()).toBe(true);
  });
});

describe('cues', () => {
  const COUNT_IN_CUES = ['tick', 'tick', 'tick', 'pour'];

  async function recordCountInCues({ cuePlayer }) {
    await pressButton('Start');
    await advanceTime(COUNT_IN_MS);
    return {
      sounds: cuePlayer.playSound.mock.calls.flat(),
      haptics: cuePlayer.playHaptic.mock.calls.flat(),
    };
  }

  test('play as sounds and haptics by default', async () => {
    const { services } = await renderApp();
    await openBrew('V60');

    expect(await recordCountInCues(services)).toEqual({
      sounds: COUNT_IN_CUES,
      haptics: COUNT_IN_CUES,
    });
  });

  test('play as haptics only with the Sound switch off', async () => {
    const { services } = await renderApp();
    await openBrew('V60');
    await pressControl('switch', 'Sound');

    expect(await recordCountInCues(services)).toEqual({ sounds: [], haptics: COUNT_IN_CUES });
  });

  test('play as sounds only with the Haptics switch off', async () => {
    const { services } = await renderApp();
    await openTab('Settings');
    await fireAndFlush(screen.getByLabelText('Haptics'), 'valueChange', false);
    await openTab('Methods');
    await openBrew('V60');

    expect(await recordCountInCues(services)).toEqual({ sounds: COUNT_IN_CUES, haptics: [] });
  });
});

test('announces each step once to the screen reader', async () => {
  await renderApp();
  await startBrew('V60');

  await advanceSeconds(V60_SECOND_STEP_START_SEC + 3);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    expect.stringMatching(/^Step 1 of/),
    expect.stringMatching(/^Step 2 of/),
  ]);
});
