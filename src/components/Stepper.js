import { View } from 'react-native';

import { useAppTheme } from '../hooks/useAppTheme.js';
import { IconButton } from './IconButton.js';

/** Puts minus and plus buttons around an input. `onStep` receives -1 or 1. */
export function Stepper({ name, canDecrease, canIncrease, onStep, style, children }) {
  const { tw } = useAppTheme();
  return (
    <View style={[tw`flex-row items-center gap-1.5`, style]}>
      <IconButton
        isTonal
        icon="minus"
        label={`Decrease ${name}`}
        disabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        isTonal
        icon="plus"
        label={`Increase ${name}`}
        disabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
