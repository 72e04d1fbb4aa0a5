import type { Placement } from '@/imaging/basics/placement';
import { median } from '@/imaging/basics/statistics';

import { carry, fitStars } from './fit-stars';
import {
  ALIGNING,
  CLUMP_AREA,
  FEWEST_MOVED,
  FEWEST_STARS,
  LEAST_OVERLAP,
  MOST_STAYED,
  STILL,
  SURE_SIGMAS,
  TURN,
  WING,
} from './limits';
import type { AlignmentStar } from './packed-stars';
import { createFinder } from './star-finder';
import type { Point, Size } from './zones';

export interface StarMatch {
  /** A mere shift, with no angle and a scale of 1, unless the stars prove a turn. */
  placement: Placement;
  /** How far its angle and scale move the corners, in pixels. */
  turn: number;
}

interface Match extends StarMatch {
  /** How far a star lies from where it is expected. */
  scatter: number;
  matches: number;
}

/** The reference's stars that have left their place on the sensor, and the light's that are new there. */
type Leavers = [AlignmentStar[], AlignmentStar[]];

// Bounds on work: how many stars are fitted, and how many are compared each with each.
const MOST_FITTED = 64;
const BRIGHTEST = 2 * FEWEST_STARS;

const moveOf = ({ placement: { dx, dy }, turn }: StarMatch): number =>
  Math.hypot(dx, dy) + turn;

const findMatch = (
  reference: Point[],
  stars: Point[],
  size: Size,
): Match | null => {
  const known = reference.slice(0, MOST_FITTED);
  const fit = fitStars(known, stars, size, ALIGNING);
  if (!fit) return null;
  const { transform, partners, matches } = fit;
  const pairs = known.flatMap((from, n) =>
    partners[n]! < 0 ? [] : [{ from, star: stars[partners[n]!]! }],
  );
  const sum = (term: (pair: (typeof pairs)[number]) => number): number =>
    pairs.reduce((total, pair) => total + term(pair), 0);
  const middleX = sum(({ from }) => from.x) / matches;
  const middleY = sum(({ from }) => from.y) / matches;
  const spread = sum(
    ({ from }) => (from.x - middleX) ** 2 + (from.y - middleY) ** 2,
  );
  const squares = sum(({ from, star }) => {
    const { x, y } = carry(transform, from);
    return (star.x - x) ** 2 + (star.y - y) ** 2;
  });
  const scatter = Math.sqrt(squares / (matches - 2));

  const centre = { x: (size.width - 1) / 2, y: (size.height - 1) / 2 };
  const corner = Math.hypot(centre.x, centre.y);
  const cornerError = (scatter * corner) / Math.sqrt(spread);
  const { cos, sin } = transform;
  const turn = corner * Math.hypot(cos - 1, sin);
  const { x, y } = carry(transform, centre);
  const [dx, dy] = [x - centre.x, y - centre.y];
  const overlap =
    Math.max(0, 1 - Math.abs(dx) / size.width) *
    (1 - Math.abs(dy) / size.height);
  if (overlap < LEAST_OVERLAP) return null;

  if (turn < Math.max(TURN.least, SURE_SIGMAS * cornerError)) {
    const placement = {
      dx: median(pairs.map(({ from, star }) => star.x - from.x)),
      dy: median(pairs.map(({ from, star }) => star.y - from.y)),
      angle: 0,
      scale: 1,
    };
    return { placement, turn: 0, scatter, matches };
  }
  const angle = (180 * Math.atan2(sin, cos)) / Math.PI;
  return cornerError > TURN.error
    ? null
    : {
        placement: { dx, dy, angle, scale: Math.hypot(cos, sin) },
        turn,
        scatter,
        matches,
      };
};

/** Those of `stars` that have none of `others` within `radius` on the sensor. */
const thatLeft = (
  stars: AlignmentStar[],
  others: AlignmentStar[],
  radius: number,
  size: Size,
): AlignmentStar[] => {
  const find = createFinder(others, radius, size);
  return stars.filter(({ x, y }) => find(x, y) < 0);
};

