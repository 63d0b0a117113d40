import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { launch, relaunch, storedSlice, tap, type, wait } from '../../../test/app';
import { failing } from '../../../test/FaultyStorage';
import { MAKKAH } from '../../../test/places';
import { sensors } from '../../../test/scriptedLocation';
import { seed } from '../../../tools/seed/seedFile';

const stored = () => storedSlice('prayerSettings');
const after = (ms) => () => new Promise((resolve) => setTimeout(resolve, ms));

async function openPrayer(options?) {
  await launch(options);
  await tap('tab-prayer');
}

async function openPlace() {
  await tap('open-prayer-settings');
  await tap('open-place');
}

async function pickCity(typed, name) {
  await tap('place-cities');
  await type('city-search', typed);
  await tap(screen.getByText(name));
}

test('acceptance 11: with location denied, manual entry is shown and refuses latitude 95', async () => {
  sensors.status = 'denied';
  await openPrayer();
  expect(screen.getByTestId('place-manual')).toBeOnTheScreen();
  await tap('place-locate');
  expect(screen.getByText(/لم يُسمح بالوصول إلى الموقع/)).toBeOnTheScreen();
  await type('place-lat', '95');
  expect(screen.getByText('اكتب عددًا من -٩٠ إلى ٩٠.')).toBeOnTheScreen();
  await type('place-name', 'بيتي');
  await type('place-lng', '39');
  await tap('place-save');
  expect(stored().place).toBeNull();
});

test('coordinates are read in either script, on a keypad with a minus', async () => {
  await openPrayer();
  expect(screen.getByTestId('place-lng')).toHaveProp(
    'keyboardType',
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  );
  await type('place-lng', '-');
  expect(screen.queryByRole('alert')).toBeNull();
  await type('place-lng', '-181');
  expect(screen.getByRole('alert')).toHaveTextContent(/١٨٠/);
  await type('place-lng', ' −7,61 ');
  expect(screen.queryByRole('alert')).toBeNull();
  await type('place-lat', '٢١٫٤٢');
  await tap('place-save');
  expect(screen.getByRole('alert')).toHaveTextContent('اكتب اسم المكان.');
  await type('place-name', 'م'.repeat(61));
  expect(screen.getByRole('alert')).toHaveTextContent(/٦٠/);
  await type('place-name', 'حي 7 {{max}}');
  await tap('place-save');
  expect(stored().place).toEqual({ name: 'حي 7 {{max}}', lat: 21.42, lng: -7.61, source: 'manual' });
  await relaunch();
  expect(screen.getByTestId('home-next-prayer')).toHaveTextContent(/حي 7 \{\{max\}\}/);
});

test("the device's position is saved with the zone's method, and can be renamed", async () => {
  await openPrayer({ zone: 'Africa/Cairo' });
  await tap('place-locate');
  const place = { name: 'موقعي الحالي', lat: 30.04441, lng: 31.23571, source: 'device' };
  expect(stored()).toMatchObject({ place, method: 'Egyptian' });
  await openPlace();
  await type('place-name', 'البيت');
  await tap('place-save');
  expect(stored().place).toEqual({ ...place, name: 'البيت' });
});

test.each([
  ['slow', after(60_000), /طال تحديد الموقع/],
  ['unavailable', failing, /تعذّر تحديد الموقع/],
])('a position that is %s is explained, and a city can be picked', async (_case, beforeFix, message) => {
  sensors.beforeFix = beforeFix;
  await openPrayer();
  await tap('place-locate');
  await wait(20_000);
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  await pickCity('الرباط', 'الرباط');
  await tap('place-save');
  expect(stored().place).toEqual({ name: 'الرباط', lat: 34.02, lng: -6.84, source: 'manual' });
});

test('a position that comes late does not replace the city being picked', async () => {
  sensors.beforeFix = after(10_000);
  await openPrayer();
  await tap('place-locate');
  await pickCity('جده', 'جدة');
  await wait(10_000);
  await tap('place-save');
  expect(stored().place.name).toBe('جدة');
});

test('a new place brings the suggested method, unless the user has picked one', async () => {
  await openPrayer({ stored: seed({ prayerSettings: { lat: 1, lng: 1 } }) });
  await openPlace();
  await pickCity('جده', 'جدة');
  await tap('place-save');
  expect(stored().method).toBe('UmmAlQura');
  await tap('method-Karachi');
  await tap('open-place');
  await tap('place-locate');
  expect(stored()).toMatchObject({ method: 'Karachi', place: { source: 'device' } });
});

test('leaving with an unsaved city asks first', async () => {
  await openPrayer({ stored: seed({ prayerSettings: MAKKAH }) });
  await openPlace();
  await pickCity('جده', 'جدة');
  await tap('back');
  expect(screen.getByText('تغييرات لم تُحفظ')).toBeOnTheScreen();
});
