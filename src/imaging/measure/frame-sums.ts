import { cellAt } from '@/fits/bayer';
import type { Frame } from '@/fits/frame';
import { readStoredRows, withFrame } from '@/fits/frame';
import type { Job } from '@/imaging/job';
import { inLanes, lanesFor } from '@/imaging/pool/lanes';

import type { CellSum, ColumnSums, StoredRows } from './cell-sums';
import { SUM_COLUMNS } from './cell-sums';

const SAMPLES_PER_READ = 500_000;

/** Exact sums over a whole frame, by `cellAt`. */
export const sumCells = (frame: Frame, job: Job): Promise<CellSum[]> =>
  withFrame(frame, async (open) => {
    const { width, height, channels } = frame.info;
    const step = Math.ceil(SAMPLES_PER_READ / width);
    const cells = Array.from({ length: 4 * channels }, () => ({
      sum: 0,
      count: 0,
    }));
    for (let plane = 0; plane < channels; plane++) {
      const parts: ColumnSums[][] = [];
      await inLanes(
        Math.ceil(height / step),
        lanesFor(job.pool.threads),
        async (n) => {
          const rows = {
            plane,
            first: n * step,
            count: Math.min(step, height - n * step),
          };
          const load = async (): Promise<StoredRows> => ({
            bytes: await readStoredRows(open, rows),
            encoding: { ...frame.encoding },
            width,
          });
          parts[n] = await job.pool.run(SUM_COLUMNS, load, job.checkpoint);
        },
      );
      parts.flat().forEach((row, y) => {
        for (const column of [0, 1]) {
          const cell = cells[cellAt(column, y, plane)]!;
          cell.sum += row[column]!.sum;
          cell.count += row[column]!.count;
        }
      });
    }
    return cells;
  });

/** NaN when they hold no pixel. */
export const meanOfCells = (cells: CellSum[]): number =>
  cells.reduce((total, { sum }) => total + sum, 0) /
  cells.reduce((total, { count }) => total + count, 0);
