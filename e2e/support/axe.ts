import type { Page } from '@playwright/test';
import type AxeCore from 'axe-core';

declare const axe: typeof AxeCore;

/** The serious and critical accessibility findings on what a page shows now. */
export async function seriousFindings(page: Page, onlyRules?: string[]): Promise<string[]> {
  if (await page.evaluate(() => typeof axe === 'undefined')) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  const { violations } = await page.evaluate(
    (runOnly) => axe.run({ resultTypes: ['violations'], runOnly }),
    onlyRules,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}
