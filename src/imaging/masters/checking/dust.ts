import { DUST, FEWEST_FRAMES } from '@/imaging/masters/limits';

import { GRID } from './frame-sample';
import { gather, lowest } from './groups';
import type { Profile } from './profile';
import type { Check } from './verdict';
import { verdictOf } from './verdict';

/**
 * Second differences across and down. They keep what differs from one tile to
 * the next, and lose vignetting, gradients, dew and bands.
 */
const dustOf = ({ tiles, level }: Profile): number[] => {
  const across = (i: number): number =>
    tiles[i - 1]! - 2 * tiles[i]! + tiles[i + 1]!;
  const { columns, rows } = GRID;
  const dust: number[] = [];
  for (let row = 1; row < rows - 1; row++) {
    for (let i = row * columns + 1; i < (row + 1) * columns - 1; i++) {
      dust.push(
        (across(i - columns) - 2 * across(i) + across(i + columns)) / 4 / level,
      );
    }
  }
  return dust;
};

/**
 * Sorts flats by their dust, the largest group first. A frame that is like
 * too few others for a master stays with that group, for the checks to judge.
 */
export const groupByDust = (flats: Profile[]): Profile[][] => {
  const dust = flats.map(dustOf);
  const errors = flats.map(({ tileNoise, level }) => (1.5 * tileNoise) / level);
  const alike = (a: number, b: number): boolean => {
    const limit = Math.max(
      DUST.leastChange,
      DUST.standardErrors * Math.hypot(errors[a]!, errors[b]!),
    );
    return !dust[a]!.some((one, i) => {
      const other = dust[b]![i]!;
      const depth = Math.max(Math.abs(one), Math.abs(other));
      return Math.abs(one - other) > limit + DUST.fading * depth;
    });
  };
  // The quietest first, since a dim frame is like every other.
  const order = lowest([...flats.keys()], (n) => errors[n]!, Infinity);
  const [, ...others] = gather(order, (group, n) =>
    group.slice(0, FEWEST_FRAMES).some((member) => alike(member, n)),
  )
    .filter(({ length }) => length >= FEWEST_FRAMES)
    .map((members) => members.sort((a, b) => a - b))
    .sort((a, b) => b.length - a.length || a[0]! - b[0]!);
  const apart = new Set(others.flat());
  return [
    flats.filter((_, n) => !apart.has(n)),
    ...others.map((members) => members.map((n) => flats[n]!)),
  ];
};

export const dustCheck: Check = (set) => {
  const commonest = new Set(groupByDust(set)[0]);
  return set.map((flat) => (commonest.has(flat) ? null : verdictOf('dust')));
};
