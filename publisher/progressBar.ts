import { Presets, SingleBar } from 'cli-progress';

export type OutputStream = NodeJS.WritableStream & { isTTY?: boolean };

interface ProgressBar {
  show(step: string, done: number, total: number): void;
  hide(): void;
}

const LOG_LINE_EVERY_MS = 3000;

/** A bar on a terminal; in a pipe or a log, a line now and then, so that short work stays silent. */
export const progressBarOn = (stream: OutputStream): ProgressBar =>
  stream.isTTY ? redrawnBar(stream) : loggedLines(stream);

function redrawnBar(stream: OutputStream): ProgressBar {
  const format = '{bar} {percentage}%  {step}';
  const options = { stream, format, barsize: 24, clearOnComplete: true, linewrap: true };
  const bar = new SingleBar(options, Presets.shades_classic);
  return {
    show(step, done, total) {
      if (!bar.isActive) bar.start(total, done, { step });
      bar.setTotal(total);
      bar.update(done, { step });
    },
    hide: () => bar.stop(),
  };
}

function loggedLines(stream: OutputStream): ProgressBar {
  let lastLineAt = performance.now();
  return {
    show(step, done, total) {
      if (performance.now() - lastLineAt < LOG_LINE_EVERY_MS) return;
      lastLineAt = performance.now();
      stream.write(`${step}: ${done}/${total}\n`);
    },
    hide() {},
  };
}
