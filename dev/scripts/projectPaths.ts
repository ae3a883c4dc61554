import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** A place for what can be built again. */
export const cachePath = (...parts: string[]): string =>
  path.join(PROJECT_ROOT, '.cache', ...parts);
