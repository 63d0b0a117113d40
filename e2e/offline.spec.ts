import { expect, test } from '@playwright/test';

import { withPlan } from '../test/wird';
import { openApp } from '../tools/browser/openApp';
import { shown, tap } from './controls';
import { watchForFaults } from './tour/faults';

test('acceptance 12: Quran, adhkar, wird and prayer work with nothing but the app’s own files', async ({
  page,
  baseURL,
}) => {
  const faults = await watchForFaults(page, baseURL);
  await openApp(page, {
    stored: withPlan({ prayerSettings: { lat: 24.71, lng: 46.68, method: 'UmmAlQura' } }),
  });
  await tap(page, 'tab-quran', 'surah-3');
  await expect(shown(page, 'reader-page-number')).toHaveText('٥٠');
  await tap(page, 'back', 'tab-adhkar', 'category-morning', 'dhikr-count');
  await expect(shown(page, 'dhikr-count')).toContainText('٣');
  await tap(page, 'back', 'tab-wird', 'day-2027-01-22', 'log-complete-all');
  await expect(shown(page, 'stat-current-streak')).toHaveText('١');
  await tap(page, 'tab-prayer');
  await expect(shown(page, 'prayer-time-dhuhr')).toContainText('١٢:');
  expect(faults).toEqual([]);
});
