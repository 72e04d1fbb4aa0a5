import type { Frame } from '@/fits/frame';
import { median } from '@/imaging/basics/statistics';
import { masterName } from '@/imaging/basics/wording';
import type { Calibration } from '@/imaging/calibration/calibration';
import { measureFrame } from '@/imaging/calibration/units';
import type { Background, CombineRequest } from '@/imaging/combine/request';
import type { Job, Stage } from '@/imaging/job';
import type { Offset } from '@/imaging/stars/match-stars';

import { createAligner } from './align';
import type { Alignment } from './alignment';
import { createBackgroundMeter } from './background';
import type { SkippedLight } from './check';
import { conformLight } from './conform';

interface Light {
  index: number;
  frame: Frame;
}

interface PlacedLight extends Light, Offset {
  background: Background;
}

export const reportFrames = (
  job: Job,
  stage: Stage,
  done: number,
  total: number,
): void => job.report({ stage, done, total, fraction: done / total });

/** Each light's shift against the first, and its sky, or why it cannot be stacked. */
export const placeLights = async (
  lights: Light[],
  calibration: Calibration,
  alignment: Alignment,
  job: Job,
): Promise<{ placed: PlacedLight[]; skipped: SkippedLight[] }> => {
  const stage = alignment === 'none' ? 'measuring' : 'aligning';
  reportFrames(job, stage, 0, lights.length);
  const reference = await measureFrame(lights[0]!.frame, job);
  const align =
    alignment === 'none' ? null : await createAligner(reference.frame, job);
  const measure = await createBackgroundMeter(
    reference.frame.info,
    calibration,
    job,
  );

  const labelled = reference.frame.info.imageType === 'light';

  const place = async ({
    index,
    frame: stored,
  }: Light): Promise<PlacedLight | SkippedLight> => {
    const first = stored === reference.frame;
    const { imageType } = stored.info;
    // Stars vouch for a mislabelled light; without them the header has the last word.
    if (!align && labelled && imageType && imageType !== 'light') {
      const values = { type: masterName(imageType) };
      return { index, reason: { key: 'stacking.notALight', values } };
    }
    const frame = first
      ? stored
      : conformLight(await measureFrame(stored, job), reference);
    const offset = align && !first ? await align(frame) : { dx: 0, dy: 0 };
    if ('reason' in offset) return { index, ...offset };
    const background = await measure(frame);
    return background.levels.every(Number.isNaN)
      ? { index, reason: { key: 'stacking.blank' } }
      : { index, frame, ...offset, background };
  };

  const placed: PlacedLight[] = [];
  const skipped: SkippedLight[] = [];
  for (const light of lights) {
    const outcome = await place(light);
    if ('reason' in outcome) skipped.push(outcome);
    else placed.push(outcome);
    reportFrames(job, stage, placed.length + skipped.length, lights.length);
  }
  return { placed, skipped };
};

/** A sky that brightens or fades would swamp a median's ranks and a clip's σ. */
export const levelSkies = (
  placed: PlacedLight[],
): Pick<CombineRequest, 'inputs' | 'background'> => {
  const { levels } = placed[0]!.background;
  return {
    inputs: placed.map(({ frame, dx, dy, background }) => ({
      frame,
      dx,
      dy,
      levelOffsets: levels.map(
        (level, channel) => level - background.levels[channel]! || 0,
      ),
    })),
    background: {
      levels,
      noise: levels.map(
        (_, channel) =>
          median(placed.map(({ background }) => background.noise[channel]!)) ||
          0,
      ),
    },
  };
};
