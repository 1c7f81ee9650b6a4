import * as fc from 'fast-check';

import { createSimulatedDevice, HOUR_MS } from '../../../test/support/simulatedDevice.js';
import { flushPromises } from '../../../test/support/simulatedProcess.js';
import { METHODS } from '../../data/methods.js';
import { getSteepReadyAtMs } from '../../domain/brewSession.js';

const COUNT_IN_CUES = ['tick', 'tick', 'tick', 'pour'];

let device;
let app;

function listCues(callName = 'cuePlayer.playSound') {
  return device.listCalls(callName).flat();
}

function runTimer(durationSec, tickIntervalMs = 250) {
  for (let elapsedMs = 0; elapsedMs < durationSec * 1000; elapsedMs += tickIntervalMs) {
    device.advanceTime(tickIntervalMs);
    app.brew.updateReading();
  }
}

/** Taps Next `tapCount` times, one second apart. */
function tapNext(tapCount = 1) {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
    device.advanceTime(1000);
    app.brew.goToNextStep();
  }
}

function startBrew(methodId, parameters) {
  app.brew.openNewBrew(methodId, parameters);
  app.brew.startBrew();
}

function startSteep() {
  startBrew('cold-brew');
  while (app.brew.reading.status !== 'steeping') tapNext();
}

function spendInBackground(durationSec) {
  app.brew.enterBackground();
  device.advanceTime(durationSec * 1000);
  app.brew.enterForeground();
}

async function relaunchAfter(durationMs) {
  await flushPromises();
  device.advanceTime(durationMs);
  app = await device.launchApp();
}

beforeEach(async () => {
  device = createSimulatedDevice();
  app = await device.launchApp();
});

describe('timing', () => {
  test.each(METHODS)('$name followed on time records the time of its recipe', (method) => {
    startBrew(method.id);
    for (const step of method.steps) {
      expect(app.brew.reading.stepIndex).toBe(step.index);
      device.advanceTime((step.durationSec ?? 45) * 1000 - app.brew.reading.stepElapsedMs);
      app.brew.updateReading();
      if (app.brew.reading.stepIndex === step.index) app.brew.goToNextStep();
    }
    expect(app.brew.reading).toMatchObject({
      status: 'done',
      totalElapsedSec: method.totalTimeSec,
    });
  });

  test.each([100, 1030, 51_500])('a tick every %d ms gives the same reading', (tickIntervalMs) => {
    startBrew('v60');
    runTimer(3 + 100, tickIntervalMs);
    expect(app.brew.reading).toMatchObject({
      stepIndex: 7,
      stepElapsedMs: 0,
      totalElapsedSec: 100,
    });
  });

  test('a 28 s shot stopped at 36 s records 36, and stays at 36', () => {
    startBrew('espresso');
    tapNext(2);
    runTimer(3 + 36);
    app.brew.goToNextStep();
    runTimer(10);
    expect(app.brew.reading).toMatchObject({ status: 'done', totalElapsedSec: 36 });
  });

  test('Back to a step before the timer discards a false start', () => {
    startBrew('espresso');
    tapNext(2);
    runTimer(3 + 5);
    app.brew.goToPreviousStep();
    expect(app.brew.reading).toMatchObject({ stepIndex: 1, totalElapsedSec: 0 });
  });

  test('with auto-advance off, a clock step waits for Next', async () => {
    await app.settings.updateSettings({ isAutoAdvanceEnabled: false });
    startBrew('v60');
    runTimer(3 + 25);
    expect(app.brew.reading).toMatchObject({ stepIndex: 0, totalElapsedSec: 25 });
  });

  test.each([
    [200, 1],
    [500, 2],
  ])('two taps on Next %d ms apart lead to step index %d', (intervalMs, stepIndex) => {
    startBrew('espresso');
    app.brew.goToNextStep();
    device.advanceTime(intervalMs);
    app.brew.goToNextStep();
    expect(app.brew.reading.stepIndex).toBe(stepIndex);
  });
});

