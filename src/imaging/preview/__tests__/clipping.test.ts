import { fill, preview } from '@testing/preview';

const FIELD = { width: 420, height: 300 };
const PIXELS = FIELD.width * FIELD.height;
const SEEDS = [1, 2, 3];

const clipped = async (values, options?, shape = FIELD) => {
  const { low, high } = (await preview(shape, values, options)).full.clipping;
  return { low: low * values.length, high: high * values.length };
};
const count = (values, test) => values.filter(test).length;
const sky = ({ random }) => 1500 + 30 * random.normal();
const starry = (at) =>
  Math.round(
    sky(at) +
      (at.random.uniform() < 0.02 ? 60 / (at.random.uniform() + 0.001) : 0),
  );
const glare = ({ x, y }) =>
  2e5 * Math.exp(-((x - 200) ** 2 + (y - 140) ** 2) / 3000);

describe.each(SEEDS)('seed %d', (seed) => {
  test('outliers above the saturation level do not hide it', async () => {
    const values = fill(FIELD, (at) => Math.min(13583, starry(at)), seed);
    const saturated = count(values, (value) => value === 13583);
    values.set([13639, 40000, 65535], 900);
    const { high } = await clipped(values);
    expect(saturated).toBeGreaterThan(3);
    expect(high).toBeLessThanOrEqual(saturated + 5);
    values.fill(13583, 5000, 5300);
    expect(
      Math.abs((await clipped(values)).high - saturated - 303),
    ).toBeLessThan(3);
  });

  test.each([
    [
      'an uneven full well',
      16,
      1,
      ({ random }) => 52000 + 130 * random.normal(),
    ],
    [
      'a ceiling less a dark, in 0–1',
      -32,
      1 / 65535,
      ({ random }) =>
        65000 + 6 * random.normal() - (random.uniform() < 0.002 ? 900 : 0),
    ],
    ['an 8-bit ceiling', 8, 1 / 257, () => 65535],
  ])('%s counts as clipped', async (_, bitpix, unit, ceilingAt) => {
    let truth = 0;
    const values = fill(
      FIELD,
      (at) => {
        const [light, ceiling] = [sky(at) + glare(at), ceilingAt(at)];
        if (light > ceiling) truth++;
        return Math.min(light, ceiling) * unit;
      },
      seed,
    );
    const { high } = await clipped(values, { bitpix });
    expect(high / truth).toBeCloseTo(1, 1);
  });

  test.each([
    ['a starry sky', 16, starry],
    [
      'a flat',
      16,
      ({ x, random }) => 26000 - 0.1 * (x - 210) ** 2 + 160 * random.normal(),
    ],
    ['a quiet bias', 16, ({ random }) => 500 + 1.5 * random.normal()],
    ['a bias of three values', 8, ({ random }) => 12 + 0.35 * random.normal()],
    [
      '12 bits stored in 16',
      16,
      ({ random }) => 16 * Math.round(40 + 3 * random.normal()),
    ],
    [
      'a flat beside its overscan',
      16,
      ({ x, random }) =>
        x > 400 ? 500 + 5 * random.normal() : 26000 + 160 * random.normal(),
    ],
    ['a float stack', -32, ({ random }) => 0.01 + 1e-4 * random.normal()],
  ])('%s is not called clipped', async (_, bitpix, valueAt) => {
    const { low, high } = await clipped(fill(FIELD, valueAt, seed), { bitpix });
    // A few of the last pixels may share a value by chance.
    expect(Math.max(low, high)).toBeLessThan(PIXELS / 10000);
  });

  test.each([
    [60, 30],
    [2, 4],
    [-3, 5],
  ])(
    'a sky of %d ± %d is clipped at zero, also with an outlier below',
    async (level, noise) => {
      const values = fill(
        FIELD,
        ({ random }) =>
          Math.max(0, Math.round(level + noise * random.normal())),
        seed,
      );
      const zeros = count(values, (value) => value === 0);
      expect((await clipped(values)).low).toBeCloseTo(zeros, 6);
      values[values.findIndex((value, i) => i > 999 && value > 0)] = -40;
      expect((await clipped(values, { bitpix: -32 })).low).toBeCloseTo(
        zeros + 1,
        6,
      );
    },
  );
});

test('each colour saturates at its own level', async () => {
  const shape = { ...FIELD, pattern: 'RGGB' };
  const ceilings = [60000, 32000, 45000];
  const values = fill(shape, (at) =>
    Math.min(
      ceilings[(at.x % 2) + (at.y % 2)],
      Math.round(sky(at) + glare(at)),
    ),
  );
  const truth = count(
    values,
    (value, i) =>
      value === ceilings[(i % 2) + (Math.floor(i / shape.width) % 2)],
  );
  expect((await clipped(values, {}, shape)).high / truth).toBeCloseTo(1, 1);
});

test('a colour that is saturated all over is clipped', async () => {
  const shape = { ...FIELD, pattern: 'RGGB' };
  const values = fill(shape, ({ x, y, random }) =>
    (x + y) % 2 ? 65535 : 40000 + 200 * random.normal(),
  );
  expect((await clipped(values, {}, shape)).high / PIXELS).toBeCloseTo(0.5, 3);
});

describe('one star', () => {
  const star =
    (sigma, peak, centre) =>
    ({ x, y }) =>
      peak *
      Math.exp(-((x - centre) ** 2 + (y - centre) ** 2) / 2 / sigma ** 2);

  test.each([
    [undefined, 1.4, null],
    [undefined, 1.4, 65535],
    ['RGGB', 2.6, null],
  ])(
    'with a small, uneven flat top is clipped: pattern %s, σ %d, hot pixel %s',
    async (pattern, sigma, hot) => {
      let truth = 0;
      const values = fill(FIELD, (at) => {
        const light = sky(at) + star(sigma, 2e5, 100.3)(at);
        const well = 58000 + 2000 * ((at.x * 0.618 + at.y * 0.271) % 1);
        if (light > well) truth++;
        return Math.min(light, well);
      });
      if (hot) values[77] = hot;
      const { high } = await clipped(values, {}, { ...FIELD, pattern });
      expect(truth).toBeLessThan(pattern ? 60 : 20);
      expect(Math.abs(high / truth - 1)).toBeLessThan(0.2);
    },
  );

  test.each(
    [1.3, 2.2, 3.6, 5, 9].flatMap((sigma) =>
      [100, 100.5].map((centre) => [sigma, centre]),
    ),
  )(
    'that is not saturated is not, however wide: σ %d at %d',
    async (sigma, centre) => {
      const values = fill(
        FIELD,
        (at) => sky(at) + star(sigma, 4e4, centre)(at),
      );
      expect((await clipped(values, { bitpix: -32 })).high).toBe(0);
    },
  );

  test('is not made of hot pixels that are alike', async () => {
    const values = fill(FIELD, sky);
    for (let n = 0; n < 12; n++) values[9000 + 3 * n] = 58000 + 180 * n;
    expect((await clipped(values)).high).toBe(0);
  });
});

test.each([
  [65535, 16, 1],
  [65504, 16, 1],
  [255, 8, 1],
  [30000, 16, 0],
  [1, -32, 0],
])(
  'a frame that is all %d at BITPIX %d has %d of it clipped',
  async (value, bitpix, share) => {
    const { low, high } = await clipped(
      fill(FIELD, () => value),
      { bitpix },
    );
    expect([low, high / PIXELS]).toEqual([0, share]);
  },
);
