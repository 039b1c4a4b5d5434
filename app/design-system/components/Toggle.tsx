import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { createStyleHook } from '../themes/ColorProvider';
import { radii, sizes } from '../tokens/dimensions';
import { durations, useMotionPreference } from '../tokens/motion';
import { tints } from '../tokens/palette';
import { Touchable } from './Touchable';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  const { isReduced } = useMotionPreference();
  return (
    <Touchable
      role="switch"
      label={label}
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
              transitionProperty: 'transform',
              transitionDuration: isReduced ? 0 : durations.fast,
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: tints.white,
  },
}));
