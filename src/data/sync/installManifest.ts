import { checkCoverage } from '@core/content/coverage';
import { archiveIn } from '@core/content/manifest';
import { failureOf, SyncError } from '@core/sync/failure';
import { wantsArchive } from '@core/sync/selection';
import { readMapInfoIn } from '../content/archiveFiles';
import { sweepLeftovers } from '../content/sweep';
import { readRecord } from '../database/records';
import { planArchive, stageArchives } from './staging';
import { swapIn } from './swapIn';
import type { SyncJob } from './syncJob';

async function installTours(job: SyncJob, { withPro }: { withPro: boolean }): Promise<void> {
  const free = await planArchive(job, archiveIn(job.manifest, 'free')!);
  const pro = withPro ? await planArchive(job, archiveIn(job.manifest, 'pro')!) : null;
  await job.depot.giveWay();
  checkCoverage(job.manifest, free.index, pro?.index ?? null);

  const plans = pro ? [free, pro] : [free];
  await stageArchives(job, 'tours', plans);
  await swapIn(job, plans);
}

/** Both archives swap together. Where the receipt is refused, the free one advances alone. */
async function installReadableTours(job: SyncJob): Promise<{ wasRefused: boolean }> {
  const withPro = job.proClaim !== null && wantsArchive(job.selection, 'pro');
  // An empty phone has no version to mix with, and its list should not wait for the Pro archive.
  const isEmpty = (await readRecord(job.depot.database, 'edition')) === null;
  if (withPro && isEmpty) await installTours(job, { withPro: false });

  try {
    await installTours(job, { withPro });
    return { wasRefused: false };
  } catch (error) {
    if (failureOf(error).kind !== 'refused') throw error;
    await job.proClaim?.onVerdict('refused');
    await installTours(job, { withPro: false });
    return { wasRefused: true };
  }
}

async function installMap(job: SyncJob): Promise<void> {
  const archive = archiveIn(job.manifest, 'map');
  if (!archive || !wantsArchive(job.selection, 'map')) return;
  const plan = await planArchive(job, archive);
  await stageArchives(job, 'map', [plan]);
  // Throws for a map that the app could not draw.
  await readMapInfoIn(job.depot, plan.folder);
  await swapIn(job, [plan]);
}

/** A first install, an update, a resumed download and a repair are all this one procedure. */
export async function installManifest(job: SyncJob): Promise<void> {
  const { wasRefused } = await installReadableTours(job);
  await installMap(job);
  await sweepLeftovers(job.depot);
  if (wasRefused) throw new SyncError({ kind: 'refused' });
}
