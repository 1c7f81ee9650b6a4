import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { AppText } from '../../components/AppText.js';
import { Plot } from '../../components/Plot.js';
import { createRatioAxis, createTimeAxis, fitRange } from '../../domain/plotAxes.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';

// Each builder returns relative path commands for a mark of radius `r` around the current point.
const buildCircle = (r) => `m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const buildDiamond = (r) => `m0 ${-r}l${r} ${r}l${-r} ${r}l${-r} ${-r}z`;
const buildCross = (r) =>
  `m${-0.7 * r} ${-0.7 * r}l${1.4 * r} ${1.4 * r}m0 ${-1.4 * r}l${-1.4 * r} ${1.4 * r}`;

// In drawing order. Ratings differ in shape as well as in colour.
const SERIES = [
  { label: 'Unrated', ratings: [null], buildMark: buildCircle, stroke: 'fieldBorder' },
  { label: '1–2 ★', ratings: [1, 2], buildMark: buildCross, stroke: 'muted' },
  {
    label: '3 ★',
    ratings: [3],
    buildMark: buildDiamond,
    stroke: 'fieldBorder',
    fill: 'fieldBorder',
  },
  { label: '4 ★', ratings: [4], buildMark: buildDiamond, stroke: 'accent', fill: 'accentTint' },
  { label: '5 ★', ratings: [5], buildMark: buildCircle, stroke: 'accent', fill: 'accent' },
];

const TARGET_DASHES = [4, 3];

function getMarkRadius(entryCount) {
  if (entryCount <= 30) return 5.5;
  return entryCount <= 200 ? 3.5 : 2;
}

/** One path for all of `points`, so that the number of views does not grow with the log. */
function SeriesPath({ series, points, radius }) {
  const { colors } = useAppTheme();
  const mark = series.buildMark(radius);
  return (
    <Path
      d={[...new Set(points)].map((point) => `M${point}${mark}`).join('')}
      fill={series.fill ? colors[series.fill] : 'none'}
      stroke={colors[series.stroke]}
      strokeWidth={radius / 3}
      strokeLinecap="round"
    />
  );
}

function LegendItem({ label, children }) {
  const { tw } = useAppTheme();
  return (
    <View style={tw`flex-row items-center gap-1`}>
      <Svg width={14} height={14}>
        {children}
      </Svg>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
    </View>
  );
}

/** Brew time against ratio for `entries`, all of which have a brew time. */
export function ProgressPlot({ method, entries, bestEntry, description }) {
  const { tw, colors } = useAppTheme();
  const xAxis = createRatioAxis(
    fitRange(
      entries.map((entry) => entry.ratio),
      method.ratio,
    ),
  );
  const yAxis = createTimeAxis(
    fitRange(
      entries.map((entry) => entry.brewTimeSec),
      method.totalTimeSec,
    ),
  );
  const populatedSeries = SERIES.map((series) => ({
    ...series,
    entries: entries.filter((entry) => series.ratings.includes(entry.rating)),
  })).filter((series) => series.entries.length > 0);
  const isBestPlotted = entries.includes(bestEntry);
  const targetProps = { stroke: colors.water, strokeWidth: 1.5, strokeDasharray: TARGET_DASHES };
  const bestProps = { stroke: colors.text, strokeWidth: 2, fill: 'none' };

  function renderMarks({ scaleX, scaleY }) {
    const ratioLine = `M${scaleX(method.ratio)} ${scaleY(yAxis.min)}V${scaleY(yAxis.max)}`;
    const timeLine = `M${scaleX(xAxis.min)} ${scaleY(method.totalTimeSec)}H${scaleX(xAxis.max)}`;
    return (
      <>
        <Path d={ratioLine + timeLine} {...targetProps} />
        {populatedSeries.map((series) => (
          <SeriesPath
            key={series.label}
            series={series}
            points={series.entries.map(
              (entry) => `${scaleX(entry.ratio)} ${scaleY(entry.brewTimeSec)}`,
            )}
            radius={getMarkRadius(entries.length)}
          />
        ))}
        {isBestPlotted && (
          <Circle
            cx={scaleX(bestEntry.ratio)}
            cy={scaleY(bestEntry.brewTimeSec)}
            r={10}
            {...bestProps}
          />
        )}
      </>
    );
  }

  return (
    <>
      <Plot
        label={`Brew time against ratio. ${description}`}
        height={200}
        xAxis={xAxis}
        yAxis={yAxis}
        renderData={renderMarks}
      />
      <View aria-hidden style={tw`flex-row flex-wrap gap-x-3 gap-y-1`}>
        <LegendItem label="Recipe">
          <Path d="M1 7H14" {...targetProps} />
        </LegendItem>
        {isBestPlotted && (
          <LegendItem label="Best">
            <Circle cx={7} cy={7} r={5.5} {...bestProps} />
          </LegendItem>
        )}
        {populatedSeries.map((series) => (
          <LegendItem key={series.label} label={series.label}>
            <SeriesPath series={series} points={['7 7']} radius={4.5} />
          </LegendItem>
        ))}
      </View>
    </>
  );
}
