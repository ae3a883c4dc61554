import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { entryNames } from '@core/content/archive';
import { archivePath, contentPaths } from '@core/content/contentFolder';
import { parseCatalogueManifest } from '@core/content/readers';
import type { Tour } from '@core/content/tour';
import type { Edition } from '../../../publisher/release/edition';
import { sha256 } from '../../../publisher/sha256';

export const servedManifest = (out: string) =>
  parseCatalogueManifest(readFileSync(path.join(out, contentPaths.manifest), 'utf8'));

export const archiveFileAt = (out: string, address: string): string =>
  path.join(out, archivePath(address)!);

/** An archive's entries as any zip program sees them, without the help of our index. */
export const unzippedAt = (out: string, address: string) =>
  unzipSync(readFileSync(archiveFileAt(out, address)));

/** The edition that a content folder serves, read back from its archives. */
export function servedEdition(out: string): Edition {
  const { region, notices, tourIds, ...manifest } = servedManifest(out);
  const unzip = (url: string) => unzippedAt(out, url);
  const files = { ...unzip(manifest.freeContentUrl), ...unzip(manifest.proContentUrl) };
  const json = (name: string) => JSON.parse(strFromU8(files[name]!));
  const map = manifest.mapContentUrl === null ? null : unzip(manifest.mapContentUrl);
  return {
    region,
    notices,
    landmarks: json(entryNames.places),
    tours: tourIds.map((id) => {
      const tour: Tour = json(entryNames.tour(id));
      const photo = tour.photo ? files[tour.photo.entry] : undefined;
      return { tour, photo, summitRings: json(entryNames.card(id)).sketch.contours };
    }),
    map:
      map &&
      Object.entries(map)
        .filter(([name]) => name !== entryNames.index)
        .map(([name, bytes]) => ({ name, bytes })),
  };
}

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
