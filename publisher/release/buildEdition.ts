import type { Guidebook, SourceTour } from '../guidebook/guidebook';
import { preparePhoto } from '../guidebook/photo';
import { buildMapEntries } from '../map/buildMapEntries';
import type { ReportProgress } from '../progress';
import { openGround } from '../terrain/openGround';
import {
  shapeOf,
  terrainFactsOf,
  UNKNOWN_GROUND,
  wholeTour,
  type TourPicture,
} from '../tours/wholeTour';
import { drawWinterViews, viewInputs } from '../view/drawWinterViews';
import type { Edition } from './edition';
import { codeFingerprint, hashOfFile, terrainFingerprint } from './fingerprints';
import type { ResultCache } from './resultCache';

export interface Workshop {
  guidebook: Guidebook;
  terrainKey: unknown;
  cache: ResultCache;
  progress: ReportProgress;
}

const MEASURING = { de: 'Profile und Steilheit berechnen', en: 'Measuring profiles and steepness' };
const RESIZING = { de: 'Fotos verkleinern', en: 'Resizing photos' };
const PHOTOS_AT_ONCE = 4;

export async function openWorkshop(
  guidebook: Guidebook,
  cache: ResultCache,
  progress: ReportProgress,
) {
  const terrainKey = guidebook.terrain && (await terrainFingerprint(guidebook.terrain));
  return { guidebook, terrainKey, cache, progress };
}

/** Adds all that is computed or drawn to what the guide wrote. */
export async function buildEdition(workshop: Workshop): Promise<Edition> {
  const { region, notices, landmarks } = workshop.guidebook;
  const tours = await buildTours(workshop);
  return { region, notices, landmarks, tours, map: await regionMap(workshop) };
}

export async function buildTours(workshop: Workshop): Promise<Edition['tours']> {
  const facts = await terrainFacts(workshop);
  const pictures = new Map([...(await photos(workshop)), ...(await drawnViews(workshop))]);
  return workshop.guidebook.tours.map((tour) =>
    wholeTour(tour, facts.get(tour)!, pictures.get(tour)),
  );
}

async function terrainFacts({
  guidebook: { tours, terrain },
  terrainKey,
  cache,
  progress,
}: Workshop) {
  const code = await codeFingerprint('tours/wholeTour');
  const inputsOf = (tour: SourceTour) => [code, terrainKey, shapeOf(tour)];
  return cache.resultsFor(tours, inputsOf, async (missing) => {
    const ground = terrain ? await openGround(terrain.models) : UNKNOWN_GROUND;
    return missing.map((tour, done) => {
      progress(MEASURING, done, missing.length);
      return terrainFactsOf(shapeOf(tour), ground);
    });
  });
}

async function photos({ guidebook, cache, progress }: Workshop) {
  const code = await codeFingerprint('guidebook/photo');
  const tours = guidebook.tours.filter(({ photo }) => photo);
  const inputsOf = async ({ photo }: SourceTour) => [code, await hashOfFile(photo!.path)];
  return cache.resultsFor(tours, inputsOf, async (missing) => {
    const prepared: TourPicture[] = [];
    while (prepared.length < missing.length) {
      progress(RESIZING, prepared.length, missing.length);
      const batch = missing.slice(prepared.length, prepared.length + PHOTOS_AT_ONCE);
      prepared.push(...(await Promise.all(batch.map(({ photo }) => preparePhoto(photo!.path)))));
    }
    return prepared;
  });
}

async function drawnViews({
  guidebook: { tours, terrain },
  terrainKey,
  cache,
  progress,
}: Workshop) {
  if (!terrain) return [];
  const code = await codeFingerprint('view/drawWinterViews');
  return cache.resultsFor(
    tours.filter(({ photo }) => !photo),
    (tour) => [code, terrainKey, viewInputs(tour)],
    (missing): Promise<TourPicture[]> => drawWinterViews(terrain, missing, progress),
  );
}

async function regionMap({ guidebook, terrainKey, cache, progress }: Workshop) {
  const { terrain, landmarks, region } = guidebook;
  if (!terrain) return null;
  const code = await codeFingerprint('map/buildMapEntries');
  const maps = await cache.resultsFor(
    [region.bounds],
    (bounds) => [code, terrainKey, bounds, landmarks],
    async () => [await buildMapEntries({ terrain, bounds: region.bounds, landmarks }, progress)],
  );
  return maps.get(region.bounds)!;
}
