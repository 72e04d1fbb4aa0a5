import type { FrameShape } from '@/fits/shape';
import { median } from '@/imaging/basics/statistics';

import type { Star } from './measure-star';

/** A star at (x, y) in the reference lies at (x + dx, y + dy) in the frame. */
export interface Offset {
  dx: number;
  dy: number;
}

export const FEWEST_MATCHES = 5;
const GUIDE_STARS = 50;
const MATCH_RADIUS = 2;
// The few stars of a thinner overlap can agree by chance.
const LEAST_OVERLAP = 0.2;
const STILL_RADIUS = 0.3;
const CLEAR_MOVE = 3;
const BRIGHTEST = 2 * FEWEST_MATCHES;
const CLUMP_AREA = 9;
// The sharpest stars have skirts of 3%, and well-sampled ones of 15%.
const SKIRT = { none: 0.02, sharpStar: 0.03, plainStar: 0.12 };
const VOTE_ROW = 1 << 17;

const medianOffset = (offsets: Offset[]): Offset => ({
  dx: median(offsets.map(({ dx }) => dx)),
  dy: median(offsets.map(({ dy }) => dy)),
});

/** The offset that most pairs of stars share, however far it is. */
const vote = (guides: Star[], stars: Star[]): Offset => {
  const boxes = new Map<number, Offset[]>();
  let winner: Offset[] = [];
  for (const guide of guides) {
    for (const star of stars) {
      const pair = { dx: star.x - guide.x, dy: star.y - guide.y };
      const cell =
        Math.floor(pair.dy / MATCH_RADIUS) * VOTE_ROW +
        Math.floor(pair.dx / MATCH_RADIUS);
      // Boxes overlap, so that no border splits the true offset's votes.
      for (let corner = 0; corner < 4; corner++) {
        const key = cell + (corner & 1) + (corner >> 1) * VOTE_ROW;
        let box = boxes.get(key);
        if (!box) boxes.set(key, (box = []));
        if (box.push(pair) > winner.length) winner = box;
      }
    }
  }
  return medianOffset(winner);
};

const nearest = (
  stars: Star[],
  x: number,
  y: number,
  radius: number,
): Star | null => {
  let found: Star | null = null;
  let least = radius * radius;
  for (let n = 0; n < stars.length; n++) {
    const star = stars[n]!;
    const across = star.x - x;
    if (across > radius || across < -radius) continue;
    const squared = across * across + (star.y - y) * (star.y - y);
    if (squared <= least) [found, least] = [star, squared];
  }
  return found;
};

const findOffset = (
  reference: Star[],
  stars: Star[],
  { width, height }: FrameShape,
): (Offset & { scatter: number }) | null => {
  const guides = reference.slice(0, GUIDE_STARS);
  const pairUp = ({ dx, dy }: Offset): Offset[] =>
    guides.flatMap(({ x, y }) => {
      const star = nearest(stars, x + dx, y + dy, MATCH_RADIUS);
      return star ? [{ dx: star.x - x, dy: star.y - y }] : [];
    });
  if (Math.min(guides.length, stars.length) < FEWEST_MATCHES) return null;
  const matches = pairUp(vote(guides, stars.slice(0, GUIDE_STARS)));
  const { dx, dy } = medianOffset(matches);
  const landing = (points: Star[], sign: number): number =>
    points.filter((point) => {
      const [x, y] = [point.x + sign * dx, point.y + sign * dy];
      return x >= 0 && y >= 0 && x < width && y < height;
    }).length;
  const shared = Math.min(landing(guides, 1), landing(stars, -1));
  const overlap = (1 - Math.abs(dx) / width) * (1 - Math.abs(dy) / height);
  return matches.length >= Math.max(FEWEST_MATCHES, shared / 2) &&
    overlap >= LEAST_OVERLAP
    ? {
        dx,
        dy,
        scatter: median(
          matches.map((match) => Math.hypot(match.dx - dx, match.dy - dy)),
        ),
      }
    : null;
};

/** Whether what kept its place is hard-edged, or the brightest stars too wide to be clumps have left theirs. */
const onlyClumpsStayed = (reference: Star[], stars: Star[]): boolean => {
  const stayed = reference.filter(({ x, y }) =>
    nearest(stars, x, y, MATCH_RADIUS),
  );
  const skirts = stayed.map(({ skirt }) => skirt);
  const hardEdged =
    median(skirts) < SKIRT.none &&
    median(skirts.slice(0, BRIGHTEST)) < SKIRT.sharpStar &&
    skirts.filter((skirt) => skirt > SKIRT.plainStar).length < FEWEST_MATCHES;
  const wide = reference
    .filter(({ area }) => area > CLUMP_AREA)
    .slice(0, BRIGHTEST);
  const wideLeft =
    wide.length >= FEWEST_MATCHES &&
    wide.filter((star) => stayed.includes(star)).length < wide.length / 4;
  return hardEdged || wideLeft;
};

/** The shift between two lists of stars, brightest first; null if no shift joins them. */
export const matchStars = (
  reference: Star[],
  stars: Star[],
  shape: FrameShape,
): Offset | null => {
  // Clumps of hot pixels pass for stars but never move, so what moved is heard first.
  const moved = (points: Star[], others: Star[]): Star[] =>
    points.filter(({ x, y }) => !nearest(others, x, y, STILL_RADIUS));
  const moving = findOffset(
    moved(reference, stars),
    moved(stars, reference),
    shape,
  );
  // In a frame that has not moved, those left are only the stars measured worst.
  if (moving && Math.hypot(moving.dx, moving.dy) > CLEAR_MOVE * moving.scatter)
    return moving;
  const offset = findOffset(reference, stars, shape);
  const still = offset && Math.hypot(offset.dx, offset.dy) < STILL_RADIUS;
  return still && onlyClumpsStayed(reference, stars) ? null : offset;
};
