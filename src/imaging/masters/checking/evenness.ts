import { timeOf } from '@/fits/frame-info';
import { meanOf } from '@/imaging/basics/statistics';
import { tenths } from '@/imaging/basics/wording';
import {
  EVENNESS,
  FEWEST_FRAMES,
  FLAT_LIGHT,
  SHUTTER,
  TIMES_USUAL,
} from '@/imaging/masters/limits';

import { isStriped } from './banding';
import {
  DOME,
  medianGrid,
  minus,
  PLANE,
  shareOf,
  tileLimit,
  TILTS,
  without,
  worstOf,
} from './grids';
import { gather, jumpsOf, largestOf, lowest } from './groups';
import type { Profile } from './profile';
import type { Check, Verdict } from './verdict';
import { verdictOf } from './verdict';

interface Flat {
  profile: Profile;
  /** Its tiles' difference from the set's, as shares of their light. */
  change: number[];
  /** That, less a plane: twilight's gradient turns. */
  bend: number[];
  /** What noise can do to a tile. */
  error: number;
}

/** In the order given, where a header has no time. */
const inShotOrder = (set: Profile[]): Profile[] => {
  const times = set.map(({ frame }) => timeOf(frame.info));
  return times.includes(null)
    ? set
    : lowest(set, (_, n) => times[n]!, Infinity);
};

const flatsOf = (set: Profile[], bias: number[]): Flat[] => {
  const lights = set.map(({ tiles }) => minus(tiles, bias));
  const levels = lights.map(meanOf);
  const shapes = lights.map((tiles, n) => tiles.map((one) => one / levels[n]!));
  const usual = medianGrid(shapes);
  return set.map((profile, n) => {
    // A tile in deep shadow holds too little light to be divided by.
    const change = minus(shapes[n]!, usual).map(
      (gain, i) => gain / Math.max(usual[i]!, FLAT_LIGHT.dark),
    );
    const error = (TIMES_USUAL * profile.tileNoise) / levels[n]!;
    return { profile, change, bend: without(change, PLANE), error };
  });
};

const bendOf = (flats: Flat[]): number[] =>
  medianGrid(flats.map(({ bend }) => bend));

/** The longest flats, if the set changes as 1 ÷ exposure, as a shutter's shadow does. */
const leastShuttered = (flats: Flat[]): Flat[] | null => {
  const speedOf = ({ profile }: Flat): number =>
    1 / (profile.frame.info.exposureSec ?? NaN);
  const bySpeed = lowest(flats, speedOf, Infinity);
  const [long, short] = [bySpeed[0]!, bySpeed.at(-1)!];
  const range = speedOf(short) - speedOf(long);
  const shadow = minus(short.bend, long.bend);
  const depth = worstOf(shadow);
  if (!(depth < SHUTTER.longestSec * range)) return null;
  const following = flats.filter((flat) => {
    const share = (speedOf(flat) - speedOf(long)) / range;
    const found = shareOf(minus(flat.bend, long.bend), shadow);
    return Math.abs(found - share) < SHUTTER.misfit;
  });
  return following.length > SHUTTER.following * flats.length
    ? bySpeed.slice(0, FEWEST_FRAMES)
    : null;
};

/**
 * Dew dims the middle and stray light comes in at the rim, so the clear group has the brightest
 * middle, and otherwise it is the largest. But light that has crept away since the first is dew anywhere.
 */
const clearestOf = (groups: Flat[][], flats: Flat[]): Flat[] => {
  const fewest = Math.min(FEWEST_FRAMES, largestOf(groups).length);
  const steady = groups.filter(({ length }) => length >= fewest);
  const [last, next] = [steady[0]!.at(-1)!, steady[1]?.[0]];
  const hasCrept = next && flats.indexOf(next) > flats.indexOf(last) + 2;
  if (hasCrept && next.profile.level < last.profile.level) return steady[0]!;
  const middles = steady.map((group) => shareOf(bendOf(group), DOME));
  const least = Math.max(...middles) - EVENNESS.change.least;
  return largestOf(steady.filter((_, n) => middles[n]! >= least));
};

const uneven = (change: number[], size: number): Verdict =>
  verdictOf(isStriped(change) ? 'flicker' : 'uneven', {
    percent: tenths(100 * size),
  });

/** Flats differ in level alone. `bias` has the tiles of their pedestal. */
export const evennessCheck =
  (bias: number[]): Check =>
  (set) => {
    const flats = flatsOf(inShotOrder(set), bias);
    const { width, height } = set[0]!.frame.info;
    const spared =
      width * height < EVENNESS.smallFrame ? EVENNESS.sparedTiles : 0;
    const bends = flats.map(({ bend }) => bend);
    const limit = tileLimit(bends, EVENNESS.change, spared);
    const distance = ({ bend }: Flat, from: number[]): number =>
      worstOf(minus(bend, from), spared);
    const isLike = (flat: Flat, bend: number[]): boolean =>
      distance(flat, bend) <= limit + flat.error;

    const groups = gather(flats, ([first], flat) => isLike(flat, first!.bend));
    const longest = groups.length > 1 ? leastShuttered(flats) : null;
    const standard = longest ?? clearestOf(groups, flats);
    const bend = bendOf(standard);
    const change = medianGrid(standard.map((flat) => flat.change));
    const found = new Map<Profile, Verdict>();
    const even = flats.filter((flat) => {
      if (standard.includes(flat) || isLike(flat, bend)) return true;
      const verdict = uneven(minus(flat.change, change), distance(flat, bend));
      found.set(
        flat.profile,
        longest ? verdictOf('shutter', verdict.reason.values) : verdict,
      );
    });
    for (const tilt of TILTS) {
      jumpsOf(
        even.map((flat) => shareOf(flat.change, tilt)),
        (a, b) =>
          EVENNESS.change.least + Math.max(even[a]!.error, even[b]!.error),
      ).forEach((jump, n) => {
        if (jump) found.set(even[n]!.profile, uneven(tilt, Math.abs(jump)));
      });
    }
    return set.map((profile) => found.get(profile) ?? null);
  };
