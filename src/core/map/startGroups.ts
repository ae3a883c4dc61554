import type { Bounds, GeoPoint } from '../geo/coordinates';
import { TOPO_ZOOMS } from './topo/zooms';
import { onPlane, planeSideDp } from './worldPlane';

/** No two markers come closer than this. */
export const MARKER_SPACING_DP = 44;
/** Starts that still touch here are a few steps apart, and stay one marker. */
export const LAST_GROUP_ZOOM = TOPO_ZOOMS.max - 1;

export interface StartGroup {
  /** The busiest start among them: a real place, where an average could lie on a ridge. */
  point: GeoPoint;
  tourIds: string[];
  bounds: Bounds;
  /** The zoom at which it falls apart. Null if it never does. */
  splitZoom: number | null;
}

/** A marker, chained to its neighbours in order of longitude. */
interface Link {
  x: number;
  y: number;
  group: StartGroup;
  west: Link | null;
  east: Link | null;
  absorbed: boolean;
}

function chainOf(tours: readonly { id: string; startPoint: GeoPoint }[]): Link[] {
  const byLongitude = new Map<number, Link[]>();
  for (const { id, startPoint: point } of tours) {
    const { lat, lon } = point;
    const meridian = byLongitude.get(lon);
    const shared = meridian?.find((link) => link.group.point.lat === lat);
    if (shared) {
      shared.group.tourIds.push(id);
      continue;
    }
    const { x, y } = onPlane(point);
    const bounds = { west: lon, south: lat, east: lon, north: lat };
    const group = { point, tourIds: [id], bounds, splitZoom: null };
    const link = { x, y, group, west: null, east: null, absorbed: false };
    if (meridian) meridian.push(link);
    else byLongitude.set(lon, [link]);
  }
  const chain: Link[] = [];
  // A typed array sorts in native code, with no call back into the interpreter.
  for (const lon of Float64Array.from(byLongitude.keys()).sort()) {
    chain.push(...byLongitude.get(lon)!);
  }
  chain.forEach((link, at) => {
    link.west = chain[at - 1] ?? null;
    link.east = chain[at + 1] ?? null;
  });
  return chain;
}

function absorb(host: Link, guest: Link, splitZoom: number) {
  // The group so far belongs to the closer zooms, so it is copied before its first change.
  if (host.group.splitZoom !== splitZoom) {
    const { point, tourIds, bounds } = host.group;
    host.group = { point, tourIds: tourIds.slice(), bounds: { ...bounds }, splitZoom };
  }
  const { tourIds, bounds } = host.group;
  const { west, south, east, north } = guest.group.bounds;
  tourIds.push(...guest.group.tourIds);
  if (west < bounds.west) bounds.west = west;
  if (south < bounds.south) bounds.south = south;
  if (east > bounds.east) bounds.east = east;
  if (north > bounds.north) bounds.north = north;
  if (guest.west) guest.west.east = guest.east;
  if (guest.east) guest.east.west = guest.west;
  guest.absorbed = true;
}

function absorbNeighbours(host: Link, reach: number, splitZoom: number) {
  const { x, y } = host;
  let first = host;
  while (first.west && x - first.west.x < reach) first = first.west;
  for (let link: Link | null = first; link && link.x - x < reach; link = link.east) {
    const across = link.x - x;
    const down = link.y - y;
    if (across * across + down * down < reach * reach && link !== host) {
      absorb(host, link, splitZoom);
    }
  }
}

function firstFrom(groups: StartGroup[], lon: number): number {
  let low = 0;
  let high = groups.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (groups[middle]!.point.lon < lon) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Clusters the tours' starts for every zoom, and returns the look-up for a part of the map.
 * Zooming in never moves a marker: others only split off it.
 */
export function groupStarts(tours: readonly { id: string; startPoint: GeoPoint }[]) {
  let chain = chainOf(tours);
  const shared = chain.filter((link) => link.group.tourIds.length > 1);
  shared.sort((a, b) => b.group.tourIds.length - a.group.tourIds.length);
  const hosts = shared.concat(chain.filter((link) => link.group.tourIds.length === 1));

  const byZoom: StartGroup[][] = [];
  for (let zoom = LAST_GROUP_ZOOM; zoom >= TOPO_ZOOMS.min; zoom--) {
    const reach = MARKER_SPACING_DP / planeSideDp(zoom);
    for (const host of hosts) if (!host.absorbed) absorbNeighbours(host, reach, zoom + 1);
    chain = chain.filter((link) => !link.absorbed);
    byZoom[zoom] = chain.map((link) => link.group);
  }

  return ({ west, south, east, north }: Bounds, zoom: number): StartGroup[] => {
    const groups = byZoom[Math.max(TOPO_ZOOMS.min, Math.min(LAST_GROUP_ZOOM, Math.floor(zoom)))]!;
    const found: StartGroup[] = [];
    for (let at = firstFrom(groups, west); at < groups.length; at++) {
      const group = groups[at]!;
      const { lat, lon } = group.point;
      if (lon > east) break;
      if (lat >= south && lat <= north) found.push(group);
    }
    return found;
  };
}
