import { codeFingerprint } from '../cache/fingerprints';
import { buildTours, type Workshop } from '../tours/buildTours';
import type { Edition } from './edition';

/** Adds all that is computed or drawn to what the guide wrote. */
export async function buildEdition(workshop: Workshop): Promise<Edition> {
  const { region, notices, landmarks } = workshop.guidebook;
  const tours = await buildTours(workshop);
  return { region, notices, landmarks, tours, map: await regionMap(workshop) };
}

async function regionMap({ guidebook, cache, progress }: Workshop) {
  const { terrain, landmarks, region } = guidebook;
  if (!terrain) return null;
  const code = await codeFingerprint('map/buildMapEntries');
  return cache.resultOf([code, terrain.fingerprint, region.bounds, landmarks], async () => {
    const { buildMapEntries } = await import('../map/buildMapEntries');
    return buildMapEntries({ terrain, bounds: region.bounds, landmarks }, progress);
  });
}
