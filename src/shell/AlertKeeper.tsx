import { useEffect } from 'react';

import type { Unsubscribe } from '../device/appActivity';
import { useAppStore } from '../state/hooks';
import { keepAlerts } from './keepAlerts';

/** The first screen is drawn before the notifications library is loaded. */
const START_DELAY_MS = 500;

export function AlertKeeper(): null {
  const store = useAppStore();
  useEffect(() => {
    let stop: Unsubscribe | undefined;
    const timer = setTimeout(() => (stop = keepAlerts(store)), START_DELAY_MS);
    return () => {
      clearTimeout(timer);
      stop?.();
    };
  }, [store]);
  return null;
}
