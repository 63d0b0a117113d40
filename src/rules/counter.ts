/**
 * A count with its whole undo history: what it stood at before each reset, then what it stands at now.
 * Taps add one each, so the values in between need no storing, and ten thousand taps are one number.
 */
export type Tally = readonly number[];

/** Null means open-ended. */
export type Target = number | null;

export const UNCOUNTED: Tally = [0];

/** Bounds the size of a count that is never cleared by midnight. */
export const RESETS_KEPT = 200;

function withCount(tally: Tally, count: number): Tally {
  return [...tally.slice(0, -1), count];
}

/** A target that was lowered hides the excess without erasing it. */
export function countOf(tally: Tally, target: Target): number {
  return Math.min(tally[tally.length - 1] ?? 0, target ?? Infinity);
}

export function isAtTarget(tally: Tally, target: Target): boolean {
  return countOf(tally, target) === target;
}

export function isDone(tally: Tally, target: Target): boolean {
  return countOf(tally, target) >= (target ?? 1);
}

export function canUndo(tally: Tally): boolean {
  return tally.length > 1 || canReset(tally);
}

export function canReset(tally: Tally): boolean {
  return countOf(tally, null) > 0;
}

/** A step that changes nothing returns the tally it was given. */
export type Step = (tally: Tally, target: Target) => Tally;

export const afterTap: Step = (tally, target) =>
  isAtTarget(tally, target) ? tally : withCount(tally, countOf(tally, target) + 1);

export const afterReset: Step = (tally) => (canReset(tally) ? [...tally.slice(-RESETS_KEPT), 0] : tally);

export const afterUndo: Step = (tally, target) => {
  if (canReset(tally)) return withCount(tally, countOf(tally, target) - 1);
  return canUndo(tally) ? tally.slice(0, -1) : tally;
};
