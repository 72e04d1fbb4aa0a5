// Small cases for the limits that whole lights do not test. Frames have no noise, and are searched as if σ were 1.
import { memoryFits } from '@testing/frames';

import { withFrame } from '@/fits/frame';
import { transformOf, UNMOVED } from '@/imaging/basics/placement';
import { atOnce } from '@/imaging/basics/steps';
import { createJob } from '@/imaging/job';
import { createRandom } from '@/imaging/simulation/random';

import { searchStars } from '../find-stars';
import { carry } from '../fit-stars';
import { matchStars } from '../match-stars';
import { starFigures } from '../measure-light';
import { matchPattern } from '../pattern-match';
import { packPattern } from '../star-pattern';
import { transparencies } from '../transparency';

const times = (count, make) => Array.from({ length: count }, (_, n) => make(n));

/** The sources lie around the frame's centre, and add up. */
const search = async (sources, { side = 200, channels = 1 } = {}) => {
  const values = times(channels * side * side, (i) => {
    const [x, y] = [i, Math.floor(i / side)].map((n) => (n % side) - side / 2);
    return sources.reduce((sum, source) => sum + source(x, y), 0);
  });
  const shape = { width: side, height: side, channels };
  const { stars } = await withFrame(
    memoryFits(shape, values, { bitpix: -32 }),
    (frame) => searchStars(frame, 'quick', 1, createJob()),
  );
  return stars;
};
const star =
  (peak, across = 1.5, down = across) =>
  (x, y) =>
    peak * Math.exp(-((x / across) ** 2 + (y / down) ** 2) / 2);
const box =
  (level, across, down = across) =>
  (x, y) =>
    Math.abs(x) <= across && Math.abs(y) <= down ? level : 0;
const at = (dx, dy, source) => (x, y) => source(x - dx, y - dy);
const ring = (radius) => (x, y) =>
  Math.abs(Math.hypot(x, y) - radius) < 1 ? 1.9 : 0;
const clipped = (x, y) => Math.min(500, star(50000, 3)(x, y));
const cross = [box(5, 1, 0), box(5, 0, 1), box(10, 0)];

test.each([
  ['a peak of 7σ', 0, [star(7)]],
  ['a peak of 9σ', 1, [star(9)]],
  ['a peak of 15σ in noisy nebula', 0, [star(15), (x) => 2 * (x & 2)]],
  ['a sharp star', 1, [star(100, 0.55)]],
  ['a very wide star', 1, [star(1000, 16)]],
  ['a hot pixel that bleeds 3%', 0, [box(500, 0), box(15, 1)]],
  ['a cross of five pixels', 1, cross],
  ['that cross in an RGB light', 0, cross, { channels: 3 }],
  ['a hard-edged clump', 0, [box(50, 1)]],
  ['that clump with a weak member', 0, [box(50, 1), at(2, 0, box(14, 0))]],
  [
    'a clump with one soft side',
    0,
    [box(200, 1), at(2, 0, box(20, 0, 2)), box(1, 2)],
  ],
  ['a glow 120 px long', 0, [star(100, 40, 5)]],
  ['a short satellite trail', 0, [star(100, 18, 0.8)]],
])('%s gives %d stars', async (_, count, sources, options = {}) =>
  expect(await search(sources, options)).toHaveLength(count),
);

test('a zone gives its 8 brightest, and a wide star outranks sharper peaks', async () => {
  const sharp = times(11, (n) =>
    at(16 + 22 * (n % 4), 16 + 22 * (n >> 2), star(100, 1)),
  );
  const stars = await search([...sharp, at(82, 82, star(80, 3))], {
    side: 400,
  });
  expect([stars.length, Math.round(stars[0].x)]).toEqual([8, 282]);
});

test('a clipped star is stood in for by its nearest clear neighbour, and a wide one is not clipped', async () => {
  const [{ profile }] = await search([
    at(8, 8, clipped),
    at(30, 8, star(15)),
    at(40, 40, star(60)),
  ]);
  expect(profile.x).toBeCloseTo(140);
  expect(await search([star(100, 8)])).toMatchObject([{ clipped: false }]);
});

test.each([
  ['flux', 'a glow 7 px from a sharp star', star(60, 1), ring(7.5)],
  [
    'flux',
    'a glow 17 px from a wide one',
    star(60, 5),
    at(16, 0, box(1.9, 0, 2)),
  ],
  [
    'elongation',
    'a 2% glow beside a bright one',
    star(1000, 2),
    at(6, 0, box(15, 0, 1)),
  ],
  [
    'elongation',
    'noise beside a faint one',
    star(12, 2),
    at(6, 0, box(1.5, 0, 1)),
  ],
])('the %s is unmoved by %s', async (figure, _, source, other) => {
  const [alone] = await search([source]);
  const [beside] = await search([source, other]);
  expect(beside.profile[figure] / alone.profile[figure]).toBeCloseTo(1, 3);
});

const RAYS = [0.7, 0.8, 0.9, 1, 1.1, 1.2].map((hfr) => ({
  hfr,
  elongation: 2,
}));
const rays = (change) => RAYS.map((ray) => ({ ...ray, ...change(ray) }));

