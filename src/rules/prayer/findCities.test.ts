import { CITIES } from '../../content/cities';
import { findCities } from './findCities';

test.each([
  ['مكه', 'مكة المكرمة'],
  [' الاسكندريه ', 'الإسكندرية'],
  ['أبو ظبى', 'أبوظبي'],
  ['موريتانيا', 'نواكشوط'],
])('«%s» finds %s', (typed, name) => {
  expect(findCities(typed).map((city) => city.name)).toEqual([name]);
});

test('no text finds every city, each under a name of its own', () => {
  expect(new Set(findCities('').map(({ name }) => name)).size).toBe(CITIES.length);
});
