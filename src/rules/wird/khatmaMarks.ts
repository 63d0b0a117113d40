import { PAGE_COUNT } from '../../content/quran/tables';
import type { Day } from '../days';
import type { NumberRange } from '../ranges';

/** The user's word that on this day the khatma had reached this page. Logged pages count on from it. */
export interface KhatmaMark {
  readonly day: Day;
  /** Pages finished so far. 0 starts a new khatma. */
  readonly page: number;
  /** The day's pages that were already read when the mark was set, and so are part of `page`. */
  readonly includedPages: number;
}

export const KHATMA_PAGES: NumberRange = { min: 0, max: PAGE_COUNT - 1 };

/** Marks stay in order of date. Earlier ones are kept, so that finished khatmas stay finished. */
export function withMark(marks: readonly KhatmaMark[], mark: KhatmaMark): KhatmaMark[] {
  return [...marks.filter(({ day }) => day < mark.day), mark];
}
