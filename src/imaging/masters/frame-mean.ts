import type { Frame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import type { Job } from '@/imaging/job';
import { forEachStrip } from '@/imaging/measure/strips';

/** Of every pixel that is not missing. */
export const frameMean = (frame: Frame, job: Job): Promise<number> =>
  withFrame(frame, async (open) => {
    let total = 0;
    let pixels = 0;
    await forEachStrip(open, job, (values) => {
      let sum = 0;
      let known = values.length;
      for (let i = 0, end = values.length; i < end; i++) {
        const value = values[i]!;
        if (value === value) sum += value;
        else known--;
      }
      total += sum;
      pixels += known;
    });
    return total / pixels;
  });
