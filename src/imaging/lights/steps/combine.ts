import { median } from '@/imaging/combine/methods/median';
import type {
  ChannelRule,
  CombinedPixels,
  PixelStacks,
} from '@/imaging/lights/tile-work';

import { weightedMeans } from './sigma-clip';

/** Step 5, with no margin: makes one value of each pixel stack from `first` up to `last`, at `rowStart` in `out`. */
export function combine(
  stacks: PixelStacks,
  first: number,
  last: number,
  rule: ChannelRule,
  out: CombinedPixels,
  rowStart: number,
): void {
  if (rule.method !== 'median')
    return weightedMeans(stacks, first, last, rule, out, rowStart);
  const { samples, ends, spare } = stacks;
  const { sums, totals } = out;
  const stride = ends.length;
  for (let pixel = first; pixel < last; pixel++) {
    let count = 0;
    for (let i = pixel, end = ends[pixel]!; i < end; i += stride)
      spare[count++] = samples[i]!;
    if (count === 0) continue;
    sums[rowStart + pixel] = count * median(spare, count, rule);
    totals[rowStart + pixel] = count;
  }
}
