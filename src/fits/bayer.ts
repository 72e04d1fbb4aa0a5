export const BAYER_PATTERNS = ['RGGB', 'BGGR', 'GRBG', 'GBRG'] as const;

/** The colours of the first two pixels of the first two stored rows. */
export type BayerPattern = (typeof BAYER_PATTERNS)[number];

/** The same mosaic as seen from `dx` columns and `dy` rows further on. */
export const shiftPattern = (
  pattern: BayerPattern,
  dx: number,
  dy: number,
): BayerPattern => {
  const swap = (dx & 1) | ((dy & 1) << 1);
  return [0, 1, 2, 3]
    .map((cell) => pattern[cell ^ swap])
    .join('') as BayerPattern;
};

/** The channel (0 red, 1 green, 2 blue) that a stored pixel records. */
export const channelAt = (
  pattern: BayerPattern,
  x: number,
  y: number,
): number => 'RGB'.indexOf(pattern[(x & 1) | ((y & 1) << 1)]!);
