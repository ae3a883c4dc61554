import { Command } from 'commander';
import { checkReport } from '../guidebook/checkReport';
import type { Reading } from '../guidebook/readGuidebook';
import { isError, type Words } from '../problem';
import type { Terminal } from '../terminal';
import { GUIDEBOOK_FOLDER } from './sharedOptions';

const ABOUT: Words = {
  de: 'Prüft den Tourenführer und nennt alle Fehler und Warnungen. Ändert nichts',
  en: 'List every error and warning in the guidebook. Changes nothing',
};
const AS_JSON: Words = {
  de: 'Gibt Touren, Parkplätze und Meldungen als JSON aus',
  en: 'Print tours, parkings and problems as JSON',
};

export const checkCommand = (terminal: Terminal): Command =>
  new Command('check')
    .description(ABOUT[terminal.language])
    .argument('<folder>', GUIDEBOOK_FOLDER[terminal.language])
    .option('--json', AS_JSON[terminal.language])
    .action(async (folder: string, { json }: { json?: boolean }) => {
      const { readGuidebook } = await import('../guidebook/readGuidebook');
      const reading = await readGuidebook(terminal.pathOf(folder), terminal.progress);
      if (json) {
        terminal.print(JSON.stringify(checkReport(reading, terminal.language), null, 2));
      } else {
        terminal.report(reading.problems);
        terminal.say(verdictOn(reading));
      }
      if (reading.problems.some(isError)) terminal.exitCode = 1;
    });

function verdictOn({ guidebook, problems }: Reading): Words {
  const errors = problems.filter(isError).length;
  const warnings = problems.length - errors;
  if (!guidebook || errors > 0) {
    return {
      de: `Noch nicht bereit zum Veröffentlichen. Fehler: ${errors}, Warnungen: ${warnings}.`,
      en: `Not ready to publish. Errors: ${errors}, warnings: ${warnings}.`,
    };
  }
  const { tours, parkings, notices } = guidebook;
  const free = tours.filter(({ isFree }) => isFree).length;
  return {
    de: `Bereit zum Veröffentlichen. Touren: ${tours.length} (${free} gratis), Parkplätze: ${parkings.length}, Hinweise: ${notices.length}, Warnungen: ${warnings}.`,
    en: `Ready to publish. Tours: ${tours.length} (${free} free), parkings: ${parkings.length}, notices: ${notices.length}, warnings: ${warnings}.`,
  };
}
