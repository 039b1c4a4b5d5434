import * as fc from 'fast-check';

import { computeCardLayout } from '../cardLayout';

const labels = fc.string({ unit: 'grapheme', maxLength: 40 });
const cardSizes = fc.record({
  width: fc.integer({ min: 56, max: 600 }),
  height: fc.integer({ min: 54, max: 600 }),
});

test('the font size is from 12 to 24', () => {
  fc.assert(
    fc.property(labels, cardSizes, (label, size) => {
      const { fontSize } = computeCardLayout(label, size).labelStyle;
      expect(fontSize).toBeGreaterThanOrEqual(12);
      expect(fontSize).toBeLessThanOrEqual(24);
    }),
  );
});

test('the picture and the label fit in the card', () => {
  fc.assert(
    fc.property(labels, cardSizes, (label, size) => {
      const { paddingTop, pictureSize, lineCount, labelStyle } = computeCardLayout(label, size);
      const labelHeight = labelStyle.marginTop + lineCount * labelStyle.lineHeight;
      expect(pictureSize).toBeGreaterThan(0);
      expect(paddingTop + pictureSize + labelHeight).toBeLessThanOrEqual(size.height);
    }),
  );
});
