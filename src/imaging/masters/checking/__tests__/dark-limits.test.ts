import { times } from '@testing/calibration-sets';
import { testLimit } from '@testing/limit';
import { inOneTile, profileOf, withOddOne } from '@testing/profiles';

import { createJob } from '@/imaging/job';
import { createRandom } from '@/imaging/simulation/random';

import { bandsCheck, isStriped } from '../banding';
import { exposedCheck, jumpCheck, leakCheck, litCheck } from '../dark-checks';
import { jumpsOf } from '../groups';
import { currentsOf, findSpots } from '../spots';
import { areStars, prepareStarCheck, showsStars } from '../stray-stars';
import { measurePlane } from '../tiles';

jest.mock('@/imaging/stars/find-stars', () => ({
  findStars: async ({ info }) => info.stars ?? [],
}));

const faults = (check, odd, usual?) => check(withOddOne(odd, usual))[4];
const hot = (height, count = 3) => Array(count).fill(height);

describe('samples', () => {
  const isClipped = (step, heightOf) => {
    const { normal } = createRandom(1);
    const values = Float32Array.from({ length: 384 * 256 }, (_, i) =>
      i % 384 < 32 ? step * +(i >= 16 * 384) : normal(),
    );
    const before = measurePlane(values, 384);
    values[2] = step + heightOf(before.noise);
    return (
      measurePlane(values, 384).cells[0] - before.cells[0] < values[2] / 512
    );
  };
  testLimit('σ clip a pixel', 3.4, 3.2, (n) =>
    isClipped(0, (noise) => n * noise),
  );
  testLimit('quartile ranges do', 2.6, 2.4, (n) =>
    isClipped(100, () => 100 * n),
  );

  /** One spot on a skirt, and a hot pixel of 100σ. */
  const spotsOf = (height, width = 1, skirt = 5) => {
    const values = new Float32Array(200)
      .fill(skirt, 20, 20 + width)
      .fill(skirt, 120, 120 + width);
    [values[20], values[60]] = [height, 100];
    return findSpots(values, 100, { cells: [0, 0], peaks: [20, 60] }, 1);
  };
  testLimit('σ make a hot pixel', 8.1, 7.9, (n) => spotsOf(n).hot.size);
  testLimit('it is not clipped', 94, 96, (n) => spotsOf(n).hot.size);
  testLimit('pixels make a spot wide', 4, 3, (n) => spotsOf(20, n).wide);
  testLimit('σ make its skirt', 3.1, 2.9, (n) => spotsOf(20, 4, n).wide);
  testLimit(
    'a gap is a jump',
    5.1,
    4.9,
    (gap) => jumpsOf([0, 1, 2, 3, 3 + gap], () => 0)[4],
  );
});

describe('warmth', () => {
  const currentOf = (odd, usual) =>
    faults((set) => currentsOf(set, set), odd, usual);
  const excuses = (height) =>
    !faults(jumpCheck, { level: 1100, hot: hot(height) }, { hot: hot(100) });

  testLimit('hot pixels tell it', 3, 2, (n) =>
    currentOf({}, { hot: hot(100, n) }),
  );
  testLimit(
    'degrees double the current',
    6.1,
    5.9,
    (ccdTempC) => currentOf({ ccdTempC }, { ccdTempC: 0 }) > 2,
  );
  testLimit('a step is warming', 107, 105, excuses);
  testLimit('it still is', 144, 146, excuses);
  testLimit('hot pixels make a dark', 11, 10, (n) =>
    faults(exposedCheck, { hot: hot(1, n) }),
  );
  testLimit('they do beside ten', 41, 40, (n) =>
    faults(exposedCheck, { hot: hot(1, n) }, { hot: hot(1, 10) }),
  );
});

