import { findText } from '@/fits/cards';
import { KEYWORDS } from '@/fits/keywords';
import { median } from '@/imaging/basics/statistics';
import {
  FULL_WELL,
  NARROW_CEILINGS,
  SATURATION,
  WELL_EXPOSED,
} from '@/imaging/masters/limits';
import { groupBy } from '@/imaging/masters/sorting/frame-sets';

import { groupByDust } from './dust';
import { fullScaleOf } from './full-scale';
import { canCompare } from './grids';
import type { Profile } from './profile';
import type { Check } from './verdict';
import { verdictOf } from './verdict';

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
  return electrons >= narrow.leastElectrons || findText(cards, ...KEYWORDS.iso)
    ? narrow.counts
    : fullScale;
};

export const saturationCheck: Check = (set) =>
  set.map(({ saturatedShare }) =>
    saturatedShare > SATURATION.mostShare
      ? verdictOf('saturated', { percent: Math.round(100 * saturatedShare) })
      : null,
  );

/** Frames of one level are at the full well or under it together, so they share their evidence. */
export const fullWellCheck: Check = (set) => {
  const brightest = Math.max(...set.map(({ level }) => level));
  const stepOf = ({ level }: Profile): number =>
    Math.floor((1 - level / brightest) / FULL_WELL.sameLevel);
  const figures = new Map<number, number>();
  for (const [step, flats] of groupBy(set, stepOf))
    figures.set(step, median(flats.map(({ fullWell }) => fullWell)));
  return set.map((flat) =>
    figures.get(stepOf(flat))! > 1
      ? verdictOf('saturated', undefined, 'checks.reasons.fullWell')
      : null,
  );
};

/** Of flats that state no filter, those of the commonest dust. */
export const dustCheck: Check = (set) => {
  if (!canCompare(set) || set.some(({ frame }) => frame.info.filter !== null))
    return [];
  const commonest = new Set(groupByDust(set)[0]);
  return set.map((flat) => (commonest.has(flat) ? null : verdictOf('dust')));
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
