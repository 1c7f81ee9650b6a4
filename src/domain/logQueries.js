import { foldText, splitSearchTerms } from './text.js';

// Every `entries` parameter in this module is sorted by `compareNewestFirst`.

export function compareNewestFirst(first, second) {
  if (first.brewedAt !== second.brewedAt) return first.brewedAt > second.brewedAt ? -1 : 1;
  if (first.createdAt !== second.createdAt) return first.createdAt > second.createdAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

/** Returns a sorted copy of `entries` in which `entry` is added or replaces its earlier version. */
export function upsertEntry(entries, entry) {
  const result = entries.filter(({ id }) => id !== entry.id);
  const index = result.findIndex((other) => compareNewestFirst(entry, other) < 0);
  result.splice(index === -1 ? result.length : index, 0, entry);
  return result;
}

// Entries are immutable, so each one is folded once and not on every keystroke.
const searchTextCache = new WeakMap();

function getSearchText(entry) {
  if (!searchTextCache.has(entry)) {
    searchTextCache.set(entry, foldText(`${entry.notes}\n${entry.grindNote}`));
  }
  return searchTextCache.get(entry);
}

/** Filters by `methodId` unless it is null, and by the words of `query` in either note. */
export function filterEntries(entries, { methodId, query }) {
  const terms = splitSearchTerms(query);
  if (methodId === null && terms.length === 0) return entries;
  return entries.filter(
    (entry) =>
      (methodId === null || entry.methodId === methodId) &&
      terms.every((term) => getSearchText(entry).includes(term)),
  );
}

export function findLastEntry(entries, methodId) {
  return entries.find((entry) => entry.methodId === methodId) ?? null;
}

/** Returns the newest of the method's highest-rated entries, or null if none is rated. */
export function findBestEntry(entries, methodId) {
  let bestEntry = null;
  for (const entry of entries) {
    if (entry.methodId === methodId && entry.rating > (bestEntry?.rating ?? 0)) bestEntry = entry;
  }
  return bestEntry;
}
