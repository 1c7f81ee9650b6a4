import { foldText, splitSearchTerms } from './text.js';

const SEPARATORS = /[\s.,-]/g;

function isMatch(method, terms) {
  // Separators are dropped so that "frenchpress" and "v-60" match.
  return [method.name, ...method.aliases].some((name) => {
    const compactName = foldText(name).replace(SEPARATORS, '');
    return terms.every((term) => compactName.includes(term));
  });
}

/** Filters by name or alias, and by `family` unless it is null. */
export function searchMethods(methods, query, family = null) {
  const terms = splitSearchTerms(query.replace(SEPARATORS, ' '));
  return methods.filter(
    (method) => (family === null || method.family === family) && isMatch(method, terms),
  );
}
