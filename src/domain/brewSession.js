import { isSteepStep, isTimedStep } from './recipe.js';

/**
 * One reading of the device's clocks.
 *
 * @typedef {object} Instant
 * @property {number} monotonicMs Measures running steps. Comparable only within one process.
 * @property {number} wallMs Unix time. Measures steeps and time spent outside the app.
 * @property {number} utcOffsetMinutes
 */

/**
 * @typedef {object} BrewSession
 * @property {'ready' | 'running' | 'paused' | 'steeping' | 'done'} status
 * @property {number} stepIndex
 * @property {number} stepOffsetMs Elapsed time of the step at `anchorMs`. Negative in the count-in.
 * @property {number | null} anchorMs Monotonic time while running, wall time while steeping.
 * @property {number[]} spentMs Per step, the time recorded by visits that have ended.
 * @property {number | null} suspendedAtMs Wall time at which the app left the foreground.
 * @property {number} awayMs Time spent outside the app that `catchUp` would add.
 */

// Every transition has the signature (session, steps, now) and returns the next session.

export const COUNT_IN_MS = 3000;

export function createSession(steps) {
  return {
    status: 'ready',
    stepIndex: 0,
    stepOffsetMs: 0,
    anchorMs: null,
    spentMs: steps.map(() => 0),
    suspendedAtMs: null,
    awayMs: 0,
  };
}

export function getStepElapsedMs({ status, stepOffsetMs, anchorMs }, now) {
  if (status === 'running') return stepOffsetMs + (now.monotonicMs - anchorMs);
  if (status === 'steeping') return stepOffsetMs + Math.max(0, now.wallMs - anchorMs);
  return stepOffsetMs;
}

/** Returns `spentMs` including the current visit. Untimed steps and the count-in add nothing. */
function getSpentMs(session, steps, now) {
  return session.spentMs.map((spentMs, index) =>
    index === session.stepIndex && isTimedStep(steps[index])
      ? spentMs + Math.max(0, getStepElapsedMs(session, now))
      : spentMs,
  );
}

export function getTotalElapsedMs(session, steps, now) {
  return getSpentMs(session, steps, now).reduce((sum, spentMs) => sum + spentMs, 0);
}

/** Returns the wall time at which a steeping session's step ends. */
export function getSteepReadyAtMs(session, steps) {
  return session.anchorMs - session.stepOffsetMs + steps[session.stepIndex].durationSec * 1000;
}

function findFirstTimedIndex(steps) {
  return steps.findIndex(isTimedStep);
}

function enterStep({ stepIndex, stepOffsetMs, spentMs, isPaused }, steps, now) {
  const session = { ...createSession(steps), stepIndex, stepOffsetMs, spentMs };
  if (isSteepStep(steps[stepIndex])) {
    // A steep continues from its recorded time, so an accidental Next or Back loses no hours.
    return {
      ...session,
      status: 'steeping',
      anchorMs: now.wallMs,
      stepOffsetMs: Math.max(0, stepOffsetMs) + spentMs[stepIndex],
      spentMs: spentMs.map((value, index) => (index === stepIndex ? 0 : value)),
    };
  }
  if (isPaused) return { ...session, status: 'paused' };
  return { ...session, status: 'running', anchorMs: now.monotonicMs };
}

function createDoneSession(spentMs, steps) {
  return { ...createSession(steps), status: 'done', stepIndex: steps.length - 1, spentMs };
}

function getInitialOffsetMs(stepIndex, steps) {
  return stepIndex === findFirstTimedIndex(steps) ? -COUNT_IN_MS : 0;
}

export function isInProgress(session) {
  return session.status !== 'ready' && session.status !== 'done';
}

export function startSession(session, steps, now) {
  if (session.status !== 'ready') return session;
  const stepOffsetMs = getInitialOffsetMs(0, steps);
  return enterStep({ stepIndex: 0, stepOffsetMs, spentMs: session.spentMs }, steps, now);
}

