import type { Frame } from '@/fits/frame';
import type { MasterType } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import { majorityOf } from '@/imaging/basics/majority';
import { meanOf } from '@/imaging/basics/statistics';
import { sizeText } from '@/imaging/basics/wording';
import type { Job } from '@/imaging/job';
import { FEWEST_FRAMES } from '@/imaging/masters/limits';

import { bandsCheck, flickerCheck } from './banding';
import { masterTypeOf } from './check-sets';
import {
  blankCheck,
  exposedCheck,
  jumpCheck,
  leakCheck,
  litCheck,
  unexposedCheck,
} from './dark-checks';
import { dustCheck } from './dust';
import { evennessCheck } from './evenness';
import { estimatePedestal, unlitCheck } from './flat-light';
import { GRID } from './frame-sample';
import { exposureNote, saturationCheck, setFullScale } from './full-scale';
import { fullWellCheck } from './full-well';
import { headerChecks, temperatureNote, typeName } from './header-checks';
import { provenOtherType, warnOfSetType } from './likeness';
import type { CheckedFile, Profile } from './profile';
import { isProfile } from './profile';
import { prepareStarCheck } from './stray-stars';
import type { Subtraction } from './subtraction';
import { planSubtraction, warnOfBias } from './subtraction';
import type { TwoGroups } from './two-groups';
import { describeGroups } from './two-groups';
import type { Check, Verdict } from './verdict';
import { isKeptByDefault, verdictOf } from './verdict';

export interface Review {
  /** One for each file, in order. */
  verdicts: Verdict[];
  /** The camera's ceiling, for flats. */
  fullScale: number | null;
  subtraction: Subtraction | null;
  /** Where the frames that differ from the kept ones could make a master of their own. */
  groups: TwoGroups | null;
  /** About the set as a whole. */
  warnings: Phrase[];
}

/** Each check sees only the frames that the earlier ones let through. A frame keeps its first note. */
const sift = (
  set: Profile[],
  checks: Check[],
  found = new Map<CheckedFile, Verdict>(),
): Profile[] =>
  checks.reduce((rest, check) => {
    const verdicts = rest.length > 0 ? check(rest) : [];
    return rest.filter((profile, index) => {
      const verdict = verdicts[index];
      const passes = !verdict || isKeptByDefault(verdict);
      if (verdict && !(passes && found.has(profile)))
        found.set(profile, verdict);
      return passes;
    });
  }, set);

/** The frames whose headers agree with the set's. `found` gets the others' verdicts. */
export const alikeFrames = (
  type: MasterType,
  set: Profile[],
  found?: Map<CheckedFile, Verdict>,
): Profile[] => {
  const alike = sift(set, headerChecks(type), found);
  // Stray lights do not set the size, and no tick brings in a frame of another.
  const usual = alike[0] && sizeText(alike[0].frame.info);
  for (const profile of set) {
    const size = sizeText(profile.frame.info);
    if (usual && size !== usual)
      found?.set(profile, verdictOf('size', { found: size, usual }));
  }
  return alike;
};

/** The master type that most headers state. */
export const statedType = (checked: CheckedFile[]): MasterType | null =>
  majorityOf(
    checked
      .filter(isProfile)
      .map(({ frame }) => masterTypeOf(frame.info) ?? null),
  );

/** Tiles of a few pixels, or with no noise, say nothing that could be held against a frame. */
const isComparable = (type: MasterType, set: Profile[]): boolean =>
  set.some(
    ({ frame: { info }, noise }) =>
      info.width >= 2 * GRID.columns &&
      info.height >= 2 * GRID.rows &&
      (type === 'flat' || noise > 0),
  );

/** Leaves out what is spoiled whatever the rest are like, and gives the checks for what remains. */
const siftSpoiled = async (
  type: MasterType,
  set: Profile[],
  subtraction: Subtraction | null,
  found: Map<CheckedFile, Verdict>,
  job: Job,
): Promise<[Profile[], Check[]]> => {
  if (!isComparable(type, set)) return [set, []];
  if (type === 'flat') {
    const unlit = unlitCheck(subtraction && meanOf(subtraction.tiles));
    const lit = sift(set, [unlit, fullWellCheck, flickerCheck], found);
    const pedestal = subtraction ? 0 : estimatePedestal(lit);
    const bias = subtraction?.tiles ?? set[0]!.tiles.map(() => pedestal);
    return [lit, [dustCheck, evennessCheck(bias)]];
  }
  // A failed download or a bias would be the darkest of darks, and so their standard.
  const tooDark = type === 'dark' ? [blankCheck, unexposedCheck] : [blankCheck];
  const unlit = sift(set, [...tooDark, litCheck], found);
  const stars = await prepareStarCheck(unlit, job);
  const exposed = type === 'bias' ? [stars, exposedCheck] : [stars];
  return [sift(unlit, exposed, found), [leakCheck, bandsCheck, jumpCheck]];
};

/** Judges frames for a master. Throws when `bias`, which only flats take, does not fit them. */
export const reviewSet = async (
  type: MasterType,
  checked: CheckedFile[],
  bias: Frame | null,
  job: Job,
): Promise<Review> => {
  const found = new Map<CheckedFile, Verdict>();
  const alike = alikeFrames(type, checked.filter(isProfile), found);
  await job.checkpoint();
  const flat = type === 'flat' ? alike[0]?.frame : undefined;
  const fullScale = flat ? setFullScale(alike) : null;
  const subtraction =
    flat && bias ? await planSubtraction(flat, bias, job) : null;
  const warnings = [warnOfSetType(type, alike) ?? []].flat();
  if (bias && subtraction) warnings.push(...warnOfBias(bias, alike));
  if (flat && !bias && !flat.info.biasRemoved)
    warnings.push({ key: 'checks.noBias' });

  const other = await provenOtherType(type, alike, job);
  const otherType: Check = (set) =>
    set.map(() => other && verdictOf('type', { found: typeName(other) }));
  const typed = sift(
    alike,
    [otherType, ...(flat ? [saturationCheck] : [])],
    found,
  );
  const [sound, checks] = await siftSpoiled(
    type,
    typed,
    subtraction,
    found,
    job,
  );
  const kept = sift(sound, checks, found);
  if (fullScale) sift(kept, [exposureNote(fullScale)], found);
  if (type === 'dark') sift(kept, [temperatureNote], found);

  // The rest are a second group if most of them pass the same checks among themselves.
  const rest = sound.filter((profile) => !kept.includes(profile));
  const second = rest.length < FEWEST_FRAMES ? [] : sift(rest, checks);
  const groups =
    Math.min(kept.length, second.length) >= FEWEST_FRAMES &&
    second.length > rest.length / 2
      ? describeGroups(type, checked, [kept, second])
      : null;
  const values = { kept: kept.length, other: second.length };
  if (groups) warnings.push({ key: 'checks.twoGroups', values });
  const verdicts = checked.map((file) =>
    isProfile(file)
      ? (found.get(file) ?? verdictOf('good'))
      : verdictOf('unreadable', { cause: file.cause }),
  );
  return { verdicts, fullScale, subtraction, groups, warnings };
};
