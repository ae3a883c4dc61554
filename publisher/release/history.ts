import path from 'node:path';
import { contentPaths } from '@core/content/contentFolder';
import type { CatalogueManifest } from '@core/content/manifest';
import { parseCatalogueManifest } from '@core/content/readers';
import type { SyncError } from '@core/sync/failure';
import { namesIn, readIfPresent, replaceFile } from '../files';
import { GuideError } from '../problem';

export interface Version extends CatalogueManifest {
  /** Of a rollback: the version that first had this content. The app has no use for it. */
  restores?: number;
}

export interface VersionHistory {
  /** Newest first. The first is the one that phones have been given. */
  versions: Version[];
  /** The text of the served manifest, whatever state it is in. */
  servedText: string | undefined;
}

export const versionFile = (out: string, version: number): string =>
  path.join(out, contentPaths.versions, `${version}.json`);

const servedFile = (out: string) => path.join(out, contentPaths.manifest);
const textOf = async (file: string) => (await readIfPresent(file))?.toString();

function manifestOrNone(text = ''): Version[] {
  try {
    return [{ ...parseCatalogueManifest(text), restores: JSON.parse(text).restores }];
  } catch (error) {
    if ((error as SyncError).failure.kind !== 'appTooOld') return [];
    throw new GuideError({
      de: 'Der Inhaltsordner stammt von einer neueren Fassung dieses Programms. Aktualisiere es.',
      en: 'The content folder was written by a newer release of this tool. Update the tool.',
    });
  }
}

/** If the served manifest is lost, its copy stands in, so that version numbers never start again. */
export async function readHistory(out: string): Promise<VersionHistory> {
  const servedText = await textOf(servedFile(out));
  const versions = manifestOrNone(servedText);
  // A copy above the served version is from a run that was killed before it could serve it.
  const served = versions[0]?.version ?? Infinity;
  for (const name of await namesIn(path.join(out, contentPaths.versions))) {
    const version = Number(path.basename(name, '.json'));
    if (version < served) versions.push(...manifestOrNone(await textOf(versionFile(out, version))));
  }
  if (servedText !== undefined && versions.length === 0) {
    throw new GuideError({
      de: `${servedFile(out)} ist beschädigt. Stell den Inhaltsordner aus einer Sicherung wieder her.`,
      en: `${servedFile(out)} is damaged. Restore the content folder from a backup.`,
    });
  }
  return { versions: versions.sort((one, other) => other.version - one.version), servedText };
}

/** For the commands that make no sense before a first publish. */
export async function readPublished(out: string) {
  const history = await readHistory(out);
  const [current, ...earlier] = history.versions;
  if (current) return { history, current, earlier };
  throw new GuideError({
    de: `In ${out} wurde noch nichts veröffentlicht.`,
    en: `Nothing has been published in ${out}.`,
  });
}

/** The step that makes a version public. Everything that it names must be on disk by now. */
export async function serveManifest(out: string, manifest: Version, base: VersionHistory) {
  const text = JSON.stringify(manifest);
  if (text === base.servedText) return;
  if ((await textOf(servedFile(out))) !== base.servedText) {
    throw new GuideError({
      de: 'Ein anderer Lauf hat inzwischen veröffentlicht. Versuch es erneut.',
      en: 'Another run has published in the meantime. Try again.',
    });
  }
  await replaceFile(versionFile(out, manifest.version), text);
  await replaceFile(servedFile(out), text);
}
