import type { Landmark } from '@core/content/landmark';
import { lonLat } from '@core/geo/coordinates';
import type { Feature, GeoJsonProperties, Geometry } from 'geojson';
import type { Country } from '../book/survey';
import { woodOutlines } from '../land/forest';
import type { Spot } from '../plane';
import type { RouteNetwork } from '../routes/routes';
import type { Placement } from './placement';

const feature = (geometry: Geometry, properties: GeoJsonProperties): Feature => ({
  type: 'Feature',
  properties,
  geometry,
});

/** The GeoJSON files of the terrain folder, by their paths. */
export function mapLayerFiles(
  { heights, forest, places }: Country,
  streams: Spot[][],
  { footpaths, farmTracks }: RouteNetwork,
  place: Placement,
): Record<string, string> {
  const position = (spot: Spot) => lonLat(place(spot));
  const line = (trail: Spot[], kind: string) =>
    feature({ type: 'LineString', coordinates: trail.map(position) }, { class: kind });
  const area = (rings: Spot[][], properties: GeoJsonProperties) =>
    feature({ type: 'Polygon', coordinates: rings.map((ring) => ring.map(position)) }, properties);
  const point = (spot: Spot & { name: string }, kind: Landmark['kind']) =>
    feature(
      { type: 'Point', coordinates: position(spot) },
      { name: spot.name, kind, ele: Math.round(heights.on(spot)) },
    );

  const layers = {
    forest: woodOutlines(forest).map((rings) => area(rings, { class: 'wood' })),
    water: [
      ...streams.map((stream, at) => line(stream, at === 0 ? 'river' : 'stream')),
      ...places.lakes.map(({ shore, name }) => area([shore], { class: 'lake', name })),
    ],
    roads: [
      ...places.roads.map((road, at) => line(road, at === 0 ? 'secondary' : 'tertiary')),
      ...places.lanes.map((lane) => line(lane, 'minor')),
    ],
    paths: [
      ...farmTracks.map((track) => line(track, 'track')),
      ...footpaths.map((path) => line(path, 'path')),
    ],
    places: [
      ...places.summits.map((summit) => point(summit, 'summit')),
      ...places.passes.map((pass) => point(pass, 'pass')),
      ...places.huts.map((hut) => point(hut, 'hut')),
      ...places.pastures.map((pasture) => point(pasture, 'hamlet')),
      ...places.settlements.map((settlement) => point(settlement, settlement.kind)),
    ],
  };
  return Object.fromEntries(
    Object.entries(layers).map(([name, features]) => [
      `terrain/${name}.geojson`,
      JSON.stringify({ type: 'FeatureCollection', features }),
    ]),
  );
}
