import type { FrameShape } from '@/fits/shape';

export type Size = Pick<FrameShape, 'width' | 'height'>;

export interface Point {
  x: number;
  y: number;
}

/** A frame is cut 4×4, and each zone gives its own brightest stars, so that no cluster speaks for the corners. */
const ZONES_ACROSS = 4;
export const ZONES = ZONES_ACROSS * ZONES_ACROSS;
export const STARS_A_ZONE = 8;

/** −1 outside the frame. */
export function zoneAt(x: number, y: number, size: Size): number {
  const { width, height } = size;
  if (!(x >= 0 && y >= 0 && x < width && y < height)) return -1;
  return (
    ZONES_ACROSS * (((ZONES_ACROSS * y) / height) | 0) +
    (((ZONES_ACROSS * x) / width) | 0)
  );
}

/** Of stars that come brightest first: the best of every zone, then the second best, and so on. */
export const spreadOverZones = <T extends Point>(
  stars: readonly T[],
  size: Size,
): T[] => {
  const taken = new Array<number>(ZONES).fill(0);
  const ranks = Array.from({ length: STARS_A_ZONE }, (): T[] => []);
  for (const star of stars)
    ranks[taken[zoneAt(star.x, star.y, size)]!++]?.push(star);
  return ranks.flat();
};
