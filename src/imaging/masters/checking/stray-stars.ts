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

/** One lens draws every star alike, round or trailed. A thick sensor's cosmic rays are as wide, but of every length. */
export const areStars = (spots: StarProfile[]): boolean => {
  const { leastHfr, fewest, alikeShare, hfrSpread, shapeSpread } = STRAY_STARS;
  return spots.some(({ hfr, elongation }) => {
    const { length } = spots.filter(
      (other) =>
        Math.abs(other.hfr / hfr - 1) < hfrSpread &&
        Math.abs(other.elongation / elongation - 1) < shapeSpread,
    );
    return (
      hfr >= leastHfr && length >= Math.max(fewest, alikeShare * spots.length)
    );
  });
};

export const showsStars = async (frame: Frame, job: Job): Promise<boolean> =>
  areStars(
    (await findStars(frame, searchFor(frame.info), job))
      .filter(({ flux, level }) => flux >= STRAY_STARS.fluxPerPeak * level)
      .flatMap(({ profile }) => profile ?? []),
  );

/** A frame that has gone proves nothing; the build will name it. */
export const unlessGone = <T>(work: Promise<T>): Promise<T | null> =>
  work.catch((error) => {
    if (isFault(error) && error.code !== 'cancelled') return null;
    throw error;
  });

// A set is reviewed again after every change to it.
const searched = new WeakMap<Profile, boolean>();

const search = async (profile: Profile, job: Job): Promise<boolean> => {
  const shows =
    searched.get(profile) ?? (await unlessGone(showsStars(profile.frame, job)));
  if (shows !== null) searched.set(profile, shows);
  return shows ?? false;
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
