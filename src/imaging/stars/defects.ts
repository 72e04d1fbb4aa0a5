import { median } from '@/imaging/basics/statistics';

import { DEFECTS, LEADERS, NARROW, TRACKS_SPREAD } from './limits';
import type { FoundStar } from './search-strip';
import type { StarProfile } from './star-profile';

export const profilesOf = (stars: FoundStar[]): StarProfile[] =>
  stars.flatMap(({ profile }) => profile ?? []);

/** The gap between the quartiles, as a share of the median. */
const spreadOf = (values: number[]): number => {
  const sorted = [...values].sort((a, b) => a - b);
  const quarter = sorted.length >> 2;
  return (
    (sorted[sorted.length - 1 - quarter]! - sorted[quarter]!) / median(sorted)
  );
};

/** Stars share one shape. Cosmic rays and hot clumps are few, thin, ragged and unlike each other. */
export const areDefects = (
  profiles: StarProfile[],
  limits: Record<'width' | 'spread' | 'elongation', number> = DEFECTS,
): boolean => {
  const radii = profiles.map(({ hfr }) => hfr);
  const elongation = median(profiles.map((each) => each.elongation));
  return (
    median(radii) / Math.sqrt(elongation) < limits.width &&
    spreadOf(radii) > limits.spread &&
    elongation > limits.elongation
  );
};

/** Cosmic rays leave tracks of every length, and a mount trails all stars alike. */
export const areTracks = (profiles: StarProfile[]): boolean =>
  spreadOf(profiles.map(({ elongation }) => elongation)) > TRACKS_SPREAD;

/** Of an outline, along its short axis. */
const widthOf = ({ xx, yy, xy }: FoundStar): number =>
  Math.sqrt((xx + yy) / 2 - Math.hypot((xx - yy) / 2, xy));

/** The cosmic rays among a few wide stars. One galaxy's core sets no width, and sharp stars among knots are alike. */
export const findRays = (sources: FoundStar[]): Set<FoundStar> => {
  const widths = sources
    .filter(({ clipped }) => !clipped)
    .sort((a, b) => b.flux - a.flux)
    .slice(0, LEADERS.count)
    .map(widthOf);
  const usual = median(widths);
  const alike = widths.filter(
    (width) => Math.abs(width - usual) < LEADERS.within * usual,
  );
  const narrow = sources.filter((star) => widthOf(star) < NARROW.share * usual);
  const areRays =
    alike.length >= LEADERS.alike &&
    narrow.length <= DEFECTS.most &&
    areDefects(profilesOf(narrow), NARROW);
  return new Set(areRays ? narrow : []);
};
