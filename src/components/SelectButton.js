import { useAppTheme } from '../hooks/useAppTheme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** Looks like a field and opens a picker. `children` precede the value. */
export function SelectButton({
  label,
  value,
  placeholder,
  icon = 'chevron-down',
  onPress,
  style,
  children,
}) {
  const { tw, colors } = useAppTheme();
  return (
    <Touchable
      aria-label={`${label}: ${value ?? placeholder}`}
      onPress={onPress}
      style={[
        tw`min-h-12 flex-row items-center gap-2.5 rounded-lg border border-fieldBorder bg-surface px-3 py-1.5`,
        style,
      ]}
    >
      {children}
      <AppText variant="rowTitle" tone={value ? 'text' : 'muted'} style={tw`shrink grow`}>
        {value ?? placeholder}
      </AppText>
      <Icon name={icon} size={22} color={colors.muted} />
    </Touchable>
  );
}
