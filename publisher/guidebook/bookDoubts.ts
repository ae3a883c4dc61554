import type { SourceTour } from './guidebook';
import type { TourRow } from './layouts';
import { plainSpelling } from './spelling';

export interface TourInRow {
  tour: SourceTour;
  row: TourRow;
}

/** A copied row keeps its track, and a neighbouring summit's line passes every other check. */
export function warnOfSharedLines(tours: TourInRow[]): void {
  const firstByLine = new Map<string, TourInRow>();
  for (const { tour, row } of tours) {
    const line = tour.ascentLine.join();
    const first = firstByLine.get(line) ?? { tour, row };
    firstByLine.set(line, first);
    if (plainSpelling(first.tour.summit) === plainSpelling(tour.summit)) continue;
    row.at('track').warn({
      de: `Der Aufstieg ist dieselbe Linie wie in Zeile ${first.row.number}, wo er auf „${first.tour.summit}“ führt. Prüfe den Dateinamen.`,
      en: `The ascent is the same line as in row ${first.row.number}, where it leads to "${first.tour.summit}". Check the file name.`,
    });
  }
}

/** Said once: it may be true of every tour in a book. */
export function warnOfMissingHeights(tours: TourInRow[]): void {
  const flat = tours.filter(({ tour }) => !tour.trackAltitudesM);
  flat[0]?.row.at('track').warn({
    de: `Touren ohne Höhen im Track: ${flat.length}, zuerst diese. Ohne Höhenmodell bekommen sie kein Höhenprofil, und ob ihr Aufstieg am Gipfel endet, lässt sich nicht prüfen.`,
    en: `Tours with no heights in their track: ${flat.length}, this one first. Without an elevation model they get no profile, and it cannot be checked that their ascent ends at the summit.`,
  });
}
