import type { LightFigures } from './figures';
import { carry, fitStars } from './fit-stars';
import { RECOGNISING } from './limits';
import type { PatternStar } from './star-pattern';
import { PATTERN_STARS, patternGrain, unpackPattern } from './star-pattern';
import type { Size } from './zones';
import { zoneAt } from './zones';

/** Another light's pattern, found in this one. That light is the field's anchor. */
export interface PatternMatch {
  /** For each of the anchor's stars: its flux here; 0 if unknown; or if it is missing, its greatest possible flux, negated. */
  fluxes: number[];
  moved: boolean;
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
  size: Size,
): PatternMatch | null => {
  const grain = patternGrain(size);
  const radius = RECOGNISING.radius + 2 * grain;
  const fit = fitStars(references, stars, size, { ...RECOGNISING, radius });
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
  const fluxes = fit.partners.map((partner, n) => {
    if (partner >= 0) return stars[partner]!.flux;
    if (stayed(references[n]!)) return 0;
    const { x, y } = carry(fit.transform, references[n]!);
    const zone = zoneAt(x, y, size);
    return zone < 0 || n >= PATTERN_STARS ? 0 : -(ceilings[zone] ?? faintest);
  });
  const { x0, y0 } = fit.transform;
  return { fluxes, moved: Math.hypot(x0, y0) > radius / 2 };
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
      size,
    );
    known.matches.set(light, match);
  }
  return match;
};
