import { onForegroundChange, type Unsubscribe } from './appActivity';

const MS_IN_MINUTE = 60_000;

/**
 * Calls back as each minute begins, and on resume, since timers sleep in the background.
 * Midnight begins a minute in every zone, and a changed clock or zone is seen within one.
 */
export function onEachMinute(listener: () => void): Unsubscribe {
  const awaitNextMinute = (): ReturnType<typeof setTimeout> =>
    setTimeout(tick, MS_IN_MINUTE - (Date.now() % MS_IN_MINUTE));
  let timer = awaitNextMinute();

  function tick(): void {
    clearTimeout(timer);
    timer = awaitNextMinute();
    listener();
  }

  const stopWatchingResume = onForegroundChange((inForeground) => {
    if (inForeground) tick();
  });
  return () => {
    clearTimeout(timer);
    stopWatchingResume();
  };
}

export function deviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
