import path from 'node:path';
import { inBatches } from '../inBatches';
import type { ReportProgress } from '../progress';
import { readCover } from '../terrain/cover';
import type { Guidebook } from './guidebook';
import { decodePhoto } from './photo';
import { readGuidebook, type Reading } from './readGuidebook';
import { Reporter } from './reporter';

const CHECKING_PHOTOS = { de: 'Fotos prüfen', en: 'Checking photos' };

/** Reads a guidebook, and also the large files that a publish opens only when they have changed. */
export async function checkGuidebook(folder: string, progress: ReportProgress): Promise<Reading> {
  const { guidebook, problems } = await readGuidebook(folder, progress);
  for (const [layer, file] of Object.entries(guidebook?.terrain?.cover ?? {})) {
    const report = new Reporter(problems, { file: `terrain/${layer}.geojson` });
    await report.attemptAsync(() => readCover(file));
  }
  const photos = photosOf(guidebook);
  const ofPhotos = await inBatches(photos, (photo, done) => {
    progress(CHECKING_PHOTOS, done, photos.length);
    return photoProblems(photo);
  });
  return { guidebook, problems: [...problems, ...ofPhotos.flat()] };
}

const photosOf = (guidebook: Guidebook | null) =>
  guidebook?.tours.flatMap(({ id, photo }) => (photo ? { tourId: id, file: photo.path } : [])) ??
  [];

async function photoProblems({ tourId, file }: { tourId: string; file: string }) {
  const problems: Reading['problems'] = [];
  const report = new Reporter(problems, { file: `photos/${path.basename(file)}`, tourId });
  await report.attemptAsync(() => decodePhoto(file));
  return problems;
}
