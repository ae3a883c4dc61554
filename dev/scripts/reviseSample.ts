import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

const REMARKS = { description_de: 'Zuletzt überarbeitet:', description_en: 'Last revised:' };

/** Edits the first free tour and the first Pro tour, as a guide might between two versions. */
export async function reviseSample(folder: string): Promise<void> {
  const file = path.join(folder, 'tours.csv');
  const rows = parse<Record<string, string>>(await readFile(file), { columns: true });
  const time = new Date().toISOString().slice(0, 19).replace('T', ' ');
  for (const free of ['yes', 'no']) {
    const row = rows.find((candidate) => candidate.free === free)!;
    for (const [column, remark] of Object.entries(REMARKS)) {
      row[column] = `${row[column]!.split(remark)[0]!.trim()}\n\n${remark} ${time} UTC.`;
    }
  }
  await writeFile(file, stringify(rows, { header: true }));
}
