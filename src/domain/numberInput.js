import { isInRange, TEMPERATURE_RANGE_C } from './limits.js';

// Each parser returns { value } or { error }, where `error` is a sentence for the user.

const GRAMS_SUFFIX = /\s*(g|gr|grams?)$/;
const CELSIUS_SUFFIX = /\s*°?\s*c?$/;
const DECIMAL_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
// "1 000", "1,000.5" and "1.000,5": the first separator can only group thousands.
const UNAMBIGUOUS_GROUPING = /^(\d)(?: (?=\d{3}(?!\d))|,(?=\d{3}\.)|\.(?=\d{3},))/;
const POSSIBLE_GROUPING = /^[1-9][.,]\d{3}$/;

/** Trims and lowercases `text`, and converts full-width and Arabic keypad characters to ASCII. */
export function normalizeNumericText(text) {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .trim()
    .toLowerCase();
}

function parseDecimal(numericText, range, unit) {
  const text = numericText.replace(UNAMBIGUOUS_GROUPING, '$1');
  if (!DECIMAL_NUMBER.test(text)) return { error: `Enter one number, in ${unit}` };

  const value = Number(text.replace(',', '.'));
  const groupedValue = Number(text.replace(/[.,]/, ''));
  if (POSSIBLE_GROUPING.test(text) && isInRange(groupedValue, range)) {
    return { error: `${text} is ambiguous: type ${groupedValue} with no separator` };
  }
  if (!isInRange(value, range)) {
    return { error: `Must be between ${range.min} and ${range.max} ${unit}`, isOutOfRange: true };
  }
  return { value };
}

export function parseGrams(text, range) {
  const normalizedText = normalizeNumericText(text);
  if (normalizedText === '') return { error: 'Enter the weight in grams' };
  return parseDecimal(normalizedText.replace(GRAMS_SUFFIX, ''), range, 'g');
}

/** Empty `text` gives a null value. */
export function parseCelsius(text) {
  const normalizedText = normalizeNumericText(text);
  if (normalizedText === '') return { value: null };
  return parseDecimal(normalizedText.replace(CELSIUS_SUFFIX, ''), TEMPERATURE_RANGE_C, '°C');
}
