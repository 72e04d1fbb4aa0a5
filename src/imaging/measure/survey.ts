import type { OpenFrame } from '@/fits/frame';
import { readRows } from '@/fits/frame';
import type { Job } from '@/imaging/job';
import { medianInPlace, SIGMA_PER_MAD } from '@/imaging/statistics';

/** A frame's figures from a few thousand of its pixels; NaN if all are missing. */
export interface Survey {
  level: number;
  noise: number;
  highest: number;
  /** The share of pixels below zero. */
  negative: number;
}

const ROWS = 16;
const SAMPLES_PER_ROW = 256;

/** Noise from the sizes of differences between like pixels. Reorders them. */
export const noiseOfDifferences = (sizes: number[]): number => {
  // Coarsely quantised pixels mostly equal their neighbours.
  const spread =
    SIGMA_PER_MAD * medianInPlace(sizes) ||
    (Math.sqrt(Math.PI / 2) * sizes.reduce((a, b) => a + b, 0)) / sizes.length;
  return spread / Math.SQRT2;
};

export const surveyFrame = async (
  frame: OpenFrame,
  job: Job,
): Promise<Survey> => {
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
