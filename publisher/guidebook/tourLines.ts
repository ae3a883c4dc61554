import type { Bounds } from '@core/geo/coordinates';
import { codeFingerprint } from '../cache/fingerprints';
import { sha256 } from '../sha256';
import type { BookSource } from './bookSource';
import type { BookTerrain } from './guidebook';
import type { TourRow } from './layouts';
import { LIMITS } from './limits';
import { bytesOf } from './sourceFolder';
import type { LegClues } from './track/legs';
import type { TourLines } from './track/traceLines';

export interface LineSource extends BookSource {
  bounds: Bounds;
  terrain: BookTerrain | null;
}

/** A watch's recording is slow to read, so its lines are cached together with its problems. */
export async function readTourLines(
  row: TourRow,
  { folder, bounds, terrain, cache }: LineSource,
  clues: LegClues,
): Promise<TourLines | undefined> {
  const trackNamed = (name: string) => {
    const file = folder.named('tracks', name, LIMITS.trackMb);
    return { ...file, fingerprint: `${file.name} ${sha256(bytesOf(file))}` };
  };
  const main = row.required('track', trackNamed);
  const descent = row.optional('descent_track', trackNamed);
  const code = await codeFingerprint('guidebook/track/traceLines');
  const files = [main, descent, terrain].map((file) => file?.fingerprint);
  const { lines, problems } = await cache.resultOf([code, files, bounds, clues], async () => {
    const { traceLines } = await import('./track/traceLines');
    const ground = terrain && (await terrain.ground());
    return traceLines({ main, descent }, { bounds, ground }, clues);
  });
  row.at('track').repeat(problems.main);
  row.at('descent_track').repeat(problems.descent);
  return descent === undefined ? undefined : lines;
}
