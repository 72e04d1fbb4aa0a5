import { fill, preview, texelAt } from '@testing/preview';

import { medianOf, sampleCount } from '../distribution';

const SKY = [700, 900, 650];
const within = ({ x, y }, { width, height }, degrees, share) => {
  const [sin, cos] = [Math.sin, Math.cos].map((of) =>
    of((degrees * Math.PI) / 180),
  );
  const [u, v] = [(2 * x) / width - 1, (2 * y) / height - 1];
  return (
    Math.max(Math.abs(u * cos + v * sin), Math.abs(v * cos - u * sin)) < share
  );
};

describe.each([
  [{ width: 300, height: 200, channels: 3 }, -32],
  [{ width: 2400, height: 120 }, 16],
])('a stack of %j', (shape, bitpix) => {
  test.each([
    ['a wide frame of zeros', (at) => within(at, shape, 0, 0.6)],
    ['the corners of a turned field', (at) => within(at, shape, 30, 0.8)],
    [
      'notches between turned fields',
      (at) => [20, 70].some((turn) => within(at, shape, turn, 0.62)),
    ],
    ['a strip four pixels wide', ({ x }) => x > 3],
  ])('leaves out %s', async (_, isCovered) => {
    const values = fill(shape, (at) =>
      isCovered(at) ? Math.round(SKY[at.plane] + 5 * at.random.normal()) : 0,
    );
    const { first, full } = await preview(shape, values, { bitpix });
    first.channels.forEach((channel, i) =>
      expect(medianOf(channel)).toBe(SKY[i]),
    );
    expect(full.clipping.low).toBeLessThan(0.001);
    expect(texelAt(full.texture, 0, 0)).toBeNaN();
  });

  test('keeps the file’s own minimum as its scale', async () => {
    const values = fill(shape, (at) =>
      within(at, shape, 30, 0.8) ? 600 + (at.x % 50) : 0,
    );
    const { first, full } = await preview(shape, values, { bitpix });
    expect([first.range.min, full.range.min]).toEqual([0, 0]);
  });
});

const FIELD = { width: 300, height: 200 };

test('a border goes from a sky around zero, and stray zeros inside it stay', async () => {
  const values = fill(FIELD, ({ x, random }) =>
    x < 150 ? 0 : x === 150 || x === 299 ? 3 : Math.round(9 * random.normal()),
  );
  const { first } = await preview(FIELD, values, { bitpix: -32 });
  expect(sampleCount(first.channels[0]) / (149 * 200)).toBeCloseTo(1, 1);
  expect(first.channels[0].levels).toContain(0);
});

test.each([
  [
    'a camera at offset 0',
    ({ random }) => Math.max(0, Math.round(4 + 9 * random.normal())),
  ],
  [
    'a dark that is mostly zeros',
    ({ random }) => Math.max(0, Math.round(9 * random.normal() - 12)),
  ],
  [
    'a planet on a black sky',
    ({ x, y }) => Math.max(0, 900 - (x - 150) ** 2 * 4 - (y - 99) ** 2 * 4),
  ],
  [
    'a black hole in the middle',
    ({ x, y }) => (Math.hypot(x - 150, y - 99) < 40 ? 0 : 500 + x),
  ],
])('the zeros of %s are real', async (_, valueAt) => {
  const values = fill(FIELD, valueAt);
  const { first, full } = await preview(FIELD, values);
  expect(sampleCount(first.channels[0])).toBe(values.length);
  expect(full.clipping.low).toBe(
    values.filter((value) => value === 0).length / values.length,
  );
});
