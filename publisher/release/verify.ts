import { entryNames, tourPartOf } from '@core/content/archive';
import { checkCoverage } from '@core/content/coverage';
import type { CatalogueManifest } from '@core/content/manifest';
import {
  parseCard,
  parseContentFile,
  parseLandmarks,
  parseCatalogueManifest,
  parseTour,
} from '@core/content/readers';
import { mapInfoSchema } from '@core/map/mapInfo';
import { GuideError } from '../problem';
import { readEntryText, type ArchiveSet, type ZipArchive } from './zipArchive';

/** Runs the app's own readers, and words their refusal for the guide. */
export async function asTheAppReads<Result>(read: () => Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    const { message } = error as Error;
    throw new GuideError({
      de: `Nichts veröffentlicht, denn die App könnte diese Version nicht lesen: ${message}`,
      en: `Nothing was published, since the app could not read this version: ${message}`,
    });
  }
}

export const verifiedManifest = (draft: CatalogueManifest, { free, pro }: ArchiveSet) =>
  asTheAppReads(async () => {
    const manifest = parseCatalogueManifest(JSON.stringify(draft));
    checkCoverage(manifest, [...free.entries.values()], [...pro.entries.values()]);
    return manifest;
  });

export const verifyArchive = (archive: ZipArchive) =>
  asTheAppReads(async () => {
    for (const entry of archive.entries.values()) {
      if (entry.deflated)
        await parseEntry(archive, entry.name, await readEntryText(archive, entry));
    }
  });

async function parseEntry({ entries }: ZipArchive, name: string, text: string): Promise<void> {
  const part = tourPartOf(name)?.part;
  if (name === entryNames.places) await parseLandmarks(text);
  if (name === entryNames.mapInfo) parseContentFile(name, mapInfoSchema, text);
  if (part === 'card') parseCard(name, text);
  if (part === 'tour') {
    const { photo } = parseTour(name, text);
    if (photo && !entries.has(photo.entry)) throw new Error(`${photo.entry} is missing`);
  }
}
