import { useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn, LayoutAnimationConfig } from 'react-native-reanimated';

import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';

const FADE_DURATION_MS = 180;

export function CollapsibleSection({ title, icon, isInitiallyExpanded = true, style, children }) {
  const { tw, colors } = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <View style={[tw`border-b border-hairline`, style]}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={tw`min-h-14 flex-row items-center gap-3 py-2`}
      >
        <Icon name={icon} size={22} color={colors.accent} />
        <AppText variant="title" style={tw`flex-1`}>
          {title}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.muted} />
      </Touchable>
      <LayoutAnimationConfig skipEntering>
        {isExpanded && (
          <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={tw`gap-3 pb-4`}>
            {children}
          </Animated.View>
        )}
      </LayoutAnimationConfig>
    </View>
  );
}
