// Fewer significant digits than a double holds, so that binary error cannot move a decimal tie.
const SIGNIFICANT_DIGIT_COUNT = 12;

/** Rounds `value` to `decimalCount` decimals, with ties rounded up: 1.005 becomes 1.01. */
export function roundTo(value, decimalCount) {
  const factor = 10 ** decimalCount;
  return Math.round(Number((value * factor).toPrecision(SIGNIFICANT_DIGIT_COUNT))) / factor;
}
