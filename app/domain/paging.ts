/** An empty list has one empty page. */
export function getPageCount(itemCount: number, pageSize: number): number {
  return Math.max(1, Math.ceil(itemCount / pageSize));
}

export function clampPageIndex(pageIndex: number, pageCount: number): number {
  return Math.min(Math.max(pageIndex, 0), pageCount - 1);
}

export function getPageItems<Item>(
  items: readonly Item[],
  pageIndex: number,
  pageSize: number,
): Item[] {
  return items.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize);
}
