import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { isInForeground, onForegroundChange } from '../../device/appActivity';
import { allowCompass, type CompassReading, watchCompass } from '../../device/compass';

interface Compass {
  readonly reading: CompassReading;
  readonly allow: () => void;
}

/** Runs the sensor only while the screen is in view. A return to the app picks up a new permission. */
export function useCompass(): Compass {
  const focused = useIsFocused();
  const [reading, setReading] = useState<CompassReading>({ state: 'absent' });
  const [timesAsked, setTimesAsked] = useState(0);

  useEffect(() => {
    if (!focused) return undefined;
    let stop = isInForeground() ? watchCompass(setReading) : undefined;
    const stopFollowing = onForegroundChange((inForeground) => {
      stop?.();
      stop = inForeground ? watchCompass(setReading) : undefined;
    });
    return () => {
      stopFollowing();
      stop?.();
    };
  }, [focused, timesAsked]);

  return { reading, allow: () => void allowCompass().then(() => setTimesAsked((times) => times + 1)) };
}
