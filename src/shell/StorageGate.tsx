import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import { useAppSelector } from '../state/hooks';

/** After this long the app opens without the keys that are still unread, and says so. */
const PATIENCE_MS = 4000;

void preventAutoHideAsync();

interface Props {
  /** Whether everything other than storage has loaded. */
  readonly ready: boolean;
  readonly children: ReactNode;
}

/** Keeps the splash screen up until the stored data has been read. */
export function StorageGate({ ready, children }: Props): ReactNode {
  const allRead = useAppSelector((state) => state.storageHealth.unread.length === 0);
  const [waitedEnough, setWaitedEnough] = useState(false);
  const open = ready && (allRead || waitedEnough);

  useEffect(() => {
    if (allRead) return undefined;
    const timer = setTimeout(() => setWaitedEnough(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [allRead]);

  useEffect(() => {
    if (open) hide();
  }, [open]);

  return open ? children : null;
}
