import { LARGEST_SAMPLE } from '@/fits/samples';
import type { CombinedPixels } from '@/imaging/lights/tile-work';

export const DEBAYER_MARGIN = 1;

/** One plane of a tile, as big-endian floats. */
export interface FinishedPlane {
  bytes: Uint8Array;
  maximum: number;
}

/** Writes one row of a plane, and gives its maximum. A pixel that no light covers is 0. */
type RowFinisher = (
  combined: CombinedPixels,
  y: number,
  width: number,
  colour: number,
  out: DataView,
) => number;

const greyRow: RowFinisher = ({ sums, totals }, y, width, _colour, out) => {
  const most = LARGEST_SAMPLE;
  const least = -most;
  let maximum = -Infinity;
  for (let i = y * width, end = i + width; i < end; i++) {
    let value = sums[i]! / totals[i]!;
    if (!(value < most && value > least)) value = 0;
    if (value > maximum) maximum = value;
    out.setFloat32(4 * i, value);
  }
  return maximum;
};

/** Bilinear debayering is linear, so it can come last: the blur of the sums over the blur of the weights. */
const colourRow: RowFinisher = ({ sums, totals }, y, width, colour, out) => {
  const most = LARGEST_SAMPLE;
  const least = -most;
  const down = 3 * (width + 2);
  const first = (y + 1) * down + colour * (width + 2);
  const firstWhole = first + 2;
  // The centre weighs 4. Green, which has twice the pixels, takes none from the corners.
  const side = colour === 1 ? 1 : 2;
  const corner = side - 1;
  let maximum = -Infinity;
  let at = 4 * y * width;
  // The window slides: each column is weighed once as a centre, and once as a flank.
  let leftSum = 0;
  let leftTotal = 0;
  let centreSum = 0;
  let centreTotal = 0;
  for (let i = first, end = firstWhole + width; i < end; i++) {
    const above = i - down;
    const below = i + down;
    const sum = sums[i]!;
    const total = totals[i]!;
    const pairSum = sums[above]! + sums[below]!;
    const pairTotal = totals[above]! + totals[below]!;
    const flankSum = side * sum + corner * pairSum;
    const flankTotal = side * total + corner * pairTotal;
    if (i >= firstWhole) {
      let value = (centreSum + flankSum) / (centreTotal + flankTotal);
      if (!(value < most && value > least)) value = 0;
      if (value > maximum) maximum = value;
      out.setFloat32(at, value);
      at += 4;
    }
    centreSum = leftSum + 4 * sum + side * pairSum;
    centreTotal = leftTotal + 4 * total + side * pairTotal;
    leftSum = flankSum;
    leftTotal = flankTotal;
  }
  return maximum;
};

/**
 * Step 6: one plane of a tile. For a mosaic's `colour` it debayers, and `combined`
 * reach `DEBAYER_MARGIN` past the `width` × `height` pixels that are made.
 */
export function finish(
  combined: CombinedPixels,
  width: number,
  height: number,
  colour: number | null,
): FinishedPlane {
  const bytes = new Uint8Array(4 * width * height);
  const out = new DataView(bytes.buffer);
  const finishRow = colour === null ? greyRow : colourRow;
  let maximum = -Infinity;
  for (let y = 0; y < height; y++)
    maximum = Math.max(
      maximum,
      finishRow(combined, y, width, colour ?? 0, out),
    );
  return { bytes, maximum };
}
