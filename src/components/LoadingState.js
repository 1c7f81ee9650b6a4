import { ActivityIndicator, View } from 'react-native';

import { useAppTheme } from '../hooks/useAppTheme.js';
import { AppText } from './AppText.js';

export function LoadingState({ message, style }) {
  const { tw, colors } = useAppTheme();
  return (
    <View aria-live="polite" style={[tw`flex-row items-center justify-center gap-3 p-6`, style]}>
      <ActivityIndicator color={colors.accent} aria-hidden />
      <AppText tone="muted" style={tw`shrink`}>
        {message}
      </AppText>
    </View>
  );
}
