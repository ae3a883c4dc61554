import type { Page } from '@playwright/test';

/** Screens beneath the one in front stay in the page, so this leaves their words out. */
export const shown = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true }).and(page.locator(':not([aria-hidden="true"] *)'));

export const tap = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
