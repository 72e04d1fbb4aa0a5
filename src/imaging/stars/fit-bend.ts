import { medianInPlace } from '@/imaging/basics/statistics';
import type { Steps } from '@/imaging/basics/steps';

import type { FitRules, StarFit } from './fit-stars';
import { fitStars } from './fit-stars';
import { BEND, ROUGHLY } from './limits';
import type { BentFit } from './solve-bend';
import { landing, leverageOf, solveBend } from './solve-bend';
import { createFinder } from './star-finder';
import type { Point, Size } from './zones';
import { zoneAt, ZONES } from './zones';

interface BendRules extends FitRules {
  /** An error under so many pixels keeps the plain fit. */
  plainError: number;
  starsATerm: number;
}

interface Fitting {
  references: readonly Point[];
  stars: readonly Point[];
  size: Size;
  rules: BendRules;
}

export interface MeasuredFit extends StarFit {
  /** How far a star lies from where it is expected. */
  error: number;
}

const QUADRATIC = 6;
const CUBIC = 10;
// Bounds on work: the stars that the plain fit and the rough one take, and the rounds of a bend.
const MOST_FITTED = 64;
const MOST_ROUGH = 40;
const MOST_ROUNDS = 6;

const roughReach = ({ width, height }: Size): number =>
  ROUGHLY.reach * Math.hypot(width, height);

/** A plain fit's error, and how alike the misses within a zone are: 0 for noise, and near 1 for a lens. */
const measurePlain = (
  { references, stars, size }: Fitting,
  { transform: { cos, sin, x0, y0 }, partners, matches }: StarFit,
): { error: number; correlation: number } => {
  const sums = new Float64Array(3 * ZONES);
  let squares = 0;
  let products = 0;
  let pairs = 0;
  for (let n = 0; n < partners.length; n++) {
    if (partners[n]! < 0) continue;
    const { x, y } = references[n]!;
    const star = stars[partners[n]!]!;
    const across = star.x - (cos * x - sin * y + x0);
    const down = star.y - (sin * x + cos * y + y0);
    const at = 3 * zoneAt(x, y, size);
    squares += across * across + down * down;
    products += across * sums[at]! + down * sums[at + 1]!;
    sums[at]! += across;
    sums[at + 1]! += down;
    pairs += sums[at + 2]!++;
  }
  return {
    error: Math.sqrt(squares / (matches - 2)),
    correlation: products / pairs / (squares / matches),
  };
};

const errorOf = (
  { references, stars, size }: Fitting,
  fit: StarFit,
  { partners, matches }: StarFit,
): number => {
  let squares = 0;
  for (let n = 0; n < partners.length; n++) {
    if (partners[n]! < 0) continue;
    const { x, y } = landing(fit, references[n]!, size);
    const star = stars[partners[n]!]!;
    squares += (star.x - x) ** 2 + (star.y - y) ** 2;
  }
  return Math.sqrt(squares / (matches - (fit.bend?.x.length ?? 2)));
};

/** The best bend that grows from `start`, or null if none earns its terms. */
export function* bendFrom(
  fitting: Fitting,
  start: StarFit,
): Steps<MeasuredFit | null> {
  const { references, stars, size, rules } = fitting;
  const reach = roughReach(size);
  const find = createFinder(stars, reach, size);
  const partnersBy = (fit: StarFit, allowed: number): number[] => {
    const misses: number[] = [];
    const nearest = references.map((from, n) => {
      const { x, y } = landing(fit, from, size);
      const partner = find(x, y);
      misses[n] =
        partner < 0
          ? -1
          : Math.hypot(stars[partner]!.x - x, stars[partner]!.y - y);
      return partner;
    });
    const usual = medianInPlace(misses.filter((miss) => miss >= 0));
    const most = Math.max(allowed, BEND.stray * usual);
    return nearest.map((partner, n) => (misses[n]! > most ? -1 : partner));
  };

  let fit = start;
  let best: MeasuredFit | null = null;
  for (const terms of [QUADRATIC, CUBIC]) {
    let bent: BentFit | undefined;
    // The first round takes all stars within reach, and the later ones shed the false partners.
    for (let round = 0; round < MOST_ROUNDS; round++) {
      yield;
      const partners = partnersBy(
        fit,
        Math.max(rules.radius / 2, reach / 4 ** round),
      );
      if (bent?.partners.every((partner, n) => partner === partners[n])) {
        if (round > 1) break;
        continue;
      }
      const { length } = partners.filter((partner) => partner >= 0);
      if (length < rules.starsATerm * terms) return best;
      fit = bent = solveBend(references, stars, partners, terms, size);
    }
    const error = errorOf(fitting, fit, fit);
    // Over the same stars, since the plain fit has lost those that it misses most.
    const unbent = errorOf(fitting, { ...fit, bend: undefined }, fit);
    const before = best ? errorOf(fitting, best, fit) : unbent;
    const doubt = error * leverageOf(bent!, size);
    if (
      unbent > rules.plainError &&
      error < BEND.gain * before &&
      error < rules.radius &&
      doubt < Math.min(2 * unbent, rules.radius)
    )
      best = { ...fit, error };
  }
  return best;
}

const canBend = ({ references, stars, rules }: Fitting): boolean =>
  Math.min(references.length, stars.length) >= rules.starsATerm * QUADRATIC;

/** `fitStars`, bent by a quadratic or a cubic where the stars ask for it. If they `mayStray` too far for a plain fit, a rough one starts the bend. */
export function* fitWithBend(
  fitting: Fitting,
  mayStray: boolean,
): Steps<MeasuredFit | null> {
  const { references, stars, size, rules } = fitting;
  const plain = yield* fitStars(
    references.slice(0, MOST_FITTED),
    stars,
    size,
    rules,
  );
  if (plain) {
    const { transform, partners, matches } = plain;
    const { error, correlation } = measurePlain(fitting, plain);
    const isBent =
      canBend(fitting) &&
      error > rules.plainError &&
      (correlation > BEND.correlation || error > BEND.strained * rules.radius);
    return (
      (isBent && (yield* bendFrom(fitting, plain))) || {
        transform,
        partners,
        matches,
        error,
      }
    );
  }
  if (!mayStray || !canBend(fitting)) return null;
  const rough = yield* fitStars(
    references.slice(0, MOST_ROUGH),
    stars.slice(0, MOST_ROUGH),
    size,
    { ...ROUGHLY, radius: roughReach(size) },
  );
  return rough && (yield* bendFrom(fitting, rough));
}
