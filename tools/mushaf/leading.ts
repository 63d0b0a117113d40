// Keeps lines on their grid, except to part two whose ink would meet.
import { PAGE_HEIGHT, PAGE_WIDTH } from './geometry';
import type { Point } from './ink';

const COLUMN_WIDTH = 4;
const COLUMN_COUNT = PAGE_WIDTH / COLUMN_WIDTH;
const CLEARANCE = 8;
const PAGE_EDGE = 4;
const PASSES = 200;

/** How far a line's ink rises above its baseline and sinks below it, in each column of the page. */
export interface Skyline {
  readonly rise: readonly number[];
  readonly sink: readonly number[];
}

export function skylineOf(ink: Iterable<Point>): Skyline {
  const rise = new Array<number>(COLUMN_COUNT).fill(0);
  const sink = new Array<number>(COLUMN_COUNT).fill(0);
  for (const { x, y } of ink) {
    const column = Math.floor(x / COLUMN_WIDTH);
    rise[column] = Math.max(rise[column] ?? 0, y);
    sink[column] = Math.max(sink[column] ?? 0, -y);
  }
  return { rise, sink };
}

export function solidSkyline(rise: number, sink: number): Skyline {
  return {
    rise: new Array<number>(COLUMN_COUNT).fill(rise),
    sink: new Array<number>(COLUMN_COUNT).fill(sink),
  };
}

function leastDistance(upper: Skyline, lower: Skyline): number {
  const depths = upper.sink.map(
    (sink, column) => sink + Math.max(...lower.rise.slice(Math.max(0, column - 1), column + 2)),
  );
  return Math.max(...depths) + CLEARANCE;
}

/** Moves the baselines from the grid just enough that no line meets another or leaves the page. */
export function spaceLines(skylines: readonly Skyline[], grid: readonly number[]): number[] {
  const lines = skylines.map((skyline, index) => {
    const above = skylines[index - 1];
    return {
      baseline: grid[index] ?? 0,
      distance: above ? leastDistance(above, skyline) : 0,
      highest: PAGE_EDGE + Math.max(...skyline.rise),
      lowest: PAGE_HEIGHT - PAGE_EDGE - Math.max(...skyline.sink),
    };
  });
  for (let pass = 0; pass < PASSES; pass++) {
    lines.forEach((line, index) => {
      const above = lines[index - 1];
      if (above) {
        const push = Math.max(0, above.baseline + line.distance - line.baseline) / 2;
        above.baseline -= push;
        line.baseline += push;
      }
      line.baseline = Math.min(line.lowest, Math.max(line.highest, line.baseline));
    });
  }
  return lines.map(({ baseline }) => Math.round(baseline));
}
