import type { MasterType } from '@/fits/frame-info';
import { meanOf, median } from '@/imaging/basics/statistics';
import { rounded } from '@/imaging/basics/wording';
import {
  DARKS,
  HOT_COUNT,
  STANDARD_FRAMES,
  TIMES_USUAL,
} from '@/imaging/masters/limits';

import { isStriped, swingsOf } from './banding';
import {
  canCompare,
  medianGrid,
  minus,
  outlierLimit,
  reliefOf,
  rmsOf,
  scatterOf,
  worstOf,
} from './grids';
import type { Profile } from './profile';
import { noiseAsSeen } from './profile';
import { currentAgainst } from './spots';
import type { Check } from './verdict';
import { verdictOf } from './verdict';

const noiseOf = ({ frame, noise }: Profile): number =>
  noiseAsSeen(frame.info, noise);

const isComparable = (set: Profile[]): boolean =>
  canCompare(set) &&
  median(set.map(noiseOf)) > 0 &&
  set.some(({ noise }) => noise > 0);

/** A small frame's noise is itself known only roughly. */
const noiseFloor = ({ frame: { info } }: Profile, floor: number): number =>
  Math.max(floor, DARKS.noiseErrors / Math.sqrt(info.width * info.height));

/** Each frame's dark current as a multiple of the standard frames'. NaN where nothing tells. */
const currentsOf = (set: Profile[], standard: Profile[]): number[] => {
  const middle = [...standard].sort(
    (a, b) => a.spots.hot.places.length - b.spots.hot.places.length,
  )[standard.length >> 1]!;
  const byHotPixels = currentAgainst(middle.spots);
  const tempOf = ({ frame }: Profile): number => frame.info.ccdTempC ?? NaN;
  const currentOf = (profile: Profile): number =>
    byHotPixels(profile.spots) ||
    2 ** ((tempOf(profile) - tempOf(middle)) / DARKS.doublingC);
  const usual = median(standard.map(currentOf));
  return set.map((profile) => currentOf(profile) / usual);
};

const darkestFirst = (set: Profile[]): Profile[] => {
  const usual = medianGrid(set.map(({ tiles }) => tiles));
  return set
    .map((profile) => {
      const excess = minus(profile.tiles, usual);
      const light = meanOf(excess) - (1 - DARKS.driftWeight) * median(excess);
      return { profile, light };
    })
    .sort((a, b) => a.light - b.light)
    .map(({ profile }) => profile);
};

/** A failed download is darker than any dark, and would become the standard. Only 8 bits can round a real one to nothing. */
export const blankCheck: Check = (set) => {
  if (!canCompare(set) || set[0]!.frame.info.bitpix === 8) return [];
  const usual = medianGrid(set.map(({ tiles }) => tiles));
  // At offset 0 most of a real dark's pixels may be zeros.
  const least = median(set.map(noiseOf));
  return set.map(({ tiles }) =>
    tiles.some((tile, i) => tile === 0 && usual[i]! > least)
      ? verdictOf('level', undefined, 'checks.reasons.blank')
      : null,
  );
};

/** A bias among darks would become the standard too. It lacks their hot pixels, which neither a leak nor an offset brings. */
export const unexposedCheck: Check = (set) => {
  // Among lights, the spots may be sharp stars.
  if (!isComparable(set) || set.some(({ spots }) => spots.wide > 0)) return [];
  const hotCount = ({ spots }: Profile): number => spots.hot.places.length;
  const middle = [...set].sort((a, b) => hotCount(a) - hotCount(b))[
    (set.length - 1) >> 1
  ]!;
  const currentOf = currentAgainst(middle.spots);
  return set.map((profile) =>
    hotCount(middle) > HOT_COUNT.times * hotCount(profile) + HOT_COUNT.more &&
    Number.isNaN(currentOf(profile.spots)) &&
    profile.level < middle.level - noiseOf(profile)
      ? verdictOf(
          'level',
          { counts: rounded(middle.level - profile.level) },
          'checks.reasons.lowLevel',
        )
      : null,
  );
};

/** Light all over a frame brings its own noise, which an offset does not, and leaves the hot pixels as they are, which warmth does not. */
export const litCheck: Check = (set) => {
  if (!isComparable(set)) return [];
  const darkest = [...set]
    .sort((a, b) => a.level - b.level)
    .slice(0, STANDARD_FRAMES);
  const level = median(darkest.map((profile) => profile.level));
  const sigma = median(darkest.map(noiseOf));
  const slack = 1 + noiseFloor(set[0]!, DARKS.shotNoise);
  return currentsOf(set, darkest).map((current, n) => {
    const excess = set[n]!.level - level;
    const noise = noiseOf(set[n]!) / sigma;
    const isLit = Number.isNaN(current)
      ? excess > DARKS.litSigmas * sigma && noise > DARKS.litNoiseTimes
      : excess > sigma && noise > slack * Math.max(current, 1);
    return isLit ? verdictOf('level', { counts: rounded(excess) }) : null;
  });
};

