import type { Distribution } from './distribution';
import { countBelow, levelOfRank, medianOf, sampleCount } from './distribution';

/** Up to this many pixels less one may stray past a ceiling or a floor. */
export const EDGE_RANK = 20;
/** How uneven a ceiling may be, as a share of its height above the median. */
export const CEILING_BAND = 0.02;

/** Values that occur, with how often. */
export interface Counted {
  values: number[];
  counts: number[];
}

/** Where a channel's tails begin. Only the few pixels outside `low`–`high` can be clipped. */
export interface TailLimits {
  low: number;
  median: number;
  high: number;
}

export interface Tails {
  /** From the darkest inwards, to one level past the `EDGE_RANK`th pixel. */
  darkest: Counted;
  /** The same from the brightest, with the sign changed. */
  brightest: Counted;
  /** The bright tail in `binOf`'s bins, which are its values. */
  bins: Counted;
}

export const tailLimitsOf = (sampled: Distribution): TailLimits => {
  const { levels } = sampled;
  const total = sampleCount(sampled);
  const median = medianOf(sampled) || 0;
  if (total <= 2 * EDGE_RANK) return { low: Infinity, median, high: -Infinity };
  // The frame holds these samples, so its own top is no lower than theirs.
  const top = levels[levelOfRank(sampled, total - EDGE_RANK)]!;
  const underBands = top - 2.5 * CEILING_BAND * (top - median);
  return {
    low: levels[levelOfRank(sampled, EDGE_RANK) + 1] ?? Infinity,
    median,
    high:
      levels[levelOfRank(sampled, countBelow(sampled, underBands)) - 1] ??
      -Infinity,
  };
};

/** Counts `value` if it is among the lowest, as `Tails` lists them. */
export function countLowest(
  { values, counts }: Counted,
  value: number,
  count: number,
): void {
  'worklet';
  let before = 0;
  let at = 0;
  for (; at < values.length && values[at]! < value; at++) {
    if (before >= EDGE_RANK) return;
    before += counts[at]!;
  }
  if (values[at] === value) {
    counts[at]! += count;
    return;
  }
  values.splice(at, 0, value);
  counts.splice(at, 0, count);
  if (values.length > EDGE_RANK + 1)
    values.length = counts.length = EDGE_RANK + 1;
}

/** A float's exponent and first nine bits: bins about 0.15% wide. */
export const BIN_SHIFT = 14;

export const binOf = (aboveMedian: number): number =>
  new Int32Array(Float32Array.of(aboveMedian).buffer)[0]! >> BIN_SHIFT;

export function noTails(): Tails {
  'worklet';
  return {
    darkest: { values: [], counts: [] },
    brightest: { values: [], counts: [] },
    bins: { values: [], counts: [] },
  };
}
