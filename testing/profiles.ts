import { times } from './calibration-sets';

/** A calibration frame's sample, with no noise in its means. `hot` has its hot pixels' heights. */
export const profileOf = ({
  level = 1000,
  noise = 10,
  tile = (_) => 0,
  row = (_) => 0,
  hot = [],
  wide = 0,
  tileNoise = 0,
  ...info
} = {}) => ({
  frame: {
    info: {
      width: 1000,
      height: 1000,
      channels: 1,
      bitpix: 16,
      bscale: 1,
      dateObs: null,
      ...info,
    },
    cards: [],
  },
  level,
  noise,
  peak: 60000,
  tiles: times(96, (n) => level + tile(n)),
  rows: times(64, (n) => level + row(n)),
  tileNoise,
  rowNoise: 0,
  spots: { hot: new Map(hot.entries()), wide },
});

/** Four frames that are alike, and then an odd one. */
export const withOddOne = (odd, usual = {}) => [
  ...times(4, () => profileOf(usual)),
  profileOf({ ...usual, ...odd }),
];

export const inOneTile =
  (counts, place = 41) =>
  (n) =>
    n === place ? counts : 0;
