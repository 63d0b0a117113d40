export const NUMERALS = ['arabic', 'western'] as const;
export type Numerals = (typeof NUMERALS)[number];

const ARABIC_INDIC_ZERO = 0x660;

/** Rewrites the Western digits of a built-in text. The user's own text never passes through here. */
export function inNumerals(numerals: Numerals, value: number | string): string {
  if (numerals === 'western') return String(value);
  const text = typeof value === 'number' ? String(value).replace('.', '٫') : value;
  return text.replace(/\d/g, (digit) => String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)));
}
