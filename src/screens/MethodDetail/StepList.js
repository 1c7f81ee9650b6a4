import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { joinUnits } from '../../components/joinUnits.js';
import { Section } from '../../components/Section.js';
import { formatBrewTime, formatGrams } from '../../domain/format.js';
import { isPourStep, isSteepStep, isTimedStep } from '../../domain/recipe.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { PourPlot } from './PourPlot.js';

function StepRow({ step }) {
  const { tw, isLargeText } = useAppTheme();
  return (
    <View
      accessible
      testID="step-row"
      style={tw.style('items-start gap-x-3 py-0.5', !isLargeText && 'flex-row')}
    >
      <View style={tw`min-h-7 min-w-7 items-center justify-center rounded-full bg-accentTint px-1`}>
        <AppText variant="label" tone="accent">
          {step.index + 1}
        </AppText>
      </View>
      <View style={tw.style('pt-0.5', !isLargeText && 'flex-1')}>
        <AppText variant="rowTitle">{step.title}</AppText>
        <AppText tone="muted">{joinUnits(step.text)}</AppText>
      </View>
      <View style={tw.style('min-w-12 pt-0.5', !isLargeText && 'items-end')}>
        {step.targetWaterG !== null && (
          <AppText variant="rowTitle" isTabular>
            {formatGrams(step.targetWaterG)}
          </AppText>
        )}
        <AppText variant="secondary" tone="muted" style={tw`pt-0.5`}>
          {isTimedStep(step) ? formatBrewTime(step.endTimeSec) : 'untimed'}
        </AppText>
      </View>
    </View>
  );
}

export function StepList({ recipe }) {
  const hasSeveralPours =
    recipe.steps.filter(isPourStep).length > 1 && !recipe.steps.some(isSteepStep);
  return (
    <Section title="Steps" note={`${formatBrewTime(recipe.totalTimeSec)} in all`}>
      {recipe.steps.map((step) => (
        <StepRow key={step.index} step={step} />
      ))}
      {hasSeveralPours && <PourPlot recipe={recipe} />}
    </Section>
  );
}
