import { Fault } from '@/fits/fault';
import type { Frame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import type { FrameInfo } from '@/fits/frame-info';
import type { Job } from '@/imaging/job';
import { forEachStrip } from '@/imaging/measure/strips';

import type { AppliedFlat } from './calibration';
import { storedOppositeWays } from './masters';

/** Each colour has its own mean, so that the panel's tint stays out of the picture. */
export const prepareFlat = async (
  frame: Frame,
  light: FrameInfo,
  job: Job,
): Promise<AppliedFlat> => {
  const { width, height, channels } = frame.info;
  const flipped = storedOppositeWays(frame.info, light);
  const cellMask = light.bayerPattern ? 3 : 0;
  const sums = new Float64Array(4 * channels);
  const counts = new Float64Array(4 * channels);
  await withFrame(frame, (open) =>
    forEachStrip(open, job, (values, { plane, first, count }) => {
      for (let row = 0; row < count; row++) {
        const y = flipped ? height - 1 - first - row : first + row;
        const end = (row + 1) * width;
        for (let column = 0; column < 2; column++) {
          let sum = 0;
          let known = (width + 1 - column) >> 1;
          for (let i = row * width + column; i < end; i += 2) {
            const value = values[i]!;
            if (value === value) sum += value;
            else known--;
          }
          const cell = 4 * plane + ((2 * (y & 1) + column) & cellMask);
          sums[cell]! += sum;
          counts[cell]! += known;
        }
      }
    }),
  );
  const cellMeans = Array.from(sums, (_, index) => {
    const cell = (index & ~3) | (index & cellMask);
    return sums[cell]! / counts[cell]!;
  });
  if (!cellMeans.every((mean) => mean > 0)) {
    throw new Fault('bad-input', { key: 'calibration.unlitFlat' });
  }
  return { frame, flipped, cellMeans };
};
