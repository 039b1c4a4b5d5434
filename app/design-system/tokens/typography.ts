import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

/** One family per weight: a `fontWeight` on a loaded family selects Android's system font. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const textFontSources = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.semibold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
};

export const textStyles = {
  hero: { fontFamily: fontFamilies.bold, fontSize: 52, lineHeight: 62, letterSpacing: -1.2 },
  display: { fontFamily: fontFamilies.bold, fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  subheading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

export const MAX_FONT_SCALE = 2;
