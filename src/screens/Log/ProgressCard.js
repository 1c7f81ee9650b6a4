import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { Section } from '../../components/Section.js';
import { formatRating } from '../../components/Stars.js';
import { formatDate } from '../../domain/dates.js';
import { formatBrewTime, formatCount } from '../../domain/format.js';
import { findBestEntry } from '../../domain/logQueries.js';
import { formatRatio } from '../../domain/ratio.js';
import { summarizeBrew } from '../../domain/recipeLabels.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { ProgressPlot } from './ProgressPlot.js';

function describeSpread(values, format) {
  const min = format(values.reduce((first, second) => Math.min(first, second)));
  const max = format(values.reduce((first, second) => Math.max(first, second)));
  return min === max ? min : `${min} to ${max}`;
}

function describePlot(method, timedEntries) {
  const target = `The recipe aims for ${formatBrewTime(method.totalTimeSec)} at ${formatRatio(method.ratio)}.`;
  if (timedEntries.length === 0) return `${target} Log a brew time to see your brews plotted.`;
  const times = describeSpread(
    timedEntries.map((entry) => entry.brewTimeSec),
    formatBrewTime,
  );
  const ratios = describeSpread(
    timedEntries.map((entry) => entry.ratio),
    formatRatio,
  );
  return `${formatCount(timedEntries.length, 'timed brew')} took ${times}, at ${ratios}. ${target}`;
}

export function ProgressCard({ method, entries }) {
  const { tw } = useAppTheme();
  const timedEntries = entries.filter((entry) => entry.brewTimeSec !== null);
  const bestEntry = findBestEntry(entries, method.id);
  const description = describePlot(method, timedEntries);

  return (
    <Card testID="progress-card" style={tw`mx-4`}>
      <Section title={method.name} note={formatCount(entries.length, 'brew')}>
        {timedEntries.length > 0 && (
          <ProgressPlot
            method={method}
            entries={timedEntries}
            bestEntry={bestEntry}
            description={description}
          />
        )}
        <AppText variant="secondary" tone="muted">
          {description}
        </AppText>
      </Section>
      <View accessible style={tw`gap-0.5 border-t border-hairline pt-3`}>
        {bestEntry ? (
          <>
            <AppText variant="label">
              Best brew: {formatDate(bestEntry.brewedAt)}, {formatRating(bestEntry.rating)}
            </AppText>
            <AppText>
              {formatRatio(bestEntry.ratio)} · {summarizeBrew(bestEntry)}
            </AppText>
          </>
        ) : (
          <AppText tone="muted">Rate your brews to see which was best.</AppText>
        )}
      </View>
    </Card>
  );
}
