import type { Bend, Transform } from '@/imaging/basics/placement';
import type { Steps } from '@/imaging/basics/steps';

import { FEWEST_STARS } from './limits';
import { createFinder } from './star-finder';
import type { Point, Size } from './zones';

/** A shift, turn and scale that lays a reference's stars on a light's. */
export interface StarFit {
  transform: Transform;
  bend?: Bend;
  /** For each reference star, the place in the light's list of the star that it lands on, or −1. */
  partners: number[];
  matches: number;
}

export interface FitRules {
  /** How near a reference star has to land. */
  radius: number;
  /** How far the scale may be from 1. */
  scaling: number;
  /** Pairs among so many first reference stars are sought among so many first stars. */
  references: number;
  stars: number;
  /** The share of the stars in the overlap that have to match. */
  share: number;
  /** How many of the first reference stars a guess has to hit, its own two included, before it is refined. */
  hits: number;
}

const PROBED = 16;
const MOST_REFINEMENTS = 4;

/** The least-squares transform of reference stars onto their partners. */
export const solveTransform = (
  references: readonly Point[],
  stars: readonly Point[],
  partners: readonly number[],
): Transform => {
  let count = 0;
  let x = 0;
  let y = 0;
  let u = 0;
  let v = 0;
  let squares = 0;
  let along = 0;
  let around = 0;
  for (let n = 0; n < partners.length; n++) {
    if (partners[n]! < 0) continue;
    const { x: fromX, y: fromY } = references[n]!;
    const { x: starX, y: starY } = stars[partners[n]!]!;
    count++;
    x += fromX;
    y += fromY;
    u += starX;
    v += starY;
    squares += fromX * fromX + fromY * fromY;
    along += fromX * starX + fromY * starY;
    around += fromX * starY - fromY * starX;
  }
  const spread = squares - (x * x + y * y) / count;
  const cos = (along - (x * u + y * v) / count) / spread;
  const sin = (around - (x * v - y * u) / count) / spread;
  return {
    cos,
    sin,
    x0: (u - cos * x + sin * y) / count,
    y0: (v - sin * x - cos * y) / count,
  };
};

export const inverseOf = ({ cos, sin, x0, y0 }: Transform): Transform => {
  const squared = cos * cos + sin * sin;
  return {
    cos: cos / squared,
    sin: -sin / squared,
    x0: -(cos * x0 + sin * y0) / squared,
    y0: (sin * x0 - cos * y0) / squared,
  };
};

export const carry = (
  { cos, sin, x0, y0 }: Transform,
  { x, y }: Point,
): Point => ({ x: cos * x - sin * y + x0, y: sin * x + cos * y + y0 });

/** How many of `points` a transform leaves within the frame. */
const countLanding = (
  points: readonly Point[],
  { cos, sin, x0, y0 }: Transform,
  { width, height }: Size,
): number => {
  let count = 0;
  for (let n = 0; n < points.length; n++) {
    const { x, y } = points[n]!;
    const u = cos * x - sin * y + x0;
    const v = sin * x + cos * y + y0;
    if (u >= 0 && v >= 0 && u < width && v < height) count++;
  }
  return count;
};

/**
 * Two reference stars and two of the light's, equally far apart, give a guess. Least squares
 * on all that then match give the fit. Both lists have their best stars first. Null if nothing joins them.
 */
export function* fitStars(
  references: readonly Point[],
  stars: readonly Point[],
  size: Size,
  rules: FitRules,
): Steps<StarFit | null> {
  if (Math.min(references.length, stars.length) < FEWEST_STARS) return null;
  const find = createFinder(stars, rules.radius, size);
  const probed = Math.min(PROBED, references.length);
  const needed = rules.hits;

  // Each round reaches further, since stars near the first pair correct it for those beyond.
  const refine = (guess: Transform): StarFit | null => {
    let fit: StarFit = { transform: guess, partners: [], matches: 0 };
    for (let round = 0; round < MOST_REFINEMENTS; round++) {
      const { cos, sin, x0, y0 } = fit.transform;
      const partners: number[] = [];
      let matches = 0;
      for (let n = 0; n < references.length; n++) {
        const { x, y } = references[n]!;
        const partner = find(cos * x - sin * y + x0, sin * x + cos * y + y0);
        partners.push(partner);
        if (partner >= 0) matches++;
      }
      if (matches <= fit.matches) break;
      fit = {
        transform: solveTransform(references, stars, partners),
        partners,
        matches,
      };
    }
    const shared = Math.min(
      countLanding(references, fit.transform, size),
      countLanding(stars, inverseOf(fit.transform), size),
    );
    return fit.matches >= Math.max(FEWEST_STARS, rules.share * shared)
      ? fit
      : null;
  };

  const tryPair = (a: Point, b: Point, p: Point, q: Point): StarFit | null => {
    const across = b.x - a.x;
    const down = b.y - a.y;
    const squared = across * across + down * down;
    const cos = (across * (q.x - p.x) + down * (q.y - p.y)) / squared;
    const sin = (across * (q.y - p.y) - down * (q.x - p.x)) / squared;
    const x0 = p.x - cos * a.x + sin * a.y;
    const y0 = p.y - sin * a.x - cos * a.y;
    let hits = 0;
    for (let n = 0; n - hits <= probed - needed && hits < needed; n++) {
      const { x, y } = references[n]!;
      if (find(cos * x - sin * y + x0, sin * x + cos * y + y0) >= 0) hits++;
    }
    return hits === needed ? refine({ cos, sin, x0, y0 }) : null;
  };

  const sought = Math.min(rules.stars, stars.length);
  const seekPair = (a: Point, b: Point): StarFit | null => {
    const length = Math.hypot(b.x - a.x, b.y - a.y);
    const slack = rules.scaling * length + rules.radius / 2;
    const least = (length - slack) * (length - slack);
    const most = (length + slack) * (length + slack);
    for (let l = 1; l < sought; l++) {
      const q = stars[l]!;
      const { x, y } = q;
      for (let k = 0; k < l; k++) {
        const p = stars[k]!;
        const across = x - p.x;
        const down = y - p.y;
        const squared = across * across + down * down;
        if (squared < least || squared > most) continue;
        const fit = tryPair(a, b, p, q) ?? tryPair(a, b, q, p);
        if (fit) return fit;
      }
    }
    return null;
  };

  for (let j = 1; j < references.length && j < rules.references; j++) {
    for (let i = 0; i < j; i++) {
      const fit = seekPair(references[i]!, references[j]!);
      if (fit) return fit;
    }
    yield;
  }
  return null;
}
