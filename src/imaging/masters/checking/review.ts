import type { Frame } from '@/fits/frame';
import type { MasterType } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import { majorityOf } from '@/imaging/basics/majority';
import { sizeText } from '@/imaging/basics/wording';
import type { Job } from '@/imaging/job';

import { flickerCheck } from './banding';
import { masterTypeOf } from './check-sets';
import { twiceCheck } from './copies';
import {
  blankCheck,
  darkChecks,
  litCheck,
  unexposedCheck,
} from './dark-checks';
import { evennessCheck } from './evenness';
import {
  dustCheck,
  exposureNote,
  fullWellCheck,
  saturationCheck,
  setFullScale,
} from './flat-checks';
import {
  depthCheck,
  longBiasCheck,
  RAW_CHECKS,
  settingChecks,
  temperatureNote,
  typeCheck,
  typeName,
} from './header-checks';
import { provenOtherType, warnOfSetType } from './likeness';
import type { CheckedFile, Profile } from './profile';
import { isProfile } from './profile';
import { prepareStarCheck } from './stray-stars';
import type { Subtraction } from './subtraction';
import { planSubtraction, warnOfBias } from './subtraction';
import type { Check, Verdict } from './verdict';
import { isKeptByDefault, verdictOf } from './verdict';

export interface Review {
  /** One for each file, in order. */
  verdicts: Verdict[];
  /** The camera's ceiling, for flats. */
  fullScale: number | null;
  subtraction: Subtraction | null;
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

const sizeOf = ({ frame }: Profile): string => sizeText(frame.info);

/** The frames whose headers agree with the set's. `found` gets the others' verdicts. */
export const alikeFrames = (
  type: MasterType,
  set: Profile[],
  found?: Map<CheckedFile, Verdict>,
): Profile[] => {
  // Stray lights, however many, do not set the size.
  const usual = majorityOf(sift(set, [typeCheck(type)]).map(sizeOf))!;
  const sizeCheck: Check = (all) =>
    all.map((profile) =>
      sizeOf(profile) === usual
        ? null
        : verdictOf('size', { found: sizeOf(profile), usual }),
    );
  return sift(
    set,
    [
      sizeCheck,
      twiceCheck,
      typeCheck(type),
      ...RAW_CHECKS,
      depthCheck,
      ...settingChecks(type),
      ...(type === 'bias' ? [longBiasCheck] : []),
    ],
    found,
  );
};

/** The master type that most headers state. */
export const statedType = (checked: CheckedFile[]): MasterType | null =>
  majorityOf(
    checked
      .filter(isProfile)
      .map(({ frame }) => masterTypeOf(frame.info) ?? null),
  );

/** Judges frames for a master. Throws when `bias`, which only flats take, does not fit them. */
export const reviewSet = async (
  type: MasterType,
  checked: CheckedFile[],
  bias: Frame | null,
  job: Job,
): Promise<Review> => {
  const found = new Map<CheckedFile, Verdict>();
  const alike = alikeFrames(type, checked.filter(isProfile), found);
  const review: Review = {
    verdicts: [],
    fullScale: null,
    subtraction: null,
    warnings: [],
  };
  await job.checkpoint();

  const [first] = alike;
  const otherType = await provenOtherType(type, alike, job);
  if (first && type === 'flat') {
    review.fullScale = setFullScale(alike);
    review.subtraction =
      bias && (await planSubtraction(first.frame, bias, job));
    const evenness = evennessCheck(review.subtraction?.tiles ?? null);
    const note = exposureNote(review.fullScale);
    sift(
      alike,
      [saturationCheck, fullWellCheck, flickerCheck, dustCheck, evenness, note],
      found,
    );
    if (bias && review.subtraction)
      review.warnings.push(...warnOfBias(bias, alike));
    if (!bias && !first.frame.info.biasRemoved) {
      review.warnings.push({ key: 'checks.noBias' });
    }
  } else if (!otherType) {
    const tooDark = [blankCheck, ...(type === 'dark' ? [unexposedCheck] : [])];
    const unlit = sift(alike, [...tooDark, litCheck], found);
    const starCheck = await prepareStarCheck(unlit, job);
    const notes = type === 'dark' ? [temperatureNote] : [];
    sift(unlit, [starCheck, ...darkChecks(type), ...notes], found);
  }
  if (otherType) {
    const verdict = verdictOf('type', { found: typeName(otherType) });
    alike.forEach((profile) => found.set(profile, verdict));
  }
  const warning = warnOfSetType(type, alike);
  if (warning) review.warnings.unshift(warning);

  review.verdicts = checked.map((file) =>
    isProfile(file)
      ? (found.get(file) ?? verdictOf('good'))
      : verdictOf('unreadable', { cause: file.cause }),
  );
  return review;
};
