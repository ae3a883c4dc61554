import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Piscina } from 'piscina';

/** Each thread holds its own copy of the libraries, so more than this costs more than it gains. */
const MOST_THREADS = 6;

/** What a worker's file exports as `startWorker`. It runs once in each thread. */
export type StartWorker<Shared, Task, Result> = (
  shared: Shared,
) => (task: Task) => Result | Promise<Result>;

interface Job<Shared, Task> {
  /** The worker's TypeScript file, from `require.resolve`. */
  file: string;
  /** Copied once to each thread, except for SharedArrayBuffers. */
  shared: Shared;
  tasks: Task[];
  /** More than one lets a thread work on while sharp encodes. Tasks then share no buffer. */
  tasksAtOnce?: number;
  onProgress?: (done: number, total: number) => void;
}

/** Runs tasks on all cores and gives their results in the tasks' order. */
export async function runInWorkers<Shared, Task, Result>(
  job: Job<Shared, Task>,
): Promise<Result[]> {
  const { file, shared, tasks, tasksAtOnce = 1, onProgress } = job;
  if (tasks.length === 0) return [];
  const threads = Math.min(availableParallelism(), MOST_THREADS, tasks.length);
  const pool = new Piscina<Task, Result>({
    filename: require.resolve('./workerEntry.js'),
    workerData: { file, shared },
    env: { ...process.env, TSX_TSCONFIG_PATH: path.join(__dirname, '..', 'tsconfig.json') },
    execArgv: [],
    minThreads: threads,
    maxThreads: threads,
    concurrentTasksPerWorker: tasksAtOnce,
  });
  let done = 0;
  onProgress?.(done, tasks.length);
  try {
    return await Promise.all(
      tasks.map(async (task) => {
        const result = await pool.run(task);
        onProgress?.(++done, tasks.length);
        return result;
      }),
    );
  } finally {
    await pool.destroy();
  }
}
