import { scratchFolders } from '@testing/scratchFolders';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { runInWorkers } from './workers';

const file = path.join(scratchFolders()(), 'scalingWorker.ts');
writeFileSync(
  file,
  `export const startWorker = (factor: number) => (task: number) => {
    if (task < 0) throw new Error('negative');
    return task * factor;
  };`,
);

test('results come in the order of their tasks, with progress after each', async () => {
  const onProgress = jest.fn();
  expect(await runInWorkers({ file, shared: 10, tasks: [2, 1], onProgress })).toEqual([20, 10]);
  expect(onProgress.mock.calls.map((call) => call.join('/'))).toEqual(['0/2', '1/2', '2/2']);
});

test('a task that fails rejects the run', async () => {
  await expect(runInWorkers({ file, shared: 1, tasks: [-1] })).rejects.toMatchObject({
    message: 'negative',
  });
});
