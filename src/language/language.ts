import type { TFunction } from 'i18next';

import { createFormatter, type Formatter } from './formatter';
import { i18n, LOCALES } from './i18n';
import type { Numerals } from './numerals';

export interface Language {
  /** A number passed to a string is written in the chosen numerals; text is left as it is. */
  readonly t: TFunction;
  readonly format: Formatter;
}

function createLanguage(numerals: Numerals): Language {
  const t = i18n.getFixedT(LOCALES[numerals]);
  return { t, format: createFormatter(numerals, t) };
}

export const languages: Record<Numerals, Language> = {
  arabic: createLanguage('arabic'),
  western: createLanguage('western'),
};
