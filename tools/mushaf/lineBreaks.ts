// Chooses all the breaks of a page together, so that its lines are as even as they can be.

export interface Piece {
  /** Its width at the start of a line. */
  readonly width: number;
  /** What it adds to a line after the piece before it, gap included. */
  readonly advance: number;
  readonly breakAfter: 'never' | 'allowed' | 'welcome' | 'always';
}

export interface Breaks {
  /** For each line, the index just past its last piece. */
  readonly ends: readonly number[];
  readonly cost: number;
}

/** A surah's last line is centred if it fills less of the measure than this. */
export const CENTRED_BELOW = 0.74;
const CENTRED_COST = 2;
const WELCOME_BONUS = 0.25;
const FULLEST_LINE = 1.6;

function lineCost(fill: number, last: Piece): number {
  // Arabic stretches more gracefully than it shrinks.
  const strain = fill > 1 ? (fill - 1) / 0.08 : (1 - fill) / 0.14;
  if (last.breakAfter === 'always' && fill < CENTRED_BELOW)
    return CENTRED_COST + 40 * (CENTRED_BELOW - fill) ** 2;
  return strain ** 2 + 0.2 * strain ** 4 - (last.breakAfter === 'welcome' ? WELCOME_BONUS : 0);
}

/** Sets the pieces on exactly one line for each measure. */
export function breakLines(pieces: readonly Piece[], measures: readonly number[]): Breaks {
  let reached = new Map<number, Breaks>([[0, { ends: [], cost: 0 }]]);
  for (const measure of measures) {
    const next = new Map<number, Breaks>();
    for (const [start, before] of reached) {
      let width = 0;
      for (const [offset, piece] of pieces.slice(start).entries()) {
        width += offset === 0 ? piece.width : piece.advance;
        if (width > FULLEST_LINE * measure) break;
        if (piece.breakAfter === 'never') continue;
        const end = start + offset + 1;
        const cost = before.cost + lineCost(width / measure, piece);
        if (cost < (next.get(end)?.cost ?? Infinity)) next.set(end, { ends: [...before.ends, end], cost });
        if (piece.breakAfter === 'always') break;
      }
    }
    reached = next;
  }
  const breaks = reached.get(pieces.length);
  if (!breaks) throw new Error(`The text cannot be set on ${measures.length} lines.`);
  return breaks;
}
