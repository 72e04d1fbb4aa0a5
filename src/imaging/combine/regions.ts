import type { Tile } from '@/imaging/basics/tile';

export interface Shift {
  dx: number;
  dy: number;
}

/** A rectangle of the output, and the frames that cover all of it. No other covers any. */
export interface Region extends Tile {
  frames: number[];
}

/** Cuts `from`–`to` wherever one of the shifted frames of this `size` begins or ends. */
const bands = (
  from: number,
  to: number,
  size: number,
  shifts: number[],
): [start: number, length: number][] => {
  const edges = shifts
    .flatMap((shift) => [-shift, size - shift])
    .filter((edge) => edge > from && edge < to);
  const cuts = [...new Set([from, to, ...edges])].sort((a, b) => a - b);
  return cuts.slice(1).map((end, n) => [cuts[n]!, end - cuts[n]!]);
};

/** The regions that make up `count` whole rows from `first`. */
export const regionsOf = (
  shifts: Shift[],
  size: { width: number; height: number },
  first: number,
  count: number,
): Region[] => {
  const within = (at: number, length: number): boolean =>
    at >= 0 && at < length;
  return bands(
    first,
    first + count,
    size.height,
    shifts.map(({ dy }) => dy),
  ).flatMap(([y, height]) => {
    const inRows = shifts.flatMap(({ dy }, k) =>
      within(y + dy, size.height) ? [k] : [],
    );
    return bands(
      0,
      size.width,
      size.width,
      inRows.map((k) => shifts[k]!.dx),
    ).map(([x, width]) => ({
      x,
      y,
      width,
      height,
      frames: inRows.filter((k) => within(x + shifts[k]!.dx, size.width)),
    }));
  });
};
