import { Command } from 'commander';
import { sizeInWords } from '../release/describeRelease';
import type { Terminal } from '../terminal';
import { contentFolderOption, wholeNumberArgument } from './sharedOptions';

const DEFAULT_KEEP = 5;

const ABOUT = {
  de: 'Löscht alte Versionen. Was in den letzten 24 Stunden aktuell war, bleibt für laufende Downloads',
  en: 'Delete old versions. Any that was current in the last 24 hours stays, for downloads under way',
};
const KEEP = {
  de: `Wie viele frühere Versionen für rollback bleiben; ohne Angabe ${DEFAULT_KEEP}`,
  en: `How many earlier versions stay for a rollback; by default ${DEFAULT_KEEP}`,
};

interface Options {
  out: string;
  keep: number;
}

export const pruneCommand = (terminal: Terminal) =>
  new Command('prune')
    .description(ABOUT[terminal.language])
    .addOption(contentFolderOption(terminal.language))
    .option('--keep <count>', KEEP[terminal.language], wholeNumberArgument, DEFAULT_KEEP)
    .action((options: Options) => prune(terminal, options));

async function prune(terminal: Terminal, { out, keep }: Options) {
  const { pruneVersions } = await import('../release/pruneVersions');
  const { kept, dropped, freedBytes } = await pruneVersions({
    out: terminal.pathOf(out),
    keep,
    progress: terminal.progress,
  });
  terminal.say({
    de: `Gelöschte Versionen: ${dropped.join(', ') || 'keine'}. Behalten: ${kept.join(', ')}. Frei geworden: ${sizeInWords(freedBytes, 'de')}.`,
    en: `Deleted versions: ${dropped.join(', ') || 'none'}. Kept: ${kept.join(', ')}. Freed: ${sizeInWords(freedBytes, 'en')}.`,
  });
}
