import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import type { Language } from '@core/content/language';
import { runGuide } from '../../../publisher/program';
import { openTerminal } from '../../../publisher/terminal';

/** Runs what follows `npm run guide --`, as typed in a folder. */
export async function guide(
  folder: string,
  commandLine: string,
  { language = 'en', isTTY = false }: { language?: Language; isTTY?: boolean } = {},
) {
  const [stdout, stderr] = [new PassThrough(), Object.assign(new PassThrough(), { isTTY })];
  const terminal = openTerminal({ language, folder, stdout, stderr });
  await runGuide(commandLine.split(' '), terminal);
  return {
    exitCode: terminal.exitCode,
    stdout: await text(stdout.end()),
    stderr: await text(stderr.end()),
  };
}
