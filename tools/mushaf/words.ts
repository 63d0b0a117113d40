// A word as a block of ink, and the spacing between two of them.
import { AYAH_SIGN, type Glyph, type Shaper } from './font';
import { flanksOf, inkBox, meetingOffset, type Box, type Flanks } from './ink';
import { drawIn, lowerLastVowels, restOnWord, separateMarks } from './marks';
import { memoize } from './memoize';

export interface Word {
  readonly text: string;
  readonly glyphs: readonly Glyph[];
  readonly box: Box;
  readonly flanks: Flanks;
}

export type WordMaker = (text: string) => Word;

const PAUSE_MARKS_AT_END = /[\u06D6-\u06DC]+$/;
const IMALA = '\u06EA';
/** How far a word may reach over or under its neighbour's tail. */
const DEEPEST_TUCK = 150;

function glyphsOf(text: string, shape: Shaper): readonly Glyph[] {
  if (text.startsWith(AYAH_SIGN)) return shape(text);
  const pauses = [...(PAUSE_MARKS_AT_END.exec(text)?.[0] ?? '')];
  const word = separateMarks(shape(text.replace(PAUSE_MARKS_AT_END, '')));
  // The font hangs the imala sign so low that it seems to belong to the next line.
  if (text.includes(IMALA)) return drawIn(word, ({ outline }) => outline === shape(IMALA)[0]?.outline);
  if (pauses.length === 0) return word;
  return pauses
    .flatMap(shape)
    .reduce((glyphs, mark) => [...glyphs, restOnWord(mark, glyphs)], lowerLastVowels(word));
}

export function wordMaker(shape: Shaper): WordMaker {
  return memoize((text) => {
    const glyphs = glyphsOf(text, shape);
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
