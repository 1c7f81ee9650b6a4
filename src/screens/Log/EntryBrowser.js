import { useCallback, useDeferredValue, useRef, useState } from 'react';

import { useScrollReset } from '../../hooks/useScrollReset.js';
import { EntryList } from './EntryList.js';
import { LogFilterBar } from './LogFilterBar.js';

const EMPTY_FILTER = { methodId: null, query: '' };

/** A new `addedEntryId` clears the filter and scrolls to the top, so that the entry is visible. */
export function EntryBrowser({ addedEntryId }) {
  const listRef = useRef(null);
  const [shownEntryId, setShownEntryId] = useState(addedEntryId);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  // Lets a keystroke paint before a long log is filtered.
  const deferredFilter = useDeferredValue(filter);
  const clearFilter = useCallback(() => setFilter(EMPTY_FILTER), []);

  if (addedEntryId !== undefined && addedEntryId !== shownEntryId) {
    setShownEntryId(addedEntryId);
    clearFilter();
  }

  useScrollReset(listRef, deferredFilter);
  useScrollReset(listRef, shownEntryId);

  return (
    <>
      <LogFilterBar filter={filter} onChange={(changes) => setFilter({ ...filter, ...changes })} />
      <EntryList ref={listRef} filter={deferredFilter} onClearFilter={clearFilter} />
    </>
  );
}
