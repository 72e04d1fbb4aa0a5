import { channelAt } from '@/fits/bayer';
import type { OpenFrame } from '@/fits/frame';
import type { FrameInfo } from '@/fits/frame-info';
import { medianInPlace } from '@/imaging/basics/statistics';
import type { Job } from '@/imaging/job';

import { clippedNoise, neighbourGaps } from './noise';
import { samplePlane } from './sample';

/** What lies behind a frame's stars, in its green if it has colours. */
interface Background {
  /** Both are NaN if all sampled pixels are missing. */
  sky: number;
  noise: number;
  /** The pixels whose median is `sky`. */
  values: number[];
  /** A light's stored fingerprint hashes these, so which rows they are is part of the record format. */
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
  noiseOf = clippedNoise,
): Promise<Background> => {
  const { width, height, channels } = frame.info;
  const count = Math.min(ROWS, height);
  const starts = Array.from({ length: count }, (_, n) => {
    const middle = Math.floor(((n + 0.5) * height) / count);
    // Odd and even rows in turn, so that every cell of a mosaic is met.
    return middle - ((middle + n) & 1);
  });
  await job.checkpoint();
  const rows = await samplePlane(frame, channels >> 1, { starts, length: 1 });

  const green = greenParity(frame.info);
  const spacing = Math.ceil(width / SKY_SAMPLES_A_ROW);
  const stride = green < 0 ? spacing : spacing + (spacing & 1);
  const values: number[] = [];
  for (let n = 0; n < count; n++) {
    for (let x = green < 0 ? 0 : (n + green) & 1; x < width; x += stride) {
      const value = rows[n * width + x]!;
      if (value === value) values.push(value);
    }
  }
  return {
    sky: medianInPlace(values),
    noise: values.length > 0 ? noiseOf(neighbourGaps(rows, width)) : NaN,
    values,
    rows,
  };
};
