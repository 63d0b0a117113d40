import { strings } from './strings';

// Hermes has no Intl.PluralRules, so the language is loaded here as it is there.
delete Intl.PluralRules;
const { arabic, western } = jest.requireActual('./language').languages;

test('counts take the right Arabic form', () => {
  expect(
    [0, 1, 2, 3, 10, 11, 99, 100, 102, 103, 111].map((count) => arabic.format.count('pages', count)),
  ).toEqual([
    '٠ صفحة',
    'صفحة واحدة',
    'صفحتان',
    '٣ صفحات',
    '١٠ صفحات',
    '١١ صفحة',
    '٩٩ صفحة',
    '١٠٠ صفحة',
    '١٠٢ صفحة',
    '١٠٣ صفحات',
    '١١١ صفحة',
  ]);
  expect([2, 3, 11].map((count) => western.format.count('days', count, 'oblique'))).toEqual([
    'يومين',
    '3 أيام',
    '11 يومًا',
  ]);
});

test('dates, times and percentages follow the chosen numerals', () => {
  expect(arabic.format.bothDates('2027-02-08')).toBe('٨ فبراير ٢٠٢٧ (١ رمضان ١٤٤٨)');
  expect(western.format.namedDay('2026-12-31', '2027-01-01')).toBe('أمس، الخميس 31 ديسمبر 2026');
  expect(arabic.format.namedDay('2027-01-23', '2027-01-22')).toBe('السبت ٢٣ يناير');
  expect(arabic.format.time(new Date('2027-01-22T00:05'))).toBe('١٢:٠٥ ص');
  expect(western.format.time(new Date('2027-01-22T12:30'))).toBe('12:30 م');
  expect([6 / 7, 0.145].map(arabic.format.percent)).toEqual(['٨٦٪', '١٥٪']);
});

test('text passed to a string stays as typed', () => {
  const typed = '<b>12</b> {{total}} $t(common.back) $&';
  expect(arabic.t('common.outOf', { done: typed, total: 5 })).toBe(`${typed} من ٥`);
});

test('no string holds a digit or a Latin letter of its own', () => {
  const textsIn = (value) => (typeof value === 'string' ? [value] : Object.values(value).flatMap(textsIn));
  const strays = textsIn(strings).filter((text) => /[\d٠-٩a-z]/i.test(text.replace(/{{.*?}}/g, '')));
  expect(strays).toEqual([]);
});
