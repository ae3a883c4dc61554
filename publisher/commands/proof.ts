import { pathToFileURL } from 'node:url';
import { Command } from 'commander';
import { GuideError, isError } from '../problem';
import type { Terminal } from '../terminal';
import { GUIDEBOOK_FOLDER } from './sharedOptions';

const ABOUT = {
  de: 'Schreibt Seiten zum Korrekturlesen und Drucken, eine für jede Tour',
  en: 'Write pages to proofread and print, one for each tour',
};
const OUT = {
  de: 'Ein neuer Ordner für die Seiten, oder der eines früheren Abzugs',
  en: 'A new folder for the pages, or that of an earlier proof',
};

export const proofCommand = (terminal: Terminal) =>
  new Command('proof')
    .description(ABOUT[terminal.language])
    .argument('<folder>', GUIDEBOOK_FOLDER[terminal.language])
    .requiredOption('--out <dir>', OUT[terminal.language])
    .action((folder: string, { out }: { out: string }) => proof(terminal, folder, out));

async function proof(terminal: Terminal, folder: string, out: string) {
  const { writeProof } = await import('../proof/writeProof');
  const { language, progress, pathOf } = terminal;
  const { problems, index } = await writeProof(pathOf(folder), {
    out: pathOf(out),
    language,
    progress,
  });
  terminal.report(problems);
  if (!index) {
    throw new GuideError({
      de: 'Kein Abzug geschrieben. Behebe zuerst die Fehler.',
      en: 'No proof was written. Fix the errors first.',
    });
  }
  const address = pathToFileURL(index);
  terminal.say({ de: `Öffne im Browser: ${address}`, en: `Open in a browser: ${address}` });
  if (problems.some(isError)) terminal.exitCode = 1;
}
