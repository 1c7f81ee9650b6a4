import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useAppTheme } from '../hooks/useAppTheme.js';
import { TYPOGRAPHY } from '../theme.js';
import { AppText } from './AppText.js';
import { joinUnits } from './joinUnits.js';

export const DECIMAL_INPUT_PROPS = {
  inputMode: 'decimal',
  selectTextOnFocus: true,
  enterKeyHint: 'done',
};

export function FieldError({ error }) {
  useAnnouncement(error);
  if (!error) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="secondary" tone="error">
      {joinUnits(error)}
    </AppText>
  );
}

/** Puts `label` and an optional `note` above a control, and its `error` below. */
export function Field({ label, note, error, style, children }) {
  const { tw } = useAppTheme();
  return (
    <View style={[tw`gap-1.5`, style]}>
      <View style={tw`flex-row flex-wrap items-baseline justify-between gap-x-2`}>
        <AppText variant="label">{label}</AppText>
        {Boolean(note) && (
          <AppText variant="secondary" tone="muted" isTabular>
            {note}
          </AppText>
        )}
      </View>
      {children}
      <FieldError error={error} />
    </View>
  );
}

/** A filled TextInput with an optional trailing `unit`. */
export function InputBox({ label, unit, hasError, style, ...inputProps }) {
  const { tw, colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        tw.style(
          'flex-row items-center rounded-lg border border-fieldBorder bg-surface',
          isFocused && 'border-accent',
          hasError && 'border-error',
        ),
        style,
      ]}
    >
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        // iOS scrolls a multiline input above the keyboard only if the input itself cannot scroll.
        scrollEnabled={inputProps.multiline ? false : undefined}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          TYPOGRAPHY.input,
          tw.style(
            'min-h-11 min-w-0 flex-1 rounded-lg px-3 py-2.5 text-text',
            inputProps.multiline && 'min-h-24',
            unit && 'pr-1',
          ),
        ]}
        {...inputProps}
      />
      {unit && (
        <AppText tone="muted" style={tw`pr-3`}>
          {unit}
        </AppText>
      )}
    </View>
  );
}

export function TextField({ label, note, error, style, ...inputProps }) {
  return (
    <Field label={label} note={note} error={error} style={style}>
      <InputBox label={label} hasError={Boolean(error)} {...inputProps} />
    </Field>
  );
}
