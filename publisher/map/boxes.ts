import { boundsOf, type Bounds, type Line } from '@core/geo/coordinates';

export function overlapOf(a: Bounds, b: Bounds): Bounds | null {
  const west = Math.max(a.west, b.west);
  const south = Math.max(a.south, b.south);
  const east = Math.min(a.east, b.east);
  const north = Math.min(a.north, b.north);
  return west < east && south < north ? { west, south, east, north } : null;
}

export function boxAround(boxes: Bounds[]): Bounds | null {
  if (boxes.length === 0) return null;
  return boundsOf(
    boxes.flatMap(({ west, south, east, north }): Line => [
      [south, west],
      [north, east],
    ]),
  );
}
