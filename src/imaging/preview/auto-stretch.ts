import type { FrameInfo } from '@/fits/frame-info';
import { SIGMA_PER_MAD } from '@/imaging/basics/statistics';

import type { Distribution } from './distribution';
import { countBelow, medianOf, quantile, sampleCount } from './distribution';
import {
  BLACK_MADS,
  FLAT_CORNERS_SHARE,
  FLAT_SHOWN,
  FLAT_UNLIT,
  HIGHLIGHT_SHARE,
  MOST_TINT,
} from './limits';
import type { Range } from './picture';
import type {
  ChannelScale,
  Curve,
  Levels,
  ScaledStretch,
  Stretch,
  WhiteBalance,
} from './stretch';
import {
  carryStretch,
  channelScales,
  clamp,
  GAIN,
  GAMMA,
  LEAST_WINDOW,
  levelsOf,
  MIDTONES,
  midtonesCurve,
  NO_BALANCE,
  plainStretch,
  scaleOf,
} from './stretch';

/** How bright auto stretch shows the median. */
export const AUTO_TARGET = { min: 0.05, max: 0.4, initial: 0.15 } as const;

/** A share of the range that is only `searchRank`'s rounding. */
const NEGLIGIBLE = 1e-11;

/** All channels together, 0–1 over the frame's range, after white balance. */
export interface StretchStatistics {
  balance: WhiteBalance;
  median: number;
  /** The median absolute deviation, or the mean one where that is 0. */
  mad: number;
  /** The level under which `HIGHLIGHT_SHARE` of the pixels lie. */
  brightest: number;
  /** For a flat: the level of its corners. */
  dimmest: number;
}

// Raising the weak channels, rather than lowering the strong one, keeps saturated stars white.
const neutralisingGains = (medians: number[]): number[] => {
  const lit = medians.filter((median) => median > 0);
  const strongest = Math.max(...lit);
  const level = clamp(
    GAIN.max * Math.min(...lit),
    GAIN.min * strongest,
    strongest,
  );
  return medians.map((median) =>
    median > 0 ? clamp(level / median, GAIN.min, GAIN.max) : 1,
  );
};

const balanceOf = (channels: Distribution[], scale: Range): WhiteBalance => {
  if (channels.length === 1) return NO_BALANCE;
  const medians = channels.map(medianOf);
  const imbalance = (pivot: number): number =>
    (Math.max(...medians) - pivot) / (Math.min(...medians) - pivot);
  // A stack's minimum lies just under its weakest sky, so gains counted from there
  // would multiply that colour many times. The sampled minimum decides, so that
  // the choice does not change when the full pass finds the true one.
  const lowest = Math.min(...channels.map(({ levels }) => levels[0]!));
  const fromZero = lowest > 0 && imbalance(lowest) > MOST_TINT * imbalance(0);
  const pivot = fromZero ? 0 : scale.min;
  const [wbR = 1, wbG = 1, wbB = 1] = neutralisingGains(
    medians.map((median) => median - pivot),
  );
  return { wbR, wbG, wbB, fromZero };
};

/** Bisects for the least value at which `countWithin` exceeds `rank`. */
const searchRank =
  (countWithin: (value: number) => number) =>
  (rank: number): number => {
    let [low, high] = [0, GAIN.max + 1];
    for (let halving = 0; halving < 48; halving++) {
      const middle = (low + high) / 2;
      if (countWithin(middle) > rank) high = middle;
      else low = middle;
    }
    return high < NEGLIGIBLE ? 0 : high;
  };

