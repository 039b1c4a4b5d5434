import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

const ColorContext = createContext<Colors>(lightColors);

/** Provides the colors of the system's color scheme. */
export function ColorProvider({ children }: { children: ReactNode }): ReactElement {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return <ColorContext value={colors}>{children}</ColorContext>;
}

export function useColors(): Colors {
  return use(ColorContext);
}

/** Returns a hook for a style sheet that is created once per color scheme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByColors = new Map<Colors, Styles>();

  function getStyles(colors: Colors): Styles {
    const styles = stylesByColors.get(colors) ?? StyleSheet.create(defineStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useColors());
  };
}
