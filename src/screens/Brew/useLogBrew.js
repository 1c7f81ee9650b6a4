import { useNavigation } from '@react-navigation/native';

import { createDraft } from '../../domain/brewEntry.js';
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
        brewTimeSec: reading.totalElapsedSec,
        taste: tasting?.taste,
      },
    });
  };
}
