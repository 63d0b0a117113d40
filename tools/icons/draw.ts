import { writeFileSync } from 'node:fs';

import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

import { palettes } from '../../src/theme/palettes';

GlobalFonts.registerFromPath(require.resolve('@expo-google-fonts/amiri/700Bold/Amiri_700Bold.ttf'), 'Amiri');

const POINTS = 8;
/** Where two crossed squares meet, as a share of the distance to their corners. */
const VALLEY = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);

function traceStar(context: SKRSContext2D, radius: number): void {
  context.beginPath();
  for (let corner = 0; corner < 2 * POINTS; corner++) {
    const reach = corner % 2 === 0 ? radius : radius * VALLEY;
    const angle = (corner * Math.PI) / POINTS;
    context.lineTo(reach * Math.sin(angle), reach * Math.cos(angle));
  }
  context.closePath();
}

/** The app's mark: the word «وِرد» in an eight-point star. `share` is the star's width in the image. */
function drawIcon(name: string, size: number, share: number, background?: string): void {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  const radius = (size * share) / 2;
  if (background) {
    context.fillStyle = background;
    context.fillRect(0, 0, size, size);
  }
  context.translate(size / 2, size / 2);
  context.fillStyle = context.strokeStyle = palettes.light.header.ink;
  context.lineJoin = 'round';
  for (const [reach, width] of [
    [0.97, 0.055],
    [0.85, 0.018],
  ] as const) {
    context.lineWidth = radius * width;
    traceStar(context, radius * reach);
    context.stroke();
  }
  context.font = `${radius * 0.74}px Amiri`;
  const word = 'وِرد';
  const ink = context.measureText(word);
  context.fillText(
    word,
    (ink.actualBoundingBoxLeft - ink.actualBoundingBoxRight) / 2,
    (ink.actualBoundingBoxAscent - ink.actualBoundingBoxDescent) / 2,
  );
  writeFileSync(`assets/${name}.png`, canvas.toBuffer('image/png'));
}

const teal = palettes.light.header.background;
drawIcon('icon', 1024, 0.82, teal);
// Android may crop an adaptive icon to the middle 61%, and a splash image to a circle.
drawIcon('adaptive-icon', 1024, 0.58);
drawIcon('splash', 512, 0.94);
drawIcon('notification-icon', 96, 0.94);
drawIcon('favicon', 96, 0.94, teal);
