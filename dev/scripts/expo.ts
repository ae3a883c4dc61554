import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { NO_SERVER } from '../../config/environment';
import { PROJECT_ROOT } from './projectPaths';

/** Expo's tools would otherwise look for updates, report usage and download a debugger. */
const SELF_CONTAINED = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export const startExpo = (args: string[], env: Record<string, string>): ChildProcess =>
  spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...SELF_CONTAINED, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });

/** Makes an optimised build of one of the two entry points. */
export async function exportEntry(
  entry: 'release' | 'dev',
  out: string,
  options: string[],
): Promise<void> {
  const args = ['export', ...options, '--output-dir', out, entry === 'dev' ? 'dev' : '.'];
  const [code] = await once(startExpo(args, { SERVER_URL: NO_SERVER }), 'exit');
  if (code !== 0) throw new Error(`"expo ${args.join(' ')}" failed.`);
}

export const exportForBrowser = (out: string): Promise<void> =>
  exportEntry('dev', out, ['--platform', 'web']);
