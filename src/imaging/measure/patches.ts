import type { Frame } from '@/fits/frame';
import { readRows, withFrame } from '@/fits/frame';
import { meanOf } from '@/imaging/basics/statistics';
import type { Job } from '@/imaging/job';

const SIDE = 7;
const ROWS = 4;
const MOST_COLUMNS = 64;
// Overscan and a shutter's shadow lie at the very edge.
const EDGE_SHARE = 0.02;
const TRIMMED_SHARE = 0.2;

/** The least width and height that hold the patches. */
export const PATCHES_NEED = 64;

/** Unlike a median, it does not stick to whole counts. */
const trimmedMean = (values: number[]): number => {
  const sorted = Float32Array.from(values).sort();
  const cut = Math.floor(TRIMMED_SHARE * sorted.length);
  return meanOf([...sorted.subarray(cut, sorted.length - cut)]);
};

/** The even place of the nth patch of a row or column of them. */
const placeOf = (n: number, size: number, room: number): number => {
  const edge = EDGE_SHARE * room;
  return (
    2 * Math.floor((edge + (n * (room - 2 * edge - size)) / (SIDE - 1)) / 2)
  );
};

/**
 * The level at 7 × 7 small patches from corner to corner, row by row, without
 * stars or hot pixels. Each cell of a mosaic and each plane counts the same.
 */
export const measurePatches = (frame: Frame, job: Job): Promise<number[]> =>
  withFrame(frame, async (open) => {
    const { width, height, channels } = frame.info;
    const wide = Math.min(2 * MOST_COLUMNS, 2 * Math.floor(width / SIDE / 2));
    const patches = Array.from({ length: SIDE * SIDE }, (): number[] => []);
    for (let plane = 0; plane < channels; plane++) {
      for (let down = 0; down < SIDE; down++) {
        await job.checkpoint();
        const first = placeOf(down, ROWS, height);
        const rows = await readRows(open, { plane, first, count: ROWS });
        for (let across = 0; across < SIDE; across++) {
          const left = placeOf(across, wide, width);
          for (let cell = 0; cell < 4; cell++) {
            const values: number[] = [];
            for (let y = cell >> 1; y < ROWS; y += 2) {
              const start = y * width + left;
              for (let i = start + (cell & 1); i < start + wide; i += 2)
                if (rows[i] === rows[i]) values.push(rows[i]!);
            }
            patches[down * SIDE + across]!.push(trimmedMean(values));
          }
        }
      }
    }
    return patches.map(meanOf);
  });
