import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText.js';
import { joinUnits } from '../../components/joinUnits.js';
import { ScreenBody } from '../../components/Screen.js';
import { isPourStep } from '../../domain/recipe.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { BrewControls } from './BrewControls.js';
import { DialFrame } from './DialFrame.js';
import { PourGuide } from './PourGuide.js';
import { SteepStatus } from './SteepStatus.js';
import { StepDial } from './StepDial.js';
import { StepSegments } from './StepSegments.js';
import { useBrewTicker } from './useBrewTicker.js';

const COMPACT_HEIGHT = 720;

export function StepView({ brew }) {
  const { tw } = useAppTheme();
  const insets = useSafeAreaInsets();
  const availableHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const isCompact = availableHeight < COMPACT_HEIGHT;

  const { recipe, session } = brew;
  const step = recipe.steps[session.stepIndex];
  const position = `Step ${step.index + 1} of ${recipe.steps.length}`;
  const endLabel = step === recipe.steps.at(-1) ? 'Done' : 'Next';
  const signPrompt = step.endsBy === 'sign' ? `Tap ${endLabel} when ${step.sign}.` : '';
  // A shot does not flow at a steady rate, so a live expected weight would mislead.
  const hasPourGuide = isPourStep(step) && recipe.waterKind !== 'yield';

  useBrewTicker(session, step);
  const announcement = `${position}. ${step.title}. ${step.text} ${signPrompt}`.trim();
  useAnnouncement(announcement);

  return (
    <>
      <StepSegments steps={recipe.steps} stepIndex={session.stepIndex} />
      <ScreenBody style={isCompact ? tw`gap-1.5 px-4 pb-0 pt-1.5` : tw`gap-4 pb-2 pt-4`}>
        <View accessible role="status" aria-label={announcement}>
          <AppText
            variant={isCompact ? 'secondary' : 'body'}
            tone="muted"
            maxFontSizeMultiplier={1.5}
            style={tw`text-center`}
          >
            {position}
          </AppText>
          <AppText
            role="heading"
            aria-level={2}
            variant={isCompact ? 'header' : 'headline'}
            maxFontSizeMultiplier={1.5}
            style={tw`text-center`}
          >
            {step.title}
          </AppText>
        </View>
        <DialFrame
          renderDial={(size) => (
            <StepDial
              recipe={recipe}
              step={step}
              isPaused={session.status === 'paused'}
              size={size}
            />
          )}
        />
        {session.status === 'steeping' && <SteepStatus brew={brew} />}
        {hasPourGuide && (
          <PourGuide step={step} totalWaterG={recipe.waterG} isCompact={isCompact} />
        )}
        <View testID="step-text" style={tw`gap-1`}>
          <AppText variant={isCompact ? 'body' : 'instruction'} style={tw`text-center`}>
            {joinUnits(step.text)}
          </AppText>
          {signPrompt !== '' && (
            <AppText
              variant={isCompact ? 'bodyBold' : 'title'}
              tone="accent"
              style={tw`text-center`}
            >
              {signPrompt}
            </AppText>
          )}
        </View>
      </ScreenBody>
      <BrewControls brew={brew} />
    </>
  );
}
