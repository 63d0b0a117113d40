// A word as a block of ink, and the spacing between two of them.
import type { Glyph, Shaper } from './font';
import { flanksOf, inkBox, meetingOffset, type Box, type Flanks } from './ink';
import { restOnWord, separateMarks } from './marks';
import { memoize } from './memoize';

export interface Word {
  readonly text: string;
  readonly glyphs: readonly Glyph[];
  readonly box: Box;
  readonly flanks: Flanks;
}

export type WordMaker = (text: string) => Word;

const PAUSE_MARK_AT_END = /[\u06D6-\u06DB]$/;
/** How far a word may reach over or under its neighbour's tail. */
const DEEPEST_TUCK = 150;

export function wordMaker(shape: Shaper): WordMaker {
  return memoize((text) => {
    const pause = PAUSE_MARK_AT_END.exec(text)?.[0] ?? '';
    const shaped = shape(text.replace(PAUSE_MARK_AT_END, ''));
    const body = text.startsWith('\u06DD') ? shaped : separateMarks(shaped);
    const glyphs = [...body, ...(pause ? shape(pause).map((mark) => restOnWord(mark, body)) : [])];
    return { text, glyphs, box: inkBox(glyphs), flanks: flanksOf(glyphs) };
  });
}

/** How far left `next` ends from where `previous` ends, with no gap between their ink. */
export function advanceAfter(previous: Word | undefined, next: Word): number {
  const width = next.box.right - next.box.left;
  if (!previous) return width;
  const boxesMeet = next.box.right - previous.box.left;
  return width - Math.min(DEEPEST_TUCK, boxesMeet - meetingOffset(previous.flanks, next.flanks));
}

export function widthOf(words: readonly Word[], gap: number): number {
  return words.reduce(
    (sum, word, index) => sum + advanceAfter(words[index - 1], word),
    gap * (words.length - 1),
  );
}