/** A leak only adds light, so the darkest frames are the standard, however few. */
const leakCheck: Check = (set) => {
  if (!isComparable(set)) return [];
  const ranked = darkestFirst(set);
  const darkest = ranked.slice(0, STANDARD_FRAMES);
  const sigma = median(darkest.map(noiseOf));
  const relief = medianGrid(darkest.map(({ tiles }) => reliefOf(tiles)));
  const rows = medianGrid(darkest.map((profile) => reliefOf(profile.rows)));
  const currents = currentsOf(set, darkest);
  const darkerHalf = ranked.slice(
    0,
    Math.max(STANDARD_FRAMES, (set.length + 1) >> 1),
  );
  const scatter = scatterOf(darkerHalf.map(({ tiles }) => reliefOf(tiles)));
  const tileGaps = set.map(({ tiles }) => reliefOf(minus(tiles, relief)));
  const least = DARKS.leastSigmas * sigma;
  const limit = Math.min(
    Math.max(TIMES_USUAL * scatter, least),
    outlierLimit(
      tileGaps.map((gaps) => worstOf(gaps)),
      least,
    ),
    DARKS.mostSigmas * sigma,
  );

  /** What is left of a difference once warmth has scaled the standard's own glow. */
  const unexplained = (gaps: number[], glow: number[], n: number): number[] => {
    const heat =
      DARKS.glowJitter + (DARKS.heatSlack * Math.abs(currents[n]! - 1) || 0);
    const everywhere = median(glow.map(Math.abs));
    return gaps.map((gap, i) =>
      Math.max(0, Math.abs(gap) - heat * (Math.abs(glow[i]!) + everywhere)),
    );
  };
  const rowGaps = set.map((profile) => reliefOf(minus(profile.rows, rows)));
  const ripples = rowGaps.map((gaps, n) => rmsOf(unexplained(gaps, rows, n)));
  // Some cameras band a little in every frame.
  const bandLimit = outlierLimit(
    [...ripples].sort((a, b) => a - b).slice(0, darkerHalf.length + 1),
    DARKS.bandSigmas * sigma + TIMES_USUAL * set[0]!.rowNoise,
  );

  return tileGaps.map((gaps, n) => {
    const isUneven =
      worstOf(unexplained(gaps, relief, n)) >
      limit * Math.max(1, noiseOf(set[n]!) / sigma / 2);
    const isBanded = isUneven
      ? isStriped(gaps, rowGaps[n]!)
      : ripples[n]! > bandLimit && swingsOf(rowGaps[n]!) >= 2;
    if (isBanded)
      return verdictOf('bands', { counts: rounded(worstOf(rowGaps[n]!)) });
    return isUneven
      ? verdictOf('leak', { counts: rounded(worstOf(gaps)) })
      : null;
  });
};

/** The change in dark current that each frame reached by a camera's steady warming or cooling; else 0. */
const warmingOf = (set: Profile[]): number[] => {
  const currents = currentsOf(set, set);
  let [low, high] = [1, 1];
  const sorted = currents.filter(Boolean).sort((a, b) => a - b);
  for (const current of sorted)
    if (current > high && current <= DARKS.warmingStep * high) high = current;
  for (const current of sorted.reverse())
    if (current < low && current >= low / DARKS.warmingStep) low = current;
  return currents.map((current) =>
    current >= low && current <= high ? current - 1 : 0,
  );
};

/** The odd frame among those that no light has reached: of another offset, gain or exposure. */
const oddFrameCheck: Check = (set) => {
  if (!isComparable(set)) return [];
  const sigma = median(set.map(noiseOf));
  const level = median(set.map((profile) => profile.level));
  const shifts = set.map((profile) => profile.level - level);
  const noises = set.map((profile) => Math.abs(noiseOf(profile) / sigma - 1));
  const levelLimit = outlierLimit(
    shifts.map(Math.abs),
    DARKS.leastSigmas * sigma,
  );
  const noiseLimit = outlierLimit(
    noises,
    noiseFloor(set[0]!, DARKS.noiseChange),
  );
  const warming = warmingOf(set);
  const levelPerCurrent =
    median(
      warming.map((change, n) =>
        Math.abs(change) > DARKS.shotNoise ? shifts[n]! / change : NaN,
      ),
    ) || 0;

  return shifts.map((shift, n) => {
    const heat = DARKS.heatSlack * Math.abs(warming[n]!);
    if (Math.abs(shift) > levelLimit + heat * Math.abs(levelPerCurrent)) {
      return verdictOf(
        'level',
        { counts: rounded(Math.abs(shift)) },
        shift < 0 ? 'checks.reasons.lowLevel' : undefined,
      );
    }
    return noises[n]! > noiseLimit + heat
      ? verdictOf('noise', {
          found: rounded(set[n]!.noise),
          usual: rounded(sigma),
        })
      : null;
  });
};

/** A cooled camera's dark has a bias's level and noise, and only its hot pixels give it away. */
const hotPixelCheck: Check = (set) => {
  const counts = set.map(({ spots }) => spots.hot.places.length);
  const usual = median(
    [...counts].sort((a, b) => a - b).slice(0, STANDARD_FRAMES),
  );
  return counts.map((count) =>
    count > HOT_COUNT.times * usual + HOT_COUNT.more
      ? verdictOf('hotPixels')
      : null,
  );
};

export const darkChecks = (type: MasterType): Check[] => [
  ...(type === 'bias' ? [hotPixelCheck] : []),
  leakCheck,
  oddFrameCheck,
];
