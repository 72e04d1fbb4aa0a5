import { medianInPlace } from '@/imaging/basics/statistics';
import type { CalibratedLight } from '@/imaging/lights/tile-work';

/** A mosaic's nearest pixels of the same colour lie two away. */
export const COSMETIC_MARGIN = 2;

/**
 * Step 3, cosmetic correction, for a light whose dark is scaled: each of the
 * dark's hottest pixels takes the median of the good pixels of its colour around it.
 */
export function correctHotPixels(
  light: CalibratedLight,
  hotPixels: Int32Array,
): void {
  const { values, cutout } = light;
  const { width, height } = cutout;
  const reach = light.period;
  const hot: number[] = [];
  for (let n = 0; n < hotPixels.length; n += 2) {
    const x = hotPixels[n]! - cutout.x;
    const y = hotPixels[n + 1]! - cutout.y;
    if (x >= 0 && y >= 0 && x < width && y < height) hot.push(y * width + x);
  }
  const before = hot.map((index) => values[index]!);
  hot.forEach((index) => (values[index] = NaN));

  const around: number[] = [];
  const corrected = hot.map((index, n) => {
    let count = 0;
    for (let row = -reach; row <= reach; row += reach) {
      for (let column = -reach; column <= reach; column += reach) {
        // At the box's edge this is wrong, but that is the margin, which nothing uses.
        const value = values[index + row * width + column] ?? NaN;
        if (value === value) around[count++] = value;
      }
    }
    return count > 0 ? medianInPlace(around, count) : before[n]!;
  });
  hot.forEach((index, n) => (values[index] = corrected[n]!));
}
