/** `Map.groupBy`, which Hermes lacks. */
export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Replaces the items that have the id of an update, and appends the other updates. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  updates: readonly Item[],
): Item[] {
  return [...new Map([...items, ...updates].map((item) => [item.id, item])).values()];
}

/** Joins the pages of an infinite query. */
export function flattenPages<Item>({ pages }: { pages: readonly { items: Item[] }[] }): Item[] {
  return pages.flatMap(({ items }) => items);
}
