import { AppState } from 'react-native';

export type Unsubscribe = () => void;

/** Calls back with true on each return to the foreground, and with false on leaving it. */
export function onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

export function isInForeground(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}
