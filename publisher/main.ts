import { parseArgs } from 'node:util';
import { runGuide } from './program';
import { processTerminal } from './terminal';

const args = process.argv.slice(2);

// Help and complaints about the command line are translated too, so the language is read first.
const { values } = parseArgs({ args, options: { lang: { type: 'string' } }, strict: false });
const locale = String(values.lang ?? new Intl.DateTimeFormat().resolvedOptions().locale);

const terminal = processTerminal(locale.startsWith('de') ? 'de' : 'en');

void runGuide(args, terminal).then(() => {
  process.exitCode = terminal.exitCode;
});
