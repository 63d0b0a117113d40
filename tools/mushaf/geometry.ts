// The page in pixels. Type is measured in font units instead, with y upward from the baseline.
export const PAGE_WIDTH = 1200;
export const PAGE_HEIGHT = 2240;
export const SIDE_MARGIN = 14;
export const MEASURE = PAGE_WIDTH - 2 * SIDE_MARGIN;

export const LINES_PER_PAGE = 15;
export const LINE_PITCH = 146;
export const FIRST_BASELINE = 126;

export const BANNER_HALF_HEIGHT = 56;
/** From the baseline of a title up to the middle of its banner. */
export const BANNER_RISE = 17;

export const UNITS_PER_EM = 1000;
