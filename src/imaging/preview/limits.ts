// Auto stretch

/** MADs from the median down to the black point. From the specification. */
export const BLACK_MADS = 2.8;
/** The share of the pixels that lie under the highlight. From the specification. */
export const HIGHLIGHT_SHARE = 0.9995;
/** How many times as uneven as those from zero the gains from the minimum may be. By eye: beyond it, stars look tinted. */
export const MOST_TINT = 1.2;
/** How bright a flat's dimmest and brightest parts are shown, 0–1. By eye: dust shows in both, and neither dazzles. */
export const FLAT_SHOWN = { dimmest: 0.15, brightest: 0.6 };
/** The share of a flat's lit pixels that lie under its dimmest part: the tips of the corners, and dead pixels. */
export const FLAT_CORNERS_SHARE = 0.02;
/** Under this share of its median a flat is not lit, as in an overscan. Usable vignetting leaves more. */
export const FLAT_UNLIT = 1 / 3;

// Clipping

/** Fewer pixels than this may lie beyond a clipping level. A real Canon frame has one above its saturation. */
export const OUTLIERS = 20;
/** A histogram spike holds this many times the pixels beside it. A Gaussian's or a star field's tail falls instead. */
export const SPIKE_RATIO = 5;
/** How far saturation may differ between pixels, as a share of its height above the median: ±3σ of a full well that varies by 0.3%. */
export const SATURATION_SPREAD = 0.02;
/** A star's flat top, however small. */
export const FLAT_TOP = {
  /** The fewest that touch. An unsaturated star can have four equal pixels. */
  pixels: 5,
  /** Their band, as a share of its height above the median. A real CCD's blooming varies by 2.6%. */
  spread: 0.04,
  /** How many times the pixels of the next band it holds. A Gaussian's peak reaches 3 on a pixel grid. */
  ratio: 3.5,
};

// Zero borders

/** With less than this share of the frame inside them, zeros are the black sky around a planet. By choice. */
export const LEAST_COVERED = 0.05;
/** From this share of zeros away from the edges, they are a sky clipped at zero: the median itself is then 0. */
export const MOST_SCATTERED_ZEROS = 0.5;
/** A border has this many times the zeros that chance puts at the edges, and `samples` more, so that noise does not reach it. */
export const BORDER_OVER_CHANCE = { times: 3, samples: 8 };

// Histogram

/** Shown to either side of the black–highlight window, as a share of it, so that both markers are in view. */
export const WINDOW_MARGIN = 0.08;
/** The axis follows the window once that takes less than this share of it. By eye. */
export const LEAST_WINDOW_SHARE = 0.4;
/** A value with under this share of the commonest one's pixels lies between the data's steps. Chosen on Seestar frames, which have a few such values. */
export const OFF_STEP_SHARE = 0.1;

// Thumbnails

/** All by eye, at 44 points, on real frames of a Seestar, an ASI224MC and several mono cameras. */
export const THUMBNAIL = {
  /** Blocks along a side. */
  side: 64,
  /** Pixels averaged in each block. */
  samples: { mono: 64, colour: 128 },
  /** How bright the median is shown, 0–1, and that of a flat. */
  sky: 0.16,
  flat: 0.4,
  /** The curve is straight up to the greater of these, in MADs of the noise and of the whole picture. */
  straight: { noises: 10, spreads: 3 },
  /** White is at the greatest of these: a share of the blocks, and MADs as above. */
  white: { share: 0.999, noises: 80, spreads: 12 },
  /** A tint of this many times the usual one is shown at half its strength. */
  faintTint: 3,
} as const;
