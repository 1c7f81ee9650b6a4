import {
  BREW_TIME_RANGE_SEC,
  COFFEE_RANGE_G,
  isInRange,
  MAX_GRIND_NOTE_LENGTH,
  MAX_NOTES_LENGTH,
  RATING_RANGE,
  TEMPERATURE_RANGE_C,
  WATER_RANGE_G,
} from './limits.js';
import { computeRatio } from './ratio.js';
import { isWithinLength } from './text.js';

/**
 * Timestamps are in the form of `Date.prototype.toISOString`, so they sort as strings.
 *
 * @typedef {object} BrewEntry
 * @property {string} id
 * @property {string} methodId
 * @property {string} brewedAt
 * @property {number} coffeeG
 * @property {number} waterG
 * @property {number} ratio
 * @property {string} grindNote
 * @property {number | null} tempC
 * @property {number | null} brewTimeSec
 * @property {number | null} rating
 * @property {string} notes
 * @property {string} [taste] One of TASTES. Absent if the user chose none.
 * @property {string} createdAt
 * @property {string} updatedAt
 */

export const TASTES = ['sour', 'bitter', 'dry', 'weak', 'strong', 'balanced'];

const ID_PATTERN = /^[\w-]{1,64}$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

export function isTimestamp(value) {
  return (
    typeof value === 'string' && TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value))
  );
}

function createNumberRule(range) {
  return {
    isValid: (value) => isInRange(value, range),
    expected: `a number from ${range.min} to ${range.max}`,
  };
}

function createIntegerRule(range) {
  return {
    isValid: (value) => Number.isInteger(value) && isInRange(value, range),
    expected: `a whole number from ${range.min} to ${range.max}`,
  };
}

function createTextRule(maxLength) {
  return {
    isValid: (value) => typeof value === 'string' && isWithinLength(value, maxLength),
    expected: `text of up to ${maxLength} characters`,
  };
}

function allowNull(rule) {
  return { ...rule, isValid: (value) => value === null || rule.isValid(value) };
}

const TIMESTAMP_RULE = {
  isValid: isTimestamp,
  expected: 'a date and time with its zone, such as 2027-01-31T07:30:00Z',
};

const FIELD_RULES = Object.entries({
  id: {
    isValid: (value) => typeof value === 'string' && ID_PATTERN.test(value),
    expected: 'a UUID',
  },
  brewedAt: TIMESTAMP_RULE,
  coffeeG: createNumberRule(COFFEE_RANGE_G),
  waterG: createNumberRule(WATER_RANGE_G),
  ratio: { isValid: Number.isFinite, expected: 'a number' },
  grindNote: createTextRule(MAX_GRIND_NOTE_LENGTH),
  tempC: allowNull(createNumberRule(TEMPERATURE_RANGE_C)),
  brewTimeSec: allowNull(createIntegerRule(BREW_TIME_RANGE_SEC)),
  rating: allowNull(createIntegerRule(RATING_RANGE)),
  notes: createTextRule(MAX_NOTES_LENGTH),
  taste: {
    isValid: (value) => value === undefined || TASTES.includes(value),
    expected: `one of ${TASTES.join(', ')}`,
  },
  createdAt: TIMESTAMP_RULE,
  updatedAt: TIMESTAMP_RULE,
});

/** Returns the first reason why the object `entry` is not a BrewEntry, or null. */
export function findEntryProblem(entry, isKnownMethodId) {
  if (!isKnownMethodId(entry.methodId)) return 'methodId must name a method in Pourwell';
  for (const [field, rule] of FIELD_RULES) {
    if (!rule.isValid(entry[field])) return `${field} must be ${rule.expected}`;
  }
  return null;
}

/** Applies `changes` and recomputes the ratio. `updatedAt` increases even if the clock went back. */
export function updateEntry(entry, changes, wallMs) {
  const { taste, ...fields } = { ...entry, ...changes };
  const updatedAtMs = entry.updatedAt ? Math.max(wallMs, Date.parse(entry.updatedAt) + 1) : wallMs;
  return {
    ...fields,
    ...(taste ? { taste } : {}),
    ratio: computeRatio(fields),
    updatedAt: new Date(updatedAtMs).toISOString(),
  };
}

export function createEntry(id, fields, wallMs) {
  return updateEntry({ id }, { ...fields, createdAt: new Date(wallMs).toISOString() }, wallMs);
}

/** Returns the fields with which a new entry for `recipe` starts in the editor. */
export function createDraft(recipe) {
  return {
    methodId: recipe.id,
    coffeeG: recipe.coffeeG,
    waterG: recipe.waterG,
    tempC: recipe.tempC,
    grindNote: recipe.grindNote.trim() === '' ? recipe.grind : recipe.grindNote,
    brewTimeSec: recipe.totalTimeSec,
  };
}
