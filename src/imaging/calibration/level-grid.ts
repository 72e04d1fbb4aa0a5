import { cellAt } from '@/fits/bayer';
import type { Frame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import { selectRank } from '@/imaging/basics/statistics';
import type { Tile } from '@/imaging/basics/tile';
import type { Job } from '@/imaging/job';
import { samplePlane } from '@/imaging/measure/sample';

import { GLOW } from './limits';

/** `count` squares along one axis, the first from pixel `start` on. */
interface Axis {
  start: number;
  side: number;
  count: number;
}

/** A frame's level in each of a grid of squares, without its stars and hot pixels. */
export interface LevelGrid {
  columns: Axis;
  rows: Axis;
  /** 2 for a mosaic, which has a layer for each of its four cells. Otherwise each plane has one. */
  period: 1 | 2;
  layers: Float32Array[];
}

/** A square is sampled in two pairs of rows, each of so many pixels. */
const RUN = 16;

/** As many squares as fit, in the middle. Each starts on an even pixel, as a mosaic does. */
const axisOver = (pixels: number, side: number): Axis => {
  const count = Math.max(1, Math.floor(pixels / side));
  const start = Math.max(0, (pixels - count * side) / 2) & ~1;
  return { start, side: Math.min(side, pixels), count };
};

/** 2.6σ, in distances from a median down to the lowest eighth. Stars and hot pixels do not move that side. */
const REACH = 2.3;

/** The mean of those near their median. Unlike the median, it does not stick to whole counts. */
function levelOf(values: number[], count: number): number {
  const half = count >> 1;
  const middle = selectRank(values, half, count);
  const reach = REACH * (middle - selectRank(values, count >> 3, half));
  const least = middle - reach;
  const most = middle + reach;
  let sum = 0;
  let kept = 0;
  for (let i = 0; i < count; i++) {
    const value = values[i]!;
    if (value > most || value < least) continue;
    sum += value;
    kept++;
  }
  return sum / kept;
}

/** Fills `levels` from a sample of one row of squares, taking every `period`th pixel from `first` on. */
function fillRow(
  sample: Float32Array,
  run: number,
  first: number,
  period: number,
  levels: Float32Array,
): void {
  const values: number[] = [];
  const rowStep = period * run * levels.length;
  const { length } = sample;
  for (let square = 0; square < levels.length; square++) {
    let count = 0;
    for (let row = first + square * run; row < length; row += rowStep) {
      for (let i = row, end = row + run; i < end; i += period) {
        const value = sample[i]!;
        if (value === value) values[count++] = value;
      }
    }
    levels[square] = levelOf(values, count);
  }
}

/** A square with no pixels is NaN. */
export const measureLevels = (
  frame: Frame,
  period: 1 | 2,
  job: Job,
): Promise<LevelGrid> =>
  withFrame(frame, async (open) => {
    const { width, height, channels } = frame.info;
    const side = Math.max(
      RUN,
      4 * Math.ceil(Math.max(width, height) / GLOW.mostSquares / 4),
    );
    const [columns, rows] = [axisOver(width, side), axisOver(height, side)];
    const run = Math.min(RUN, width);
    const across = {
      starts: Array.from(
        { length: columns.count },
        (_, n) => columns.start + n * side + (((columns.side - run) / 2) & ~1),
      ),
      length: run,
    };
    const upper = (rows.side / 4) & ~1;
    const pairs = [upper, Math.max(0, rows.side - 2 - upper) & ~1];
    const cells = period * period;
    const layers = Array.from(
      { length: channels * cells },
      () => new Float32Array(columns.count * rows.count),
    );
    for (let plane = 0; plane < channels; plane++) {
      for (let row = 0; row < rows.count; row++) {
        await job.checkpoint();
        const down = {
          starts: pairs.map((y) => rows.start + row * side + y),
          length: Math.min(2, height),
        };
        const sample = await samplePlane(open, plane, down, across);
        for (let cell = 0; cell < cells; cell++) {
          const first = (cell >> 1) * run * columns.count + (cell & 1);
          const levels = layers[plane * cells + cell]!.subarray(
            row * columns.count,
            (row + 1) * columns.count,
          );
          fillRow(sample, run, first, period, levels);
        }
      }
    }
    return { columns, rows, period, layers };
  });

/** Which of a grid's layers a pixel belongs to. */
export const layerAt = (
  { period }: LevelGrid,
  x: number,
  y: number,
  plane: number,
): number => (period === 2 ? cellAt(x, y, plane) : plane);

/** A pixel's place, in squares from the middle of the first. */
const placeOf = ({ start, side }: Axis, pixel: number): number =>
  (pixel + 0.5 - start) / side - 0.5;

/** The first of the two squares that a pixel lies between, or beyond. */
const squareBefore = (axis: Axis, pixel: number): number =>
  Math.max(0, Math.min(axis.count - 2, Math.floor(placeOf(axis, pixel))));

/** A copy of as much of a grid as `area` needs. */
export const gridUnder = (grid: LevelGrid, area: Tile): LevelGrid => {
  const part = (axis: Axis, from: number, length: number) => {
    const first = squareBefore(axis, from);
    const end = Math.min(axis.count, squareBefore(axis, from + length) + 2);
    const start = axis.start + first * axis.side;
    return { first, axis: { start, side: axis.side, count: end - first } };
  };
  const { first: left, axis: columns } = part(grid.columns, area.x, area.width);
  const { first: top, axis: rows } = part(grid.rows, area.y, area.height);
  const layers = grid.layers.map((levels) => {
    const own = new Float32Array(columns.count * rows.count);
    for (let row = 0; row < rows.count; row++) {
      const from = (top + row) * grid.columns.count + left;
      own.set(levels.subarray(from, from + columns.count), row * columns.count);
    }
    return own;
  });
  return { columns, rows, period: grid.period, layers };
};

/** The level at each pixel of `area`: straight between the squares' middles, and on beyond the outer ones. */
export function levelsOver(
  grid: LevelGrid,
  area: Tile,
  plane: number,
): Float32Array {
  const { columns, rows, period } = grid;
  const { width, height } = area;
  const values = new Float32Array(width * height);
  const right = columns.count > 1 ? 1 : 0;
  const below = rows.count > 1 ? columns.count : 0;
  const first = squareBefore(columns, area.x);
  const last = squareBefore(columns, area.x + width - 1);
  // A mosaic's even pixels lie half a pixel before their square's middle, and its odd ones after it.
  const lead = (pixel: number): number =>
    period === 2 ? 0.5 - (pixel & 1) : 0;
  const { side } = columns;
  for (let y = 0; y < height; y++) {
    const row = squareBefore(rows, area.y + y);
    const down = placeOf(rows, area.y + y + lead(area.y + y)) - row;
    const up = 1 - down;
    for (let cell = 0; cell < period; cell++) {
      const levels =
        grid.layers[layerAt(grid, area.x + cell, area.y + y, plane)]!;
      const firstPlace = placeOf(columns, area.x + lead(area.x + cell));
      const rowStart = y * width;
      let i = rowStart + cell;
      for (let square = first; square <= last; square++) {
        const at = row * columns.count + square;
        const from = up * levels[at]! + down * levels[at + below]!;
        const to =
          up * levels[at + right]! + down * levels[at + below + right]!;
        const slope = (to - from) / side;
        const middle = rowStart + (square - firstPlace) * side;
        const end = square < last ? middle + side : rowStart + width;
        const step = period * slope;
        let value = from + (i - middle) * slope;
        for (; i < end; i += period, value += step) values[i] = value;
      }
    }
  }
  return values;
}
