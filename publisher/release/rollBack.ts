import type { CatalogueManifest } from '@core/content/manifest';
import type { Notice } from '@core/content/notice';
import { GuideError } from '../problem';
import { addVersion, type ReleaseOptions } from './addVersion';
import { withFolderLock } from './folderLock';
import { readPublished, type Version } from './history';
import { loadArchives } from './storedArchives';

interface RollbackOptions extends ReleaseOptions {
  /** By default one step back, and after a rollback one step further. */
  to?: number;
}

/** Serves an earlier version's content again under a higher number, as phones only move forward. */
export async function rollBack(options: RollbackOptions) {
  const { out, to } = options;
  await readPublished(out);
  return withFolderLock(options, async () => {
    const { history, current, earlier } = await readPublished(out);
    const target = earlier.find(({ version }) =>
      to === undefined ? version < originOf(current) : version === to,
    );
    if (!target) throw noSuchVersion(to, earlier);

    const { free, pro, map } = await loadArchives(out, target);
    if (!free || !pro || (target.mapContentUrl && !map)) {
      throw new GuideError({
        de: `Ein Archiv von Version ${target.version} fehlt oder ist beschädigt.`,
        en: `An archive of version ${target.version} is missing or damaged.`,
      });
    }
    const { tourIds, region } = target;
    const draft = {
      tourIds,
      region,
      notices: noticesAfter(current, target),
      archives: { free, pro, map },
      restores: originOf(target),
    };
    const base = { history, stored: await loadArchives(out, current) };
    return { ...(await addVersion(draft, base, options)), restoredVersion: target.version };
  });
}

const originOf = ({ version, restores }: Version): number => restores ?? version;

/** A closed road stays closed. A tour that comes back brings the notices that it had. */
function noticesAfter(current: CatalogueManifest, target: CatalogueManifest): Notice[] {
  const currentIds = new Set(current.tourIds);
  const returning = target.tourIds.filter((id) => !currentIds.has(id));
  return [...concerning(target.tourIds, current.notices), ...concerning(returning, target.notices)];
}

function concerning(tourIds: string[], notices: Notice[]): Notice[] {
  const wanted = new Set(tourIds);
  return notices
    .map((notice) => ({ ...notice, tourIds: notice.tourIds.filter((id) => wanted.has(id)) }))
    .filter((notice) => notice.tourIds.length > 0);
}

function noSuchVersion(wanted: number | undefined, earlier: CatalogueManifest[]): GuideError {
  const choices = earlier.map(({ version }) => version).join(', ');
  const { de, en } =
    wanted === undefined || !choices
      ? { de: 'Es gibt keinen früheren Stand.', en: 'There is no earlier version to go back to.' }
      : {
          de: `${wanted} ist keine der früheren Versionen.`,
          en: `${wanted} is not one of the earlier versions.`,
        };
  return new GuideError({
    de: choices ? `${de} Mit --to wählbar sind: ${choices}.` : de,
    en: choices ? `${en} With --to you can choose: ${choices}.` : en,
  });
}
