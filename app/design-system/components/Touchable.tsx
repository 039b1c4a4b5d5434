import { use, type ReactElement, type ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY } from '../tokens/dimensions';
import { useMotionPreference } from '../tokens/motion';
import { InteractionListenerContext } from './InteractionListenerContext';

export interface TouchableProps {
  /** The accessible name. It starts with the visible label, if there is one. */
  label: string;
  role?: 'button' | 'link' | 'radio' | 'checkbox' | 'switch';
  /** The state of a radio, checkbox or switch. */
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({
  label,
  role = 'button',
  isChecked,
  isDisabled = false,
  onPress,
  onLongPress,
  style,
  children,
}: TouchableProps & { onLongPress?: () => void }): ReactElement {
  const { pressedStyle } = useMotionPreference();
  const onInteraction = use(InteractionListenerContext);
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => {
        onInteraction?.();
        onPress();
      }}
      onLongPress={onLongPress}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        isDisabled && { opacity: DISABLED_OPACITY },
      ]}
    >
      {children}
    </Pressable>
  );
}
