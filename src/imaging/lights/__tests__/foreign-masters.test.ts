import { memoryFits, readWhole } from '@testing/frames';
import { MemoryFile } from '@testing/memory-file';

import { createJob } from '@/imaging/job';
import { calibrateLight } from '@/imaging/lights/calibrate-light';

/** `values` are those of one cell of a mosaic, or one for all four. */
const frame = (values, cards = {}, bitpix = -32) =>
  memoryFits(
    { width: 2, height: 2 },
    values.length ? values : Array(4).fill(values),
    { cards, bitpix },
  );

const calibrate = async (light, masters) => {
  const sink = new MemoryFile('out.fits');
  const { warnings } = await calibrateLight(light, masters, sink, createJob());
  const { planes, cards } = await readWhole(sink);
  return {
    pixels: [...planes[0]].map((value) => Number(value.toPrecision(4))),
    warnings: warnings.map(({ key }) => key),
    keys: cards.map(({ key }) => key),
  };
};

const MAXIM = { PEDESTAL: -100, CALSTAT: 'BM' };
const bias = frame(1000);

test.each([
  [
    'a dark with MaxIm’s pedestal',
    frame(1100),
    { bias, dark: frame(110, MAXIM) },
  ],
  [
    'that dark converted to 0–1',
    frame(1100),
    { bias, dark: frame(110 / 65535, MAXIM) },
  ],
  [
    'a raw dark that states one',
    frame(1100),
    { dark: frame(1010, { PEDESTAL: -100 }) },
  ],
  [
    'a flat with one',
    frame([1045, 1135, 1045, 1135]),
    { bias, flat: frame([200, 400, 200, 400], MAXIM) },
  ],
  [
    'signed values',
    frame(-31668),
    { bias: frame(-31768), dark: frame(-31758) },
  ],
  ['an 8-bit camera’s bias of 1 count', frame(91, {}, 8), { bias: frame(1) }],
  ['a bias-free dark of 1 count', frame(1091), { bias, dark: frame(1) }],
  [
    'a tinted flat, and no pattern on the light',
    frame(1090),
    { bias, flat: frame([1, 2, 2, 4], { BAYERPAT: 'RGGB' }) },
  ],
])('the sky comes out at 90 with %s', async (_, light, masters) => {
  expect(await calibrate(light, masters)).toMatchObject({
    pixels: [90, 90, 90, 90],
    warnings: [],
  });
});

test('a light that has met a dark loses its pedestal, and no bias, under a flat', async () => {
  const { pixels, keys } = await calibrate(
    frame([145, 235, 145, 235], { PEDESTAL: -100, CALSTAT: 'D' }),
    { bias, flat: frame([1, 3, 1, 3]) },
  );
  expect(pixels).toEqual([90, 90, 90, 90]);
  expect(keys).not.toContain('PEDESTAL');
});

test('a 0–1 dark fits a light spread over 32 bits', async () => {
  const { pixels } = await calibrate(frame(2 ** 27, {}, 32), {
    dark: frame(1 / 64),
  });
  expect(pixels[0] / 2 ** 26).toBeCloseTo(1, 3);
});

test('masters in each other’s slots are pointed out', async () => {
  const { warnings } = await calibrate(frame(1100), {
    dark: frame(20000, { IMAGETYP: 'Master Flat' }),
    flat: frame(1010, { IMAGETYP: 'Master Dark' }),
  });
  expect(warnings).toEqual([
    'calibration.otherType',
    'calibration.tooBright',
    'calibration.otherType',
  ]);
});

test('a dark with no pixels is refused', () =>
  expect(calibrate(frame(1100), { dark: frame(NaN) })).rejects.toMatchObject({
    phrase: { key: 'checks.noPixels' },
  }));
