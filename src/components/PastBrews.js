import { View } from 'react-native';

import { formatDateTime } from '../domain/dates.js';
import { findBestEntry, findLastEntry } from '../domain/logQueries.js';
import { summarizeBrew } from '../domain/recipeLabels.js';
import { useAppTheme } from '../hooks/useAppTheme.js';
import { useClockStore, useLogStore } from '../hooks/useStores.js';
import { ActionButton } from './ActionButton.js';
import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { Stars } from './Stars.js';

function PastBrewRow({ label, entry, onUse }) {
  const { tw } = useAppTheme();
  const localDay = useClockStore((state) => state.localDay);
  return (
    <View style={tw`flex-row items-center gap-2`}>
      <View accessible style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row flex-wrap items-baseline gap-x-2`}>
          <AppText variant="label">{label}</AppText>
          <Stars rating={entry.rating} />
        </View>
        <AppText>{summarizeBrew(entry)}</AppText>
        <AppText variant="secondary" tone="muted">
          {formatDateTime(entry.brewedAt, localDay)}
        </AppText>
      </View>
      {onUse && (
        <ActionButton
          variant="text"
          label="Use"
          aria-label={`Use the numbers of: ${label}`}
          onPress={() => onUse(entry)}
        />
      )}
    </View>
  );
}

/** The last and the best logged brew of a method. `onUse(entry)` adds a button to each. */
export function PastBrews({ methodId, onUse }) {
  const entries = useLogStore((state) => state.entries);
  const lastEntry = findLastEntry(entries, methodId);
  const bestEntry = findBestEntry(entries, methodId);

  if (!lastEntry) return null;
  return (
    <Card>
      <PastBrewRow
        label={bestEntry === lastEntry ? 'Last and best brew' : 'Last brew'}
        entry={lastEntry}
        onUse={onUse}
      />
      {bestEntry && bestEntry !== lastEntry && (
        <PastBrewRow label="Best brew" entry={bestEntry} onUse={onUse} />
      )}
    </Card>
  );
}