export const measureForStretch = (
  channels: Distribution[],
  scale: Range,
): StretchStatistics => {
  const balance = balanceOf(channels, scale);
  const scales = channelScales(balance, scale, channels.length);
  const sum = (
    part: (channel: Distribution, by: ChannelScale) => number,
  ): number =>
    channels.reduce(
      (total, channel, i) => total + part(channel, scales[i]!),
      0,
    );
  const total = sum(sampleCount);
  if (total === 0)
    return { balance, median: 0, mad: 0, brightest: 1, dimmest: 0 };

  const below = (level: number): number =>
    sum((channel, { toValue }) => countBelow(channel, toValue(level)));
  const median = quantile(0.5, total, searchRank(below));
  const within = (reach: number): number =>
    below(median + reach) - below(median - reach);
  const meanDeviation = (): number =>
    sum(({ levels, below: ranks }, { toLevel }) =>
      levels.reduce(
        (deviation, value, i) =>
          deviation +
          (ranks[i + 1]! - ranks[i]!) * Math.abs(toLevel(value) - median),
        0,
      ),
    ) / total;
  const mad = quantile(0.5, total, searchRank(within)) || meanDeviation();
  const unlit = sum((channel) =>
    countBelow(channel, FLAT_UNLIT * medianOf(channel)),
  );
  return {
    balance,
    median,
    mad: mad < NEGLIGIBLE ? 0 : mad,
    brightest: quantile(HIGHLIGHT_SHARE, total, searchRank(below)),
    dimmest: searchRank(below)(unlit + FLAT_CORNERS_SHARE * (total - unlit)),
  };
};

// With a MAD of 0, black would fall on the median itself.
const blackUnder = (
  { median, mad }: StretchStatistics,
  mads: number,
): number => (mad > 0 ? clamp(median - mads * mad, 0, 1 - LEAST_WINDOW) : 0);

const autoGamma = (sky: StretchStatistics, target: number): Stretch => {
  const { balance, median, brightest } = sky;
  let black = blackUnder(sky, BLACK_MADS);
  const within = (level: number): number =>
    clamp(level, black + LEAST_WINDOW, 1);
  let highlight = within(brightest);
  // No gamma lifts a median that is the frame's minimum, or dims one that is its maximum.
  if (median <= black || median >= 1)
    return { ...plainStretch(1), ...balance, highlight };

  const solve = (): number =>
    Math.log((median - black) / (highlight - black)) / Math.log(target);
  const gamma = clamp(solve(), GAMMA.min, GAMMA.max);
  const share = target ** gamma;
  const wanted = black + (median - black) / share;
  highlight = within(wanted);
  // The highlight cannot pass 1, so a sky just below it is dimmed from the other end.
  if (wanted > 1)
    black = clamp((median - share) / (1 - share), black, 1 - LEAST_WINDOW);
  return { ...plainStretch(gamma), black, highlight, ...balance };
};

const autoMidtones = (sky: StretchStatistics, target: number): Stretch => {
  const plain = { ...plainStretch(1, 'midtones'), ...sky.balance };
  const black = blackUnder(sky, BLACK_MADS * SIGMA_PER_MAD);
  if (sky.median <= black || sky.median >= 1) return plain;
  const midtones = midtonesCurve((sky.median - black) / (1 - black), target);
  return {
    ...plain,
    black,
    midtones: clamp(midtones, MIDTONES.min, MIDTONES.max),
  };
};

/** The stretch that shows a neutral sky at the brightness `target`. */
export const autoStretch = (
  sky: StretchStatistics,
  target: number,
  curve: Curve = 'gamma',
): Stretch => (curve === 'gamma' ? autoGamma : autoMidtones)(sky, target);

/** How a frame first shows. A flat has no sky: stretched like one, its middle would dazzle and its corners be black. */
export const autoStretchOf = (
  { imageType }: FrameInfo,
  channels: Distribution[],
  range: Range,
  target: number,
  curve: Curve = 'gamma',
): ScaledStretch => {
  const scale = scaleOf(range);
  const sky = measureForStretch(channels, scale);
  const { balance, dimmest, brightest } = sky;
  if (imageType !== 'flat' || brightest <= dimmest)
    return { stretch: autoStretch(sky, target, curve), scale };

  const span =
    (brightest - dimmest) / (FLAT_SHOWN.brightest - FLAT_SHOWN.dimmest);
  const black = dimmest - FLAT_SHOWN.dimmest * span;
  const stretch = {
    ...plainStretch(1, curve),
    ...balance,
    black,
    highlight: black + span,
  };
  // Its ends lie outside 0–1, and this widens the scale to hold them.
  const medians = channels.map(medianOf);
  return carryStretch({ stretch, scale }, medians, medians, scale);
};

/** For a picture with no controls. */
export const autoLevels = (
  info: FrameInfo,
  channels: Distribution[],
  range: Range,
  target: number,
): Levels => {
  const { stretch, scale } = autoStretchOf(info, channels, range, target);
  return levelsOf(stretch, scale, channels.length);
};
