import { ChoiceGroup } from './ChoiceGroup.js';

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
  return (
    <ChoiceGroup
      label="Taste"
      optionLabels={TASTE_LABELS}
      selectedOption={value}
      onSelect={(taste) => onChange(taste === value ? null : taste)}
    />
  );
}
