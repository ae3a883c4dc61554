import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { unzipSync } from 'fflate';
import { archivePath, contentPaths } from '@core/content/contentFolder';
import { parseCatalogueManifest } from '@core/content/readers';
import { sha256 } from '../../../publisher/sha256';

export const servedManifest = (out: string) =>
  parseCatalogueManifest(readFileSync(path.join(out, contentPaths.manifest), 'utf8'));

export const archiveFileAt = (out: string, address: string): string =>
  path.join(out, archivePath(address)!);

/** An archive's entries as any zip program sees them, without the help of our index. */
export const unzippedAt = (out: string, address: string) =>
  unzipSync(readFileSync(archiveFileAt(out, address)));

/** The hash of every file below a folder, by its path. */
export const fileHashesIn = (folder: string): Record<string, string> =>
  Object.fromEntries(
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((name) => statSync(path.join(folder, name)).isFile())
      .map((name) => [
        name.replaceAll(path.sep, '/'),
        sha256(readFileSync(path.join(folder, name))),
      ]),
  );
