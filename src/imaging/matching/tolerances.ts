export const WARMTH_TOLERANCE_C = 2;
export const EXPOSURE_TOLERANCE = 0.1;

export const sameExposure = (seconds: number, reference: number): boolean =>
  Math.abs(seconds - reference) <= (EXPOSURE_TOLERANCE + 1e-9) * reference;
