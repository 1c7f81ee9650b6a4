export const COFFEE_RANGE_G = { min: 1, max: 100 };
export const WATER_RANGE_G = { min: 10, max: 2000 };
export const TEMPERATURE_RANGE_C = { min: 0, max: 100 };
export const BREW_TIME_RANGE_SEC = { min: 0, max: 7 * 24 * 60 * 60 };
export const RATING_RANGE = { min: 1, max: 5 };
export const MAX_GRIND_NOTE_LENGTH = 80;
export const MAX_NOTES_LENGTH = 1000;

export const FREE_ENTRY_LIMIT = 20;
export const MAX_IMPORT_MEGABYTES = 50;

export const FREE_DAILY_ASK_LIMIT = 3;
export const MAX_QUESTION_LENGTH = 500;
export const MAX_ANSWER_LENGTH = 4000;
export const COACH_TIMEOUT_MS = 20_000;
/** Bounds coach history so that it cannot consume the storage that the log needs. */
export const MAX_STORED_ASK_COUNT = 2000;

export function isInRange(value, { min, max }) {
  return Number.isFinite(value) && value >= min && value <= max;
}

export function clampToRange(value, { min, max }) {
  return Math.min(max, Math.max(min, value));
}
