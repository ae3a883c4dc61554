import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sampleGuidebook } from './content';
import { cachePath } from './projectPaths';

const REMARKS = { description_de: 'Zuletzt überarbeitet:', description_en: 'Last revised:' };

/**
 * A copy of the sample edition with its first free tour and its first Pro tour edited, as a guide
 * might between two versions. Tests and screenshots use the original.
 */
export async function revisedSample(): Promise<{ folder: string; names: string[] }> {
  const folder = cachePath('revised-sample');
  await rm(folder, { recursive: true, force: true });
  await cp(await sampleGuidebook(), folder, { recursive: true });

  const file = path.join(folder, 'tours.csv');
  const rows = parse<Record<string, string>>(await readFile(file), { columns: true });
  const time = new Date().toISOString().slice(0, 19).replace('T', ' ');
  const revised = ['yes', 'no'].map((free) => rows.find((row) => row.free === free)!);
  for (const row of revised) {
    for (const [column, remark] of Object.entries(REMARKS)) {
      row[column] += `\n\n${remark} ${time} UTC.`;
    }
  }
  await writeFile(file, stringify(rows, { header: true }));
  return { folder, names: revised.map((row) => row.name!) };
}
