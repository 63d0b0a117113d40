import type { Page } from '@playwright/test';

/** Screens under the top one stay in the page, so only what is visible is looked for. */
export const shown = (page: Page, testID: string) => page.getByTestId(testID).filter({ visible: true });

export async function tap(page: Page, ...testIDs: string[]) {
  for (const testID of testIDs) await shown(page, testID).tap();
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
