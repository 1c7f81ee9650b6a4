import { ActionButton } from '../../components/ActionButton.js';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { Deferred } from '../../components/Deferred.js';
import { FigureGrid } from '../../components/FigureGrid.js';
import { PastBrews } from '../../components/PastBrews.js';
import { PreparationList } from '../../components/PreparationList.js';
import { RecipeSupplies } from '../../components/RecipeSupplies.js';
import { ScreenBody, ScreenFooter } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { getParameters } from '../../domain/recipe.js';
import {
  describeCoffee,
  describeGrind,
  describeTemperature,
  describeWater,
} from '../../domain/recipeLabels.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useBrewStore } from '../../hooks/useStores.js';
import { GrindNoteEditor } from './GrindNoteEditor.js';
import { PendingAdvice } from './PendingAdvice.js';

export function GetReadyView({ recipe }) {
  const { tw } = useAppTheme();
  const startBrew = useBrewStore((state) => state.startBrew);
  const changeParameters = useBrewStore((state) => state.changeParameters);

  return (
    <>
      <ScreenBody style={tw`gap-4`}>
        <AppText role="heading" aria-level={2} variant="headline">
          Get ready
        </AppText>
        <PendingAdvice recipe={recipe} onApply={changeParameters} />
        <Card testID="brew-parameters">
          <FigureGrid
            maxColumnCount={2}
            numberVariant="header"
            figures={[
              describeCoffee(recipe),
              describeWater(recipe),
              describeGrind(recipe),
              describeTemperature(recipe),
            ]}
          />
          <GrindNoteEditor
            grindNote={recipe.grindNote}
            onChange={(grindNote) => changeParameters({ grindNote })}
          />
        </Card>
        <Deferred>
          <PastBrews
            methodId={recipe.id}
            onUse={(entry) => changeParameters(getParameters(entry))}
          />
          <Section title="Before you start">
            <PreparationList recipe={recipe} />
          </Section>
          <RecipeSupplies recipe={recipe} />
        </Deferred>
      </ScreenBody>
      <ScreenFooter>
        <ActionButton
          icon="play"
          label="Start"
          onPress={startBrew}
          style={tw`min-h-16 rounded-full`}
        />
      </ScreenFooter>
    </>
  );
}
