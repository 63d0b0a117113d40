import * as fc from 'fast-check';

import { parseNumber } from './parseNumber';

const pages = { min: 0, max: 6040 };
const latitude = { min: -90, max: 90, allowsFractions: true };

/** Types a clean number in a random mix of scripts, with stray spaces and direction marks. */
const retyped = (text: string) =>
  fc
    .tuple(
      ...[...text].flatMap((character) => [
        fc.constantFrom('', '', ' ', '\u00a0', '\u200f', '\u200e', '\u061c'),
        /\d/.test(character)
          ? fc.constantFrom(character, '٠١٢٣٤٥٦٧٨٩'[character], '۰۱۲۳۴۵۶۷۸۹'[character])
          : fc.constantFrom(...{ '.': '.,٫،', '-': '-−' }[character]),
      ]),
    )
    .map((parts) => parts.join(''));

test.each([
  ['whole numbers', fc.nat(6040), pages],
  ['coordinates', fc.integer({ min: -90_000, max: 90_000 }).map((value) => value / 1000), latitude],
])('%s read the same however they are typed', (_kind, values, rule) => {
  fc.assert(
    fc.property(
      values.chain((value) => fc.tuple(fc.constant(value), retyped(String(value)))),
      ([value, typed]) => void expect(parseNumber(typed, rule)).toEqual({ value }),
    ),
  );
});

test.each([
  ['١٢', pages, { value: 12 }],
  ['1,000', pages, { value: 1000 }],
  ['١٬٠٠٠', pages, { value: 1000 }],
  ['-0', pages, { value: 0 }],
  ['٢١٫٤٢', latitude, { value: 21.42 }],
  ['21,420°', latitude, { value: 21.42 }],
  ['  ', pages, { fault: 'empty' }],
  ['1.000', pages, { fault: 'fraction' }],
  ['2,5', pages, { fault: 'fraction' }],
  ['−٣', pages, { fault: 'negative' }],
  ['1e3', pages, { fault: 'notNumber' }],
  ['0x10', pages, { fault: 'notNumber' }],
  ['1.2.3', latitude, { fault: 'notNumber' }],
  ['95', latitude, { fault: 'outOfRange' }],
  ['9'.repeat(400), pages, { fault: 'outOfRange' }],
])('"%s" is read as stated', (typed, rule, result) => {
  expect(parseNumber(typed, rule)).toEqual(result);
});
