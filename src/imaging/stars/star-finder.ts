import type { Point, Size } from './zones';

/** The place in a list of the star nearest to a point, or −1 if none is within reach. */
type Finder = (x: number, y: number) => number;

const SQUARES_ACROSS = 64;

/** Each square of a grid lists the stars that reach into it, so most searches end at an empty one. */
export const createFinder = (
  stars: readonly Point[],
  reach: number,
  { width, height }: Size,
): Finder => {
  const perPixel = SQUARES_ACROSS / (Math.max(width, height) + 2 * reach);
  // Links count from 1, and each is a star's place, then the next link of its square.
  const firsts = new Uint16Array(SQUARES_ACROSS * SQUARES_ACROSS);
  const links = [0, 0];
  for (let n = 0; n < stars.length; n++) {
    const { x, y } = stars[n]!;
    const right = (x + 2 * reach) * perPixel;
    const bottom = (y + 2 * reach) * perPixel;
    for (let row = (y * perPixel) | 0; row < bottom; row++) {
      for (let column = (x * perPixel) | 0; column < right; column++) {
        const square = row * SQUARES_ACROSS + column;
        const link = links.length / 2;
        links.push(n, firsts[square]!);
        firsts[square] = link;
      }
    }
  }
  return (x, y) => {
    if (!(x >= 0 && y >= 0 && x < width && y < height)) return -1;
    let link =
      firsts[
        (((y + reach) * perPixel) | 0) * SQUARES_ACROSS +
          (((x + reach) * perPixel) | 0)
      ]!;
    let found = -1;
    for (let least = reach * reach; link > 0; link = links[2 * link + 1]!) {
      const star = stars[links[2 * link]!]!;
      const across = star.x - x;
      const down = star.y - y;
      const squared = across * across + down * down;
      if (squared > least) continue;
      found = links[2 * link]!;
      least = squared;
    }
    return found;
  };
};
