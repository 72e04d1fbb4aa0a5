// Where no source is named, a value was chosen by judgement, on simulated frames.
// σ is a pixel's noise, and a tile is one of the 12 × 8 parts of a frame.

/** Frames that a master needs. From the specification. */
export const FEWEST_FRAMES = 3;

// Sorting and building

/** The gaps that cut frames into sets. */
export const SET_GAP = {
  nightHours: 12, // Between one evening's frames and the next.
  degreesC: 4, // An uncooled camera drifts in smaller steps; a dark library is shot in larger ones.
  heldC: 0.5, // Either side of a set point. The coolers of three real cameras held to 0.2.
  seriesExposure: 0.01, // Share of an exposure. Cameras report one setting a little differently each time.
  inSeries: 2 / 3, // Share of a set that has to lie in such series for it to be cut.
};
/** A file's name and its folders, nearest first, that may give its type. Further out, they name targets and sites. */
export const NEAREST_NAMES = 3;
/** Flats are normalised colour by colour once a tint changes by both. Less is lost in their noise. */
export const TINT_CHANGE = { share: 0.003, standardErrors: 5 };

// Types and levels

export const LONGEST_BIAS_SEC = 1; // From here on, dark current gathers.
export const SHORTEST_DARK_SEC = 0.002; // Up to here, an unlit frame is a bias.
/** What makes a frame look like a flat. */
export const LIKE_A_FLAT = {
  sigmas: 8, // Its level, in σ. And one of these:
  level: 0.15, // share of full scale, above any camera's pedestal;
  nearOne: 0.3, // distance from 1, as in a normalised master.
  corners: 0.95, // Or else its corners' share of the centre,
  cornerSigmas: 3, // where they are also darker by so many σ.
  possibleLevel: 0.05, // Share of full scale under which it cannot be one.
};
/** Shares of full scale between which a flat gets no note. */
export const WELL_EXPOSED = { from: 0.2, to: 0.8 };

// Saturation

/**
 * Cameras that leave the upper bits of a 16-bit sample empty. A flat of theirs
 * holds more electrons to the count than a dim 16-bit flat of the same level.
 */
export const NARROW_CEILINGS = [
  { bits: 12, counts: 4095, leastElectrons: 0.6 },
  { bits: 14, counts: 16383, leastElectrons: 1.5 },
];
export const SATURATION = {
  mostShare: 0.01, // Of a flat's pixels.
  atCeiling: 0.999, // Share of full scale. Takes in 65504, 65520 and 65532, where cameras that shift their bits stop.
  lowestClip: 0.8 * 4095, // Counts. Many DSLRs clip a little under 12 or 14 bits.
  clipNoise: 10, // Counts. Quieter pixels share one value without being clipped.
};
/** A flat at the sensor's full well, where each pixel has a ceiling of its own. */
export const FULL_WELL = {
  sigmas: 20, // Least level, in σ: no well is so small that a full one is noisier.
  comparedCells: 8, // Of the brightest, and as many dimmer ones.
  fewestPixels: 300, // In either group.
  mostEqual: 0.15, // Share of pixels with no grain at all. With more, as in 8 bits, the grain is that of the steps.
  keptGrain: 0.9, // Share of the pixels, the smoothest, that give the grain.
  underKnee: 0.9, // Share of the top level under which the dimmer ones are taken, if there are enough.
  leastFalloff: 0.02, // Share of the level between the two groups.
  plateauDepth: 0.05, // Share of the falloff. Vignetting leaves about a tenth of the frame this near its top;
  plateauShare: 0.2, // more than this is a plateau.
  slack: 1.4, // Factor by which the grain may stray from what the light explains,
  plateauSlack: 1.15, // and on a plateau.
  sameLevel: 0.02, // Share of the level within which flats share a verdict.
};

// Comparing frames

/** An outlier has this many times the set's usual figure, so that a set which drifts as a whole is kept. */
export const TIMES_USUAL = 5;
/** Frames that make a standard: one of them may be spoiled. */
export const STANDARD_FRAMES = 3;
/** A tile's mean leaves out pixels so far above its upper quartile: about 4σ above its level. */
export const TILE_CLIP = { quartileRanges: 2.5, sigmas: 3.3 };

