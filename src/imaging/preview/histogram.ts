import type { Distribution } from './distribution';
import { countBelow, levelOfRank, sampleCount } from './distribution';
import type { ChannelScale, Stretch } from './stretch';

const HISTOGRAM_BINS = 256;

/** The part of 0–1 that a histogram covers. */
export interface Axis {
  from: number;
  to: number;
}

export const FULL_AXIS: Axis = { from: 0, to: 1 };

const WINDOW_MARGIN = 0.08;
const LEAST_WINDOW_SHARE = 0.4;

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

/** The gap between neighbouring values at the median: 16 for 12 bits stored in 16. */
const quantumOf = (channel: Distribution): number => {
  const { levels } = channel;
  if (levels.length < 8) return 0;
  const middle = levelOfRank(channel, sampleCount(channel) >> 1);
  const at = Math.min(middle, levels.length - 3);
  return (levels[at + 2]! - levels[at]!) / 2;
};

/** RowWords a bin for each channel, after white balance. The full axis holds every sample. */
export const histogramOf = (
  channels: Distribution[],
  scales: ChannelScale[],
  axis: Axis,
): number[][] =>
  channels.map((channel, index) => {
    const start = scales[index]!.toValue(axis.from);
    const end = scales[index]!.toValue(axis.to);
    const width = (end - start) / HISTOGRAM_BINS;
    // A bin about as fine as the data counts over whole quanta, or it would draw a comb.
    const quantum = quantumOf(channel);
    const span =
      width < 4 * quantum ? quantum * Math.ceil(width / quantum) : width;
    const overhang = (span - width) / 2;
    return Array.from({ length: HISTOGRAM_BINS }, (_, bin) => {
      const upTo =
        bin === HISTOGRAM_BINS - 1 && axis.to === 1
          ? Infinity
          : start + (bin + 1) * width + overhang;
      const from = start + bin * width - overhang;
      const count = countBelow(channel, upTo) - countBelow(channel, from);
      return (count * width) / span;
    });
  });
