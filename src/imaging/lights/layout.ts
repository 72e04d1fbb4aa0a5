/**
 * A stack is made in strips of whole rows. A strip is read in blocks, as large as
 * memory allows, since a turned light gives only a part of each row that is read.
 * A block is cut into tiles, each one worker's task.
 */
import type { Tile } from '@/imaging/basics/tile';
import type { CombineMethod } from '@/imaging/combine/method';

import type { TilePlanner } from './plan-tile';
import { debayers } from './plan-tile';
import type { LightsRequest } from './request';

const TILE_SIDE = { least: 64, most: 320 };
const TILE_SAMPLES = { usual: 1e6, most: 2e6 };
/** The cost of reading a sample, against that of stacking it. */
const READING_COST = 0.03;
/** A layout this near the best is taken for its smaller blocks. */
const NEARLY = 1.03;
const ENDLESS: Tile = { x: -1e6, y: -1e6, width: 2e6, height: 2e6 };

export interface TiledStrip {
  y: number;
  height: number;
  /** The tiles of each block. */
  blocks: Tile[][];
}

/** The most that one block and one strip hold. A mean is the method for a device that is short of memory, and reads more. */
export const budgetFor = (
  method: CombineMethod,
): { block: number; strip: number } =>
  method === 'mean'
    ? { block: 12e6, strip: 6e6 }
    : { block: 40e6, strip: 20e6 };

/** A smaller tile takes less of a worker's memory, but more of it is margin. */
export const tilePixels = (lights: number): number =>
  Math.min(
    TILE_SIDE.most ** 2,
    TILE_SAMPLES.most / lights,
    Math.max(TILE_SIDE.least ** 2, TILE_SAMPLES.usual / lights),
  );

/** The fewest even parts of `length` from `start`, none longer than `most`. */
const cut = (
  start: number,
  length: number,
  most: number,
): [start: number, length: number][] => {
  const parts = Math.ceil(length / Math.max(1, Math.floor(most)));
  const edge = (n: number): number => Math.round((n * length) / parts);
  return Array.from({ length: parts }, (_, n) => [
    start + edge(n),
    edge(n + 1) - edge(n),
  ]);
};

/** It depends on the lights alone, so that any number of threads makes the same file. */
export const layOut = (
  request: LightsRequest,
  planTile: TilePlanner,
): TiledStrip[] => {
  const { lights, tileSide } = request;
  const { width, height } = lights[0]!.frame.info;
  const budget = budgetFor(request.method);
  const pixels = tileSide ? tileSide ** 2 : tilePixels(lights.length);
  const rowBytes = 4 * width * (debayers(request) ? 3 : 1);
  const tallest = Math.min(height, budget.strip / rowBytes);
  const turns = lights.map(
    ({ placement }) => (placement.angle * Math.PI) / 180,
  );

  const options = [];
  for (
    let rows = 8;
    options.length === 0 || rows / Math.SQRT2 < tallest;
    rows *= Math.SQRT2
  ) {
    const stripRows = Math.floor(Math.min(rows, tallest));
    const tileRows = cut(0, stripRows, 1.2 * Math.sqrt(pixels))[0]![1];
    const columns = Math.min(width, Math.ceil(pixels / tileRows));
    // A corner moves furthest, and so needs the most of the masters.
    const corner = { x: 0, y: 0, width: columns, height: tileRows };
    const pixelBytes =
      planTile(corner, 0, ENDLESS).bytes / (columns * tileRows);
    const blockColumns = Math.min(
      width,
      budget.block / (pixelBytes * stripRows),
    );
    const rowsRead = turns.map((turn) =>
      Math.min(
        height,
        stripRows * Math.abs(Math.cos(turn)) +
          blockColumns * Math.abs(Math.sin(turn)),
      ),
    );
    const readsASample =
      (width * rowsRead.reduce((a, b) => a + b)) /
      (lights.length * stripRows * blockColumns);
    const cost = pixelBytes * (1 + READING_COST * readsASample);
    options.push({ stripRows, tileRows, columns, blockColumns, cost });
  }
  const least = Math.min(...options.map(({ cost }) => cost));
  const best = options.find(({ cost }) => cost <= NEARLY * least)!;

  return cut(0, height, best.stripRows).map(([top, stripRows]) => ({
    y: top,
    height: stripRows,
    blocks: cut(0, width, best.blockColumns).map(([left, blockColumns]) =>
      cut(top, stripRows, best.tileRows).flatMap(([y, rows]) =>
        cut(left, blockColumns, best.columns).map(([x, columns]) => ({
          x,
          y,
          width: columns,
          height: rows,
        })),
      ),
    ),
  }));
};
