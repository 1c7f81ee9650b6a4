import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useAppTheme } from '../hooks/useAppTheme.js';
import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { joinUnits } from './joinUnits.js';

/** Shows the text of a taste advice. `children` are its actions. */
export function AdviceCard({ title, text, children }) {
  const { tw, colors } = useAppTheme();
  useAnnouncement(text);

  return (
    <Card style={tw`gap-2 bg-accentTint`}>
      <View style={tw`flex-row items-center gap-2`}>
        <Icon name="tune-variant" size={18} color={colors.accent} />
        <AppText variant="label" tone="accent" style={tw`flex-1`}>
          {title}
        </AppText>
      </View>
      <AppText aria-live="polite">{joinUnits(text)}</AppText>
      {children}
    </Card>
  );
}
