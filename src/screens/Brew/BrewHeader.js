import { AppText } from '../../components/AppText.js';
import { IconButton } from '../../components/IconButton.js';
import { ScreenHeader } from '../../components/Screen.js';
import { isInProgress } from '../../domain/brewSession.js';
import { formatBrewTime } from '../../domain/format.js';
import { isSteepStep } from '../../domain/recipe.js';
import { useBrewStore, useSettingsStore } from '../../hooks/useStores.js';

function TotalTime({ recipe }) {
  const elapsedTime = useBrewStore(({ reading }) => formatBrewTime(reading.totalElapsedSec));
  // Two times in hours and minutes do not fit beside the title on a narrow screen.
  const showsRecipeTime = !recipe.steps.some(isSteepStep);
  return (
    <AppText testID="total-time" variant="title" isTabular maxFontSizeMultiplier={1}>
      {elapsedTime}
      {showsRecipeTime && (
        <AppText tone="muted" isTabular>{` / ${formatBrewTime(recipe.totalTimeSec)}`}</AppText>
      )}
    </AppText>
  );
}

export function BrewHeader({ brew }) {
  const isSoundEnabled = useSettingsStore((state) => state.isSoundEnabled);
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  return (
    <ScreenHeader title={brew.recipe.name} leaveButton="close" isCompact>
      {isInProgress(brew.session) && <TotalTime recipe={brew.recipe} />}
      <IconButton
        role="switch"
        aria-checked={isSoundEnabled}
        icon={isSoundEnabled ? 'volume-high' : 'volume-off'}
        label="Sound"
        onPress={() => updateSettings({ isSoundEnabled: !isSoundEnabled })}
      />
    </ScreenHeader>
  );
}
