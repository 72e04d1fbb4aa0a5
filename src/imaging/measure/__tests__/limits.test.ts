import { drawnFrame } from '@testing/frames';
import { testLimit } from '@testing/limit';

import { createJob } from '@/imaging/job';

import { measureSkyFlatness } from '../flatness';
import { countBadPixels, forEachOutlier } from '../hot-pixels';
import { clippedNoise } from '../noise';
import { measurePatches } from '../patches';

const job = createJob();
const noiseOf = (gapAt) =>
  clippedNoise(Float32Array.from(Array(1000).keys(), gapAt));

testLimit(
  'a gap among gaps of 1 is noise',
  2.4,
  2.6,
  (gap) => noiseOf((n) => (n ? 1 : gap)) > Math.SQRT1_2,
);
testLimit('unequal pairs in 1000 are noise', 11, 10, (count) =>
  noiseOf((n) => Number(n < count)),
);

/** Chequers with a noise of 1, `rough` times that around one bright pixel. */
const isHot = async ({ height, spill = 0, rough = 1 }) => {
  const frame = await drawnFrame(64, 64, (x, y) => {
    if (x === 32 && y === 32) return height;
    const near = Math.max(Math.abs(x - 32), Math.abs(y - 32)) < 9;
    const grain = ((x ^ y) & 2 ? 0.477 : -0.477) * (near ? rough : 1);
    return grain + (x === 32 && Math.abs(y - 32) === 1 ? spill : 0);
  });
  return (await countBadPixels(frame, job)).hotPixels === 1;
};

testLimit('a pixel is hot', 8.2, 7.8, (height) => isHot({ height }));
testLimit('one of 50σ is, amid more noise', 9.5, 10.5, (rough) =>
  isHot({ height: 50, rough }),
);
testLimit('one of 1000σ may spill', 95, 110, (spill) =>
  isHot({ height: 1000, spill }),
);
testLimit('one of 10σ may spill', 2.6, 3, (spill) =>
  isHot({ height: 10, spill }),
);

test('outliers are found side by side, and beside a missing pixel', () => {
  const row = new Float32Array(24).fill(100);
  row.set([150, 100, 150, 100, 100, 100, 100, 100, 100, 40, 100, NaN], 6);
  const found = [];
  forEachOutlier(row, 20, -Infinity, (...each) => found.push(each));
  expect(found).toEqual([
    [6, 50],
    [8, 50],
    [15, -60],
  ]);
});

testLimit(
  'a target of this radius in 100 px is passed',
  28,
  36,
  async (radius) => {
    const frame = await drawnFrame(100, 100, (x, y) =>
      Math.hypot(x - 49.5, y - 49.5) < radius ? 2 : 1,
    );
    return (await measureSkyFlatness(frame, job)) === 1;
  },
);

const firstPatch = async (at) =>
  (await measurePatches(await drawnFrame(1000, 64, at), job))[0];

test('the first patch is 128 px wide, and starts 2% in', async () =>
  expect(await firstPatch((x) => x)).toBe(20 + 127 / 2));
testLimit(
  'bright columns leave a patch as it is',
  24,
  28,
  async (count) => (await firstPatch((x) => Number(x < 20 + count))) === 0,
);
