import { type Day, type DayRange, shiftDay } from '../days';
import { entriesIn, type Ledger } from './ledger';

export interface Totals {
  /** How many days of the range are in the history. */
  readonly days: number;
  readonly completeDays: number;
  readonly pages: number;
  /** The pages that those days asked for. */
  readonly target: number;
}

export interface Period extends Totals {
  readonly range: DayRange;
}

/** A fixed number of days, which all count, even those before the history began. */
export interface Window extends Period {
  readonly length: number;
  readonly completion: number;
}

export const SHORT_WINDOW = 7;
export const LONG_WINDOW = 30;

export function ratio(part: number, whole: number): number {
  return whole > 0 ? part / whole : 0;
}

export function totalsIn(ledger: Ledger, range: DayRange): Period {
  const entries = entriesIn(ledger, range);
  let completeDays = 0;
  let pages = 0;
  let target = 0;
  for (const entry of entries) {
    if (entry.status === 'complete') completeDays++;
    pages += entry.pagesRead;
    target += entry.planPagesSnapshot;
  }
  return { range, days: entries.length, completeDays, pages, target };
}

export function windowEndingOn(ledger: Ledger, last: Day, length: number): Window {
  const totals = totalsIn(ledger, { first: shiftDay(last, 1 - length), last });
  return { ...totals, length, completion: totals.completeDays / length };
}

export function windowBefore(ledger: Ledger, { range, length }: Window): Window {
  return windowEndingOn(ledger, shiftDay(range.first, -1), length);
}
