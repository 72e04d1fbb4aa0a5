/** Afterwards the value at `low` is no greater than that at `high`. */
export interface Comparator {
  low: number;
  high: number;
  /** Which of its two results anything goes on to read. */
  keeps: 'both' | 'low' | 'high';
}

/** Parberry's pairwise sorting network, which prunes to a shorter median than Batcher's. */
export const sortingNetwork = (count: number): Comparator[] => {
  const network: Comparator[] = [];
  const add = (low: number, high: number): number =>
    network.push({ low, high, keeps: 'both' });
  let span = 1;
  for (; span < count; span *= 2) {
    for (let high = span; high < count; high++)
      if (high & span) add(high - span, high);
  }
  let widest = 1;
  for (span >>= 2; span > 0; span >>= 1, widest = 2 * widest + 1) {
    for (let steps = widest; steps > 0; steps >>= 1) {
      for (let high = (steps + 1) * span; high < count; high++)
        if (!(high & span)) add(high - steps * span, high);
    }
  }
  return network;
};

/** The lower and upper middle ranks, equal for an odd count. */
export const middleRanks = (count: number): [number, number] => [
  (count - 1) >> 1,
  count >> 1,
];

/** Only what puts the middle ranks in place. */
export const medianNetwork = (count: number): Comparator[] => {
  const needed = new Set(middleRanks(count));
  const network: Comparator[] = [];
  for (const { low, high } of sortingNetwork(count).reverse()) {
    if (!needed.has(low) && !needed.has(high)) continue;
    const keeps = !needed.has(high)
      ? 'low'
      : !needed.has(low)
        ? 'high'
        : 'both';
    network.push({ low, high, keeps });
    needed.add(low).add(high);
  }
  return network.reverse();
};
