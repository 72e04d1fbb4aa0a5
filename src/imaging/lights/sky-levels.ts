import { channelAt } from '@/fits/bayer';
import type { Frame } from '@/fits/frame';
import { readRows, withFrame } from '@/fits/frame';
import type { FrameInfo } from '@/fits/frame-info';
import { medianInPlace } from '@/imaging/basics/statistics';
import type { Calibration, DarkFit } from '@/imaging/calibration/calibration';
import { DARK_AS_IT_IS } from '@/imaging/calibration/calibration';
import type { RowCorrection } from '@/imaging/calibration/correction';
import { readCorrection } from '@/imaging/calibration/correction';
import type { Job } from '@/imaging/job';
import { noiseOfDifferences } from '@/imaging/measure/noise';

import type { SkyLevels } from './request';

const ROW_PAIRS = 20;
const CELLS_PER_ROW = 128;

/** The most that a sky meter holds at once. */
export const skyMeterBytes = ({ width, channels }: FrameInfo): number =>
  2 * ROW_PAIRS * channels * (16 * width + 4 * 16 * CELLS_PER_ROW);

/** Gives what measures a calibrated light's sky, always on the same spread of rows. */
export const createSkyMeter = async (
  { width, height, channels }: FrameInfo,
  calibration: Calibration,
  job: Job,
): Promise<(frame: Frame, darkFit?: DarkFit) => Promise<SkyLevels>> => {
  const pairs = Math.min(ROW_PAIRS, Math.ceil(height / 2));
  const corrections: RowCorrection[] = [];
  for (let plane = 0; plane < channels; plane++) {
    for (let n = 0; n < pairs; n++) {
      await job.checkpoint();
      const first = 2 * Math.floor(((n + 0.5) * height) / pairs / 2);
      const count = Math.min(2, height - first);
      corrections.push(
        await readCorrection(calibration, { plane, first, count }),
      );
    }
  }
  const stride = 2 * Math.ceil(width / 2 / CELLS_PER_ROW);

  return (frame, { scale } = DARK_AS_IT_IS) =>
    withFrame(frame, async (open) => {
      await job.checkpoint();
      const { bayerPattern } = frame.info;
      const colours = Array.from(
        { length: bayerPattern ? 3 : channels },
        () => ({
          values: [] as number[],
          differences: [] as number[],
        }),
      );
      const read = await Promise.all(
        corrections.map(({ rows }) => readRows(open, rows)),
      );
      corrections.forEach(({ rows, offset, current, gain }, n) => {
        const stored = read[n]!;
        const calibrated = (i: number): number =>
          (stored[i]! -
            (offset ? offset[i]! : 0) -
            (current ? (scale - 1) * current[i]! : 0)) *
          (gain ? gain[i]! : 1);
        for (let cell = 0; cell < 2 * rows.count; cell++) {
          const [column, row] = [cell & 1, cell >> 1];
          const { values, differences } =
            colours[
              bayerPattern ? channelAt(bayerPattern, column, row) : rows.plane
            ]!;
          const end = (row + 1) * width;
          for (let i = row * width + column; i < end; i += stride) {
            const value = calibrated(i);
            if (value === value) values.push(value);
            const difference = i + 2 < end ? value - calibrated(i + 2) : NaN;
            if (difference === difference)
              differences.push(difference < 0 ? -difference : difference);
          }
        }
      });
      return {
        levels: colours.map(({ values }) => medianInPlace(values)),
        noise: colours.map(({ differences }) =>
          noiseOfDifferences(differences),
        ),
      };
    });
};
