import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton.js';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { joinUnits } from '../../components/joinUnits.js';
import { formatBrewTime, formatDuration, formatGrams } from '../../domain/format.js';
import { isTimedStep } from '../../domain/recipe.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useBrewStore } from '../../hooks/useStores.js';
import { useLogBrew } from './useLogBrew.js';

function CatchUpOffer({ awaySec }) {
  const { tw } = useAppTheme();
  const catchUp = useBrewStore((state) => state.catchUp);
  const message = joinUnits(`You were away for ${formatDuration(awaySec)}.`);
  useAnnouncement(message);

  return (
    <Card style={tw`gap-2 rounded-3xl bg-accentTint p-2`}>
      <AppText
        variant="rowTitle"
        role="alert"
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
        style={tw`text-center`}
      >
        {message}
      </AppText>
      <ActionButton
        variant="outlined"
        icon="fast-forward"
        label={`Catch up ${formatBrewTime(awaySec)}`}
        onPress={catchUp}
        style={tw`min-h-16 bg-background`}
      />
    </Card>
  );
}

function NextStepPreview({ step }) {
  const { tw } = useAppTheme();
  const duration = isTimedStep(step) ? formatBrewTime(step.durationSec) : '';
  return (
    <View accessible testID="next-step" style={tw`flex-row items-baseline gap-2 px-1`}>
      <AppText tone="muted" maxFontSizeMultiplier={1.3}>
        Then
      </AppText>
      <AppText variant="rowTitle" maxFontSizeMultiplier={1.3} style={tw`flex-1`}>
        {step.title}
      </AppText>
      <AppText
        variant="title"
        tone={step.addedWaterG > 0 ? 'water' : 'text'}
        maxFontSizeMultiplier={1.3}
      >
        {step.addedWaterG > 0 ? formatGrams(step.targetWaterG) : duration}
      </AppText>
    </View>
  );
}

/** The row above the controls: the offer to catch up, the next step, or "Log this brew". */
export function StepPrompt({ brew: { recipe, session }, isFinishing }) {
  const { tw } = useAppTheme();
  const logBrew = useLogBrew();
  const awaySec = Math.round(session.awayMs / 1000);
  const nextStep = recipe.steps[session.stepIndex + 1];

  if (awaySec > 0 && isTimedStep(recipe.steps[session.stepIndex])) {
    return <CatchUpOffer awaySec={awaySec} />;
  }
  if (isFinishing) {
    return (
      <ActionButton
        variant="outlined"
        label="Log this brew"
        onPress={logBrew}
        style={tw`min-h-16`}
      />
    );
  }
  return nextStep ? <NextStepPreview step={nextStep} /> : null;
}
