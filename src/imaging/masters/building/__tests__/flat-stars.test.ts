import { createCamera, times } from '@testing/calibration-sets';
import { readWhole } from '@testing/frames';
import { testLimit } from '@testing/limit';
import { MemoryFile } from '@testing/memory-file';

import { inspectFrame } from '@/fits/frame';
import { meanOf } from '@/imaging/basics/statistics';
import { createJob } from '@/imaging/job';

import { buildMasterFromFiles } from '../build-from-files';
import { measureMaster } from '../figures';
import { findSpotsIn } from '../flat-spots';
import { keepStars, twilightOf } from '../flat-stars';

const SIZE = { width: 384, height: 300 };
// One lies at an edge, one across two strips, and two side by side.
const STARS = [
  [60, 50],
  [201, 99],
  [3, 180],
  [300, 256],
  [140, 200],
  [149, 203],
];

const spotsAt = (x, y) =>
  STARS.reduce(
    (sum, [u, v]) => sum + Math.exp(-((x - u) ** 2 + (y - v) ** 2) / 6),
    0,
  );

/** The master of six fading flats, whose light `change` alters. */
const masterOf = async (pattern, change) => {
  const camera = createCamera({ ...SIZE, pattern });
  const alter = (value, x, y) =>
    500 +
    change(
      value - 500,
      Math.round(x * SIZE.width),
      Math.floor(y * SIZE.height + 1e-6),
    );
  const files = times(6, (n) =>
    camera.flat({ level: 32000 * 0.9 ** n, alter }),
  );
  const out = new MemoryFile('master.fits');
  const { warnings } = await buildMasterFromFiles(
    { type: 'flat', method: 'median', kappa: 3, files, bias: camera.bias() },
    out,
    createJob(),
  );
  const figures = await measureMaster(
    await inspectFrame(out),
    'flat',
    createJob(),
  );
  const named = warnings.find(({ key }) => key === 'checks.filledStars');
  return {
    values: (await readWhole(out)).planes[0],
    stars: [figures.filledStars, named?.values.n],
  };
};

describe.each([null, 'RGGB'])('twilight flats with pattern %s', (pattern) => {
  test('lose the stars that a tracking mount left, and count them', async () => {
    const clean = await masterOf(pattern, (light) => light);
    const { values, stars } = await masterOf(
      pattern,
      (light, x, y) => light + 9000 * spotsAt(x, y),
    );
    const errors = values.map((value, i) =>
      Math.abs(value / clean.values[i] - 1),
    );
    expect(stars).toEqual([6, 6]);
    // A fill cannot know the sensor's grain.
    expect(errors.reduce((a, b) => Math.max(a, b))).toBeLessThan(0.05);
    expect(errors.filter((error) => error > 0.001).length).toBeLessThan(2000);
    expect(meanOf(values)).toBeCloseTo(1, 5);
  });

  test('keep the sensor’s own bright marks', async () => {
    const { stars } = await masterOf(
      pattern,
      (light, x, y) => light * (1 + 0.3 * spotsAt(x, y)),
    );
    expect(stars).toEqual([0, undefined]);
  });
});

describe('limits', () => {
  const spotsOf = (heightAt) => {
    const values = Float32Array.from(
      { length: 200 * 200 },
      (_, i) =>
        1 +
        heightAt(Math.hypot((i % 200) - 100.5, Math.floor(i / 200) - 100.5), i),
    );
    return findSpotsIn({ values, width: 200, top: 0 }, 96, 106, 0.01).filter(
      ({ x }) => Math.abs(x - 100) < 5,
    ).length;
  };

  // A block's standard error is 0.55%.
  const isStar = (grown, radius) =>
    keepStars(Array(9).fill({ grown, expected: grown, radius }), {
      ends: [{ noise: 1, level: 100 }],
      bias: 0,
    }).length;

  testLimit('a wide spot has grown', 0.017, 0.016, (grown) =>
    isStar(grown, 20),
  );
  testLimit('a faint one is small enough', 8, 10, (radius) =>
    isStar(0.01, radius),
  );
  testLimit('a sky has faded', 1.06, 1.04, (exposureSec) =>
    twilightOf(
      [1, 1, exposureSec].map((sec) => ({
        level: 1,
        frame: { info: { exposureSec: sec } },
      })),
      0,
    ),
  );
  testLimit('σ make a spot', 3.1, 2.9, (sigmas) =>
    spotsOf((out) => (out < 1 ? 0.01 * sigmas : 0)),
  );
  testLimit('pixels make one', 3, 2, (pixels) =>
    spotsOf((_, i) => +[20100, 20101, 20300].slice(0, pixels).includes(i)),
  );
  testLimit('a disc is small enough', 20, 22, (radius) =>
    spotsOf((out) => (out < radius ? 0.2 : 0)),
  );
  testLimit(
    'a dust ring’s hole is none',
    58,
    72,
    (radius) => !spotsOf((out) => (out > 6 && out < radius ? -0.1 : 0)),
  );
});

test.each([
  [16, 0],
  [-16, 0],
  [0, 16],
  [0, -16],
])('a star is found beside a brighter one at %d, %d', (dx, dy) => {
  const star = (i, x, y) =>
    Math.exp(-(((i % 200) - x) ** 2 + (Math.floor(i / 200) - y) ** 2) / 4);
  const values = Float32Array.from(
    { length: 200 * 200 },
    (_, i) =>
      1 + 0.1 * star(i, 100.5, 100.5) + 0.5 * star(i, 100.5 + dx, 100.5 + dy),
  );
  const spots = findSpotsIn({ values, width: 200, top: 0 }, 80, 120, 0.01);
  expect(spots.map(({ x, y }) => [x, y]).sort()).toEqual(
    [
      [100, 100],
      [100 + dx, 100 + dy],
    ].sort(),
  );
});

test.each([
  [0, 101],
  [6, 100],
  [100, 100],
  [197, 100],
])('a faint star is found on a steep vignette at %d, %d', (x, y) => {
  const values = Float32Array.from({ length: 200 * 200 }, (_, i) => {
    const out = Math.hypot((i % 200) - x - 0.5, Math.floor(i / 200) - y - 0.5);
    return 0.6 + 0.002 * (i % 200) + 0.03 * Math.exp(-(out * out) / 4);
  });
  expect(
    findSpotsIn({ values, width: 200, top: 0 }, 80, 120, 0.003),
  ).toContainEqual(expect.objectContaining({ x, y }));
});

test('a few real stars do not vouch for faint marks that have not grown', () => {
  const star = { grown: 0.3, expected: 0.3, radius: 6 };
  const mark = { grown: 0.001, expected: 0.01, radius: 6 };
  const twilight = { ends: [{ noise: 1, level: 100 }], bias: 0 };
  expect(keepStars([star, ...Array(9).fill(mark)], twilight)).toEqual([star]);
});

test('a slight bump beside dead columns is no spot', () => {
  const values = Float32Array.from({ length: 200 * 200 }, (_, i) => {
    const [x, y] = [i % 200, Math.floor(i / 200)];
    if (x > 103 && x < 114) return 0.1;
    return Math.hypot(x - 100.5, y - 100.5) < 1 ? 1.04 : 1;
  });
  expect(findSpotsIn({ values, width: 200, top: 0 }, 96, 106, 0.01)).toEqual(
    [],
  );
});
