// Rejection by the median, for masters of few frames and for lights. Both values are choices.

/** No sample within so many times κσ of the median is rejected: wide, since a median of few samples is noisy itself. */
export const MEDIAN_KAPPAS = 2;
/** Nor within this share of the median's height above the sky: a star's core changes so much with the seeing. */
export const SEEING_SHARE = 0.5;
