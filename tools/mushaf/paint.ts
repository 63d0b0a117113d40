// Paints a laid-out page as ink on transparency.
import { createCanvas, Path2D } from '@napi-rs/canvas';
import sharp from 'sharp';

import { PAGE_HEIGHT, PAGE_WIDTH, UNITS_PER_EM } from './geometry';
import type { Line, PageLayout } from './layout';
import { memoize } from './memoize';
import { drawBanner, drawMedallion } from './ornaments';
import { advanceAfter, widthOf } from './words';

const BANNER_RISE = 17;
// Four levels keep edges smooth at a third of the bytes of 256.
const ALPHA_STEP = 255 / 3;

const pen = createCanvas(PAGE_WIDTH, PAGE_HEIGHT).getContext('2d');
const pathOf = memoize((path: string) => new Path2D(path));

function drawLine({ words, gap, scaleX, size, baseline }: Line): void {
  const down = size / UNITS_PER_EM;
  const across = down * scaleX;
  let reached = (PAGE_WIDTH / across + widthOf(words, gap)) / 2 + gap;
  words.forEach((word, index) => {
    reached -= gap + advanceAfter(words[index - 1], word);
    for (const { outline, x, y } of word.glyphs) {
      pen.setTransform(across, 0, 0, -down, (reached - word.box.left + x) * across, baseline - y * down);
      pen.fill(pathOf(outline.path));
    }
  });
  pen.resetTransform();
}

export function paintPage({ isOpening, lines }: PageLayout): Promise<Buffer> {
  pen.clearRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT);
  if (isOpening) drawMedallion(pen);
  for (const line of lines) {
    if (line.role === 'title' || line.role === 'caption') drawBanner(pen, line.baseline - BANNER_RISE);
    drawLine(line);
  }

  const pixels = pen.canvas.data();
  for (let alpha = 3; alpha < pixels.length; alpha += 4) {
    pixels[alpha] = Math.round((pixels[alpha] ?? 0) / ALPHA_STEP) * ALPHA_STEP;
  }
  return sharp(pixels, { raw: { width: PAGE_WIDTH, height: PAGE_HEIGHT, channels: 4 } })
    .webp({ lossless: true, effort: 4 })
    .toBuffer();
}
