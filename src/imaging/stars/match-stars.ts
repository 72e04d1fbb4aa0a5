import type { Placement } from '@/imaging/basics/placement';
import { transformOf } from '@/imaging/basics/placement';
import { median } from '@/imaging/basics/statistics';
import type { Steps } from '@/imaging/basics/steps';

import type { MeasuredFit } from './fit-bend';
import { bendFrom, fitWithBend } from './fit-bend';
import { carry } from './fit-stars';
import {
  ALIGNING,
  CENTRE_SLACK,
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
import { landing } from './solve-bend';
import { createFinder } from './star-finder';
import type { Point, Size } from './zones';
import { ZONES } from './zones';

export interface StarMatch {
  /** A mere shift, with no angle and a scale of 1, unless the stars prove a turn. */
  placement: Placement;
  /** How far its angle, scale and bend move the corners, in pixels. */
  turn: number;
}

interface Match extends StarMatch {
  /** How far a star lies from where it is expected. */
  scatter: number;
  matches: number;
}

/** The reference's stars that have left their place on the sensor, and the light's that are new there. */
type Leavers = [AlignmentStar[], AlignmentStar[]];

// Bounds the work: so many stars are compared each with each.
const BRIGHTEST = 2 * FEWEST_STARS;

const moveOf = ({ placement: { dx, dy }, turn }: StarMatch): number =>
  Math.hypot(dx, dy) + turn;

/** How far a star may miss its place, in pixels. */
export const slackFor = (stars: readonly AlignmentStar[]): number =>
  Math.max(
    ALIGNING.radius,
    CENTRE_SLACK *
      Math.sqrt(
        median(stars.slice(0, ZONES).map(({ area }) => area)) / Math.PI,
      ),
  );

const matchOf = (
  fit: MeasuredFit,
  reference: Point[],
  stars: Point[],
  size: Size,
): Match | null => {
  const { transform, bend, partners, matches, error: scatter } = fit;
  const pairs: { from: Point; star: Point }[] = [];
  let [sumX, sumY, squares] = [0, 0, 0];
  for (let n = 0; n < partners.length; n++) {
    if (partners[n]! < 0) continue;
    const from = reference[n]!;
    pairs.push({ from, star: stars[partners[n]!]! });
    sumX += from.x;
    sumY += from.y;
    squares += from.x * from.x + from.y * from.y;
  }
  const spread = squares - (sumX * sumX + sumY * sumY) / matches;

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

  const angle = (180 * Math.atan2(sin, cos)) / Math.PI;
  const turned = { dx, dy, angle, scale: Math.hypot(cos, sin) };
  if (bend) {
    const moves = pairs.map(({ from }) => {
      const to = landing(fit, from, size);
      return Math.hypot(to.x - from.x - dx, to.y - from.y - dy);
    });
    const placement = { ...turned, bend };
    return { placement, turn: Math.max(turn, ...moves), scatter, matches };
  }
  if (turn < Math.max(TURN.least, SURE_SIGMAS * cornerError)) {
    const placement = {
      dx: median(pairs.map(({ from, star }) => star.x - from.x)),
      dy: median(pairs.map(({ from, star }) => star.y - from.y)),
      angle: 0,
      scale: 1,
    };
    return { placement, turn: 0, scatter, matches };
  }
  return cornerError > TURN.error
    ? null
    : { placement: turned, turn, scatter, matches };
};

function* findMatch(
  [references, stars]: Leavers,
  size: Size,
  mayStray = false,
): Steps<Match | null> {
  const rules = { ...ALIGNING, radius: slackFor(references) };
  const fit = yield* fitWithBend({ references, stars, size, rules }, mayStray);
  return fit && matchOf(fit, references, stars, size);
}

/** For a light that is bent too far to be found afresh, given the placement of one taken just before or after it. */
export function* followStars(
  references: AlignmentStar[],
  stars: AlignmentStar[],
  size: Size,
  near: Placement,
): Steps<StarMatch | null> {
  const rules = { ...ALIGNING, radius: slackFor(references) };
  const start = {
    transform: transformOf(near, size),
    bend: near.bend,
    partners: [],
    matches: 0,
  };
  const fit = yield* bendFrom({ references, stars, size, rules }, start);
  return fit && matchOf(fit, references, stars, size);
}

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
  const countWith = (some: AlignmentStar[], least: number): number =>
    some.filter(({ wing }) => wing >= least).length;
  if (countWith(stars, WING.none) < FEWEST_STARS) return true;
  if (wingOf(stars) >= WING.none) return false;
  // Most are clumps, and a few of those have wings by chance.
  const brightest = brightestOf(stars);
  return (
    countWith(brightest, WING.none) < WING.bright * brightest.length &&
    wingOf(brightest) < WING.sharpStar &&
    countWith(stars, WING.plainStar) < FEWEST_STARS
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

/** Where a reference's stars lie among a light's; null if no placement joins them. */
export function* matchStars(
  reference: AlignmentStar[],
  stars: AlignmentStar[],
  size: Size,
): Steps<StarMatch | null> {
  const leaversBy = (radius: number): Leavers => [
    thatLeft(reference, stars, radius, size),
    thatLeft(stars, reference, radius, size),
  ];
  // Clumps of hot pixels pass for stars but never move, so stars that have moved are matched first.
  const far = leaversBy(ALIGNING.radius);
  const moved = yield* findMatch(
    far,
    size,
    2 * far[0].length > reference.length,
  );
  if (far[0].length === reference.length) return moved;
  if (moved && moveOf(moved) > ALIGNING.radius + SURE_SIGMAS * moved.scatter)
    return moved;

  // In a frame that has not moved, these are only the stars measured worst.
  const near = leaversBy(STILL.radius);
  const nudged = yield* findMatch(near, size);
  if (
    nudged &&
    nudged.scatter < STILL.scatter &&
    moveOf(nudged) > SURE_SIGMAS * nudged.scatter
  )
    return nudged;

  const match = yield* findMatch([reference, stars], size);
  if (!match) return null;
  if (moveOf(match) < STILL.move)
    return onlyClumpsStayed(reference, stars, far) ? null : match;
  // A slight turn can pass near both a few clumps and a few stars that have shifted.
  const stayed = reference.length - near[0].length;
  return stayed < MOST_STAYED * match.matches ? match : null;
}
