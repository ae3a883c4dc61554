import type { Bounds, GeoPoint } from '../../geo/coordinates';
import { toMercator, worldSideDp } from '../../geo/mercator';
import { clamped } from '../../numbers';
import { TOPO_ZOOMS } from '../topo/zooms';

/** No two markers come closer than this. */
export const MARKER_SPACING_DP = 44;
/** Starts that still touch here are a few steps apart, and stay one marker. */
const LAST_ZOOM = TOPO_ZOOMS.max - 1;
/** A sort key holds a longitude in millionths of a degree and, below it, an index. */
const INDEX_SPAN = 2 ** 24;

interface Start {
  id: string;
  startPoint: GeoPoint;
}

/** Merging joins two lists end to end, so each group at each zoom is a stretch of one list. */
interface Member {
  start: Start;
  next: Member | null;
}

export interface StartGroup {
  /** The busiest start among them: a real place, where an average could lie on a ridge. */
  point: GeoPoint;
  first: Member;
  count: number;
  /** The zoom at which it falls apart. Null if it never does. */
  splitZoom: number | null;
}

/** A marker, chained to its neighbours in order of longitude. Its count is 0 once absorbed. */
interface Link extends Member {
  x: number;
  y: number;
  count: number;
  last: Member | null;
  west: Link | null;
  east: Link | null;
  group: StartGroup | null;
}

export function startsOf({ first, count }: StartGroup): Start[] {
  const starts: Start[] = [];
  for (let member = first; starts.length < count; member = member.next!) starts.push(member.start);
  return starts;
}

function append(host: Link, first: Member, last: Member, count: number) {
  (host.last ?? host).next = first;
  host.last = last;
  host.count += count;
}

function absorbIfTouching(host: Link, guest: Link, reach: number) {
  if ((guest.x - host.x) ** 2 + (guest.y - host.y) ** 2 >= reach ** 2) return;
  append(host, guest, guest.last ?? guest, guest.count);
  guest.count = 0;
  if (guest.west) guest.west.east = guest.east;
  if (guest.east) guest.east.west = guest.west;
}

/** One link for each distinct start, from west to east. */
function chainOf(starts: readonly Start[]): Link[] {
  // A typed array sorts in native code, with no call back into the interpreter.
  const keys = new Float64Array(starts.length);
  for (let at = 0; at < keys.length; at++) {
    keys[at] = Math.round((starts[at]!.startPoint.lon + 180) * 1e6) * INDEX_SPAN + at;
  }
  keys.sort();

  const chain: Link[] = [];
  let west: Link | null = null;
  for (const key of keys) {
    const start = starts[key & (INDEX_SPAN - 1)]!;
    const { lat, lon } = start.startPoint;
    if (west?.start.startPoint.lon === lon && west.start.startPoint.lat === lat) {
      const member = { start, next: null };
      append(west, member, member, 1);
      continue;
    }
    const { x, y } = toMercator(start.startPoint);
    const link: Link = {
      start,
      next: null,
      x,
      y,
      count: 1,
      last: null,
      west,
      east: null,
      group: null,
    };
    if (west) west.east = link;
    chain.push(link);
    west = link;
  }
  return chain;
}

function absorbWest(host: Link, reach: number) {
  const { x, y } = host;
  for (let link = host.west; link && x - link.x < reach; link = link.west) {
    const down = link.y - y;
    if (down * down < reach * reach) absorbIfTouching(host, link, reach);
  }
}

function absorbEast(host: Link, reach: number) {
  const { x, y } = host;
  for (let link = host.east; link && link.x - x < reach; link = link.east) {
    const down = link.y - y;
    if (down * down < reach * reach) absorbIfTouching(host, link, reach);
  }
}

/** The same object as at the closer zoom, unless the marker has grown since. */
function groupOf(link: Link, zoom: number): StartGroup {
  if (link.group?.count !== link.count) {
    const splitZoom = link.group && zoom + 1;
    link.group = { point: link.start.startPoint, first: link, count: link.count, splitZoom };
  }
  return link.group;
}

function groupsByZoom(starts: readonly Start[]): StartGroup[][] {
  let chain = chainOf(starts);
  const busy = chain.filter((link) => link.count > 1).sort((a, b) => b.count - a.count);
  const byZoom: StartGroup[][] = [];
  for (let zoom = LAST_ZOOM; zoom >= TOPO_ZOOMS.min; zoom--) {
    const reach = MARKER_SPACING_DP / worldSideDp(zoom);
    for (const host of busy) {
      if (host.count === 0) continue;
      absorbWest(host, reach);
      absorbEast(host, reach);
    }
    // Going east, whatever lies west of a link has had its turn.
    for (const host of chain) if (host.count > 0) absorbEast(host, reach);
    chain = chain.filter((link) => link.count > 0);
    byZoom[zoom] = chain.map((link) => groupOf(link, zoom));
  }
  return byZoom;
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
export function groupStarts(starts: readonly Start[]) {
  const byZoom = groupsByZoom(starts);
  return ({ west, south, east, north }: Bounds, zoom: number): StartGroup[] => {
    const groups = byZoom[clamped(Math.floor(zoom), TOPO_ZOOMS.min, LAST_ZOOM)]!;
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
