// The limits for cosmic rays, doubled stars, lost focus and the reference.
import { drawnFrame } from '@testing/frames';
import { testLimit } from '@testing/limit';
import { lightFile } from '@testing/star-frames';

import { makeCard } from '@/fits/cards';
import { inspectFrame, withFrame } from '@/fits/frame';
import { describeFrame } from '@/fits/frame-info';
import { createJob } from '@/imaging/job';
import { createRandom } from '@/imaging/simulation/random';
import { chooseLights } from '@/imaging/stack/choose-lights';

import { findRays } from '../defects';
import { findFaintStars } from '../faint-stars';
import { searchStars } from '../find-stars';
import { judgeLights } from '../judge-lights';
import { jumpOf } from '../jump';
import { starFigures } from '../measure-light';
import { matchPattern } from '../pattern-match';
import { packPattern } from '../star-pattern';
import { transparencies } from '../transparency';

const times = (count, make) => Array.from({ length: count }, (_, n) => make(n));
const SIZE = { width: 4000, height: 3000, channels: 1 };
const field = (seed, count) => {
  const { between } = createRandom(seed);
  return times(count, (n) => ({
    x: between(400, 3600),
    y: between(100, 2900),
    area: 12,
    profile: { flux: 1000 / (n + 1) },
  }));
};
const shifted = (stars, dx) =>
  stars.map((star) => ({ ...star, x: star.x + dx }));

describe('narrow sources are cosmic rays', () => {
  const source = (width, flux, profile) => ({
    xx: width ** 2,
    yy: width ** 2,
    xy: 0,
    flux,
    profile,
  });
  const areRays = ({
    leaders = [4, 4, 4, 4],
    width = 0.6,
    count = 20,
    hfr = 1,
    spread = 0.3,
    elongation = 1.21,
  }) =>
    findRays([
      ...leaders.map((each, n) => source(each, 1000 - n, null)),
      ...times(count, (n) =>
        source(width, 10, {
          hfr: hfr * (1 + spread * ((n % 2) - 0.5)),
          elongation,
        }),
      ),
    ]).size === count;
  testLimit('by their width', 1.9, 2.1, (width) => areRays({ width }));
  testLimit('by their radius', 1.6, 1.7, (hfr) => areRays({ hfr }));
  testLimit('by their count', 50, 52, (count) => areRays({ count }));
  testLimit('by their spread', 0.06, 0.04, (spread) => areRays({ spread }));
  testLimit('by their shape', 1.06, 1.04, (elongation) =>
    areRays({ elongation }),
  );
  testLimit('beside so many wide stars', 3, 2, (count) =>
    areRays({ leaders: times(count, () => 4) }),
  );
  testLimit('behind so many galaxies', 1, 2, (count) =>
    areRays({ leaders: [...times(count, () => 9), 4, 4, 4] }),
  );
  testLimit('beside a third star this wide', 3.1, 2.9, (width) =>
    areRays({ leaders: [9, 4, 4, width] }),
  );
});

testLimit('sources whose shapes spread give a radius', 0.4, 0.5, (spread) => {
  const stars = times(20, (n) => ({
    profile: {
      level: 100,
      flux: 1,
      hfr: 2,
      elongation: 2 + spread * (n % 2 ? 1 : -1),
    },
  }));
  return starFigures(stars, stars.length, 1).hfr;
});

testLimit(
  'a peak has a wing if its weaker side has so many σ',
  1,
  0.5,
  async (side) => {
    const around = [
      [0, 8, 0],
      [side, 25, 8],
      [0, 8, 0],
    ];
    const { stars } = await withFrame(
      await drawnFrame(200, 200, (x, y) => around[y - 99]?.[x - 99] ?? 0),
      (frame) => searchStars(frame, 'quick', 1, createJob()),
    );
    return stars[0].wing > 0;
  },
);

