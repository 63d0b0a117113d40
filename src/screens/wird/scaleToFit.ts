/** Shrinks a figure that has more digits than its place was made for, so that it stays on one line. */
export function scaleToFit(figure: string, digitsThatFit: number): number {
  return Math.min(1, digitsThatFit / figure.length);
}
