import { darkColors, lightColors } from '../themes/colors';
import { tints } from '../tokens/palette';

const TEXT_CONTRAST = 4.5;
const GRAPHIC_CONTRAST = 3;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((fill) => [foreground, fill]));
}

const NEUTRAL_FILLS = ['background', 'surface', 'controlBackground'];

const TEXT_PAIRS = [
  ...createPairs(['textPrimary', 'textSecondary', 'link', 'errorText'], NEUTRAL_FILLS),
  ...createPairs(['onTint', 'onTintSecondary', 'onCalmCircle'], Object.keys(tints)),
  ['onTint', 'controlOnTint'],
  ['textPrimary', 'calmBackground'],
  ['onAccent', 'accent'],
  ['onSuccess', 'success'],
  ['onError', 'errorText'],
  ['onInverse', 'inverseBackground'],
  ['onCalmCircle', 'calmCircle'],
];

const GRAPHIC_PAIRS = [
  ...createPairs(['controlBorder', 'focusBorder', 'chartBarSelected'], NEUTRAL_FILLS),
  ['white', 'controlBorder'],
  ['white', 'capsuleBackground'],
];

describe.each([
  ['light', { ...tints, ...lightColors }],
  ['dark', { ...tints, ...darkColors }],
])('%s scheme', (_schemeName, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s meets WCAG AA', (foreground, fill) => {
    expect(getContrastRatio(colors[foreground], colors[fill])).toBeGreaterThan(TEXT_CONTRAST);
  });

  test.each(GRAPHIC_PAIRS)('a %s graphic on %s meets WCAG AA', (foreground, fill) => {
    expect(getContrastRatio(colors[foreground], colors[fill])).toBeGreaterThan(GRAPHIC_CONTRAST);
  });
});
