import * as fc from 'fast-check';

import { boxOf, inkBox } from './ink';
import { lowerLastVowels, restOnWord, separateMarks } from './marks';

let nextId = 1;
function block(width, height, x, y, isMark) {
  const along = (length) => Array.from({ length: length / 10 + 1 }, (_, step) => step * 10);
  const edge = [
    ...along(width).flatMap((x) => [
      { x, y: 0 },
      { x, y: height },
    ]),
    ...along(height).flatMap((y) => [
      { x: 0, y },
      { x: width, y },
    ]),
  ];
  return { outline: { id: nextId++, path: '', isMark, edge, box: boxOf(edge) }, letter: 0, x, y };
}
const letter = (height) => block(600, height, 0, 0, false);
const vowel = (y) => block(150, 80, 200, y, true);

test('a mark that touches its letter is lifted clear, and one that does not is left alone', () => {
  fc.assert(
    fc.property(fc.integer({ min: 480, max: 700 }), (y) => {
      const [, mark] = separateMarks([letter(500), vowel(y)]);
      expect(mark.x).toBe(200);
      if (y >= 520) expect(mark.y).toBe(y);
      else expect(mark.y).toBeGreaterThan(510);
    }),
  );
});

test('stacked vowels come down together and stop above their letter', () => {
  const [, shadda, fatha] = lowerLastVowels([letter(450), vowel(900), vowel(1010)]);
  expect(shadda.y).toBeGreaterThan(450);
  expect(shadda.y).toBeLessThan(650);
  expect(fatha.y - shadda.y).toBe(110);
});

test('a pause mark rests just above the end of its word, however high the font sets it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 70, max: 100 }), (tens) => {
      const { bottom, left } = inkBox([restOnWord(block(500, 300, 0, 1500, true), [letter(10 * tens)])]);
      expect(left).toBe(0);
      expect(bottom - 10 * tens).toBeGreaterThan(50);
      expect(bottom - 10 * tens).toBeLessThan(120);
    }),
  );
});