describe('level and noise', () => {
  testLimit('a level jumps', 1011, 1009, (level) =>
    faults(jumpCheck, { level }),
  );
  testLimit('noise does', 11.1, 10.9, (noise) => faults(jumpCheck, { noise }));
  testLimit('noise shows light', 10.45, 10.35, (noise) =>
    faults(litCheck, { level: 1020, noise }, { ccdTempC: 0 }),
  );
  testLimit('it does with no temperature', 21, 19, (noise) =>
    faults(litCheck, { level: 2000, noise }),
  );
  testLimit('and so does a level', 1101, 1099, (level) =>
    faults(litCheck, { level, noise: 30 }),
  );
});

describe('leaks', () => {
  testLimit('counts are one', 8.1, 7.9, (n) =>
    faults(leakCheck, { tile: inOneTile(n) }),
  );
  testLimit(
    'they are in a set that jitters',
    15.1,
    14.9,
    (counts) =>
      leakCheck([
        ...times(8, (n) => profileOf({ tile: inOneTile(10, n) })),
        profileOf({ tile: inOneTile(counts) }),
      ])[8],
  );
  // Light in one tile adds 1 count to the mean.
  testLimit(
    'clean darks stay the standard above an offset',
    1004.9,
    1005.1,
    (level) =>
      leakCheck(
        times(6, (n) => profileOf(n < 3 ? { level } : { tile: inOneTile(96) })),
      )[5],
  );

  const glow = { tile: inOneTile(10_000), hot: hot(100) };
  testLimit('glow has changed too far', 13_300, 13_200, (n) =>
    faults(leakCheck, { tile: inOneTile(n) }, glow),
  );
  testLimit('it has for a tenth more current', 14_800, 14_700, (n) =>
    faults(leakCheck, { tile: inOneTile(n), hot: hot(110) }, glow),
  );
  const twoGlows = (shift) => ({
    tile: (n) =>
      inOneTile(10_000 + shift)(n) + inOneTile(10_000 - shift, 54)(n),
  });
  testLimit('glow has changed its shape', 270, 250, (n) =>
    faults(leakCheck, twoGlows(n), twoGlows(0)),
  );
});

describe('bands', () => {
  testLimit('rows ripple', 3.1, 2.9, (by) =>
    faults(bandsCheck, { row: (n) => (n & 1 ? by : -by) }),
  );
  testLimit('a power is no smooth curve', 5, 4, (power) =>
    faults(bandsCheck, { row: (n) => 500 * (n / 32 - 1) ** power }),
  );
  testLimit('stripes outweigh chequers', 0.6, 0.64, (by) =>
    isStriped(
      times(96, (n) => (-1) ** Math.floor(n / 12) * (1 + (n & 1 ? by : -by))),
    ),
  );
});

describe('stars', () => {
  const spots = (count, hfr = 2, elongation = 1) =>
    Array(count).fill({ hfr, elongation });
  const stars = (flux) =>
    spots(5).map((profile) => ({ flux, level: 1, profile }));

  testLimit('spots are enough', 5, 4, (n) => areStars(spots(n)));
  testLimit('a radius is', 1, 0.95, (hfr) => areStars(spots(5, hfr)));
  testLimit('radii are alike', 2.45, 2.55, (hfr) =>
    areStars([...spots(3), ...spots(3, hfr)]),
  );
  testLimit('shapes are', 1.1, 1.12, (long) =>
    areStars([...spots(3), ...spots(3, 2, long)]),
  );
  testLimit('five outweigh others', 6, 7, (n) =>
    areStars([...spots(5), ...spots(n, 0.5)]),
  );
  testLimit('flux is a star’s', 4, 3.9, (flux) =>
    showsStars(profileOf({ stars: stars(flux) }).frame, createJob()),
  );
  testLimit('the likeliest are searched', 2, 3, async (rank) => {
    const set = times(4, (n) =>
      profileOf({ wide: 9 - n, stars: n + 1 === rank ? stars(9) : [] }),
    );
    return (await prepareStarCheck(set, createJob()))(set).some(Boolean);
  });
});
