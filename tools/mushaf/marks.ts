// Mends the font's placing of marks: vowels that touch other ink, and pause marks set too high.
import type { Glyph } from './font';
import { comeWithin, inkBox, moved, type Point } from './ink';

const TOUCHING = 14;
const CLEAR = 24;
const LONGEST_NUDGE = 200;
const NUDGE_STEP = 20;

const PAUSE_CLEARANCE = 75;
const PAUSE_LOWEST = 720;
const PAUSE_OVERHANGS = [0, 60, 120, 180, 240, 300, 360];
const SLIDE_STEP = 30;
const LETTERS_UNDER_PAUSE = 2;
const VOWEL_CLEARANCE = 110;
const NEAREST_BASELINE = 480;

const reaches = Array.from(
  { length: (2 * LONGEST_NUDGE) / NUDGE_STEP + 1 },
  (_, step) => step * NUDGE_STEP - LONGEST_NUDGE,
);
// A move away from the baseline costs least, since it keeps the mark over or under its own letter.
const effortOf = ({ x, y }: Point): number => Math.hypot(1.5 * x, y < 0 ? 2 * y : y);
const nudges = reaches
  .flatMap((x) => reaches.map((y) => ({ x, y })))
  .sort((a, b) => effortOf(a) - effortOf(b));

const isAbove = (mark: Glyph): boolean => mark.y + mark.outline.box.top > 200;

function isClear(glyph: Glyph, others: readonly Glyph[], distance: number): boolean {
  return !others.some((other) => comeWithin(glyph, other, distance));
}

/** Moves each mark that touches a letter or an earlier mark by the least that frees it. */
export function separateMarks(glyphs: readonly Glyph[]): Glyph[] {
  const settled = glyphs.filter(({ outline }) => !outline.isMark);
  for (const mark of glyphs.filter(({ outline }) => outline.isMark)) {
    const outward = isAbove(mark) ? 1 : -1;
    const nudged = ({ x, y }: Point): Glyph => moved(mark, { x, y: outward * y });
    const nudge = isClear(mark, settled, TOUCHING)
      ? undefined
      : nudges.find((by) => isClear(nudged(by), settled, CLEAR));
    settled.push(nudge ? nudged(nudge) : mark);
  }
  return settled;
}

/** Slides some marks toward the baseline together, while they stay clear of the rest of the word. */
export function drawIn(word: readonly Glyph[], isChosen: (mark: Glyph) => boolean): Glyph[] {
  const rest = word.filter((glyph) => !isChosen(glyph));
  const fits = (mark: Glyph): boolean =>
    Math.abs(mark.y + mark.outline.box.bottom) >= NEAREST_BASELINE && isClear(mark, rest, VOWEL_CLEARANCE);
  let stack = word.filter(isChosen);
  while (stack.length > 0) {
    const nearer = stack.map((mark) => moved(mark, { x: 0, y: isAbove(mark) ? -SLIDE_STEP : SLIDE_STEP }));
    if (!nearer.every(fits)) break;
    stack = nearer;
  }
  return [...rest, ...stack];
}

/** The font floats vowels at the height of an alif. Lowering the last ones makes room for a pause mark. */
export function lowerLastVowels(word: readonly Glyph[]): readonly Glyph[] {
  const letters = [...new Set(word.map(({ letter }) => letter))].sort((a, b) => a - b);
  return letters
    .slice(-LETTERS_UNDER_PAUSE)
    .reduce(
      (glyphs, letter) =>
        drawIn(glyphs, (mark) => mark.letter === letter && mark.outline.isMark && isAbove(mark)),
      word,
    );
}

/** Lowers a pause mark onto the end of its word, as far as the word's ink allows. */
export function restOnWord(mark: Glyph, word: readonly Glyph[]): Glyph {
  const { left, top } = inkBox(word);
  const { box } = mark.outline;
  const width = box.right - box.left;
  const rests = PAUSE_OVERHANGS.map((overhang) => {
    const at = (height: number): Glyph => ({
      ...mark,
      x: left - Math.min(overhang, width + SLIDE_STEP) - box.left,
      y: height - box.bottom,
    });
    let height = Math.max(PAUSE_LOWEST, top + PAUSE_CLEARANCE);
    while (height > PAUSE_LOWEST && isClear(at(height - SLIDE_STEP), word, PAUSE_CLEARANCE))
      height -= SLIDE_STEP;
    return { glyph: at(height), cost: height + 0.6 * overhang };
  });
  return rests.reduce((best, rest) => (rest.cost < best.cost ? rest : best)).glyph;
}
