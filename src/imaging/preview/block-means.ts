import type { OpenFrame } from '@/fits/frame';
import { readStoredRows } from '@/fits/frame';
import type { SampleEncoding } from '@/fits/samples';
import { bytesPerSample, decodeSamples, wordTable } from '@/fits/samples';
import type { Job } from '@/imaging/job';

import type { Picture } from './picture';
import { closeRange, layoutOf, openRange, widenRange } from './picture';
import { blankBorder } from './zero-border';

// A browser answers each read after a delay, so several are kept in flight.
const LINES_AT_ONCE = 16;

/** One channel of a line of blocks. */
interface Sums {
  totals: Float64Array;
  counts: Uint32Array;
  peaks: Float64Array;
}

/** Stored rows. What cameras and stackers write is read in place, which takes half the time on Hermes. */
interface Band {
  /** Of 16-bit samples, by their bytes. */
  table?: Float64Array;
  /** Those bytes or, with no table, physical values. */
  samples?: ArrayLike<number>;
  floats?: DataView;
}

const bandOf = (bytes: Uint8Array, encoding: SampleEncoding): Band => {
  const { bitpix, bzero, bscale } = encoding;
  if (bitpix === 16)
    return {
      table: wordTable(encoding),
      samples: new Uint16Array(bytes.buffer),
    };
  if (bitpix === -32 && bzero === 0 && bscale === 1)
    return { floats: new DataView(bytes.buffer) };
  const values = new Float64Array(bytes.length / bytesPerSample(bitpix));
  return { samples: decodeSamples(bytes, encoding, values) };
};

/** Adds every `by`th sample of a row, from `start` on, to the block that it lies in. */
function addRow(
  { table, samples, floats }: Band,
  start: number,
  step: number,
  by: number,
  { totals, counts, peaks }: Sums,
): void {
  const perBlock = Math.ceil(step / by);
  for (let block = 0, blocks = totals.length; block < blocks; block++) {
    let total = 0;
    let count = perBlock;
    let peak = peaks[block]!;
    for (let i = start + block * step, end = i + step; i < end; i += by) {
      let value;
      if (table) value = table[samples![i]!]!;
      else if (floats) {
        const stored = floats.getFloat32(4 * i);
        // Infinity less itself is NaN.
        value = stored - stored + stored;
      } else value = samples![i]!;
      if (value <= peak) total += value;
      else if (value === value) total += peak = value;
      else count--;
    }
    totals[block]! += total;
    counts[block]! += count;
    peaks[block] = peak;
  }
}

/** With fewer samples than this, a block's brightest is too much of it to leave out. */
const FEWEST_TRIMMED = 4;

/**
 * The frame's middle square in about `side` × `side` blocks. Each is the mean
 * of about `samples` pixels from its middle rows, less each channel's
 * brightest, which may be a hot pixel. Other rows are not read.
 */
export const readBlockMeans = async (
  frame: OpenFrame,
  side: number,
  samples: number,
  job: Job,
): Promise<Picture> => {
  const { info, encoding } = frame;
  const { period, channels, sites } = layoutOf(info);
  const wholeCells = (pixels: number): number =>
    period * Math.max(1, Math.round(pixels / period));
  const square = Math.min(info.width, info.height);
  // Even, so that every block meets the same colours of a mosaic that has no pattern card.
  const step = Math.max(period, 2 * Math.round(square / side / 2));
  const size = Math.floor(square / step);
  const margin = (length: number, used: number): number =>
    period * Math.floor((length - used) / 2 / period);
  const x = margin(info.width, size * step);
  const y = margin(info.height, size * step);
  const count = Math.min(step, wholeCells(samples / step / info.channels));
  // In a large frame the fewest rows hold more than is needed.
  const by =
    period * Math.max(1, Math.round((count * step * info.channels) / samples));
  const planes = Array.from(
    { length: channels },
    () => new Float64Array(size * size),
  );

  const readLine = async (line: number): Promise<void> => {
    const first = y + line * step + margin(step, count);
    const bands = await Promise.all(
      Array.from({ length: info.channels }, async (_, plane) =>
        bandOf(await readStoredRows(frame, { plane, first, count }), encoding),
      ),
    );
    planes.forEach((means, channel) => {
      const sums = {
        totals: new Float64Array(size),
        counts: new Uint32Array(size),
        peaks: new Float64Array(size).fill(-Infinity),
      };
      for (const { plane, dx, dy } of sites.filter(
        (site) => site.channel === channel,
      ))
        for (let row = dy; row < count; row += period)
          addRow(bands[plane]!, row * info.width + x + dx, step, by, sums);
      const { totals, counts, peaks } = sums;
      for (let block = 0; block < size; block++) {
        const summed = counts[block]!;
        means[line * size + block] =
          summed < FEWEST_TRIMMED
            ? totals[block]! / summed
            : (totals[block]! - peaks[block]!) / (summed - 1);
      }
    });
  };
  for (let top = 0; top < size; top += LINES_AT_ONCE) {
    const length = Math.min(LINES_AT_ONCE, size - top);
    await Promise.all(Array.from({ length }, (_, n) => readLine(top + n)));
    await job.checkpoint();
  }

  const range = openRange();
  for (const means of planes) widenRange(range, means, 0, means.length);
  const picture = {
    x,
    y,
    step,
    width: size,
    height: size,
    planes,
    range: closeRange(range),
  };
  blankBorder(picture);
  return picture;
};
