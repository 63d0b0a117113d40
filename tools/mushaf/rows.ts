// A row of words, and where its glyphs fall across the page.
import type { Glyph } from './font';
import { PAGE_WIDTH, UNITS_PER_EM } from './geometry';
import type { Point } from './ink';
import type { Fit } from './justify';
import { advanceAfter, widthOf } from './words';

/** A run of words, centred on the page. */
export interface Row extends Fit {
  readonly role: 'title' | 'basmala' | 'ayahs' | 'caption';
  /** Pixels to the em. */
  readonly size: number;
}

export function isOnBanner({ role }: Row): boolean {
  return role === 'title' || role === 'caption';
}

/** Pixels to the font unit, each way. */
export function scaleOf({ size, scaleX }: Row): Point {
  return { x: (scaleX * size) / UNITS_PER_EM, y: size / UNITS_PER_EM };
}

/** The row's glyphs, with their origins in pixels from the page's left edge and up from the baseline. */
export function placeGlyphs(row: Row): Glyph[] {
  const { words, gap } = row;
  const scale = scaleOf(row);
  let reached = (PAGE_WIDTH / scale.x + widthOf(words, gap)) / 2 + gap;
  return words.flatMap((word, index) => {
    reached -= gap + advanceAfter(words[index - 1], word);
    return word.glyphs.map((glyph) => ({
      ...glyph,
      x: (reached - word.box.left + glyph.x) * scale.x,
      y: glyph.y * scale.y,
    }));
  });
}

export function* edgesOf(row: Row): Generator<Point> {
  const scale = scaleOf(row);
  for (const glyph of placeGlyphs(row)) {
    for (const { x, y } of glyph.outline.edge) yield { x: glyph.x + x * scale.x, y: glyph.y + y * scale.y };
  }
}
