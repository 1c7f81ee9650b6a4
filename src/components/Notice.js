import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useAppTheme } from '../hooks/useAppTheme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/** An inline message. `children` are its actions. */
export function Notice({ message, isError = false, children }) {
  const { tw, colors } = useAppTheme();
  useAnnouncement(message);

  return (
    <View style={tw.style('gap-2 rounded-xl p-3', isError ? 'bg-errorTint' : 'bg-accentTint')}>
      <View role="alert" aria-live="polite" style={tw`flex-row gap-2.5`}>
        <Icon
          name={isError ? 'alert-circle-outline' : 'information-outline'}
          size={20}
          color={isError ? colors.error : colors.accent}
        />
        <AppText style={tw`flex-1`}>{message}</AppText>
      </View>
      {children}
    </View>
  );
}
