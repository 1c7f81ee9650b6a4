import { View } from 'react-native';

import { Icon } from '../../components/Icon.js';
import { PictureRow } from '../../components/PictureRow.js';
import { getMethod } from '../../data/methods.js';
import { summarizeBrew } from '../../domain/recipeLabels.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useOpenBrew } from '../../hooks/useOpenBrew.js';
import { useBrewStore, useLogStore } from '../../hooks/useStores.js';
import { SavedBrewCard } from './SavedBrewCard.js';

function BrewAgainCard({ entry }) {
  const { tw, colors } = useAppTheme();
  const openBrew = useOpenBrew();
  const method = getMethod(entry.methodId);

  return (
    <PictureRow
      method={method}
      title={`Brew again: ${method.name}`}
      subtitle={summarizeBrew({ ...entry, brewTimeSec: null })}
      onPress={() => openBrew(method.id, entry)}
      style={tw`rounded-xl bg-accentTint px-2.5 py-2.5`}
    >
      <View style={tw`h-9 w-9 items-center justify-center rounded-full bg-accent`}>
        <Icon name="play" size={22} color={colors.onAccent} />
      </View>
    </PictureRow>
  );
}

/** The cards above the method list: steeps, interrupted brews and the latest logged brew. */
export function BrewCards({ listedMethods }) {
  const { tw } = useAppTheme();
  const savedBrews = useBrewStore((state) => state.savedBrews);
  const latestEntry = useLogStore((state) => state.latestEntry);
  const showsLatestEntry = listedMethods.some(({ id }) => id === latestEntry?.methodId);

  if (savedBrews.length === 0 && !showsLatestEntry) return null;
  return (
    <View style={tw`gap-2 px-4 pt-2`}>
      {savedBrews.map((brew) => (
        <SavedBrewCard key={brew.id} brew={brew} />
      ))}
      {showsLatestEntry && <BrewAgainCard entry={latestEntry} />}
    </View>
  );
}
