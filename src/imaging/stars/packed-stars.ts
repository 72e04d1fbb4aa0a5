import type { Star } from './measure-star';
import type { FoundStar } from './search-strip';

/** What matching needs of a star. */
export type AlignmentStar = Pick<Star, 'x' | 'y' | 'flux' | 'area' | 'wing'>;

export type StarFlux = Pick<Star, 'x' | 'y' | 'flux'>;

/** A light's stars as they wait to be aligned: a tenth of the memory that objects take. */
export type PackedStars = Float32Array;

// The app keeps these between launches: other fields need another file name in `star-cache.ts`.
const FIELDS = 9;
const CLIPPED = 5;
const PROFILE = 6;

export const packStars = (stars: readonly FoundStar[]): PackedStars => {
  const packed = new Float32Array(FIELDS * stars.length);
  stars.forEach(({ x, y, flux, area, wing, clipped, profile }, n) => {
    packed.set([x, y, flux, area, wing, Number(clipped)], FIELDS * n);
    if (profile && !profile.clipped)
      packed.set([profile.x, profile.y, profile.flux], FIELDS * n + PROFILE);
  });
  return packed;
};

export const unpackStars = (packed: PackedStars): AlignmentStar[] => {
  const stars: AlignmentStar[] = [];
  for (let at = 0; at < packed.length; at += FIELDS) {
    stars.push({
      x: packed[at]!,
      y: packed[at + 1]!,
      flux: packed[at + 2]!,
      area: packed[at + 3]!,
      wing: packed[at + 4]!,
    });
  }
  return stars;
};

/** The fluxes of the unclipped stars. All have one within their outline, and the brightest a truer one in an aperture. */
export const unpackFluxes = (
  packed: PackedStars,
  within: 'aperture' | 'outline',
): StarFlux[] => {
  const stars: StarFlux[] = [];
  for (let star = 0; star < packed.length; star += FIELDS) {
    if (within === 'outline' && packed[star + CLIPPED]) continue;
    const at = within === 'outline' ? star : star + PROFILE;
    const flux = packed[at + 2]!;
    if (flux > 0) stars.push({ x: packed[at]!, y: packed[at + 1]!, flux });
  }
  return stars;
};
