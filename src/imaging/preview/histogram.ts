import type { Distribution } from './distribution';
import { countBelow, levelOfRank, sampleCount } from './distribution';
import { LEAST_WINDOW_SHARE, OFF_STEP_SHARE, WINDOW_MARGIN } from './limits';
import type { ChannelScale, Stretch } from './stretch';
import { clamp } from './stretch';

const HISTOGRAM_BINS = 256;

/** The part of 0–1 that a histogram covers. */
export interface Axis {
  from: number;
  to: number;
}

export const FULL_AXIS: Axis = { from: 0, to: 1 };

/**
 * An axis over the black–highlight window. The one in use is kept while it
 * shows the window well, so that a marker moves over a curve that stays still.
 */
export const windowAxis = (
  { black, highlight }: Stretch,
  held?: Axis,
): Axis => {
  const window = highlight - black;
  if (
    held &&
    black >= held.from &&
    highlight <= held.to &&
    window >= LEAST_WINDOW_SHARE * (held.to - held.from)
  )
    return held;
  return {
    from: Math.max(0, black - WINDOW_MARGIN * window),
    to: Math.min(1, highlight + WINDOW_MARGIN * window),
  };
};

/** The values looked at to either side of the median. */
const NEAR_LEVELS = 32;

/** The data's quantisation step near the median: 16 for 12 bits stored in 16, about 3 on a Seestar. */
const stepOf = (channel: Distribution): number => {
  const { levels, below } = channel;
  const middle = levelOfRank(channel, sampleCount(channel) >> 1);
  const first = Math.max(0, middle - NEAR_LEVELS);
  const near = levels.slice(first, middle + NEAR_LEVELS);
  const counts = near.map((_, i) => below[first + i + 1]! - below[first + i]!);
  // The lowest level may hold all that was clipped.
  const least = OFF_STEP_SHARE * Math.max(...counts.slice(first === 0 ? 1 : 0));
  const steps = near.filter((_, i) => counts[i]! >= least);
  return (steps[steps.length - 1]! - steps[0]!) / (steps.length - 1) || 0;
};

/** A bin this many steps wide shows no comb. */
const WIDE_BIN = 16;
/** Bounds the work for a float frame, whose step is tiny. */
const MOST_STEPS_SPREAD = 8;

/**
 * How far each value is spread to either side, so that quantised data draws no comb.
 * Uneven steps need more than one step; a quarter of the MAD does not widen the curve.
 */
const reachOf = (channel: Distribution, binWidth: number): number => {
  const step = stepOf(channel);
  if (binWidth > WIDE_BIN * step) return 0;
  const quartile = (share: number): number =>
    channel.levels[
      levelOfRank(channel, Math.floor(share * sampleCount(channel)))
    ]!;
  return clamp(
    (quartile(0.75) - quartile(0.25)) / 8,
    step,
    MOST_STEPS_SPREAD * step,
  );
};

/** The samples under `value`, with each level spread in a triangle. Clipped pixels stay a spike. */
const spreadBelow = (
  channel: Distribution,
  value: number,
  reach: number,
): number => {
  const { levels, below } = channel;
  const countAt = (at: number): number => below[at + 1]! - below[at]!;
  const last = levels.length - 1;
  let total = countBelow(channel, value - reach);
  for (
    let at = levelOfRank(channel, total);
    levels[at]! < value + reach;
    at++
  ) {
    const past = (value - levels[at]!) / reach;
    const isClipped =
      (at === 0 && countAt(0) > countAt(1)) ||
      (at === last && countAt(last) > countAt(last - 1));
    const share = isClipped
      ? Number(past > 0)
      : 0.5 + past - (past * Math.abs(past)) / 2;
    total += share * countAt(at);
  }
  return total;
};

/** The samples in each bin, for each channel on its own scale. The full axis holds every sample. */
export const histogramOf = (
  channels: Distribution[],
  scales: ChannelScale[],
  axis: Axis,
): number[][] =>
  channels.map((channel, index) => {
    const start = scales[index]!.toValue(axis.from);
    const width = (scales[index]!.toValue(axis.to) - start) / HISTOGRAM_BINS;
    const reach = reachOf(channel, width);
    let before = spreadBelow(channel, start, reach);
    return Array.from({ length: HISTOGRAM_BINS }, (_, bin) => {
      const upTo =
        bin === HISTOGRAM_BINS - 1 && axis.to === 1
          ? sampleCount(channel)
          : spreadBelow(channel, start + (bin + 1) * width, reach);
      const count = upTo - before;
      before = upTo;
      return Math.max(0, count);
    });
  });
