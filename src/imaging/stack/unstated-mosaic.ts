import type { Frame } from '@/fits/frame';
import { NO_CALIBRATION } from '@/imaging/calibration/calibration';
import type { Job } from '@/imaging/job';

import { createBackgroundMeter } from './background';

// Smaller frames have too few pixels for a cell's median to mean anything.
const LEAST_SIDE = 64;

/** Whether a light taken for mono has the chequered sky of a colour camera. */
export const hidesMosaic = async (frame: Frame, job: Job): Promise<boolean> => {
  const { info, file } = frame;
  if (info.colourFormat !== 'mono' || file.patternByHand) return false;
  if (Math.min(info.width, info.height) < LEAST_SIDE) return false;
  // The greens lie on one diagonal or on the other.
  for (const bayerPattern of ['RGGB', 'GRBG'] as const) {
    const measure = await createBackgroundMeter(
      { ...info, bayerPattern },
      NO_CALIBRATION,
      job,
    );
    const { levels, noise } = await measure(frame);
    if (Math.max(...levels) - Math.min(...levels) > Math.max(...noise))
      return true;
  }
  return false;
};
