import type { FloatImageWriter } from '@/fits/writer';
import type { Tile } from '@/imaging/basics/tile';

import type { Band } from './layout';
import type { FinishedPlane } from './steps/finish';

/** Gathers one band's tiles, and writes it with the last of them: a file takes few long writes best. */
export const createBandWriter = (
  writer: FloatImageWriter,
  band: Band,
  plane: number,
  width: number,
): ((tile: Tile, made: FinishedPlane[]) => Promise<void>) => {
  let missing = band.blocks.flat().length;
  let planes: Uint8Array[] = [];
  let maximum = -Infinity;

  return async (tile, made) => {
    if (planes.length === 0)
      planes = made.map(() => new Uint8Array(4 * width * band.height));
    const length = 4 * tile.width;
    made.forEach(({ bytes, maximum: highest }, n) => {
      maximum = Math.max(maximum, highest);
      for (let row = 0; row < tile.height; row++) {
        planes[n]!.set(
          new Uint8Array(bytes.buffer, row * length, length),
          4 * ((tile.y - band.y + row) * width + tile.x),
        );
      }
    });
    if (--missing > 0) return;
    for (const [n, bytes] of planes.splice(0).entries()) {
      const rows = { plane: plane + n, first: band.y, count: band.height };
      await writer.writeRows(rows, bytes, maximum);
    }
  };
};
