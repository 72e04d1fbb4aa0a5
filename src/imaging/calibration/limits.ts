// Where no source is named, a value was chosen by judgement, on simulated frames.

/** Flat pixels below this share of the mean count as 1. From the specification. */
export const FLAT_FLOOR = 0.01;

/** No card says which scale a file is on; only its values do. */
export const UNITS = {
  unitCeiling: 2, // A float file with no value above this runs 0–1, as Siril's and PixInsight's do.
  spreadLevel: 2 ** 22, // Level of 32-bit integers that fill their range: 64 counts of 16 bits, spread over 32.
  countsShare: 0.05, // A master under 2 is in counts after all, if it is above this
  countsTimes: 2, // and scaling would make it this many times as bright as the light.
};

/** σ of the light by which a bias or dark has to be brighter for a warning. */
export const TOO_BRIGHT_SIGMAS = 3;

/** How a dark with no card shows that its bias has been removed. */
export const BIAS_FREE = {
  leastNegative: 0.05, // Share of its pixels. A camera's offset keeps raw ones above zero,
  mostNegative: 0.99, // except in signed data, where nearly all are below.
  surelyUnder: 0.5, // Share of the bias's level by which it lies under the bias.
  under: 0.1, // The same, where the headers agree and the light can hold both.
  underCounts: 5, // 16-bit counts as well: some CMOS darks lie a few under their bias.
  samePedestal: 0.1, // Share of the bias's level within which the corners show just the bias left.
};

/** The hot pixels by which a dark's strength in a light is measured. */
export const STRENGTH = {
  darkSigmas: 12, // Their least height, in σ of the dark
  lightSigmas: 3, // and in σ of the light.
  clipped: 0.98, // Share of the brightest one's height, above which one may have clipped.
  outlierSigmas: 3, // σ of their ratios, beyond which a star or a cosmic ray lies on one.
  fewestPixels: 8, // With fewer, the dark is taken as it is.
};

/** When a dark is fitted to a light. A strength of 1 needs no fit. */
export const DARK_FIT = {
  pitSigmas: 5, // σ of the light, that the dark as it is has to leave at its hottest pixel.
  sureSigmas: 4, // Standard errors by which the strength has to differ from 1.
  hotSigmas: 5, // σ of the dark above which a pixel is scaled, with no bias. Below it lies the bias's own pattern.
  warnedOf: 0.15, // To either side of 1. A fitted dark this far off, about 1.3 °C, is worth shooting again.
};

/** The dark's smooth part, and what its strength goes by. */
export const GLOW = {
  mostSquares: 192, // Along the frame's long side: 32 px at 26 MP, under the width of a starburst's rays.
  smoothedSigmas: 3, // σ of a square's level, within which it takes its neighbours' mean.
  floorShare: 0.1, // Of the squares, that lie under the floor,
  peakShare: 0.995, // and under the peak, so that a few blemishes are not taken for it.
  sureSigmas: 5, // σ of a square's level, above which a rise or a bend is glow.
  localShare: 0.1, // Of its peak, that a local glow stays under in half the frame. Real CCDs' gradients read 0.2 to 0.5.
  sameScale: 0.02, // Share within which two scales are one, as a timer's 59.5 s and 60 s are.
  leastSigmas: 0.05, // σ of the light, that a wrong scale has to leave: the noise of 400 lights.
  lawSigmas: 2, // Standard errors by which a light has to speak for another scale than the usual: odds of 7 to 1.
};

/** Which of a scaled dark's hot pixels get cosmetic correction as well. */
export const COSMETIC = {
  darkSigmas: 5, // Their least height, in σ of the dark.
  leftSigmas: 2, // What their scatter may leave behind, in σ of the light.
  nearClipping: 0.9, // Share of the hottest sampled one's height, before or after scaling.
  mostShare: 0.02, // Of the frame's pixels. The hottest are taken.
};

/** When calibrated corners that still follow the flat get a warning. */
export const CORNERS = {
  leastError: 0.05, // Share of the centre's sky.
  leastCounts: 0.5, // Counts, which rounding alone can leave.
  mostScatter: 0.15, // Share of the error, by which the patches may miss the flat's shape.
  leastOuterSlope: 0.6, // Share of the slope that the outer patches show alone. A galaxy fades fastest near the centre.
  biasTimes: 2, // Factor within which the bias's level has to explain the error, to blame the flat for holding it.
  undividedFlat: 0.9, // A flat whose centre is under this runs 0–1, and has not been divided by its mean.
};
