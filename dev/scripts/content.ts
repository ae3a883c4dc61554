import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { codeFingerprint } from '../../publisher/cache/fingerprints';
import { GuideError } from '../../publisher/problem';
import { publishGuidebook } from '../../publisher/release/publishGuidebook';
import { processTerminal } from '../../publisher/terminal';
import { writeSampleEdition } from '../sample/writeSampleEdition';
import { cachePath } from './projectPaths';

export const terminal = processTerminal('en');

/** The folder that GUIDEBOOK names in place of the sample edition, if any. */
export const ownGuidebook = process.env.GUIDEBOOK && terminal.pathOf(process.env.GUIDEBOOK);

/** The sample edition's guidebook folder. It is generated anew only when its generator changes. */
export async function sampleGuidebook(): Promise<string> {
  const generator = await codeFingerprint(require.resolve('../sample/writeSampleEdition'));
  const folder = cachePath('sample', generator.slice(0, 12));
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
