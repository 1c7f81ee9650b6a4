import { View } from 'react-native';

import { TASTES } from '../domain/brewEntry.js';
import { useAppTheme } from '../hooks/useAppTheme.js';
import { ChoiceChip } from './ChoiceChip.js';

const TASTE_LABELS = {
  sour: 'Sour',
  bitter: 'Bitter',
  dry: 'Dry',
  weak: 'Weak',
  strong: 'Strong',
  balanced: 'Just right',
};

/** An optional choice of taste. Choosing the selected taste again clears it to null. */
export function TastePicker({ value, onChange }) {
  const { tw } = useAppTheme();
  return (
    <View role="radiogroup" aria-label="Taste" style={tw`flex-row flex-wrap gap-x-2`}>
      {TASTES.map((taste) => (
        <ChoiceChip
          key={taste}
          label={TASTE_LABELS[taste]}
          isSelected={taste === value}
          onPress={() => onChange(taste === value ? null : taste)}
        />
      ))}
    </View>
  );
}
