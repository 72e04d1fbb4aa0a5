import type { Tile } from '@/imaging/basics/tile';
import type { Calibration } from '@/imaging/calibration/calibration';
import type { RowCorrection as Correction } from '@/imaging/calibration/correction';
import { readCorrection } from '@/imaging/calibration/correction';
import type { Job } from '@/imaging/job';

export interface StripCorrection {
  offset: Float32Array | null;
  gain: Float32Array | null;
  /** Where each frame's held rows start in them. */
  starts: number[];
}

export const PIXELS_PER_RUN = 200_000;

/**
 * Gathers the correction of every row that a strip's frames hold. Shifted
 * frames meet a row in different strips, so it is kept while strips ask for it.
 */
export const createStripCorrections = (
  calibration: Calibration,
  width: number,
  job: Job,
): ((plane: number, held: Tile[]) => Promise<StripCorrection>) => {
  const longestRun = Math.ceil(PIXELS_PER_RUN / width);
  let kept = new Map<number, Promise<Correction>>();
  let keptPlane = 0;
  let latest: Promise<unknown> = Promise.resolve();

  /** For each of the sorted rows, the run of rows that holds it. */
  const runsFor = (plane: number, rows: number[]): Promise<Correction>[] => {
    const runs =
      plane === keptPlane ? kept : new Map<number, Promise<Correction>>();
    rows.forEach((first, n) => {
      if (runs.has(first)) return;
      let count = 1;
      while (
        count < longestRun &&
        rows[n + count] === first + count &&
        !runs.has(first + count)
      )
        count++;
      const run = latest
        .then(job.checkpoint)
        .then(() => readCorrection(calibration, { plane, first, count }));
      latest = run.then(
        () => null,
        () => null,
      );
      for (let row = first; row < first + count; row++) runs.set(row, run);
    });
    kept = new Map(rows.map((row) => [row, runs.get(row)!]));
    keptPlane = plane;
    return [...kept.values()];
  };

  return async (plane, held) => {
    if (calibration.subtract.length === 0 && !calibration.flat)
      return { offset: null, gain: null, starts: held.map(() => 0) };
    const needed = new Set<number>();
    for (const { y, height } of held)
      for (let row = y; row < y + height; row++) needed.add(row);
    const rows = [...needed].sort((a, b) => a - b);
    const runs = await Promise.all(runsFor(plane, rows));
    const gather = (part: 'offset' | 'gain'): Float32Array | null => {
      const gathered = new Float32Array(rows.length * width);
      runs.forEach((run, n) => {
        const start = (rows[n]! - run.rows.first) * width;
        gathered.set(run[part]!.subarray(start, start + width), n * width);
      });
      return gathered;
    };
    return {
      offset: calibration.subtract.length > 0 ? gather('offset') : null,
      gain: calibration.flat && gather('gain'),
      starts: held.map(({ y }) => Math.max(0, rows.indexOf(y)) * width),
    };
  };
};
