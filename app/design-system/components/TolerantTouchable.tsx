import { useState, type ReactElement } from 'react';
import { View, type AccessibilityProps, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStore, useStore, type StoreApi } from 'zustand';

import { DISABLED_OPACITY } from '../tokens/dimensions';
import { useMotionPreference } from '../tokens/motion';
import type { TouchableProps } from './Touchable';

/** A touch that moves less than this is a press; one that moves further is a swipe. */
export const MAX_PRESS_DISTANCE = 40;
/** A longer touch is a resting hand, so lifting it does not activate the control. */
const MAX_PRESS_DURATION_MS = 10_000;

/** VoiceOver and TalkBack activate a view without producing a touch. */
export function getActivationProps(onActivate: () => void): AccessibilityProps {
  return {
    accessible: true,
    onAccessibilityTap: onActivate,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onActivate,
  };
}

interface PressFeedbackViewProps extends ViewProps {
  isPressedStore: StoreApi<boolean>;
}

// It holds the pressed state below `GestureDetector`, which updates its native handler on render.
function PressFeedbackView({
  isPressedStore,
  style,
  ...props
}: PressFeedbackViewProps): ReactElement {
  const { pressedStyle } = useMotionPreference();
  const isPressed = useStore(isPressedStore);
  return <View {...props} style={[style, isPressed && pressedStyle]} />;
}

/**
 * A `Touchable` that accepts a slow or sliding press, and a press while another finger rests on
 * the screen. React Native has a single responder; Gesture Handler hit-tests each pointer.
 */
export function TolerantTouchable({
  label,
  role = 'button',
  isChecked,
  isDisabled = false,
  onPress,
  style,
  children,
}: TouchableProps): ReactElement {
  const [isPressedStore] = useState(() => createStore<boolean>(() => false));

  function activate(): void {
    if (!isDisabled) onPress();
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!isDisabled)
    .maxDuration(MAX_PRESS_DURATION_MS)
    .maxDistance(MAX_PRESS_DISTANCE)
    .shouldCancelWhenOutside(false)
    .onBegin(() => isPressedStore.setState(true))
    .onStart(activate)
    .onFinalize(() => isPressedStore.setState(false));

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <PressFeedbackView
        isPressedStore={isPressedStore}
        role={role}
        aria-label={label}
        aria-checked={isChecked}
        aria-disabled={isDisabled}
        {...getActivationProps(activate)}
        style={[style, isDisabled && { opacity: DISABLED_OPACITY }]}
      >
        {children}
      </PressFeedbackView>
    </GestureDetector>
  );
}