export const HOT_SPOT = {
  sigmas: 8, // Least height above its tile.
  starWidth: 4, // Pixels. A clump of hot pixels is narrower.
  skirtSigmas: 3, // Height at which that width is taken.
  clipped: 0.95, // Share of the brightest one's height, above which one may have clipped.
  fewestShared: 3, // Between two frames, to compare their dark current.
};
/** A dark has `times` as many hot pixels as a bias, and `more` besides. */
export const HOT_COUNT = { times: 3, more: 10 };
export const DARKS = {
  leastSigmas: 0.5, // A leak or a change of level. The set's own scatter may raise this,
  mostSigmas: 1.5, // but for a leak not past this.
  bandSigmas: 0.3, // Root mean square of the rows.
  driftWeight: 0.2, // What light all over counts for, beside light in one part: offsets drift.
  noiseChange: 0.1, // Share of σ, for another gain.
  shotNoise: 0.04, // Share of σ that light all over adds.
  noiseErrors: 5, // Standard errors of σ as well, which matter in small frames.
  litSigmas: 10, // Light all over, where nothing tells the temperature: far past an uncooled camera's drift,
  litNoiseTimes: 2, // and with this many times the noise.
  doublingC: 6, // °C in which dark current doubles: the usual rule of thumb.
  heatSlack: 1.5, // Glow and most pixels may warm this many times as fast as the hot ones.
  glowJitter: 0.025, // Share of the glow. A cooler holds to 0.2 °C, and glow has shot noise.
  warmingStep: 1.45, // Factor in dark current from one frame to the next: about 3 °C.
};
/** Stars in a dark, against clumps of hot pixels and cosmic rays. */
export const STRAY_STARS = {
  searched: 2, // Frames of a set, the likeliest, that are searched first.
  fluxPerPeak: 4, // Clumps hold less light for their peak.
  leastHfr: 1, // Pixels. Cosmic rays are sharper,
  mostElongation: 1.6, // or drawn out.
  fewest: 5, // Round stars.
  fewestTrailed: 20, // Wide spots of any shape,
  trailedShare: 0.6, // and their share of all spots.
  oneShapeShare: 0.45, // Of the wide spots, whose radius and elongation differ
  oneShapeHfr: 0.2, // by less than these shares,
  oneShapeElongation: 0.1, // as undersampled stars on a mosaic do.
};

export const FLICKER = {
  depth: 0.007, // Root mean square, as a share of the level: a swing of 1% either way.
  standardErrors: 4, // Of a row's mean, as well.
  curveDegree: 4, // Of a polynomial down the frame. Vignetting, gradients and dew are smoother.
  fewestRowPairs: 16, // To fit it to.
  periodicSwings: 9, // What it leaves of a prism's shadow or a hard vignette swings fewer times.
  movingShare: 0.25, // Of the set, whose bands have to move.
};
/** Share of a difference's variance that whole rows or columns have to explain, for it to be banding. */
export const BANDED_SHARE = 0.7;
/** Flats through different filters. */
export const DUST = {
  leastChange: 0.0025, // Share of the level. Dew of 10% leaves a little over half of this.
  standardErrors: 6, // Of that change, as well.
  fading: 0.4, // Share of a shadow's depth. The pedestal casts none, so dust pales as the light fades.
  compared: 4, // Flats that stand for a group, whatever one of them shows.
};
export const EVENNESS = {
  least: 0.01, // A tile's change, as a share of the level. The set's own scatter may raise this,
  most: 0.03, // but not past this.
  smallFrame: 100_000, // Pixels. In fewer, one twilight star can fill a tile,
  sparedTiles: 3, // so the worst are not counted.
  unlit: 0.05, // Share of the set's level: no use at all.
  dark: 0.2, // The same: too dark to blame on dew.
  highestPedestal: 0.15, // Share of full scale. A 14-bit DSLR's 2048 is an eighth.
  fadedTimes: 1.1, // Ratio of two flats' levels from which they tell the pedestal.
  falseStart: 0.2, // Share of the set. Fewer early flats, unlike a steady rest, are the odd ones.
  suddenFalseStart: 0.3, // The same where the change is sudden, as dew seldom is.
  step: 0.15, // Share of a set's whole change that counts as a step on the way.
};
