import { readFile } from 'node:fs/promises';

import { z } from 'zod';

const shapeLayerSchema = z.strictObject({ svg: z.string() });

const emojiLayerSchema = z.strictObject({
  emojiName: z.string(),
  x: z.number().default(0),
  y: z.number().default(0),
  size: z.number().positive().default(100),
  rotationDegrees: z.number().default(0),
});

const layerSchema = z.union([shapeLayerSchema, emojiLayerSchema]);

const layerFileSchema = z.record(
  z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
  z.array(layerSchema).min(1),
);

export type EmojiLayer = z.infer<typeof emojiLayerSchema>;
export type SymbolLayer = z.infer<typeof layerSchema>;

/** Returns the layers of each symbol by name. Throws if two files define the same name. */
export async function loadSymbolLayers(
  filePaths: readonly string[],
): Promise<Map<string, SymbolLayer[]>> {
  const layersByName = new Map<string, SymbolLayer[]>();
  for (const filePath of filePaths) {
    const layerFile = layerFileSchema.parse(JSON.parse(await readFile(filePath, 'utf8')));
    for (const [name, layers] of Object.entries(layerFile)) {
      if (layersByName.has(name)) {
        throw new Error(`Duplicate symbol name "${name}" in ${filePath}.`);
      }
      layersByName.set(name, layers);
    }
  }
  return layersByName;
}
