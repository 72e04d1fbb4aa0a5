// Where no source is named, a value was chosen by judgement, on simulated frames.

export const NOISE = {
  clipPer90th: 2.5, // Times the 90th percentile of the differences, which is 1.64σ if Gaussian: 4.1σ.
  leastUnequal: 0.01, // Share of neighbours. Where no more differ, as in 8-bit darks, they are hot pixels.
};

/** What counts as a hot pixel, or a pit, in the figures shown. */
export const HOT_PIXEL = {
  sigmas: 8, // σ of the frame, beyond the pixels of its colour.
  localSigmas: 7, // σ of those pixels themselves, since bright nebula is noisier than the sky.
  mostSpill: 0.1, // Share of its height in the pixels beside it. A star spills more.
  spillSigmas: 1.8, // σ of the frame, allowed on top of that.
};

export const FLATNESS = {
  patch: 0.1, // Share of the frame's width and height.
  aroundCentre: 0.23, // Share of the frame, from a light's centre to the patches that pass its target.
};

/** The grid of patches in which calibrated corners are checked. */
export const PATCHES = {
  edge: 0.02, // Share of the frame left out on each side, where overscan and a shutter's shadow lie.
  trimmed: 0.2, // Share of a patch's pixels dropped at each end, which takes stars and hot pixels.
};
