import type { Distribution } from './distribution';
import { countBelow, levelOfRank, medianOf, sampleCount } from './distribution';
import { FLAT_TOP, OUTLIERS } from './limits';

/** Values that occur, with how often. */
export interface Counted {
  values: number[];
  counts: number[];
}

/** Where a channel's tails begin. Only the few pixels outside `low`–`high` can be clipped. */
export interface TailBounds {
  low: number;
  median: number;
  high: number;
}

export interface Tails {
  /** The lowest values, rising, to one past that of the `OUTLIERS`th pixel. */
  darkest: Counted;
  /** The highest values likewise, negated so that they rise too. */
  brightest: Counted;
  /** A histogram of the bright tail, whose `values` are `binOf`'s bins. */
  bins: Counted;
}

export const tailBoundsOf = (sampled: Distribution): TailBounds => {
  const { levels } = sampled;
  const total = sampleCount(sampled);
  const median = medianOf(sampled) || 0;
  if (total <= 2 * OUTLIERS) return { low: Infinity, median, high: -Infinity };
  // The whole frame's top is no lower than this sample's, so the two bands that
  // `measureClipping` compares under it lie above `underBands`.
  const top = levels[levelOfRank(sampled, total - OUTLIERS)]!;
  const underBands = top - 2.25 * FLAT_TOP.spread * (top - median);
  return {
    low: levels[levelOfRank(sampled, OUTLIERS) + 1] ?? Infinity,
    median,
    high:
      levels[levelOfRank(sampled, countBelow(sampled, underBands)) - 1] ??
      -Infinity,
  };
};

/** Adds `count` pixels of `value` to a list of the lowest values, if it belongs there. */
export function countLowest(
  { values, counts }: Counted,
  value: number,
  count: number,
): void {
  if (value > values[OUTLIERS]!) return;
  let before = 0;
  let at = 0;
  for (; at < values.length && values[at]! < value; at++) {
    if (before >= OUTLIERS) return;
    before += counts[at]!;
  }
  if (values[at] === value) {
    counts[at]! += count;
    return;
  }
  values.splice(at, 0, value);
  counts.splice(at, 0, count);
  if (values.length > OUTLIERS + 1)
    values.length = counts.length = OUTLIERS + 1;
}

/** Keeps a float's exponent and first nine bits, which makes logarithmic bins about 0.15% wide. */
export const BIN_SHIFT = 14;

export const binOf = (aboveMedian: number): number =>
  new Int32Array(Float32Array.of(aboveMedian).buffer)[0]! >> BIN_SHIFT;

export function noTails(): Tails {
  return {
    darkest: { values: [], counts: [] },
    brightest: { values: [], counts: [] },
    bins: { values: [], counts: [] },
  };
}
