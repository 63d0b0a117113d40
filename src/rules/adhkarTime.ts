import type { Calculation } from './prayer/settings';
import { nextTime } from './prayer/times';

const MORNING_HOUR = 3;
const EVENING_HOUR = 15;

/** Morning runs from Fajr to Asr. Until a place is set, fixed hours stand in for them. */
export function adhkarDueAt(now: Date, calculation: Calculation | null = null): 'morning' | 'evening' {
  if (calculation) return nextTime(calculation, now, ['fajr', 'asr']).name === 'asr' ? 'morning' : 'evening';
  const hour = now.getHours();
  return hour >= MORNING_HOUR && hour < EVENING_HOUR ? 'morning' : 'evening';
}
