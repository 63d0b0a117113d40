import { BUILT_IN_CATEGORY_IDS } from '../categories';
import { builtInAdhkar, builtInDhikrById, MULK_DHIKR_ID } from './catalogue';
import releasedSlugs from './releasedSlugs.json';

const adhkar = BUILT_IN_CATEGORY_IDS.flatMap(builtInAdhkar);
const ids = adhkar.map(({ id }) => id);

test('keeps every released id, since counts and favourites are stored under them', () => {
  // A new card adds its slug to releasedSlugs.json. Nothing is ever taken out of that file.
  const released = Object.entries(releasedSlugs).flatMap(([category, slugs]) =>
    slugs.map((slug) => `${category}/${slug}`),
  );
  expect([...ids].sort()).toEqual(released.sort());
});

test('gives each card an id of its own, by which it is found', () => {
  expect(new Set(ids).size).toBe(ids.length);
  for (const dhikr of adhkar) expect(builtInDhikrById(dhikr.id)).toBe(dhikr);
});

test.each(['', 'morning', 'morning/', 'morning/al-mulk', 'personal/tahlil', 'constructor/x'])(
  'finds no card for "%s"',
  (id) => expect(builtInDhikrById(id)).toBeUndefined(),
);

test.each(BUILT_IN_CATEGORY_IDS)('returns the same array of cards for %s each time', (categoryId) => {
  const cards = builtInAdhkar(categoryId);
  expect(builtInAdhkar(categoryId)).toBe(cards);
  expect(new Set(cards.map((card) => card.categoryId))).toEqual(new Set([categoryId]));
});

test('gives every card a whole count, a daily reset and a source', () => {
  for (const { targetCount, dailyReset, personal, source } of adhkar) {
    expect(Number.isInteger(targetCount) && targetCount >= 1).toBe(true);
    expect({ dailyReset, personal }).toEqual({ dailyReset: true, personal: false });
    expect(source.summary).not.toBe('');
  }
});

test('lists daily situations under titles that tell them apart', () => {
  const titles = builtInAdhkar('daily').map(({ title }) => title);
  expect(titles).not.toContain(null);
  expect(new Set(titles).size).toBe(titles.length);
});

test('leaves only al-Mulk without passages, with a title and an instruction in their place', () => {
  expect(adhkar.filter(({ passages }) => passages.length === 0)).toEqual([
    expect.objectContaining({
      id: MULK_DHIKR_ID,
      categoryId: 'sleep',
      title: 'سورة الملك',
      instruction: expect.any(String),
    }),
  ]);
});

test('sets a verse quoted inside a dhikr apart from the words around it', () => {
  const { passages } = builtInDhikrById('daily/travelling');
  expect(passages.map(({ kind }) => kind)).toEqual(['words', 'verses', 'words']);
});

test('never speaks of the evening in a morning card where the morning is meant, or the reverse', () => {
  const openings = (categoryId) =>
    builtInAdhkar(categoryId).flatMap(
      ({ passages }) => passages[0].text.replace(/\p{M}/gu, '').match(/أصبح|أمس/)?.[0] ?? [],
    );
  expect(new Set(openings('morning'))).toEqual(new Set(['أصبح']));
  expect(new Set(openings('evening'))).toEqual(new Set(['أمس']));
});
