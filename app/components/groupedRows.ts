export type GroupedRow<Group, Item> =
  | { type: 'header'; key: string; group: Group }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Flattens one group into the rows of a virtualized list. An empty group has no rows. */
export function createGroupRows<Group, Item extends { id: string }>(
  groupKey: string,
  group: Group,
  items: readonly Item[],
): GroupedRow<Group, Item>[] {
  if (items.length === 0) return [];
  const itemRows = items.map((item, index): GroupedRow<Group, Item> => ({
    type: 'item',
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return [{ type: 'header', key: `header:${groupKey}`, group }, ...itemRows];
}
