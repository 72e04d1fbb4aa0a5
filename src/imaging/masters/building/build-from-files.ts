import { Fault } from '@/fits/fault';
import type { ByteSink, FrameFile } from '@/fits/file';
import { inspectFrame } from '@/fits/frame';
import type { Phrase } from '@/i18n/phrase';
import type { Job } from '@/imaging/job';
import { partOfJob } from '@/imaging/job';
import type { CheckedFile, Profile } from '@/imaging/masters/checking/profile';
import { isProfile, profileFiles } from '@/imaging/masters/checking/profile';
import { reviewSet } from '@/imaging/masters/checking/review';
import type { Verdict } from '@/imaging/masters/checking/verdict';
import { isKept } from '@/imaging/masters/checking/verdict';
import { FEWEST_FRAMES } from '@/imaging/masters/limits';

import type { MasterRecipe } from './build-master';
import { buildMaster } from './build-master';

export type Ticks = readonly (boolean | undefined)[];

interface MasterOrder extends Pick<MasterRecipe, 'type' | 'method' | 'kappa'> {
  files: FrameFile[];
  /** A master bias or dark-flat, for flats. */
  bias: FrameFile | null;
  /** The user's tick for each file, where they have set one. */
  ticks?: Ticks;
}

export interface MasterReport {
  used: FrameFile[];
  excluded: { file: FrameFile; reason: Phrase }[];
  warnings: Phrase[];
  /** One frame's noise, in the master's units. */
  frameNoise: number;
}

const CHECKS_SHARE_OF_TIME = 0.1;

const about = ({ name }: FrameFile, cause: Phrase): Phrase => ({
  key: 'faults.inFile',
  values: { name, cause },
});

export const keptFrames = (
  checked: CheckedFile[],
  verdicts: Verdict[],
  ticks?: Ticks,
): Profile[] =>
  checked.filter((_, n) => isKept(verdicts[n]!, ticks?.[n])).filter(isProfile);

const leftOut = (
  files: FrameFile[],
  verdicts: Verdict[],
  ticks?: Ticks,
): MasterReport['excluded'] =>
  verdicts.flatMap((verdict, n) => {
    if (isKept(verdict, ticks?.[n])) return [];
    const reason: Phrase = isKept(verdict)
      ? { key: 'checks.unticked' }
      : verdict.reason;
    return { file: files[n]!, reason };
  });

export const findTooFewFault = (
  files: FrameFile[],
  verdicts: Verdict[],
  ticks?: Ticks,
): Fault | null => {
  const excluded = leftOut(files, verdicts, ticks);
  const values = {
    usable: files.length - excluded.length,
    fewest: FEWEST_FRAMES,
  };
  if (values.usable >= FEWEST_FRAMES) return null;
  const [first] = excluded;
  return new Fault(
    'too-few-frames',
    first
      ? {
          key: 'checks.tooFewBecause',
          values: { ...values, first: about(first.file, first.reason) },
        }
      : { key: 'checks.tooFew', values },
  );
};

/** `checked` holds one sample for each of the order's files. */
export const buildCheckedFiles = async (
  { files, bias, ticks, ...recipe }: MasterOrder,
  checked: CheckedFile[],
  sink: ByteSink,
  job: Job,
): Promise<MasterReport> => {
  const { verdicts, subtraction, warnings } = await reviewSet(
    recipe.type,
    checked,
    bias && (await inspectFrame(bias)),
    job,
  );
  const tooFew = findTooFewFault(files, verdicts, ticks);
  if (tooFew) throw tooFew;
  const frames = keptFrames(checked, verdicts, ticks);
  const { frameNoise, filledStars } = await buildMaster(
    { ...recipe, frames, subtraction },
    sink,
    job,
  );
  if (filledStars > 0)
    warnings.push({ key: 'checks.filledStars', values: { n: filledStars } });
  return {
    frameNoise,
    used: frames.map(({ frame }) => frame.file),
    excluded: leftOut(files, verdicts, ticks),
    warnings: [
      ...warnings,
      ...(subtraction?.notes ?? []),
      ...verdicts.flatMap(({ severity, reason }, n) =>
        severity === 'note' ? [about(files[n]!, reason)] : [],
      ),
    ],
  };
};

/** The Master Builder with every tick left as the checks set it. */
export const buildMasterFromFiles = async (
  order: MasterOrder,
  sink: ByteSink,
  job: Job,
): Promise<MasterReport> => {
  if (order.bias && order.type !== 'flat') {
    throw new Fault('bad-input', { key: 'checks.biasForFlatsOnly' });
  }
  return buildCheckedFiles(
    order,
    await profileFiles(order.files, partOfJob(job, 0, CHECKS_SHARE_OF_TIME)),
    sink,
    partOfJob(job, CHECKS_SHARE_OF_TIME, 1),
  );
};
