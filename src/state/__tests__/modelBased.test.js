import * as fc from 'fast-check';

import { createAppModel } from '../../../test/support/appModel.js';
import { MODEL_ACTIONS } from '../../../test/support/appModelActions.js';

const RUN_COUNT = 30;
const ACTIONS_PER_RUN = 100;
const ACTION_WEIGHTS = {
  sendQuestion: 10,
  saveEntry: 4,
  relaunchApp: 4,
  deleteEntry: 3,
  retryAsk: 3,
  editEntry: 2,
  importEntries: 2,
};

/** The test fails if its random runs miss one of these outcomes. */
const REQUIRED_OUTCOMES = {
  saveEntry: ['confirmed', 'logFull', 'storageError', 'killed'],
  editEntry: ['confirmed', 'storageError', 'killed'],
  deleteEntry: ['confirmed', 'storageError', 'killed'],
  importEntries: ['confirmed', 'logFull', 'storageError', 'killed'],
  sendQuestion: ['answered', 'failed', 'offline', 'quotaExceeded', 'storageError', 'killed'],
  retryAsk: ['answered', 'failed', 'quotaExceeded', 'killed'],
  buyPlan: ['confirmed', 'cancelled', 'killed'],
  relaunchApp: ['confirmed', 'killed'],
  lapseSubscription: ['confirmed'],
};

const faults = fc.record({
  kind: fc.constantFrom('reject', 'reject', 'killBefore', 'killAfter'),
  skippedCallCount: fc.nat(6),
  callCount: fc.constantFrom(1, Infinity),
});

const actions = fc.record({
  name: fc.oneof(
    ...Object.keys(MODEL_ACTIONS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: ACTION_WEIGHTS[name] ?? 1,
    })),
  ),
  index: fc.nat(25),
  hours: fc.integer({ min: -12, max: 14 }),
  billingMode: fc.constantFrom('succeed', 'succeed', 'cancel', 'offline'),
  coachErrorCode: fc.constantFrom(null, null, null, 'timeout', 'offline'),
  fault: fc.option(faults, { freq: 2 }),
});

test('under mixed actions and faults, no entry is lost and the free limits hold exactly', async () => {
  const seenOutcomes = new Set();
  const actionLists = fc.array(actions, { minLength: ACTIONS_PER_RUN, maxLength: ACTIONS_PER_RUN });

  const property = fc.asyncProperty(
    fc.integer({ min: 15, max: 20 }),
    actionLists,
    async (entryCount, actionList) => {
      const model = await createAppModel(entryCount);
      for (const { name, ...parameters } of actionList) {
        seenOutcomes.add(`${name}: ${await MODEL_ACTIONS[name](model, parameters)}`);
        model.assertStoresMatch();
      }
      model.app = await model.device.launchApp();
      model.assertStoresMatch();
    },
  );
  await fc.assert(property, { seed: 1, numRuns: RUN_COUNT, endOnFailure: true });

  const requiredOutcomes = Object.entries(REQUIRED_OUTCOMES).flatMap(([name, outcomes]) =>
    outcomes.map((outcome) => `${name}: ${outcome}`),
  );
  expect(requiredOutcomes.filter((outcome) => !seenOutcomes.has(outcome))).toEqual([]);
});
