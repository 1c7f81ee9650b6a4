import { MAX_GRIND_NOTE_LENGTH } from './limits.js';
import { isWithinLength } from './text.js';

const SINGLE_NUMBER = /^(\D*)(\d{1,4})(?:([.,])(\d{1,2}))?(\D*)$/;

/** A grind note with exactly one number, such as "22 clicks", is read as a grinder setting. */
export function hasGrinderSetting(grindNote) {
  return SINGLE_NUMBER.test(grindNote);
}

/** Moves the setting in `grindNote` by one unit of its last digit. `direction` is 1 or -1. */
export function stepGrinderSetting(grindNote, direction) {
  const [, prefix, integerPart, separator = '.', fraction = '', suffix] =
    SINGLE_NUMBER.exec(grindNote);
  const unitCount = Math.max(0, Number(integerPart + fraction) + direction);
  const setting = (unitCount / 10 ** fraction.length).toFixed(fraction.length);
  const steppedNote = prefix + setting.replace('.', separator) + suffix;
  return isWithinLength(steppedNote, MAX_GRIND_NOTE_LENGTH) ? steppedNote : grindNote;
}
