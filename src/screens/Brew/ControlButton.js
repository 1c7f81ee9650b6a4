import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';

export function ControlButton({ icon, label, isPrimary = false, isNarrow = false, onPress }) {
  const { tw, colors, isLargeText } = useAppTheme();
  const tone = isPrimary ? 'onAccent' : 'text';
  return (
    <Touchable
      onPress={onPress}
      style={tw.style(
        'min-h-16 items-center justify-center rounded-3xl',
        isPrimary ? 'bg-accent' : 'bg-surface',
        isNarrow ? 'w-16' : 'flex-1',
        !isNarrow && !isLargeText && 'flex-row gap-1',
      )}
    >
      <Icon name={icon} color={colors[tone]} />
      <AppText variant={isNarrow ? 'caption' : 'title'} tone={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}
