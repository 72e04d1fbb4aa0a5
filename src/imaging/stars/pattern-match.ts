import { atOnce } from '@/imaging/basics/steps';

import type { LightFigures } from './figures';
import { fitWithBend } from './fit-bend';
import { carry, inverseOf } from './fit-stars';
import { CENTRE_SLACK, MISSING, RECOGNISING } from './limits';
import { landing } from './solve-bend';
import type { PatternStar } from './star-pattern';
import { PATTERN_STARS, patternGrain, unpackPattern } from './star-pattern';
import type { Point, Size } from './zones';
import { zoneAt } from './zones';

/** Another light's pattern, found in this one. That light is the field's anchor. */
export interface PatternMatch {
  /** For each of the anchor's stars: its flux here; 0 if unknown; or if it is missing, its greatest possible flux, negated. */
  fluxes: number[];
  moved: boolean;
  /** Where this light's centre lies in the anchor. */
  centre: Point;
}

// Kept, because a list is judged again with each light that is measured.
const anchors = new WeakMap<
  LightFigures,
  {
    references: PatternStar[];
    matches: WeakMap<LightFigures, PatternMatch | null>;
  }
>();

const findPattern = (
  references: PatternStar[],
  stars: PatternStar[],
  starRadius: number,
  size: Size,
): PatternMatch | null => {
  const grain = patternGrain(size);
  const radius =
    Math.max(RECOGNISING.radius, CENTRE_SLACK * starRadius) + 2 * grain;
  const plainError = Math.max(RECOGNISING.plainError, grain);
  const rules = { ...RECOGNISING, radius, plainError };
  const fit = atOnce(fitWithBend({ references, stars, size, rules }, true));
  if (!fit) return null;

  // A star that is missing from a zone's first few is fainter than the last of them.
  const ceilings: number[] = [];
  let faintest = 0;
  for (let n = 0; n < stars.length && n < PATTERN_STARS; n++) {
    const { x, y, flux } = stars[n]!;
    ceilings[zoneAt(x, y, size)] = flux;
    if (flux > 0 && (flux < faintest || faintest === 0)) faintest = flux;
  }
  // A clump of hot pixels is missing from the sky because it has kept its place on the sensor.
  const stayed = ({ x, y }: PatternStar): boolean =>
    stars.some(
      (star) => Math.abs(star.x - x) < radius && Math.abs(star.y - y) < radius,
    );
  // So few stars may not tell a lens's whole bend, so a missing one may be any stranger near its place.
  const reach = MISSING.strayed * Math.hypot(size.width, size.height);
  const ceilingAt = (x: number, y: number, zone: number): number => {
    let most = ceilings[zone] ?? faintest;
    for (let n = 0; n < stars.length; n++) {
      const star = stars[n]!;
      if (
        star.flux > most &&
        star.x < x + reach &&
        star.x > x - reach &&
        Math.abs(star.y - y) < reach &&
        !fit.partners.includes(n)
      )
        most = star.flux;
    }
    return most;
  };
  const fluxes = fit.partners.map((partner, n) => {
    if (partner >= 0) return stars[partner]!.flux;
    if (stayed(references[n]!)) return 0;
    const { x, y } = landing(fit, references[n]!, size);
    const zone = zoneAt(x, y, size);
    return zone < 0 || n >= PATTERN_STARS ? 0 : -ceilingAt(x, y, zone);
  });
  const { x0, y0 } = fit.transform;
  const middle = { x: size.width / 2, y: size.height / 2 };
  const centre = carry(inverseOf(fit.transform), middle);
  return { fluxes, centre, moved: Math.hypot(x0, y0) > radius / 2 };
};

/** Finds the anchor's pattern in a light. Null if the two are not of one field. */
export const matchPattern = (
  anchor: LightFigures,
  light: LightFigures,
  size: Size,
): PatternMatch | null => {
  let known = anchors.get(anchor);
  if (!known) {
    const references = unpackPattern(anchor.pattern, size);
    anchors.set(anchor, (known = { references, matches: new WeakMap() }));
  }
  let match = known.matches.get(light);
  if (match === undefined) {
    match = findPattern(
      known.references,
      unpackPattern(light.pattern, size),
      anchor.hfr ?? 0,
      size,
    );
    known.matches.set(light, match);
  }
  return match;
};
