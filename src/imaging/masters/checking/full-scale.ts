import { findText } from '@/fits/cards';
import type { FrameInfo } from '@/fits/frame-info';
import { KEYWORDS } from '@/fits/keywords';
import { meanOf, median } from '@/imaging/basics/statistics';
import { formatScaleOf, WORD_SCALE } from '@/imaging/calibration/units';
import {
  NARROW_CEILINGS,
  SATURATION,
  WELL_EXPOSED,
} from '@/imaging/masters/limits';

import type { Profile } from './profile';
import type { Check } from './verdict';
import { verdictOf } from './verdict';

/**
 * The camera's own ceiling, judged from the brightest pixel seen. A narrow one
 * counts only when a pixel sits on it, as a dim 16-bit frame looks the same.
 */
export const fullScaleOf = (info: FrameInfo, peak: number): number => {
  const format = formatScaleOf(info, { level: peak, highest: peak });
  if (format !== WORD_SCALE) return format;
  const narrow = NARROW_CEILINGS.find(
    ({ counts }) => peak <= counts && peak >= SATURATION.atCeiling * counts,
  );
  return (
    narrow?.counts ??
    2 ** Math.max(16, Math.ceil(Math.log2(Math.max(peak, 1) + 1))) - 1
  );
};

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
  set.map(({ frame, peak, noise, planes }) => {
    const fullScale = fullScaleOf(frame.info, peak);
    const ceiling = SATURATION.atCeiling * fullScale;
    const atCeiling = peak >= ceiling && peak <= fullScale;
    // Many DSLRs clip a little under 12 or 14 bits: their brightest pixels share one value.
    const mayClip =
      noise > SATURATION.clipNoise && peak > SATURATION.lowestClip;
    if (!atCeiling && !mayClip) return null;
    const from = atCeiling ? ceiling : peak;
    const share = meanOf(
      planes.map(
        ({ probes }) =>
          probes.filter((one) => one >= from).length / probes.length,
      ),
    );
    return share > SATURATION.mostShare
      ? verdictOf('saturated', { percent: Math.round(100 * share) })
      : null;
  });

export const exposureNote =
  (fullScale: number): Check =>
  (set) => {
    const narrow = narrowSensorFor(set, fullScale);
    return set.map(({ level }) => {
      const percent = Math.round((100 * level) / fullScale);
      if (percent > 100 * WELL_EXPOSED.to)
        return verdictOf('bright', { percent });
      // Signed data starts below zero, so its share of the scale is unknown.
      if (percent >= 100 * WELL_EXPOSED.from || percent < 0) return null;
      if (!narrow) return verdictOf('dim', { percent });
      const narrowPercent = Math.round((100 * level) / narrow.counts);
      const values = { percent, bits: narrow.bits, narrowPercent };
      return verdictOf('dim', values, 'checks.reasons.dimOrNarrow');
    });
  };
