// Unless a source is named, a value is a choice, made for the reason given.

/** From the specification. */
export const FEWEST_LIGHTS = 2;
/** Pixels that Translation may leave a corner star from its place: about a star's radius. */
export const MOST_SMEAR = 2;
/** A reference may lie this share of the frame from the middle of the lights: more than a dither. */
export const NEAR_MIDDLE = 0.05;
/** Under this share of the median exposure, a light is a test shot. As the reference it would frame a shallow, noisy rim. */
export const TEST_SHOT = 0.25;
/** So many fields are tried as the stack's. Each costs a match of every light. */
export const MOST_FIELDS_TRIED = 3;
/** An unmatched light is put down to cloud if it or the reference has so many times the other's stars. */
export const FAR_MORE_STARS = 4;
/** Of fewer stars, two good frames may well show different ones. */
export const SPARSE_STARS = 20;
/** Pixels a side. A smaller frame has too few for a mosaic cell's median to mean anything. */
export const LEAST_MOSAIC_SIDE = 64;
