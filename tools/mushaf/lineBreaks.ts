// Chooses all the breaks of a page together, so that its lines are as even as they can be.

export interface Piece {
  /** Its width at the start of a line. */
  readonly width: number;
  /** What it adds to a line after the piece before it, gap included. */
  readonly advance: number;
  readonly breakAfter: 'never' | 'allowed' | 'welcome' | 'always';
  /** Whether a short line that ends with it may be centred instead of stretched. */
  readonly mayCentre: boolean;
}

export interface Breaks {
  /** For each line, the index just past its last piece. */
  readonly ends: readonly number[];
  readonly cost: number;
}

const CENTRED_BELOW = 0.74;
const CENTRED_COST = 3;
const WELCOME_BONUS = 0.5;
const FULLEST_LINE = 1.6;

/** `fill` is the line's natural width over its measure. */
export function isCentred(fill: number, last: Piece | undefined): boolean {
  return last?.mayCentre === true && fill < CENTRED_BELOW;
}

function lineCost(fill: number, last: Piece): number {
  if (isCentred(fill, last)) {
    return CENTRED_COST * (last.breakAfter === 'always' ? 1 : 3) + 300 * (CENTRED_BELOW - fill) ** 4;
  }
  // Arabic stretches more gracefully than it shrinks.
  const strain = fill > 1 ? (fill - 1) / 0.08 : (1 - fill) / 0.13;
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
