import type { ScheduledAlert } from '../rules/prayer/alerts';

export interface WordedAlert extends ScheduledAlert {
  readonly title: string;
  readonly body: string;
}

export type AlertPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface AlertScheduler {
  /** Takes the alerts soonest first. */
  schedule(alerts: readonly WordedAlert[]): Promise<void>;
  cancelAll(): Promise<void>;
  getPermission(): Promise<AlertPermission>;
  requestPermission(): Promise<AlertPermission>;
}
