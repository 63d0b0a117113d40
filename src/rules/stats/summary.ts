import { shiftDay } from '../days';
import type { Logs } from '../wird/logs';
import { currentStreak, streakAtStake, streakEnd } from '../wird/streak';
import { historyRange, type Ledger } from './ledger';
import type { Streak } from './records';
import { LONG_WINDOW, type Period, SHORT_WINDOW, totalsIn, type Window, windowEndingOn } from './totals';

export interface Summary {
  readonly current: Streak | null;
  readonly streakAtStake: number;
  readonly whole: Period;
  readonly shortWindow: Window;
  readonly longWindow: Window;
}

export function summarise(ledger: Ledger, logs: Logs): Summary {
  const { today } = ledger;
  const length = currentStreak(logs, today);
  const last = streakEnd(logs, today);
  return {
    current: length > 0 ? { first: shiftDay(last, 1 - length), last, length } : null,
    streakAtStake: streakAtStake(logs, today),
    whole: totalsIn(ledger, historyRange(ledger)),
    shortWindow: windowEndingOn(ledger, today, SHORT_WINDOW),
    longWindow: windowEndingOn(ledger, today, LONG_WINDOW),
  };
}
