import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Language } from '@core/content/language';
import { GuideError } from '../problem';
import { starterFiles } from './starterFiles';

export async function writeStarterGuidebook(folder: string, language: Language): Promise<void> {
  await mkdir(folder, { recursive: true });
  if ((await readdir(folder)).some((name) => !name.startsWith('.'))) {
    throw new GuideError({
      de: `Der Ordner ${folder} ist nicht leer. Nenne einen neuen oder leeren Ordner.`,
      en: `The folder ${folder} is not empty. Name a new or empty folder.`,
    });
  }
  for (const subfolder of ['tracks', 'photos', 'terrain'])
    await mkdir(path.join(folder, subfolder));
  for (const [name, text] of Object.entries(starterFiles(language))) {
    await writeFile(path.join(folder, name), text, { flag: 'wx' });
  }
}
