/**
 * A stack is written in strips of whole rows. A strip is read in columns, as wide as memory
 * allows, since a file gives only whole rows. A column is read from the top in blocks, and a
 * block is a row of tiles, each one worker's task. A turned light's row crosses several
 * blocks, so what is read for one is also handed to the next few.
 */
import { meanOf } from '@/imaging/basics/statistics';
import type { Tile } from '@/imaging/basics/tile';
import type { CombineMethod } from '@/imaging/combine/method';
import type { Job } from '@/imaging/job';

import type { TilePlanner } from './plan-tile';
import { debayers } from './plan-tile';
import type { LightsRequest } from './request';

const TILE_SIDE = { least: 64, most: 320 };
const TILE_SAMPLES = { usual: 1e6, most: 2e6 };
/** Against stacking a sample: reading one, calibrating one, copying a cutout's row, and planning a cutout. */
const COSTS = { read: 0.2, calibrate: 0.25, row: 12, cutout: 600 };
const MOST_AHEAD = 8;
/** What a cutout has beyond its tile, both sides together. */
const MARGINS = 4;
const SAMPLED_LIGHTS = 16;
const FEWEST_ROWS = 8;
/** A layout this near the best is taken if it holds less. */
const NEARLY = 1.01;
const ENDLESS: Tile = { x: -1e6, y: -1e6, width: 2e6, height: 2e6 };

export interface Block {
  tiles: Tile[];
  /** How many of the blocks that follow take their part of the rows that are read for this one. */
  ahead: number;
}

export interface TiledStrip {
  y: number;
  height: number;
  blocks: Block[];
}

/** The most that the blocks being read, and one strip, hold. A mean is the method for a device that is short of memory, and reads more. */
export const budgetFor = (
  method: CombineMethod,
): { blocks: number; strip: number } =>
  method === 'mean'
    ? { blocks: 24e6, strip: 6e6 }
    : { blocks: 80e6, strip: 20e6 };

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

/** Without their signs. */
interface Turn {
  cos: number;
  sin: number;
}

interface Shape {
  tile: Tile;
  /** A column's size. */
  width: number;
  height: number;
  ahead: number;
}

/** How many of a light's rows are read for a column. */
const rowsRead = (
  { tile, width, height, ahead }: Shape,
  { cos, sin }: Turn,
  all: number,
): number => {
  const crossing = (rows: number): number =>
    Math.min(all, rows * cos + width * sin);
  const served = (ahead + 1) * tile.height;
  if (served >= height || width * sin <= ahead * tile.height * cos)
    return crossing(height);
  return (
    crossing(height) +
    ((height - served / 2) / served) *
      (crossing(0) - (ahead * tile.height * cos) / 2)
  );
};

/** How many of a column's rows a light holds: a block in work, the next, and a wedge below that. */
const rowsHeld = (
  { tile, width, height, ahead }: Shape,
  { cos, sin }: Turn,
): number => {
  const most = ahead * tile.height;
  const slope = sin / cos;
  const depth = width * slope;
  const wedge = depth <= most ? depth / 2 : most * (1 - most / depth / 2);
  const below = Math.max(
    tile.height,
    wedge + (tile.height + tile.width * slope) / 2,
  );
  return tile.height + Math.min(height, tile.height + Math.min(most, below));
};

const chooseShape = async (
  request: LightsRequest,
  planTile: TilePlanner,
  job: Job,
): Promise<Shape> => {
  const { lights, tileSide } = request;
  const frame = lights[0]!.frame.info;
  const budget = budgetFor(request.method);
  const pixels = tileSide ? tileSide ** 2 : tilePixels(lights.length);
  const rowBytes = 4 * frame.width * (debayers(request) ? 3 : 1);
  const stripRows = cut(0, frame.height, budget.strip / rowBytes)[0]![1];
  const turns = cut(0, lights.length, lights.length / SAMPLED_LIGHTS).map(
    ([k]): Turn => {
      const angle = (lights[k]!.placement.angle * Math.PI) / 180;
      return { cos: Math.abs(Math.cos(angle)), sin: Math.abs(Math.sin(angle)) };
    },
  );
  const mean = (of: (turn: Turn) => number): number => meanOf(turns.map(of));
  // The box around a longer tile would hold over twice its pixels.
  const longest = Math.max(1, 1 / mean(({ cos, sin }) => cos * sin) - 1);

  const options: { shape: Shape; cost: number; bytes: number }[] = [];
  let rows = Math.min(Math.ceil(Math.sqrt(pixels)), stripRows);
  do {
    const columns = Math.ceil(
      Math.min(frame.width, pixels / rows, longest * rows),
    );
    const tile = { x: 0, y: 0, width: columns, height: rows };
    await job.checkpoint();
    // A corner moves furthest, and so needs the most of the masters.
    const pixelBytes = planTile(tile, 0, ENDLESS).bytes / (rows * columns);
    const spread = (1 + MARGINS / rows) * (1 + MARGINS / columns);
    const tiling =
      1 +
      COSTS.calibrate * spread +
      COSTS.row * mean(({ cos, sin }) => cos / columns + sin / rows) +
      COSTS.cutout / (rows * columns);
    for (let ahead = 0, count = 1; ahead <= MOST_AHEAD;) {
      const width = Math.ceil(frame.width / count);
      const shape = {
        tile,
        width,
        height: count > 1 ? stripRows : frame.height,
        ahead,
      };
      const bytes = pixelBytes * width * mean((turn) => rowsHeld(shape, turn));
      if (bytes > budget.blocks && width > 1) {
        count = Math.ceil(1.1 * count);
        continue;
      }
      const reads =
        (count * mean((turn) => rowsRead(shape, turn, frame.height))) /
        shape.height;
      const overlap = ahead > 0 ? 1 : 1 + MARGINS / rows;
      options.push({
        shape,
        bytes,
        cost: tiling + COSTS.read * overlap * reads,
      });
      ahead++;
    }
    rows = Math.floor(rows / Math.SQRT2);
  } while (rows >= FEWEST_ROWS);
  const least = Math.min(...options.map(({ cost }) => cost));
  return options
    .filter(({ cost }) => cost <= NEARLY * least)
    .reduce((a, b) => (b.bytes < a.bytes ? b : a)).shape;
};

/** It depends on the lights alone, so that any number of threads makes the same file. */
export const layOut = async (
  request: LightsRequest,
  planTile: TilePlanner,
  job: Job,
): Promise<TiledStrip[]> => {
  const frame = request.lights[0]!.frame.info;
  const { tile, ahead, ...column } = await chooseShape(request, planTile, job);
  const blocksOf = (top: number, rows: number): Block[] =>
    cut(0, frame.width, column.width).flatMap(([left, columns]) =>
      cut(top, rows, tile.height).map(([y, height], n, { length }) => ({
        ahead: Math.min(ahead, length - 1 - n),
        tiles: cut(left, columns, tile.width).map(([x, width]) => ({
          x,
          y,
          width,
          height,
        })),
      })),
    );
  if (column.width < frame.width)
    return cut(0, frame.height, column.height + 1).map(([y, height]) => ({
      y,
      height,
      blocks: blocksOf(y, height),
    }));
  // A single column runs down the whole frame, and each of its blocks is a strip.
  return blocksOf(0, frame.height).map((block) => {
    const { y, height } = block.tiles[0]!;
    return { y, height, blocks: [block] };
  });
};
