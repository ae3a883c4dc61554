import { codeFingerprint } from '../cache/fingerprints';
import type { ResultCache } from '../cache/resultCache';
import type { Guidebook, SourceTour } from '../guidebook/guidebook';
import { inBatches } from '../inBatches';
import type { ReportProgress } from '../progress';
import type { EditionTour } from '../release/edition';
import { UNKNOWN_GROUND } from '../terrain/ground';
import type { ViewInputs } from '../view/subject';
import { shapeOf } from './tourShape';
import { wholeTour, type TourPicture } from './wholeTour';

/** Each step imports its tools only once it finds work: loading them all takes about a second. */
export interface Workshop {
  guidebook: Guidebook;
  cache: ResultCache;
  progress: ReportProgress;
}

const MEASURING = { de: 'Profile und Steilheit berechnen', en: 'Measuring profiles and steepness' };
const RESIZING = { de: 'Fotos verkleinern', en: 'Resizing photos' };

/** Adds all that is computed or drawn to the tours that the guide wrote. */
export async function buildTours(workshop: Workshop): Promise<EditionTour[]> {
  const facts = await terrainFacts(workshop);
  const pictures = new Map([...(await photos(workshop)), ...(await drawnViews(workshop))]);
  return workshop.guidebook.tours.map((tour) =>
    wholeTour(tour, facts.get(tour)!, pictures.get(tour)),
  );
}

const linesOf = ({ ascentLine, descentLine }: SourceTour): ViewInputs => ({
  ascentLine,
  descentLine,
});

async function terrainFacts({ guidebook, cache, progress }: Workshop) {
  const { tours, terrain, landmarks } = guidebook;
  const code = await codeFingerprint('tours/terrainFacts');
  const inputsOf = (tour: SourceTour) => [code, terrain?.fingerprint, shapeOf(tour, landmarks)];
  return cache.resultsFor(tours, inputsOf, async (missing) => {
    const { terrainFactsOf } = await import('./terrainFacts');
    const ground = terrain ? await terrain.ground() : UNKNOWN_GROUND;
    return missing.map((tour, done) => {
      progress(MEASURING, done, missing.length);
      return terrainFactsOf(shapeOf(tour, landmarks), ground);
    });
  });
}

/** They stay in the cache, and are loaded from it one at a time. */
async function photos({ guidebook, cache, progress }: Workshop) {
  const tours = guidebook.tours.filter(({ photo }) => photo);
  return inBatches(tours, async (tour, done): Promise<[SourceTour, TourPicture]> => {
    const { path, fingerprint } = tour.photo!;
    const prepared = () =>
      cache.resultOf(['prepared', fingerprint], async () => {
        progress(RESIZING, done, tours.length);
        return (await import('../guidebook/photo')).preparePhoto(path);
      });
    const { extension } = await prepared();
    return [tour, { extension, bytes: async () => (await prepared()).bytes }];
  });
}

async function drawnViews({ guidebook: { tours, terrain }, cache, progress }: Workshop) {
  if (!terrain) return [];
  const code = await codeFingerprint('view/drawWinterViews');
  return cache.resultsFor(
    tours.filter(({ photo }) => !photo),
    (tour) => [code, terrain.fingerprint, linesOf(tour)],
    async (missing): Promise<TourPicture[]> => {
      const { drawWinterViews } = await import('../view/drawWinterViews');
      return drawWinterViews(terrain, missing.map(linesOf), progress);
    },
  );
}
