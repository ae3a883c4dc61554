import path from 'node:path';
import { contentPaths } from '@core/content/contentFolder';
import { ResultCache } from '../cache/resultCache';
import { readGuidebook } from '../guidebook/readGuidebook';
import { isError, type Problem } from '../problem';
import { noProgress } from '../progress';
import type { Release, ReleaseOptions } from './addVersion';
import { buildEdition } from './buildEdition';
import { publishEdition } from './publishEdition';

/** With an error among the problems there is no release, and nothing has been written. */
export async function publishGuidebook(
  folder: string,
  options: ReleaseOptions,
): Promise<{ problems: Problem[]; release: Release | null }> {
  const { out, progress = noProgress } = options;
  const cache = new ResultCache(path.join(out, contentPaths.cache));
  const { guidebook, problems } = await readGuidebook(folder, progress, cache);
  if (!guidebook || problems.some(isError)) return { problems, release: null };

  await cache.startSaving();
  const edition = await buildEdition({ guidebook, cache, progress });
  const release = await publishEdition(edition, options);
  await cache.sweep();
  return { problems, release };
}
