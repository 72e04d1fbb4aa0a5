import type { OpenFrame } from '@/fits/frame';
import { readRows } from '@/fits/frame';
import { medianInPlace } from '@/imaging/basics/statistics';
import type { Job } from '@/imaging/job';

import { noiseOfDifferences } from './noise';

/** A frame's figures from a few thousand of its pixels; NaN if all are missing. */
export interface FrameStatistics {
  level: number;
  noise: number;
  highest: number;
  /** The share of pixels below zero. */
  negative: number;
}

const ROWS = 16;
const SAMPLES_PER_ROW = 256;

export const sampleStatistics = async (
  frame: OpenFrame,
  job: Job,
): Promise<FrameStatistics> => {
  const { width, height, channels } = frame.info;
  const rows = Math.min(ROWS, height * channels);
  // Odd, so that both columns of a mosaic are met.
  const stride = Math.floor(width / SAMPLES_PER_ROW) | 1;
  const values: number[] = [];
  const differences: number[] = [];
  for (let n = 0; n < rows; n++) {
    await job.checkpoint();
    const at = Math.floor(((n + 0.5) * height * channels) / rows);
    const first = at % height;
    const count = first + 2 < height ? 3 : 1;
    const band = await readRows(frame, {
      plane: Math.floor(at / height),
      first,
      count,
    });
    // Across rows as well as columns, so that banding counts as noise.
    const like = (count - 1) * width + 2;
    for (let x = 0; x < width; x += stride) {
      const value = band[x]!;
      if (value === value) values.push(value);
      const difference = Math.abs(value - band[x + like]!);
      if (difference === difference) differences.push(difference);
    }
  }
  return {
    level: medianInPlace(values),
    noise: noiseOfDifferences(differences),
    highest: values.length > 0 ? Math.max(...values) : NaN,
    negative: values.filter((value) => value < 0).length / values.length,
  };
};
