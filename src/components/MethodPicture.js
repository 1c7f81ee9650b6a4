import { memo } from 'react';
import { View } from 'react-native';

import { METHOD_DRAWINGS } from '../constants/methodDrawings.js';
import { useAppTheme } from '../hooks/useAppTheme.js';

const DRAWING_SCALE = 0.88;
const CORNER_RADIUS_SCALE = 0.18;

export const MethodPicture = memo(function MethodPicture({ method, size = 52 }) {
  const { tw, familyColors } = useAppTheme();
  const Drawing = METHOD_DRAWINGS[method.id];
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * CORNER_RADIUS_SCALE,
    backgroundColor: familyColors[method.family].tile,
  };
  return (
    <View aria-hidden style={[tw`items-center justify-center`, tileStyle]}>
      <Drawing width={size * DRAWING_SCALE} height={size * DRAWING_SCALE} />
    </View>
  );
});
