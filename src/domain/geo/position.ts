export interface Position {
  lat: number;
  lng: number;
}

export function hasPosition<Item extends { lat: number | null; lng: number | null }>(
  item: Item,
): item is Item & Position {
  return item.lat !== null && item.lng !== null;
}

/** The same meridian, from −180 up to but not including 180. */
export function wrapLongitude(lng: number): number {
  return ((((lng + 180) % 360) + 360) % 360) - 180;
}
