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

export const KM_PER_DEGREE = 111.195;

/** Treats the ground as flat, which over a few kilometers it is. */
export function nearbyDistanceKm(from: Position, to: Position): number {
  const east = wrapLongitude(to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  return Math.hypot(east, to.lat - from.lat) * KM_PER_DEGREE;
}
