import { fill, preview } from '@testing/preview';

import { autoStretch, measureForStretch } from '../auto-stretch';
import { countsOf, levelsOf, plainStretch } from '../stretch';

const FIELD = { width: 201, height: 101 };
const middleOf = (values) =>
  Float64Array.from(values).sort()[values.length >> 1];

const autoMidtones = async (values, bitpix, target) => {
  const { first, scale } = await preview(FIELD, values, { bitpix });
  const sky = measureForStretch(first.channels, scale);
  return { scale, stretch: autoStretch(sky, target, 'midtones') };
};

const shown = (
  value,
  { blacks: [black], whites: [white], midtones: b, gamma },
) => {
  const v = (value - black) / (white - black);
  return (((b - 1) * v) / ((2 * b - 1) * v - b)) ** (1 / gamma);
};

test.each([
  ['a 16-bit sky', 16, 2000, 20, 60000, 0.15],
  ['a deep 0–1 stack', -32, 0.02, 0.00002, 1, 0.25],
  ['an 8-bit sky', 8, 40, 4, 255, 0.4],
])(
  'the midtones curve brings %s to the target',
  async (_, bitpix, sky, noise, star, target) => {
    const store = bitpix > 0 ? Math.round : Math.fround;
    const values = fill(FIELD, ({ x, y, random }) =>
      x + y === 7
        ? star
        : x + y === 1
          ? 0.1 * sky
          : sky + noise * random.normal(),
    ).map(store);
    const { scale, stretch } = await autoMidtones(values, bitpix, target);
    const median = middleOf(values);
    const mad = middleOf(values.map((value) => Math.abs(value - median)));
    const { black, highlight } = countsOf(stretch, scale, 1);
    expect((median - black) / mad).toBeCloseTo(2.8 * 1.4826, 1);
    expect(highlight).toBeCloseTo(star, 6);
    expect(shown(median, levelsOf(stretch, scale, 1))).toBeCloseTo(target, 3);
  },
);

test('the curve that is not chosen leaves the picture alone', () => {
  const scale = { min: 0, max: 100 };
  const both = { ...plainStretch(2), midtones: 0.25 };
  expect(shown(25, levelsOf(both, scale, 1))).toBeCloseTo(0.5, 9);
  expect(
    shown(25, levelsOf({ ...both, curve: 'midtones', gamma: 4 }, scale, 1)),
  ).toBeCloseTo(0.5, 9);
});

test('a sky at the minimum gets a straight line', async () => {
  const values = fill(FIELD, ({ x }) => (x === 9 ? 900 : 100));
  const { stretch } = await autoMidtones(values, 16, 0.15);
  expect(stretch).toEqual(plainStretch(1, 'midtones'));
});
