import { memoryFrame } from '@testing/frames';
import { combineLightsInMemory } from '@testing/light-cases';

import { meanOf, median } from '@/imaging/basics/statistics';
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
    exposure = () => 10,
    ...request
  },
) => {
  const { normal } = createRandom(moves.length);
  const lights = [];
  for (const [k, [dx, dy]] of moves.entries()) {
    const values = Array.from({ length: WIDTH * HEIGHT }, (_, i) => {
      const [x, y] = [i % WIDTH, Math.floor(i / WIDTH)];
      return Math.round(
        SKY + light(x - dx, y - dy, k) + sensor(x, y) + NOISE * normal(),
      );
    });
    const frame = await memoryFrame(
      { width: WIDTH, height: HEIGHT, pattern },
      values,
      { cards: { EXPTIME: exposure(k) } },
    );
    lights.push({ frame, placement: { dx, dy } });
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
    const out = { sums: new Float64Array(1), counts: new Uint16Array(1) };
    const stacks = {
      samples,
      ends: Int32Array.of(count),
      spare: new Float64Array(count),
    };
    combine(
      stacks,
      0,
      1,
      { method: 'sigma', kappa, starShare: 0.5, sky: { level: 0, noise: 1e9 } },
      out,
      0,
    );
    expect(out.sums[0] / out.counts[0]).toBeCloseTo(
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

test('at moonrise the edges are as quiet as a mean’s', async () => {
  const [plane] = await stack(still(6), {
    light: (x, _, k) => (300 * k * x) / WIDTH,
  });
  const edge = plane.filter((_, i) => i % WIDTH === 2);
  expect(spread(edge) / (NOISE / Math.sqrt(6))).toBeLessThan(1.2);
});

test.each(['mean', 'median', 'sigma'])(
  'by %s, a fading sky leaves no band where the coverage changes',
  async (method) => {
    const moves = [0, 20, 40, 60].map((dx) => [dx, 0]);
    const [plane] = await stack(moves, {
      method,
      light: (_x, _y, k) => -150 * k,
    });
    for (const x of [50, 110, 130, 150])
      expect(
        Math.abs(median(plane.filter((_, i) => i % WIDTH === x))),
      ).toBeLessThan(8);
  },
);

test('a mosaic’s trail goes the same way across the edges of tiles', async () => {
  const light = (x, y, k) => (k === 1 && Math.abs(x - y) < 2 ? 5000 : 0);
  const inTiles = (tileSide) =>
    stack(dithered(4), { light, pattern: 'GRBG', tileSide });
  expect(await inTiles(7)).toEqual(await inTiles(200));
});

test.each([
  ['drifts', null, (k) => ({ dx: 9 * k, dy: 5 * k, angle: 0 })],
  ['turns', 'GRBG', (k) => ({ dx: 3 * k, dy: 0, angle: 25 * k })],
])(
  'a nebula that fills a field which %s is not taken for a changing sky',
  async (_, pattern, move) => {
    const { normal } = createRandom(5);
    const nebula = (x, y) => 600 * Math.exp(-((x / 70) ** 2) - (y / 25) ** 2);
    const centred = (i) => [
      (i % WIDTH) - (WIDTH - 1) / 2,
      Math.floor(i / WIDTH) - (HEIGHT - 1) / 2,
    ];
    const glow = (x, y) => SKY + nebula(x, y) + 3 * x + 2 * y;
    const lights = [];
    for (let k = 0; k < 5; k++) {
      const { dx, dy, angle } = move(k);
      const [cos, sin] = [Math.cos, Math.sin].map((of) =>
        of((angle * Math.PI) / 180),
      );
      const values = Array.from({ length: WIDTH * HEIGHT }, (_, i) => {
        const [u, v] = [centred(i)[0] - dx, centred(i)[1] - dy];
        const sky = glow(cos * u + sin * v, cos * v - sin * u) + 40 * k;
        return Math.round(sky + NOISE * normal());
      });
      const shape = { width: WIDTH, height: HEIGHT, pattern };
      lights.push({
        frame: await memoryFrame(shape, values),
        placement: move(k),
      });
    }
    const { planes } = await combineLightsInMemory({ lights });
    for (const plane of planes) {
      const errors = plane.map((value, i) => value - glow(...centred(i)));
      expect(Math.abs(median(errors))).toBeLessThan(2);
    }
  },
);

test.each([
  [null, 30],
  [null, 2],
  ['RGGB', 60],
])(
  'the stars and dark lanes in a few lights of another exposure are no outliers (%s, %d s among 10 s)',
  async (pattern, other) => {
    const blob = (x, y) => Math.exp(-(x * x + y * y) / 200);
    const exposure = (k) => (k % 3 === 1 ? other : 10);
    const request = {
      pattern,
      exposure,
      light: (x, y, k) =>
        exposure(k) *
        (50 + 300 * blob(x - 80, y - 60) - 50 * blob(x - 30, y - 60)),
    };
    const [clipped] = await stack(dithered(9), request);
    const [mean] = await stack(dithered(9), { ...request, method: 'mean' });
    expect(Math.max(...clipped) / Math.max(...mean)).toBeCloseTo(1, 2);
    const lane = 60 * WIDTH + 30;
    expect(Math.abs(clipped[lane] - mean[lane])).toBeLessThan(NOISE);
  },
);
