import { memoryFrame } from '@testing/frames';
import { testLimit } from '@testing/limit';

import { withOpenFiles } from '@/imaging/basics/open-files';
import { UNMOVED } from '@/imaging/basics/placement';
import {
  DARK_AS_IT_IS,
  NO_CALIBRATION,
} from '@/imaging/calibration/calibration';
import { createJob } from '@/imaging/job';
import { packStars } from '@/imaging/stars/packed-stars';

import { blockFinderFor } from '../blocked';
import { fitSky } from '../compare-lights';
import { fitQuadratic } from '../quadratic';
import { scalerFor } from '../scale';
import { createSkyMeter } from '../sky-meter';
import { standardOf, weightsOf } from '../weights';

// 48 × 24 patches, and cells of 96 px.
const SIZE = { width: 1152, height: 768 };
const listOf = (length, valueAt) =>
  Array.from({ length }, (_, n) => valueAt(n));

describe('scale', () => {
  const info = { ...SIZE, bscale: 1, rowOrder: null };
  const light = (flux, dx = 0) => ({
    stars: packStars(listOf(5, (n) => ({ x: 50 * n + dx, y: 9, flux }))),
    stored: info,
    frame: { info },
    placement: UNMOVED,
  });
  const scaleOf = scalerFor(light(100));
  testLimit(
    'a flux is like 100',
    91,
    89,
    (flux) => scaleOf(light(flux)).scale === 1,
  );
  testLimit(
    'a star so many pixels off is the same',
    3.9,
    4.1,
    (dx) => scaleOf(light(50, dx)).scale === 2,
  );
});

describe('weight', () => {
  const lights = (noises, gapCount = 1000) =>
    noises.map((noise) => ({
      scale: 1,
      byStars: true,
      maps: [{ noise, gapCount }],
    }));
  test('is 1 ÷ noise², and 1 where there is no noise', () =>
    expect(weightsOf(lights([10, 20, 5, 0]))).toEqual([1, 0.25, 4, 1]));
  testLimit(
    'a noise is like 100',
    114,
    116,
    (noise) => weightsOf(lights([100, noise]))[1] === 1,
  );
  testLimit(
    'so many differences give one',
    256,
    255,
    (gaps) => weightsOf(lights([1, 2], gaps))[1] < 1,
  );
  testLimit(
    'the first light is the standard beside a noise of 100',
    104,
    106,
    (noise) => standardOf(lights([noise, 100])) === 0,
  );
});

describe('sky, in σ', () => {
  const mapOf = (levelAt) => ({
    levels: Float32Array.from(
      listOf(48 * 24, (n) => levelAt((n % 48) >> 2, Math.floor(n / 144))),
    ),
    level: 0,
    noise: 1,
  });
  const skyFor = async (levelAt) =>
    (
      await fitSky(
        { maps: [mapOf(levelAt)], scale: 1 },
        [mapOf(() => 0)],
        SIZE,
        createJob(),
      )
    )[0].sky;
  const chequer = (x, y) => ((x + y) & 1 ? 1 : -1);
  const slopes = async (levelAt) => (await skyFor(levelAt)).length === 6;

  testLimit('a slope is fitted', 0.31, 0.29, (rise) =>
    slopes((x) => (rise * x) / 11),
  );
  // Its squares over 96 cells, 9.45 × rise², against 5 × (3 × 1.48)².
  testLimit('a slope is sure among cells that scatter by 1', 3.4, 3.1, (rise) =>
    slopes((x, y) => (rise * x) / 11 + chequer(x, y)),
  );
  testLimit('so many cells give a quadratic', 18, 17, (cells) =>
    slopes((x, y) => (x < 5 && 5 * y + x < cells ? x : NaN)),
  );
  testLimit(
    'an offset within the scatter is none',
    0.09,
    0.11,
    async (offset) => (await skyFor((x, y) => offset + chequer(x, y)))[0] === 0,
  );
  test('a small offset that is sure is kept', async () =>
    expect(await skyFor(() => 1 / 64)).toEqual([-1 / 64]));

  test('a value 0.24σ from those that agree counts half', () => {
    const terms = listOf(900, (n) => [
      (n % 3) - 1,
      (Math.floor(n / 3) % 3) - 1,
    ]).map(([u, v]) => [1, u, v, u * u, u * v, v * v]);
    const { coefficients } = fitQuadratic(
      terms,
      listOf(900, (n) => (n < 9 ? 0.24 : 0)),
      1,
    );
    expect((coefficients[0] / 0.24) * 100).toBeCloseTo(0.505, 2);
  });
});

