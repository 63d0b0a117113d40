// Amiri Quran through HarfBuzz: text in, positioned outlines out.
import { readFileSync } from 'node:fs';

import type { SvgPathCommand } from 'harfbuzzjs';

import { boxOf, type Box, type Point } from './ink';
import { memoize } from './memoize';

export interface Outline {
  readonly id: number;
  readonly path: string;
  readonly isMark: boolean;
  /** Close-set points along the edge, by which ink is measured. */
  readonly edge: readonly Point[];
  readonly box: Box;
}

export interface Glyph extends Point {
  readonly outline: Outline;
  /** The index in the text of the letter that it draws or stands on. */
  readonly letter: number;
}

/** Gives the inked glyphs in reading order, and throws if the font lacks one. */
export type Shaper = (text: string) => Glyph[];

/** The font draws the digits that follow this inside it. */
export const AYAH_SIGN = '\u06DD';

export const FONT_FILE =
  require.resolve('@expo-google-fonts/amiri-quran/400Regular/AmiriQuran_400Regular.ttf');
const MISSING_GLYPH = 0;
const EDGE_STEP = 16;

function traceEdge(commands: readonly SvgPathCommand[]): Point[] {
  const edge: Point[] = [];
  let from: Point = { x: 0, y: 0 };
  for (const { type, values } of commands) {
    if (type === 'Z') continue;
    // TrueType has lines and quadratic curves; a line is a curve whose control point is its end.
    const [controlX = 0, controlY = 0, x = controlX, y = controlY] = values;
    const length = Math.hypot(controlX - from.x, controlY - from.y) + Math.hypot(x - controlX, y - controlY);
    const steps = type === 'M' ? 0 : Math.ceil(length / EDGE_STEP);
    for (let step = 1; step <= steps; step++) {
      const t = step / steps;
      const weight = type === 'L' ? 1 - t : (1 - t) ** 2;
      const along = (start: number, control: number, end: number): number =>
        weight * start + (1 - weight - t * t) * control + t * t * end;
      edge.push({ x: along(from.x, controlX, x), y: along(from.y, controlY, y) });
    }
    from = { x, y };
  }
  return edge;
}

export async function loadShaper(): Promise<Shaper> {
  const harfbuzz = await import('harfbuzzjs');
  const face = new harfbuzz.Face(new harfbuzz.Blob(readFileSync(FONT_FILE)));
  const font = new harfbuzz.Font(face);
  const buffer = new harfbuzz.Buffer();

  const outlineOf = memoize((id: number): Outline => {
    const edge = traceEdge(font.glyphToJson(id));
    const isMark = face.getGlyphClass(id) === harfbuzz.GlyphClass.MARK;
    return { id, path: font.glyphToPath(id), isMark, edge, box: boxOf(edge) };
  });

  return (text) => {
    buffer.reset();
    buffer.addText(text);
    buffer.guessSegmentProperties();
    // An ayah number is digits, which run left to right.
    if (text.startsWith(AYAH_SIGN)) buffer.setDirection(harfbuzz.Direction.LTR);
    harfbuzz.shape(font, buffer);

    const glyphs: Glyph[] = [];
    let pen = 0;
    for (const {
      codepoint: id,
      cluster: letter,
      xAdvance = 0,
      xOffset = 0,
      yOffset = 0,
    } of buffer.getGlyphInfosAndPositions()) {
      if (id === MISSING_GLYPH) throw new Error(`The font cannot draw "${text}".`);
      const outline = outlineOf(id);
      if (outline.edge.length > 0) glyphs.unshift({ outline, letter, x: pen + xOffset, y: yOffset });
      pen += xAdvance;
    }
    return glyphs;
  };
}
