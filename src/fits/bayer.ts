export const BAYER_PATTERNS = ['RGGB', 'BGGR', 'GRBG', 'GBRG'] as const;

/** The colours of the first two pixels of the first two stored rows. */
export type BayerPattern = (typeof BAYER_PATTERNS)[number];

/** Which of the 2×2 mosaic's cells a stored pixel is in, 0–3, counting on through the planes. */
export function cellAt(x: number, y: number, plane = 0): number {
  return 4 * plane + 2 * (y & 1) + (x & 1);
}

/** The same mosaic as seen from `dx` columns and `dy` rows further on. */
export const shiftPattern = (
  pattern: BayerPattern,
  dx: number,
  dy: number,
): BayerPattern => {
  const swap = cellAt(dx, dy);
  return [0, 1, 2, 3]
    .map((cell) => pattern[cell ^ swap])
    .join('') as BayerPattern;
};

/** The channel (0 red, 1 green, 2 blue) that a stored pixel records. */
export const channelAt = (
  pattern: BayerPattern,
  x: number,
  y: number,
): number => 'RGB'.indexOf(pattern[cellAt(x, y)]!);