const brightestOf = (stars: AlignmentStar[]): AlignmentStar[] =>
  [...stars].sort((a, b) => b.flux - a.flux).slice(0, BRIGHTEST);

/** Whether a few stars, too few to align on, have all moved one way. */
const movedTogether = (
  before: AlignmentStar[],
  after: AlignmentStar[],
): boolean => {
  const moves = brightestOf(before).flatMap((from) =>
    brightestOf(after).map((to) => ({ x: to.x - from.x, y: to.y - from.y })),
  );
  const agree = (a: Point, b: Point): boolean =>
    a.x - b.x < 1 && b.x - a.x < 1 && a.y - b.y < 1 && b.y - a.y < 1;
  return moves.some(
    (move) =>
      moves.filter((other) => agree(move, other)).length >= FEWEST_MOVED,
  );
};

const areHardEdged = (stars: AlignmentStar[]): boolean => {
  const wingOf = (some: AlignmentStar[]): number =>
    median(some.map(({ wing }) => wing));
  return (
    wingOf(stars) < WING.none &&
    wingOf(brightestOf(stars)) < WING.sharpStar &&
    stars.filter(({ wing }) => wing > WING.plainStar).length < FEWEST_STARS
  );
};

/** How many of the brightest stars too wide to be clumps there are, if nearly all are among `left`; else 0. */
const countWideLeavers = (
  stars: AlignmentStar[],
  left: AlignmentStar[],
): number => {
  const wide = brightestOf(stars.filter(({ area }) => area > CLUMP_AREA));
  const stayed = wide.filter((star) => !left.includes(star));
  return stayed.length < wide.length / 4 ? wide.length : 0;
};

/** Whether a match at no shift rests on clumps alone. `before` and `after` are the stars that left. */
const onlyClumpsStayed = (
  reference: AlignmentStar[],
  stars: AlignmentStar[],
  [before, after]: Leavers,
): boolean => {
  const gone = new Set(before);
  const wide = [
    countWideLeavers(reference, before),
    countWideLeavers(stars, after),
  ];
  return (
    areHardEdged(reference.filter((star) => !gone.has(star))) ||
    // One light's cosmic ray may be wide; then the other light has to agree.
    Math.min(...wide) > 0 ||
    Math.max(...wide) >= FEWEST_MOVED ||
    movedTogether(before, after)
  );
};

/** Where a reference's stars lie among a light's; null if no shift, turn and scale joins them. */
export const matchStars = (
  reference: AlignmentStar[],
  stars: AlignmentStar[],
  size: Size,
): StarMatch | null => {
  const leaversBy = (radius: number): Leavers => [
    thatLeft(reference, stars, radius, size),
    thatLeft(stars, reference, radius, size),
  ];
  // Clumps of hot pixels pass for stars but never move, so stars that have moved are matched first.
  const far = leaversBy(ALIGNING.radius);
  const moved = findMatch(...far, size);
  if (far[0].length === reference.length) return moved;
  if (moved && moveOf(moved) > ALIGNING.radius + SURE_SIGMAS * moved.scatter)
    return moved;

  // In a frame that has not moved, these are only the stars measured worst.
  const near = leaversBy(STILL.radius);
  const nudged = findMatch(...near, size);
  if (
    nudged &&
    nudged.scatter < STILL.scatter &&
    moveOf(nudged) > SURE_SIGMAS * nudged.scatter
  )
    return nudged;

  const match = findMatch(reference, stars, size);
  if (!match) return null;
  if (moveOf(match) < STILL.move)
    return onlyClumpsStayed(reference, stars, far) ? null : match;
  // A slight turn can pass near both a few clumps and a few stars that have shifted.
  const stayed = reference.length - near[0].length;
  return stayed < MOST_STAYED * match.matches ? match : null;
};
