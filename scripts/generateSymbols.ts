import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { writeSymbolImagesModule } from './symbols/symbolImagesModule';
import { loadSymbolLayers } from './symbols/symbolLayers';
import { buildSymbolSvg } from './symbols/symbolSvg';

const ARTWORK_DIRECTORY = path.join(__dirname, 'artwork');
const ASSETS_DIRECTORY = path.join(__dirname, '../app/assets');
const OUTPUT_DIRECTORY = path.join(ASSETS_DIRECTORY, 'symbols');
const IMAGE_SIZE_PIXELS = 384;

async function loadSymbolSvgs(): Promise<Map<string, string>> {
  const layersByName = await loadSymbolLayers([
    path.join(ARTWORK_DIRECTORY, 'symbol-layers.json'),
    path.join(ARTWORK_DIRECTORY, 'library-symbol-layers.json'),
  ]);
  const svgsByName = new Map<string, string>();
  for (const [name, layers] of layersByName) {
    svgsByName.set(name, buildSymbolSvg(layers));
  }
  // The logo has its own outline, so it bypasses the outline filter.
  svgsByName.set('finch', await readFile(path.join(ARTWORK_DIRECTORY, 'logo.svg'), 'utf8'));
  return svgsByName;
}

async function writeSymbolImage(name: string, svg: string): Promise<void> {
  await sharp(Buffer.from(svg))
    .resize(IMAGE_SIZE_PIXELS, IMAGE_SIZE_PIXELS)
    .webp({ quality: 88, alphaQuality: 80, smartSubsample: true })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.webp`));
}

async function generateSymbols(): Promise<void> {
  const svgsByName = await loadSymbolSvgs();
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all([...svgsByName].map(([name, svg]) => writeSymbolImage(name, svg)));
  const symbolNames = [...svgsByName.keys()].sort();
  await writeSymbolImagesModule(path.join(ASSETS_DIRECTORY, 'symbolImages.ts'), symbolNames);
  console.log(`Wrote ${symbolNames.length} symbols to ${OUTPUT_DIRECTORY}.`);
}

void generateSymbols();
