import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { MethodPicture } from '../../components/MethodPicture.js';
import { FAMILY_NAMES } from '../../constants/families.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';

export const MethodIntro = memo(function MethodIntro({ method }) {
  const { tw, familyColors, isLargeText } = useAppTheme();
  return (
    <View style={tw.style('gap-4', !isLargeText && 'flex-row items-center')}>
      <MethodPicture method={method} size={120} />
      <View style={tw`shrink items-start gap-1.5`}>
        <View
          style={[
            tw`mb-1 rounded-full px-3 py-1`,
            { backgroundColor: familyColors[method.family].ink },
          ]}
        >
          <AppText variant="label" tone="onAccent">
            {FAMILY_NAMES[method.family]}
          </AppText>
        </View>
        <AppText variant="title">{method.tagline}</AppText>
        <AppText variant="secondary" tone="muted">
          Based on {method.basedOn}
        </AppText>
      </View>
    </View>
  );
});
