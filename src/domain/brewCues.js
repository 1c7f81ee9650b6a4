import { isPourStep, isTimedStep } from './recipe.js';

/** @typedef {'tick' | 'pour' | 'stop' | 'step' | 'done'} Cue */

const COUNTDOWN_OFFSETS_MS = [3000, 2000, 1000];

function getStartCue(step) {
  return isPourStep(step) ? 'pour' : 'step';
}

function getEndCue(step) {
  return isPourStep(step) ? 'stop' : 'step';
}

function getStepChangeCue(previous, current, steps) {
  const step = steps[current.stepIndex];
  if (current.stepElapsedMs < 0) return 'tick';
  if (isPourStep(step)) return 'pour';
  return getEndCue(steps[previous.stepIndex]);
}

function getTimerCue(previous, current, step) {
  const hasCrossed = (timeMs) => previous.stepElapsedMs < timeMs && timeMs <= current.stepElapsedMs;
  const durationMs = step.durationSec * 1000;
  if (hasCrossed(durationMs)) return getEndCue(step);
  if (hasCrossed(0)) return getStartCue(step);

  const nextChangeMs = current.stepElapsedMs < 0 ? 0 : durationMs;
  return COUNTDOWN_OFFSETS_MS.some((offsetMs) => hasCrossed(nextChangeMs - offsetMs))
    ? 'tick'
    : null;
}

/**
 * Returns the cue that is due between two consecutive readings, or null. Cues are derived and never
 * scheduled, so a skipped step has nothing left to fire.
 *
 * @returns {Cue | null}
 */
export function getDueCue(previous, current, steps) {
  if (current.status === 'done') return previous.status === 'done' ? null : 'done';
  if (current.status === 'ready' || current.status === 'paused') return null;
  if (previous.status === 'ready' || previous.stepIndex !== current.stepIndex) {
    return getStepChangeCue(previous, current, steps);
  }
  const step = steps[current.stepIndex];
  return isTimedStep(step) ? getTimerCue(previous, current, step) : null;
}
