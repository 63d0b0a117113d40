import { type ReactElement, useEffect, useState } from 'react';

import { ToastHost } from '../components/toast';
import { useAppStore } from '../state/hooks';
import { keepAlerts } from './keepAlerts';
import { StorageNotice } from './StorageNotice';

/** Long enough for a frame to be drawn, and too short for a tap that would need a toast. */
const DELAY_MS = 200;

function Upkeep(): ReactElement {
  const store = useAppStore();
  useEffect(() => keepAlerts(store), [store]);
  return (
    <>
      <ToastHost />
      <StorageNotice />
    </>
  );
}

/** Toasts, storage notices and alerts, whose libraries the first screen does not wait for. */
export function AfterFirstScreen(): ReactElement | null {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDue ? <Upkeep /> : null;
}
