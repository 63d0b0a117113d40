import { expect, test } from '@playwright/test';

import { completeDays, withPlan } from '../test/wird';
import { shown, tap } from './controls';
import { accessFaults, layoutFaults, watchForFaults } from './tour/faults';
import { ROUTES } from './tour/stops';
import { type Look, openWithLook, walk } from './tour/walk';

const SMALL = { width: 320, height: 568 };
const USUAL = { width: 390, height: 844 };
const TABLET = { width: 1024, height: 768 };

/** The tightest case is seen in both numerals. The accessibility scan is slow, so it runs once in each theme. */
const LOOKS: readonly (Look & { readonly scanned?: true })[] = [
  { viewport: SMALL, textSize: 2, theme: 'light', numerals: 'arabic', back: 'header', scanned: true },
  { viewport: SMALL, textSize: 2, theme: 'dark', numerals: 'western', back: 'browser' },
  { viewport: USUAL, textSize: 1, theme: 'dark', numerals: 'arabic', back: 'browser', scanned: true },
  { viewport: TABLET, textSize: 1, theme: 'light', numerals: 'western', back: 'header' },
];

for (const look of LOOKS) {
  const { viewport, textSize, theme, numerals, back, scanned } = look;
  test.describe(`${viewport.width} wide, text ×${textSize}, ${theme}, ${numerals}, ${back} Back`, () => {
    for (const [name, { stored, stops }] of Object.entries(ROUTES)) {
      test(`a tour of ${name}`, async ({ page, baseURL }) => {
        test.slow();
        const faults = await watchForFaults(page, baseURL);
        await openWithLook(page, stored, look);
        await walk(page, stops, look, async () => {
          // A card may still be sliding, or a pressed control still faded.
          await expect.poll(() => layoutFaults(page, numerals), { timeout: 30_000 }).toEqual([]);
          if (scanned) await expect.poll(() => accessFaults(page), { timeout: 60_000 }).toEqual([]);
        });
        expect(faults).toEqual([]);
      });
    }
  });
}

for (const look of LOOKS.filter(({ viewport }) => viewport === SMALL)) {
  for (const first of ['2024-08-17', '2018-01-01']) {
    test(`a streak since ${first} stays inside its star in ${look.numerals} numerals`, async ({ page }) => {
      await openWithLook(page, withPlan({ logs: completeDays(first, '2027-01-21') }), look);
      await tap(page, 'tab-wird');
      const figure = shown(page, 'stat-current-streak');
      const widthOf = async (locator) => (await locator.boundingBox()).width;
      const star = await widthOf(figure.locator('..'));
      expect(await widthOf(figure)).toBeLessThan(star * 0.65);
      expect(star).toBeLessThan((await widthOf(figure.locator('../..'))) - 12);
    });
  }
}
