// Loaded here as well, because sharp must outlive the threads that use it.
import 'sharp';
import type { ReportProgress } from '../progress';
import type { TerrainSource } from '../terrain/ground';
import { openModels } from '../terrain/openGround';
import { runInWorkers } from '../workers';
import { drawCoverMask } from './coverMask';
import type { ViewInputs } from './subject';
import type { Landscape } from './viewWorker';

const DRAWING = { de: 'Winteransichten zeichnen', en: 'Drawing winter views' };

/** Each tour's mountain in winter, in perspective, with the route drawn in. */
export async function drawWinterViews(
  terrain: TerrainSource,
  tours: ViewInputs[],
  progress: ReportProgress,
): Promise<{ bytes: Uint8Array; extension: string }[]> {
  const pictures = await runInWorkers<Landscape, ViewInputs, Uint8Array>({
    file: require.resolve('./viewWorker'),
    shared: { models: await openModels(terrain.models), cover: await drawCoverMask(terrain.cover) },
    tasks: tours,
    onProgress: (done, total) => progress(DRAWING, done, total),
  });
  return pictures.map((bytes) => ({ bytes, extension: 'webp' }));
}
