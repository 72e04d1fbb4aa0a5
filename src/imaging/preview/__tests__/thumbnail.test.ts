import { memoryFits } from '@testing/frames';
import { fill, job } from '@testing/preview';

import { withFrame } from '@/fits/frame';

import { readThumbnail } from '../thumbnail';

/** Blocks of 8 px, whose square starts at x = 128. */
const MONO = { width: 768, height: 512 };
const MOSAIC = { width: 1024, height: 1024, pattern: 'RGGB' };
const SKY = Math.round(255 * 0.16);

const thumbnailOf = async (shape, valueAt, options?) => {
  const file = memoryFits(shape, fill(shape, valueAt), options);
  const { pixels, width } = await withFrame(file, (frame) =>
    readThumbnail(frame, job),
  );
  const at = (x, y) => [...pixels.subarray(4 * (y * width + x)).slice(0, 3)];
  const area = (x, y, side) =>
    Array.from({ length: side * side }, (_, n) =>
      at(x + (n % side), y + Math.floor(n / side)),
    );
  return { width, at, area };
};
const mean = (values) => values.reduce((a, b) => a + b) / values.length;
const deviation = (values) => {
  const middle = mean(values);
  return Math.sqrt(mean(values.map((value) => (value - middle) ** 2)));
};
const channel = (pixels, n) => pixels.map((pixel) => pixel[n]);
const tint = (pixel) => Math.max(...pixel) - Math.min(...pixel);
/** 0 for red, 1 for green and 2 for blue. */
const colourAt = (x, y) => (x % 2) + (y % 2);

test("a red nebula no brighter than a pixel's noise stands out from a quiet, neutral sky", async () => {
  const { width, area } = await thumbnailOf(MOSAIC, ({ x, y, random }) => {
    const nebula =
      Math.hypot(x - 512, y - 512) < 150 ? [50, 15, 15] : [0, 0, 0];
    const colour = colourAt(x, y);
    return [800, 1000, 700][colour] + nebula[colour] + 50 * random.normal();
  });
  const [sky, nebula] = [area(0, 0, 20), area(28, 28, 8)];
  expect(width).toBe(64);
  for (const n of [0, 1, 2])
    expect(Math.abs(mean(channel(sky, n)) - SKY)).toBeLessThan(4);
  expect(deviation(channel(sky, 1))).toBeLessThan(12);
  expect(mean(sky.map(tint))).toBeLessThan(4);
  expect(mean(channel(nebula, 0)) - SKY).toBeGreaterThan(
    5 * deviation(channel(sky, 0)),
  );
  expect(mean(channel(nebula, 0))).toBeGreaterThan(
    1.3 * mean(channel(nebula, 2)),
  );
});

test.each([8, 16, 32, -32, -64])(
  'at BITPIX %i a star shows in its place, a hot pixel does not, and a border of zeros is black',
  async (bitpix) => {
    const { at } = await thumbnailOf(
      MONO,
      ({ x, y, random }) =>
        y >= 480
          ? 0
          : Math.hypot(x - 212, y - 164) < 3 || (x === 452 && y === 324)
            ? 250
            : 30 + 2 * random.normal(),
      { bitpix },
    );
    expect(at(10, 20)).toEqual([255, 255, 255]);
    expect(at(40, 40)[0]).toBeLessThan(2 * SKY);
    expect(at(40, 62)).toEqual([0, 0, 0]);
  },
);

test.each([
  ['TOP-DOWN', 0],
  ['BOTTOM-UP', 63],
])('the first row of a %s frame is line %i', async (ROWORDER, line) => {
  const { at } = await thumbnailOf(
    MONO,
    ({ y, random }) => (y < 20 ? 9000 : 1000) + 9 * random.normal(),
    { cards: { ROWORDER } },
  );
  expect([at(0, line)[0] > 200, at(0, 63 - line)[0] > 200]).toEqual([
    true,
    false,
  ]);
});

test('a colour flat is grey, shows its vignetting and does not dazzle', async () => {
  const { at, area } = await thumbnailOf(
    MOSAIC,
    ({ x, y, random }) =>
      [20000, 30000, 15000][colourAt(x, y)] *
        (1 - (Math.hypot(x - 512, y - 512) / 1500) ** 2) +
      100 * random.normal(),
    { cards: { IMAGETYP: 'Flat' } },
  );
  const all = area(0, 0, 64);
  expect(Math.max(...all.map(tint))).toBe(0);
  expect(Math.max(...channel(all, 1))).toBeLessThan(0.65 * 255);
  expect(at(32, 32)[1]).toBeGreaterThan(2 * at(0, 0)[1]);
});

test('a mosaic with no pattern card has no grid', async () => {
  const { area } = await thumbnailOf(
    { width: 700, height: 700 },
    ({ x, y }) => [800, 1000, 700][colourAt(x, y)],
  );
  expect(new Set(area(0, 0, 50).flat())).toEqual(new Set([SKY]));
});

test.each([
  [{ width: 1, height: 1 }, 7, SKY],
  [{ width: 300, height: 3, pattern: 'RGGB' }, 7, SKY],
  [{ width: 5, height: 9, channels: 3 }, -7, SKY],
  [{ width: 9, height: 9 }, NaN, 0],
])(
  'a frame of %j that is all %d is shown at %d',
  async (shape, value, shown) => {
    const { width, area } = await thumbnailOf(shape, () => value, {
      bitpix: -32,
    });
    expect(new Set(area(0, 0, width).flat())).toEqual(new Set([shown]));
  },
);

test('of a 26 MP mosaic it reads a thirtieth, in one read for each line', async () => {
  const shape = { width: 6248, height: 2, pattern: 'RGGB' };
  const lengths = [];
  const { height } = await withFrame(
    memoryFits(
      shape,
      fill(shape, () => 1000),
    ),
    (frame) => {
      const read = async (_offset, length) =>
        new Uint8Array(lengths[lengths.push(length) - 1]);
      const info = { ...frame.info, height: 4176 };
      return readThumbnail(
        { ...frame, info, source: { ...frame.source, read } },
        job,
      );
    },
  );
  expect(lengths).toEqual(Array(height).fill(2 * 2 * 6248));
  expect(2 * height).toBeLessThan(4176 / 30);
});
