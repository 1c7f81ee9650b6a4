import { object, string } from 'yup';

import { parseBrewTime } from '../../domain/durationInput.js';
import { formatClock } from '../../domain/format.js';
import {
  COFFEE_RANGE_G,
  MAX_GRIND_NOTE_LENGTH,
  MAX_NOTES_LENGTH,
  WATER_RANGE_G,
} from '../../domain/limits.js';
import { parseCelsius, parseGrams } from '../../domain/numberInput.js';
import { isWithinLength } from '../../domain/text.js';

function parseText(text, maxLength) {
  return isWithinLength(text, maxLength)
    ? { value: text }
    : { error: `Must be ${maxLength} characters or fewer` };
}

/** For each typed field, the function from its text to `{ value }` or `{ error }`. */
export const FIELD_PARSERS = {
  coffeeG: (text) => parseGrams(text, COFFEE_RANGE_G),
  waterG: (text) => parseGrams(text, WATER_RANGE_G),
  tempC: parseCelsius,
  brewTimeSec: parseBrewTime,
  grindNote: (text) => parseText(text, MAX_GRIND_NOTE_LENGTH),
  notes: (text) => parseText(text, MAX_NOTES_LENGTH),
};

// Fields stay strings: yup's number() rejects "15,5" and reads "1 5" as 15.
function createFieldSchema(parse) {
  return string().test((text, context) => {
    const { error } = parse(text);
    return error ? context.createError({ message: error }) : true;
  });
}

export const ENTRY_FORM_SCHEMA = object({
  methodId: string().required('Choose a method'),
  ...Object.fromEntries(
    Object.entries(FIELD_PARSERS).map(([name, parse]) => [name, createFieldSchema(parse)]),
  ),
});

/** Converts a BrewEntry, or a draft with any subset of its fields, to form values. */
export function createFormValues(source) {
  const brewTimeSec = source.brewTimeSec ?? null;
  return {
    methodId: source.methodId ?? null,
    brewedAt: source.brewedAt ?? new Date().toISOString(),
    coffeeG: String(source.coffeeG ?? ''),
    waterG: String(source.waterG ?? ''),
    tempC: String(source.tempC ?? ''),
    brewTimeSec: brewTimeSec === null ? '' : formatClock(brewTimeSec),
    grindNote: source.grindNote ?? '',
    rating: source.rating ?? null,
    taste: source.taste ?? null,
    notes: source.notes ?? '',
  };
}

/** Converts valid form values to entry fields. An untouched value converts back unchanged. */
export function parseFormValues(values) {
  const parsedFields = Object.entries(FIELD_PARSERS).map(([name, parse]) => [
    name,
    parse(values[name]).value,
  ]);
  return { ...values, ...Object.fromEntries(parsedFields) };
}
