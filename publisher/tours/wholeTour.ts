import { entryNames } from '@core/content/archive';
import type { SourceTour } from '../guidebook/guidebook';
import type { ByteSource, EditionTour } from '../release/edition';
import { sha256 } from '../sha256';
import type { TerrainFacts } from './terrainFacts';

export interface TourPicture {
  bytes: ByteSource;
  extension: string;
}

export function wholeTour(
  source: SourceTour,
  { summitRings, ...facts }: TerrainFacts,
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
