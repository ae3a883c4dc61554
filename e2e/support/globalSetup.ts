import { execFileSync } from 'node:child_process';
import { BUNDLER_URL } from './built';

/** In a process of its own, since the publisher's workers need tsx and not Playwright's loader. */
export default function buildAppAndEditions(): void {
  if (BUNDLER_URL) return;
  execFileSync(process.execPath, ['--import', 'tsx', require.resolve('./prepare.ts')], {
    stdio: 'inherit',
  });
}
