import type { FrameInfo, MasterType } from '@/fits/frame-info';
import { sameSize } from '@/fits/shape';
import type { Phrase } from '@/i18n/phrase';
import { masterName } from '@/imaging/basics/wording';

import type { Target, TraitMatch, TraitName } from './traits';
import { compareTraits } from './traits';

/** Best first. Only a master of another size cannot be used. */
export const FITS = ['full', 'unknown', 'differs', 'other-size'] as const;
export type Fit = (typeof FITS)[number];

export interface Match {
  fit: Fit;
  /** Never empty: "Matches", or each difference and then each unknown. */
  reasons: Phrase[];
  traits: TraitMatch[];
}

const reasonsOf = (
  traits: TraitMatch[],
  state: TraitMatch['state'],
): Phrase[] =>
  traits.flatMap((trait) => (trait.state === state && trait.reason) || []);

/** A full match states, and agrees on, all that the target states. */
export const matchMaster = (
  type: MasterType,
  master: FrameInfo,
  target: Target,
): Match => {
  const [first] = target.frames;
  if (first && !sameSize(master, first))
    return {
      fit: 'other-size',
      reasons: [{ key: 'matching.otherSize' }],
      traits: [],
    };
  const traits = compareTraits(type, master, target);
  const differences = reasonsOf(traits, 'differs');
  if (master.builtWithoutBias) differences.push({ key: 'matching.noBias' });
  const reasons = [...differences, ...reasonsOf(traits, 'unknown')];
  if (reasons.length === 0)
    return { fit: 'full', reasons: [{ key: 'matching.matches' }], traits };
  return {
    fit: differences.length > 0 ? 'differs' : 'unknown',
    reasons,
    traits,
  };
};

const differenceIn = ({ traits }: Match, names: TraitName[]): Phrase | null =>
  traits.find(
    ({ trait, state }) => state === 'differs' && names.includes(trait),
  )?.reason ?? null;

/** Of the frames' camera, as it was binned, and for a flat of their filter. */
export const isClose = (match: Match): boolean =>
  match.fit !== 'other-size' &&
  !differenceIn(match, ['camera', 'binning', 'filter']);

/** A difference that rules out a master that is close. Exposure, temperature and date do not. */
export const otherSettingIn = (match: Match): Phrase | null =>
  differenceIn(match, ['readout', 'gain', 'offset']);

/** Whether the headers leave a master for the pixels to judge. */
export const isEligible = (match: Match): boolean =>
  isClose(match) && !otherSettingIn(match);

/** One for each stated difference between a master and the lights. None of them blocks. */
export const warnOfDifferences = (
  type: MasterType,
  master: FrameInfo,
  lights: readonly FrameInfo[],
): Phrase[] =>
  reasonsOf(
    matchMaster(type, master, { kind: 'lights', frames: lights }).traits,
    'differs',
  ).map((reason) => ({
    key: 'matching.warning',
    values: { master: masterName(type), reason },
  }));
