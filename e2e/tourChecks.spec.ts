// The tour's checks, each shown a fault that it must find.
import { expect, test } from '@playwright/test';

import { accessFaults, layoutFaults, watchForFaults } from './tour/faults';

const documentOf = (body: string) =>
  `<html lang="ar" dir="rtl"><meta name="viewport" content="width=device-width"><title>ورد</title>${body}`;

test('each kind of layout fault is found', async ({ page }) => {
  const clamp = 'display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 1; overflow: clip';
  for (const [fault, body, numerals = 'arabic'] of [
    ['spills', '<div style="width: 50px"><p style="width: 80px">ورد</p></div>'],
    ['clipped', '<div style="height: 8px; overflow: hidden"><div>ورد</div></div>'],
    ['clipped', '<p style="margin-top: 2000px">ورد</p>'],
    ['no room to scroll', '<div style="height: 8px; overflow: auto"><div>ورد</div></div>'],
    ['shortened', '<p style="width: 30px; white-space: nowrap; overflow: hidden">ورد اليوم كله</p>'],
    ['shortened', `<p style="width: 40px; ${clamp}">ورد اليوم كله</p>`],
    ['shortened', '<input inputmode="numeric" value="١٢٣٤٥٦٧٨٩٠١٢" style="width: 44px; height: 44px">'],
    ['split word', '<p style="width: 20px; overflow-wrap: break-word">الاستيقاظ</p>'],
    ['too small to tap', '<button style="height: 30px">حفظ</button>'],
    ['wrong script', '<p>صفحة 5</p>'],
    ['wrong script', '<p aria-label="Page">صفحة</p>'],
    ['wrong script', '<p>صفحة ٥</p>', 'western'],
  ]) {
    await page.setContent(documentOf(body));
    expect(await layoutFaults(page, numerals), body).toContainEqual(expect.stringContaining(fault));
  }
});

test('faint Arabic text and a nameless button fail the accessibility scan', async ({ page }) => {
  await page.setContent(documentOf('<p style="color: #bbb">ورد اليوم</p><button></button>'));
  expect((await accessFaults(page)).join()).toMatch(/button-name.*color-contrast/s);
});

test('a request to another origin, a socket and an uncaught error are noticed', async ({ page, baseURL }) => {
  // The test server stands in for the outside, so the watcher is told that the app is elsewhere.
  const faults = await watchForFaults(page, 'about:blank');
  await page.goto('about:blank');
  const socket = `${baseURL.replace('http', 'ws')}/`;
  await page.addScriptTag({
    content: `new Image().src = '${baseURL}/'; new WebSocket('${socket}'); throw new Error('Planted');`,
  });
  await expect
    .poll(() => faults.toSorted())
    .toEqual(['error: Planted', `request: ${baseURL}/`, `socket: ${socket}`]);
});
