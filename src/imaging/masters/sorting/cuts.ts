import { majorityOf } from '@/imaging/basics/majority';
import { FEWEST_FRAMES, SET_GAP } from '@/imaging/masters/limits';

/** Gives each value a number, equal for those that stay together and rising with them. */
export type Cut = (values: number[]) => number[];

const ascending = (values: Iterable<number>): number[] =>
  [...values].sort((a, b) => a - b);

/** Wherever the sorted values jump. Small steps chain, as a drift should. */
export const atGaps =
  (gap: number): Cut =>
  (values) => {
    const partOf = new Map<number, number>();
    let part = 0;
    ascending(values).forEach((value, i, sorted) => {
      if (i > 0 && value - sorted[i - 1]! > gap) part++;
      partOf.set(value, part);
    });
    return values.map((value) => partOf.get(value)!);
  };

/** Around the value that most lie near, then around that of the rest. Nothing chains. */
export const aroundCommonest =
  (reach: number): Cut =>
  (values) => {
    const isNear = (a: number, b: number): boolean => Math.abs(a - b) <= reach;
    const centreOf = new Map<number, number>();
    for (let rest = values; rest.length > 0;) {
      const centre = majorityOf(rest, isNear)!;
      for (const value of rest)
        if (isNear(value, centre)) centreOf.set(value, centre);
      rest = rest.filter((value) => !centreOf.has(value));
    }
    return values.map((value) => centreOf.get(value)!);
  };

/** The parts that could each make a master, if there are several and they hold most values. */
const seriesAmong = (parts: number[]): number[] | null => {
  const sizes = new Map<number, number>();
  for (const part of parts) sizes.set(part, (sizes.get(part) ?? 0) + 1);
  const held = parts.filter((part) => sizes.get(part)! >= FEWEST_FRAMES);
  const series = ascending(new Set(held));
  return series.length > 1 && held.length >= SET_GAP.inSeries * parts.length
    ? series
    : null;
};

const whole: Cut = (values) => values.map(() => 0);

export const intoSeries =
  (gap: number): Cut =>
  (values) => {
    const parts = atGaps(gap)(values);
    return seriesAmong(parts) ? parts : whole(values);
  };

/** Between values that were held steady. Those shot on the way go to the nearer one. */
export const bySetPoint =
  (reach: number, apart: number): Cut =>
  (values) => {
    const points = seriesAmong(aroundCommonest(reach)(values));
    if (!points?.every((point, n) => n === 0 || point - points[n - 1]! > apart))
      return whole(values);
    return values.map((value) =>
      points.reduce((a, b) =>
        Math.abs(b - value) < Math.abs(a - value) ? b : a,
      ),
    );
  };
