import { fill, preview } from '@testing/preview';

import { sampleCount } from '../distribution';
import { windowAxis } from '../histogram';
import { plainStretch } from '../stretch';

// Each limit has a case on either side of it.

const FIELD = { width: 200, height: 100 };
const PIXELS = FIELD.width * FIELD.height;

test.each([
  [170, false],
  [270, true],
])(
  'with skies of 600 and 900 over a minimum of %d, gains count from zero: %s',
  async (minimum, fromZero) => {
    // From zero they differ 1.5 times; from these minima, 1.13 and 1.27 times that.
    const shape = { width: 20, height: 10, channels: 3 };
    const values = fill(shape, ({ plane }) => (plane === 1 ? 900 : 600));
    values[0] = minimum;
    expect((await preview(shape, values)).auto.fromZero).toBe(fromZero);
  },
);

describe('clipping', () => {
  const saturated = async (values, bitpix = -32) =>
    Math.round(
      (await preview(FIELD, values, { bitpix })).full.clipping.high * PIXELS,
    );
  /** A sky at 1000, under `levels` of [value, pixels]; a function gives each pixel its own value. */
  const skyWith = (...levels) => {
    const values = fill(FIELD, ({ random }) => 1000 + random.normal());
    let at = 0;
    for (const [value, pixels] of levels)
      for (let i = 0; i < pixels; i++, at += 7)
        values[at] = value.call ? value(i / pixels) : value;
    return values;
  };
  const evenly = (from, to) => (share) => from + share * (to - from);

  test.each([
    [15, 515],
    [25, 0],
  ])('under %d outliers, %d pixels are saturated', async (outliers, count) => {
    const values = skyWith(
      [evenly(20000, 60000), outliers],
      [9000, 500],
      [8000, 9],
    );
    expect(await saturated(values)).toBe(count);
  });

  test.each([
    [600, 600],
    [400, 0],
  ])(
    'of %d pixels in the top band over 100 in the next, %d are saturated',
    async (inBand, count) => {
      const values = skyWith(
        [evenly(10850, 11000), inBand],
        [evenly(10650, 10750), 100],
      );
      expect(await saturated(values)).toBe(count);
    },
  );

  test.each([
    [4, 1, 0],
    [5, 1, 5],
    [8, 2, 8],
    [6, 2, 0],
  ])(
    'of %d touching pixels over %d in the next band, %d are saturated',
    async (top, next, count) => {
      const values = skyWith([evenly(10300, 10500), next]);
      for (let i = 0; i < top; i++) values[5000 + i] = 11000 - (380 * i) / top;
      expect(await saturated(values)).toBe(count);
    },
  );

  test.each([
    [0.015, 600],
    [0.04, 0],
  ])(
    'of pixels spread over %d of their height, %d are saturated',
    async (spread, count) => {
      const values = skyWith(
        [evenly(11000 - 10000 * spread, 11000), 600],
        [10700, 1],
      );
      expect(await saturated(values)).toBe(count);
    },
  );
});

describe('zeros at the edge', () => {
  const areBorder = async (valueAt) => {
    const { first } = await preview(FIELD, fill(FIELD, valueAt));
    return sampleCount(first.channels[0]) < PIXELS;
  };

  test.each([
    [0.07, true],
    [0.035, false],
  ])('beside a picture of %d of the frame: border %s', async (share, is) =>
    expect(
      await areBorder(({ x }) => (x < share * FIELD.width ? 500 + x : 0)),
    ).toBe(is),
  );

  test.each([
    [0.4, 40, true],
    [0.6, 100, false],
    [0.3, 10, true],
    [0.3, 3, false],
  ])(
    'with %d of the sky at zero, %d columns: border %s',
    async (share, columns, is) =>
      expect(
        await areBorder(({ x, random }) =>
          x < columns || random.uniform() < share ? 0 : 5,
        ),
      ).toBe(is),
  );

  test.each([
    [12, true],
    [5, false],
  ])('a run of %d in a sky with no others: border %s', async (run, is) =>
    expect(await areBorder(({ x, y }) => (y === 50 && x < run ? 0 : 5))).toBe(
      is,
    ),
  );
});

test('the histogram shows a margin around its window, and follows one that has shrunk to a third', () => {
  const upTo = (highlight) => ({ ...plainStretch(1), black: 0.1, highlight });
  const axis = windowAxis(upTo(0.2));
  expect(axis).toEqual({
    from: expect.closeTo(0.092, 6),
    to: expect.closeTo(0.208, 6),
  });
  expect(windowAxis(upTo(0.155), axis)).toBe(axis);
  expect(windowAxis(upTo(0.138), axis).to).toBeLessThan(0.15);
});
