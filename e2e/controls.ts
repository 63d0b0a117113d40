import type { Page } from '@playwright/test';

/** Leaves out covered screens and the pages on either side, which stay in the document. */
export const shown = (page: Page, testID: string) =>
  page.locator(`[data-testid="${testID}"]:visible:not([inert] *):not([aria-hidden="true"] *)`);

export async function tap(page: Page, ...testIDs: string[]) {
  for (const testID of testIDs) await shown(page, testID).first().tap();
}

/** Starts the app again, at a later time if one is given. */
export async function reopen(page: Page, now?: string) {
  if (now) await page.clock.setSystemTime(new Date(now));
  await page.reload();
  await shown(page, 'tab-home').waitFor();
}

export async function setVisibility(page: Page, state: 'hidden' | 'visible') {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}
