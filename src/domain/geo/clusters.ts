import { groupedBy } from '@/domain/log/groups';
import { clamp, sumOf } from '@/domain/numbers/arithmetic';
import { type Position, wrapLongitude } from './position';

/** At zoom 0 the world is this many points wide, and each step doubles it, as on Google's maps. */
const WORLD_SIZE = 256;
const CELL_SIZE = 64;
const FURTHEST_LATITUDE = 85;
const FRAME_SIZE = 240;
const IN_SIGHT = 1500;

export const CLOSEST_ZOOM = 16;

export interface MapCamera extends Position {
  zoom: number;
}

export interface Cluster<Point> extends Position {
  key: string;
  points: Point[];
}

/** Mercator's distance south of the equator, as a share of the world's width. */
function southing(lat: number): number {
  const radians = (clamp(lat, -FURTHEST_LATITUDE, FURTHEST_LATITUDE) * Math.PI) / 180;
  return -Math.atanh(Math.sin(radians)) / (2 * Math.PI);
}

/** Where a position is drawn, in points right of and below the middle of the map. */
export function offsetOnMap(position: Position, camera: MapCamera): { x: number; y: number } {
  const worldSize = WORLD_SIZE * 2 ** camera.zoom;
  return {
    x: (wrapLongitude(position.lng - camera.lng) / 360) * worldSize,
    y: (southing(position.lat) - southing(camera.lat)) * worldSize,
  };
}

export function isInSight(position: Position, camera: MapCamera): boolean {
  const { x, y } = offsetOnMap(position, camera);
  return Math.abs(x) < IN_SIGHT && Math.abs(y) < IN_SIGHT;
}

/** Gathers the points in each cell of a grid that is fixed to the world, so that panning regroups nothing. */
export function clustersAt<Point extends Position>(points: Point[], zoom: number): Cluster<Point>[] {
  const cellsAcross = (WORLD_SIZE / CELL_SIZE) * 2 ** Math.floor(zoom);
  const cells = groupedBy(
    points,
    ({ lat, lng }) =>
      `${Math.floor((wrapLongitude(lng) / 360) * cellsAcross)} ${Math.floor(southing(lat) * cellsAcross)}`,
  );
  return [...cells].map(([cell, inCell]) => ({
    key: `${cellsAcross} ${cell}`,
    points: inCell,
    lat: sumOf(inCell, ({ lat }) => lat) / inCell.length,
    lng: sumOf(inCell, ({ lng }) => wrapLongitude(lng)) / inCell.length,
  }));
}

/** The closest view that holds every point. It leaves out the widest empty band, which may not be at the 180th meridian. */
export function cameraFor(points: Position[]): MapCamera {
  const lngs = new Float64Array(points.map(({ lng }) => wrapLongitude(lng))).sort();
  const lats = new Float64Array(points.map(({ lat }) => lat)).sort();
  const [south = 0] = lats;
  const north = lats.at(-1) ?? 0;

  let west = 0;
  let widestGap = -1;
  let previous = (lngs.at(-1) ?? 0) - 360;
  for (const lng of lngs) {
    if (lng - previous > widestGap) [west, widestGap] = [lng, lng - previous];
    previous = lng;
  }

  const width = 360 - widestGap;
  const shareOfWorld = Math.max(width / 360, southing(south) - southing(north));
  const zoom = clamp(Math.log2(FRAME_SIZE / WORLD_SIZE / shareOfWorld), 0, CLOSEST_ZOOM);
  return { lat: (south + north) / 2, lng: wrapLongitude(west + width / 2), zoom };
}
