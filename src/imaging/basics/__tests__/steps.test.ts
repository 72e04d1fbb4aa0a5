import { createRandom } from '@/imaging/simulation/random';

import { atOnce, sortInSteps } from '../steps';

test.each([0, 1, 256, 257, 3001])(
  '%i items sort in steps as they do at once, ties in order',
  (length) => {
    const { between } = createRandom(length);
    const compare = (a, b) => a.key - b.key;
    for (const keyOf of [
      () => Math.floor(between(0, 50)),
      (n) => n,
      (n) => -n,
    ]) {
      const items = Array.from({ length }, (_, n) => ({ n, key: keyOf(n) }));
      expect(atOnce(sortInSteps(items, compare))).toEqual(
        [...items].sort(compare),
      );
    }
  },
);
