import type { ByteSink, FrameFile } from '@/fits/file';
import { inspectFrame } from '@/fits/frame';
import type { MasterFiles } from '@/imaging/calibration/masters';
import { chooseAmongFiles } from '@/imaging/choice/among-files';
import { CHECKING_SHARE } from '@/imaging/choice/settle-choice';
import type { Job } from '@/imaging/job';
import { partOfJob } from '@/imaging/job';
import { flawIn, judgeLights } from '@/imaging/stars/judge-lights';
import { measureEach, measureLight } from '@/imaging/stars/measure-light';

import { chooseLights, findCountFault } from './choose-lights';
import { withMosaics } from './mosaics';
import type { StackRequest, StackResult } from './stack-lights';
import { MEASURING_SHARE, stackLights } from './stack-lights';

interface FilesRequest extends Omit<StackRequest, 'groups'> {
  lights: FrameFile[];
  /** Each holds for all the lights. A type that is left out is on Automatic. */
  masters: MasterFiles;
  /** What Automatic chooses from. */
  library?: FrameFile[];
}

const CHOSEN_AT = MEASURING_SHARE + CHECKING_SHARE;

/** What a project does at Start, with every tick left as the verdicts set it. */
export const stackFromFiles = async (
  { lights: files, masters, library = [], ...request }: FilesRequest,
  sink: ByteSink,
  job: Job,
): Promise<StackResult> => {
  const countFault = findCountFault(files.length);
  if (countFault) throw countFault;
  const headers = [];
  for (const file of files) {
    await job.checkpoint();
    const { info } = await inspectFrame(file);
    headers.push({ info, patternByHand: file.patternByHand });
  }
  const lights = await measureEach(
    withMosaics(headers),
    partOfJob(job, 0, MEASURING_SHARE),
    async ({ info, patternByHand }, n) => {
      const { name } = files[n]!;
      const file = { name, patternByHand, open: () => files[n]!.open() };
      return { name, info, file, ...(await measureLight(file, job)) };
    },
  );
  const { blocker, usable, skipped } = chooseLights(
    judgeLights(lights).map((verdict, n) => ({
      ...lights[n]!,
      verdict,
      flaw: flawIn(verdict),
    })),
  );
  if (blocker) throw blocker;
  await job.checkpoint();

  const { groups, ...remarks } = await chooseAmongFiles(
    usable.map((index) => ({ ...lights[index]!, index })),
    masters,
    library,
    partOfJob(job, MEASURING_SHARE, CHOSEN_AT),
  );
  const result = await stackLights(
    { ...request, groups },
    sink,
    partOfJob(job, CHOSEN_AT, 1),
  );
  const stacked = groups.flatMap((group) => group.lights);
  const amongFiles = <T extends { index: number }>(light: T): T => ({
    ...light,
    index: stacked[light.index]!.index,
  });
  return {
    ...result,
    frames: result.frames.map(amongFiles),
    skipped: [...skipped, ...result.skipped.map(amongFiles)].sort(
      (a, b) => a.index - b.index,
    ),
    notes: [...remarks.notes, ...result.notes],
    warnings: [...remarks.warnings, ...result.warnings],
  };
};
