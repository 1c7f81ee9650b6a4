/**
 * Compares `importedEntries` with `entries` by id. The later `updatedAt` wins, also between
 * duplicates inside `importedEntries`. `replaced` holds the versions that `updated` supersedes.
 */
export function planMerge(entries, importedEntries) {
  const newestImportedById = new Map();
  for (const entry of importedEntries) {
    const duplicate = newestImportedById.get(entry.id);
    if (!duplicate || entry.updatedAt > duplicate.updatedAt) {
      newestImportedById.set(entry.id, entry);
    }
  }

  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const plan = { added: [], updated: [], replaced: [], unchangedCount: 0 };
  for (const entry of newestImportedById.values()) {
    const existingEntry = entriesById.get(entry.id);
    if (!existingEntry) {
      plan.added.push(entry);
    } else if (entry.updatedAt > existingEntry.updatedAt) {
      plan.updated.push(entry);
      plan.replaced.push(existingEntry);
    } else {
      plan.unchangedCount += 1;
    }
  }
  return plan;
}