describe('a light is blocked', () => {
  /** Its first cells lie `depths` σ low. `flux` is that of their stars, or null where there are none. */
  const isBlocked = (depths, flux, missedElsewhere = 0) => {
    const view = (heightAt, fluxAt) => ({
      excess: { offset: listOf(96, heightAt), quadratic: listOf(96, heightAt) },
      stars: listOf(96, (cell) =>
        cell < depths.length && !flux
          ? { x: NaN, y: NaN, flux: 0 }
          : { x: 99, y: 99, flux: fluxAt(cell) },
      ),
      noise: 1,
      placement: UNMOVED,
    });
    const light = view(
      (cell) => -(depths[cell] ?? 0),
      (cell) =>
        cell < depths.length ? flux(cell) : Number(cell < 96 - missedElsewhere),
    );
    return blockFinderFor(
      [
        view(
          () => 0,
          () => 1,
        ),
        light,
      ],
      SIZE,
    )(light);
  };
  const even = (cells, depth) => listOf(cells, () => depth);

  testLimit('with stars lost so many σ deep', 1.1, 0.9, (depth) =>
    isBlocked(even(8, depth), () => 0),
  );
  testLimit('with this share of their flux', 0.49, 0.51, (flux) =>
    isBlocked(even(8, 2), () => flux),
  );
  testLimit('with so many of 20 stars bright', 5, 6, (bright) =>
    isBlocked(even(20, 2), (cell) => Number(cell < bright)),
  );
  // (9 / 94)⁴ and (10 / 94)⁴ lie on either side of 1 in 10,000.
  testLimit('with 4 stars lost, and so many missed elsewhere', 8, 9, (missed) =>
    isBlocked(even(4, 2), () => 0, missed),
  );
  testLimit('with no stars so many σ deep', 6.1, 5.9, (depth) =>
    isBlocked(even(4, depth), null),
  );
  testLimit('with no stars in so many cells', 4, 3, (cells) =>
    isBlocked(even(cells, 20), null),
  );
  testLimit('with three cells so deep beside one of 100σ', 76, 74, (depth) =>
    isBlocked([100, ...even(3, depth)], null),
  );
});

test.each([256, 600, 3000])(
  'a sky of %i rows takes 8 in 100 at most, in 24 reads at most',
  async (height) => {
    const frame = await memoryFrame(
      { width: 64, height },
      new Float32Array(64 * height).fill(700),
    );
    const source = await frame.file.open();
    const lengths = [];
    const read = (offset, length) => {
      lengths.push(length);
      return source.read(offset, length);
    };
    const open = async () => ({
      size: source.size,
      prefersLongReads: true,
      read,
      close: async () => {},
    });
    const measure = await createSkyMeter(
      frame.info,
      NO_CALIBRATION,
      createJob(),
    );
    const [{ level }] = await withOpenFiles(
      (keepOpen) =>
        measure({
          frame: keepOpen({ ...frame, file: { open } }),
          darkFit: DARK_AS_IT_IS,
          placement: UNMOVED,
        }),
      { readAhead: false },
    );
    expect(level).toBe(700);
    expect(lengths.length).toBeLessThanOrEqual(24);
    expect(lengths.reduce((a, b) => a + b)).toBeLessThanOrEqual(
      0.08 * 128 * height,
    );
  },
);
