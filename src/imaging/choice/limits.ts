// Where no source is named, a value was chosen by judgement, on simulated frames.

/** How many masters of a type the pixels are asked about, for one group of lights. */
export const CHECKED = {
  flats: 3, // The nearest in date are always compared: dust can move between dusk and dawn.
  most: 6, // The search goes on so far while none agrees.
};

/** A dark's strength in a light: 1 is a perfect fit. */
export const DARK_CHOICE = {
  agrees: 0.15, // To either side of 1. About 1.3 °C.
  foreign: 0.02, // Under this, the hot pixels are not this camera's.
  mostScaled: 4, // Scaling a dark up scales its noise, so beyond this the bias does better.
  leastUnscaled: 0.5, // Under this, a dark taken off whole adds more current than it removes.
  doublingC: 6, // °C in which dark current doubles, to order the darks that are yet to be checked.
};

/** How a flat is held against a light. */
export const FLAT_CHECK = {
  leastCells: 8, // To a side. A smaller frame tells nothing.
  reach: 4, // Cells to either side, whose mean a cell is compared with.
  clipSigmas: 4, // σ of the cells. A brighter one is a star or the target, and none counts for more.
  doubtCells: 60, // Over the number of cells, the share by which two roughnesses have to differ: about 4σ.
  leastDoubt: 0.02, // That share on any frame, since a real sky is not white noise.
  bow: 0.03, // Share of the sky by which two bows have to differ.
  shadow: 0.005, // Depth at which a dip in the flat is dust, if it is also `clipSigmas` deep.
  strayCells: 3, // Of those, that have to be under half as deep in the light. One or two may hold a star.
  mostStray: 0.1, // Their share of the flat's dust, by depth squared.
};
