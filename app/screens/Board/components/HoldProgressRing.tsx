import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '../../../design-system';

const STROKE_WIDTH = 5;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface HoldProgressRingProps {
  size: number;
  durationMs: number;
}

/** Fills clockwise from mount. It conveys progress, so reduced motion does not disable it. */
export function HoldProgressRing({ size, durationMs }: HoldProgressRingProps): ReactElement {
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const progress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress, durationMs]);

  return (
    <View testID="hold-progress-ring" style={styles.ring}>
      <Svg width={size} height={size}>
        <AnimatedCircle
          cx={size / 2}
          cy={size / 2}
          r={radius}
          fill="none"
          stroke={useColors().focusBorder}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={circumference}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    transform: [{ rotate: '-90deg' }],
  },
});
