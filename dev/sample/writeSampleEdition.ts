import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ReportProgress } from '../../publisher/progress';
import { compileBook } from './book/chapters';
import { bookFiles } from './files/bookFiles';
import { elevationTiff } from './files/elevationTiff';
import { mapLayerFiles } from './files/mapLayers';
import { placedAround } from './files/placement';
import { BACKDROP_MODEL, GROUND_MODEL, settingsFile } from './files/settings';
import { backdropAround } from './land/backdrop';
import { growForest } from './land/forest';
import { shapeMassif } from './land/massif';
import { settleMassif } from './places/places';
import { findRoutes } from './routes/routes';

const STEP = { de: 'Beispielgebirge erfinden', en: 'Inventing the sample mountains' };
const STAGES = 4;

/** Invents a massif and its ski tours, always the same, and writes them as a guidebook folder. */
export async function writeSampleEdition(folder: string, progress: ReportProgress): Promise<void> {
  progress(STEP, 0, STAGES);
  const massif = shapeMassif();
  const { heights } = massif;

  progress(STEP, 1, STAGES);
  const places = settleMassif(massif);
  const forest = growForest(massif, [...places.settlements, ...places.pastures]);
  const country = { heights, forest, places };

  progress(STEP, 2, STAGES);
  const network = findRoutes(massif, places, forest);
  const book = compileBook(network.routes, country);

  progress(STEP, 3, STAGES);
  const place = placedAround(book.home.parking);
  await writeAll(folder, {
    ...bookFiles(book, heights, place),
    ...mapLayerFiles(country, massif.streams, network, place),
    [`terrain/${GROUND_MODEL.file}`]: elevationTiff(heights, place),
    [`terrain/${BACKDROP_MODEL.file}`]: elevationTiff(backdropAround(massif.overview), place),
    'guidebook.json': settingsFile(book.home, heights, place),
  });
  progress(STEP, STAGES, STAGES);
}

async function writeAll(folder: string, files: Record<string, string | Uint8Array>): Promise<void> {
  for (const [name, content] of Object.entries(files)) {
    const file = path.join(folder, name);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, content);
  }
}
