import { lowerMedian, median } from '@/imaging/basics/statistics';
import { FEWEST_FRAMES, TIMES_USUAL } from '@/imaging/masters/limits';

/** Each item joins the first group that takes it. */
export const gather = <T>(
  items: T[],
  takes: (group: T[], item: T) => boolean,
): T[][] => {
  const groups: T[][] = [];
  for (const item of items) {
    const group = groups.find((members) => takes(members, item));
    if (group) group.push(item);
    else groups.push([item]);
  }
  return groups;
};

/** Of equals, the first. */
export const largestOf = <T>(groups: T[][]): T[] =>
  groups.reduce((most, group) => (group.length > most.length ? group : most));

/** The `count` items with the lowest figures, lowest first. */
export const lowest = <T>(
  items: T[],
  figureOf: (item: T, index: number) => number,
  count = FEWEST_FRAMES,
): T[] =>
  items
    .map((item, index) => ({ item, figure: figureOf(item, index) }))
    .sort((a, b) => a.figure - b.figure)
    .slice(0, count)
    .map(({ item }) => item);

/**
 * Offsets, noise and twilight's gradient may drift, but not jump. Gives each figure's
 * distance from the largest run of them where a gap cuts it off, and otherwise 0.
 */
export const jumpsOf = (
  figures: number[],
  leastGap: (lower: number, upper: number) => number,
): number[] => {
  const middle = lowerMedian(figures);
  const spread = lowerMedian(figures.map((one) => Math.abs(one - middle)));
  const order = lowest([...figures.keys()], (n) => figures[n]!, Infinity);
  const runs = gather(order, (run, upper) => {
    const lower = run.at(-1)!;
    const gap = figures[upper]! - figures[lower]!;
    return gap <= Math.max(TIMES_USUAL * spread, leastGap(lower, upper));
  });
  const steady = largestOf(runs);
  const usual = median(steady.map((n) => figures[n]!));
  return figures.map((figure, n) => (steady.includes(n) ? 0 : figure - usual));
};
