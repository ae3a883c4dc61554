import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { GuideError } from '../../publisher/problem';
import { publishGuidebook } from '../../publisher/release/publishGuidebook';
import { processTerminal } from '../../publisher/terminal';
import { writeSampleEdition } from '../sample/writeSampleEdition';
import { cachePath, PROJECT_ROOT } from './projectPaths';

export const terminal = processTerminal('en');

async function generatorHash(): Promise<string> {
  const folder = path.join(PROJECT_ROOT, 'dev', 'sample');
  const hash = createHash('sha256');
  for (const name of (await readdir(folder, { recursive: true })).sort()) {
    if (name.endsWith('.ts')) hash.update(await readFile(path.join(folder, name)));
  }
  return hash.digest('hex').slice(0, 12);
}

/** The sample edition's guidebook folder. It is generated anew only when its generator changes. */
export async function sampleGuidebook(): Promise<string> {
  const folder = cachePath('sample', await generatorHash());
  if (!existsSync(folder)) {
    await rm(cachePath('sample'), { recursive: true, force: true });
    await writeSampleEdition(`${folder}-unfinished`, terminal.progress);
    await rename(`${folder}-unfinished`, folder);
  }
  return folder;
}

/** Publishes a guidebook and says what is served now. Rejects if the guidebook has errors. */
export async function publishInto(out: string, guidebook: string): Promise<string> {
  const { problems, release } = await publishGuidebook(guidebook, {
    out,
    allowRemovals: true,
    progress: terminal.progress,
  });
  terminal.endProgress();
  if (!release) {
    terminal.report(problems);
    throw new GuideError({ en: `${guidebook} has errors.`, de: `${guidebook} enthält Fehler.` });
  }
  const { version, tourIds } = release.manifest;
  return `Serving ${tourIds.length} tours, version ${version}${release.changes ? '' : ' (unchanged)'}.`;
}
