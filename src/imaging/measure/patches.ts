import type { Frame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import type { FrameShape } from '@/fits/shape';
import { meanOf } from '@/imaging/basics/statistics';
import type { Tile } from '@/imaging/basics/tile';
import type { Job } from '@/imaging/job';

import { PATCHES } from './limits';
import type { Runs } from './sample';
import { samplePlane } from './sample';

const SIDE = 7;
const ROWS = 4;
const MOST_COLUMNS = 64;

/** The least width and height that hold the patches. */
export const PATCHES_NEED = 64;

/** Unlike a median, it does not stick to whole counts. */
const trimmedMean = (values: number[]): number => {
  const sorted = Float32Array.from(values).sort();
  const cut = Math.floor(PATCHES.trimmed * sorted.length);
  return meanOf(sorted.subarray(cut, sorted.length - cut));
};

/** A patch's rows or columns at each of its places, which are even. */
const runsOver = (room: number, length: number): Runs => {
  const edge = PATCHES.edge * room;
  const step = (room - 2 * edge - length) / (SIDE - 1);
  const starts = Array.from({ length: SIDE }, (_, n) => (edge + n * step) & ~1);
  return { starts, length };
};

const runsOf = ({ width, height }: FrameShape): [down: Runs, across: Runs] => [
  runsOver(height, ROWS),
  runsOver(width, Math.min(2 * MOST_COLUMNS, 2 * Math.floor(width / SIDE / 2))),
];

/** Where the patches lie, row by row. */
export const patchAreas = (shape: FrameShape): Tile[] => {
  const [down, across] = runsOf(shape);
  return down.starts.flatMap((y) =>
    across.starts.map((x) => ({ x, y, width: across.length, height: ROWS })),
  );
};

/**
 * The level at 7 × 7 small patches from corner to corner, row by row, without
 * stars or hot pixels. Each cell of a mosaic and each plane counts the same.
 */
export const measurePatches = (frame: Frame, job: Job): Promise<number[]> =>
  withFrame(frame, async (open) => {
    const { channels } = frame.info;
    const [down, across] = runsOf(frame.info);
    const wide = across.length;
    const patches = Array.from({ length: SIDE * SIDE }, (): number[] => []);
    for (let plane = 0; plane < channels; plane++) {
      const sample = await samplePlane(open, plane, down, across);
      for (const [n, levels] of patches.entries()) {
        await job.checkpoint();
        const top = Math.floor(n / SIDE) * ROWS;
        for (let cell = 0; cell < 4; cell++) {
          const values: number[] = [];
          for (let y = top + (cell >> 1); y < top + ROWS; y += 2) {
            const start = (y * SIDE + (n % SIDE)) * wide;
            for (let i = start + (cell & 1); i < start + wide; i += 2)
              if (sample[i] === sample[i]) values.push(sample[i]!);
          }
          levels.push(trimmedMean(values));
        }
      }
    }
    return patches.map(meanOf);
  });
