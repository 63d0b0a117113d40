// Paints a laid-out page as ink on transparency.
import { createCanvas, Path2D } from '@napi-rs/canvas';
import sharp from 'sharp';

import { BANNER_RISE, PAGE_HEIGHT, PAGE_WIDTH } from './geometry';
import type { Line, PageLayout } from './layout';
import { memoize } from './memoize';
import { drawBanner, drawMedallion } from './ornaments';
import { isOnBanner, placeGlyphs, scaleOf } from './rows';

// Four alpha levels keep edges smooth in a fraction of the bytes. Each takes a quarter of the range.
const toFourLevels = (alpha: number): number => (alpha >> 6) * 85;

const pen = createCanvas(PAGE_WIDTH, PAGE_HEIGHT).getContext('2d');
const pathOf = memoize((path: string) => new Path2D(path));

function drawLine(line: Line): void {
  const scale = scaleOf(line);
  for (const { outline, x, y } of placeGlyphs(line)) {
    pen.setTransform(scale.x, 0, 0, -scale.y, x, line.baseline - y);
    pen.fill(pathOf(outline.path));
  }
  pen.resetTransform();
}

export function paintPage({ isOpening, lines }: PageLayout): Promise<Buffer> {
  pen.clearRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT);
  if (isOpening) drawMedallion(pen);
  for (const line of lines) {
    if (isOnBanner(line)) drawBanner(pen, line.baseline - BANNER_RISE);
    drawLine(line);
  }

  const pixels = pen.canvas.data();
  for (let alpha = 3; alpha < pixels.length; alpha += 4) {
    pixels[alpha] = toFourLevels(pixels[alpha] ?? 0);
  }
  return sharp(pixels, { raw: { width: PAGE_WIDTH, height: PAGE_HEIGHT, channels: 4 } })
    .webp({ lossless: true, effort: 1, quality: 30 })
    .toBuffer();
}
