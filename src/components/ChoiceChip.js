import { View } from 'react-native';

import { useAppTheme } from '../hooks/useAppTheme.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

/** One option of a `radiogroup`. The pill is 36 high inside a touch target of 44. */
export function ChoiceChip({ label, isSelected, color, onPress }) {
  const { tw, colors } = useAppTheme();
  const selectedColor = color ?? colors.accent;
  const pillStyle = isSelected
    ? { backgroundColor: selectedColor, borderColor: selectedColor }
    : { borderColor: color ?? colors.fieldBorder };

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={tw`py-1`}>
      <View
        style={[
          tw`min-h-9 min-w-11 items-center justify-center rounded-full border px-3.5`,
          pillStyle,
        ]}
      >
        <AppText
          variant="label"
          style={{ color: isSelected ? colors.onAccent : (color ?? colors.text) }}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
