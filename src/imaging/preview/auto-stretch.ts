import type { Distribution } from './distribution';
import { countBelow, medianOf, quantile, sampleCount } from './distribution';
import type { Range } from './picture';
import type { Stretch } from './stretch';
import {
  clamp,
  GAIN,
  GAMMA,
  LEAST_WINDOW,
  normalise,
  physicalAt,
  plainStretch,
} from './stretch';

/** How bright auto stretch shows the median. */
export const AUTO_TARGET = { min: 0.05, max: 0.4, initial: 0.15 } as const;

const BLACK_MADS = 2.8;
const HIGHLIGHT_SHARE = 0.9995;
/** Less than this share of the range is the rounding of the search below. */
const NEGLIGIBLE = 1e-11;

/** All channels together, 0–1 over the frame's range, after white balance. */
export interface Sky {
  gains: number[];
  median: number;
  /** The median absolute deviation, or the mean one where that is 0. */
  spread: number;
  brightest: number;
}

// Raising the weak channels, rather than lowering the strong one, keeps saturated stars white.
const levellingGains = (medians: number[]): number[] => {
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

/** The least value from 0 that more than `rank` samples are counted within. */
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

export const measureSky = (channels: Distribution[], scale: Range): Sky => {
  const gains = levellingGains(
    channels.map((channel) => normalise(medianOf(channel), scale)),
  );
  const sum = (part: (channel: Distribution, gain: number) => number): number =>
    channels.reduce((total, channel, i) => total + part(channel, gains[i]!), 0);
  const total = sum(sampleCount);
  if (total === 0) return { gains, median: 0, spread: 0, brightest: 1 };

  const below = (level: number): number =>
    sum((channel, gain) => countBelow(channel, physicalAt(level, gain, scale)));
  const median = quantile(0.5, total, searchRank(below));
  const within = (reach: number): number =>
    below(median + reach) - below(median - reach);
  const meanDeviation = (): number =>
    sum(({ levels, below: ranks }, gain) =>
      levels.reduce(
        (deviation, value, i) =>
          deviation +
          (ranks[i + 1]! - ranks[i]!) *
            Math.abs(gain * normalise(value, scale) - median),
        0,
      ),
    ) / total;
  const spread = quantile(0.5, total, searchRank(within)) || meanDeviation();
  return {
    gains,
    median,
    spread: spread < NEGLIGIBLE ? 0 : spread,
    brightest: quantile(HIGHLIGHT_SHARE, total, searchRank(below)),
  };
};

/** The stretch that shows a neutral sky at the brightness `target`. */
export const autoStretch = (sky: Sky, target: number): Stretch => {
  const { median, spread, brightest } = sky;
  const [wbR = 1, wbG = 1, wbB = 1] = sky.gains.length === 3 ? sky.gains : [];
  const balance = { wbR, wbG, wbB };
  // With no spread, black would fall on the median itself.
  let black = spread > 0 ? median - BLACK_MADS * spread : 0;
  black = clamp(black, 0, 1 - LEAST_WINDOW);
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
  return { black, highlight, gamma, ...balance };
};
