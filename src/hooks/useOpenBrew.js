import { useNavigation } from '@react-navigation/native';

import { getParameters } from '../domain/recipe.js';
import { useBrewStore } from './useStores.js';

/** Returns a function that opens Brew mode with the BrewParameters of a recipe or a log entry. */
export function useOpenBrew({ replacesScreen = false } = {}) {
  const navigation = useNavigation();
  const openNewBrew = useBrewStore((state) => state.openNewBrew);

  return function openBrew(methodId, source) {
    openNewBrew(methodId, getParameters(source));
    if (replacesScreen) navigation.replace('Brew');
    else navigation.navigate('Brew');
  };
}