describe('cues', () => {
  test('a countdown precedes each pour and each stop', () => {
    startBrew('v60');
    runTimer(3 + 45);
    expect(listCues()).toEqual([
      ...COUNT_IN_CUES,
      'tick',
      'tick',
      'tick',
      'stop',
      ...COUNT_IN_CUES,
    ]);
  });

  test('a sign step gives its cue once, at the target time', () => {
    startBrew('espresso');
    tapNext(2);
    runTimer(3 + 27.75);
    const cueCount = listCues().length;
    runTimer(0.25);
    expect(listCues().slice(cueCount)).toEqual(['stop']);
    runTimer(20);
    expect(listCues().slice(cueCount)).toEqual(['stop']);
  });

  test('no cue of a skipped step fires later', () => {
    startBrew('v60');
    runTimer(3 + 5);
    app.brew.goToNextStep();
    const cues = listCues();
    runTimer(31);
    expect(listCues()).toEqual(cues);
  });

  test('after any actions, a timer cue fires only at a time that the current step defines', () => {
    const actionName = fc.constantFrom(
      'goToNextStep',
      'goToPreviousStep',
      'pauseBrew',
      'resumeBrew',
      'enterBackground',
      'enterForeground',
      'catchUp',
    );
    const commands = fc.array(fc.tuple(actionName, fc.nat(15)), { maxLength: 20, size: 'max' });
    const property = fc.property(commands, (commandList) => {
      startBrew('v60');
      for (const [name, delaySec] of commandList) {
        app.brew[name]();
        for (let second = 0; second < delaySec; second += 1) {
          device.calls.length = 0;
          runTimer(1, 1000);
          if (listCues().length === 0) continue;
          const { status, stepIndex, stepElapsedMs } = app.brew.reading;
          const { durationSec } = app.brew.activeBrew.recipe.steps[stepIndex];
          const cueTimesSec = [0, 1, 2, 3].flatMap((leadSec) => [
            0 - leadSec,
            durationSec - leadSec,
          ]);
          expect(status).toBe('running');
          expect(cueTimesSec).toContain(stepElapsedMs / 1000);
        }
      }
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('catching up over several steps gives one cue', () => {
    startBrew('v60');
    runTimer(3 + 1);
    spendInBackground(71);
    app.brew.catchUp();
    expect(listCues()).toEqual([...COUNT_IN_CUES, 'pour']);
  });

  test.each([
    ['isSoundEnabled', [], COUNT_IN_CUES],
    ['isHapticsEnabled', COUNT_IN_CUES, []],
  ])('%s can be turned off alone, and the choice is kept', async (setting, sounds, haptics) => {
    await app.settings.updateSettings({ [setting]: false });
    await relaunchAfter(0);
    startBrew('v60');
    runTimer(3);
    expect([listCues(), listCues('cuePlayer.playHaptic')]).toEqual([sounds, haptics]);
  });
});

describe('background', () => {
  beforeEach(() => {
    startBrew('v60');
    runTimer(3 + 5);
  });

  test('the brew is paused on return, with the away time', () => {
    spendInBackground(42);
    expect(app.brew.reading).toMatchObject({ status: 'paused', totalElapsedSec: 5 });
    expect(app.brew.activeBrew.session.awayMs).toBe(42_000);
  });

  test.each([
    ['resumeBrew', { stepIndex: 0, totalElapsedSec: 5 }],
    ['catchUp', { stepIndex: 2, stepElapsedMs: 2000, totalElapsedSec: 47 }],
  ])('%s continues at %j', (actionName, reading) => {
    spendInBackground(42);
    app.brew[actionName]();
    expect(app.brew.reading).toMatchObject({ status: 'running', ...reading });
  });

  test('two absences add up', () => {
    spendInBackground(10);
    spendInBackground(20);
    expect(app.brew.activeBrew.session.awayMs).toBe(30_000);
  });

  test('a pause that the user chose has no away time', () => {
    app.brew.pauseBrew();
    spendInBackground(42);
    expect(app.brew.activeBrew.session.awayMs).toBe(0);
  });
});

describe('relaunch', () => {
  test('a killed brew is offered back, paused, at its step and dose', async () => {
    const parameters = { coffeeG: 17.3, waterG: 288, tempC: 94, grindNote: '22 clicks' };
    startBrew('v60', parameters);
    runTimer(3 + 50);
    await relaunchAfter(5000);
    expect(app.brew.savedBrews).toMatchObject([
      { recipe: { id: 'v60', ...parameters }, session: { status: 'paused', stepIndex: 2 } },
    ]);
  });

  test('catch-up includes the time between the launch and reopening the brew', async () => {
    startBrew('v60');
    runTimer(3 + 50);
    await relaunchAfter(5000);
    device.advanceTime(20_000);
    app.brew.openSavedBrew(app.brew.savedBrews[0]);
    app.brew.catchUp();
    expect(app.brew.reading.totalElapsedSec).toBe(75);
  });

  test.each(['finishBrew', 'closeBrew'])('no brew is offered after %s', async (actionName) => {
    startBrew('v60');
    app.brew[actionName]();
    await relaunchAfter(0);
    expect(app.brew.savedBrews).toEqual([]);
  });
});

describe('steeps', () => {
  test('the ready time survives a relaunch', async () => {
    startSteep();
    const readyAtMs = device.clock.wallMs + 16 * HOUR_MS;
    await relaunchAfter(10 * HOUR_MS);
    const [{ session, recipe }] = app.brew.savedBrews;
    expect(getSteepReadyAtMs(session, recipe.steps)).toBe(readyAtMs);
  });

  test('a steep continues in the background and past its ready time', () => {
    startSteep();
    spendInBackground(17 * 3600);
    expect(app.brew.reading).toMatchObject({ status: 'steeping', stepElapsedMs: 17 * HOUR_MS });
  });

  test('another brew leaves the steep in place', async () => {
    startSteep();
    app.brew.closeBrew();
    startBrew('v60');
    app.brew.closeBrew();
    expect(app.brew.savedBrews).toMatchObject([{ recipe: { id: 'cold-brew' } }]);
    await relaunchAfter(0);
    expect(app.brew.savedBrews).toMatchObject([{ recipe: { id: 'cold-brew' } }]);
  });

  test('Next and then Back keeps the steeped time', () => {
    startSteep();
    device.advanceTime(9 * HOUR_MS);
    app.brew.goToNextStep();
    app.brew.goToPreviousStep();
    expect(app.brew.reading).toMatchObject({ status: 'steeping', stepElapsedMs: 9 * HOUR_MS });
  });

  test('a brew after a failed read does not overwrite the stored steep', async () => {
    startSteep();
    await flushPromises();
    device.injectFault('storage.getItem');
    await relaunchAfter(0);
    device.clearFaults();
    startBrew('v60');
    await relaunchAfter(0);
    expect(app.brew.savedBrews.map(({ recipe }) => recipe.id)).toEqual(['cold-brew', 'v60']);
  });

  test('a steep that cannot be stored is reported', async () => {
    device.injectFault('storage.multiSet');
    startSteep();
    await flushPromises();
    expect(app.snackbar.message).toMatch(/could not be saved/);
  });
});
