const DIGITS = 20;

/** A text that sorts as people expect of names: 2 before 10, and a beside A. Hermes's collator is too slow for a season. */
export const naturalKey = (name: string): string =>
  name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(DIGITS, '0'));

type Key = string | number;

/** By the first of their keys that differs. */
export const byKeys = (a: { keys: Key[] }, b: { keys: Key[] }): number => {
  for (let n = 0; n < a.keys.length; n++)
    if (a.keys[n] !== b.keys[n]) return a.keys[n]! < b.keys[n]! ? -1 : 1;
  return 0;
};

/** A sorted copy. */
export const sortedBy = <T>(
  items: readonly T[],
  keysOf: (item: T) => Key[],
): T[] =>
  items
    .map((item) => ({ item, keys: keysOf(item) }))
    .sort(byKeys)
    .map(({ item }) => item);
