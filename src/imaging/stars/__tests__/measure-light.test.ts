import { memoryFits } from '@testing/frames';
import { hermesTest, printedOnHermes } from '@testing/on-hermes';
import { drawLight, FIELD, starField } from '@testing/star-frames';

import { createJob } from '@/imaging/job';
import { createRandom } from '@/imaging/simulation/random';
import { measureLight } from '@/imaging/stars/measure-light';

// Half of a Gaussian's light lies within √(2 ln 2) σ.
const HFR_PER_SIGMA = 1.1774;
const STARS = starField(1, 80, 1500);
const RGGB = { cards: { BAYERPAT: 'RGGB' } };

const measure = async (counts, options = {}, size = FIELD) =>
  (await measureLight(memoryFits(size, counts, options), createJob())).figures;

const expectWithin = (value, truth, share) =>
  expect(Math.abs(value / truth - 1)).toBeLessThan(share);

test.each([0.8, 1.1, 2.2, 5])(
  'stars of σ %d among hot pixels have their true radius, and are round',
  async (sigma) => {
    const { hfr, elongation } = await measure(
      drawLight(STARS, { seed: 2, sigma, hotPixels: 2000 }),
    );
    expectWithin(hfr, HFR_PER_SIGMA * sigma, 0.1);
    expect(elongation).toBeLessThan(1.15);
  },
);

test.each([
  ['RGGB', [0.4, 1, 1, 0.6]],
  ['GRBG', [1, 0.4, 0.6, 1]],
])('a mosaic %s is measured in its green', async (BAYERPAT, tint) => {
  const { hfr, sky } = await measure(
    drawLight(STARS, { seed: 2, sigma: 1.8, tint }),
    { cards: { BAYERPAT } },
  );
  expectWithin(hfr, HFR_PER_SIGMA * 1.8, 0.06);
  expectWithin(sky, 800, 0.01);
});

test.each([6, 20])('a trail of %d px gives its elongation', async (trail) => {
  const { elongation } = await measure(drawLight(STARS, { seed: 2, trail }));
  expectWithin(elongation, Math.sqrt(1 + trail ** 2 / 12 / 1.3 ** 2), 0.15);
});

test('knots of nebula that outnumber the stars do not widen them', async () => {
  const knots = drawLight(starField(7, 45, 6000), {
    seed: 3,
    sigma: 4,
    sky: 0,
  });
  const { hfr } = await measure(
    drawLight(starField(8, 25, 1500), { seed: 2 }).map((value, i) =>
      Math.min(65535, value + knots[i]),
    ),
  );
  expectWithin(hfr, HFR_PER_SIGMA * 1.3, 0.1);
});

test('where every bright star is clipped, their neighbours give the radius', async () => {
  const giants = starField(2, 150, 2e6);
  const { hfr } = await measure(
    drawLight([...giants, ...starField(3, 300, 1500)], { seed: 2 }),
  );
  expectWithin(hfr, HFR_PER_SIGMA * 1.3, 0.1);
});

test.each([
  [8, 1 / 16, 0],
  [16, 1, 0],
  [16, 1, -900],
  [32, 1, 0],
  [-32, 1 / 65535, 0],
  [-32, 1, -2000],
  [-64, 1, 0],
])(
  'BITPIX %d, times %d plus %d, gives the sky, the noise and the stars',
  async (bitpix, unit, offset) => {
    const top = bitpix === 8 ? 255 : 65535;
    const counts = drawLight(starField(4, 80, 500), { seed: 2 });
    const signed = bitpix === 16 && offset < 0;
    const figures = await measure(
      counts.map((value) =>
        signed
          ? value + offset + 32768
          : Math.min(top, unit * value + offset + (bitpix === 8 ? 0.5 : 0)),
      ),
      { bitpix, cards: signed ? { BZERO: 0 } : {} },
    );
    expectWithin(figures.sky, 800 * unit + offset, 0.02);
    expectWithin(figures.noise, Math.sqrt(316) * unit, 0.08);
    expectWithin(figures.hfr, HFR_PER_SIGMA * 1.3, 0.08);
    expectWithin(figures.count, (await measure(counts)).count, 0.1);
  },
);

test('a rich field is counted, though only its brightest stars are measured', async () => {
  const size = { width: 2400, height: 1800 };
  const { between, uniform } = createRandom(5);
  const stars = Array.from({ length: 3000 }, () => ({
    x: between(10, size.width - 10),
    y: between(10, size.height - 10),
    peak: 1000 / uniform(),
  }));
  const figures = await measure(drawLight(stars, { seed: 2, size }), {}, size);
  expectWithin(figures.count, 3000, 0.1);
  expect(JSON.stringify(figures).length).toBeLessThan(540);
});

test('hot pixels and cosmic rays are no stars', async () => {
  const { between } = createRandom(6);
  const rays = Array.from({ length: 20 }, (_, n) => {
    const [x, y] = [between(9, 470), between(9, 350)];
    return Array.from({ length: 1 + (n % 4) }, (_, step) => ({
      x: x + step,
      y: y + step / 3,
      peak: between(200, 500),
    }));
  }).flat();
  const counts = drawLight(rays, { seed: 2, sigma: 0.5, hotPixels: 2000 });
  expect(await measure(counts)).toMatchObject({ hfr: null, elongation: null });
});

test('a frame with no pixels has figures that can be stored', async () => {
  const figures = await measure(
    [NaN, NaN],
    { bitpix: -32 },
    { width: 2, height: 1 },
  );
  expect(figures).toMatchObject({ count: 0, sky: null, fingerprint: null });
  expect(JSON.parse(JSON.stringify(figures))).toEqual(figures);
});

test('the pixel hash follows the pixels, not the header', async () => {
  const counts = drawLight(STARS, { seed: 2 });
  const { fingerprint } = await measure(counts);
  const edited = await measure(counts, { cards: { OBJECT: 'M 27' } });
  expect(edited).toMatchObject({ fingerprint, target: 'M 27' });
  const next = await measure(drawLight(STARS, { seed: 3 }));
  expect(next.fingerprint).not.toBe(fingerprint);
});

hermesTest('Hermes finds the same figures', async () => {
  const formats = [{}, RGGB, { bitpix: -32 }, { bitpix: 32 }];
  const printed = printedOnHermes(
    'testing/stars-program.ts',
    JSON.stringify(formats),
  );
  expect(printed).toMatch(/^\[/);
  const counts = drawLight(starField(1, 120, 4000), { seed: 1 });
  for (const [n, figures] of JSON.parse(printed).entries()) {
    expect(figures.count).toBeGreaterThan(80);
    expect(figures).toEqual(await measure(counts, formats[n]));
  }
});
