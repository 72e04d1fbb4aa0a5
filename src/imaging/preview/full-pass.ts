import type { OpenFrame } from '@/fits/frame';
import { readStoredRows } from '@/fits/frame';
import type { Job } from '@/imaging/job';

import type { RowWords } from './lookup';
import { wordReader } from './lookup';
import type { Picture, Range } from './picture';
import { closeRange, layoutOf, openRange } from './picture';
import { STEP_SAMPLES } from './steps';

/** Shares of the pixels that have a value, 0–1. */
export interface Clipping {
  low: number;
  high: number;
}

interface FullPass {
  /** The mean of each block. Its range is the whole frame's. */
  picture: Picture;
  clipping: Clipping;
}

interface Extremes extends Range {
  atMin: number;
  atMax: number;
  missing: number;
}

/** One channel's running totals for a row of blocks. */
interface Blocks {
  sums: Float64Array;
  missing: Uint32Array;
  /** Added to each block so far, and to the last, which may be narrower. */
  samples: number;
  lastSamples: number;
}

/** Adds every `period`th sample from `from` up to `to` to the block that it lies in. */
function addRow(
  { words, table }: RowWords,
  from: number,
  to: number,
  period: number,
  step: number,
  { sums, missing }: Blocks,
  extremes: Extremes,
): void {
  let { min, max } = extremes;
  for (let i = from, block = 0; i < to; block++) {
    const end = i + step < to ? i + step : to;
    let sum = 0;
    do {
      const value = table ? table[words[i]!]! : words[i]!;
      // Two comparisons set aside all that is rare: an extreme, or no value.
      if (value > min && value < max) sum += value;
      else if (value === value) {
        sum += value;
        if (value < min) {
          min = value;
          extremes.atMin = 0;
        }
        if (value > max) {
          max = value;
          extremes.atMax = 0;
        }
        if (value === min) extremes.atMin++;
        if (value === max) extremes.atMax++;
      } else {
        missing[block]!++;
        extremes.missing++;
      }
      i += period;
    } while (i < end);
    sums[block]! += sum;
  }
  extremes.min = min;
  extremes.max = max;
}

/** Writes the blocks' means and empties them. */
function takeMeans(blocks: Blocks, out: Float64Array): void {
  const { sums, missing, samples, lastSamples } = blocks;
  const last = sums.length - 1;
  for (let block = 0; block < last; block++)
    out[block] = sums[block]! / (samples - missing[block]!);
  out[last] = sums[last]! / (lastSamples - missing[last]!);
  sums.fill(0);
  missing.fill(0);
  blocks.samples = blocks.lastSamples = 0;
}

/** Reads every pixel once, in strips, and averages blocks of `step` pixels. */
export const readFullPass = async (
  frame: OpenFrame,
  step: number,
  job: Job,
): Promise<FullPass> => {
  const { info } = frame;
  const { period, channels, sites } = layoutOf(info);
  const [across, down] = [info.width, info.height].map((length) =>
    Math.ceil(length / step),
  ) as [number, number];
  const readSamples = wordReader(frame.encoding);
  const extremes = { ...openRange(), atMin: 0, atMax: 0, missing: 0 };
  const stripRows = Math.ceil((2 * STEP_SAMPLES) / info.width);
  const lastWidth = info.width - (across - 1) * step;

  const totals = Array.from({ length: channels }, () => ({
    means: new Float64Array(across * down),
    sums: new Float64Array(across),
    missing: new Uint32Array(across),
    samples: 0,
    lastSamples: 0,
  }));
  const addFrameRow = (
    strip: RowWords,
    start: number,
    plane: number,
    y: number,
  ): void => {
    const inPlane = sites.filter((site) => site.plane === plane);
    for (const { channel, dx, dy } of inPlane) {
      if (y % period !== dy) continue;
      const total = totals[channel]!;
      addRow(
        strip,
        start + dx,
        start + info.width,
        period,
        step,
        total,
        extremes,
      );
      total.samples += step / period;
      total.lastSamples += Math.ceil((lastWidth - dx) / period);
    }
    if ((y + 1) % step !== 0 && y + 1 < info.height) return;
    for (const channel of new Set(inPlane.map((site) => site.channel))) {
      const total = totals[channel]!;
      takeMeans(total, total.means.subarray(Math.floor(y / step) * across));
    }
  };

  for (let plane = 0; plane < info.channels; plane++) {
    for (let first = 0; first < info.height; first += stripRows) {
      const count = Math.min(stripRows, info.height - first);
      const strip = readSamples(
        await readStoredRows(frame, { plane, first, count }),
      );
      for (let row = 0; row < count; row++)
        addFrameRow(strip, row * info.width, plane, first + row);
      const fraction = (plane + (first + count) / info.height) / info.channels;
      job.report({ stage: 'reading', done: 0, total: 1, fraction });
      await job.checkpoint();
    }
  }

  // Every frame has a darkest and a brightest pixel: only a pile of them is clipping.
  const pixels = info.width * info.height * info.channels - extremes.missing;
  const share = (count: number): number =>
    count > 1 && extremes.min < extremes.max ? count / pixels : 0;
  return {
    picture: {
      x: 0,
      y: 0,
      step,
      width: across,
      height: down,
      planes: totals.map(({ means }) => means),
      range: closeRange(extremes),
    },
    clipping: { low: share(extremes.atMin), high: share(extremes.atMax) },
  };
};
