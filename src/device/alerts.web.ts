import type * as Phone from './alerts';

/** A browser cannot wake a closed page at a set time without a push server. */
export const alertScheduler: typeof Phone.alertScheduler = {
  schedule: () => Promise.reject(new Error('A browser cannot schedule alerts.')),
  cancelAll: async () => undefined,
  getPermission: async () => 'unavailable',
  requestPermission: async () => 'unavailable',
};
