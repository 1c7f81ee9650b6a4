import { memo, useMemo, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ActionButton } from '../../components/ActionButton.js';
import { AppList } from '../../components/AppList.js';
import { DeleteEntryDialog } from '../../components/DeleteEntryDialog.js';
import { EmptyState } from '../../components/EmptyState.js';
import { getMethod } from '../../data/methods.js';
import { formatMonth } from '../../domain/dates.js';
import { filterEntries } from '../../domain/logQueries.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useLogStore } from '../../hooks/useStores.js';
import { EntryRow } from './EntryRow.js';
import { LogStatus } from './LogStatus.js';
import { ProgressCard } from './ProgressCard.js';

/** Computed per mounted row, so that the cost of headings does not grow with the log. */
function getMonthHeading(entry, previousEntry) {
  const month = formatMonth(entry.brewedAt);
  return previousEntry && formatMonth(previousEntry.brewedAt) === month ? null : month;
}

export const EntryList = memo(function EntryList({ ref, filter, onClearFilter }) {
  const { tw } = useAppTheme();
  const allEntries = useLogStore((state) => state.entries);
  const entries = useMemo(() => filterEntries(allEntries, filter), [allEntries, filter]);
  const [entryToDelete, setEntryToDelete] = useState(null);
  const method = getMethod(filter.methodId);

  return (
    <GestureHandlerRootView style={tw`flex-1`}>
      <AppList
        ref={ref}
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item, index }) => (
          <EntryRow
            entry={item}
            monthHeading={getMonthHeading(item, entries[index - 1])}
            onRequestDelete={setEntryToDelete}
          />
        )}
        contentContainerStyle={tw`pb-22`}
        ListHeaderComponent={
          method && entries.length > 0 ? (
            <ProgressCard method={method} entries={entries} />
          ) : (
            <LogStatus />
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No brews match"
            message="Search looks in your tasting notes and grind notes."
          >
            <ActionButton variant="tonal" label="Show all brews" onPress={onClearFilter} />
          </EmptyState>
        }
      />
      {entryToDelete && (
        <DeleteEntryDialog entry={entryToDelete} onClose={() => setEntryToDelete(null)} />
      )}
    </GestureHandlerRootView>
  );
});
