import { differences } from './quran';

const print = [
  { page: 1, last: '1:7' },
  { page: 2, last: '2:5' },
];

test('a boundary that differs from the print is a fault that names it', () => {
  expect(differences('page', print, print)).toEqual([]);
  expect(differences('page', [print[0], { page: 2, last: '2:6' }], print)).toEqual([
    'page 2: last is 2:6, but the print has 2:5',
  ]);
});

test('a missing row is a fault', () => {
  expect(differences('page', [print[0]], print)).toEqual(['page: 1 rows, but the print has 2']);
});
