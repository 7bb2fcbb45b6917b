import { fillUpsOf } from '@/domain/economy/fuelHistory';
import { hasPosition, KM_PER_DEGREE, nearbyDistanceKm, type Position } from '@/domain/geo/position';
import { groupedBy } from '@/domain/log/groups';
import type { Logbook } from '@/domain/log/logbook';
import { roundTo } from '@/domain/numbers/arithmetic';

export const NEARBY_KM = 5;

const BANDS_PER_DEGREE = 20;

/** Entries this close together are one forecourt. */
const SAME_STATION_KM = 0.04;
const SAME_NAME_KM = 0.25;

export interface Station extends Position {
  /** Empty where the map has none. */
  name: string;
}

export interface NearbyStation extends Station {
  distanceKm: number;
}

/** Stations in bands of latitude. Each band is JSON text of its own, so a search parses only the few that it needs. */
export interface StationDataset {
  count: number;
  bands: Record<number, string>;
}

type Packed = [lat: number, lng: number, name: string];

function bandOf(lat: number): number {
  return Math.floor(lat * BANDS_PER_DEGREE);
}

export function packStations(stations: Station[]): StationDataset {
  const packed = stations.map(({ lat, lng, name }): Packed => [roundTo(lat, 5), roundTo(lng, 5), name]);
  const bands = [...groupedBy(packed, ([lat]) => bandOf(lat))].map(
    ([band, rows]) => [band, JSON.stringify(rows)] as const,
  );
  return { count: stations.length, bands: Object.fromEntries(bands) };
}

export function stationsAtLatitude({ bands }: StationDataset, here: Position): Station[] {
  const reach = NEARBY_KM / KM_PER_DEGREE;
  const stations: Station[] = [];
  for (let band = bandOf(here.lat - reach); band <= bandOf(here.lat + reach); band++) {
    for (const [lat, lng, name] of JSON.parse(bands[band] ?? '[]') as Packed[]) stations.push({ lat, lng, name });
  }
  return stations;
}

function isSameStation(a: Station, b: Station): boolean {
  const isNamedAlike = !a.name || !b.name || a.name === b.name;
  return nearbyDistanceKm(a, b) < (isNamedAlike ? SAME_NAME_KM : SAME_STATION_KM);
}

/** Those within 5 km, nearest first. Of two entries for one station, the one given first is kept. */
export function nearest(stations: Station[], here: Position): NearbyStation[] {
  const found: NearbyStation[] = [];
  for (const station of stations) {
    const distanceKm = nearbyDistanceKm(here, station);
    if (distanceKm <= NEARBY_KM && !found.some((other) => isSameStation(other, station)))
      found.push({ ...station, distanceKm });
  }
  return found.sort((a, b) => a.distanceKm - b.distanceKm);
}

/** The named places at which the driver has filled up, the latest of each vehicle first. */
export function ownStations(logbooks: Logbook[]): Station[] {
  const fillUps = logbooks.flatMap(({ history }) => fillUpsOf(history).reverse());
  return fillUps
    .filter(hasPosition)
    .flatMap(({ stationName, lat, lng }) => (stationName ? { name: stationName, lat, lng } : []));
}
