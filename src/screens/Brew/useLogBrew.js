import { useNavigation } from '@react-navigation/native';

import { createDraft } from '../../domain/brewEntry.js';
import { BREW_TIME_RANGE_SEC, isInRange } from '../../domain/limits.js';
import { useStores } from '../../hooks/useStores.js';

/** Returns a function that ends the active brew and opens the editor with what was really brewed. */
export function useLogBrew() {
  const navigation = useNavigation();
  const stores = useStores();

  return function logBrew() {
    stores.brew.getState().finishBrew();
    const { activeBrew, reading } = stores.brew.getState();
    const tasting = stores.tastings.getState().tastingsByMethodId[activeBrew.recipe.id];
    navigation.navigate('LogEditor', {
      draft: {
        ...createDraft(activeBrew.recipe),
        brewedAt: activeBrew.startedAt,
        // A forgotten steep can exceed the longest time that the log accepts.
        brewTimeSec: isInRange(reading.totalElapsedSec, BREW_TIME_RANGE_SEC)
          ? reading.totalElapsedSec
          : null,
        taste: tasting?.taste,
      },
    });
  };
}
