import { Fault } from '@/fits/fault';
import type { Frame } from '@/fits/frame';
import { UNMOVED } from '@/imaging/basics/placement';
import { masterName } from '@/imaging/basics/wording';
import type { Job } from '@/imaging/job';
import { partOfJob, reportFrames } from '@/imaging/job';
import { inLanes, lanesFor } from '@/imaging/pool/lanes';
import type { LightFigures } from '@/imaging/stars/figures';
import type { PackedGuides } from '@/imaging/stars/guide-stars';
import { packGuides } from '@/imaging/stars/guide-stars';
import { judgeLights } from '@/imaging/stars/judge-lights';
import { measureLightWithStars } from '@/imaging/stars/measure-light';

import type { AlignedLights, StarredLight } from './align';
import { alignLights } from './align';
import type { Alignment } from './alignment';
import { checkStack, FEWEST_LIGHTS } from './check';

interface FittingLight {
  index: number;
  frame: Frame;
  kept: boolean;
}

interface Measurement {
  figures: LightFigures;
  guides: PackedGuides;
}

const MEASURED_UNTIL = 0.9;

const measureAll = async (
  lights: FittingLight[],
  job: Job,
): Promise<Measurement[]> => {
  const measurements = new Array<Measurement>(lights.length);
  let done = 0;
  reportFrames(job, 'measuring', done, lights.length);
  await inLanes(lights.length, lanesFor(job.pool.threads), async (n) => {
    const { figures, stars } = await measureLightWithStars(
      lights[n]!.frame,
      job,
    );
    measurements[n] = { figures, guides: packGuides(stars) };
    reportFrames(job, 'measuring', ++done, lights.length);
  });
  return measurements;
};

/** Stars vouch for a mislabelled light; without them the header has the last word. */
const leaveUnaligned = (lights: StarredLight[]): AlignedLights => {
  const labelled = lights.some(({ frame }) => frame.info.imageType === 'light');
  const result: AlignedLights = { aligned: [], skipped: [] };
  for (const { index, frame } of lights) {
    const { imageType } = frame.info;
    if (labelled && imageType && imageType !== 'light') {
      const values = { type: masterName(imageType) };
      const reason = { key: 'stacking.notALight', values } as const;
      result.skipped.push({ index, reason });
    } else result.aligned.push({ index, frame, placement: UNMOVED });
  }
  return result;
};

/** Measures, judges and aligns lights whose headers agree. Each is searched for stars once. */
export const chooseLights = async (
  lights: FittingLight[],
  alignment: Alignment,
  job: Job,
): Promise<AlignedLights> => {
  const measurements = await measureAll(
    lights,
    partOfJob(job, 0, MEASURED_UNTIL),
  );
  const measured = lights.map(({ frame: { file, info }, kept }, n) => ({
    name: file.name,
    patternByHand: file.patternByHand,
    info,
    kept,
    figures: measurements[n]!.figures,
  }));
  const verdicts = judgeLights(measured);
  const check = checkStack(
    measured.map((light, n) => ({ ...light, verdict: verdicts[n] })),
    {},
  );
  if (check.blocker) throw check.blocker;

  const usable = check.usable.map((n) => ({
    ...lights[n]!,
    guides: measurements[n]!.guides,
  }));
  const { aligned, skipped } =
    alignment === 'none'
      ? leaveUnaligned(usable)
      : await alignLights(usable, alignment, partOfJob(job, MEASURED_UNTIL, 1));
  if (aligned.length < FEWEST_LIGHTS) {
    const { index, reason } = skipped[0]!;
    const unmatched = alignment !== 'none' && reason.key !== 'stacking.turned';
    throw new Fault('too-few-frames', {
      key: unmatched ? 'stacking.noneAligned' : 'stacking.oneLeft',
      values: {
        reference: aligned[0]!.frame.file.name,
        name: lights.find((light) => light.index === index)!.frame.file.name,
        reason,
      },
    });
  }
  for (const { index, reason } of check.skipped)
    skipped.push({ index: lights[index]!.index, reason });
  return { aligned, skipped };
};
