import { memoryFrame } from '@testing/frames';
import { combineLightsInMemory } from '@testing/light-cases';

import { meanOf } from '@/imaging/basics/statistics';
import { clippedMean } from '@/imaging/combine/methods/sigma-clip';
import { createRandom } from '@/imaging/simulation/random';

import { combine } from '../steps/combine';

const [WIDTH, HEIGHT, SKY, NOISE] = [160, 120, 1000, 20];

/** `light(x, y, k)` is what light k adds to the sky at the reference's (x, y), and `sensor` at its own. */
const stack = async (
  moves,
  {
    light = () => 0,
    sensor = () => 0,
    pattern = null,
    noise = () => NOISE,
    sky = () => [0],
    ...request
  },
) => {
  const { normal } = createRandom(moves.length);
  const lights = [];
  for (const [k, [dx, dy]] of moves.entries()) {
    const values = Array.from({ length: WIDTH * HEIGHT }, (_, i) => {
      const [x, y] = [i % WIDTH, Math.floor(i / WIDTH)];
      return Math.round(
        SKY + light(x - dx, y - dy, k) + sensor(x, y) + noise(k) * normal(),
      );
    });
    const frame = await memoryFrame(
      { width: WIDTH, height: HEIGHT, pattern },
      values,
    );
    lights.push({
      frame,
      placement: { dx, dy },
      normalisation: {
        sky: Array(3).fill(sky(k)),
        noise: Array(3).fill(noise(k)),
        weight: noise(k) ** -2,
      },
    });
  }
  const { planes } = await combineLightsInMemory({ lights, ...request });
  return planes.map((plane) => [...plane].map((value) => value - SKY));
};
const still = (count) => Array(count).fill([0, 0]);
const dithered = (count) =>
  Array.from({ length: count }, (_, k) => [
    (k * 3) % 7,
    (k * k + (k >> 1)) % 5,
  ]);
const rowOf = (plane, y) => plane.slice(y * WIDTH + 10, (y + 1) * WIDTH - 10);
const spread = (values) =>
  Math.sqrt(meanOf(values.map((value) => value ** 2)) - meanOf(values) ** 2);

test('where MAD clipping rejects nothing, a pixel stack is clipped as the definition clips it', () => {
  const { between, normal, uniform } = createRandom(3);
  for (let round = 0; round < 3000; round++) {
    const count = Math.ceil(between(1, 15) ** 2);
    const kappa = between(1.5, 4);
    const samples = Float32Array.from(
      { length: count },
      () => 30000 + 5 * normal() * (uniform() < 0.1 ? 8 : 1),
    );
    const out = { sums: new Float64Array(1), totals: new Float64Array(1) };
    const stacks = {
      samples,
      ends: Float64Array.of(count),
      alikeEnds: Float64Array.of(count),
      spare: new Float64Array(count),
    };
    combine(
      stacks,
      0,
      1,
      { method: 'sigma', kappa, heaviest: 1, sky: { level: 0, noise: 1e9 } },
      out,
      0,
    );
    expect(out.sums[0] / out.totals[0]).toBeCloseTo(
      clippedMean(Float64Array.from(samples), count, kappa),
      6,
    );
  }
});

test.each([5, 8, 14, 60])(
  'a trail that a quarter of %d lights share is gone',
  async (count) => {
    const light = (_, y, k) => (y === 50 && k % 4 === 1 ? 900 : 0);
    const [plane] = await stack(dithered(count), { light });
    expect(Math.abs(meanOf(rowOf(plane, 50)))).toBeLessThan(3);
  },
);

test.each([null, 'RGGB'])(
  'hot pixels that drift slowly leave no specks (%s)',
  async (pattern) => {
    const drift = Array.from({ length: 16 }, (_, k) => [k >> 1, k >> 2]);
    const sensor = (x, y) => (x % 23 === 22 && y % 19 === 18 ? 2000 : 0);
    const planes = await stack(drift, { sensor, pattern });
    const inner = planes.flatMap((plane) =>
      plane.filter(
        (_, i) => i % WIDTH < WIDTH - 10 && i < WIDTH * (HEIGHT - 5),
      ),
    );
    expect(inner.filter((value) => value > 3 * NOISE)).toEqual([]);
  },
);

describe.each(['sigma', 'median'])(
  'by %s, a mosaic’s trail is gone',
  (method) => {
    test.each([
      ['from 3 dithered lights', dithered(3)],
      ['from 20 dithered lights', dithered(20)],
      [
        'from the only light that has moved by an odd pixel',
        [[0, 0], [1, 1], ...still(10)],
      ],
    ])('%s', async (_, moves) => {
      const light = (_, y, k) => (k === 1 && Math.abs(y - 50) < 2 ? 900 : 0);
      for (const plane of await stack(moves, {
        light,
        method,
        pattern: 'RGGB',
      }))
        expect(Math.max(...rowOf(plane, 50))).toBeLessThan(3 * NOISE);
    });
  },
);

