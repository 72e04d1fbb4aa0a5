import { findText } from '@/fits/cards';
import { meanOf, median } from '@/imaging/basics/statistics';
import { tenths } from '@/imaging/basics/wording';

import { fullScaleOf, NARROW_CEILINGS } from './full-scale';
import { canCompare, medianGrid, outlierLimit, worstGap } from './pixel-checks';
import type { Profile } from './profile';
import type { Check } from './verdict';
import { verdictOf } from './verdict';

const TILE_FLOOR = 0.01;
// Below this one twilight star can fill a tile; dew and gradients span many.
const SMALL_FRAME_PIXELS = 100_000;
const MOST_SATURATED = 0.01;
const WELL_EXPOSED = { from: 0.2, to: 0.8 } as const;
/** Shares of the set's level: no use at all, and too dark to blame on dew. */
const UNLIT = 0.05;
const DARK = 0.2;
// A 14-bit DSLR's 2048 is the highest pedestal in use.
const HIGHEST_PEDESTAL = 0.15;

const peakOf = (set: Profile[]): number =>
  Math.max(...set.map(({ peak }) => peak));

/** The narrowest sensor, under `fullScale`, for which these flats would not be dim. */
const narrowSensorFor = (
  set: Profile[],
  fullScale: number,
): (typeof NARROW_CEILINGS)[number] | undefined =>
  NARROW_CEILINGS.find(
    ({ counts }) =>
      counts < fullScale &&
      peakOf(set) <= counts &&
      set.some(({ level }) => level >= WELL_EXPOSED.from * counts),
  );

/** The camera's ceiling. A DSLR, which states an ISO, never fills 16 bits. */
export const setFullScale = (set: Profile[]): number => {
  const { info, cards } = set[0]!.frame;
  const fullScale = fullScaleOf(info, peakOf(set));
  const narrow = narrowSensorFor(set, fullScale);
  if (!narrow) return fullScale;
  const electrons = median(set.map(({ level, noise }) => level / noise ** 2));
  return electrons >= narrow.leastElectrons ||
    findText(cards, 'ISO', 'ISOSPEED')
    ? narrow.counts
    : fullScale;
};

export const saturationCheck: Check = (set) =>
  set.map(({ saturatedShare }) =>
    saturatedShare > MOST_SATURATED
      ? verdictOf('saturated', { percent: Math.round(100 * saturatedShare) })
      : null,
  );

/**
 * With no bias at hand, a fading set seems to change shape, as the pedestal
 * is not vignetted. The pedestal is the level at which the vignetting, followed
 * down from frame to frame, would vanish.
 */
const estimatePedestal = (set: Profile[]): number => {
  const usual = median(set.map(({ level }) => level));
  const lit = set
    .filter(({ level }) => level > DARK * usual)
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
    if (bright.level < 1.1 * dim.level) return NaN;
    const depth = depthOf(dim);
    const slope = (bright.level - dim.level) / (depthOf(bright) - depth);
    return dim.level - depth * slope;
  });
  return Math.min(
    Math.max(median(estimates) || 0, 0),
    HIGHEST_PEDESTAL * setFullScale(set),
    lit[0]!.level / 2,
  );
};

/** Flats differ in level alone. `biasTiles` are in the flats' counts and row order. */
export const evennessCheck =
  (biasTiles: number[] | null): Check =>
  (set) => {
    if (!canCompare(set)) return [];
    const pedestal = biasTiles ? 0 : estimatePedestal(set);
    const signals = set.map(({ tiles }) =>
      tiles.map((tile, index) => tile - (biasTiles?.[index] ?? pedestal)),
    );
    const levels = signals.map(meanOf);
    const usualLevel = median(levels);
    const shapes = signals.map((tiles, index) =>
      levels[index]! > Math.max(UNLIT * usualLevel, set[index]!.noise)
        ? tiles.map((tile) => tile / levels[index]!)
        : null,
    );
    const lit = shapes.filter((shape) => shape !== null);
    const usual = lit.length > 0 ? medianGrid(lit) : [];
    const { width, height } = set[0]!.frame.info;
    const spared = width * height < SMALL_FRAME_PIXELS ? 3 : 0;
    const figures = shapes.map((shape) =>
      shape ? worstGap(shape, usual, spared) : NaN,
    );
    const limit = outlierLimit(figures, TILE_FLOOR);

    return figures.map((figure, index) => {
      if (figure <= limit) return null;
      return figure > limit && levels[index]! > DARK * usualLevel
        ? verdictOf('uneven', { percent: tenths(100 * figure) })
        : verdictOf('unlit');
    });
  };

export const exposureNote =
  (fullScale: number): Check =>
  (set) => {
    const narrow = narrowSensorFor(set, fullScale);
    return set.map(({ level }) => {
      const percent = Math.round((100 * level) / fullScale);
      if (percent > 100 * WELL_EXPOSED.to) {
        return verdictOf('bright', { percent });
      }
      // Signed data starts below zero, so its share of the scale is unknown.
      if (percent >= 100 * WELL_EXPOSED.from || percent < 0) return null;
      if (!narrow) return verdictOf('dim', { percent });
      return verdictOf(
        'dim',
        {
          percent,
          bits: narrow.bits,
          narrowPercent: Math.round((100 * level) / narrow.counts),
        },
        'checks.reasons.dimOrNarrow',
      );
    });
  };
