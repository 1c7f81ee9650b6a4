import * as fc from 'fast-check';

import { getMethod, METHODS } from '../../data/methods.js';
import {
  advanceExpiredSteps,
  catchUp,
  createSession,
  enterBackground,
  enterForeground,
  getStepElapsedMs,
  getTotalElapsedMs,
  goToNextStep,
  goToPreviousStep,
  isInProgress,
  pauseSession,
  resumeSession,
  startSession,
} from '../brewSession.js';
import { isSteepStep, isTimedStep } from '../recipe.js';

const TRANSITIONS = {
  startSession,
  goToNextStep,
  goToPreviousStep,
  pauseSession,
  resumeSession,
  catchUp,
  enterBackground,
  enterForeground,
  advanceExpiredSteps,
};

const methodIds = fc.constantFrom(...METHODS.map(({ id }) => id));
const commandLists = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(TRANSITIONS)),
    delayMs: fc.oneof(fc.nat(2000), fc.nat(60_000)),
  }),
  { maxLength: 60, size: 'max' },
);

function createInstant(elapsedMs) {
  return { monotonicMs: elapsedMs, wallMs: 1_800_000_000_000 + elapsedMs, utcOffsetMinutes: 0 };
}

/** Returns one `{ name, before, after, steps, now }` record for each command. */
function runCommands(methodId, commands) {
  const { steps } = getMethod(methodId);
  let session = startSession(createSession(steps), steps, createInstant(0));
  let elapsedMs = 0;
  return commands.map(({ name, delayMs }) => {
    elapsedMs += delayMs;
    const now = createInstant(elapsedMs);
    const before = session;
    session = TRANSITIONS[name](before, steps, now);
    return { name, before, after: session, steps, now };
  });
}

/** Asserts `invariant` on every transition of random command sequences that meets `precondition`. */
function assertInvariant({ precondition = () => true, invariant }) {
  let checkedCount = 0;
  const property = fc.property(methodIds, commandLists, (methodId, commands) => {
    const records = runCommands(methodId, commands).filter(precondition);
    checkedCount += records.length;
    return records.every(invariant);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
  expect(checkedCount).toBeGreaterThan(10);
}

function getTotalChangeMs({ before, after, steps, now }) {
  return getTotalElapsedMs(after, steps, now) - getTotalElapsedMs(before, steps, now);
}

describe('in any order of transitions', () => {
  test('the session is on a step, with a total that is not negative', () => {
    assertInvariant({
      invariant: ({ after, steps, now }) =>
        after.stepIndex in steps && getTotalElapsedMs(after, steps, now) >= 0,
    });
  });

  test('a step is steeping exactly if it is over 30 minutes', () => {
    assertInvariant({
      precondition: ({ after }) => isInProgress(after),
      invariant: ({ after, steps }) =>
        (after.status === 'steeping') === isSteepStep(steps[after.stepIndex]),
    });
  });

  test('Next moves one step, or finishes on the last', () => {
    assertInvariant({
      precondition: ({ name, before, now }) =>
        name === 'goToNextStep' && isInProgress(before) && getStepElapsedMs(before, now) >= 0,
      invariant: ({ before, after, steps }) =>
        before.stepIndex === steps.length - 1
          ? after.status === 'done'
          : after.stepIndex === before.stepIndex + 1,
    });
  });

  test('Back moves one step, or returns to get-ready from the first', () => {
    assertInvariant({
      precondition: ({ name, before }) => name === 'goToPreviousStep' && isInProgress(before),
      invariant: ({ before, after }) =>
        before.stepIndex === 0
          ? after.status === 'ready'
          : after.stepIndex === before.stepIndex - 1,
    });
  });

  test.each([
    ['pauseSession', 'running', 'paused'],
    ['enterBackground', 'running', 'paused'],
    ['enterForeground', 'paused', 'paused'],
    ['resumeSession', 'paused', 'running'],
  ])('%s takes %s to %s at the same step time', (transitionName, status, expectedStatus) => {
    assertInvariant({
      precondition: ({ name, before }) => name === transitionName && before.status === status,
      invariant: ({ before, after, now }) =>
        after.status === expectedStatus &&
        getStepElapsedMs(after, now) === getStepElapsedMs(before, now),
    });
  });

  test('Next, Pause, Resume and the background leave the total unchanged', () => {
    assertInvariant({
      precondition: ({ name }) =>
        !['goToPreviousStep', 'catchUp', 'advanceExpiredSteps'].includes(name),
      invariant: (record) => getTotalChangeMs(record) === 0,
    });
  });

  test('auto-advance into a timed step carries the overrun', () => {
    assertInvariant({
      precondition: ({ name, before, after, steps }) =>
        name === 'advanceExpiredSteps' &&
        after !== before &&
        isInProgress(after) &&
        isTimedStep(steps[after.stepIndex]),
      invariant: (record) => getTotalChangeMs(record) === 0,
    });
  });

  test('auto-advance passes only steps that end by the clock', () => {
    assertInvariant({
      precondition: ({ name }) => name === 'advanceExpiredSteps',
      invariant: ({ before, after, steps }) =>
        steps.slice(before.stepIndex, after.stepIndex).every(({ endsBy }) => endsBy === 'clock'),
    });
  });

  test('catch-up adds the away time once', () => {
    assertInvariant({
      precondition: ({ name, before }) => name === 'catchUp' && before.awayMs > 0,
      invariant: ({ before, after, now }) =>
        after.status === 'running' &&
        after.awayMs === 0 &&
        getStepElapsedMs(after, now) === getStepElapsedMs(before, now) + before.awayMs,
    });
  });

  test('the total of a paused or finished session is frozen', () => {
    assertInvariant({
      precondition: ({ after }) => after.status === 'paused' || after.status === 'done',
      invariant: ({ after, steps, now }) =>
        getTotalElapsedMs(after, steps, createInstant(now.monotonicMs + 5000)) ===
        getTotalElapsedMs(after, steps, now),
    });
  });

  test('a change of the wall clock does not move a running timer', () => {
    assertInvariant({
      precondition: ({ after }) => after.status === 'running',
      invariant: ({ after, now }) =>
        getStepElapsedMs(after, { ...now, wallMs: 0 }) === getStepElapsedMs(after, now),
    });
  });

  test('no transition changes a finished session', () => {
    assertInvariant({
      precondition: ({ before }) => before.status === 'done',
      invariant: ({ before, after }) => after === before,
    });
  });
});
