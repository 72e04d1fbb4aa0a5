// Where no source is named, a value was chosen by judgement, on simulated frames.
// σ is a pixel's noise, and a tile is one of the 12 × 8 parts of a frame.

/** Frames that a master needs. From the specification. A standard has as many, so that one may be spoiled. */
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
/** Stars that a tracking mount leaves in a master of twilight flats. */
export const FLAT_STARS = {
  leastFading: 0.05, // Share by which the light changes over the set. A panel's stays within it.
  sigmas: 3, // Height of a star's brightest 2 × 2 pixels: six times their own noise.
  near: 16, // Pixels to the nearest flat that it has to outshine. A faint star reaches half as far.
  far: 64, // To the furthest, beyond a small dust ring. A fill reaches half as far.
  standardErrors: 3, // By which contrast has to grow as the sky fades.
};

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
/** A flat at the sensor's full well, judged on its difference from another. */
export const FULL_WELL = {
  cells: 8, // The brightest of one colour, and as many of the dimmest. Their 128 pixels give a noise to 7%.
  nearLevel: 0.1, // Share of a cell's level within which a pixel counts. Wells and grain spread by a few percent.
  noiseShare: 0.5, // Of the dim cells' noise. Below the well, the bright cells have more than they do.
  plateau: 0.002, // Share within which the brightest cells are level,
  grainTimes: 1.7, // and their grain over the dim cells', where wells are uneven. Light alone makes it less.
  fewestPixels: 25_000, // In a frame. With fewer, a cell's pixels would be read twice.
};

// Comparing frames

/** An outlier has this many times the set's usual figure, or as many standard errors. */
export const TIMES_USUAL = 5;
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
  // A tile's change, in σ, which the set's own jitter raises. Real first darks settle by up to 0.7.
  leakSigmas: { least: 0.8, most: 1.5 },
  levelSigmas: 1, // A jump in level. Real offsets jump by up to 0.8σ from one frame to the next.
  driftWeight: 0.2, // What light all over counts for, beside light in one part: offsets drift.
  noiseChange: 0.1, // Share of σ, for another gain.
  shotNoise: 0.04, // Share of σ that light all over adds.
  litSigmas: 10, // Light all over, where nothing tells the temperature: far past an uncooled camera's drift,
  litNoiseTimes: 2, // and with this many times the noise.
};
/** Shares of a dark's own glow by which it may change. */
export const GLOW = {
  jitter: 0.025, // A cooler holds to 0.2 °C, and glow has shot noise.
  settling: 0.3, // Glow can be a fifth weaker until the amplifier is warm.
  perWarmth: 1.5, // For each share by which the hot pixels change: glow may warm faster than they do.
};
export const WARMTH = {
  doublingC: 6, // °C in which dark current doubles: the usual rule of thumb.
  leastStep: 1.06, // Factor in dark current from one frame to the next, in a camera that warms: 0.5 °C,
  mostStep: 1.45, // to about 3 °C.
};
/** Stars in a dark, against clumps of hot pixels and cosmic rays. */
export const STRAY_STARS = {
  searched: 2, // Frames of a set, the likeliest, that are searched first.
  fluxPerPeak: 4, // Clumps hold less light for their peak.
  leastHfr: 1, // Pixels. Cosmic rays are sharper.
  fewest: 5, // Wide spots of one shape,
  alikeShare: 0.45, // and their share of all wide spots. Their radius and elongation differ
  hfrSpread: 0.2, // by less than these shares,
  shapeSpread: 0.1, // as undersampled stars on a mosaic do.
};

export const BANDS = {
  curveDegree: 4, // Of a polynomial down the frame. Vignetting, gradients, glow and dew are smoother.
  sigmas: 0.3, // Root mean square of what it leaves of a bias's or dark's rows.
  striped: 0.85, // Share of a change's root mean square that whole rows or columns hold, where it is banding.
};
export const FLICKER = {
  depth: 0.007, // Root mean square, as a share of the level: a swing of 1% either way. Real panels stay under 0.1%.
  periodicSwings: 9, // A prism's shadow or a hard vignette swings fewer times.
  movingShare: 0.25, // Of a banded set, whose bands have to move.
};
/** Flats through different filters, or with the camera turned. */
export const DUST = {
  leastChange: 0.0025, // Share of the level. Dew of 10% leaves a little over half of this.
  standardErrors: 6, // Of that change, as well.
  fading: 0.4, // Share of a shadow's depth. The pedestal casts none, so dust pales as the light fades.
};
export const FLAT_LIGHT = {
  unlit: 0.05, // Share of the set's level: no use at all.
  dark: 0.2, // Share of the brightest flats' level, or of a frame's: too little light to measure a shape by.
  highestPedestal: 0.15, // Share of full scale. A 14-bit DSLR's 2048 is an eighth.
  fadedTimes: 1.1, // Ratio of two flats' levels from which they tell the pedestal.
};
export const EVENNESS = {
  // A tile's change, as a share of its light, which the set's own jitter raises. Real flats differ by up to 0.6%.
  change: { least: 0.01, most: 0.03 },
  smallFrame: 100_000, // Pixels. In fewer, one twilight star can fill a tile,
  sparedTiles: 3, // so the worst are not counted.
};
/** A change that follows 1 ÷ exposure. */
export const SHUTTER = {
  longestSec: 0.05, // By which a tile's exposure differs from the frame's. An iris takes a few hundredths to open.
  misfit: 0.1, // Share of the whole change by which a flat may miss that law,
  following: 0.75, // and the share of the set that has to follow it.
};
