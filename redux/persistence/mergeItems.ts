/** Concatenates both lists. Where `idField` is equal, the newer item replaces the older. */
export function mergeItems<Item>(
  olderItems: readonly Item[],
  newerItems: readonly Item[],
  idField: keyof Item,
): Item[] {
  const newerIds = new Set(newerItems.map(item => item[idField]));
  return [
    ...olderItems.filter(item => !newerIds.has(item[idField])),
    ...newerItems,
  ];
}
