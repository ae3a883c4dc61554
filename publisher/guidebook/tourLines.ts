import type { Bounds } from '@core/geo/coordinates';
import { codeFingerprint } from '../cache/fingerprints';
import type { ResultSource } from '../cache/resultCache';
import { sha256 } from '../release/sha256';
import type { BookTerrain } from './guidebook';
import type { RowOf, TOURS_LAYOUT } from './layouts';
import { LIMITS } from './limits';
import { bytesOf, type SourceFolder } from './sourceFolder';
import type { LegClues } from './track/legs';
import type { TourLines } from './track/traceLines';

export interface LineSource {
  folder: SourceFolder;
  bounds: Bounds;
  terrain: BookTerrain | null;
  cache: ResultSource;
}

export type ReadLines = (
  row: RowOf<typeof TOURS_LAYOUT>,
  clues: LegClues,
) => Promise<TourLines | undefined>;

/** A watch's recording is slow to read, so its lines are cached together with its problems. */
export async function lineReader(source: LineSource): Promise<ReadLines> {
  const { folder, bounds, terrain, cache } = source;
  const code = await codeFingerprint('guidebook/track/traceLines');
  const trackNamed = (name: string) => {
    const file = folder.named('tracks', name, LIMITS.trackMb);
    return { ...file, fingerprint: `${file.name} ${sha256(bytesOf(file))}` };
  };
  return async (row, clues) => {
    const main = row.required('track', trackNamed);
    const descent = row.optional('descent_track', trackNamed);
    const files = [main, descent, terrain].map((file) => file?.fingerprint);
    const { lines, problems } = await cache.resultOf([code, files, bounds, clues], async () => {
      const { traceLines } = await import('./track/traceLines');
      const ground = terrain && (await terrain.ground());
      return traceLines({ main, descent }, { bounds, ground }, clues);
    });
    row.at('track').repeat(problems.main);
    row.at('descent_track').repeat(problems.descent);
    return descent === undefined ? undefined : lines;
  };
}
