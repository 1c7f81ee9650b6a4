import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { clampToRange } from '../../domain/limits.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';

const SIZE_RANGE = { min: 150, max: 310 };
// Used until the first layout: roughly the height of everything else on the screen.
const ESTIMATED_RESERVED_HEIGHT = 400;

/** Takes the height that the step's text leaves free and passes it to `renderDial(size)`. */
export function DialFrame({ renderDial }) {
  const { tw } = useAppTheme();
  const window = useWindowDimensions();
  const [height, setHeight] = useState(window.height - ESTIMATED_RESERVED_HEIGHT);
  const sizeRange = { ...SIZE_RANGE, max: Math.min(SIZE_RANGE.max, window.width * 0.85) };

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={{ flexGrow: 1, minHeight: sizeRange.min, maxHeight: sizeRange.max }}
    >
      <View style={tw`absolute inset-0 items-center justify-center`}>
        {renderDial(clampToRange(Math.floor(height), sizeRange))}
      </View>
    </View>
  );
}
