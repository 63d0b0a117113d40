export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const radius = { tile: 12, card: 20, page: 30, sheet: 40, round: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** On a tablet, content keeps to a column this wide. */
export const COLUMN_WIDTH = 640;

/** A window lower than this, as on a phone turned sideways, gets a flatter layout. */
export const SHORT_WINDOW = 480;
