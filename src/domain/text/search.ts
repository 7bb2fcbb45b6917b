const ACCENTS = /[\u0300-\u036f]/g;

/** Text with case and accents removed, so that "cafe" finds "Café". */
export function fold(text: string): string {
  return text.normalize('NFKD').replace(ACCENTS, '').toLowerCase();
}

/** The items whose text holds every word of the query. */
export function matching<Item>(items: Item[], query: string, textOf: (item: Item) => string): Item[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = fold(textOf(item));
    return words.every((word) => text.includes(word));
  });
}
