import { BREW_TIME_RANGE_SEC, isInRange } from './limits.js';
import { normalizeNumericText } from './numberInput.js';
import { roundTo } from './rounding.js';

const AMOUNT = '(\\d+(?:[.,]\\d{1,2})?)\\s*';

// Each pattern captures hours, minutes and seconds, in that order.
const DURATION_PATTERNS = [
  /^(\d+):([0-5]\d):([0-5]\d)$/,
  /^()(\d*):([0-5]\d)$/,
  /^()(?:(\d+)\s*(?:m|min)\s*)?(\d+)$/,
  new RegExp(
    `^(?:${AMOUNT}(?:h|hrs?|hours?)\\s*)?` +
      `(?:${AMOUNT}(?:m|mins?|minutes?)\\s*)?` +
      `(?:${AMOUNT}(?:s|secs?|seconds?))?$`,
  ),
];

/**
 * Parses "165", "2:45", "16:05:00" or "16 h 5 min". Returns `{ value }` in whole seconds, with a
 * null value for empty `text`, or `{ error }` with a sentence for the user.
 */
export function parseBrewTime(text) {
  const normalizedText = normalizeNumericText(text);
  if (normalizedText === '') return { value: null };
  if (/^\d+[.,]\d+$/.test(normalizedText)) {
    return { error: `${normalizedText} is ambiguous: type whole seconds, or m:ss with a colon` };
  }

  const match = DURATION_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean);
  if (!match) return { error: 'Enter seconds (165) or m:ss (2:45)' };

  const [hours, minutes, seconds] = match
    .slice(1)
    .map((amount = '') => Number(amount.replace(',', '.')));
  const value = roundTo(hours * 3600 + minutes * 60 + seconds, 0);
  return isInRange(value, BREW_TIME_RANGE_SEC) ? { value } : { error: 'Must be 7 days or less' };
}
