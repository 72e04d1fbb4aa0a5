// σ is the sky's noise, and a star's level is its height above the sky. Unless a source
// is named, a value is a choice, made for the reason given and tested on simulated lights.

// Searching

/** Above so many pixels, the search reads one in 16, not one in 4: reading is its main cost on an interpreter. */
export const MOST_QUICK_PIXELS = 1 << 22;
/** A pixel that is read has to stand so many σ above the sky beside it. It may lie on a star's flank. */
export const RISE_SIGMAS = 5;
/** A lone hot pixel drops by this share of its height at once, and its four neighbours hold under `spill` of it. */
export const SPIKE = { drop: 0.7, spill: 0.08 };
/** A frame has so many zones a side, and each gives its brightest `stars`, so that no cluster speaks for the corners. The first are `profiled`. */
export const ZONING = { across: 4, stars: 8, profiled: 3 };
/** The share of a star's level that the nearest pixel that is read still shows. Lower peaks cannot lead a full zone. */
export const SEEN_SHARE = { peaked: 0.4, clipped: 0.9 };
/** Pixels from a brighter star. A closer pair has no steady centre. */
export const LEAST_SEPARATION = 10;
/** Where a star's outline has so much `area`, fainter ones are sought in binned pixels, from so many of their σ. Within its `reach` in pixels, each falls to half or to `rimSigmas`. */
export const FAINT = { area: 80, sigmas: 5, reach: 20, rimSigmas: 3.5 };

// Telling a star from a defect

/** Pixels from a star to where its sky is read: beyond all but the worst defocus. */
export const SKY_RADIUS = 28;
/** The local σ, for each count between like neighbours. Gaussian noise gives 1.05; eight differences tell only roughly, so this errs low. */
export const NOISE_PER_DIFFERENCE = 0.75;
/** A star's brightest pixel, in σ: out of the reach of noise. */
export const PEAK_SIGMAS = 8;
/** A star's outline is the higher of so many σ and this share of its level. */
export const OUTLINE = { sigmas: 3, share: 0.3 };
/** A star lights so many of its 8 neighbours to this share of its peak, and a hot pixel none. Debayering spreads one to 4. */
export const LIT_NEIGHBOURS = { share: 0.05, mono: 3, bayer: 3, rgb: 5 };
/** From `sigmas` up, the pixels around a star's outline hold `share` of its level, each counted up to `most`. A clump of hot pixels has a hard edge. */
export const LEAST_WING = { sigmas: 30, share: 0.02, most: 0.1 };
/** From `sigmas` up, `share` of those pixels stand `above` σ over the sky. */
export const LIT_WING = { sigmas: 80, share: 0.4, above: 2 };
/** Pixels from a star's brightest one to its edge. Anything larger is nebula. */
export const STAR_REACH = 40;
/** The long axis over the short. Anything longer is a satellite's trail. */
export const MOST_ELONGATION = 12;
/** So many pixels at so many times a star's level are a brighter star. Fewer are hot pixels. */
export const OUTSHINING = { times: 2, pixels: 3 };
/** A clipped star has so many pixels, and this share of its outline, within `depth` of its level from the top. */
export const PLATEAU = { pixels: 3, share: 0.12, depth: 0.01 };
/** Stars rank by their flux over this power of their area, so that a large, dim knot of nebula does not lead. */
export const AREA_POWER = 0.8;
/** Pixels in a clump of hot pixels, which is seldom more than 3×3. */
export const CLUMP_AREA = 9;

// Figures

/** Fewer stars are neither measured nor matched. From the specification. */
export const FEWEST_STARS = 5;
/** A clipped star's figures come from the nearest whole one, among so many peaks of so many σ. */
export const NEIGHBOUR = { sigmas: 25, tries: 6 };
/** An aperture's radius in standard widths of the outline; 5 hold 99.8% of a Gaussian. A large star ends sooner, at `wide` widths and so many pixels. */
export const APERTURE = { widths: 5, wide: 2.2, pixels: 6 };
/** At w widths a star holds at most this ÷ w⁴ of its level. More is a hot pixel or a neighbour. */
export const MOST_WING = 24;
/** Elongation comes from the pixels above both this share of the level and so many σ. */
export const SHAPED_ABOVE = { share: 0.05, sigmas: 2 };
/** The figures come from so many of the brightest stars, above so many σ if enough are: noise makes fainter ones look drawn out. */
export const PROFILES = { most: 50, sigmas: 30 };
/** So many times the narrowest quarter's radius is a knot of nebula, unless that quarter is under `beside` pixels and may be cosmic rays. */
export const KNOTS = { times: 1.6, beside: 1.1 };
/** Up to `most` sources are cosmic rays if they are under `width` pixels across, their radii spread by this share, and they are this elongated. */
export const DEFECTS = { most: 50, width: 1, spread: 0.2, elongation: 1.3 };
/** So few sources give no radius if their elongations spread by this share. Real, undersampled stars reach 0.35. */
export const TRACKS_SPREAD = 0.45;
/** The brightest `count` sources give the stars' width, if so many are `alike`, `within` this share of their median. */
export const LEADERS = { count: 4, alike: 3, within: 0.25 };
/** Sources under this `share` of that width are cosmic rays on less evidence than `DEFECTS` asks. */
export const NARROW = {
  share: 0.5,
  width: 1.5,
  spread: 0.05,
  elongation: 1.05,
};
/** The mount jumped if this `share` of the brightest `stars`, and no fewer than `fewest`, have a twin at one offset of `least` to `most` pixels. */
export const JUMP = { stars: 20, share: 0.4, fewest: 3, least: 4, most: 40 };
/** The fewest stars that give a radius to one of a frame's 3 × 3 zones: their median outvotes one galaxy. */
export const FEWEST_IN_THIRD = 3;
/** A side is soft at so many times the radius of the side opposite. Sound frames of four real telescopes reach 1.2. */
export const SOFT_SIDE_RATIO = 1.4;

