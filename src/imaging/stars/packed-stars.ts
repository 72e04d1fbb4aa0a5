import type { Star } from './measure-star';

/** What matching needs of a star. */
export type AlignmentStar = Pick<Star, 'x' | 'y' | 'flux' | 'area' | 'wing'>;

/** A light's stars as they wait to be aligned: a tenth of the memory that objects take. */
export type PackedStars = Float32Array;

const FIELDS = 5;

export const packStars = (stars: readonly AlignmentStar[]): PackedStars => {
  const packed = new Float32Array(FIELDS * stars.length);
  stars.forEach(({ x, y, flux, area, wing }, n) =>
    packed.set([x, y, flux, area, wing], FIELDS * n),
  );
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
