import * as fc from 'fast-check';

import { AT_REST, confined, doubleTapped, fitFor, panned, released, scaled, SCALES, stageOf } from './zoom';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const points = fc.record({ x: between(-2000, 2000), y: between(-2000, 2000) });
const stages = fc
  .tuple(fc.record({ width: between(200, 1400), height: between(200, 1400) }), between(0.5, 0.7))
  .map(([window, aspect]) => stageOf(window, aspect, fitFor(window)));
const moves = fc.oneof(
  points.map((by) => (zoom, stage) => panned(zoom, by, stage)),
  points.map((focus) => (zoom, stage) => doubleTapped(zoom, focus, stage)),
  fc.tuple(between(0, 9), points).map(
    ([scale, focus]) =>
      (zoom, stage) =>
        scaled(zoom, scale, focus, stage),
  ),
);
const axes = [
  ['x', 'width'],
  ['y', 'height'],
];
const phone = stageOf({ width: 400, height: 800 }, 0.5, 'whole');

test('after any moves, the page covers the window or is centred in it', () => {
  fc.assert(
    fc.property(stages, fc.array(moves), (stage, steps) => {
      const zoom = steps.reduce((before, move) => move(before, stage), AT_REST);
      expect(zoom.scale).toBeGreaterThanOrEqual(SCALES.min);
      expect(zoom.scale).toBeLessThanOrEqual(SCALES.max);
      for (const [axis, length] of axes) {
        const gapBefore = zoom[axis] + zoom.scale * stage.page[axis];
        const gapAfter = stage.window[length] - gapBefore - zoom.scale * stage.page[length];
        if (Math.max(gapBefore, gapAfter) > 1e-6) expect(gapBefore).toBeCloseTo(gapAfter);
      }
    }),
  );
});

test('a page at rest is already in place', () => {
  fc.assert(
    fc.property(stages, (stage) => {
      const { x, y } = confined(AT_REST, stage);
      expect(Math.hypot(x, y)).toBeCloseTo(0);
      expect(stage.page.width).toBeLessThanOrEqual(stage.window.width);
    }),
  );
});

test('zooming in keeps what is under the fingers under them', () => {
  const focuses = fc.record({ x: between(0, 400), y: between(0, 800) });
  fc.assert(
    fc.property(between(1, 2), focuses, between(1, 2), focuses, (first, firstFocus, growth, focus) => {
      const before = scaled(AT_REST, first, firstFocus, phone);
      const after = scaled(before, first * growth, focus, phone);
      for (const [axis] of axes) {
        expect((focus[axis] - after[axis]) / after.scale).toBeCloseTo((focus[axis] - before[axis]) / first);
      }
    }),
  );
});

test('a double-tap zooms to twice the size, and another undoes it', () => {
  const zoomed = doubleTapped(AT_REST, { x: 300, y: 100 }, phone);
  expect(zoomed).toEqual({ scale: 2, x: -300, y: -100 });
  expect(doubleTapped(zoomed, { x: 10, y: 700 }, phone)).toEqual(AT_REST);
});

test('a pinch that ends barely zoomed returns to rest', () => {
  const focus = { x: 200, y: 400 };
  expect(released(scaled(AT_REST, 1.05, focus, phone), focus, phone)).toEqual(AT_REST);
  expect(released(scaled(AT_REST, 1.2, focus, phone), focus, phone).scale).toBe(1.2);
});

test.each([
  [320, 568, 'whole'],
  [844, 390, 'width'],
  [1024, 768, 'whole'],
])('a %i × %i screen fits the %s', (width, height, fit) => {
  expect(fitFor({ width, height })).toBe(fit);
});
