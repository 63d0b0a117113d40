import { PAGE_ASPECT, pageImage } from './pageImages';
import { PAGE_COUNT } from './tables';

jest.mock('../generated/pages/001.webp', () => 'first');
jest.mock('../generated/pages/293.webp', () => {
  throw new Error('evaluated');
});
jest.mock('../generated/pages/604.webp', () => 'last');

test('a page gives its own image, which is evaluated only when asked for', () => {
  expect([pageImage(1), pageImage(PAGE_COUNT)]).toEqual(['first', 'last']);
  expect(() => pageImage(293)).toThrow('evaluated');
});

test('a page is taller than it is wide', () => {
  expect(PAGE_ASPECT).toBeLessThan(1);
});

test.each([0, PAGE_COUNT + 1, 1.5])('there is no image for page %d', (page) => {
  expect(() => pageImage(page)).toThrow(RangeError);
});
