import { checkCoverage } from '@core/content/coverage';
import { archiveIn } from '@core/content/manifest';
import { failureOf, SyncError, type SyncFailure } from '@core/sync/failure';
import { foldersNamedBy } from '@core/sync/installedEdition';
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

/**
 * Both archives swap together. The free one goes on alone where the receipt is refused, or where
 * the phone is at this version already. What stopped the Pro archive is then returned.
 */
async function installReadableTours(job: SyncJob): Promise<SyncFailure | null> {
  const installed = () => readRecord(job.depot.database, 'edition');
  const withPro = job.proClaim !== null && wantsArchive(job.selection, 'pro');
  // An empty phone has no version to mix with, and its list should not wait for the Pro archive.
  if (!withPro || !(await installed())) await installTours(job, { withPro: false });
  if (!withPro) return null;

  try {
    await installTours(job, { withPro });
    return null;
  } catch (error) {
    const failure = failureOf(error);
    const { version, publishedAt } = (await installed()) ?? {};
    const isCurrent = version === job.manifest.version && publishedAt === job.manifest.publishedAt;
    if (failure.kind === 'refused') await job.proClaim?.onVerdict('refused');
    else if (failure.kind !== 'server' || !isCurrent) throw error;
    await installTours(job, { withPro: false });
    return failure;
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
  const proFailure = await installReadableTours(job);
  await installMap(job);
  await sweepLeftovers(job.depot, proFailure ? foldersNamedBy(job.manifest) : []);
  if (proFailure) throw new SyncError(proFailure);
}
