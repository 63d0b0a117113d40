import { expect, test } from '@playwright/test';

import { builtInAdhkar } from '../src/content/adhkar/catalogue';
import { BUILT_IN_CATEGORY_IDS } from '../src/content/categories';
import { expectCard, openAdhkar, tapCard } from './adhkarSteps';
import { shown, tap } from './controls';

test.use({ viewport: { width: 320, height: 568 } });

const CARDS = BUILT_IN_CATEGORY_IDS.flatMap(builtInAdhkar).filter(({ passages }) => passages.length > 0);

/** Runs in the page: the words that are split over two lines, or whose ink leaves the scrolling area. */
function clippedWords(scroller) {
  const area = scroller.firstElementChild.getBoundingClientRect();
  const ruler = document.createElement('canvas').getContext('2d');
  ruler.direction = 'rtl';
  ruler.textAlign = 'right';
  return [...scroller.querySelector('[data-testid="dhikr-text"]').children].flatMap((passage) => {
    const { fontSize, fontFamily } = getComputedStyle(passage);
    ruler.font = `${fontSize} ${fontFamily}`;
    const words = [...passage.textContent.matchAll(/\S+/g)];
    return words.flatMap(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(passage.firstChild, index);
      range.setEnd(passage.firstChild, index + word.length);
      const box = range.getBoundingClientRect();
      const ink = ruler.measureText(word);
      const baseline = box.top + ink.fontBoundingBoxAscent;
      const fits =
        new Set([...range.getClientRects()].map(({ top }) => top)).size === 1 &&
        box.right + ink.actualBoundingBoxRight <= area.right &&
        box.right - ink.actualBoundingBoxLeft >= area.left &&
        baseline - ink.actualBoundingBoxAscent >= area.top &&
        baseline + ink.actualBoundingBoxDescent <= area.bottom;
      return fits ? [] : [word];
    });
  });
}

for (const [fontScale, systemSize] of [
  [0.8, '16px'],
  [2, '32px'],
]) {
  test(`no card adds, splits or clips a letter at size ${fontScale} on a ${systemSize} system`, async ({
    page,
  }) => {
    test.slow();
    await openAdhkar(page, { favourites: CARDS.map(({ id }) => id), appSettings: { fontScale } });
    await page.addStyleTag({ content: `html { font-size: ${systemSize} }` });
    await tap(page, 'category-favourites');
    for (const [index, { id, passages }] of CARDS.entries()) {
      await expectCard(page, index + 1);
      expect(await shown(page, 'dhikr-text').textContent()).toBe(passages.map(({ text }) => text).join(''));
      expect.soft(await shown(page, 'dhikr-scroll').evaluate(clippedWords), id).toEqual([]);
      await page.keyboard.press('ArrowLeft');
    }
  });
}

test('a card keeps every letter through all the text sizes', async ({ page }) => {
  await openAdhkar(page, { appSettings: { fontScale: 0.8 } });
  await tap(page, 'category-morning');
  for (let step = 0; step < 12; step++) {
    await tap(page, 'text-larger');
    expect(await shown(page, 'dhikr-scroll').evaluate(clippedWords)).toEqual([]);
  }
  await expect(shown(page, 'text-larger')).toBeDisabled();
});

test('on a phone turned sideways, the text has the height of the card and a tap counts', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openAdhkar(page);
  await tap(page, 'category-morning');
  await expectCard(page, 1);
  await expect
    .poll(async () => (await shown(page, 'dhikr-scroll').boundingBox())?.height)
    .toBeGreaterThan(150);
  await expect(shown(page, 'dhikr-counter')).toBeInViewport({ ratio: 1 });
  await tapCard(page);
  await expectCard(page, 2);
});

test("the editor's field and save button stay in the room that a keyboard leaves", async ({ page }) => {
  await openAdhkar(page);
  await tap(page, 'category-personal', 'personal-add');
  await page.setViewportSize({ width: 320, height: 320 });
  for (const field of ['editor-text', 'editor-source', 'editor-target']) {
    await tap(page, field);
    await expect(shown(page, field)).toBeInViewport({ ratio: 0.9 });
    await expect(shown(page, 'editor-save')).toBeInViewport({ ratio: 1 });
  }
});
