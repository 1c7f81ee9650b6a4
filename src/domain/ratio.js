import { roundTo } from './rounding.js';

/** Returns `waterG / coffeeG` to one decimal. */
export function computeRatio({ coffeeG, waterG }) {
  return roundTo(waterG / coffeeG, 1);
}

export function formatRatio(ratio) {
  return `1:${ratio.toFixed(1)}`;
}
