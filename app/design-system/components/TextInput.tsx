import { use, type ReactElement, type Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeProps } from 'react-native';

import { createStyleHook, useColors } from '../themes/ColorProvider';
import { fontFamilies, MAX_FONT_SCALE } from '../tokens/typography';
import { InteractionListenerContext } from './InteractionListenerContext';

export interface TextInputProps extends NativeProps {
  /** The accessible name. */
  label: string;
  onChangeText: (text: string) => void;
  ref?: Ref<NativeTextInput>;
}

/** The borderless input inside every field. */
export function TextInput({ label, onChangeText, style, ...props }: TextInputProps): ReactElement {
  const colors = useColors();
  const onInteraction = use(InteractionListenerContext);
  return (
    <NativeTextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.focusBorder}
      autoComplete="off"
      onChangeText={(text) => {
        onInteraction?.();
        onChangeText(text);
      }}
      style={[useStyles().input, style]}
      {...props}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  input: { fontFamily: fontFamilies.regular, fontSize: 16, color: colors.textPrimary },
}));
