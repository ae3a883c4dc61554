import { parseArgs } from 'node:util';
import { checkCommand } from './commands/check';
import { initCommand } from './commands/init';
import { proofCommand } from './commands/proof';
import { pruneCommand } from './commands/prune';
import { publishCommand } from './commands/publish';
import { rollbackCommand } from './commands/rollback';
import { runGuide } from './program';
import { openTerminal } from './terminal';

const args = process.argv.slice(2);

// Help and complaints about the command line are translated too, so the language is read first.
const { values } = parseArgs({ args, options: { lang: { type: 'string' } }, strict: false });
const locale = String(values.lang ?? new Intl.DateTimeFormat().resolvedOptions().locale);

const terminal = openTerminal({
  language: locale.startsWith('de') ? 'de' : 'en',
  // npm runs scripts in the project's root, and notes where the user really stood.
  folder: process.env.INIT_CWD ?? process.cwd(),
  stdout: process.stdout,
  stderr: process.stderr,
});

const commands = [
  initCommand,
  checkCommand,
  proofCommand,
  publishCommand,
  rollbackCommand,
  pruneCommand,
];

void runGuide(commands, args, terminal).then(() => {
  process.exitCode = terminal.exitCode;
});
