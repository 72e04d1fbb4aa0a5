/** What a method may know beyond a pixel's samples. */
export interface PixelRule {
  kappa: number;
  /** One frame's median and noise. */
  sky: { level: number; noise: number } | null;
}

/**
 * Makes one value of the first `count` of `values`, and NaN of none. It may
 * reorder them. None is missing.
 */
export type Definition = (
  values: Float64Array,
  count: number,
  rule: PixelRule,
) => number;
