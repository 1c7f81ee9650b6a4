import { View } from 'react-native';

import { useAppTheme } from '../hooks/useAppTheme.js';
import { ChoiceChip } from './ChoiceChip.js';

/** A wrapping radio group with one chip for each key of `optionLabels`. */
export function ChoiceGroup({ label, optionLabels, selectedOption, onSelect }) {
  const { tw } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={label} style={tw`flex-row flex-wrap gap-x-2`}>
      {Object.entries(optionLabels).map(([option, optionLabel]) => (
        <ChoiceChip
          key={option}
          label={optionLabel}
          isSelected={option === selectedOption}
          onPress={() => onSelect(option)}
        />
      ))}
    </View>
  );
}
