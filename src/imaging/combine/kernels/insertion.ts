import { middleRanks } from './network';

/**
 * Source that leaves the middle ranks of `count` samples in their locals, by an
 * insertion sort that drops each rank once it cannot end in the middle. For an
 * interpreter it beats a network, since a move costs less than an exchange.
 */
export const insertMiddle = (
  count: number,
  readIntoT: (k: number) => string,
): string => {
  const [lower, upper] = middleRanks(count);
  const ranksThatMatter = (read: number): [number, number] => [
    Math.max(0, lower - (count - read)),
    Math.min(read - 1, upper),
  ];

  const insert = (k: number): string => {
    const [lowest, highest] = ranksThatMatter(k);
    const [from, to] = ranksThatMatter(k + 1);
    const put = (rank: number, value: string): string =>
      rank >= from && rank <= to ? `v${rank} = ${value};` : '';
    const sinkFrom = (rank: number): string =>
      rank < lowest
        ? put(rank + 1, 't')
        : `if (t < v${rank}) { ${put(rank + 1, `v${rank}`)} ${sinkFrom(rank - 1)} } else { ${put(rank + 1, 't')} }`;
    return `${readIntoT(k)}; ${sinkFrom(highest)}`;
  };
  return Array.from({ length: count }, (_, k) => insert(k)).join('\n');
};
