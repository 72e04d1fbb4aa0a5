import { JUMP } from './limits';
import { slackFor } from './match-stars';
import type { AlignmentStar } from './packed-stars';
import type { Point } from './zones';

interface Offset extends Point {
  length: number;
}

/** How far the mount jumped, if most of the first stars have a twin at one offset; else 0. `stars` come brightest first. */
export const jumpOf = (stars: readonly AlignmentStar[]): number => {
  const { least, most } = JUMP;
  const tried = Math.min(JUMP.stars, stars.length >> 1);
  const offsets: Offset[] = [];
  for (let n = 0; n < tried; n++) {
    const { x: fromX, y: fromY } = stars[n]!;
    for (let k = n + 1; k < stars.length; k++) {
      const x = stars[k]!.x - fromX;
      if (x > most || x < -most) continue;
      const y = stars[k]!.y - fromY;
      const squared = x * x + y * y;
      if (squared >= least * least && squared <= most * most)
        offsets.push({ x, y, length: Math.sqrt(squared) });
    }
  }
  const needed = Math.max(JUMP.fewest, JUMP.share * tried);
  if (offsets.length < needed) return 0;

  const within = slackFor(stars) / 2;
  // Of two equal twins, either may be the brighter.
  const agree = (a: Point, b: Point): boolean =>
    Math.hypot(a.x - b.x, a.y - b.y) < within ||
    Math.hypot(a.x + b.x, a.y + b.y) < within;
  const shared = offsets.find((offset) => {
    let count = 0;
    for (let n = 0; n < offsets.length; n++) {
      const longer = offsets[n]!.length - offset.length;
      if (longer < within && longer > -within && agree(offset, offsets[n]!))
        count++;
    }
    return count >= needed;
  });
  return Math.round(shared?.length ?? 0);
};
