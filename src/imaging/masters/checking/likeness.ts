import type { Frame } from '@/fits/frame';
import type { FrameType, MasterType } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import type { Job } from '@/imaging/job';
import {
  LIKE_A_FLAT,
  LONGEST_BIAS_SEC,
  SHORTEST_DARK_SEC,
} from '@/imaging/masters/limits';
import { measureFlatness } from '@/imaging/measure/flatness';

import { fullScaleOf } from './full-scale';
import { expectedType, typeName } from './header-checks';
import type { Profile } from './profile';
import { profileFrame } from './profile';
import { showsStars, unlessGone } from './stray-stars';

/** Far above its own noise, and either high on the scale or divided by its mean. */
const isBright = ({ frame, level, noise, peak }: Profile): boolean => {
  const normalised =
    frame.info.bitpix < 0 && Math.abs(level - 1) < LIKE_A_FLAT.nearOne;
  return (
    level > LIKE_A_FLAT.sigmas * noise &&
    (normalised || level > LIKE_A_FLAT.level * fullScaleOf(frame.info, peak))
  );
};

/** Whether an unlit frame is a bias or a dark, where its exposure tells. */
const unlitType = ({ frame: { info } }: Profile): MasterType | null => {
  if (info.exposureSec === null) return null;
  if (info.exposureSec >= LONGEST_BIAS_SEC) return 'dark';
  return info.exposureSec <= SHORTEST_DARK_SEC ? 'bias' : null;
};

const looksLike = (found: FrameType, chosen: MasterType): Phrase => ({
  key: 'checks.looksLike',
  values: { found: typeName(found), chosen: typeName(chosen) },
});

const headerSays = (found: FrameType, chosen: MasterType): Phrase => ({
  ...looksLike(found, chosen),
  key: 'checks.headerSays',
});

/** Why a whole set seems not to be of the chosen type, if it does. */
export const warnOfSetType = (
  chosen: MasterType,
  set: Profile[],
): Phrase | null => {
  if (set.length === 0) return null;
  const stated = expectedType(set, chosen);
  if (stated && stated !== chosen) return headerSays(stated, chosen);
  if (chosen === 'flat') return null;
  if (set.every(isBright)) return looksLike('flat', chosen);
  return chosen === 'bias' && set.every((one) => unlitType(one) === 'dark')
    ? looksLike('dark', chosen)
    : null;
};

/** What a file's pixels and exposure make it look like. */
export interface Likeness {
  stated: FrameType | null;
  /** The types that it could be, the likeliest first. */
  plausible: FrameType[];
}

export const judgeLikeness = async (
  frame: Frame,
  job: Job,
): Promise<Likeness> => {
  const profile = await profileFrame(frame);
  const plausible = async (): Promise<FrameType[]> => {
    if (await showsStars(frame, job)) return ['light'];
    if (isBright(profile)) return ['flat'];
    const { level, noise, peak } = profile;
    const flatness = (await measureFlatness(frame, job)) ?? 1;
    if (
      flatness < LIKE_A_FLAT.corners &&
      (1 - flatness) * level > LIKE_A_FLAT.cornerSigmas * noise
    ) {
      return ['flat'];
    }
    const type = unlitType(profile);
    const unlit: FrameType[] = type ? [type] : ['dark', 'bias'];
    return level > LIKE_A_FLAT.possibleLevel * fullScaleOf(frame.info, peak)
      ? [...unlit, 'flat']
      : unlit;
  };
  return { stated: frame.info.imageType, plausible: await plausible() };
};

const kindOf = (type: FrameType): FrameType =>
  type === 'bias' ? 'dark' : type;

/** The other type that a set's headers state, where its pixels bear them out. */
export const provenOtherType = async (
  chosen: MasterType,
  set: Profile[],
  job: Job,
): Promise<FrameType | null> => {
  const stated = expectedType(set, chosen);
  if (!stated || kindOf(stated) === kindOf(chosen)) return null;
  // Twilight flats have stars too.
  if (chosen === 'flat' && isBright(set[0]!)) return null;
  const found = await unlessGone(judgeLikeness(set[0]!.frame, job));
  return found && kindOf(found.plausible[0]!) === kindOf(stated)
    ? stated
    : null;
};

/** Why a file seems not to be a master of the chosen type, if it does. */
export const warnOfMasterType = (
  chosen: MasterType,
  { stated, plausible }: Likeness,
): Phrase | null => {
  if (stated && stated !== chosen) return headerSays(stated, chosen);
  return plausible.includes(chosen) ? null : looksLike(plausible[0]!, chosen);
};
