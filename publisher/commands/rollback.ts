import { Command } from 'commander';
import { describeRelease } from '../release/describeRelease';
import type { Terminal } from '../terminal';
import { allowRemovalsOption, contentFolderOption, wholeNumberArgument } from './sharedOptions';

const ABOUT = {
  de: 'Veröffentlicht eine frühere Version erneut. Die aktuellen Hinweise bleiben',
  en: 'Publish an earlier version again. The current notices stay',
};
const TO = {
  de: 'Die gewünschte Version; ohne Angabe geht es jedes Mal einen Schritt weiter zurück',
  en: 'The version to return to; without it, each rollback goes one step further back',
};
const LIST = {
  de: 'Zeigt nur die vorhandenen Versionen',
  en: 'Only list the versions that are kept',
};

interface Options {
  out: string;
  to?: number;
  list?: boolean;
  allowRemovals?: boolean;
}

export const rollbackCommand = (terminal: Terminal) =>
  new Command('rollback')
    .description(ABOUT[terminal.language])
    .addOption(contentFolderOption(terminal.language))
    .option('--to <version>', TO[terminal.language], wholeNumberArgument)
    .option('--list', LIST[terminal.language])
    .addOption(allowRemovalsOption(terminal.language))
    .action((options: Options) => (options.list ? listVersions : restore)(terminal, options));

async function restore(terminal: Terminal, { out, to, allowRemovals }: Options) {
  const { rollBack } = await import('../release/rollBack');
  const { manifest, changes, restoredVersion } = await rollBack({
    out: terminal.pathOf(out),
    to,
    allowRemovals,
    progress: terminal.progress,
  });
  if (!changes) {
    return terminal.say({
      de: `Nichts zurückzunehmen: Touren und Karte von Version ${restoredVersion} sind schon die aktuellen, und Hinweise bleiben immer bestehen.\nEinen Hinweis aufheben: seine Zeile löschen und veröffentlichen. Weiter zurück: --list und --to.`,
      en: `Nothing to roll back: version ${restoredVersion} has the current tours and map, and notices always stay.\nTo lift a notice, delete its row and publish. To go further back, use --list and --to.`,
    });
  }
  terminal.say({
    de: `Version ${manifest.version} ist veröffentlicht: der Stand von Version ${restoredVersion} mit den aktuellen Hinweisen.`,
    en: `Published version ${manifest.version}: the content of version ${restoredVersion} with the current notices.`,
  });
  terminal.print(describeRelease(manifest, changes, terminal.language));
}

async function listVersions(terminal: Terminal, { out }: Options) {
  const { readPublished } = await import('../release/history');
  const { history, current } = await readPublished(terminal.pathOf(out));
  for (const { version, publishedAt, tourIds, notices, restores } of history.versions) {
    const when = (locale: string) =>
      new Date(publishedAt).toLocaleString(locale, { dateStyle: 'medium', timeStyle: 'short' });
    const isCurrent = version === current.version;
    terminal.say({
      de: `Version ${version}  ${when('de')}  Touren: ${tourIds.length}  Hinweise: ${notices.length}${restores ? `  Stand von Version ${restores}` : ''}${isCurrent ? '  (aktuell)' : ''}`,
      en: `Version ${version}  ${when('en-GB')}  tours: ${tourIds.length}  notices: ${notices.length}${restores ? `  content of version ${restores}` : ''}${isCurrent ? '  (current)' : ''}`,
    });
  }
}
