import { useLayoutEffect, useState, type ReactElement } from 'react';
import { View, type AccessibilityProps, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { DISABLED_OPACITY } from '../tokens/dimensions';
import { useMotionPreference } from '../tokens/motion';
import { createTolerantPress, type TolerantPress } from './createTolerantPress';
import type { TouchableProps } from './Touchable';

/** VoiceOver and TalkBack activate a view without producing a touch. */
export function getActivationProps(onActivate: () => void): AccessibilityProps {
  return {
    accessible: true,
    onAccessibilityTap: onActivate,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onActivate,
  };
}

// The pressed state is below `GestureDetector`, which reconfigures its native handler on render.
function PressedView({
  press,
  style,
  ...viewProps
}: ViewProps & { press: TolerantPress }): ReactElement {
  const { pressedStyle } = useMotionPreference();
  const isPressed = useStore(press.isPressedStore);
  return <View {...viewProps} style={[style, isPressed && pressedStyle]} />;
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
  const [press] = useState(createTolerantPress);
  const listener = isDisabled ? null : onPress;
  useLayoutEffect(() => press.setListener(listener), [press, listener]);

  return (
    <GestureDetector gesture={press.gesture} touchAction="pan-y">
      <PressedView
        press={press}
        role={role}
        aria-label={label}
        aria-checked={isChecked}
        aria-disabled={isDisabled}
        {...getActivationProps(() => listener?.())}
        style={[style, isDisabled && { opacity: DISABLED_OPACITY }]}
      >
        {children}
      </PressedView>
    </GestureDetector>
  );
}
