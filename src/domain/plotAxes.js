import { formatBrewTime, formatGrams } from './format.js';
import { formatRatio } from './ratio.js';
import { roundTo } from './rounding.js';

// An axis is { min, max, ticks, formatTick }.

const MAX_INTERVAL_COUNT = 4.5;
const HOUR_SEC = 3600;
const DECIMAL_INTERVALS = [0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500, 1000];
const TIME_INTERVALS_SEC = [
  ...[1, 2, 5, 10, 15, 30],
  ...[1, 2, 5, 10, 15, 30].map((minutes) => minutes * 60),
  ...[1, 2, 4, 8, 12, 24, 48, 96].map((hours) => hours * HOUR_SEC),
];

// The share of values at each end that may fall outside a fitted range.
const OUTLIER_FRACTION = 0.02;

function createAxis({ min, max }, intervals, formatTick) {
  const interval = intervals.find((candidate) => (max - min) / candidate <= MAX_INTERVAL_COUNT);
  const ticks = [];
  for (let multiple = Math.ceil(min / interval); multiple * interval <= max; multiple += 1) {
    ticks.push(roundTo(multiple * interval, 1));
  }
  return { min, max, ticks, formatTick };
}

export function createTimeAxis(rangeSec) {
  // "2 h 50" fits beside the plot, where "2 h 50 min" does not.
  const formatTick = (tickSec) => formatBrewTime(tickSec).replace(' min', '');
  return createAxis(rangeSec, TIME_INTERVALS_SEC, formatTick);
}

export function createWeightAxis(rangeG) {
  return createAxis(rangeG, DECIMAL_INTERVALS, formatGrams);
}

export function createRatioAxis(range) {
  return createAxis(range, DECIMAL_INTERVALS, formatRatio);
}

/** Returns a padded range around `target` and `values` that a few outliers cannot stretch. */
export function fitRange(values, target) {
  const sortedValues = [...values, target].sort((first, second) => first - second);
  const outlierCount = Math.floor(sortedValues.length * OUTLIER_FRACTION);
  const min = Math.min(target, sortedValues[outlierCount]);
  const max = Math.max(target, sortedValues.at(-1 - outlierCount));
  const padding = Math.max((max - min) * 0.15, target * 0.08);
  return { min: Math.max(0, min - padding), max: max + padding };
}
