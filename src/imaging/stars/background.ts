import { channelAt } from '@/fits/bayer';
import type { OpenFrame } from '@/fits/frame';
import { readRows } from '@/fits/frame';
import type { FrameInfo } from '@/fits/frame-info';
import { medianInPlace } from '@/imaging/basics/statistics';
import type { Job } from '@/imaging/job';
import { neighbourNoise } from '@/imaging/measure/noise';

/** What lies behind a frame's stars, in its green if it has colours. NaN if all pixels are missing. */
interface StarBackground {
  sky: number;
  noise: number;
  /** The rows that told them. */
  rows: Float32Array;
}

const ROWS = 16;
const SKY_SAMPLES_A_ROW = 128;

/** The parity of x + y at a mosaic's green pixels; −1 with no mosaic. */
export const greenParity = ({ bayerPattern }: FrameInfo): number =>
  bayerPattern ? Number(channelAt(bayerPattern, 0, 0) !== 1) : -1;

export const measureBackground = async (
  frame: OpenFrame,
  job: Job,
): Promise<StarBackground> => {
  const { width, height, channels } = frame.info;
  const count = Math.min(ROWS, height);
  const green = greenParity(frame.info);
  const spacing = Math.ceil(width / SKY_SAMPLES_A_ROW);
  const stride = green < 0 ? spacing : spacing + (spacing & 1);
  const rows = new Float32Array(count * width);
  const values: number[] = [];
  for (let n = 0; n < count; n++) {
    await job.checkpoint();
    const middle = Math.floor(((n + 0.5) * height) / count);
    // Odd and even rows in turn, so that every cell of a mosaic is met.
    const first = count < height ? middle - ((middle + n) & 1) : n;
    const row = await readRows(
      frame,
      { plane: channels >> 1, first: Math.max(0, first), count: 1 },
      rows.subarray(n * width, (n + 1) * width),
    );
    for (let x = green < 0 ? 0 : (first + green) & 1; x < width; x += stride)
      if (row[x] === row[x]) values.push(row[x]!);
  }
  return {
    sky: medianInPlace(values),
    noise: values.length > 0 ? neighbourNoise(rows, width) : NaN,
    rows,
  };
};
