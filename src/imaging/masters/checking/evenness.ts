import { timeOf } from '@/fits/frame-info';
import { meanOf, median } from '@/imaging/basics/statistics';
import { tenths } from '@/imaging/basics/wording';
import {
  EVENNESS,
  STANDARD_FRAMES,
  TIMES_USUAL,
} from '@/imaging/masters/limits';

import { isStriped } from './banding';
import { setFullScale } from './flat-checks';
import { GRID } from './frame-sample';
import {
  canCompare,
  medianGrid,
  minus,
  outlierLimit,
  scatterOf,
  withoutPlane,
  worstOf,
} from './grids';
import type { Profile } from './profile';
import type { Check, Verdict } from './verdict';
import { verdictOf } from './verdict';

/** The level of the lit frames, however many were shot with the cap on. */
const litLevel = (levels: number[]): number => {
  const brightest = [...levels].sort((a, b) => b - a).slice(0, STANDARD_FRAMES);
  const least = EVENNESS.dark * median(brightest);
  return median(levels.filter((level) => level >= least));
};

/**
 * With no bias at hand, a fading set seems to change shape, as the pedestal
 * is not vignetted. The pedestal is the level at which the vignetting, followed
 * down from frame to frame, would vanish.
 */
const estimatePedestal = (set: Profile[]): number => {
  const usual = litLevel(set.map(({ level }) => level));
  const lit = set
    .filter(({ level }) => level > EVENNESS.dark * usual)
    .sort((a, b) => a.level - b.level);
  if (lit.length < 2) return 0;
  const relief = ({ tiles, level }: Profile): number[] =>
    tiles.map((tile) => tile - level);
  const shape = medianGrid(lit.map(relief));
  const depthOf = (profile: Profile): number =>
    meanOf(relief(profile).map((rise, tile) => rise * shape[tile]!));
  const half = lit.length >> 1;
  const estimates = lit.slice(half).map((bright, index) => {
    const dim = lit[index]!;
    if (bright.level < EVENNESS.fadedTimes * dim.level) return NaN;
    const depth = depthOf(dim);
    const slope = (bright.level - dim.level) / (depthOf(bright) - depth);
    return dim.level - depth * slope;
  });
  return Math.min(
    Math.max(median(estimates) || 0, 0),
    EVENNESS.highestPedestal * setFullScale(set),
    lit[0]!.level / 2,
  );
};

interface Flat {
  profile: Profile;
  /** Of the light alone. */
  level: number;
  /** Its tiles as shares of that level. */
  shape: number[];
}

/** In the order given, where a header has no time. */
const inShotOrder = (flats: Flat[]): Flat[] => {
  const timed = flats.map((flat) => ({
    flat,
    time: timeOf(flat.profile.frame.info) ?? NaN,
  }));
  if (timed.some(({ time }) => Number.isNaN(time))) return flats;
  return timed.sort((a, b) => a.time - b.time).map(({ flat }) => flat);
};

const shapeOf = (flats: Flat[]): number[] =>
  medianGrid(flats.map(({ shape }) => shape));

const noiseAllowance = ({ profile, level }: Flat): number =>
  (TIMES_USUAL * profile.tileNoise) / level;

/** Dew dims the middle and stray light comes in at the rim, so either makes this negative. */
const middleGain = (change: number[]): number =>
  meanOf(
    change.map((gain, tile) => {
      const x = ((tile % GRID.columns) + 0.5) / GRID.columns - 0.5;
      const y = (Math.floor(tile / GRID.columns) + 0.5) / GRID.rows - 0.5;
      return -gain * (x * x + y * y);
    }),
  );

/** Whether the early flats are the spoiled ones, from the changes since them of all flats and of the steady `later` ones. */
const isBadStart = (
  all: number[][],
  later: number[][],
  hasDimmed: boolean,
): boolean => {
  const change = medianGrid(later);
  const along = (grid: number[]): number =>
    meanOf(grid.map((gain, tile) => gain * change[tile]!));
  const progress = all.map((grid) => along(grid) / along(change));
  const gradual = progress.some(
    (share) => share > EVENNESS.step && share < 1 - EVENNESS.step,
  );
  const lostLight = -Math.min(...change) > Math.max(...change);
  const earlyShare = (all.length - later.length) / all.length;
  if (middleGain(change) < 0)
    return lostLight && !gradual && earlyShare < EVENNESS.suddenFalseStart;
  const steadyStart =
    Math.abs(progress[STANDARD_FRAMES - 1]! - progress[0]!) < EVENNESS.step;
  // Dew that creeps in from the rim. Otherwise stray light has ended, or dew has cleared.
  if (gradual && steadyStart && (lostLight || hasDimmed)) return false;
  return !lostLight || earlyShare <= 0.5;
};

