import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton.js';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { FigureGrid } from '../../components/FigureGrid.js';
import { MethodPicture } from '../../components/MethodPicture.js';
import { ScreenBody, ScreenFooter } from '../../components/Screen.js';
import { TasteSection } from '../../components/TasteSection.js';
import { getMethod } from '../../data/methods.js';
import { formatBrewTime, formatDuration } from '../../domain/format.js';
import { describeCoffee, describeRatio, describeWater } from '../../domain/recipeLabels.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useBrewStore } from '../../hooks/useStores.js';
import { useLogBrew } from './useLogBrew.js';

function compareWithRecipeTime(brewTimeSec, recipeTimeSec) {
  const differenceSec = brewTimeSec - recipeTimeSec;
  const recipeTime = `the recipe’s ${formatBrewTime(recipeTimeSec)}`;
  if (differenceSec === 0) return `Right on ${recipeTime}`;
  return `${formatDuration(Math.abs(differenceSec))} ${differenceSec > 0 ? 'over' : 'under'} ${recipeTime}`;
}

export function BrewSummary({ recipe }) {
  const { tw } = useAppTheme();
  const logBrew = useLogBrew();
  const brewTimeSec = useBrewStore(({ reading }) => reading.totalElapsedSec);
  const method = getMethod(recipe.id);
  const figures = [describeCoffee, describeWater, describeRatio].map((describe) => ({
    ...describe(recipe),
    note: `Recipe ${describe(method).value}`,
  }));
  useAnnouncement(`Brew complete in ${formatDuration(brewTimeSec)}`);

  return (
    <>
      <ScreenBody>
        <View aria-live="polite" style={tw`items-center gap-1 pt-2`}>
          <MethodPicture method={method} size={104} />
          <AppText role="heading" aria-level={2} variant="header" style={tw`mt-3 text-center`}>
            Brew complete
          </AppText>
          <AppText variant="display" tone="accent" maxFontSizeMultiplier={1.3}>
            {formatBrewTime(brewTimeSec)}
          </AppText>
          <AppText tone="muted" style={tw`text-center`}>
            {compareWithRecipeTime(brewTimeSec, method.totalTimeSec)}
          </AppText>
        </View>
        <Card>
          <FigureGrid figures={figures} />
        </Card>
        <TasteSection methodId={method.id} brew={{ ...recipe, brewTimeSec }} note="Optional" />
      </ScreenBody>
      <ScreenFooter>
        <ActionButton label="Log this brew" onPress={logBrew} style={tw`min-h-16 rounded-full`} />
      </ScreenFooter>
    </>
  );
}
