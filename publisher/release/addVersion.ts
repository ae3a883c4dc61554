import { ARCHIVE_KINDS } from '@core/content/archive';
import { CONTENT_SCHEMA, updateDatesIn, type CatalogueManifest } from '@core/content/manifest';
import { GuideError } from '../problem';
import type { ReportProgress } from '../progress';
import {
  changesBetween,
  tourLabels,
  type TourLabel,
  type VersionChanges,
  type VersionContents,
} from './changes';
import { serveManifest, type Version, type VersionHistory } from './history';
import { addressesIn, storeArchive, type StoredArchives } from './storedArchives';
import { verifiedManifest, verifyArchive } from './verify';
import { isNewArchive, type ArchiveSet } from './zipArchive';

export interface ReleaseOptions {
  /** The content folder. */
  out: string;
  /** Without this, a version that lacks a tour of the current one is refused. */
  allowRemovals?: boolean;
  /** The time of publishing, in milliseconds. */
  now?: number;
  progress?: ReportProgress;
}

export interface Release {
  /** The manifest that is served now. */
  manifest: CatalogueManifest;
  /** Null when nothing had changed, so that no version was made. */
  changes: VersionChanges | null;
}

interface Draft extends Pick<Version, 'tourIds' | 'region' | 'notices' | 'restores'> {
  archives: ArchiveSet;
}

interface Base {
  history: VersionHistory;
  /** The archives of its newest version. */
  stored: StoredArchives;
}

/** Checks a draft, and only then writes: first its archives, last its manifest. Needs the lock. */
export async function addVersion(
  draft: Draft,
  base: Base,
  options: ReleaseOptions,
): Promise<Release> {
  const { out, allowRemovals = false, now = Date.now() } = options;
  const before = await currentContents(base, draft);
  const tours = await tourLabels(draft.tourIds, draft.archives.free);
  const next = await verifiedManifest(manifestOf(draft, tours, before, now), draft.archives);
  const changes = changesBetween(before, { manifest: next, archives: draft.archives, tours });
  if (changes.removed.length > 0 && !allowRemovals) throw removalRefusal(changes.removed);

  const incoming = ARCHIVE_KINDS.flatMap((kind) => {
    const archive = draft.archives[kind];
    return archive && archive.address !== base.stored[kind]?.address ? [archive] : [];
  });
  for (const archive of incoming) await verifyArchive(archive);
  for (const archive of incoming.filter(isNewArchive)) await storeArchive(out, archive);

  const release =
    before.manifest && substanceOf(before.manifest) === substanceOf(next)
      ? { manifest: before.manifest, changes: null }
      : { manifest: { ...next, restores: draft.restores }, changes };
  await serveManifest(out, release.manifest, base.history);
  return release;
}

/** An archive whose file was lost is still known if the draft has made the same one again. */
async function currentContents({ history, stored }: Base, draft: Draft): Promise<VersionContents> {
  const [manifest] = history.versions;
  const archives = { ...stored };
  for (const kind of ARCHIVE_KINDS) {
    const remade = draft.archives[kind];
    if (manifest && remade && addressesIn(manifest).includes(remade.address))
      archives[kind] = remade;
  }
  return { manifest, archives, tours: await tourLabels(manifest?.tourIds ?? [], archives.free) };
}

function manifestOf(
  { tourIds, region, notices, archives: { free, pro, map } }: Draft,
  tours: Map<string, TourLabel>,
  before: VersionContents,
  now: number,
): CatalogueManifest {
  const publishedAt = new Date(now).toISOString();
  return {
    schema: CONTENT_SCHEMA,
    version: (before.manifest?.version ?? 0) + 1,
    publishedAt,
    tourIds,
    tourUpdates: tourUpdates([...tours.values()], before, publishedAt),
    freeContentUrl: free.address,
    proContentUrl: pro.address,
    mapContentUrl: map?.address ?? null,
    archives: { free: free.seal, pro: pro.seal, map: map?.seal ?? null },
    region,
    notices,
  };
}

/** A tour keeps its date for as long as it keeps its revision. */
function tourUpdates(tours: TourLabel[], before: VersionContents, publishedAt: string) {
  const earlierDates = before.manifest && updateDatesIn(before.manifest);
  const positionsByDate = new Map<string, number[]>();
  tours.forEach(({ id, revision }, at) => {
    const isUnchanged = before.tours.get(id)?.revision === revision;
    const date = (isUnchanged && earlierDates?.get(id)) || publishedAt;
    const positions = positionsByDate.get(date) ?? [];
    positionsByDate.set(date, positions);
    positions.push(at);
  });
  return Array.from(positionsByDate, ([updatedAt, positions]) => ({ updatedAt, positions }));
}

const substanceOf = (manifest: CatalogueManifest) =>
  JSON.stringify([addressesIn(manifest), manifest.region, manifest.notices]);

function removalRefusal(removed: TourLabel[]): GuideError {
  const list = removed.map(({ id, name }) => `  ${id} (${name})`).join('\n');
  return new GuideError({
    de: `Nichts veröffentlicht, denn diese Touren würden entfernt, auch aus allen Favoriten:\n${list}\nHast du nur eine id geändert, trag die alte wieder ein. Ist es so gewollt, häng --allow-removals an.`,
    en: `Nothing was published, since these tours would be removed, from everyone's favourites too:\n${list}\nIf only an id was changed, put the old one back. If you mean it, add --allow-removals.`,
  });
}
