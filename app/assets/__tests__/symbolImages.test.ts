import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { SYMBOL_GROUPS } from '../../domain/symbolCatalog';
import vocabulary from '../../domain/vocabulary.json';
import { symbolImages } from '../symbolImages';

const SYMBOLS_DIRECTORY = path.join(__dirname, '../symbols');
const MAX_TOTAL_BYTES = 5_500_000;

const imageFileNames = readdirSync(SYMBOLS_DIRECTORY).filter((name) => name.endsWith('.webp'));

function findNamesWithoutImage(names: readonly string[]): string[] {
  return names.filter((name) => symbolImages[name]?.() === undefined);
}

describe('symbolImages', () => {
  it('has an image for every catalog symbol', () => {
    const names = SYMBOL_GROUPS.flatMap((group) => group.symbols).map((symbol) => symbol.name);

    expect(findNamesWithoutImage(names)).toEqual([]);
  });

  it('has an image for every vocabulary symbol', () => {
    const names = [
      ...vocabulary.quickWords.map((quickWord) => quickWord.symbol),
      ...vocabulary.categories.map((category) => category.icon),
      ...vocabulary.categories.flatMap((category) => category.cards).map((card) => card.symbol),
    ];

    expect(findNamesWithoutImage(names)).toEqual([]);
  });

  // The generator deletes no files, so this fails when a symbol is renamed or removed.
  it('has an entry for every image file', () => {
    const names = imageFileNames.map((fileName) => path.basename(fileName, '.webp'));

    expect(findNamesWithoutImage(names)).toEqual([]);
  });

  it('totals less than 5.5 MB', () => {
    const totalBytes = imageFileNames
      .map((fileName) => statSync(path.join(SYMBOLS_DIRECTORY, fileName)).size)
      .reduce((sum, size) => sum + size, 0);

    expect(totalBytes).toBeLessThan(MAX_TOTAL_BYTES);
  });
});
