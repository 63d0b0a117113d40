// The ornaments: a banner for each surah's title and a medallion for the two opening pages.
import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';

import { BANNER_HALF_HEIGHT, MEASURE, PAGE_HEIGHT, PAGE_WIDTH } from './geometry';

// Tones that survive the four alpha levels of the images.
const WASH = 1 / 3;
const SHADE = 2 / 3;

function stroke(pen: SKRSContext2D, path: Path2D, width: number): void {
  pen.lineWidth = width;
  pen.stroke(path);
}

/** Replaces whatever lies under the path with one even tone. */
function cover(pen: SKRSContext2D, path: Path2D, tone: number): void {
  pen.save();
  pen.globalCompositeOperation = 'destination-out';
  pen.fill(path);
  pen.globalCompositeOperation = 'source-over';
  pen.globalAlpha = tone;
  pen.fill(path);
  pen.restore();
}

function inlay(pen: SKRSContext2D, path: Path2D, tone: number, edge: number): void {
  cover(pen, path, tone);
  stroke(pen, path, edge);
}

function placed(pen: SKRSContext2D, x: number, y: number, turn: number, draw: () => void): void {
  pen.save();
  pen.translate(x, y);
  pen.rotate(turn);
  draw();
  pen.restore();
}

function oval(radiusX: number, radiusY = radiusX): Path2D {
  const path = new Path2D();
  path.ellipse(0, 0, radiusX, radiusY, 0, 0, 2 * Math.PI);
  return path;
}

function rectangle(halfWidth: number, halfHeight: number): Path2D {
  return new Path2D(`M${-halfWidth} ${-halfHeight}H${halfWidth}V${halfHeight}H${-halfWidth}Z`);
}

function eightPointStar(radius: number): Path2D {
  const corners = Array.from({ length: 16 }, (_, index) => {
    const reach = index % 2 === 0 ? radius : radius * 0.765;
    return `${reach * Math.cos((index * Math.PI) / 8)} ${reach * Math.sin((index * Math.PI) / 8)}`;
  });
  return new Path2D(`M${corners.join('L')}Z`);
}

/** A pointed petal that grows upward from the origin. */
function petal(length: number, width: number): Path2D {
  const [belly, shoulder] = [-0.4 * length, -0.7 * length];
  return new Path2D(
    `M0 0C${width} ${belly} ${width / 3} ${shoulder} 0 ${-length}C${-width / 3} ${shoulder} ${-width} ${belly} 0 0Z`,
  );
}

function flower(pen: SKRSContext2D, radius: number): void {
  for (let index = 0; index < 8; index++) {
    placed(pen, 0, 0, (index * Math.PI) / 4, () => cover(pen, petal(radius, radius * 0.3), SHADE));
  }
  inlay(pen, oval(radius * 0.24), 0, 2);
}

function starredFlower(pen: SKRSContext2D, radius: number): void {
  inlay(pen, eightPointStar(radius), 0, 2);
  flower(pen, radius * 0.7);
}

/** A panel whose ends are lobed arches. */
function cartouche(half: number, height: number): Path2D {
  // Four curves from the top of one end to its bottom, in multiples of the height.
  // prettier-ignore
  const arch = [
    [0.45, -1], [0.62, -0.75], [0.6, -0.5],
    [1.05, -0.5], [1.05, -0.15], [1.4, 0],
    [1.05, 0.15], [1.05, 0.5], [0.6, 0.5],
    [0.62, 0.75], [0.45, 1], [0, 1],
  ] as const;
  const end = (side: number): string =>
    arch.map(([x, y]) => `${side * (half + x * height)} ${side * y * height}`).join(' ');
  return new Path2D(`M${-half} ${-height}H${half}C${end(1)}H${-half}C${end(-1)}Z`);
}

export function drawBanner(pen: SKRSContext2D, middle: number): void {
  const halfWidth = MEASURE / 2 - 2;
  const inner = BANNER_HALF_HEIGHT - 8;
  placed(pen, PAGE_WIDTH / 2, middle, 0, () => {
    stroke(pen, rectangle(halfWidth, BANNER_HALF_HEIGHT), 4);
    inlay(pen, rectangle(halfWidth - 8, inner), WASH, 2);
    for (const side of [-1, 1]) {
      for (let index = 0; index < 3; index++) {
        const x = side * (halfWidth - 8 - inner * (2 * index + 1));
        placed(pen, x, 0, 0, () => starredFlower(pen, inner - 2));
        for (const y of [-34, 34]) placed(pen, x - side * inner, y, 0, () => inlay(pen, oval(5), 0, 2));
      }
    }
    inlay(pen, cartouche(222, inner), 0, 2);
  });
}

const MEDALLION = { radiusX: 530, radiusY: 700, border: 26, petals: 72 };

/** Points at equal distances round an ellipse, clockwise from its top, with the way each one faces. */
function roundOval(
  radiusX: number,
  radiusY: number,
  count: number,
): { x: number; y: number; turn: number }[] {
  const steps = 3600;
  let length = 0;
  const points = Array.from({ length: steps }, (_, step) => {
    const [sin, cos] = [Math.sin((2 * Math.PI * step) / steps), Math.cos((2 * Math.PI * step) / steps)];
    const along = length;
    length += Math.hypot(radiusX * cos, radiusY * sin);
    return { x: radiusX * sin, y: -radiusY * cos, turn: Math.atan2(radiusY * sin, radiusX * cos), along };
  });
  return Array.from({ length: count }).flatMap(
    (_, index) => points.find(({ along }) => along >= (index * length) / count) ?? [],
  );
}

export function drawMedallion(pen: SKRSContext2D): void {
  const { radiusX, radiusY, border, petals } = MEDALLION;
  placed(pen, PAGE_WIDTH / 2, PAGE_HEIGHT / 2, 0, () => {
    for (const { x, y, turn } of roundOval(radiusX + 4, radiusY + 4, petals)) {
      placed(pen, x, y, turn, () => {
        inlay(pen, petal(58, 52), WASH, 2);
        placed(pen, 0, -20, 0, () => cover(pen, petal(24, 13), 0));
      });
    }
    inlay(pen, oval(radiusX + border, radiusY + border), 0, 4);
    for (const { x, y } of roundOval(radiusX + border / 2, radiusY + border / 2, 2 * petals)) {
      placed(pen, x, y, 0, () => pen.fill(oval(4.5)));
    }
    stroke(pen, oval(radiusX, radiusY), 2);
    for (const turn of [0, Math.PI]) {
      placed(pen, 0, 0, turn, () => {
        placed(pen, 0, -radiusY - 118, 0, () => starredFlower(pen, 46));
        for (const x of [-490, 490]) placed(pen, x, -radiusY - 80, 0, () => starredFlower(pen, 62));
      });
    }
  });
}
