import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { durations, useColors, useMotionPreference } from '../../../design-system';
import { PHASE_DURATIONS_MS, type BreathingPhase } from '../../../domain/breathing';

const VIEW_BOX = '0 0 100 100';
const MIN_SCALE = 0.55;
const FINISHED_INHALE_PROGRESS = 0.6;

const CLOSED_EYES = 'M33 47q5 5 10 0M57 47q5 5 10 0';
const SMILING_EYES = 'M33 49q5-6 10 0M57 49q5-6 10 0';
const FACE_PATHS: Record<BreathingPhase | 'finished', string> = {
  inhale: `${CLOSED_EYES}M44 59q6 5 12 0`,
  hold: `${CLOSED_EYES}M46 61h8M42 57.5q2 3.5 0 7M58 57.5q-2 3.5 0 7`,
  exhale: CLOSED_EYES,
  finished: `${SMILING_EYES}M41 58q9 9 18 0`,
};

interface BreathingCircleProps {
  /** `null` shows the finished face. */
  phase: BreathingPhase | null;
  size: number;
}

/** Animated on the UI thread. Under reduced motion the ring fades instead of scaling. */
export function BreathingCircle({ phase, size }: BreathingCircleProps): ReactElement {
  const colors = useColors();
  const { isReduced } = useMotionPreference();
  // 0 is fully exhaled and 1 is fully inhaled.
  const inhaleProgress = useSharedValue(0);

  useEffect(() => {
    const easing = Easing.inOut(Easing.sin);
    const animateTo = (value: number, duration: number): number =>
      withTiming(value, { duration, easing, reduceMotion: ReduceMotion.Never });

    if (phase === 'inhale') {
      inhaleProgress.set(0);
      inhaleProgress.set(animateTo(1, PHASE_DURATIONS_MS.inhale));
    } else if (phase === 'exhale') {
      inhaleProgress.set(animateTo(0, PHASE_DURATIONS_MS.exhale));
    } else if (phase === null) {
      inhaleProgress.set(animateTo(FINISHED_INHALE_PROGRESS, durations.standard));
    }
  }, [phase, inhaleProgress]);

  const scaleStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: isReduced ? 1 : interpolate(inhaleProgress.get(), [0, 1], [MIN_SCALE, 1]) },
    ],
  }));
  const ringStyle = useAnimatedStyle(() => ({ opacity: isReduced ? inhaleProgress.get() : 1 }));

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg viewBox={VIEW_BOX} width={size} height={size}>
        <Circle cx={50} cy={50} r={50} fill={colors.calmHalo} />
      </Svg>
      <Animated.View testID="breathing-circle" style={[StyleSheet.absoluteFill, scaleStyle]}>
        <Animated.View style={[StyleSheet.absoluteFill, ringStyle]}>
          <Svg viewBox={VIEW_BOX} width={size} height={size}>
            <Circle cx={50} cy={50} r={48} fill={colors.calmRing} />
          </Svg>
        </Animated.View>
        <Svg viewBox={VIEW_BOX} width={size} height={size} style={StyleSheet.absoluteFill}>
          <Circle cx={50} cy={50} r={39} fill={colors.calmCircle} />
          {phase === 'hold' && (
            <>
              <Circle cx={33} cy={61} r={7} fill={colors.calmRing} />
              <Circle cx={67} cy={61} r={7} fill={colors.calmRing} />
            </>
          )}
          {phase === 'exhale' && (
            <Ellipse cx={50} cy={62} rx={4.5} ry={5.5} fill={colors.onCalmCircle} />
          )}
          <Path
            d={FACE_PATHS[phase ?? 'finished']}
            fill="none"
            stroke={colors.onCalmCircle}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}
