import { PAGE_COUNT } from '../../content/quran/tables';
import type { Day, DayRange } from '../days';
import type { KhatmaMark } from '../wird/khatmaMarks';
import type { Logs } from '../wird/logs';

/** From its first logged page to the day that it was finished. */
export interface FinishedKhatma extends DayRange {
  /** 1 for the first. */
  readonly number: number;
  /** Fewer than the mushaf's when a mark moved the khatma forward. */
  readonly loggedPages: number;
}

export interface Khatmas {
  /** Pages finished in the current khatma. */
  readonly page: number;
  /** Oldest first. */
  readonly finished: readonly FinishedKhatma[];
}

/** Counts the logged pages up to today, and moves to each marked page on its day. */
export function countKhatmas(logs: Logs, marks: readonly KhatmaMark[], today: Day): Khatmas {
  const finished: FinishedKhatma[] = [];
  let page = 0;
  let loggedPages = 0;
  let first = today;

  function read(day: Day, pages: number): void {
    for (let left = pages; left > 0;) {
      const step = Math.min(left, PAGE_COUNT - page);
      if (loggedPages === 0) first = day;
      left -= step;
      page += step;
      loggedPages += step;
      if (page === PAGE_COUNT) {
        finished.push({ number: finished.length + 1, first, last: day, loggedPages });
        moveTo(0);
      }
    }
  }

  function moveTo(newPage: number): void {
    page = newPage;
    if (newPage === 0) loggedPages = 0;
  }

  let nextMark = 0;
  function passDay(day: Day, pages: number): void {
    let left = pages;
    for (let mark = marks[nextMark]; mark && mark.day <= day; mark = marks[++nextMark]) {
      // Pages read before the mark was set may have finished a khatma.
      const before = mark.day === day ? Math.min(left, mark.includedPages) : 0;
      read(day, before);
      left -= before;
      moveTo(mark.page);
    }
    read(day, left);
  }

  for (const log of logs) {
    if (log.date > today) break;
    passDay(log.date, log.pagesRead);
  }
  passDay(today, 0);
  return { page, finished };
}
