export const palette = {
  white: '#FFFFFF',
  stone50: '#F5F2EE',
  stone100: '#E6E1DA',
  stone300: '#B5AFA7',
  stone500: '#8A847C',
  stone600: '#5A544D',
  stone700: '#3A352F',
  stone750: '#38332D',
  stone800: '#26221D',
  stone850: '#1F1B18',
  stone900: '#1A1715',
  stone950: '#151311',
  orange300: '#FFB777',
  orange400: '#FF9A3D',
  orange500: '#E06010',
  orange700: '#B04A00',
  orange950: '#2A1505',
  red300: '#FF9C94',
  red700: '#B3261E',
  green400: '#5BD98A',
  green950: '#08351F',
  teal50: '#E9F8F8',
  teal100: '#D3F0F0',
  teal200: '#A5E1DE',
  teal400: '#5FC7C3',
  teal900: '#1D5150',
  teal950: '#123B3B',
  scrim: 'rgba(0, 0, 0, 0.6)',
} as const;

/** Fills that are the same in both color schemes. Text on them is `onTint`. */
export const tints = {
  yellow: '#FFEDB3',
  coral: '#FFDFD3',
  green: '#D6F2DC',
  pink: '#FFDDEB',
  orange: '#FFE5C2',
  teal: '#D3F0F0',
  purple: '#E5DEFF',
  blue: '#D8E9FF',
  lime: '#E6F1C8',
  gray: '#E6E1DA',
  sand: '#F5F2EE',
  white: '#FFFFFF',
} as const;

export type Tint = keyof typeof tints;

/** Saturated counterparts of `tints`, for chart bars. */
export const chartTints: Record<Tint, string> = {
  yellow: '#F2C230',
  coral: '#FF9270',
  green: '#5CC577',
  pink: '#F585B4',
  orange: '#FFAB40',
  teal: '#4FC0BE',
  purple: '#A28BF5',
  blue: '#6BA6F5',
  lime: '#A5C446',
  gray: '#8A847C',
  sand: '#8A847C',
  white: '#8A847C',
};
