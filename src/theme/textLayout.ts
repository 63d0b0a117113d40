import type { TextStyle } from 'react-native';

/** In a right-to-left layout, phones read "left" as the side where a line starts. */
export const TEXT_START: TextStyle['textAlign'] = 'left';

/** Phones scale text by the system setting on their own, up to `maxFontSizeMultiplier`. */
export function scalableSize(points: number, _maxScale: number): number {
  return points;
}
