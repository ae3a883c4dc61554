import path from 'node:path';
import { chooseText, type BookText, type Language } from '@core/content/language';
import type { Guidebook, SourceTour } from './guidebook';
import type { Reading } from './readGuidebook';

/** What `check --json` prints: texts in the book's language, messages in the user's. */
export function checkReport({ guidebook, problems }: Reading, language: Language) {
  return {
    tours: guidebook?.tours.map((tour) => reportedTour(tour, guidebook)) ?? [],
    parkings:
      guidebook?.parkings.map((one) => ({ ...one, notes: written(one.notes, guidebook) })) ?? [],
    problems: problems.map(({ level, file, row, column, message }) => ({
      level,
      file,
      row,
      column,
      message: message[language],
    })),
  };
}

const written = (texts: BookText, { region }: Guidebook): string =>
  chooseText(texts, region.language).text;

function reportedTour(tour: SourceTour, guidebook: Guidebook) {
  const { parking, photo, trackAltitudesM, ...fields } = tour;
  return {
    ...fields,
    teaser: written(tour.teaser, guidebook),
    description: written(tour.description, guidebook),
    ascentText: written(tour.ascentText, guidebook),
    descentText: written(tour.descentText, guidebook),
    parkingId: parking.id,
    photoUrl: photo && `photos/${path.basename(photo.path).normalize('NFC')}`,
    photoCredit: photo?.credit ?? null,
    notices: guidebook.notices
      .filter(({ tourIds }) => tourIds.includes(tour.id))
      .map(({ tourIds, text, ...notice }) => ({ ...notice, text: written(text, guidebook) })),
  };
}
