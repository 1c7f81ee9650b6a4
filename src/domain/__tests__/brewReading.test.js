import {
  formatStepTimer,
  getExpectedScaleG,
  getPourRateGPerSec,
  getStepProgress,
} from '../brewReading.js';

const POUR_STEP = { durationSec: 15, targetWaterG: 100, addedWaterG: 50 };
const SHOT_STEP = { durationSec: 28, targetWaterG: 36.5, addedWaterG: 36.5 };

test.each([
  [-3000, '0:28'],
  [999, '0:28'],
  [1000, '0:27'],
  [28_000, '0:00'],
  [36_000, '+0:08'],
])('%d ms into a 28 s shot the timer shows %s', (elapsedMs, expected) => {
  expect(formatStepTimer(SHOT_STEP, elapsedMs)).toBe(expected);
});

test.each([
  [-3000, 50],
  [0, 50],
  [3000, 60],
  [14_900, 99],
  [15_000, 100],
  [20_000, 100],
])('%d ms into a pour from 50 g to 100 g the scale reads %d g', (elapsedMs, expectedG) => {
  expect(getExpectedScaleG(POUR_STEP, elapsedMs)).toBe(expectedG);
});

test('the scale figure ends on a fractional target', () => {
  expect(getExpectedScaleG(SHOT_STEP, 28_000)).toBe(36.5);
});

test('the pour rate is the added weight per second', () => {
  expect(getPourRateGPerSec(POUR_STEP)).toBe(3.3);
});

test('an untimed step has no progress', () => {
  expect(getStepProgress({ durationSec: null }, 5000)).toBe(0);
});