export function finishSession(session, steps, now) {
  if (!isInProgress(session)) return session;
  return createDoneSession(getSpentMs(session, steps, now), steps);
}

/** Skips the count-in if it is running, finishes on the last step and otherwise moves one step. */
export function goToNextStep(session, steps, now) {
  if (!isInProgress(session)) return session;
  const isPaused = session.status === 'paused';
  const spentMs = getSpentMs(session, steps, now);
  if (getStepElapsedMs(session, now) < 0) {
    return enterStep(
      { stepIndex: session.stepIndex, stepOffsetMs: 0, spentMs, isPaused },
      steps,
      now,
    );
  }

  const stepIndex = session.stepIndex + 1;
  if (stepIndex === steps.length) return createDoneSession(spentMs, steps);
  const stepOffsetMs = getInitialOffsetMs(stepIndex, steps);
  return enterStep({ stepIndex, stepOffsetMs, spentMs, isPaused }, steps, now);
}

/**
 * Restarts the previous step. The total keeps counting because the coffee keeps brewing, unless the
 * move goes back before the first timed step, which discards a false start.
 */
export function goToPreviousStep(session, steps, now) {
  if (!isInProgress(session)) return session;
  if (session.stepIndex === 0) return createSession(steps);

  const stepIndex = session.stepIndex - 1;
  const isBeforeTimer = stepIndex < findFirstTimedIndex(steps);
  const spentMs = isBeforeTimer ? steps.map(() => 0) : getSpentMs(session, steps, now);
  const isPaused = session.status === 'paused';
  return enterStep({ stepIndex, stepOffsetMs: 0, spentMs, isPaused }, steps, now);
}

/** Moves past every expired clock step. Overrun carries into the next step, so ticks cannot drift. */
export function advanceExpiredSteps(session, steps, now) {
  const step = steps[session.stepIndex];
  if (session.status !== 'running' || step.endsBy !== 'clock') return session;
  const durationMs = step.durationSec * 1000;
  const overrunMs = getStepElapsedMs(session, now) - durationMs;
  if (overrunMs < 0) return session;

  const spentMs = session.spentMs.map((value, index) =>
    index === session.stepIndex ? value + durationMs : value,
  );
  const stepIndex = session.stepIndex + 1;
  if (stepIndex === steps.length) return createDoneSession(spentMs, steps);
  const nextSession = enterStep({ stepIndex, stepOffsetMs: overrunMs, spentMs }, steps, now);
  return advanceExpiredSteps(nextSession, steps, now);
}

export function pauseSession(session, steps, now) {
  if (session.status !== 'running') return session;
  const stepOffsetMs = getStepElapsedMs(session, now);
  return { ...session, status: 'paused', stepOffsetMs, anchorMs: null };
}

export function resumeSession(session, steps, now) {
  if (session.status !== 'paused') return session;
  return {
    ...session,
    status: 'running',
    anchorMs: now.monotonicMs,
    suspendedAtMs: null,
    awayMs: 0,
  };
}

/** Resumes as if the timer had kept running while the user was outside the app. */
export function catchUp(session, steps, now) {
  if (session.status !== 'paused') return session;
  const stepOffsetMs = session.stepOffsetMs + session.awayMs;
  return resumeSession({ ...session, stepOffsetMs }, steps, now);
}

/**
 * Pauses because the app left the foreground. The result holds no monotonic time, so it is also the
 * form in which a session is stored. A pause that the user chose accrues no away time.
 */
export function enterBackground(session, steps, now) {
  const isAccruingAwayTime = session.status === 'running' || session.awayMs > 0;
  if (!isAccruingAwayTime || session.suspendedAtMs !== null) return session;
  return { ...pauseSession(session, steps, now), suspendedAtMs: now.wallMs };
}

export function enterForeground(session, steps, now) {
  if (session.suspendedAtMs === null) return session;
  const awayMs = session.awayMs + Math.max(0, now.wallMs - session.suspendedAtMs);
  return { ...session, suspendedAtMs: null, awayMs };
}
