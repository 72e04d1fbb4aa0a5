import { DEFINITIONS } from '@/imaging/combine/methods';
import type {
  ChannelRule,
  CombinedPiles,
  Piles,
} from '@/imaging/lights/tile-work';

import { clipPiles } from './clip';

/** Step 5, with no margin: makes one value of each pile from `first` up to `last`, at `rowStart` in `out`. */
export function combine(
  piles: Piles,
  first: number,
  last: number,
  rule: ChannelRule,
  out: CombinedPiles,
  rowStart: number,
): void {
  if (rule.method === 'sigma')
    return clipPiles(piles, first, last, rule, out, rowStart);
  const { samples, ends, spare } = piles;
  const { sums, counts } = out;
  const stride = ends.length;
  const definition = DEFINITIONS[rule.method];
  for (let pile = first; pile < last; pile++) {
    let count = 0;
    for (let i = pile, end = ends[pile]!; i < end; i += stride)
      spare[count++] = samples[i]!;
    if (count === 0) continue;
    sums[rowStart + pile] = count * definition(spare, count, rule);
    counts[rowStart + pile] = count;
  }
}
