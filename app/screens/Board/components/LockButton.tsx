import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { LOCK_HINT } from '../../../components/lockHint';
import { createStyleHook, getActivationProps, Icon, radii } from '../../../design-system';
import { useToastStore } from '../../../hooks/useStores';
import { HoldProgressRing } from './HoldProgressRing';

const HOLD_DURATION_MS = 2_000;
const MAX_HOLD_DISTANCE = 60;

interface LockButtonProps {
  size: number;
  onUnlock: () => void;
}

/** A screen reader's activation replaces the hold. */
export function LockButton({ size, onUnlock }: LockButtonProps): ReactElement {
  const styles = useStyles();
  const showToast = useToastStore((state) => state.showToast);
  const [isHeld, setIsHeld] = useState(false);

  const hold = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_HOLD_DISTANCE)
    .shouldCancelWhenOutside(false)
    .onBegin(() => setIsHeld(true))
    .onStart(onUnlock)
    .onFinalize((_event, isCompleted) => {
      setIsHeld(false);
      if (!isCompleted) showToast(LOCK_HINT);
    });

  return (
    <GestureDetector gesture={hold}>
      <View
        role="button"
        aria-label="Parent settings"
        {...getActivationProps(onUnlock)}
        style={[styles.button, { width: size }]}
      >
        <Icon name="lock-closed" color="textSecondary" />
        {isHeld && <HoldProgressRing size={size} durationMs={HOLD_DURATION_MS} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