/**
 * The earliest flats are the standard, unless more agree later and the change
 * is no spoiling. Twilight's gradient turns, so a plane comes off first.
 */
const findCreep = (flats: Flat[], spared: number): Map<Flat, number[]> => {
  const changesFrom = (standard: number[]): number[][] => {
    // A tile in deep shadow holds too little light to be divided by.
    const light = standard.map((tile) => Math.max(tile, EVENNESS.dark));
    return flats.map(({ shape }) =>
      withoutPlane(shape.map((tile, i) => (tile - standard[i]!) / light[i]!)),
    );
  };
  const sinceStart = changesFrom(shapeOf(flats.slice(0, STANDARD_FRAMES)));
  const limit = Math.min(
    Math.max(TIMES_USUAL * scatterOf(sinceStart, spared), EVENNESS.least),
    EVENNESS.most,
  );
  const beyond = (changes: number[][]): Map<Flat, number[]> =>
    new Map(
      flats.flatMap((flat, n): [Flat, number[]][] =>
        worstOf(changes[n]!, spared) > limit + noiseAllowance(flat)
          ? [[flat, changes[n]!]]
          : [],
      ),
    );
  const crept = beyond(sinceStart);
  if (2 * crept.size < flats.length) return crept;
  const [odd] = [flats, flats.slice(-STANDARD_FRAMES)]
    .map((later) => beyond(changesFrom(shapeOf(later))))
    .sort((a, b) => a.size - b.size) as [Map<Flat, number[]>];
  if (odd.size >= crept.size) return crept;
  const few = Math.max(EVENNESS.falseStart * flats.length, STANDARD_FRAMES - 1);
  if (Math.max(odd.size, flats.length - crept.size) <= few) return odd;
  const later = sinceStart.filter((_, n) => !odd.has(flats[n]!));
  const hasDimmed = flats.at(-1)!.level < flats[0]!.level;
  return isBadStart(sinceStart, later, hasDimmed) ? odd : crept;
};

/** The odd flat, whose light has tilted far more than the others'. */
const findTilts = (flats: Flat[], spared: number): Map<Flat, number[]> => {
  if (flats.length === 0) return new Map();
  const usual = shapeOf(flats);
  const gaps = flats.map(({ shape }) => minus(shape, usual));
  const figures = gaps.map((grid) => worstOf(grid, spared));
  const limit = outlierLimit(figures, EVENNESS.least);
  return new Map(
    flats.flatMap((flat, n): [Flat, number[]][] =>
      figures[n]! > limit + noiseAllowance(flat) ? [[flat, gaps[n]!]] : [],
    ),
  );
};

/** Flats differ in level alone. `biasTiles` are in the flats' counts and row order. */
export const evennessCheck =
  (biasTiles: number[] | null): Check =>
  (set) => {
    if (!canCompare(set)) return [];
    const pedestal = biasTiles ? 0 : estimatePedestal(set);
    const flats = set.map((profile): Flat => {
      const light = profile.tiles.map(
        (tile, index) => tile - (biasTiles?.[index] ?? pedestal),
      );
      const level = meanOf(light);
      return { profile, level, shape: light.map((tile) => tile / level) };
    });
    const usualLevel = litLevel(flats.map(({ level }) => level));
    const isLit = ({ level, profile }: Flat): boolean =>
      level > Math.max(EVENNESS.unlit * usualLevel, profile.noise);
    const isDark = ({ level }: Flat): boolean =>
      level <= EVENNESS.dark * usualLevel;
    const lit = inShotOrder(flats.filter(isLit));
    if (lit.length === 0) {
      return flats.map(({ level, profile }) =>
        !biasTiles && level < -profile.noise
          ? verdictOf('units', undefined, 'checks.reasons.belowZero')
          : verdictOf('unlit'),
      );
    }

    const { width, height } = set[0]!.frame.info;
    const spared =
      width * height < EVENNESS.smallFrame ? EVENNESS.sparedTiles : 0;
    const crept = findCreep(lit, spared);
    const tilted = findTilts(
      lit.filter((flat) => !crept.has(flat)),
      spared,
    );
    const rows = medianGrid(
      lit.map(({ profile }) => profile.rows.map((row) => row / profile.level)),
    );

    return flats.map((flat): Verdict | null => {
      const gaps = crept.get(flat) ?? tilted.get(flat);
      if (!isLit(flat) || (gaps && isDark(flat))) return verdictOf('unlit');
      if (!gaps) return null;
      const { profile } = flat;
      const rowGaps = profile.rows.map(
        (row, i) => row / profile.level - rows[i]!,
      );
      return verdictOf(isStriped(gaps, rowGaps) ? 'flicker' : 'uneven', {
        percent: tenths(100 * worstOf(gaps, spared)),
      });
    });
  };
