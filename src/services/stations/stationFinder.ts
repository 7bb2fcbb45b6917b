import type { Position } from '@/domain/geo/position';
import {
  type NearbyStation,
  nearest,
  packStations,
  type Station,
  type StationDataset,
  stationsAtLatitude,
} from '@/domain/stations/stations';

/** Searches on the device: the position is sent nowhere. */
export interface StationFinder {
  near(position: Position, own: Station[]): Promise<NearbyStation[]>;
  bundledCount(): Promise<number>;
}

/** The dataset is read at the first search. A build without one offers the driver's own stations. */
export function createStationFinder(readDataset: () => Promise<string | null>): StationFinder {
  let dataset: StationDataset | undefined;

  async function load(): Promise<StationDataset> {
    if (dataset) return dataset;
    const text = await readDataset();
    dataset = text ? (JSON.parse(text) as StationDataset) : packStations([]);
    return dataset;
  }

  return {
    near: async (position, own) => nearest([...own, ...stationsAtLatitude(await load(), position)], position),
    bundledCount: async () => (await load()).count,
  };
}
