import { View } from 'react-native';

import { getStepProgress } from '../../domain/brewReading.js';
import { clampToRange } from '../../domain/limits.js';
import { isTimedStep } from '../../domain/recipe.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useBrewStore } from '../../hooks/useStores.js';

// A segment's width follows its step's duration within these bounds, so that each stays visible.
const SEGMENT_WEIGHT_RANGE = { min: 10, max: 60 };
const FILL_INCREMENT_PERCENT = 10;

function CurrentSegmentFill({ step }) {
  const { tw } = useAppTheme();
  const percent = useBrewStore(({ reading }) => {
    const progress = isTimedStep(step) ? getStepProgress(step, reading.stepElapsedMs) : 0.5;
    return Math.ceil((progress * 100) / FILL_INCREMENT_PERCENT) * FILL_INCREMENT_PERCENT;
  });
  return <View style={[tw`h-full bg-accent`, { width: `${percent}%` }]} />;
}

export function StepSegments({ steps, stepIndex }) {
  const { tw } = useAppTheme();
  return (
    <View aria-hidden style={tw`flex-row gap-0.75 px-5`}>
      {steps.map((step) => (
        <View
          key={step.index}
          style={[
            tw.style(
              'h-1.5 overflow-hidden rounded-full',
              step.index < stepIndex ? 'bg-accent' : 'bg-hairline',
            ),
            { flex: clampToRange(step.durationSec ?? 0, SEGMENT_WEIGHT_RANGE) },
          ]}
        >
          {step.index === stepIndex && <CurrentSegmentFill step={step} />}
        </View>
      ))}
    </View>
  );
}
