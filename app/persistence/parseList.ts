import type { ZodType } from 'zod/v3';

import type { ParsedRecord } from './recordStorage';

/** Keeps the items of `data` that match `itemSchema`. */
export function parseList<Item>(data: unknown, itemSchema: ZodType<Item>): ParsedRecord<Item[]> {
  if (!Array.isArray(data)) return { value: [], isIntact: false };
  const items = data.flatMap((item) => {
    const result = itemSchema.safeParse(item);
    return result.success ? [result.data] : [];
  });
  return { value: items, isIntact: items.length === data.length };
}
