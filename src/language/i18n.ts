import './pluralRules';

import { createInstance, type FormatterModule } from 'i18next';

import { inNumerals, type Numerals } from './numerals';
import { strings } from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof strings };
  }
}

/** The choice of numerals is a choice between two variants of the one language. */
export const LOCALES: Record<Numerals, string> = { arabic: 'ar', western: 'ar-u-nu-latn' };

function numeralsOf(locale: string | undefined): Numerals {
  return locale === LOCALES.western ? 'western' : 'arabic';
}

const numberFormatter: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value, _format, locale) =>
    typeof value === 'number' ? inNumerals(numeralsOf(locale), value) : value,
};

export const i18n = createInstance().use(numberFormatter);

void i18n.init({
  lng: LOCALES.arabic,
  resources: { [LOCALES.arabic]: { translation: strings }, [LOCALES.western]: { translation: strings } },
  initAsync: false,
  interpolation: { escapeValue: false, alwaysFormat: true },
});
