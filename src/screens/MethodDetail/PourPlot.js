import { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { Plot } from '../../components/Plot.js';
import { formatClock, formatGrams } from '../../domain/format.js';
import { createTimeAxis, createWeightAxis } from '../../domain/plotAxes.js';
import { isPourStep } from '../../domain/recipe.js';
import { getWaterLabel } from '../../domain/recipeLabels.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';

export function PourPlot({ recipe }) {
  const { tw, colors } = useAppTheme();
  const { steps, totalTimeSec, waterG } = recipe;
  const title = `${getWaterLabel(recipe)} over time`;
  const pours = steps
    .filter(isPourStep)
    .map((step) => `${formatGrams(step.targetWaterG)} by ${formatClock(step.endTimeSec)}`);

  function renderCurve({ scaleX, scaleY }) {
    let cumulativeWaterG = 0;
    let curve = `M${scaleX(0)} ${scaleY(0)}`;
    for (const step of steps) {
      cumulativeWaterG += step.addedWaterG;
      curve += `L${scaleX(step.endTimeSec)} ${scaleY(cumulativeWaterG)}`;
    }
    return (
      <>
        <Path d={`${curve}V${scaleY(0)}Z`} fill={colors.water} fillOpacity={0.14} />
        <Path
          d={curve}
          fill="none"
          stroke={colors.water}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      </>
    );
  }

  return (
    <Card style={tw`mt-2 gap-1 pb-3 pr-2`}>
      <AppText variant="label">{title}</AppText>
      <Plot
        label={`${title}: ${pours.join(', ')}`}
        height={132}
        xAxis={createTimeAxis({ min: 0, max: totalTimeSec })}
        yAxis={createWeightAxis({ min: 0, max: waterG })}
        renderData={renderCurve}
      />
    </Card>
  );
}