// Matching

/** For `fitStars`, to align. The scale allows for refocusing, and unrelated fields match far under half of their stars. */
export const ALIGNING = {
  radius: 2,
  scaling: 0.015,
  references: 24,
  stars: 32,
  share: 0.5,
  hits: 4,
  plainError: 0.3,
  starsATerm: 3,
};
/** For `fitStars`, to tell a field by its pattern. Cloud or a turn changes which stars lead their zones, so a few are enough. */
export const RECOGNISING = {
  radius: 2,
  scaling: 0.005,
  references: 12,
  stars: 20,
  share: 1 / 6,
  hits: 4,
  plainError: 0.7,
  starsATerm: 2,
};
/** For the first fit under a wide lens's distortion. Stars land within `reach` of the frame's diagonal. */
export const ROUGHLY = {
  reach: 0.012,
  scaling: 0.05,
  references: 10,
  stars: 16,
  share: 0.4,
  hits: 5,
};
/** A bend is tried if the misses within a zone have this `correlation`, or the error is `strained` to this share of the radius. It has to leave under this `gain` of the error. A star that misses by `stray` times the median is another star. */
export const BEND = { correlation: 0.3, strained: 0.4, gain: 0.8, stray: 3.5 };
/** A wide star's centre is unsure, and may miss by this share of its radius. */
export const CENTRE_SLACK = 0.5;
/** The share of the frame that two lights have in common. The few stars of a thinner overlap can agree by chance. */
export const LEAST_OVERLAP = 0.2;
/** A move is real from so many times the fit's error: the usual 3σ. */
export const SURE_SIGMAS = 3;
/** In pixels at the corners. A turn under `least` moves no nearest pixel, and one with more `error` rests on too few stars. */
export const TURN = { least: 0.5, error: 2 };
/** In pixels. A star within `radius` of its old place has stayed, a fit under `move` is no shift, and a small shift needs under this `scatter`. */
export const STILL = { radius: 0.3, move: 1, scatter: 0.5 };
/** In a light that has moved, so many stars for each match may seem to have stayed, by the error of their centres. */
export const MOST_STAYED = 1 / 8;
/** So many stars that have moved together show that those that stayed are hot pixels. Two can agree by chance. */
export const FEWEST_MOVED = 3;
/** Wings as shares of the level, under `none` for hot pixels. Sharp stars have 5%, and well-sampled ones 15%. Less will do in this share of the `bright` ones. A peak's neighbours count from so many σ. */
export const WING = {
  none: 0.02,
  bright: 0.8,
  sharpStar: 0.05,
  plainStar: 0.12,
  sigmas: 0.75,
};

// Verdicts

/** A longer gap between lights, in milliseconds, is a day. */
export const DAYTIME_MS = 6 * 3600e3;
/** Fewer lights have no median that one spoiled light leaves alone. */
export const FEWEST_COMPARED = 3;
/** A light anchors a field unless one of the `next` lights has so many times its stars. Counts vary by a tenth. */
export const ANCHOR = { next: 3, times: 1.15 };
/** Fewer stars that never move may be clumps of hot pixels, and make no field. */
export const SURE_STARS = 16;
/** Trailed is over this elongation, and over so many times the night's. */
export const TRAILED = { elongation: 1.6, times: 1.4 };
/** Soft is over so many times the night's radius: more than seeing changes it. */
export const SOFT_TIMES = 1.5;
/** Or over so many times the best quarter's in any of the nights, since focus may be lost for most of them. */
export const SOFT_TIMES_BEST = 2;
/** Bright sky is over so many times the night's noise, where a light adds a quarter as much to a stack. */
export const BRIGHT_TIMES = 2;
/** Cloud is under this share of the night's `count` of stars, or a quarter of them under this share of their usual `flux`. Under `fewest` may be faint, or cut by the edge. */
export const CLOUD = { count: 0.25, flux: 0.65, fewest: 3 };
/** From `fewest` up, missing stars count as clouded, unless the night's usual light misses over this share of them by `chance`. A lens may have `strayed` one by this share of the diagonal. */
export const MISSING = { fewest: 3, chance: 1 / 16, strayed: 0.05 };
