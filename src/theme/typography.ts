import type { TextStyle } from 'react-native';

import { fonts } from './fonts';
import { scalableSize } from './textLayout';

export interface TypeStyle {
  readonly font: keyof typeof fonts;
  readonly size: number;
  /** Line height as a multiple of the size. Vowelled text needs about 2, or Android clips its marks. */
  readonly leading: number;
  /** How far the system's text size may enlarge it. */
  readonly maxScale: number;
}

export const typeStyles = {
  display: { font: 'bold', size: 36, leading: 1.6, maxScale: 1.3 },
  title: { font: 'bold', size: 25, leading: 1.7, maxScale: 1.3 },
  figure: { font: 'bold', size: 24, leading: 1.5, maxScale: 1.6 },
  heading: { font: 'bold', size: 19, leading: 1.75, maxScale: 2 },
  body: { font: 'regular', size: 18, leading: 1.75, maxScale: 2 },
  caption: { font: 'regular', size: 16, leading: 1.7, maxScale: 2 },
  /** For text in a space that cannot grow: the tab bar, a calendar cell, a chart's axis. */
  tiny: { font: 'regular', size: 14, leading: 1.5, maxScale: 1.2 },
  dhikr: { font: 'regular', size: 24, leading: 2.1, maxScale: 2 },
  verse: { font: 'quran', size: 23, leading: 2.5, maxScale: 2 },
} as const satisfies Record<string, TypeStyle>;

export type TypeName = keyof typeof typeStyles;

export function textStyleOf({ font, size, leading, maxScale }: TypeStyle): TextStyle {
  return {
    fontFamily: fonts[font],
    fontSize: scalableSize(size, maxScale),
    lineHeight: scalableSize(Math.round(size * leading), maxScale),
  };
}
