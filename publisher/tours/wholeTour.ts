import { entryNames } from '@core/content/archive';
import type { SourceTour } from '../guidebook/guidebook';
import type { EditionTour } from '../release/edition';
import { sha256 } from '../release/sha256';
import type { Ground } from '../terrain/ground';
import { profileOf, type TourShape } from './profile';
import { routeSketch, summitRingsOf } from './sketch';
import { steepGroundOf } from './steepGround';

export interface TourPicture {
  bytes: Uint8Array;
  extension: string;
}

/** For a guidebook without terrain. */
export const UNKNOWN_GROUND: Ground = { altitudeM: () => null, steepness: () => null };

/** All that a tour's terrain facts depend on, besides the terrain. */
export function shapeOf(tour: SourceTour): TourShape {
  const { ascentLine, descentLine, trackAltitudesM, summitAltitudeM } = tour;
  return { ascentLine, descentLine, trackAltitudesM, summitAltitudeM };
}

export const terrainFactsOf = (shape: TourShape, ground: Ground) => ({
  sketch: routeSketch(shape, ground),
  summitRings: summitRingsOf(shape, ground),
  profile: profileOf(shape, ground),
  steepGround: steepGroundOf(shape, ground),
});

export function wholeTour(
  source: SourceTour,
  { summitRings, ...facts }: ReturnType<typeof terrainFactsOf>,
  picture: TourPicture | undefined,
): EditionTour {
  const { photo, trackAltitudesM: _, isFree, ...written } = source;
  const [lat, lon] = source.ascentLine.at(-1)!;
  const tour = {
    ...written,
    ...facts,
    isFree,
    revision: sha256(JSON.stringify(written)).slice(0, 12),
    forecastPoint: { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) },
    photo: picture
      ? {
          entry: entryNames.photo(source.id, picture.extension),
          credit: photo?.credit ?? null,
          isDrawn: !photo,
        }
      : null,
  };
  return { tour, photo: picture?.bytes, summitRings };
}
