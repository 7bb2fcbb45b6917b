export function groupedBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The value seen most often, ignoring nulls. The earliest wins a tie. */
export function commonest<Value>(values: (Value | null)[]): Value | null {
  const groups = [
    ...groupedBy(
      values.filter((value) => value !== null),
      (value) => value,
    ).values(),
  ];
  return groups.sort((a, b) => b.length - a.length)[0]?.[0] ?? null;
}
