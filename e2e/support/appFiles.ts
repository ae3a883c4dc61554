import type { BrowserContext } from '@playwright/test';
import { statSync } from 'node:fs';
import path from 'node:path';
import { BUNDLER_URL, WEB_BUILD } from './built';

/** Nothing listens here: the browser is handed the files. */
export const APP_ORIGIN = BUNDLER_URL ?? 'http://localhost:8080';

/** Gives the browser the app without a network, as a phone has it installed. */
export async function installAppFiles(context: BrowserContext): Promise<void> {
  // Holds the bundler's socket, so that an edit does not reload the app under a test.
  if (BUNDLER_URL) await context.routeWebSocket(/./, () => {});

  await context.route(`${APP_ORIGIN}/**`, async (route) => {
    if (BUNDLER_URL) return route.fulfill({ response: await route.fetch({ timeout: 0 }) });
    const file = path.join(WEB_BUILD, decodeURIComponent(new URL(route.request().url()).pathname));
    const isFile = statSync(file, { throwIfNoEntry: false })?.isFile();
    return route.fulfill({ path: isFile ? file : path.join(WEB_BUILD, 'index.html') });
  });
}
