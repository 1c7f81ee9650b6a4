import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../components/Icon.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';

export const SWIPE_START_DISTANCE = 12;
const DELETE_DISTANCE = 64;
const MAX_DISTANCE = 96;
const RETURN_DURATION_MS = 160;

/** Calls `onSwipe` after a swipe to the left. The row always returns, so recycling needs no reset. */
export function SwipeToDelete({ onSwipe, children }) {
  const { tw, colors } = useAppTheme();
  const offsetX = useSharedValue(0);
  // The indicator mounts on the first swipe, which keeps an untouched row cheap to render.
  const [hasIndicator, setHasIndicator] = useState(false);

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('swipe-to-delete')
        .activeOffsetX(-SWIPE_START_DISTANCE)
        .failOffsetY([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
        .onStart(() => scheduleOnRN(setHasIndicator, true))
        .onUpdate(({ translationX }) =>
          offsetX.set(Math.min(0, Math.max(-MAX_DISTANCE, translationX))),
        )
        .onEnd(({ translationX }, isCompleted) => {
          offsetX.set(withTiming(0, { duration: RETURN_DURATION_MS }));
          if (isCompleted && translationX <= -DELETE_DISTANCE) scheduleOnRN(onSwipe);
        }),
    [offsetX, onSwipe],
  );
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  return (
    <View style={tw`overflow-hidden`}>
      {hasIndicator && (
        <View
          style={[
            tw`absolute bottom-px right-px top-px items-center justify-center bg-error`,
            { width: MAX_DISTANCE },
          ]}
        >
          <Icon name="trash-can-outline" color={colors.background} />
        </View>
      )}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={[tw`bg-background`, offsetStyle]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
