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

const STROKE_WIDTH_SCALE = 0.046;
// An SVG circle starts at 3 o'clock; the ring starts at 12.
const ROTATION_STYLE = { transform: [{ rotate: '-90deg' }] };

/** Follows the store's reading without rendering. The animation only smooths between ticks. */
export function TimerRing({ step, size, color }) {
  const { tw, colors } = useAppTheme();
  const { brew: brewStore } = useStores();
  const progress = useSharedValue(0);
  const strokeWidth = size * STROKE_WIDTH_SCALE;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;

  useEffect(() => {
    progress.set(getStepProgress(step, brewStore.getState().reading.stepElapsedMs));
    return brewStore.subscribe(({ reading }) => {
      const target = getStepProgress(step, reading.stepElapsedMs);
      progress.set(withTiming(target, { duration: TICK_INTERVAL_MS, easing: Easing.linear }));
    });
  }, [brewStore, progress, step]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth };

  return (
    <View aria-hidden style={[tw`absolute`, ROTATION_STYLE]}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors.hairline} />
        <AnimatedCircle
          {...circleProps}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}
