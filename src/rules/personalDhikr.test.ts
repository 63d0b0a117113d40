import * as fc from 'fast-check';

import { personalDhikr } from '../../tools/seed/adhkar';
import { limitPassedBy, openingWords } from './personalDhikr';

const adhkar = (length, text) => Array.from({ length }, (_, index) => personalDhikr({ text }, index));

test('allows a thousand adhkar, and a megabyte counted in bytes', () => {
  expect(limitPassedBy(adhkar(1000, 'س'))).toBeNull();
  expect(limitPassedBy(adhkar(1001, 'س'))).toBe('tooMany');
  expect(limitPassedBy(adhkar(300, 'a'.repeat(2000)))).toBeNull();
  expect(limitPassedBy(adhkar(300, 'س'.repeat(2000)))).toBe('tooLarge');
});

test('a list names a dhikr by whole opening words on one line', () => {
  expect(openingWords(' سبحان\nالله ')).toBe('سبحان الله');
  expect(openingWords('سبحان الله '.repeat(20))).toBe(`${'سبحان الله '.repeat(4).trim()}…`);
});

test('the opening words are short and never split a character', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', size: 'medium' }), (text) => {
      const opening = openingWords(text);
      expect(opening.isWellFormed()).toBe(true);
      expect([...opening].length).toBeLessThanOrEqual(49);
    }),
  );
});
