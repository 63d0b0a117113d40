import type { NumberRange } from '../ranges';

/** Each context keeps a position of its own. */
export type ReadingContext = 'main' | 'mulk';

/** The pages that a context can show. It opens at the first until it has a position. */
export const CONTEXT_PAGES: Record<ReadingContext, NumberRange> = {
  main: { min: 1, max: 604 },
  mulk: { min: 562, max: 564 },
};
