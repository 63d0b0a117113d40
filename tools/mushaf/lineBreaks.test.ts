import * as fc from 'fast-check';

import { breakLines } from './lineBreaks';

const piece = (width, breakAfter = 'allowed') => ({ width, advance: width, breakAfter, mayCentre: false });

test('spreads the slack over the page instead of leaving it to the last line', () => {
  const pieces = Array.from({ length: 24 }, () => piece(10));
  expect(breakLines(pieces, [100, 100, 100]).ends).toEqual([8, 16, 24]);
});

test('uses every line, keeps bound pieces together and always breaks at the end of a surah', () => {
  const surah = fc.array(fc.tuple(fc.integer({ min: 5, max: 9 }), fc.boolean()), {
    minLength: 5,
    maxLength: 15,
  });
  fc.assert(
    fc.property(fc.array(surah, { minLength: 1, maxLength: 3 }), (surahs) => {
      const pieces = surahs.flatMap((words) => [
        ...words.flatMap(([width, isBound]) =>
          isBound ? [piece(3, 'never'), piece(width)] : [piece(width)],
        ),
        piece(3, 'always'),
      ]);
      const { ends } = breakLines(pieces, new Array(2 * surahs.length).fill(100));
      const lastPieces = ends.map((end) => pieces[end - 1].breakAfter);
      expect(new Set(ends).size).toBe(2 * surahs.length);
      expect(lastPieces).not.toContain('never');
      expect(lastPieces.filter((kind) => kind === 'always')).toHaveLength(surahs.length);
    }),
  );
});

test('refuses text that cannot fit', () => {
  expect(() => breakLines([piece(100), piece(100), piece(100)], [100])).toThrow('cannot be set');
});
