import type { Position } from '@/domain/geo/position';
import type { Station } from '@/domain/stations/stations';
import type { StationFinder } from '@/services/stations/stationFinder';

const NAMES = ['Northside Fuel', 'Corner Pump', 'Ring Road Services', '', 'Harbour Energy'];

/** The real finder, with a few more stations in a spiral around wherever the driver is. */
export function withMadeUpStations(finder: StationFinder): StationFinder {
  function around({ lat, lng }: Position): Station[] {
    return NAMES.map((name, turn) => {
      const reach = 0.002 + 0.007 * turn;
      return { name, lat: lat + reach * Math.cos(2 * turn), lng: lng + reach * Math.sin(2 * turn) };
    });
  }
  return { ...finder, near: (position, own) => finder.near(position, [...own, ...around(position)]) };
}
