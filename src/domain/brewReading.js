import { getStepElapsedMs, getTotalElapsedMs } from './brewSession.js';
import { formatClock } from './format.js';
import { clampToRange } from './limits.js';
import { isTimedStep } from './recipe.js';
import { roundTo } from './rounding.js';

/**
 * What the timers of a session show at one instant.
 *
 * @typedef {object} BrewReading
 * @property {string} status
 * @property {number} stepIndex
 * @property {number} stepElapsedMs Negative in the count-in.
 * @property {number} totalElapsedSec
 */

/** @returns {BrewReading} */
export function getReading(session, steps, now) {
  return {
    status: session.status,
    stepIndex: session.stepIndex,
    stepElapsedMs: getStepElapsedMs(session, now),
    totalElapsedSec: Math.floor(getTotalElapsedMs(session, steps, now) / 1000),
  };
}

/** Returns the elapsed fraction of `step`, from 0 to 1. */
export function getStepProgress(step, stepElapsedMs) {
  if (!isTimedStep(step)) return 0;
  return clampToRange(stepElapsedMs / (step.durationSec * 1000), { min: 0, max: 1 });
}

export function isStepExpired(step, stepElapsedMs) {
  return getStepProgress(step, stepElapsedMs) === 1;
}

/** Counts down to the end of a timed step ("0:06"), then counts the overrun ("+0:08"). */
export function formatStepTimer(step, stepElapsedMs) {
  const remainingSec = step.durationSec - Math.floor(Math.max(0, stepElapsedMs) / 1000);
  return remainingSec >= 0 ? formatClock(remainingSec) : `+${formatClock(-remainingSec)}`;
}

/** Returns what the scale reads `stepElapsedMs` into a steady pour. */
export function getExpectedScaleG(step, stepElapsedMs) {
  const progress = getStepProgress(step, stepElapsedMs);
  if (progress === 1) return step.targetWaterG;
  return Math.floor(roundTo(step.targetWaterG - step.addedWaterG * (1 - progress), 2));
}

export function getPourRateGPerSec(step) {
  return roundTo(step.addedWaterG / step.durationSec, 1);
}
