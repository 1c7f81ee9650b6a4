import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';

import { formatDate, formatTime } from '../domain/dates.js';
import { useAppTheme } from '../hooks/useAppTheme.js';
import { SelectButton } from './SelectButton.js';

/** The system's date and time picker: one inline control on iOS, two dialogs on Android. */
export function NativeDateTimeInput({ value, onChange }) {
  const { tw, colors, isDark } = useAppTheme();
  const pickerProps = { value, onValueChange: (_event, date) => onChange(date) };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        mode="datetime"
        display="compact"
        accentColor={colors.accent}
        themeVariant={isDark ? 'dark' : 'light'}
        accessibilityLabel="Date and time"
        style={tw`self-start`}
      />
    );
  }
  return (
    <View style={tw`flex-row flex-wrap gap-3`}>
      <SelectButton
        label="Date"
        value={formatDate(value)}
        icon="calendar-outline"
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, mode: 'date' })}
        style={tw`grow`}
      />
      <SelectButton
        label="Time"
        value={formatTime(value)}
        icon="clock-outline"
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, mode: 'time', is24Hour: true })}
        style={tw`grow`}
      />
    </View>
  );
}
