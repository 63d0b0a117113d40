// The record of a painted page, taken from the same layout that the painter is given.
import type { Line, PageLayout } from './layout';

export interface LineProof extends Omit<Line, 'words'> {
  /** The text of each word as it was shaped, kashidas included, from right to left. */
  readonly words: readonly string[];
}

export interface PageProof {
  readonly page: number;
  readonly lines: readonly LineProof[];
}

export function proofOf(page: number, { lines }: PageLayout): PageProof {
  return { page, lines: lines.map((line) => ({ ...line, words: line.words.map(({ text }) => text) })) };
}
