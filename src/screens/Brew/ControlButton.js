import { useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';

// Below this window width, at normal text size, the label does not fit beside the icon.
const MIN_INLINE_WIDTH = 360;

export function ControlButton({ icon, label, isPrimary = false, isNarrow = false, onPress }) {
  const { tw, colors } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const isInline = !isNarrow && width >= MIN_INLINE_WIDTH * fontScale;
  const tone = isPrimary ? 'onAccent' : 'text';
  return (
    <Touchable
      onPress={onPress}
      style={tw.style(
        'min-h-16 items-center justify-center rounded-3xl',
        isPrimary ? 'bg-accent' : 'bg-surface',
        isNarrow ? 'w-16' : 'flex-1',
        isInline && 'flex-row gap-1',
      )}
    >
      <Icon name={icon} color={colors[tone]} />
      <AppText variant={isNarrow ? 'caption' : 'title'} tone={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}
