import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { AppDialog } from '../../components/AppDialog.js';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { Touchable } from '../../components/Touchable.js';
import { getSteepReadyAtMs } from '../../domain/brewSession.js';
import { formatDayAndTime } from '../../domain/dates.js';
import { formatGrams } from '../../domain/format.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useBrewStore, useClockStore } from '../../hooks/useStores.js';

function describeSavedBrew({ recipe, session }, { wallMs, localDay }) {
  if (session.status !== 'steeping') {
    return {
      icon: 'pause-circle-outline',
      title: `${recipe.name} is paused`,
      subtitle: `Continue at step ${session.stepIndex + 1} of ${recipe.steps.length}, with ${formatGrams(recipe.coffeeG)}`,
    };
  }
  const readyAtMs = getSteepReadyAtMs(session, recipe.steps);
  const readyTime = formatDayAndTime(readyAtMs, localDay);
  return wallMs < readyAtMs
    ? { icon: 'timer-sand', title: `${recipe.name} is steeping`, subtitle: `Ready ${readyTime}` }
    : {
        icon: 'check-circle-outline',
        title: `${recipe.name} is ready`,
        subtitle: `Finished ${readyTime}`,
      };
}

export function SavedBrewCard({ brew }) {
  const { tw, familyColors } = useAppTheme();
  const navigation = useNavigation();
  const clock = useClockStore((state) => state);
  const openSavedBrew = useBrewStore((state) => state.openSavedBrew);
  const discardBrew = useBrewStore((state) => state.discardBrew);
  const [isConfirming, setIsConfirming] = useState(false);
  const { icon, title, subtitle } = describeSavedBrew(brew, clock);
  const { ink, tint } = familyColors[brew.recipe.family];

  function reopenBrew() {
    openSavedBrew(brew);
    navigation.navigate('Brew');
  }

  return (
    <View style={[tw`flex-row items-center rounded-xl pr-1.5`, { backgroundColor: tint }]}>
      <Touchable
        onPress={reopenBrew}
        style={tw`min-h-16 flex-1 flex-row items-center gap-3 py-2.5 pl-4`}
      >
        <Icon name={icon} color={ink} />
        <View style={tw`flex-1 gap-0.5`}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="secondary" tone="muted">
            {subtitle}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        label={`Discard ${brew.recipe.name}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <AppDialog
          isDestructive
          title="Discard this brew?"
          message={`Pourwell will stop keeping track of this ${brew.recipe.name}.`}
          cancelLabel="Keep it"
          confirmLabel="Discard"
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => discardBrew(brew.id)}
        />
      )}
    </View>
  );
}
