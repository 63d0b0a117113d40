import type { Target } from '../rules/counter';
import type { Language } from './language';

/** «العدد ٢ من ٣», or the count alone for an open-ended dhikr. */
export function countInWords({ t }: Language, done: number, total: Target): string {
  return total === null ? t('adhkar.countAlone', { done }) : t('adhkar.countOf', { done, total });
}
