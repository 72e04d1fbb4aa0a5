import { Fault } from '@/fits/fault';
import type { ByteSink, FrameFile } from '@/fits/file';
import { inspectFrame } from '@/fits/frame';
import type { Phrase } from '@/i18n/phrase';
import type { Job } from '@/imaging/job';
import { partOfJob } from '@/imaging/job';

import type { MasterRecipe } from './build-master';
import { buildMaster } from './build-master';
import { isProfile, profileFiles } from './profile';
import { reviewSet } from './review';
import { FEWEST_FRAMES, isKeptByDefault } from './verdict';

interface MasterOrder extends Pick<MasterRecipe, 'type' | 'method' | 'kappa'> {
  files: FrameFile[];
  /** A master bias or dark-flat, for flats. */
  bias: FrameFile | null;
}

interface MasterReport {
  used: FrameFile[];
  excluded: { file: FrameFile; reason: Phrase }[];
  warnings: Phrase[];
}

const CHECKS_SHARE_OF_TIME = 0.1;

const about = ({ name }: FrameFile, cause: Phrase): Phrase => ({
  key: 'faults.inFile',
  values: { name, cause },
});

/** The Master Builder with every tick left as the checks set it. */
export const buildMasterFromFiles = async (
  { files, bias, ...recipe }: MasterOrder,
  sink: ByteSink,
  job: Job,
): Promise<MasterReport> => {
  if (bias && recipe.type !== 'flat') {
    throw new Fault('bad-input', { key: 'checks.biasForFlatsOnly' });
  }
  const checked = await profileFiles(
    files,
    partOfJob(job, 0, CHECKS_SHARE_OF_TIME),
  );
  const { verdicts, subtraction, warnings } = await reviewSet(
    recipe.type,
    checked,
    bias && (await inspectFrame(bias)),
    job,
  );
  const kept = verdicts.map(isKeptByDefault);
  const frames = checked.filter((_, n) => kept[n]).filter(isProfile);
  const excluded = files
    .map((file, n) => ({ file, reason: verdicts[n]!.reason }))
    .filter((_, n) => !kept[n]);
  if (frames.length < FEWEST_FRAMES && excluded[0]) {
    throw new Fault('too-few-frames', {
      key: 'checks.tooFewBecause',
      values: {
        usable: frames.length,
        fewest: FEWEST_FRAMES,
        first: about(excluded[0].file, excluded[0].reason),
      },
    });
  }

  await buildMaster(
    { ...recipe, frames, subtraction },
    sink,
    partOfJob(job, CHECKS_SHARE_OF_TIME, 1),
  );
  return {
    used: frames.map(({ frame }) => frame.file),
    excluded,
    warnings: [
      ...warnings,
      ...(subtraction?.notes ?? []),
      ...verdicts.flatMap(({ severity, reason }, n) =>
        severity === 'note' ? [about(files[n]!, reason)] : [],
      ),
    ],
  };
};
