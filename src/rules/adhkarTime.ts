const MORNING_HOUR = 3;
const EVENING_HOUR = 15;

/** Which adhkar belong to this time of day. The hours stand in for Fajr and Asr. */
export function adhkarDueAt(now: Date): 'morning' | 'evening' {
  const hour = now.getHours();
  return hour >= MORNING_HOUR && hour < EVENING_HOUR ? 'morning' : 'evening';
}
