// Stands in for expo-location: a fixed position, and headings that a test sends.
const defaults = () => ({
  status: 'undetermined',
  /** What the user says when asked. */
  answer: 'granted',
  /** Each may throw to fail the call, or return a promise to delay it. */
  beforeFix: (): unknown => undefined,
  beforeWatch: (): unknown => undefined,
  watchers: new Set<(heading: object) => void>(),
});

export const sensors = {
  ...defaults(),
  reset: () => void Object.assign(sensors, defaults()),
  point: (trueHeading: number, { magHeading = trueHeading, accuracy = 3 } = {}) =>
    sensors.watchers.forEach((watcher) => watcher({ trueHeading, magHeading, accuracy })),
};

export const Accuracy = { High: 4 };

export async function getForegroundPermissionsAsync() {
  const { status } = sensors;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export async function requestForegroundPermissionsAsync() {
  if (sensors.status === 'undetermined') sensors.status = sensors.answer;
  return getForegroundPermissionsAsync();
}

/** In Cairo. */
export async function getCurrentPositionAsync() {
  await sensors.beforeFix();
  return { coords: { latitude: 30.04441234, longitude: 31.23571234 } };
}

export async function watchHeadingAsync(watcher: (heading: object) => void) {
  await sensors.beforeWatch();
  sensors.watchers.add(watcher);
  return { remove: () => sensors.watchers.delete(watcher) };
}
