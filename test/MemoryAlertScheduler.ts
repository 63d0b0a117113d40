import type { AlertPermission, AlertScheduler, WordedAlert } from '../src/device/AlertScheduler';

/** Keeps alerts in an array, so a test can read back what was scheduled. */
export class MemoryAlertScheduler implements AlertScheduler {
  alerts: WordedAlert[] = [];
  calls: string[] = [];
  permission: AlertPermission = 'granted';
  /** What the user says when asked. */
  answer: AlertPermission = 'granted';
  /** May throw to fail the call, or return a promise to delay it. */
  beforeEachAlert: (index: number) => unknown = () => undefined;

  reset() {
    Object.assign(this, new MemoryAlertScheduler());
  }

  async schedule(alerts: readonly WordedAlert[]) {
    this.calls.push('schedule');
    for (const [index, alert] of alerts.entries()) {
      await this.beforeEachAlert(index);
      this.alerts.push(alert);
    }
  }

  async cancelAll() {
    this.calls.push('cancelAll');
    this.alerts = [];
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.answer;
    return this.permission;
  }
}

export const alertScheduler = new MemoryAlertScheduler();
