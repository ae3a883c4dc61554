import path from 'node:path';
import type { Language } from '@core/content/language';
import { problemLine, type Problem, type Words } from './problem';
import type { ReportProgress } from './progress';
import { progressBarOn, type OutputStream } from './progressBar';

/** All that a command knows of the person who runs it. */
export interface Terminal {
  readonly language: Language;
  /** Commands set this to 1 when they could not do their job. */
  exitCode: number;
  /** A line on standard output, in the user's language or as it is. */
  say(words: Words): void;
  print(text: string): void;
  /** One line for each problem on standard output, errors last, where they catch the eye. */
  report(problems: Problem[]): void;
  /** A line on standard error. */
  complain(words: Words): void;
  progress: ReportProgress;
  endProgress(): void;
  /** The absolute form of a path that the user typed. */
  pathOf(typed: string): string;
}

interface Surroundings {
  language: Language;
  folder: string;
  stdout: OutputStream;
  stderr: OutputStream;
}

export function openTerminal({ language, folder, stdout, stderr }: Surroundings): Terminal {
  const bar = progressBarOn(stderr);
  const writeLine = (stream: OutputStream, text: string) => {
    bar.hide();
    stream.write(`${text}\n`);
  };
  return {
    language,
    exitCode: 0,
    say: (words) => writeLine(stdout, words[language]),
    print: (text) => writeLine(stdout, text),
    report(problems) {
      for (const wanted of ['warning', 'error']) {
        for (const problem of problems.filter(({ level }) => level === wanted)) {
          writeLine(stdout, problemLine(problem, language));
        }
      }
    },
    complain: (words) => writeLine(stderr, words[language]),
    progress: (step, done, total) => bar.show(step[language], done, total),
    endProgress: () => bar.hide(),
    pathOf: (typed) => path.resolve(folder, typed),
  };
}

export const processTerminal = (language: Language): Terminal =>
  openTerminal({
    language,
    // npm runs scripts in the project's root, and notes where the user really stood.
    folder: process.env.INIT_CWD ?? process.cwd(),
    stdout: process.stdout,
    stderr: process.stderr,
  });
