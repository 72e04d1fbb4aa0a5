import { findFrameLimitFault } from '@/fits/limits';
import type { Phrase } from '@/i18n/phrase';
import { majorityOf } from '@/imaging/basics/majority';
import type { Job } from '@/imaging/job';
import type { MasterHeader } from '@/imaging/matching/rank';

import { findTooFewFault, keptFrames } from './building/build-from-files';
import { describeMaster } from './building/master-header';
import type { CheckedSet } from './checking/check-sets';
import type { CheckedFile } from './checking/profile';
import { isProfile } from './checking/profile';
import { reviewSet } from './checking/review';
import type { Verdict } from './checking/verdict';
import { isKeptByDefault } from './checking/verdict';
import { FEWEST_FRAMES } from './limits';
import type { PlacedFile } from './mistyped';
import { splitByNight } from './sorting/frame-sets';

/** One master to be. `info` is the header that it will have. */
export interface JudgedSet<F> extends MasterHeader {
  folder: string | null;
  files: F[];
  /** One for each file. Both are empty for a set past the frame limit. */
  checked: CheckedFile[];
  verdicts: Verdict[];
  usable: number;
  warnings: Phrase[];
  /** How the plan came to make it a set, where the headers would not have. */
  notes: { phrase: Phrase; needsLook: boolean }[];
  /** Why it cannot be built. */
  fault: Phrase | null;
}

/** So that the checks do not hold a header against a frame whose type is settled. */
const asRetyped = (
  sample: CheckedFile,
  { retyped }: PlacedFile,
): CheckedFile => {
  if (!isProfile(sample) || !retyped?.type) return sample;
  const info = { ...sample.frame.info, imageType: retyped.type };
  return { ...sample, frame: { ...sample.frame, info } };
};

const judgeSet = async <F extends PlacedFile>(
  { type, files, checked }: CheckedSet<F>,
  job: Job,
): Promise<JudgedSet<F>> => {
  const { verdicts, warnings } = await reviewSet(type, checked, null, job);
  const kept = keptFrames(checked, verdicts);
  const sources = files.map(({ source }) => source);
  const fault =
    findFrameLimitFault(files.length) ??
    findTooFewFault(
      sources.map(({ file }) => file),
      verdicts,
    );
  const isMistyped = sources.some(
    ({ info, retyped }) => info.imageType && retyped?.type && !retyped.byHand,
  );
  return {
    type,
    info: kept.length > 0 ? describeMaster(type, kept) : files[0]!.info,
    folder: files[0]!.folder,
    files: sources,
    checked,
    verdicts,
    usable: kept.length,
    // What comes off a flat is settled only when it is built.
    warnings: warnings.filter(({ key }) => key !== 'checks.noBias'),
    notes: isMistyped
      ? [
          {
            phrase: {
              key: 'checks.sets.mistyped',
              values: { type: { key: `checks.types.${type}` } },
            },
            needsLook: false,
          },
        ]
      : [],
    fault: fault?.phrase ?? null,
  };
};

/** Bias or darks of several nights make one master if they agree. If that costs a master's worth of frames, each night makes its own. */
export const judgeByNight = async <F extends PlacedFile>(
  { type, files, checked: samples }: CheckedSet<F>,
  job: Job,
): Promise<JudgedSet<F>[]> => {
  const checked = samples.map((one, n) => asRetyped(one, files[n]!.source));
  const whole = await judgeSet({ type, files, checked }, job);
  const nights = splitByNight(files.map((file, n) => ({ ...file, n })));
  if (nights.length < 2 || checked.length < whole.usable + FEWEST_FRAMES)
    return [whole];

  const apart: JudgedSet<F>[] = [];
  for (const night of nights) {
    const set = await judgeSet(
      { type, files: night, checked: night.map(({ n }) => checked[n]!) },
      job,
    );
    const regained = night
      .filter((_, k) => isKeptByDefault(set.verdicts[k]!))
      .map(({ n }) => whole.verdicts[n]!)
      .filter((verdict) => !isKeptByDefault(verdict));
    // Light that leaked all night would look like this too, so the user is told.
    const finding = majorityOf(regained.map((verdict) => verdict.finding));
    if (finding && 2 * regained.length > set.usable)
      set.notes.push({
        phrase: {
          key: 'checks.sets.otherNight',
          values: { finding: { key: `checks.traits.${finding}` } },
        },
        needsLook: true,
      });
    apart.push(set);
  }
  const used = (sets: JudgedSet<F>[]): number =>
    sets.reduce((sum, set) => sum + (set.fault ? 0 : set.usable), 0);
  return used(apart) >= used([whole]) + FEWEST_FRAMES ? apart : [whole];
};
