import { useDeferredValue } from 'react';

/** About one screen of rows. */
const INITIAL_ITEM_COUNT = 8;

/** Returns only the first items in the first render; the rest follow in a background render. */
export function useDeferredTail<Item>(items: readonly Item[]): readonly Item[] {
  const includesTail = useDeferredValue(true, false);
  return includesTail ? items : items.slice(0, INITIAL_ITEM_COUNT);
}
