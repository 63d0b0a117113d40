import { prayerInstantOf, type ScheduledAlert } from '../rules/prayer/alerts';
import { minutesUntil } from '../rules/prayer/times';
import type { Language } from './language';

const MINUTES_IN_HOUR = 60;

/** «بعد ساعة و١٢ دقيقة». */
export function countdownText({ t, format }: Language, instant: Date, now: Date): string {
  const left = minutesUntil(instant, now);
  const parts = [
    ['hours', Math.floor(left / MINUTES_IN_HOUR)],
    ['minutes', left % MINUTES_IN_HOUR],
  ] as const;
  const counted = parts
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => format.count(unit, count, 'oblique'));
  return t('prayer.after', { span: format.list(counted) });
}

/** The body gives the time, so an alert that is read late does not mislead. */
export function alertText(
  { t, format }: Language,
  alert: ScheduledAlert,
  place: string,
): { readonly title: string; readonly body: string } {
  const name = t(`prayer.names.${alert.prayer}`);
  return {
    title:
      alert.offsetMin === 0
        ? t('prayer.alerts.due', { name })
        : t('prayer.alerts.soon', { name, span: format.count('minutes', alert.offsetMin, 'oblique') }),
    body: t('prayer.alerts.body', { time: format.time(prayerInstantOf(alert)), place }),
  };
}
