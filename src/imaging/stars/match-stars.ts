import type { Placement } from '@/imaging/basics/placement';
import { median } from '@/imaging/basics/statistics';

import { FEWEST_STARS } from './figures';
import { carry, fitStars } from './fit-stars';
import type { GuideStar } from './guide-stars';
import { CLUMP_AREA } from './measure-star';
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
}

const RULES = { radius: 2, scaling: 0.015, guides: 24, stars: 32, share: 0.5 };
const GUIDE_STARS = 64;
// The few stars of a thinner overlap can agree by chance.
const LEAST_OVERLAP = 0.2;
const LEAST_TURN = 0.5;
const SURE_SIGMAS = 3;
// Stars that stand close together can leave the corners this uncertain.
const MOST_CORNER_ERROR = 2;
const STILL_RADIUS = 0.3;
const BRIGHTEST = 2 * FEWEST_STARS;
const FEWEST_WITNESSES = 3;
// The sharpest stars have skirts of 3%, and well-sampled ones of 15%.
const SKIRT = { none: 0.02, sharpStar: 0.03, plainStar: 0.12 };

const shiftOf = ({ placement: { dx, dy } }: StarMatch): number =>
  Math.hypot(dx, dy);

const findMatch = (
  reference: Point[],
  stars: Point[],
  size: Size,
): Match | null => {
  const guides = reference.slice(0, GUIDE_STARS);
  const fit = fitStars(guides, stars, size, RULES);
  if (!fit) return null;
  const { transform, partners, matches } = fit;
  const pairs = guides.flatMap((guide, n) =>
    partners[n]! < 0 ? [] : [{ guide, star: stars[partners[n]!]! }],
  );
  const sum = (term: (pair: (typeof pairs)[number]) => number): number =>
    pairs.reduce((total, pair) => total + term(pair), 0);
  const middleX = sum(({ guide }) => guide.x) / matches;
  const middleY = sum(({ guide }) => guide.y) / matches;
  const spread = sum(
    ({ guide }) => (guide.x - middleX) ** 2 + (guide.y - middleY) ** 2,
  );
  const squares = sum(({ guide, star }) => {
    const { x, y } = carry(transform, guide);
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

  if (turn < Math.max(LEAST_TURN, SURE_SIGMAS * cornerError)) {
    const placement = {
      dx: median(pairs.map(({ guide, star }) => star.x - guide.x)),
      dy: median(pairs.map(({ guide, star }) => star.y - guide.y)),
      angle: 0,
      scale: 1,
    };
    return { placement, turn: 0, scatter };
  }
  const angle = (180 * Math.atan2(sin, cos)) / Math.PI;
  return cornerError > MOST_CORNER_ERROR
    ? null
    : {
        placement: { dx, dy, angle, scale: Math.hypot(cos, sin) },
        turn,
        scatter,
      };
};

/** Those of `stars` that have none of `others` within `radius` on the sensor. */
const thatLeft = (
  stars: GuideStar[],
  others: GuideStar[],
  radius: number,
  size: Size,
): GuideStar[] => {
  const find = createFinder(others, radius, size);
  return stars.filter(({ x, y }) => find(x, y) < 0);
};

const brightestOf = (stars: GuideStar[]): GuideStar[] =>
  [...stars].sort((a, b) => b.flux - a.flux).slice(0, BRIGHTEST);

/** Whether a few stars, too few to align on, have all moved one way. */
const movedTogether = (before: GuideStar[], after: GuideStar[]): boolean => {
  const moves = brightestOf(before).flatMap((from) =>
    brightestOf(after).map((to) => ({ x: to.x - from.x, y: to.y - from.y })),
  );
  const agree = (a: Point, b: Point): boolean =>
    a.x - b.x < 1 && b.x - a.x < 1 && a.y - b.y < 1 && b.y - a.y < 1;
  return moves.some(
    (move) =>
      moves.filter((other) => agree(move, other)).length >= FEWEST_WITNESSES,
  );
};

/** Whether what kept its place is hard-edged, or the brightest stars too wide to be clumps have left theirs. */
const onlyClumpsStayed = (stars: GuideStar[], left: GuideStar[]): boolean => {
  const gone = new Set(left);
  const stayed = stars.filter((star) => !gone.has(star));
  const skirtsOf = (some: GuideStar[]): number[] =>
    some.map(({ skirt }) => skirt);
  const hardEdged =
    median(skirtsOf(stayed)) < SKIRT.none &&
    median(skirtsOf(brightestOf(stayed))) < SKIRT.sharpStar &&
    stayed.filter(({ skirt }) => skirt > SKIRT.plainStar).length < FEWEST_STARS;
  const wide = brightestOf(stars.filter(({ area }) => area > CLUMP_AREA));
  const wideLeft =
    wide.length >= FEWEST_WITNESSES &&
    wide.filter((star) => !gone.has(star)).length < wide.length / 4;
  return hardEdged || wideLeft;
};

/** Where a reference's stars lie among a light's; null if no shift, turn and scale joins them. */
export const matchStars = (
  reference: GuideStar[],
  stars: GuideStar[],
  size: Size,
): StarMatch | null => {
  const match = findMatch(reference, stars, size);
  if (match && shiftOf(match) + match.turn > 2 * RULES.radius) return match;

  // Clumps of hot pixels pass for stars but never move, so what moved is heard first.
  const leavers = (radius: number): [GuideStar[], GuideStar[]] => [
    thatLeft(reference, stars, radius, size),
    thatLeft(stars, reference, radius, size),
  ];
  const [before, after] = leavers(RULES.radius);
  if (!match && reference.length - before.length < FEWEST_WITNESSES)
    return null;
  for (const lists of [[before, after] as const, leavers(STILL_RADIUS)]) {
    const moving = findMatch(lists[0], lists[1], size);
    // In a frame that has not moved, those left are only the stars measured worst.
    if (moving && shiftOf(moving) + moving.turn > SURE_SIGMAS * moving.scatter)
      return moving;
  }
  const heldByClumps =
    match &&
    shiftOf(match) + match.turn < STILL_RADIUS &&
    (onlyClumpsStayed(reference, before) ||
      onlyClumpsStayed(stars, after) ||
      movedTogether(before, after));
  return heldByClumps ? null : match;
};
