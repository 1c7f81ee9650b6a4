import { MAX_GRIND_NOTE_LENGTH } from './limits.js';
import { isWithinLength } from './text.js';

// The word boundaries exclude the digits of a model name, such as "C40" or "1Zpresso".
const STANDALONE_NUMBER = /\b(\d{1,4})(?:([.,])(\d{1,2}))?\b/g;

/** A grind note with exactly one number, such as "22 clicks", is read as a grinder setting. */
export function hasGrinderSetting(grindNote) {
  return grindNote.match(STANDALONE_NUMBER)?.length === 1;
}

/** Moves the setting in `grindNote` by one unit of its last digit. `direction` is 1 or -1. */
export function stepGrinderSetting(grindNote, direction) {
  const steppedNote = grindNote.replace(
    STANDALONE_NUMBER,
    (_, integerPart, separator = '.', fraction = '') => {
      const unitCount = Math.max(0, Number(integerPart + fraction) + direction);
      return (unitCount / 10 ** fraction.length).toFixed(fraction.length).replace('.', separator);
    },
  );
  return isWithinLength(steppedNote, MAX_GRIND_NOTE_LENGTH) ? steppedNote : grindNote;
}
