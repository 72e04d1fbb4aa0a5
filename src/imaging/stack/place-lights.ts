import type { Frame } from '@/fits/frame';
import { masterName } from '@/imaging/basics/wording';
import type { MeasuredFit } from '@/imaging/calibration/dark-fit';
import { fitDark } from '@/imaging/calibration/dark-fit';
import type { LightsPlan } from '@/imaging/calibration/plan-lights';
import { measureFrame } from '@/imaging/calibration/units';
import type { Job, Stage } from '@/imaging/job';
import type { Offset } from '@/imaging/stars/match-stars';

import { createAligner } from './align';
import type { Alignment } from './alignment';
import type { SkippedLight } from './check';
import { conformLight } from './conform';

interface Light {
  index: number;
  frame: Frame;
}

interface PlacedLight extends Light, Offset {
  darkFit: MeasuredFit;
}

export const reportFrames = (
  job: Job,
  stage: Stage,
  done: number,
  total: number,
): void => job.report({ stage, done, total, fraction: done / total });

/** Each light's shift against the first, and its dark's fit, or why it cannot be stacked. */
export const placeLights = async (
  lights: Light[],
  plan: LightsPlan,
  alignment: Alignment,
  job: Job,
): Promise<{ placed: PlacedLight[]; skipped: SkippedLight[] }> => {
  const stage = alignment === 'none' ? 'measuring' : 'aligning';
  reportFrames(job, stage, 0, lights.length);
  const reference = await measureFrame(lights[0]!.frame, job);
  const align =
    alignment === 'none' ? null : await createAligner(reference.frame, job);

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
    const light = first ? reference : await measureFrame(stored, job);
    const frame = first ? stored : conformLight(light, reference);
    const offset = align && !first ? await align(frame) : { dx: 0, dy: 0 };
    if ('reason' in offset) return { index, ...offset };
    return Number.isNaN(light.level)
      ? { index, reason: { key: 'stacking.blank' } }
      : { index, frame, ...offset, darkFit: await fitDark(plan, frame, job) };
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
