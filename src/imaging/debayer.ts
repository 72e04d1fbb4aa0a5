import type { BayerPattern } from '@/fits/bayer';

/** A rectangle of a frame's stored pixels. */
export interface Tile {
  x: number;
  y: number;
  width: number;
  height: number;
}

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
): Float32Array[] {
  const planes = [0, 1, 2].map(
    () => new Float32Array(tile.width * tile.height),
  );
  const mirror = (at: number, length: number): number =>
    Math.max(0, Math.min(Math.abs(at), 2 * length - 2 - at));
  for (let y = 0; y < tile.height; y++) {
    const heldY = tile.y + y - held.y;
    const [above, row, below] = [-1, 0, 1].map(
      (step) => held.width * mirror(heldY + step, held.height),
    ) as [number, number, number];
    const colours = (tile.y + y) & 1 ? pattern.slice(2) : pattern.slice(0, 2);
    const own = planes[colours.includes('R') ? 0 : 2]!;
    const other = planes[colours.includes('R') ? 2 : 0]!;
    const green = planes[1]!;
    for (let x = 0; x < tile.width; x++) {
      const at = tile.x + x - held.x;
      const left = at > 0 ? at - 1 : mirror(at - 1, held.width);
      const right = at < held.width - 1 ? at + 1 : mirror(at + 1, held.width);
      const across = mosaic[row + left]! + mosaic[row + right]!;
      const upright = mosaic[above + at]! + mosaic[below + at]!;
      const out = y * tile.width + x;
      if (colours[(tile.x + x) & 1] === 'G') {
        green[out] = mosaic[row + at]!;
        own[out] = across / 2;
        other[out] = upright / 2;
      } else {
        own[out] = mosaic[row + at]!;
        green[out] = (across + upright) / 4;
        other[out] =
          (mosaic[above + left]! +
            mosaic[below + left]! +
            (mosaic[above + right]! + mosaic[below + right]!)) /
          4;
      }
    }
  }
  return planes;
}
