import { View } from 'react-native';

import { useAppTheme } from '../hooks/useAppTheme.js';
import { AppText } from './AppText.js';

export function Section({ title, note, children }) {
  const { tw } = useAppTheme();
  return (
    <View style={tw`gap-2.5`}>
      <View style={tw`flex-row flex-wrap items-baseline justify-between gap-x-3`}>
        <AppText role="heading" aria-level={2} variant="title">
          {title}
        </AppText>
        {note && (
          <AppText variant="secondary" tone="muted">
            {note}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
