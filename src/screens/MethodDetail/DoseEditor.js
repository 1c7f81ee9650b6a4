import { useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton.js';
import { AppText } from '../../components/AppText.js';
import { DECIMAL_INPUT_PROPS, FieldError, InputBox } from '../../components/Field.js';
import { Stepper } from '../../components/Stepper.js';
import { getDoseRange, parseDose, stepDose } from '../../domain/dose.js';
import { getWaterLabel } from '../../domain/recipeLabels.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';

export function DoseEditor({ method, dose, onChange }) {
  const { tw, isLargeText } = useAppTheme();
  // { field, text, error, previousDose } while a field shows typed text, otherwise null.
  const [typedInput, setTypedInput] = useState(null);
  const isChanged = dose.coffeeG !== method.coffeeG || dose.waterG !== method.waterG;

  function changeDose({ coffeeG, waterG }, nextTypedInput = null) {
    setTypedInput(nextTypedInput);
    onChange({ coffeeG, waterG });
  }

  function typeWeight(field, text) {
    const { dose: typedDose, error } = parseDose(method, field, text);
    // Invalid text restores the dose from before typing: "150" must not leave 15 g in effect.
    const previousDose = typedInput?.field === field ? typedInput.previousDose : dose;
    changeDose(typedDose ?? previousDose, { field, text, error, previousDose });
  }

  function renderRow(field, label) {
    const range = getDoseRange(method, field);
    const input = typedInput?.field === field ? typedInput : { text: String(dose[field]) };
    return (
      <View style={tw`gap-1`}>
        <View style={tw.style('gap-1', !isLargeText && 'flex-row items-center justify-between')}>
          <AppText variant="label" style={tw`shrink`}>
            {label}
          </AppText>
          <Stepper
            name={label.toLowerCase()}
            canDecrease={dose[field] > range.min}
            canIncrease={dose[field] < range.max}
            onStep={(direction) => changeDose(stepDose(method, dose, field, direction))}
          >
            <InputBox
              {...DECIMAL_INPUT_PROPS}
              label={label}
              unit="g"
              value={input.text}
              hasError={Boolean(input.error)}
              onChangeText={(text) => typeWeight(field, text)}
              style={tw.style('bg-background', isLargeText ? 'flex-1' : 'w-21')}
            />
          </Stepper>
        </View>
        <FieldError error={input.error} />
      </View>
    );
  }

  return (
    <View style={tw`gap-2 border-t border-hairline pt-3`}>
      {renderRow('coffeeG', 'Your dose')}
      {renderRow('waterG', `Your ${getWaterLabel(method).toLowerCase()}`)}
      {(isChanged || Boolean(typedInput?.error)) && (
        <ActionButton
          variant="text"
          icon="restore"
          label="Reset to the recipe"
          onPress={() => changeDose(method)}
          style={tw`-mb-2`}
        />
      )}
    </View>
  );
}
