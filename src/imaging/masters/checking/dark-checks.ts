import { lowerMedian, meanOf, median } from '@/imaging/basics/statistics';
import { rounded } from '@/imaging/basics/wording';
import {
  DARKS,
  FEWEST_FRAMES,
  GLOW,
  HOT_COUNT,
  TIMES_USUAL,
  WARMTH,
} from '@/imaging/masters/limits';

import { isStriped } from './banding';
import {
  medianGrid,
  minus,
  PLANE,
  reliefOf,
  shareOf,
  tileLimit,
  without,
  worstOf,
} from './grids';
import { jumpsOf, lowest } from './groups';
import type { Profile } from './profile';
import { noiseAsSeen } from './profile';
import { currentsOf, hotCount } from './spots';
import type { Check, Verdict } from './verdict';
import { verdictOf } from './verdict';

const noiseOf = ({ frame, noise }: Profile): number =>
  noiseAsSeen(frame.info, noise);

/** A small frame's noise is itself known only roughly. */
const noiseFloor = ({ frame: { info } }: Profile, floor: number): number =>
  Math.max(floor, TIMES_USUAL / Math.sqrt(info.width * info.height));

const otherLevel = (counts: number): Verdict =>
  verdictOf(
    'level',
    { counts: rounded(Math.abs(counts)) },
    counts < 0 ? 'checks.reasons.lowLevel' : undefined,
  );

const hasMany = (count: number, other: number): boolean =>
  count > HOT_COUNT.times * other + HOT_COUNT.more;

/** A cooled camera's dark has a bias's level and noise, and only its hot pixels give it away. */
export const exposedCheck: Check = (set) => {
  const usual = median(lowest(set.map(hotCount), Number));
  return set.map((bias) =>
    hasMany(hotCount(bias), usual) ? verdictOf('hotPixels') : null,
  );
};

/** A bias among darks lacks their hot pixels, which neither a leak nor an offset brings. */
export const unexposedCheck: Check = (set) => {
  // Among lights, the spots may be sharp stars.
  if (set.some(({ spots }) => spots.wide > 0)) return [];
  const usual = lowerMedian(set.map(hotCount));
  const middle = set.find((dark) => hotCount(dark) === usual)!;
  return set.map((dark) =>
    hasMany(usual, hotCount(dark)) && dark.level < middle.level - noiseOf(dark)
      ? otherLevel(dark.level - middle.level)
      : null,
  );
};

/** Only 8 bits can round a real dark to nothing. At offset 0 most of its pixels may be zeros. */
export const blankCheck: Check = (set) => {
  if (set[0]!.frame.info.bitpix === 8) return [];
  const usual = medianGrid(set.map(({ tiles }) => tiles));
  const least = median(set.map(noiseOf));
  return set.map(({ tiles }) =>
    tiles.some((tile, i) => tile === 0 && usual[i]! > least)
      ? verdictOf('level', undefined, 'checks.reasons.blank')
      : null,
  );
};

/** Light all over a frame brings its own noise, which an offset does not, and leaves the hot pixels as they are, which warmth does not. */
export const litCheck: Check = (set) => {
  const darkest = lowest(set, ({ level }) => level);
  const level = median(darkest.map((dark) => dark.level));
  const sigma = median(darkest.map(noiseOf));
  const slack = 1 + noiseFloor(set[0]!, DARKS.shotNoise);
  return currentsOf(set, darkest).map((current, n) => {
    const excess = set[n]!.level - level;
    const noise = noiseOf(set[n]!) / sigma;
    const isLit = Number.isNaN(current)
      ? excess > DARKS.litSigmas * sigma && noise > DARKS.litNoiseTimes
      : excess > DARKS.levelSigmas * sigma &&
        noise > slack * Math.max(current, 1);
    return isLit ? otherLevel(excess) : null;
  });
};

/** A leak only adds light, so the darkest frames are the standard, however few. */
export const leakCheck: Check = (set) => {
  const usual = medianGrid(set.map(({ tiles }) => tiles));
  const lightOf = ({ tiles }: Profile): number => {
    const excess = minus(tiles, usual);
    return meanOf(excess) - (1 - DARKS.driftWeight) * median(excess);
  };
  const ranked = lowest(set, lightOf, Infinity);
  const darkest = ranked.slice(0, FEWEST_FRAMES);
  const sigma = median(darkest.map(noiseOf));
  const reliefs = ranked.map(({ tiles }) => reliefOf(tiles));
  const limit = tileLimit(reliefs, {
    least: DARKS.leakSigmas.least * sigma,
    most: DARKS.leakSigmas.most * sigma,
  });
  const relief = medianGrid(reliefs.slice(0, FEWEST_FRAMES));
  const glow = without(relief, PLANE);
  const everywhere = median(relief.map(Math.abs));

  return currentsOf(set, darkest).map((current, n) => {
    const gaps = reliefOf(minus(set[n]!.tiles, relief));
    // A change with the shape of the glow is the glow's, as far as settling or warmth can go.
    const settled = Math.min(Math.abs(shareOf(gaps, glow)), GLOW.settling);
    const warmed = GLOW.perWarmth * Math.abs(current - 1) || 0;
    const share = GLOW.jitter + settled + warmed;
    const leaks = gaps.some(
      (gap, i) =>
        Math.abs(gap) - share * (Math.abs(relief[i]!) + everywhere) >
        Math.max(limit, TIMES_USUAL * set[n]!.tileNoise),
    );
    const values = { counts: rounded(worstOf(gaps)) };
    return leaks ? verdictOf(isStriped(gaps) ? 'bands' : 'leak', values) : null;
  });
};

/** A jump in level or noise: another offset, gain or exposure. A step that warming explains is none. */
export const jumpCheck: Check = (set) => {
  const sigma = median(set.map(noiseOf));
  const currents = currentsOf(set, set);
  const jumps = (figures: number[], gap: number): number[] =>
    jumpsOf(figures, (lower, upper) => {
      const step = currents[upper]! / currents[lower]!;
      // Hot pixels that jump too bear out a smaller gap.
      if (step > WARMTH.mostStep) return gap / 2;
      return step > WARMTH.leastStep ? Infinity : gap;
    });
  const levels = set.map(({ level }) => level);
  const noises = jumps(
    set.map(noiseOf),
    sigma * noiseFloor(set[0]!, DARKS.noiseChange),
  );
  return jumps(levels, DARKS.levelSigmas * sigma).map((jump, n) => {
    if (jump) return otherLevel(jump);
    const found = noiseOf(set[n]!);
    const usual = rounded(found - noises[n]!);
    return noises[n]
      ? verdictOf('noise', { found: rounded(found), usual })
      : null;
  });
};
