import type { FloatImageWriter } from '@/fits/writer';
import type { Tile } from '@/imaging/basics/tile';

import type { TiledStrip } from './layout';
import type { FinishedPlane } from './steps/finish';

/** Gathers one strip's tiles, and writes it with the last of them: a file takes few long writes best. */
export const createStripWriter = (
  writer: FloatImageWriter,
  strip: TiledStrip,
  plane: number,
  width: number,
): ((tile: Tile, made: FinishedPlane[]) => Promise<void>) => {
  let missing = strip.blocks.flatMap(({ tiles }) => tiles).length;
  let planes: Uint8Array[] = [];
  let maximum = -Infinity;

  return async (tile, made) => {
    if (planes.length === 0)
      planes = made.map(() => new Uint8Array(4 * width * strip.height));
    const length = 4 * tile.width;
    made.forEach(({ bytes, maximum: highest }, n) => {
      maximum = Math.max(maximum, highest);
      for (let row = 0; row < tile.height; row++) {
        planes[n]!.set(
          new Uint8Array(bytes.buffer, row * length, length),
          4 * ((tile.y - strip.y + row) * width + tile.x),
        );
      }
    });
    if (--missing > 0) return;
    for (const [n, bytes] of planes.splice(0).entries()) {
      const rows = { plane: plane + n, first: strip.y, count: strip.height };
      await writer.writeRows(rows, bytes, maximum);
    }
  };
};
