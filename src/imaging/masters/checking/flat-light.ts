import { meanOf, median } from '@/imaging/basics/statistics';
import { FLAT_LIGHT } from '@/imaging/masters/limits';

import { setFullScale } from './full-scale';
import { medianGrid, PLANE, shareOf, without } from './grids';
import { lowest } from './groups';
import type { Profile } from './profile';
import type { Check } from './verdict';
import { verdictOf } from './verdict';

/** The level of the lit frames, however many were shot with the cap on. */
const litLevel = (levels: number[]): number => {
  const least = FLAT_LIGHT.dark * median(lowest(levels, (level) => -level));
  return median(levels.filter((level) => level >= least));
};

/**
 * With no bias at hand, a fading set seems to change shape. The pedestal is
 * the level at which the vignetting, followed down from frame to frame, would vanish.
 */
export const estimatePedestal = (set: Profile[]): number => {
  const usual = litLevel(set.map(({ level }) => level));
  const lit = set.filter(({ level }) => level > FLAT_LIGHT.dark * usual);
  if (lit.length < 2) return 0;
  const bright = medianGrid(
    lowest(lit, ({ level }) => -level).map(({ tiles }) => tiles),
  );
  const [level, shape] = [meanOf(bright), without(bright, PLANE)];
  const estimates = lit
    .filter((dim) => level > FLAT_LIGHT.fadedTimes * dim.level)
    .map(
      (dim) => level - (level - dim.level) / (1 - shareOf(dim.tiles, shape)),
    );
  return Math.min(
    // Dew flattens the vignetting too, so the lower estimates count.
    Math.max(
      median(lowest(estimates, Number, estimates.length / 2 + 1)) || 0,
      0,
    ),
    FLAT_LIGHT.highestPedestal * setFullScale(set),
    ...lit.map((dim) => dim.level / 2),
  );
};

/** `pedestal` is null where no bias gives it. */
export const unlitCheck =
  (pedestal: number | null): Check =>
  (set) => {
    const levels = set.map(({ level }) => level - (pedestal ?? 0));
    const least = FLAT_LIGHT.unlit * litLevel(levels) || 0;
    return set.map(({ noise }, n) => {
      if (levels[n]! > Math.max(least, noise)) return null;
      return pedestal === null && levels[n]! < -noise
        ? verdictOf('units', undefined, 'checks.reasons.belowZero')
        : verdictOf('unlit');
    });
  };
