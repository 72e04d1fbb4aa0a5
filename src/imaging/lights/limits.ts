// Each value is a choice, made for the reason given and tested on simulated lights.

/** So many samples give a median and its MAD. More would change them too little to pay for sorting. */
export const MOST_FOR_MEDIAN = 25;
/** A mosaic's pixel stack of so many samples rejects two outliers by itself. A sparser one needs its neighbours. */
export const ENOUGH_SAMPLES = 5;
/** Fewer lights have no median that one outlier leaves alone. */
export const FEWEST_FOR_MEDIAN = 3;
/** So many times the usual share of its height is allowed to a sharp star's own pixel, which stands twice its neighbours' height above them. */
export const SHARP_STAR_TIMES = 4;
/** For so many pixels along a row, samples near the last median are kept without a new one. It spares sorting in a nebula. */
export const MEDIAN_LASTS = 16;
