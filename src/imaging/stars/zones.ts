import type { FrameShape } from '@/fits/shape';

import { ZONING } from './limits';

export type Size = Pick<FrameShape, 'width' | 'height'>;

export interface Point {
  x: number;
  y: number;
}

export const ZONES = ZONING.across * ZONING.across;

/** −1 outside the frame. */
export function zoneAt(x: number, y: number, size: Size): number {
  const { width, height } = size;
  if (!(x >= 0 && y >= 0 && x < width && y < height)) return -1;
  return (
    ZONING.across * (((ZONING.across * y) / height) | 0) +
    (((ZONING.across * x) / width) | 0)
  );
}

/** Of stars that come brightest first: the best of every zone, then the second best, and so on. */
export const spreadOverZones = <T extends Point>(
  stars: readonly T[],
  size: Size,
): T[] => {
  const taken = new Array<number>(ZONES).fill(0);
  const ranks = Array.from({ length: ZONING.stars }, (): T[] => []);
  for (const star of stars)
    ranks[taken[zoneAt(star.x, star.y, size)]!++]?.push(star);
  return ranks.flat();
};
