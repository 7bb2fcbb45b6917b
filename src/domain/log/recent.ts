const MOST_SUGGESTIONS = 6;

/** The values last used in a list that runs oldest first, newest first and without repeats. */
export function recentValues<Item>(items: Item[], valuesOf: (item: Item) => (string | null)[]): string[] {
  const recent = new Set<string>();
  for (const item of [...items].reverse()) {
    for (const value of valuesOf(item)) {
      if (value) recent.add(value);
      if (recent.size === MOST_SUGGESTIONS) return [...recent];
    }
  }
  return [...recent];
}
