import { useCallback, useDeferredValue, useState } from 'react';

import { EntryList } from './EntryList.js';
import { LogFilterBar } from './LogFilterBar.js';

const EMPTY_FILTER = { methodId: null, query: '' };

export function EntryBrowser() {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  // Lets a keystroke paint before a long log is filtered.
  const deferredFilter = useDeferredValue(filter);
  const clearFilter = useCallback(() => setFilter(EMPTY_FILTER), []);

  return (
    <>
      <LogFilterBar filter={filter} onChange={(changes) => setFilter({ ...filter, ...changes })} />
      <EntryList filter={deferredFilter} onClearFilter={clearFilter} />
    </>
  );
}
