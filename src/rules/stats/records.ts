import type { Day, DayRange } from '../days';
import { dayAt, type Ledger } from './ledger';

export interface Streak extends DayRange {
  readonly length: number;
}

export interface BestDay {
  readonly day: Day;
  readonly pages: number;
}

const BEST_STREAK_COUNT = 5;

/** The longest runs of complete days, longest first. Of two equal runs the later comes first. */
export function bestStreaks(ledger: Ledger): Streak[] {
  const { entries } = ledger;
  const best: { end: number; length: number }[] = [];
  let length = 0;
  for (let index = 0; index <= entries.length; index++) {
    if (entries[index]?.status === 'complete') {
      length++;
    } else if (length > 0) {
      const place = best.findLastIndex((run) => run.length > length) + 1;
      best.splice(place, 0, { end: index, length });
      best.splice(BEST_STREAK_COUNT);
      length = 0;
    }
  }
  return best.map((run) => ({
    first: dayAt(ledger, run.end - run.length),
    last: dayAt(ledger, run.end - 1),
    length: run.length,
  }));
}

/** The latest of the days with the most pages, or null while no page is logged. */
export function bestDay(ledger: Ledger): BestDay | null {
  let pages = 0;
  let bestIndex = 0;
  ledger.entries.forEach((entry, index) => {
    if (entry.pagesRead < pages) return;
    pages = entry.pagesRead;
    bestIndex = index;
  });
  return pages > 0 ? { day: dayAt(ledger, bestIndex), pages } : null;
}
