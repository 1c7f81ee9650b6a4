import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { getExpectedScaleG, getPourRateGPerSec } from '../../domain/brewReading.js';
import { formatGrams } from '../../domain/format.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useBrewStore } from '../../hooks/useStores.js';

function useExpectedScaleG(step) {
  return useBrewStore(({ reading }) => getExpectedScaleG(step, reading.stepElapsedMs));
}

function ExpectedWeight({ step, variant }) {
  return (
    <AppText
      testID="expected-weight"
      variant={variant}
      tone="water"
      isTabular
      maxFontSizeMultiplier={1.3}
    >
      {formatGrams(useExpectedScaleG(step))}
    </AppText>
  );
}

function BarFill({ fraction, colorClass }) {
  const { tw } = useAppTheme();
  return (
    <View
      style={[
        tw.style('absolute h-full rounded-full', colorClass),
        { width: `${fraction * 100}%` },
      ]}
    />
  );
}

function ExpectedWeightFill({ step, totalWaterG }) {
  return <BarFill colorClass="bg-water" fraction={useExpectedScaleG(step) / totalWaterG} />;
}

export function PourGuide({ step, totalWaterG, isCompact }) {
  const { tw } = useAppTheme();
  return (
    <Card style={isCompact ? tw`gap-1 px-3 py-1.5` : tw`gap-2 py-3`}>
      <View accessible style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
        <AppText tone="muted" maxFontSizeMultiplier={1.3}>
          Scale should read
        </AppText>
        <ExpectedWeight step={step} variant={isCompact ? 'headline' : 'display'} />
      </View>
      <View aria-hidden style={tw`h-2 rounded-full bg-hairline`}>
        <BarFill colorClass="bg-waterTint" fraction={step.targetWaterG / totalWaterG} />
        <ExpectedWeightFill step={step} totalWaterG={totalWaterG} />
      </View>
      <View style={tw`flex-row flex-wrap justify-between gap-x-2`}>
        <AppText variant="secondary" tone="muted">
          +{formatGrams(step.addedWaterG)} at {getPourRateGPerSec(step)} g/s
        </AppText>
        <AppText variant="secondary" tone="muted">
          {formatGrams(totalWaterG)} in all
        </AppText>
      </View>
    </Card>
  );
}
