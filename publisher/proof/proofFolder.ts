import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { contentPaths } from '@core/content/contentFolder';
import { namesIn } from '../files';
import { GuideError } from '../problem';
import { PROOF_FILES } from './pages';
import { proofStylesheet } from './stylesheet';

const PICTURE_FOLDERS = ['photos', 'maps'];

/** Clears out an earlier proof, so that no page of a deleted tour stays behind. */
export async function prepareProofFolder(out: string): Promise<void> {
  if (isPubliclyServed(out)) {
    throw new GuideError({
      de: `${out} liegt im öffentlichen Teil eines Inhaltsordners, und der Abzug enthält die Pro-Touren. Wähle einen anderen Ordner.`,
      en: `${out} is in the public part of a content folder, and a proof holds the Pro tours. Choose another folder.`,
    });
  }
  const names = (await namesIn(out)).filter((name) => !name.startsWith('.'));
  if (names.length > 0 && !names.includes(PROOF_FILES.styles)) {
    throw new GuideError({
      de: `${out} enthält andere Dateien. Wähle einen neuen oder leeren Ordner.`,
      en: `${out} holds other files. Choose a new or empty folder.`,
    });
  }
  for (const name of names) {
    const isOutdated = PICTURE_FOLDERS.includes(name) || /^tour-.*\.html$/.test(name);
    if (isOutdated) await rm(path.join(out, name), { recursive: true });
  }
  await mkdir(out, { recursive: true });
  // Written first, as it marks the folder as a proof's even if this run is cut short.
  await writeFile(path.join(out, PROOF_FILES.styles), await proofStylesheet());
  for (const name of PICTURE_FOLDERS) await mkdir(path.join(out, name));
}

function isPubliclyServed(folder: string): boolean {
  const parent = path.dirname(folder);
  if (parent === folder) return false;
  const manifest = path.join(parent, contentPaths.manifest);
  return (path.dirname(manifest) === folder && existsSync(manifest)) || isPubliclyServed(parent);
}
