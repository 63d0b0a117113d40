import * as fc from 'fast-check';

import { CAIRO, MAKKAH } from '../../../test/places';
import { isAligned, nearnessToKaaba, normalAngle, qiblaBearing, turnBetween, wholeDegrees } from './qibla';

test('the bearing follows the great circle, also beyond the latitudes that times are held to', () => {
  const places = [
    CAIRO,
    { lat: 40.71, lng: -74.01 },
    { lat: 80, lng: 39.8261818 },
    { lat: 78.22, lng: 15.63 },
  ];
  expect(places.map((place) => wholeDegrees(qiblaBearing(place)))).toEqual([136, 58, 180, 153]);
});

test('alignment holds within five degrees, across north too', () => {
  expect([2, 362, 353, 352, 3, 4].map((heading) => isAligned(heading, 358))).toEqual([
    true,
    true,
    true,
    false,
    true,
    false,
  ]);
});

test('a turn reaches its heading by the short way', () => {
  const angles = fc.integer({ min: -2000, max: 2000 });
  fc.assert(
    fc.property(angles, angles, (from, to) => {
      const turn = turnBetween(from, to);
      expect(Math.abs(turn)).toBeLessThanOrEqual(180);
      expect(normalAngle(from + turn)).toBe(normalAngle(to));
    }),
  );
});

test('only the Kaaba itself has no bearing', () => {
  const places = [MAKKAH, { lat: 21.4267, lng: 39.8317 }, { lat: 21.54, lng: 39.17 }, CAIRO];
  expect(places.map(nearnessToKaaba)).toEqual(['at', 'near', 'near', 'far']);
});
