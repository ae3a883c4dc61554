import { codeFingerprint } from '../cache/fingerprints';
import { sha256 } from '../sha256';
import type { BookSource } from './bookSource';
import { oneLineFrom } from './cells/text';
import type { SourceTour } from './guidebook';
import type { TourRow } from './layouts';
import { LIMITS } from './limits';
import { bytesOf } from './sourceFolder';

export async function readTourPhoto(
  row: TourRow,
  { folder, cache }: BookSource,
): Promise<SourceTour['photo'] | undefined> {
  const file = row.optional('photo', (name) => folder.named('photos', name, LIMITS.photoMb));
  const credit = row.optional('photo_credit', oneLineFrom);
  if (!file) return file;
  return row.at('photo').attemptAsync(async () => {
    const fingerprint = `${await codeFingerprint('guidebook/photo')} ${sha256(bytesOf(file))}`;
    await cache.resultOf(['inspected', fingerprint], async () =>
      (await import('./photo')).inspectPhoto(file.path),
    );
    return credit === undefined ? undefined : { path: file.path, fingerprint, credit };
  });
}
