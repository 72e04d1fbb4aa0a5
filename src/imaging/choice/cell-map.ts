import type { Frame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import type { FrameShape } from '@/fits/shape';
import { medianInPlace } from '@/imaging/basics/statistics';
import type { Job } from '@/imaging/job';
import { samplePlane } from '@/imaging/measure/sample';

const LEAST_SIDE = 16;
const MOST_CELLS = 96;
const SAMPLES = 64;
const ROWS_A_TURN = 4;

/** Square cells over a frame. */
export interface Grid {
  side: number;
  columns: number;
  rows: number;
}

export const gridOf = ({ width, height }: FrameShape): Grid => {
  const side = Math.max(LEAST_SIDE, Math.max(width, height) / MOST_CELLS);
  const along = (length: number): number => Math.floor(length / side + 1e-9);
  return { side, columns: along(width), rows: along(height) };
};

/** The mean of four medians, one for each cell of a mosaic. NaN if a colour is all missing. */
function levelAt(
  sample: Float32Array,
  start: number,
  wide: number,
  rowLength: number,
  values: Float32Array,
): number {
  const end = start + (SAMPLES / wide) * rowLength;
  let sum = 0;
  for (let colour = 0; colour < 4; colour++) {
    let count = 0;
    const first = start + (colour >> 1) * rowLength + (colour & 1);
    for (let row = first; row < end; row += 2 * rowLength) {
      for (let i = row, stop = row + wide; i < stop; i += 2) {
        const value = sample[i]!;
        if (value === value) values[count++] = value;
      }
    }
    sum += medianInPlace(values, count);
  }
  return sum / 4;
}

/** The level in each cell of the frame's grid, row by row, from a few of its pixels: without hot pixels or faint stars. */
export const measureCells = (frame: Frame, job: Job): Promise<Float32Array> =>
  withFrame(frame, async (open) => {
    const { side, columns, rows } = gridOf(frame.info);
    // Rows are read whole, so a wide cell gives its samples from fewer of them.
    const wide = side >= 2 * LEAST_SIDE ? 2 * LEAST_SIDE : LEAST_SIDE;
    const tall = SAMPLES / wide;
    const startsOf = (count: number, length: number): number[] =>
      Array.from(
        { length: count },
        (_, n) => ((n + 0.5) * side - length / 2) & ~1,
      );
    const across = { starts: startsOf(columns, wide), length: wide };
    const down = startsOf(rows, tall);
    const rowLength = columns * wide;
    const levels = new Float32Array(columns * rows);
    const values = new Float32Array(SAMPLES / 4);
    for (let top = 0; top < rows; top += ROWS_A_TURN) {
      await job.checkpoint();
      const starts = down.slice(top, top + ROWS_A_TURN);
      const sample = await samplePlane(
        open,
        frame.info.channels >> 1,
        { starts, length: tall },
        across,
      );
      for (let y = 0; y < starts.length; y++) {
        for (let x = 0; x < columns; x++) {
          const start = y * tall * rowLength + x * wide;
          levels[(top + y) * columns + x] = levelAt(
            sample,
            start,
            wide,
            rowLength,
            values,
          );
        }
      }
    }
    return levels;
  });
