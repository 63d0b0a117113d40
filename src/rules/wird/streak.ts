import { type Day, dayNumber, shiftDay } from '../days';
import { type DayLog, indexFrom, logOn, type Logs } from './logs';

const isComplete = (log: DayLog): boolean => log.status === 'complete';

/** How many days in a row were complete, counting back from the given day. */
function streakEndingOn(logs: Logs, lastDay: Day): number {
  const lastIndex = indexFrom(logs, lastDay);
  const lastNumber = dayNumber(lastDay);
  for (let length = 0; ; length++) {
    const log = logs[lastIndex - length];
    if (!log || !isComplete(log) || dayNumber(log.date) !== lastNumber - length) return length;
  }
}

/** A streak ends today, or yesterday while today is not yet logged. */
export function streakEnd(logs: Logs, today: Day): Day {
  return logOn(logs, today) ? today : shiftDay(today, -1);
}

export function currentStreak(logs: Logs, today: Day): number {
  return streakEndingOn(logs, streakEnd(logs, today));
}

/** The streak that finishing today would carry on, when today is logged but not complete. */
export function streakAtStake(logs: Logs, today: Day): number {
  const log = logOn(logs, today);
  return log && !isComplete(log) ? streakEndingOn(logs, shiftDay(today, -1)) : 0;
}
