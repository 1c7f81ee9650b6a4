import { View } from 'react-native';

import { useAppTheme } from '../hooks/useAppTheme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/** Fills the space of missing content. It shows `picture`, or else `icon`; `children` are actions. */
export function EmptyState({ icon, picture, title, message, children }) {
  const { tw, colors } = useAppTheme();
  return (
    <View style={tw`grow items-center justify-center gap-2 px-6 py-8`}>
      {picture ?? (
        <View style={tw`h-18 w-18 items-center justify-center rounded-full bg-accentTint`}>
          <Icon name={icon} size={34} color={colors.accent} />
        </View>
      )}
      <AppText role="heading" aria-level={2} variant="header" style={tw`mt-3 text-center`}>
        {title}
      </AppText>
      <AppText tone="muted" style={tw`mb-3 text-center`}>
        {message}
      </AppText>
      {children}
    </View>
  );
}
