import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

/** A short tick. A device that has none stays silent. */
export function tick(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}
