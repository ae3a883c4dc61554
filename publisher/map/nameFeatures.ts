import type { Landmark } from '@core/content/landmark';
import { centreOf, isInside, lonLat, type Bounds, type GeoPoint } from '@core/geo/coordinates';
import { greatCircleM, METRES_PER_LATITUDE, movedBy } from '@core/geo/sphere';
import { TILE_SETS } from '@core/map/topo/tileFormat';
import type { CoverFeature } from '../terrain/cover';
import { boxOfFeature } from './coverFeatures';
import { drawnFeature, typesettable, type DrawnFeature } from './drawnFeature';
import { pixelSizeM } from './tileGrid';

const FIRST_ZOOMS = { village: 8, hut: 11, pass: 11, hamlet: 12 };

/** A summit is named once the nearest higher one is this far away on the screen. */
const SUMMIT_ROOM_PIXELS = 45;
const LAKE_ROOM_PIXELS = 20;
const VILLAGE_REACH_M = 600;

const pointAt = (point: GeoPoint) => ({ type: 'Point' as const, coordinates: lonLat(point) });

/** The larger comes first, and from the zoom at which it spans so many pixels. */
function bySize(sizeM: number, pixels: number, lat: number) {
  const zoom = Math.ceil(Math.log2((pixels * pixelSizeM(0, lat)) / sizeM));
  return { fromZoom: Math.min(TILE_SETS.vector.maxzoom, zoom), rank: -Math.round(sizeM) };
}

/** The distance to the nearest higher summit, which tells a mountain from a bump on its ridge. */
function isolationM(summit: Landmark, summits: Landmark[]): number {
  let nearestM = METRES_PER_LATITUDE;
  for (const other of summits) {
    if ((other.altitudeM ?? 0) <= (summit.altitudeM ?? 0)) continue;
    if (Math.abs(other.lat - summit.lat) * METRES_PER_LATITUDE >= nearestM) continue;
    nearestM = Math.min(nearestM, greatCircleM(summit, other));
  }
  return nearestM;
}

/** No file gives a village's size, but the number of roads that start in it comes close. */
function roadsAround(village: GeoPoint, roads: CoverFeature[]): number {
  const { lat: south, lon: west } = movedBy(village, -VILLAGE_REACH_M, -VILLAGE_REACH_M);
  const { lat: north, lon: east } = movedBy(village, VILLAGE_REACH_M, VILLAGE_REACH_M);
  const box = { west, south, east, north };
  return roads.filter(({ geometry }) => {
    const start = geometry.type === 'LineString' && geometry.coordinates[0];
    return start && isInside({ lat: start[1]!, lon: start[0]! }, box);
  }).length;
}

/** Car parks are left out: they belong to the tours, which may be locked, and the map is free. */
export function landmarkNames(
  landmarks: Landmark[],
  roads: CoverFeature[],
  bounds: Bounds,
): DrawnFeature[] {
  const summits = landmarks.filter(({ kind }) => kind === 'summit');
  return landmarks.flatMap((landmark) => {
    const { kind, name, altitudeM, lat } = landmark;
    if (kind === 'parking' || !isInside(landmark, bounds)) return [];
    return drawnFeature(pointAt(landmark), {
      kind,
      name: typesettable(name),
      ...(altitudeM !== null && { altitude: String(Math.round(altitudeM)) }),
      ...(kind === 'summit'
        ? bySize(isolationM(landmark, summits), SUMMIT_ROOM_PIXELS, lat)
        : {
            fromZoom: FIRST_ZOOMS[kind],
            rank: kind === 'village' ? -roadsAround(landmark, roads) : 0,
          }),
    });
  });
}

export function lakeNames(water: CoverFeature[], bounds: Bounds): DrawnFeature[] {
  return water.flatMap((feature) => {
    const { geometry, properties } = feature;
    if (geometry.type !== 'Polygon' || !properties.name || properties.class === 'river') return [];
    const box = boxOfFeature(feature);
    const centre = centreOf(box);
    if (!isInside(centre, bounds)) return [];
    const sizeM = greatCircleM(
      { lat: box.south, lon: box.west },
      { lat: box.north, lon: box.east },
    );
    return drawnFeature(pointAt(centre), {
      kind: 'lake',
      name: typesettable(properties.name),
      ...bySize(sizeM, LAKE_ROOM_PIXELS, centre.lat),
    });
  });
}
