import { isFault } from '@/fits/fault';
import type { Frame } from '@/fits/frame';
import type { Job } from '@/imaging/job';
import { STRAY_STARS } from '@/imaging/masters/limits';
import { findStars } from '@/imaging/stars/find-stars';
import { searchFor } from '@/imaging/stars/measure-light';
import type { StarProfile } from '@/imaging/stars/star-profile';

import type { Profile } from './profile';
import type { Check } from './verdict';
import { verdictOf } from './verdict';

/** One lens draws every star alike. A thick sensor's cosmic rays are as wide, but of every length. */
const shareOneShape = (profiles: StarProfile[]): boolean => {
  const countLike = ({ hfr, elongation }: StarProfile): number =>
    profiles.filter(
      (other) =>
        Math.abs(other.hfr / hfr - 1) < STRAY_STARS.oneShapeHfr &&
        Math.abs(other.elongation / elongation - 1) <
          STRAY_STARS.oneShapeElongation,
    ).length;
  return (
    Math.max(0, ...profiles.map(countLike)) >=
    STRAY_STARS.oneShapeShare * profiles.length
  );
};

export const showsStars = async (frame: Frame, job: Job): Promise<boolean> => {
  const spots = await findStars(frame, searchFor(frame.info), job);
  const wide = spots.filter(
    ({ flux, level }) => flux >= STRAY_STARS.fluxPerPeak * level,
  );
  const profiles = wide.flatMap(({ profile }) => profile ?? []);
  if (!shareOneShape(profiles)) return false;
  const round = profiles.filter(
    ({ hfr, elongation }) =>
      hfr >= STRAY_STARS.leastHfr && elongation < STRAY_STARS.mostElongation,
  );
  return (
    round.length >= STRAY_STARS.fewest ||
    wide.length >=
      Math.max(
        STRAY_STARS.fewestTrailed,
        STRAY_STARS.trailedShare * spots.length,
      )
  );
};

// A set is reviewed again after every change to it.
const searched = new WeakMap<Profile, boolean>();

const search = async (profile: Profile, job: Job): Promise<boolean> => {
  try {
    if (!searched.has(profile))
      searched.set(profile, await showsStars(profile.frame, job));
  } catch (error) {
    // A frame that has gone proves nothing; the build will name it.
    if (!isFault(error) || error.code === 'cancelled') throw error;
  }
  return searched.get(profile) ?? false;
};

/**
 * Finds darks shot with the cap off. Searching a frame costs many times its
 * sample, so a set is searched only once its likeliest frames have shown stars.
 */
export const prepareStarCheck = async (
  set: Profile[],
  job: Job,
): Promise<Check> => {
  const suspects = set
    // Debayering spreads every hot pixel as wide as a star.
    .filter(({ spots, frame }) => spots.wide > 0 && frame.info.channels === 1)
    .sort((a, b) => b.spots.wide - a.spots.wide)
    .slice(0, STRAY_STARS.searched);
  for (const suspect of suspects) {
    if (!(await search(suspect, job))) continue;
    for (const profile of set) await search(profile, job);
    break;
  }
  return (rest) =>
    rest.map((profile) => (searched.get(profile) ? verdictOf('stars') : null));
};
