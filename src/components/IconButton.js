import { useAppTheme } from '../hooks/useAppTheme.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function IconButton({ icon, label, isTonal = false, disabled = false, ...props }) {
  const { tw, colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={tw.style(
        'h-11 w-11 items-center justify-center rounded-full',
        isTonal && 'bg-accentTint',
        disabled && 'opacity-40',
      )}
      {...props}
    >
      <Icon name={icon} color={isTonal ? colors.accent : colors.text} />
    </Touchable>
  );
}
