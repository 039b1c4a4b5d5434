import type { ViewStyle } from 'react-native';

import { useColors } from '../themes/ColorProvider';
import { radii } from '../tokens/dimensions';

/** The emphasized border gains width from an outline, so that content does not shift. */
export function useInputBorder(isFocused: boolean, hasError = false): ViewStyle {
  const colors = useColors();
  const activeColor = hasError ? colors.errorText : colors.focusBorder;
  const border = { borderWidth: 1, borderRadius: radii.input };
  if (!isFocused && !hasError) return { ...border, borderColor: colors.controlBorder };
  return {
    ...border,
    borderColor: activeColor,
    outlineColor: activeColor,
    outlineStyle: 'solid',
    outlineWidth: 1,
  };
}
