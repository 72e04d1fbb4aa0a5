import type { Bend, Transform } from '@/imaging/basics/placement';
import { bendTerms } from '@/imaging/basics/placement';
import type { Tile } from '@/imaging/basics/tile';

/** The pixels of a sensor that one tile of the stack needs, and the box around them, which may overhang it. */
export interface Cutout extends Tile {
  /** For each of the box's rows, its first column on the sensor and the one past its last. */
  spans: Int32Array;
  pixels: number;
  overhangs: boolean;
}

const ROUNDING = 1e-6;

export const grown = ({ x, y, width, height }: Tile, margin: number): Tile => ({
  x: x - margin,
  y: y - margin,
  width: width + 2 * margin,
  height: height + 2 * margin,
});

const between = (
  x: number,
  y: number,
  right: number,
  bottom: number,
): Tile => ({
  x,
  y,
  width: Math.max(0, right - x),
  height: Math.max(0, bottom - y),
});

export const overlapOf = (a: Tile, b: Tile): Tile =>
  between(
    Math.max(a.x, b.x),
    Math.max(a.y, b.y),
    Math.min(a.x + a.width, b.x + b.width),
    Math.min(a.y + a.height, b.y + b.height),
  );

export const boxAround = (a: Tile, b: Tile): Tile =>
  between(
    Math.min(a.x, b.x),
    Math.min(a.y, b.y),
    Math.max(a.x + a.width, b.x + b.width),
    Math.max(a.y + a.height, b.y + b.height),
  );

export const wholeCutout = (box: Tile): Cutout => {
  const spans = new Int32Array(2 * box.height).fill(box.x);
  for (let i = 1; i < spans.length; i += 2) spans[i] = box.x + box.width;
  return { ...box, spans, pixels: box.width * box.height, overhangs: false };
};

/** A bend is sampled at so many steps each way across an area. */
const BEND_STEPS = 2;

/** A light's transform, shifted to where its bend takes `area`, and the whole pixels by which it may then be off. */
export const straightened = (
  { transform, bend }: { transform: Transform; bend: Bend | null },
  area: Tile,
  frame: Pick<Tile, 'width' | 'height'>,
): { transform: Transform; error: number } => {
  if (!bend) return { transform, error: 0 };
  const points: number[][] = [];
  for (let row = 0; row <= BEND_STEPS; row++) {
    const y = area.y + (row * area.height) / BEND_STEPS;
    for (let column = 0; column <= BEND_STEPS; column++)
      points.push(
        bendTerms(area.x + (column * area.width) / BEND_STEPS, y, frame),
      );
  }
  const apart =
    (2 * Math.hypot(area.width, area.height)) /
    (BEND_STEPS * Math.hypot(frame.width, frame.height));
  const rangeOf = (of: number[]): { middle: number; error: number } => {
    const shifts = points.map((terms) =>
      of.reduce((sum, factor, n) => sum + factor * terms[n]!, 0),
    );
    const [least, most] = [Math.min(...shifts), Math.max(...shifts)];
    // Between samples, a curve strays by up to its curvature × their distance² ÷ 8.
    const curvature = of
      .slice(3)
      .reduce((sum, factor) => sum + 6 * Math.abs(factor), 0);
    return {
      middle: (least + most) / 2,
      error: (most - least) / 2 + (curvature * apart * apart) / 8,
    };
  };
  const [x, y] = [rangeOf(bend.x), rangeOf(bend.y)];
  return {
    transform: {
      ...transform,
      x0: transform.x0 + x.middle,
      y0: transform.y0 + y.middle,
    },
    error: Math.ceil(Math.max(x.error, y.error)),
  };
};

/** What `area` of the stack takes from a light, and `margin` pixels around that. The box starts on the mosaic cell `firstCell`, if there is one. */
export const cutoutUnder = (
  area: Tile,
  { cos, sin, x0, y0 }: Transform,
  margin: number,
  firstCell: number | null,
  sensor: Tile,
): Cutout => {
  // A pixel's number is then its place rounded down.
  const cornerX = cos * area.x - sin * area.y + x0 + 0.5;
  const cornerY = sin * area.x + cos * area.y + y0 + 0.5;
  const across = area.width - 1;
  const down = area.height - 1;
  // From the area's first corner to the one that lies furthest left.
  const toLeftX = cos < 0 ? across : 0;
  const toLeftY = sin > 0 ? down : 0;
  const leftX = cornerX + cos * toLeftX - sin * toLeftY;
  const leftY = cornerY + sin * toLeftX + cos * toLeftY;
  const middleX = cornerX + (cos * across - sin * down) / 2;
  const middleY = cornerY + (sin * across + cos * down) / 2;
  const rightX = 2 * middleX - leftX;
  const rightY = 2 * middleY - leftY;
  const { abs, floor } = Math;
  const reach = (abs(sin) * across + abs(cos) * down) / 2;
  let x = floor(leftX) - margin;
  let y = floor(middleY - reach) - margin;
  if (firstCell !== null) {
    x -= (x ^ firstCell) & 1;
    y -= (y ^ (firstCell >> 1)) & 1;
  }
  const box = between(
    x,
    y,
    floor(rightX) + 1 + margin,
    floor(middleY + reach) + 1 + margin,
  );
  const seen = overlapOf(box, sensor);
  // Columns lost for each row below the leftmost corner, and above it. The rightmost has them the other way round.
  const falling = cos * sin && abs(cos * sin > 0 ? cos / sin : sin / cos);
  const rising = falling && 1 / falling;
  const first = seen.x;
  const last = seen.x + seen.width;
  const spans = new Int32Array(2 * box.height);
  let pixels = 0;
  for (let row = seen.y, end = row + seen.height; row < end; row++) {
    const top = row - margin - ROUNDING;
    const bottom = row + 1 + margin + ROUNDING;
    let left = leftX - margin - ROUNDING;
    if (top > leftY) left += (top - leftY) * falling;
    else if (bottom < leftY) left += (leftY - bottom) * rising;
    let right = rightX + margin + 1 + ROUNDING;
    if (top > rightY) right -= (top - rightY) * rising;
    else if (bottom < rightY) right -= (rightY - bottom) * falling;
    left = left > first ? left | 0 : first;
    right = right < last ? right | 0 : last;
    if (right <= left) continue;
    spans[2 * (row - y)] = left;
    spans[2 * (row - y) + 1] = right;
    pixels += right - left;
  }
  const overhangs = seen.width < box.width || seen.height < box.height;
  const { width, height } = box;
  return { x, y, width, height, spans, pixels, overhangs };
};
