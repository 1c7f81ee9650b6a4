import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { getStepProgress } from '../../domain/brewReading.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useStores } from '../../hooks/useStores.js';
import { TICK_INTERVAL_MS } from './useBrewTicker.js';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const CIRCLE_PROPS = { cx: 150, cy: 150, r: 143, strokeWidth: 14, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE_PROPS.r;
// An SVG circle starts at 3 o'clock; the ring starts at 12.
const ROTATION_STYLE = { transform: [{ rotate: '-90deg' }] };

/** Follows the store's reading without rendering. The animation only smooths between ticks. */
export function TimerRing({ step, size, color }) {
  const { tw, colors } = useAppTheme();
  const { brew: brewStore } = useStores();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(getStepProgress(step, brewStore.getState().reading.stepElapsedMs));
    return brewStore.subscribe(({ reading }) => {
      const target = getStepProgress(step, reading.stepElapsedMs);
      progress.set(withTiming(target, { duration: TICK_INTERVAL_MS, easing: Easing.linear }));
    });
  }, [brewStore, progress, step]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));

  return (
    <View aria-hidden style={[tw`absolute`, ROTATION_STYLE]}>
      <Svg width={size} height={size} viewBox="0 0 300 300">
        <Circle {...CIRCLE_PROPS} stroke={colors.hairline} />
        <AnimatedCircle
          {...CIRCLE_PROPS}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}