test.each([
  [
    'faint stars',
    [...times(5, () => ({})), ...times(9, () => ({ level: 20, hfr: 3 }))],
    { hfr: 2 },
  ],
  [
    'stars past the 50th',
    times(120, (n) => ({ hfr: n < 50 ? 2 : 3 })),
    { hfr: 2 },
  ],
  [
    'a few cosmic rays',
    times(12, (n) => ({ hfr: n < 4 ? 0.8 : 2 })),
    { hfr: 2 },
  ],
  ['thin, long, unlike sources', RAYS, { count: 0 }],
  ['over 50 of them', times(9, () => RAYS).flat(), { count: 54 }],
  ['wider ones', rays(({ hfr }) => ({ hfr: 2 * hfr })), { count: 6 }],
  ['like ones', rays(({ hfr }) => ({ hfr: 1 + hfr / 9 })), { count: 6 }],
  ['round ones', rays(() => ({ elongation: 1.1 })), { count: 6 }],
])('the figures with %s', (_, profiles, figures) => {
  const stars = profiles.map((each, n) => ({
    area: 4,
    profile: { level: 100, flux: 1000 - n, hfr: 2, elongation: 1, ...each },
  }));
  expect(starFigures(stars, stars.length, 1)).toMatchObject(figures);
});

const SIZE = { width: 4000, height: 3000 };
const field = (seed, count, { from = 100, span = 2800, ...shape } = {}) => {
  const { between } = createRandom(seed);
  return times(count, (n) => ({
    x: from + between(0, span),
    y: 100 + between(0, span),
    ...{ flux: 1000 - n, area: 6, wing: 0.1, ...shape },
  }));
};
const moved = (stars, placement, error = 0) => {
  const transform = transformOf({ ...UNMOVED, ...placement }, SIZE);
  const { normal } = createRandom(1);
  return stars.map((each) => {
    const { x, y } = carry(transform, each);
    return { ...each, x: x + error * normal(), y: y + error * normal() };
  });
};
const SPARSE = [
  [300, 300],
  [3500, 500],
  [2100, 1400],
  [500, 2600],
  [3700, 2700],
  [1500, 400],
].map(([x, y], n) => ({ ...field(n, 1)[0], x, y }));
const CLUSTER = field(1, 8, { span: 150 });
const CLUMPS = field(2, 20);
const HARD = field(3, 30, { wing: 0 });

// Each row is what stays on the sensor, the stars that move, their move and its error, and what is found.
test.each([
  ['a scale of 1.012', [], SPARSE, { dx: 9, scale: 1.012 }, 0, { dx: 9 }],
  ['a scale of 1.03', [], SPARSE, { dx: 9, scale: 1.03 }, 0, null],
  ['an overlap of a sixth', [], CLUSTER, { dx: 3350 }, 0, null],
  ['a turn of 0.4 px', [], SPARSE, { dx: 9, angle: 0.009 }, 0, { angle: 0 }],
  ['a turn within its error', [], CLUSTER, { dx: 9 }, 0.2, { angle: 0 }],
  [
    'a turn that one cluster tells',
    [],
    CLUSTER,
    { angle: 2, dx: 90 },
    0.4,
    null,
  ],
  ['a nudge among clumps', CLUMPS, SPARSE, { dx: 1.4 }, 0, { dx: 1.4 }],
  [
    'one clump among four stars',
    [SPARSE[5]],
    SPARSE.slice(0, 4),
    { dx: 1.9 },
    0,
    null,
  ],
  ['three stars among clumps', CLUMPS, SPARSE.slice(0, 3), { dx: 9 }, 0, null],
  ['hard edges alone', HARD, [], {}, 0, null],
  [
    'four wings and two hard edges',
    [...HARD.slice(0, 2), ...field(4, 4)],
    [],
    {},
    0,
    null,
  ],
  [
    'seven slight wings among hard edges',
    [...HARD, ...field(4, 7, { flux: 5000, wing: 0.04 })],
    [],
    {},
    0,
    null,
  ],
  [
    'seven clear wings among them',
    [...HARD, ...field(4, 7, { flux: 5000, wing: 0.06 })],
    [],
    {},
    0,
    { dx: 0 },
  ],
  [
    'sharp, bright stars among them',
    [...HARD, ...field(4, 8, { flux: 5000, wing: 0.04 })],
    [],
    {},
    0,
    { dx: 0 },
  ],
  [
    'faint, plain stars among them',
    [...HARD, ...field(4, 5, { flux: 5, wing: 0.15 })],
    [],
    {},
    0,
    { dx: 0 },
  ],
])('matching %s', (_, still, stars, placement, error, expected) => {
  const after = [...still, ...moved(stars, placement, error)];
  const match = atOnce(matchStars([...still, ...stars], after, SIZE));
  if (!expected) return expect(match).toBeNull();
  for (const key in expected)
    expect(match.placement[key]).toBeCloseTo(expected[key], 4);
});

test.each([
  ['refocused', SPARSE, moved(SPARSE, { scale: 1.004 }), true],
  ['behind ten other stars', SPARSE, [...field(5, 10), ...SPARSE], true],
  [
    'sharing 5 stars of 32',
    field(6, 32),
    [...field(6, 5), ...field(7, 27)],
    false,
  ],
])('a field that is %s', (_, first, second, isKnown) => {
  const [anchor, light] = [first, second].map((stars) => ({
    pattern: packPattern(stars, SIZE),
  }));
  expect(matchPattern(anchor, light, SIZE) !== null).toBe(isKnown);
});

test.each([
  [3, 0, 0.1],
  [2, 0, 1],
  [3, 1, null],
])(
  '%d of 7 stars missing, where others miss %d, give a transparency of %s',
  (own, usual, share) => {
    const lights = [own, usual, usual, usual, usual].map((missing, k) => ({
      info: {},
      match: { fluxes: times(7, (n) => ((n + k) % 7 < missing ? -10 : 100)) },
    }));
    expect(transparencies(lights)[0]).toBe(share);
  },
);
