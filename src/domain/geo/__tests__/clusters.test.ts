import fc from 'fast-check';
import { cameraFor, clustersAt } from '../clusters';

it('holds every point exactly once, at any zoom and across the 180th meridian', () => {
  const lng = fc.oneof(fc.double({ min: -180, max: 180, noNaN: true }), fc.constantFrom(-180, -179.999, 179.999, 180));
  const points = fc.array(fc.record({ lat: fc.double({ min: -90, max: 90, noNaN: true }), lng }), { size: 'medium' });

  fc.assert(
    fc.property(points, fc.nat(20), (all, zoom) => {
      const held = clustersAt(all, zoom).flatMap((cluster) => cluster.points);

      expect(held.map((point) => all.indexOf(point)).sort((a, b) => a - b)).toEqual([...all.keys()]);
    }),
    { seed: 1 },
  );
});

it('splits a cluster on zooming to fit it', () => {
  const points = [
    { lat: 39.74, lng: -104.99 },
    { lat: 39.78, lng: -105.08 },
  ];

  expect([3, cameraFor(points).zoom].map((zoom) => clustersAt(points, zoom).length)).toEqual([1, 2]);
});

it('frames points on both sides of the 180th meridian the short way round', () => {
  expect(
    cameraFor([
      { lat: -17, lng: 178 },
      { lat: -17, lng: -179 },
    ]).lng,
  ).toBe(179.5);
});
