const MIN_FONT_SIZE = 12;
const MAX_FONT_SIZE = 24;
const LINE_HEIGHT_RATIO = 1.2;
/** A label shrinks to this fraction of the cell's font size before it wraps. */
const MIN_SINGLE_LINE_RATIO = 0.85;
/** Word wrapping leaves part of each line empty. */
const WRAPPED_LINE_FILL_RATIO = 0.85;
/** A narrower card gives more of its width to the label. */
const NARROW_CARD_WIDTH = 90;
const CONDENSED_LETTER_SPACING = -0.6;

/** Approximate advance widths of Inter Bold, in em. The first match applies. */
const CHARACTER_WIDTHS: readonly [pattern: RegExp, width: number][] = [
  [/[ iljI'.,!]/, 0.27],
  [/[frt]/, 0.4],
  [/[mwMW]/, 0.92],
  [/[A-Z&]/, 0.7],
  [/[!-\u052f]/, 0.61],
];
const WIDE_CHARACTER_WIDTH = 1.1;

export interface CardSize {
  width: number;
  height: number;
}

export interface CardLayout {
  paddingTop: number;
  borderRadius: number;
  pictureSize: number;
  lineCount: number;
  labelStyle: { fontSize: number; lineHeight: number; letterSpacing: number; marginTop: number };
}

function estimateWidthInEm(text: string): number {
  let width = 0;
  for (const character of text) {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    width += match?.[1] ?? WIDE_CHARACTER_WIDTH;
  }
  return width;
}

function clampFontSize(fontSize: number): number {
  return Math.floor(Math.min(Math.max(fontSize, MIN_FONT_SIZE), MAX_FONT_SIZE));
}

/** `adjustsFontSizeToFit` ignores its minimum scale, so the label size is computed instead. */
export function computeCardLayout(label: string, { width, height }: CardSize): CardLayout {
  const textWidth = width * (width < NARROW_CARD_WIDTH ? 0.94 : 0.9);
  const cellFontSize = clampFontSize(Math.min(width * 0.1 + 6.5, height * 0.14 + 3));
  const labelWidth = estimateWidthInEm(label);
  const longestWordWidth = Math.max(...label.split(' ').map(estimateWidthInEm));

  const minSingleLineSize = clampFontSize(cellFontSize * MIN_SINGLE_LINE_RATIO);
  const singleLineWidth = labelWidth * minSingleLineSize;
  const isShortWord = labelWidth === longestWordWidth && singleLineWidth <= textWidth * 1.15;
  const requiredLineCount = Math.ceil(singleLineWidth / (textWidth * WRAPPED_LINE_FILL_RATIO));
  const maxLineCount = height >= 110 ? 3 : 2;
  const lineCount =
    singleLineWidth <= textWidth || isShortWord ? 1 : Math.min(requiredLineCount, maxLineCount);

  const lineWidth = lineCount === 1 ? labelWidth : labelWidth / lineCount / WRAPPED_LINE_FILL_RATIO;
  const fittingFontSize = textWidth / Math.max(lineWidth, longestWordWidth);
  const fontSize = clampFontSize(Math.min(cellFontSize, fittingFontSize));
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  const letterSpacing = fittingFontSize < MIN_FONT_SIZE ? CONDENSED_LETTER_SPACING : 0;

  // Pictures line up across a row unless a wrapped label needs their space.
  const padding = Math.min(width, height) * 0.07;
  const marginTop = Math.round(height * 0.025);
  const singleLineHeight = marginTop + cellFontSize * LINE_HEIGHT_RATIO;
  const labelHeight = Math.max(singleLineHeight, marginTop + lineCount * lineHeight);
  const pictureSize = Math.floor(Math.min(width * 0.82, height - 2 * padding - labelHeight));
  const centeredPadding = (height - pictureSize - singleLineHeight) / 2;

  return {
    paddingTop: Math.round(Math.min(centeredPadding, height - padding - pictureSize - labelHeight)),
    borderRadius: Math.round(Math.min(24, Math.min(width, height) * 0.28)),
    pictureSize,
    lineCount,
    labelStyle: { fontSize, lineHeight, letterSpacing, marginTop },
  };
}
