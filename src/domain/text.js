/** Counts Unicode code points. Every text limit in the app and the server uses this count. */
export function countCharacters(text) {
  return Array.from(text).length;
}

export function isWithinLength(text, maxLength) {
  // The UTF-16 length is an upper bound of the code point count and costs no allocation.
  return text.length <= maxLength || countCharacters(text) <= maxLength;
}

/** Lowercases `text` and removes diacritics and apostrophes. */
export function foldText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/đ/g, 'd')
    .replace(/ı/g, 'i');
}

export function splitSearchTerms(query) {
  return foldText(query).split(/\s+/).filter(Boolean);
}
