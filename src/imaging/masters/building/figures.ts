import { cellAt } from '@/fits/bayer';
import { findNumber } from '@/fits/cards';
import type { Frame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import type { MasterType } from '@/fits/frame-info';
import { prepareFlat } from '@/imaging/calibration/flat-means';
import { FLAT_FLOOR } from '@/imaging/calibration/limits';
import { measureMasterFrame, WORD_SCALE } from '@/imaging/calibration/units';
import type { Job } from '@/imaging/job';
import { profileFrame } from '@/imaging/masters/checking/profile';
import { measureFlatness } from '@/imaging/measure/flatness';
import { countBadPixels } from '@/imaging/measure/hot-pixels';
import { forEachStrip } from '@/imaging/measure/strips';

import { FILLED_STARS_KEY } from './master-header';

export type MasterFigures =
  | {
      kind: 'unlit';
      /** In counts, also for a master stored as 0–1. */
      level: number;
      noise: number;
      hotPixels: number;
      /** What the stored values were multiplied by. */
      scale: number;
    }
  | {
      kind: 'flat';
      /** The share of the centre's light that the corners lack. */
      cornerFalloff: number | null;
      /** Pixels under the flat floor, which calibration leaves as they are. */
      deadPixels: number;
      filledStars: number;
    };

const countDeadPixels = async (frame: Frame, job: Job): Promise<number> => {
  const { cellMeans } = await prepareFlat(frame, frame, job);
  const { width } = frame.info;
  let dead = 0;
  await withFrame(frame, (open) =>
    forEachStrip(open, job, (values, { plane, first, count }) => {
      for (let row = 0; row < count; row++) {
        for (let column = 0; column < 2; column++) {
          const cell = cellAt(column, first + row, plane);
          const floor = FLAT_FLOOR * cellMeans[cell]!;
          const end = (row + 1) * width;
          for (let i = row * width + column; i < end; i += 2) {
            if (!(values[i]! >= floor)) dead++;
          }
        }
      }
    }),
  );
  return dead;
};

export const measureMaster = async (
  frame: Frame,
  type: MasterType,
  job: Job,
): Promise<MasterFigures> => {
  const { level, noise } = await profileFrame(frame);
  if (type === 'flat') {
    const flatness = await measureFlatness(frame, job);
    return {
      kind: 'flat',
      cornerFalloff: flatness === null ? null : 1 - flatness,
      deadPixels: await countDeadPixels(frame, job),
      filledStars: findNumber(frame.cards, FILLED_STARS_KEY) ?? 0,
    };
  }
  const { fullScale } = await measureMasterFrame(frame, job);
  // Half of full scale is no dark's level, so such values are counts.
  const scale = fullScale === 1 && level < 0.5 ? WORD_SCALE : 1;
  return {
    kind: 'unlit',
    level: scale * level,
    noise: scale * noise,
    hotPixels: (await countBadPixels(frame, job)).hotPixels,
    scale,
  };
};