test.each([3, 6, 20])(
  'a sharp star in %d mosaics keeps the peak that their mean gives it',
  async (count) => {
    const light = (x, y) =>
      20000 * Math.exp(-((x - 80) ** 2 + (y - 60) ** 2) / 2);
    const peaks = async (method) =>
      (await stack(dithered(count), { light, method, pattern: 'RGGB' })).map(
        (plane) => plane[60 * WIDTH + 80],
      );
    const plain = await peaks('mean');
    (await peaks('sigma')).forEach((peak, colour) =>
      expect(peak / plain[colour]).toBeCloseTo(1, 1),
    );
  },
);

test.each([
  ['as bright as a nebula earlier in its row', (x) => (x < 30 ? 900 : 0)],
  ['across a nebula', () => 150],
])('a mosaic’s trail %s is gone', async (_, nebula) => {
  const light = (x, y, k) =>
    (Math.abs(y - 50) < 8 ? nebula(x) : 0) +
    (k === 1 && x > 80 && Math.abs(y - 50) < 2 ? 900 : 0);
  for (const plane of await stack(dithered(4), { light, pattern: 'RGGB' }))
    expect(Math.max(...rowOf(plane, 50).slice(80))).toBeLessThan(
      nebula(90) + 3 * NOISE,
    );
});

test('a mosaic’s trail goes the same way across the edges of tiles', async () => {
  const light = (x, y, k) => (k === 1 && Math.abs(x - y) < 2 ? 5000 : 0);
  const inTiles = (tileSide) =>
    stack(dithered(4), { light, pattern: 'GRBG', tileSide });
  expect(await inTiles(7)).toEqual(await inTiles(200));
});

test('a mosaic’s trail is gone from lights whose skies slope, each its own way', async () => {
  const across = (x) => (2 * x - WIDTH + 1) / Math.hypot(WIDTH, HEIGHT);
  const planes = await stack(dithered(4), {
    pattern: 'RGGB',
    light: (x, y, k) =>
      k * (500 + 300 * across(x)) + (k === 1 && Math.abs(y - 50) < 2 ? 900 : 0),
    sky: (k) => [-500 * k, -300 * k, 0, 0, 0, 0],
  });
  for (const plane of planes)
    expect(Math.max(...rowOf(plane, 50).map(Math.abs))).toBeLessThan(3 * NOISE);
});

test('a sharp star that falls anywhere in its pixel keeps its flux', async () => {
  const { between } = createRandom(8);
  const moves = Array.from({ length: 16 }, () => [
    between(-3, 3),
    between(-3, 3),
  ]);
  const light = (x, y) =>
    20000 * Math.exp(-(((x % 20) - 10) ** 2 + ((y % 20) - 10) ** 2) / 2);
  const flux = async (method) =>
    meanOf((await stack(moves, { light, method }))[0]);
  expect((await flux('sigma')) / (await flux('mean'))).toBeGreaterThan(0.97);
});

describe.each([null, 'RGGB'])(
  'among lights of unlike noise (%s)',
  (pattern) => {
    test.each([
      [10, 6, 4],
      [3, 13, 5],
      [1, 2, 10],
    ])(
      '%d quiet ones and %d with %d times their noise are clipped to nearly the noise of their mean',
      async (quiet, noisy, times) => {
        const request = {
          pattern,
          noise: (k) => (k < quiet ? 1 : times) * NOISE,
        };
        const moves = dithered(quiet + noisy);
        const [clipped] = await stack(moves, request);
        const [mean] = await stack(moves, { ...request, method: 'mean' });
        expect(spread(clipped) / spread(mean)).toBeLessThan(1.08);
      },
    );

    test.each([
      [10, 6, 5, 8],
      [5, 1, 20, 25],
    ])(
      'a trail in one of %d quiet ones is gone, though it is within the noise of %d others',
      async (quiet, noisy, times, sigmas) => {
        const planes = await stack(still(quiet + noisy), {
          pattern,
          noise: (k) => (k < quiet ? 1 : times) * NOISE,
          light: (_, y, k) =>
            k === 1 && Math.abs(y - 50) < 2 ? sigmas * NOISE : 0,
        });
        for (const plane of planes)
          expect(Math.abs(meanOf(rowOf(plane, 50)))).toBeLessThan(3);
      },
    );
  },
);
