import {
  BORDER_OVER_CHANCE,
  LEAST_COVERED,
  MOST_SCATTERED_ZEROS,
} from './limits';
import type { Picture, Range } from './picture';
import { closeRange, openRange, widenRange } from './picture';

/** How long a run of zeros in a row has to be to count as missing. */
export interface ZeroRuns {
  /** One that starts at an end of the row. */
  atEdge: number;
  /** Any other: a border's notch, which runs in from the top or the bottom. */
  inside: number;
}

const NO_RUNS: ZeroRuns = { atEdge: Infinity, inside: Infinity };

/** Flags the zeros that a straight run of zeros joins to an edge. */
function flagBorder(
  values: ArrayLike<number>,
  width: number,
  flags: Uint8Array,
): number {
  const height = flags.length / width;
  let flagged = 0;
  const run = (at: number, by: number, length: number): number => {
    let left = length;
    for (; left > 0 && values[at] === 0; left--, at += by) {
      if (flags[at] === 0) flagged++;
      flags[at] = 1;
    }
    return left;
  };
  for (let y = 0; y < height; y++)
    run((y + 1) * width - 1, -1, run(y * width, 1, width));
  for (let x = 0; x < width; x++)
    run((height - 1) * width + x, -width, run(x, width, height));
  return flagged;
}

/** The share of zeros among the samples that are not flagged, from a few thousand. */
function scatteredShare(values: ArrayLike<number>, flags: Uint8Array): number {
  const skip = Math.max(1, flags.length / 8192 - 0.37);
  let zeros = 0;
  let all = 0;
  for (let at = 0; at < flags.length; at += skip) {
    const i = Math.floor(at);
    if (flags[i] === 1) continue;
    all++;
    if (values[i] === 0) zeros++;
  }
  return (zeros + 1) / (all + 2);
}

function blankFlagged(
  values: Picture['planes'][number],
  flags: Uint8Array,
): void {
  for (let i = 0, count = flags.length; i < count; i++)
    if (flags[i] === 1) values[i] = NaN;
}

/**
 * Other programs fill what a stack does not cover with zeros. This sets such a border
 * to NaN in a sampled picture, and returns how to recognise it in the frame's full
 * rows. A camera at offset 0 scatters zeros too, and those are real.
 */
export const blankBorder = (picture: Picture): ZeroRuns => {
  const { width, height, step, planes, range } = picture;
  const size = width * height;
  // The run that scattered zeros would make in one frame of a hundred.
  const chanceRun = (share: number): number =>
    Math.ceil(Math.log(0.01 / (size * step * step)) / Math.log(share));
  if (!(range.min <= 0 && range.max >= 0))
    return { ...NO_RUNS, atEdge: chanceRun(1 / (size + 2)) };

  const found = planes.map((values) => {
    const flags = new Uint8Array(size);
    const flagged = flagBorder(values, width, flags);
    return { flags, flagged, share: scatteredShare(values, flags) };
  });
  const share = Math.max(...found.map((plane) => plane.share));
  const flagged = Math.min(...found.map((plane) => plane.flagged));
  if (share >= MOST_SCATTERED_ZEROS || flagged > (1 - LEAST_COVERED) * size)
    return NO_RUNS;
  const byChance = (2 * (width + height) * share) / (1 - share);
  if (
    flagged <
    BORDER_OVER_CHANCE.times * byChance + BORDER_OVER_CHANCE.samples
  )
    return { ...NO_RUNS, atEdge: chanceRun(share) };

  const left = openRange();
  planes.forEach((values, channel) => {
    blankFlagged(values, found[channel]!.flags);
    widenRange(left, values, 0, size);
  });
  picture.range = closeRange(left);
  return { atEdge: 1, inside: chanceRun(share) };
};

/** The scale is the file's own minimum to its maximum, border and all. */
export const withZero = ({ min, max }: Range): Range => ({
  min: Math.min(min, 0),
  max: Math.max(max, 0),
});

/** A stored float's bits, as an Int32Array reads them. */
const STORED = { minusZero: 0x80, nan: -1 };

/** Sets the long runs of zeros to NaN, and says whether there were any. The row is decoded, or of floats as they are stored. */
export function blankZeroRuns(
  row: Float64Array | Int32Array,
  { atEdge, inside }: ZeroRuns,
): boolean {
  const { minusZero, nan } =
    row instanceof Int32Array ? STORED : { minusZero: -0, nan: NaN };
  const isZero = (x: number): boolean => row[x] === 0 || row[x] === minusZero;
  const last = row.length - 1;
  let found = false;
  // A run that counts cannot lie between two of these pixels.
  for (let x = 0; ; x = x + inside < last ? x + inside : last) {
    const value = row[x];
    if (value === 0 || value === minusZero) {
      let from = x;
      while (isZero(from - 1)) from--;
      while (isZero(x + 1)) x++;
      if (x + 1 - from >= (from === 0 || x === last ? atEdge : inside)) {
        row.fill(nan, from, x + 1);
        found = true;
      }
    }
    if (x === last) return found;
  }
}
