// σ is one pixel's noise in the light. Each value is a choice, made for the reason given and tested on simulated lights.

/** Lights that differ by less are alike, and get the specification's formulas exactly. */
export const ALIKE = {
  scale: 0.1, // Share of the reference's flux. Seeing alone moves a measured flux by a few percent.
  sky: 0.3, // σ from side to side.
  offset: 0.1, // σ, if the cells' scatter could give as much by chance.
  noise: 0.15, // Share of the usual noise. Equal weights then cost under 4% in depth.
};

/** Pixels between a star and its match: a corner's smear under Translation and the fit's error, but under half the least separation. */
export const SAME_STAR = 4;
/** Noise is measured to 1–2%, so lights within this share of the least are as good a standard. */
export const AS_QUIET = 0.05;
/** Fewer differences of neighbours tell a light's noise to worse than 5%, which is too rough to weigh by. */
export const FEWEST_GAPS = 256;

export const SKY_FIT = {
  fewestCells: 18, // Three for each of the quadratic's terms.
  sureSigmas: 3, // Times the shape or offset that the cells' scatter would give by chance.
  halfWeightAt: 2.4, // Times that scatter: Cauchy's weight, at 95% efficiency.
  leastScatter: 0.1, // σ. A cell that lies nearer is no outlier, however well the others fit.
};

/** A roof or a tree changes the sky in some cells, and dims their stars. */
export const BLOCKED = {
  sigmas: 1, // σ from the clear sky, for a cell to be looked at.
  flux: 0.5, // A dim star has less of its clear flux. Haze and a shifted vignette take less.
  dimShare: 0.75, // Of those cells' stars.
  chance: 1e-4, // That the search has merely missed them, as it does elsewhere in that light.
  deepSigmas: 6, // σ under the clear sky in so many `cells` need no dim star, if they show no bright one.
  cells: 4,
  plateau: 0.75, // Share of the greatest depth that those cells have. A roof is evenly dark, and a vignetted corner is not.
};
