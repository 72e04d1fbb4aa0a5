import type { BayerPattern } from '@/fits/bayer';

import type { Tile } from './tile';

/** The pixels that debayering `tile` reads: one more on each side, within the frame. */
export const mosaicAround = (
  tile: Tile,
  frame: { width: number; height: number },
): Tile => {
  const x = Math.max(0, tile.x - 1);
  const y = Math.max(0, tile.y - 1);
  return {
    x,
    y,
    width: Math.min(frame.width, tile.x + tile.width + 1) - x,
    height: Math.min(frame.height, tile.y + tile.height + 1) - y,
  };
};

/** The index of a neighbour, mirrored at the edges. */
function mirror(at: number, length: number): number {
  return length > 1 ? Math.min(Math.abs(at), 2 * length - 2 - at) : 0;
}

/**
 * Bilinear red, green and blue planes of `tile`. `mosaic` holds the pixels of
 * `held`, which includes `mosaicAround(tile)`; `pattern` is the whole frame's.
 * The frame's edges are mirrored, which keeps each neighbour's colour.
 */
export function debayerTile(
  mosaic: Float32Array,
  held: Tile,
  tile: Tile,
  pattern: BayerPattern,
  into?: Float32Array[],
): Float32Array[] {
  const { width, height } = tile;
  const planes = into ?? [0, 1, 2].map(() => new Float32Array(width * height));
  const green = planes[1]!;
  const start = tile.x - held.x;
  const last = held.width - 1;
  const before = mirror(start - 1, held.width);
  const beyond = mirror(last + 1, held.width);
  const rowStart = (y: number): number =>
    held.width * mirror(tile.y - held.y + y, held.height);
  const redRows = pattern.indexOf('R') >> 1;
  const greenParity = pattern[0] === 'G' ? 0 : 1;

  for (let y = 0; y < height; y++) {
    const above = rowStart(y - 1);
    const row = rowStart(y);
    const below = rowStart(y + 1);
    const hasRed = ((tile.y + y) & 1) === redRows;
    // Of red and blue, the one that this row records and the one that it lacks.
    const own = planes[hasRed ? 0 : 2]!;
    const other = planes[hasRed ? 2 : 0]!;
    let onGreen = ((tile.x + tile.y + y) & 1) === greenParity;
    // The window slides, so each pixel is read once for each of three rows.
    let left = mosaic[row + before]!;
    let leftPair = mosaic[above + before]! + mosaic[below + before]!;
    let centre = mosaic[row + start]!;
    let pair = mosaic[above + start]! + mosaic[below + start]!;
    let next = start;
    for (let out = y * width, end = out + width; out < end; out++) {
      next = next < last ? next + 1 : beyond;
      const right = mosaic[row + next]!;
      const rightPair = mosaic[above + next]! + mosaic[below + next]!;
      if (onGreen) {
        green[out] = centre;
        own[out] = (left + right) / 2;
        other[out] = pair / 2;
      } else {
        own[out] = centre;
        green[out] = (left + right + pair) / 4;
        other[out] = (leftPair + rightPair) / 4;
      }
      onGreen = !onGreen;
      left = centre;
      centre = right;
      leftPair = pair;
      pair = rightPair;
    }
  }
  return planes;
}
