import { ActivityIndicator } from 'react-native';

import { useAppTheme } from '../hooks/useAppTheme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  filled: { classes: 'bg-accent', disabledClasses: 'bg-hairline', tone: 'onAccent' },
  tonal: { classes: 'bg-accentTint', disabledClasses: 'bg-hairline', tone: 'accent' },
  destructive: { classes: 'bg-errorTint', disabledClasses: 'bg-hairline', tone: 'error' },
  outlined: {
    classes: 'border border-fieldBorder',
    disabledClasses: 'border border-hairline',
    tone: 'accent',
  },
  text: { classes: 'min-h-11 px-3', disabledClasses: 'min-h-11 px-3', tone: 'accent' },
};

/** A pill button whose label wraps at large text sizes, where Paper's Button truncates it. */
export function ActionButton({
  label,
  icon,
  variant = 'filled',
  disabled = false,
  isLoading = false,
  style,
  ...props
}) {
  const { tw, colors } = useAppTheme();
  const { classes, disabledClasses, tone: enabledTone } = VARIANTS[variant];
  const isDisabled = disabled || isLoading;
  const tone = isDisabled ? 'muted' : enabledTone;

  return (
    <Touchable
      disabled={isDisabled}
      aria-busy={isLoading}
      style={[
        tw.style(
          'min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-3xl px-4 py-2',
          isDisabled ? disabledClasses : classes,
        ),
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[tone]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} color={colors[tone]} />}
      <AppText variant="bodyBold" tone={tone} style={tw`shrink text-center`}>
        {label}
      </AppText>
    </Touchable>
  );
}
