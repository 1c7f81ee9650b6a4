import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton.js';
import { Deferred } from '../../components/Deferred.js';
import { PastBrews } from '../../components/PastBrews.js';
import { PreparationList } from '../../components/PreparationList.js';
import { RecipeSupplies } from '../../components/RecipeSupplies.js';
import { Screen, ScreenBody, ScreenFooter, ScreenHeader } from '../../components/Screen.js';
import { getMethod } from '../../data/methods.js';
import { createDraft } from '../../domain/brewEntry.js';
import { buildRecipe, getParameters } from '../../domain/recipe.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useOpenBrew } from '../../hooks/useOpenBrew.js';
import { CollapsibleSection } from './CollapsibleSection.js';
import { GrindScale } from './GrindScale.js';
import { LastCupTaste } from './LastCupTaste.js';
import { MethodEssays } from './MethodEssays.js';
import { MethodIntro } from './MethodIntro.js';
import { RecipeCard } from './RecipeCard.js';
import { StepList } from './StepList.js';

export function MethodDetailScreen({ navigation, route }) {
  const { tw, isLargeText } = useAppTheme();
  const openBrew = useOpenBrew();
  const method = getMethod(route.params.methodId);
  const [dose, setDose] = useState({ coffeeG: method.coffeeG, waterG: method.waterG });
  const recipe = useMemo(
    () => buildRecipe(method, { ...getParameters(method), ...dose }),
    [method, dose],
  );

  const secondaryActions = (
    <View style={tw`flex-row flex-wrap gap-2.5`}>
      <ActionButton
        variant="outlined"
        label="Log a brew"
        onPress={() => navigation.navigate('LogEditor', { draft: createDraft(recipe) })}
        style={tw`grow`}
      />
      <ActionButton
        variant="outlined"
        label="Ask coach"
        onPress={() => navigation.navigate('MethodCoach', { methodId: method.id })}
        style={tw`grow`}
      />
    </View>
  );

  return (
    <Screen>
      <ScreenHeader title={method.name} leaveButton="back" />
      <ScreenBody>
        <MethodIntro method={method} />
        <RecipeCard method={method} recipe={recipe} onChangeDose={setDose} />
        {isLargeText && secondaryActions}
        <Deferred>
          <PastBrews methodId={method.id} />
          <CollapsibleSection
            title="Before you start"
            icon="kettle-outline"
            isInitiallyExpanded={false}
            style={tw`-mt-4`}
          >
            <PreparationList recipe={recipe} />
          </CollapsibleSection>
          <StepList recipe={recipe} />
          <RecipeSupplies recipe={recipe} />
          <GrindScale method={method} />
          <LastCupTaste recipe={recipe} />
          <MethodEssays method={method} />
        </Deferred>
      </ScreenBody>
      <ScreenFooter>
        <ActionButton icon="play" label="Brew now" onPress={() => openBrew(method.id, recipe)} />
        {!isLargeText && secondaryActions}
      </ScreenFooter>
    </Screen>
  );
}
