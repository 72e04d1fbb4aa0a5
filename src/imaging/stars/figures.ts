import type { ZoneRadii } from './zone-radii';

/** What is kept of a measured light. Plain JSON, and small: a season has 100,000. */
export interface LightFigures {
  /** How many stars it has. Past about 200, the faint ones are counted from a sample. */
  count: number;
  /** The half-flux radius in sensor pixels; null under `FEWEST_STARS`. */
  hfr: number | null;
  /** The long axis over the short; null under `FEWEST_STARS`. */
  elongation: number | null;
  /** Pixels between the twins of doubled stars, or 0. Null for a light that was measured before format 3. */
  jump: number | null;
  /** In stored order. Null for a light that was measured before format 3. */
  zones: ZoneRadii | null;
  /** In the file's own units; null if all of its pixels are missing. */
  sky: number | null;
  noise: number | null;
  /** A hash of its pixels, equal for copies; not a file record's fingerprint. Null for a frame with no noise to tell it from another. */
  fingerprint: string | null;
  /** Its brightest stars, packed by `star-pattern.ts`. */
  pattern: string;
  /** The header's OBJECT. */
  target: string | null;
}
