import { selectRank } from '@/imaging/basics/statistics';
import type { Job } from '@/imaging/job';

import type { Picture, Range } from './picture';
import { inSteps } from './steps';

/** How one channel's samples are spread: a sorted list, without the cost of sorting. */
export interface Distribution {
  /** Physical values that occur, rising. */
  levels: number[];
  /** Samples below each level, and last the number of all. */
  below: number[];
}

const CORE_SAMPLES = 1024;
/** One bin for each value of a 16-bit frame, whose statistics are therefore exact. */
const MOST_BINS = 1 << 16;
/** These place a float frame's median within a thousandth of its MAD. */
const CORE_BINS = 1 << 13;

/** The range that holds nine tenths of the samples, judged from a few. */
const coreOf = (values: ArrayLike<number>): Range => {
  const few: number[] = [];
  // A fractional stride does not fall in step with the rows.
  const skip = Math.max(1, values.length / CORE_SAMPLES - 0.37);
  for (let at = 0; at < values.length; at += skip) {
    const value = values[Math.floor(at)]!;
    if (value === value) few.push(value);
  }
  const margin = Math.floor(few.length / 20);
  return {
    min: selectRank(few, margin),
    max: selectRank(few, few.length - 1 - margin),
  };
};

/** Bins per unit of value; 0 for an empty range. */
const density = (bins: number, { min, max }: Range): number =>
  max > min ? bins / (max - min) : 0;

interface Tally {
  range: Range;
  core: Range;
  counts: Uint32Array;
  /** A value that fell in each bin. */
  values: Float64Array;
}

// The sky of a float frame can be narrower than one bin of the whole range, so
// the core has bins of its own as well.
function count(
  samples: ArrayLike<number>,
  from: number,
  to: number,
  { range, core, counts, values }: Tally,
): void {
  const { min } = range;
  const { min: coreMin, max: coreMax } = core;
  const coarse = density(MOST_BINS, range);
  const coreBins = CORE_BINS;
  const fine = coarse + density(coreBins, core);
  const coreBin = (coreMin - min) * coarse;
  for (let i = from; i < to; i++) {
    const value = samples[i]!;
    let bin;
    if (value > coreMax) bin = ((value - min) * coarse + coreBins + 1) | 0;
    else if (value >= coreMin) bin = ((value - coreMin) * fine + coreBin) | 0;
    else if (value === value) bin = ((value - min) * coarse) | 0;
    else continue;
    if (counts[bin]!++ === 0) values[bin] = value;
  }
}

function listLevels({ counts, values }: Tally): Distribution {
  const levels: number[] = [];
  const below = [0];
  for (let bin = 0, total = 0, bins = counts.length; bin < bins; bin++) {
    const inBin = counts[bin]!;
    if (inBin === 0) continue;
    levels.push(values[bin]!);
    below.push((total += inBin));
  }
  return { levels, below };
}

/** A distribution for each channel. */
export const measureChannels = async (
  { planes, range }: Picture,
  job: Job,
): Promise<Distribution[]> => {
  const channels: Distribution[] = [];
  for (const samples of planes) {
    const tally = {
      range,
      core: coreOf(samples),
      counts: new Uint32Array(MOST_BINS + CORE_BINS + 2),
      values: new Float64Array(MOST_BINS + CORE_BINS + 2),
    };
    await inSteps(samples.length, job, (from, to) =>
      count(samples, from, to, tally),
    );
    channels.push(listLevels(tally));
  }
  return channels;
};

export const sampleCount = ({ below }: Distribution): number =>
  below[below.length - 1]!;

/** How many of the rising `list` are less than `value`. */
const rankIn = (list: number[], value: number): number => {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (list[middle]! < value) low = middle + 1;
    else high = middle;
  }
  return low;
};

export const countBelow = (
  { levels, below }: Distribution,
  value: number,
): number => below[rankIn(levels, value)]!;

/** Where in `levels` the sample of the given rank is. */
export const levelOfRank = ({ below }: Distribution, rank: number): number =>
  rankIn(below, rank + 1) - 1;

/** The quantile of `total` samples, between the two nearest ranks as numpy has it. */
export const quantile = (
  share: number,
  total: number,
  valueOfRank: (rank: number) => number,
): number => {
  const rank = share * (total - 1);
  const lower = valueOfRank(Math.floor(rank));
  return lower + (rank % 1) * (valueOfRank(Math.ceil(rank)) - lower);
};

/** NaN for a channel with no samples. */
export const medianOf = (channel: Distribution): number =>
  quantile(
    0.5,
    sampleCount(channel),
    (rank) => channel.levels[levelOfRank(channel, rank)] ?? NaN,
  );
