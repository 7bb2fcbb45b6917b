import fc from 'fast-check';
import type { Position } from '@/domain/geo/position';
import { nearest, packStations, type Station, stationsAtLatitude } from '../stations';

function search(stations: Station[], here: Position) {
  return nearest(stationsAtLatitude(packStations(stations), here), here).map(({ name }) => name);
}

it('lists stations within 5 km, nearest first', () => {
  const stations = [
    { name: '4.9 km', lat: 50.044, lng: 8 },
    { name: '5.1 km', lat: 49.954, lng: 8 },
    { name: '0.7 km', lat: 50, lng: 8.01 },
  ];

  expect(search(stations, { lat: 50, lng: 8 })).toEqual(['0.7 km', '4.9 km']);
});

it('finds a station across the 180th meridian', () => {
  expect(search([{ name: 'Taveuni', lat: -16.8, lng: -179.99 }], { lat: -16.8, lng: 179.99 })).toEqual(['Taveuni']);
});

it('keeps the driver’s name for a station that the map leaves unnamed', () => {
  const own = { name: 'Farm pump', lat: 50, lng: 8 };

  expect(nearest([own, { name: '', lat: 50.001, lng: 8 }], own)).toMatchObject([own]);
});

it('never loses a station in reach at the edge of a band', () => {
  fc.assert(
    fc.property(
      fc.double({ min: -80, max: 80, noNaN: true }),
      fc.double({ min: -0.044, max: 0.044, noNaN: true }),
      (lat, north) => {
        expect(search([{ name: 'Near', lat: lat + north, lng: 0 }], { lat, lng: 0 })).toEqual(['Near']);
      },
    ),
    { seed: 1 },
  );
});
