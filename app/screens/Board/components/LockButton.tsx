import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type LongPressGesture } from 'react-native-gesture-handler';

import { LOCK_HINT } from '../../../components/lockHint';
import { createStyleHook, getActivationProps, Icon, radii } from '../../../design-system';
import { useToastStore } from '../../../hooks/useStores';
import { HoldProgressRing } from './HoldProgressRing';

const HOLD_DURATION_MS = 2_000;
const MAX_HOLD_DISTANCE = 60;

interface HoldListeners {
  onHeldChange: (isHeld: boolean) => void;
  onComplete: () => void;
  onAbort: () => void;
}

function createHoldGesture({ onHeldChange, onComplete, onAbort }: HoldListeners): LongPressGesture {
  // Android reports a completed hold as canceled when the next screen opens under the finger.
  const hold = { isComplete: false };
  return Gesture.LongPress()
    .runOnJS(true)
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_HOLD_DISTANCE)
    .shouldCancelWhenOutside(false)
    .onBegin(() => {
      hold.isComplete = false;
      onHeldChange(true);
    })
    .onStart(() => {
      hold.isComplete = true;
      onComplete();
    })
    .onFinalize(() => {
      onHeldChange(false);
      if (!hold.isComplete) onAbort();
    });
}

interface LockButtonProps {
  size: number;
  /** Must be stable during a hold. */
  onUnlock: () => void;
}

/** A screen reader's activation replaces the hold. */
export function LockButton({ size, onUnlock }: LockButtonProps): ReactElement {
  const styles = useStyles();
  const showToast = useToastStore((state) => state.showToast);
  const dismissToast = useToastStore((state) => state.dismissToast);
  const [isHeld, setIsHeld] = useState(false);
  const hold = useMemo(
    () =>
      createHoldGesture({
        onHeldChange: setIsHeld,
        onComplete: onUnlock,
        onAbort: () => showToast(LOCK_HINT),
      }),
    [onUnlock, showToast],
  );

  // The hint refers to this button, so it is dismissed on blur and on unmount.
  useFocusEffect(useCallback(() => () => dismissToast(LOCK_HINT), [dismissToast]));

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
