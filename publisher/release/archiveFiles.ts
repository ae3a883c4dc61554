import { entryNames } from '@core/content/archive';
import { tourCardSchema, type TourCard } from '@core/content/tour';
import type { ArchiveFile, Edition, EditionTour } from './edition';

const PUBLIC_FIELDS = Object.keys(tourCardSchema.shape) as (keyof TourCard)[];

export const jsonFile = (name: string, value: unknown) => ({
  name,
  bytes: Buffer.from(JSON.stringify(value)),
});

/** Decides what goes into which archive. A Pro tour gives the free one its card and nothing else. */
export function archiveFiles({ tours, landmarks, map }: Edition) {
  return {
    free: [
      jsonFile(entryNames.places, landmarks),
      ...tours.map(cardFile),
      ...tours.filter(({ tour }) => tour.isFree).flatMap(wholeTourFiles),
    ],
    pro: tours.filter(({ tour }) => !tour.isFree).flatMap(wholeTourFiles),
    map,
  };
}

function cardFile({ tour, summitRings = '' }: EditionTour): ArchiveFile {
  const card = Object.fromEntries(PUBLIC_FIELDS.map((field) => [field, tour[field]]));
  const sketch = tour.isFree ? tour.sketch : { contours: summitRings, route: null };
  return jsonFile(entryNames.card(tour.id), { ...card, sketch });
}

function wholeTourFiles({ tour, photo }: EditionTour): ArchiveFile[] {
  const record = jsonFile(entryNames.tour(tour.id), tour);
  return tour.photo && photo ? [record, { name: tour.photo.entry, bytes: photo }] : [record];
}
