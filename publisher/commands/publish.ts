import { Command } from 'commander';
import { GuideError } from '../problem';
import { describeRelease } from '../release/describeRelease';
import type { Terminal } from '../terminal';
import { allowRemovalsOption, contentFolderOption, GUIDEBOOK_FOLDER } from './sharedOptions';

const ABOUT = {
  de: 'Prüft den Tourenführer und veröffentlicht ihn als neue Version',
  en: 'Check the guidebook and publish it as a new version',
};

interface Options {
  out: string;
  allowRemovals?: boolean;
}

export const publishCommand = (terminal: Terminal) =>
  new Command('publish')
    .description(ABOUT[terminal.language])
    .argument('<folder>', GUIDEBOOK_FOLDER[terminal.language])
    .addOption(contentFolderOption(terminal.language))
    .addOption(allowRemovalsOption(terminal.language))
    .action((folder: string, options: Options) => publish(terminal, folder, options));

async function publish(terminal: Terminal, folder: string, { out, allowRemovals }: Options) {
  const { publishGuidebook } = await import('../release/publishGuidebook');
  const { problems, release } = await publishGuidebook(terminal.pathOf(folder), {
    out: terminal.pathOf(out),
    allowRemovals,
    progress: terminal.progress,
  });
  terminal.report(problems);
  if (!release) {
    throw new GuideError({
      de: 'Nichts veröffentlicht. Behebe zuerst die Fehler.',
      en: 'Nothing was published. Fix the errors first.',
    });
  }
  const { manifest, changes } = release;
  if (!changes) {
    return terminal.say({
      de: `Nichts hat sich geändert. Version ${manifest.version} bleibt aktuell.`,
      en: `Nothing has changed. Version ${manifest.version} stays current.`,
    });
  }
  terminal.say({
    de: `Version ${manifest.version} ist veröffentlicht.`,
    en: `Published version ${manifest.version}.`,
  });
  terminal.print(describeRelease(manifest, changes, terminal.language));
}
