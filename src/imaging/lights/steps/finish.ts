import { LARGEST_SAMPLE } from '@/fits/samples';
import type { CombinedPiles } from '@/imaging/lights/tile-work';

export const DEBAYER_MARGIN = 1;

/** One plane of a tile, as big-endian floats. */
export interface FinishedPlane {
  bytes: Uint8Array;
  maximum: number;
}

/** Step 6 for a grey plane. A pixel that no light covers is 0. */
export function finishGrey({ sums, counts }: CombinedPiles): FinishedPlane {
  'worklet';
  const bytes = new Uint8Array(4 * sums.length);
  const out = new DataView(bytes.buffer);
  const largest = LARGEST_SAMPLE;
  let maximum = -Infinity;
  for (let i = 0, end = sums.length; i < end; i++) {
    let value = sums[i]! / counts[i]!;
    if (!(value < largest && value > -largest)) value = 0;
    if (value > maximum) maximum = value;
    out.setFloat32(4 * i, value);
  }
  return { bytes, maximum };
}

/**
 * Step 6 for one colour of a mosaic. Bilinear debayering is linear, so it can
 * come last: the blur of the sums over the blur of the counts. `piles` reach
 * `DEBAYER_MARGIN` past the `width` × `height` pixels that are made.
 */
export function finishColour(
  { sums, counts }: CombinedPiles,
  colour: number,
  width: number,
  height: number,
): FinishedPlane {
  'worklet';
  const bytes = new Uint8Array(4 * width * height);
  const out = new DataView(bytes.buffer);
  const largest = LARGEST_SAMPLE;
  const down = 3 * (width + 2);
  // The centre weighs 4. Green, which has twice the pixels, takes none from the corners.
  const [side, corner] = colour === 1 ? [1, 0] : [2, 1];
  let maximum = -Infinity;
  for (let y = 0, at = 0; y < height; y++) {
    const first = (y + 1) * down + colour * (width + 2);
    // The window slides: each column is weighed once as a centre, and once as a flank.
    let leftSum = 0;
    let leftCount = 0;
    let centreSum = 0;
    let centreCount = 0;
    for (let i = first, end = first + width + 2; i < end; i++) {
      const sum = sums[i]!;
      const count = counts[i]!;
      const pairSum = sums[i - down]! + sums[i + down]!;
      const pairCount = counts[i - down]! + counts[i + down]!;
      const flankSum = side * sum + corner * pairSum;
      const flankCount = side * count + corner * pairCount;
      if (i > first + 1) {
        let value = (centreSum + flankSum) / (centreCount + flankCount);
        if (!(value < largest && value > -largest)) value = 0;
        if (value > maximum) maximum = value;
        out.setFloat32(at, value);
        at += 4;
      }
      centreSum = leftSum + 4 * sum + side * pairSum;
      centreCount = leftCount + 4 * count + side * pairCount;
      leftSum = flankSum;
      leftCount = flankCount;
    }
  }
  return { bytes, maximum };
}
