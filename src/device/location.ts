import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import type { Position } from '../rules/prayer/settings';

export type LocationFault = 'denied' | 'slow' | 'unavailable';

const PATIENCE_MS = 20_000;

/** The library has no timeout of its own, and in a browser its permission request also waits for a fix. */
function unlessSlow<Result>(request: Promise<Result>): Promise<Result | 'slow'> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve('slow'), PATIENCE_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Asks for one foreground position. Never rejects. */
export async function locate(): Promise<Position | LocationFault> {
  try {
    const permission = await unlessSlow(requestForegroundPermissionsAsync());
    if (permission === 'slow') return permission;
    if (permission.status !== 'granted') return 'denied';
    const fix = await unlessSlow(
      // Only high accuracy turns on the satellite receiver, which needs no network. The dialog offers
      // Google's network location, and holds the request until it is answered.
      getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false }),
    );
    return fix === 'slow' ? fix : { lat: fix.coords.latitude, lng: fix.coords.longitude };
  } catch {
    return 'unavailable';
  }
}
