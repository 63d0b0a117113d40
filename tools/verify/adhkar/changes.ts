import { indexOfRun, toWords, type Word } from './words';

/** Our words, and what the reference has there. `…` marks where the reference breaks off and resumes. */
export type Change = readonly [ours: string, theirs: string];

/**
 * The unbroken pieces that the reference should hold, or null if a change names words that we lack.
 * Changes are in the order of the text, and each is made once.
 */
export function applyChanges(words: readonly Word[], changes: readonly Change[]): Word[][] | null {
  const pieces: Word[][] = [];
  let piece: Word[] = [];
  let rest = words;
  for (const [ours, theirs] of changes) {
    const run = toWords(ours);
    const start = indexOfRun(rest, run);
    if (start < 0) return null;
    const [beforeBreak = [], ...afterBreaks] = theirs.split('…').map((part) => toWords(part));
    piece.push(...rest.slice(0, start), ...beforeBreak);
    for (const resumed of afterBreaks) {
      pieces.push(piece);
      piece = resumed;
    }
    rest = rest.slice(start + run.length);
  }
  return [...pieces, [...piece, ...rest]];
}
