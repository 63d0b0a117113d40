import * as fc from 'fast-check';

import { FIRST_BASELINE, LINE_PITCH, PAGE_HEIGHT } from './geometry';
import { skylineOf, spaceLines } from './leading';

const grid = Array.from({ length: 15 }, (_, index) => FIRST_BASELINE + index * LINE_PITCH);

test('lines stay on the grid when a deep tail and a high mark pass each other', () => {
  const skyline = skylineOf([
    { x: 100, y: -60 },
    { x: 300, y: 100 },
  ]);
  expect(
    spaceLines(
      grid.map(() => skyline),
      grid,
    ),
  ).toEqual(grid);
});

test('ink that would meet another line or leave the page is moved clear', () => {
  fc.assert(
    fc.property(
      fc.nat(14),
      fc.integer({ min: 90, max: 135 }),
      fc.integer({ min: 40, max: 70 }),
      (tall, rise, sink) => {
        const reach = grid.map((_, index) => (index === tall ? { rise, sink } : { rise: 85, sink: 45 }));
        const baselines = spaceLines(
          reach.map(({ rise, sink }) =>
            skylineOf([
              { x: 100, y: rise },
              { x: 100, y: -sink },
            ]),
          ),
          grid,
        );
        const edges = [
          0,
          ...reach.flatMap(({ rise, sink }, index) => [baselines[index] - rise, baselines[index] + sink]),
          PAGE_HEIGHT,
        ];
        expect(edges.filter((edge, index) => edge <= edges[index - 1])).toEqual([]);
      },
    ),
  );
});
