import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Language } from '@core/content/language';
import type { Tour } from '@core/content/tour';
import { codeFingerprint } from '../cache/fingerprints';
import { ResultCache } from '../cache/resultCache';
import { readGuidebook } from '../guidebook/readGuidebook';
import { isError, type Problem } from '../problem';
import type { ReportProgress } from '../progress';
import { loadedBytes } from '../release/edition';
import { buildTours, type Workshop } from '../tours/buildTours';
import { baseMapPainter } from './baseMap';
import { bookPage, indexPage, PROOF_FILES, tourFile, tourPage } from './pages';
import { prepareProofFolder } from './proofFolder';
import { mapFrameOf } from './tourMap';
import { baseMapFile, tourSheet } from './tourSheet';

interface ProofOptions {
  out: string;
  language: Language;
  progress: ReportProgress;
}

const DRAWING_MAPS = { de: 'Tourenkarten zeichnen', en: "Drawing the tours' maps" };

/** Errors do not stop a proof, which is there to find them. The index is null if nothing reads. */
export async function writeProof(
  folder: string,
  { out, language, progress }: ProofOptions,
): Promise<{ problems: Problem[]; index: string | null }> {
  const cache = new ResultCache(path.join(out, '.cache'));
  const { guidebook, problems } = await readGuidebook(folder, progress, cache);
  if (!guidebook) return { problems, index: null };
  await prepareProofFolder(out);
  await cache.startSaving();
  const write = (name: string, data: string | Uint8Array) => writeFile(path.join(out, name), data);

  const workshop = { guidebook, cache, progress };
  const built = await buildTours(workshop);
  const proof = { guidebook, tours: built.map(({ tour }) => tour), problems, language };
  for (const { tour, photo } of built)
    if (tour.photo && photo) await write(tour.photo.entry, await loadedBytes(photo));
  for (const [tour, map] of await baseMaps(proof.tours, workshop))
    await write(baseMapFile(tour), map);

  const sheets = proof.tours.map((tour) => tourSheet(tour, proof));
  for (const [at, tour] of proof.tours.entries())
    await write(tourFile(tour), tourPage(proof, at, sheets[at]!));
  await write(PROOF_FILES.book, bookPage(proof, sheets));
  await write(PROOF_FILES.index, indexPage(proof));
  // A tour that an error kept out will want its picture again once it is fixed.
  if (!problems.some(isError)) await cache.sweep();
  return { problems, index: path.join(out, PROOF_FILES.index) };
}

async function baseMaps(tours: Tour[], { guidebook: { terrain }, cache, progress }: Workshop) {
  if (!terrain) return [];
  const code = await codeFingerprint('proof/baseMap');
  const inputsOf = (tour: Tour) => [code, terrain.fingerprint, mapFrameOf(tour)];
  return cache.resultsFor(tours, inputsOf, async (missing) => {
    const paint = await baseMapPainter(terrain);
    const maps: string[] = [];
    for (const tour of missing) {
      progress(DRAWING_MAPS, maps.length, missing.length);
      maps.push(await paint(mapFrameOf(tour)));
    }
    return maps;
  });
}