// The sky's noise is 18.
testLimit(
  'a wide star is found in binned pixels by its height',
  20,
  9,
  async (height) => {
    const star = { x: 242, y: 182, peak: height * (6 / 1.3) ** 2 };
    const frame = await inspectFrame(lightFile([star], { sigma: 6, seed: 1 }));
    return (await findFaintStars(frame, createJob())).length;
  },
);

test.each([0, 0.4])(
  'a bright line of slope %d gives no faint stars',
  async (slope) => {
    const line = times(360, (y) => ({ x: 202 + slope * y, y, peak: 50 }));
    const frame = await inspectFrame(lightFile(line, { sigma: 2, seed: 1 }));
    expect(await findFaintStars(frame, createJob())).toHaveLength(0);
  },
);

describe('stars are doubled', () => {
  const jumpWith = ({ count = 60, twins = count, from = 0, dx = 15 }) => {
    const stars = field(1, count);
    return jumpOf([...stars, ...shifted(stars.slice(from, from + twins), dx)]);
  };
  testLimit('with so many twins', 8, 7, (twins) => jumpWith({ twins }));
  testLimit('from this star on', 12, 13, (from) => jumpWith({ from }));
  testLimit('among five stars', 3, 2, (twins) => jumpWith({ count: 5, twins }));
  testLimit('this close', 4.5, 3.5, (dx) => jumpWith({ dx }));
  testLimit('this far apart', 39, 41, (dx) => jumpWith({ dx }));
});

const lightOf = ({ stars = field(1, 30), day = 1, ...own } = {}) => ({
  info: describeFrame(
    [makeCard('DATE-OBS', `2026-10-0${day}T22:00:00`)],
    SIZE,
    16,
  ),
  figures: {
    ...{ count: 100, hfr: 2, elongation: 1, jump: 0, sky: 500, noise: 10 },
    pattern: packPattern(stars, SIZE),
    ...own,
  },
});
/** The verdict on five like lights that follow three others. */
const kindOf = (own, first = {}) =>
  judgeLights(times(8, (n) => lightOf(n < 3 ? first : own)))[7].kind;

for (const day of [1, 2])
  testLimit(
    `most lights are soft, on day ${day}`,
    4.1,
    3.9,
    (hfr) => kindOf({ hfr, day }) === 'soft',
  );

test('another field sets no radius, and twins in every light are no jump', () => {
  expect(kindOf({ hfr: 5, day: 2, stars: field(2, 30) })).toBe('good');
  expect(kindOf({ jump: 15 }, { jump: 15 })).toBe('good');
  expect(kindOf({ jump: 15 })).toBe('trailed');
});

testLimit('a first light this far off is the reference', 180, 220, (dx) => {
  const first = lightOf({ stars: shifted(field(1, 30), dx) });
  return chooseLights([first, ...times(4, () => lightOf())]).usable[0] === 0;
});

describe('a light is clouded', () => {
  const isClouded = (fluxes) =>
    transparencies(
      times(4, (n) => ({
        info: {},
        match: { fluxes: n ? fluxes.map(() => 100) : fluxes },
      })),
    )[0] < 1;
  testLimit('with so many of 6 stars dim', 3, 2, (dim) =>
    isClouded(times(6, (n) => (n < dim ? 30 : 100))),
  );
  testLimit(
    'with 3 stars gone, and so many that may be elsewhere',
    3,
    4,
    (unsure) =>
      isClouded([
        100,
        100,
        100,
        100,
        100,
        -10,
        -10,
        -10,
        ...times(unsure, () => -100),
      ]),
  );
});

testLimit('a star this far from its place has not faded', 230, 270, (dx) => {
  const [first, ...rest] = field(1, 12);
  const [anchor, light] = [[first], shifted([first], dx)].map(
    (stars) =>
      lightOf({
        stars: [
          ...stars,
          ...rest,
          { ...first, y: first.y + 20, profile: { flux: 1 } },
        ],
      }).figures,
  );
  return matchPattern(anchor, light, SIZE).fluxes[0] < -900;
});
