import { palette } from '../tokens/palette';

const sharedColors = {
  accent: palette.orange400,
  onAccent: palette.orange950,
  success: palette.green400,
  onSuccess: palette.green950,
  controlBorder: palette.stone500,
  controlOnTint: palette.white,
  onTint: palette.stone900,
  onTintSecondary: palette.stone600,
  chartBar: palette.orange300,
  chartBarSelected: palette.orange500,
  calmRing: palette.teal200,
  calmCircle: palette.teal400,
  onCalmCircle: palette.teal950,
  scrim: palette.scrim,
};

export const lightColors = {
  ...sharedColors,
  background: palette.white,
  surface: palette.stone50,
  /** The fill of a control that lies on `surface`. */
  controlBackground: palette.white,
  inverseBackground: palette.stone900,
  onInverse: palette.white,
  textPrimary: palette.stone900,
  textSecondary: palette.stone600,
  divider: palette.stone100,
  link: palette.orange700,
  focusBorder: palette.orange700,
  errorText: palette.red700,
  onError: palette.white,
  capsuleBackground: palette.stone850,
  calmBackground: palette.teal100,
  calmHalo: palette.teal50,
};

export type ColorRole = keyof typeof lightColors;
export type Colors = Record<ColorRole, string>;

export const darkColors: Colors = {
  ...sharedColors,
  background: palette.stone950,
  surface: palette.stone800,
  controlBackground: palette.stone750,
  inverseBackground: palette.white,
  onInverse: palette.stone900,
  textPrimary: palette.white,
  textSecondary: palette.stone300,
  divider: palette.stone700,
  link: palette.orange300,
  focusBorder: palette.orange300,
  errorText: palette.red300,
  onError: palette.stone900,
  capsuleBackground: palette.stone750,
  calmBackground: palette.teal950,
  calmHalo: palette.teal900,
};
