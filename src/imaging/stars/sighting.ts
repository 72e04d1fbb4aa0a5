import type { LightFigures } from './figures';
import { carry, fitStars } from './fit-stars';
import type { PatternStar } from './star-pattern';
import { patternGrain, unpackPattern } from './star-pattern';
import type { Size } from './zones';
import { zoneAt, ZONES } from './zones';

/** How one light shows the pattern of another, its anchor. */
export interface Sighting {
  /** For each of the anchor's stars: its flux here; 0 if unknown; or if it is hidden, minus the most that it can be. */
  fluxes: number[];
  moved: boolean;
}

// Turning a frame changes which stars lead their zones, so a third is enough.
const RULES = { guides: 8, stars: 20, share: 1 / 3 };
const LEAST_RADIUS = 2;
const LEAST_HIDDEN_A_ZONE = 2;

// Kept, because a list is judged again with each light that is measured.
const anchors = new WeakMap<
  LightFigures,
  { guides: PatternStar[]; sightings: WeakMap<LightFigures, Sighting | null> }
>();

const sight = (
  guides: PatternStar[],
  stars: PatternStar[],
  size: Size,
): Sighting | null => {
  const grain = patternGrain(size);
  const radius = LEAST_RADIUS + 2 * grain;
  const fit = fitStars(guides, stars, size, { ...RULES, radius });
  if (!fit) return null;

  // A star may drop out of a pattern by chance, but not all that a zone should show.
  const awaited = new Array<number>(ZONES).fill(0);
  let faintest = Infinity;
  for (let n = 0; n < stars.length; n++) {
    const { x, y, flux } = stars[n]!;
    awaited[zoneAt(x, y, size)] = -Infinity;
    if (flux > 0 && flux < faintest) faintest = flux;
  }
  const zones = guides.map((guide) => {
    const { x, y } = carry(fit.transform, guide);
    const zone = zoneAt(x, y, size);
    if (zone >= 0) awaited[zone]!++;
    return zone;
  });
  const fluxes = fit.partners.map((partner, n) => {
    if (partner >= 0) return stars[partner]!.flux;
    const hidden = zones[n]! >= 0 && awaited[zones[n]!]! >= LEAST_HIDDEN_A_ZONE;
    return hidden && faintest < Infinity ? -faintest : 0;
  });
  const { x0, y0 } = fit.transform;
  return { fluxes, moved: Math.hypot(x0, y0) > radius / 2 };
};

/** Null if the two are not of one field. */
export const sightingOf = (
  anchor: LightFigures,
  light: LightFigures,
  size: Size,
): Sighting | null => {
  let known = anchors.get(anchor);
  if (!known) {
    const guides = unpackPattern(anchor.pattern, size);
    anchors.set(anchor, (known = { guides, sightings: new WeakMap() }));
  }
  let sighting = known.sightings.get(light);
  if (sighting === undefined) {
    sighting = sight(known.guides, unpackPattern(light.pattern, size), size);
    known.sightings.set(light, sighting);
  }
  return sighting;
};
