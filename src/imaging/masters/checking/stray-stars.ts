import { isFault } from '@/fits/fault';
import type { Frame } from '@/fits/frame';
import type { Job } from '@/imaging/job';
import { findStars } from '@/imaging/stars/find-stars';
import { searchFor } from '@/imaging/stars/measure-light';
import type { StarProfile } from '@/imaging/stars/star-profile';

import type { Profile } from './profile';
import type { Check } from './verdict';
import { verdictOf } from './verdict';

const FEWEST_STARS = 5;
// Clumps of hot pixels hold less light for their peak, and cosmic rays are sharper or drawn out.
const STAR = { fluxPerPeak: 4, radius: 1, elongation: 1.6 };
// Few of a real dark's spots are wide, so trailed stars show by their number.
const TRAILED = { fewest: 20, share: 0.6 };
// Undersampled stars on a mosaic differ this much.
const ONE_SHAPE = { radius: 0.2, elongation: 0.1, share: 0.45 };
const SUSPECTS = 2;

/** One lens draws every star alike. A thick sensor's cosmic rays are as wide, but of every length. */
const shareOneShape = (profiles: StarProfile[]): boolean => {
  const countLike = ({ hfr, elongation }: StarProfile): number =>
    profiles.filter(
      (other) =>
        Math.abs(other.hfr / hfr - 1) < ONE_SHAPE.radius &&
        Math.abs(other.elongation / elongation - 1) < ONE_SHAPE.elongation,
    ).length;
  return (
    Math.max(0, ...profiles.map(countLike)) >= ONE_SHAPE.share * profiles.length
  );
};

export const showsStars = async (frame: Frame, job: Job): Promise<boolean> => {
  const spots = await findStars(frame, searchFor(frame.info), job);
  const wide = spots.filter(
    ({ flux, level }) => flux >= STAR.fluxPerPeak * level,
  );
  const profiles = wide.flatMap(({ profile }) => profile ?? []);
  if (!shareOneShape(profiles)) return false;
  const round = profiles.filter(
    ({ hfr, elongation }) => hfr >= STAR.radius && elongation < STAR.elongation,
  );
  return (
    round.length >= FEWEST_STARS ||
    wide.length >= Math.max(TRAILED.fewest, TRAILED.share * spots.length)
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
    .slice(0, SUSPECTS);
  for (const suspect of suspects) {
    if (!(await search(suspect, job))) continue;
    for (const profile of set) await search(profile, job);
    break;
  }
  return (rest) =>
    rest.map((profile) => (searched.get(profile) ? verdictOf('stars') : null));
};
