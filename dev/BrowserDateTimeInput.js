import dayjs from 'dayjs';

import { useAppTheme } from '../src/hooks/useAppTheme.js';
import { TYPOGRAPHY } from '../src/theme.js';

export function BrowserDateTimeInput({ value, onChange }) {
  const { colors } = useAppTheme();
  const localValue = dayjs(value).format('YYYY-MM-DDTHH:mm');

  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      required
      min="1970-01-01T00:00"
      max="9999-01-01T00:00"
      // Uncontrolled, because the input has no valid value while one of its parts is being typed.
      defaultValue={localValue}
      onChange={({ target }) => target.validity.valid && onChange(new Date(target.value))}
      onBlur={({ target }) => {
        target.value = localValue;
      }}
      style={{
        ...TYPOGRAPHY.input,
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 46,
        padding: '0 12px',
        border: `1px solid ${colors.fieldBorder}`,
        borderRadius: 8,
        background: colors.surface,
        color: colors.text,
      }}
    />
  );
}
