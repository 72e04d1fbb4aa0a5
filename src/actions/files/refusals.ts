import type { Phrase } from '@/i18n/phrase';

import type { RefusedFile } from './identify';

const MANY_COMPRESSED = 'files.manyCompressed';

const isCompressed = ({ cause }: RefusedFile): boolean =>
  cause.key === 'faults.compressed';

/** A capture program compresses a whole night or nothing, so the first such file stands for them all. */
export const summariseRefusals = (refused: RefusedFile[]): RefusedFile[] => {
  const [first, ...more] = refused.filter(isCompressed);
  if (!first || more.length === 0) return refused;
  const values = { cause: first.cause, count: more.length };
  return [
    { ...first, cause: { key: MANY_COMPRESSED, values } },
    ...refused.filter((file) => !isCompressed(file)),
  ];
};

export const explainRefusals = (refused: RefusedFile[]): Phrase[] =>
  summariseRefusals(refused).map(({ name, cause }) => ({
    key: 'faults.inFile',
    values: { name, cause },
  }));

/** How many files these explanations are about. */
export const countRefused = (explanations: Phrase[]): number =>
  explanations.reduce((count, { values: { cause } = {} }) => {
    const isSummary =
      typeof cause === 'object' && cause.key === MANY_COMPRESSED;
    return count + 1 + (isSummary ? Number(cause.values!.count) : 0);
  }, 0);
