// Mends the font's placing of marks: vowels that touch other ink, and pause marks set too high.
import type { Glyph } from './font';
import { comeWithin, inkBox, moved, type Point } from './ink';

const TOUCHING = 14;
const CLEAR = 24;
const LONGEST_NUDGE = 200;
const NUDGE_STEP = 20;

const PAUSE_CLEARANCE = 75;
const PAUSE_LOWEST = 760;
const PAUSE_OVERHANGS = [0, 60, 120, 180];
const PAUSE_STEP = 30;

// Away from the baseline first, so that a mark stays with its own letter; never toward it.
const nudges: readonly Point[] = Array.from(
  { length: LONGEST_NUDGE / NUDGE_STEP + 1 },
  (_, step) => step * NUDGE_STEP,
)
  .flatMap((y, _, steps) =>
    steps
      .filter((x) => x <= LONGEST_NUDGE / 2)
      .flatMap((x) => [
        { x, y },
        { x: -x, y },
      ]),
  )
  .sort((a, b) => Math.hypot(1.5 * a.x, a.y) - Math.hypot(1.5 * b.x, b.y));

function isClear(glyph: Glyph, others: readonly Glyph[], distance: number): boolean {
  return !others.some((other) => comeWithin(glyph, other, distance));
}

/** Moves each mark that touches a letter or an earlier mark by the least that frees it. */
export function separateMarks(glyphs: readonly Glyph[]): Glyph[] {
  const settled = glyphs.filter(({ outline }) => !outline.isMark);
  for (const mark of glyphs.filter(({ outline }) => outline.isMark)) {
    const outward = mark.y + mark.outline.box.top > 200 ? 1 : -1;
    const nudged = ({ x, y }: Point): Glyph => moved(mark, { x, y: outward * y });
    const nudge = isClear(mark, settled, TOUCHING)
      ? undefined
      : nudges.find((by) => isClear(nudged(by), settled, CLEAR));
    settled.push(nudge ? nudged(nudge) : mark);
  }
  return settled;
}

/** Lowers a pause mark onto the end of its word, as far as the word's ink allows. */
export function restOnWord(mark: Glyph, word: readonly Glyph[]): Glyph {
  const { left, top } = inkBox(word);
  const { box } = mark.outline;
  const width = box.right - box.left;
  const rests = PAUSE_OVERHANGS.map((overhang) => {
    const at = (height: number): Glyph => ({
      outline: mark.outline,
      x: left - Math.min(overhang, width) - box.left,
      y: height - box.bottom,
    });
    let height = Math.max(PAUSE_LOWEST, top + PAUSE_CLEARANCE);
    while (height > PAUSE_LOWEST && isClear(at(height - PAUSE_STEP), word, PAUSE_CLEARANCE))
      height -= PAUSE_STEP;
    return { glyph: at(height), cost: height + overhang };
  });
  return rests.reduce((best, rest) => (rest.cost < best.cost ? rest : best)).glyph;
}
