import { useWindowDimensions, View } from 'react-native';

import { useAppTheme } from '../hooks/useAppTheme.js';
import { AppText } from './AppText.js';

// The window width that one column needs at normal text size, gutters included.
const WIDTH_PER_COLUMN = 120;

/** Lays out `{ label, value, note }` figures in as many columns as fit, up to `maxColumnCount`. */
export function FigureGrid({ figures, maxColumnCount = 3, numberVariant = 'title' }) {
  const { tw } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(width / (WIDTH_PER_COLUMN * fontScale));
  const columnCount = Math.max(1, Math.min(maxColumnCount, fittingCount));
  // With three columns the first is wider, because it holds the grind's name.
  const columnWidths = { 1: ['100%'], 2: ['50%', '50%'], 3: ['39%', '36%', '25%'] }[columnCount];

  return (
    <View style={tw`flex-row flex-wrap gap-y-4`}>
      {figures.map(({ label, value, note }, index) => (
        <View
          key={label}
          accessible
          style={[tw`pr-1`, { width: columnWidths[index % columnCount] }]}
        >
          <AppText variant="secondary" tone="muted">
            {label}
          </AppText>
          <AppText
            variant={/\d/.test(value) ? numberVariant : 'title'}
            isTabular={/\d/.test(value)}
          >
            {value}
          </AppText>
          {Boolean(note) && (
            <AppText variant="secondary" tone="muted">
              {note}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}
