import { channelAt } from '@/fits/bayer';
import type { Frame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import type { FrameInfo } from '@/fits/frame-info';
import { medianInPlace } from '@/imaging/basics/statistics';
import type { Calibration } from '@/imaging/calibration/calibration';
import type { RowCorrection as Correction } from '@/imaging/calibration/correction';
import { readCorrection } from '@/imaging/calibration/correction';
import { readCorrectedRows } from '@/imaging/combine/calibrated-rows';
import type { Background } from '@/imaging/combine/request';
import type { Job } from '@/imaging/job';
import { noiseOfDifferences } from '@/imaging/measure/noise';

const ROW_PAIRS = 20;
const CELLS_PER_ROW = 128;

/** The most that a background meter holds at once. */
export const backgroundBytes = ({ width, channels }: FrameInfo): number =>
  2 * ROW_PAIRS * channels * (8 * width + 4 * 16 * CELLS_PER_ROW);

/** Gives what measures a calibrated light's sky, always on the same spread of rows. */
export const createBackgroundMeter = async (
  { width, height, channels, bayerPattern }: FrameInfo,
  calibration: Calibration,
  job: Job,
): Promise<(frame: Frame) => Promise<Background>> => {
  const pairs = Math.min(ROW_PAIRS, Math.ceil(height / 2));
  const corrections: Correction[] = [];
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

  return (frame) =>
    withFrame(frame, async (open) => {
      const colours = Array.from(
        { length: bayerPattern ? 3 : channels },
        () => ({
          values: [] as number[],
          differences: [] as number[],
        }),
      );
      for (const correction of corrections) {
        await job.checkpoint();
        const { plane, count } = correction.rows;
        const rows = await readCorrectedRows(open, correction);
        for (let cell = 0; cell < 2 * count; cell++) {
          const [column, row] = [cell & 1, cell >> 1];
          const { values, differences } =
            colours[
              bayerPattern ? channelAt(bayerPattern, column, row) : plane
            ]!;
          const end = (row + 1) * width;
          for (let i = row * width + column; i < end; i += stride) {
            const value = rows[i]!;
            if (value === value) values.push(value);
            const difference = i + 2 < end ? value - rows[i + 2]! : NaN;
            if (difference === difference)
              differences.push(difference < 0 ? -difference : difference);
          }
        }
      }
      return {
        levels: colours.map(({ values }) => medianInPlace(values)),
        noise: colours.map(({ differences }) =>
          noiseOfDifferences(differences),
        ),
      };
    });
};
