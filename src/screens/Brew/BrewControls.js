import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useBrewStore, useSettingsStore } from '../../hooks/useStores.js';
import { isStepExpired } from '../../domain/brewReading.js';
import { ControlButton } from './ControlButton.js';
import { StepPrompt } from './StepPrompt.js';

/** The three buttons never move or resize, so a step change cannot redirect a tap in progress. */
export function BrewControls({ brew }) {
  const { tw } = useAppTheme();
  const navigation = useNavigation();
  const { recipe, session } = brew;
  const step = recipe.steps[session.stepIndex];

  const goToPreviousStep = useBrewStore((state) => state.goToPreviousStep);
  const goToNextStep = useBrewStore((state) => state.goToNextStep);
  const pauseBrew = useBrewStore((state) => state.pauseBrew);
  const resumeBrew = useBrewStore((state) => state.resumeBrew);
  const isCountingIn = useBrewStore(({ reading }) => reading.stepElapsedMs < 0);
  const isExpired = useBrewStore(({ reading }) => isStepExpired(step, reading.stepElapsedMs));
  const isAutoAdvanceEnabled = useSettingsStore((state) => state.isAutoAdvanceEnabled);

  const isFinishing = step === recipe.steps.at(-1) && !isCountingIn;
  const middleButton = {
    running: {
      icon: 'pause',
      label: 'Pause',
      onPress: pauseBrew,
      isPrimary: step.endsBy === 'clock' && isAutoAdvanceEnabled,
    },
    paused: { icon: 'play', label: 'Resume', onPress: resumeBrew, isPrimary: true },
    steeping: {
      icon: 'timer-sand',
      label: 'Later',
      onPress: () => navigation.popTo('Home', { screen: 'Methods' }),
      isPrimary: !isExpired,
    },
  }[session.status];

  return (
    <View style={tw`gap-2.5 px-4 pb-3 pt-1.5`}>
      <StepPrompt brew={brew} isFinishing={isFinishing} />
      <View style={tw`flex-row gap-2`}>
        <ControlButton isNarrow icon="skip-previous" label="Back" onPress={goToPreviousStep} />
        <ControlButton {...middleButton} />
        <ControlButton
          icon={isFinishing ? 'check' : 'skip-next'}
          label={isFinishing ? 'Done' : 'Next'}
          isPrimary={!middleButton.isPrimary}
          onPress={goToNextStep}
        />
      </View>
    </View>
  );
}
