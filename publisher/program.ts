import { Command, CommanderError, Option } from 'commander';
import { LANGUAGES } from '@core/content/language';
import { checkCommand } from './commands/check';
import { initCommand } from './commands/init';
import { proofCommand } from './commands/proof';
import { pruneCommand } from './commands/prune';
import { publishCommand } from './commands/publish';
import { rollbackCommand } from './commands/rollback';
import { GuideError, type Words } from './problem';
import { systemFault } from './systemFault';
import type { Terminal } from './terminal';

const COMMANDS = [
  initCommand,
  checkCommand,
  proofCommand,
  publishCommand,
  rollbackCommand,
  pruneCommand,
];

const ABOUT: Words = {
  de: 'Prüft einen Skitourenführer und veröffentlicht ihn für die App Firnspur.',
  en: 'Checks a ski-touring guidebook and publishes it for the Firnspur app.',
};
const HELP: Words = { de: 'Zeigt diese Hilfe', en: 'Show this help' };
const LANGUAGE: Words = {
  de: 'Sprache der Meldungen; ohne Angabe die des Computers',
  en: "Language of the messages; by default the computer's",
};

/** Commander speaks only English. These are its headings and its complaints, by their codes. */
const GERMAN_HEADINGS: Record<string, string> = {
  'Usage:': 'Aufruf:',
  'Arguments:': 'Angaben:',
  'Options:': 'Optionen:',
  'Global Options:': 'Allgemeine Optionen:',
  'Commands:': 'Befehle:',
};
const GERMAN_MISUSE: Record<string, (name: string) => string> = {
  'commander.unknownCommand': (name) => `Den Befehl „${name}“ gibt es nicht.`,
  'commander.unknownOption': (name) => `Die Option „${name}“ gibt es nicht.`,
  'commander.missingArgument': (name) => `Die Angabe <${name}> fehlt.`,
  'commander.optionMissingArgument': (name) => `Nach „${name}“ fehlt der Wert.`,
  'commander.missingMandatoryOptionValue': (name) => `Die Option „${name}“ fehlt.`,
  'commander.invalidArgument': (name) => `Der Wert für „${name}“ ist ungültig.`,
  'commander.excessArguments': () =>
    'Zu viele Angaben. Ein Pfad mit Leerzeichen gehört in Anführungszeichen.',
};

/** Runs one command line. A fault that the user can mend is explained; any other is thrown. */
export async function runGuide(args: string[], terminal: Terminal) {
  const program = rootCommand(terminal);
  for (const make of COMMANDS) program.addCommand(make(terminal).copyInheritedSettings(program));
  try {
    await program.parseAsync(args, { from: 'user' });
  } catch (error) {
    if (error instanceof CommanderError && error.code.startsWith('commander.help')) {
      terminal.exitCode = error.exitCode;
      return;
    }
    const explanation = explain(error);
    if (!explanation) throw error;
    terminal.complain(explanation);
    terminal.exitCode = 1;
  } finally {
    terminal.endProgress();
  }
}

function rootCommand({ language, print }: Terminal): Command {
  const showHelp = (text: string) => print(text.trimEnd());
  return new Command('npm run guide --')
    .description(ABOUT[language])
    .addOption(new Option('--lang <de|en>', LANGUAGE[language]).choices(LANGUAGES))
    .helpOption('-h, --help', HELP[language])
    .helpCommand('help [command]', HELP[language])
    .configureHelp({
      showGlobalOptions: true,
      optionDescription: (option) => option.description,
      styleTitle: (heading) => (language === 'de' && GERMAN_HEADINGS[heading]) || heading,
    })
    .configureOutput({ writeOut: showHelp, writeErr: showHelp, outputError() {} })
    .exitOverride();
}

function explain(error: unknown): Words | undefined {
  if (error instanceof GuideError) return error.words;
  if (!(error instanceof CommanderError)) return systemFault(error);
  const name = /'(.*?)'/.exec(error.message)?.[1] ?? '';
  const german = GERMAN_MISUSE[error.code]?.(name) ?? error.message;
  return {
    de: `${german}\nHilfe: npm run guide -- --help`,
    en: `${error.message}\nFor help: npm run guide -- --help`,
  };
}
