import { statSync } from 'node:fs';
import path from 'node:path';

type Environment = Record<string, string | undefined>;

/** Reads CONTENT_DIR, HOST and PORT. Throws an error that names the variable at fault. */
export function serverSettings(environment: Environment) {
  const { CONTENT_DIR, HOST, PORT, INIT_CWD } = environment;
  if (!CONTENT_DIR) {
    throw new Error('Set CONTENT_DIR to the folder that "guide publish --out" writes to.');
  }
  // npm runs scripts in the project's root, and notes where the user really stood.
  const contentDir = path.resolve(INIT_CWD ?? '', CONTENT_DIR);
  if (!statSync(contentDir, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`CONTENT_DIR is not a folder: ${contentDir}`);
  }
  const port = Number(PORT || 8080);
  if (!Number.isInteger(port) || port < 0 || port > 65_535) {
    throw new Error(`PORT must be a number from 0 to 65535, not "${PORT}".`);
  }
  return { contentDir, host: HOST || '127.0.0.1', port };
}
