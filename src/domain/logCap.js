import { FREE_ENTRY_LIMIT } from './limits.js';

/** Only additions are capped: a lapsed user above the limit can still edit and delete. */
export function canAddEntries({ entryCount, addedCount, isPro }) {
  return isPro || addedCount === 0 || entryCount + addedCount <= FREE_ENTRY_LIMIT;
}
