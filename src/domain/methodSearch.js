import { foldText, splitSearchTerms } from './text.js';

const SEPARATORS = /[\s.,-]/g;

function isMatch(method, terms) {
  if (terms.length === 0) return true;
  // Separators are dropped so that "frenchpress" and "v-60" match.
  const compactNames = foldText([method.name, ...method.aliases].join('|'))
    .replace(SEPARATORS, '')
    .split('|');
  return compactNames.some((name) => terms.every((term) => name.includes(term)));
}

/** Filters by name or alias, and by `family` unless it is null. */
export function searchMethods(methods, query, family = null) {
  const terms = splitSearchTerms(query.replace(SEPARATORS, ' '));
  return methods.filter(
    (method) => (family === null || method.family === family) && isMatch(method, terms),
  );
}
