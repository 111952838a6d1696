/** Replaces the item that has the id of `item`, or appends `item`. */
export function upsertById<Item extends { readonly id: string }>(
  items: readonly Item[],
  item: Item,
): Item[] {
  if (!items.some(({ id }) => id === item.id)) return [...items, item];
  return items.map((existing) => (existing.id === item.id ? item : existing));
}

export function removeById<Item extends { readonly id: string }>(
  items: readonly Item[],
  id: string,
): Item[] {
  return items.filter((item) => item.id !== id);
}

/** Hermes has no `Map.groupBy`. */
export function groupBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group === undefined) groups.set(key, [item]);
    else group.push(item);
  }
  return groups;
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunkCount = Math.ceil(items.length / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
