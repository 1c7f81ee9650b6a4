/** Full-width terminators are not followed by a space. */
const TERMINATOR = /[.!?]["'”’)]*(?=\s|$)|[。！？]/g;
const TRAILING_LIST_NUMBER = /(?:^|\n)[ \t]*\d+\.$/;
const TRAILING_ABBREVIATION = /\b(?:e\.g|i\.e|approx|vs)\.$/i;
const TRAILING_DECIMAL_POINT = /\d\.$/;

function isSentenceEnd(text, endIndex) {
  const prefix = text.slice(0, endIndex);
  // "1:16." at the very end may be the start of "1:16.7".
  if (endIndex === text.length && TRAILING_DECIMAL_POINT.test(prefix)) return false;
  return !TRAILING_LIST_NUMBER.test(prefix) && !TRAILING_ABBREVIATION.test(prefix);
}

/** Returns `text` up to the end of its last whole sentence, or '' if it has none. */
export function truncateToLastSentence(text) {
  const endIndex = [...text.matchAll(TERMINATOR)]
    .map((match) => match.index + match[0].length)
    .findLast((index) => isSentenceEnd(text, index));
  return text.slice(0, endIndex ?? 0);
}
