import { calibrateInMemory } from '@testing/calibrate';
import { memoryFits } from '@testing/frames';
import { createNight, say, turnOver } from '@testing/lights';

import { findText } from '@/fits/cards';
import { createSensor, expose } from '@/imaging/simulation/sensor';

const SHAPE = { width: 4, height: 2 };
const frame = (values, cards = {}, bitpix = -32) =>
  memoryFits(SHAPE, values.length ? values : Array(8).fill(values), {
    cards,
    bitpix,
  });
const raw = (values, cards?) => frame(values, cards, 16);

const calibrate = async (light, masters) => {
  const result = await calibrateInMemory(light, masters);
  const pixels = result.planes.flatMap((plane) => [...plane]);
  return {
    ...result,
    pixels: pixels.map((value) => Number(value.toPrecision(5))),
  };
};
const refusal = (light, masters) =>
  calibrate(light, masters).then(
    () => null,
    (fault) => [fault.code, say(fault.phrase)],
  );
const all = (value) => Array(8).fill(value);

describe('what is subtracted', () => {
  const [bias, dark, flat] = [frame(1000), frame(1010), frame(0.5)];
  test.each([
    [{}, 1100, 'No calibration'],
    [{ bias }, 100, 'light − bias'],
    [{ dark, flat }, 90, '(light − dark) / flat'],
    [{ bias, flat }, 100, '(light − bias) / flat'],
    [{ bias, dark }, 90, 'light − dark · the bias is not needed'],
    [{ bias, dark: frame(10) }, 90, 'light − bias − dark'],
    [
      { bias, dark: frame(600, { SUBBIAS: 'ccd=<CCDData>' }) },
      -500,
      'light − bias − dark',
    ],
    [
      { bias, dark: frame(600, { CALSTAT: 'BM' }), flat },
      -500,
      '(light − bias − dark) / flat',
    ],
    [
      { bias: frame(1000 / 65535), dark },
      90,
      'light − dark · the bias is not needed',
    ],
    [
      { bias, dark: frame(1010 / 65535) },
      90,
      'light − dark · the bias is not needed',
    ],
  ])('case %#', async (masters, level, formula) => {
    expect(await calibrate(raw(1100), masters)).toMatchObject({
      pixels: all(level),
      formula,
      warnings: [],
    });
  });

  test('a bias-free dark asks for a bias', async () => {
    const asks = expect.stringContaining('choose a master bias');
    const biasFree = frame(10, { CALSTAT: 'B', IMAGETYP: 'Dark' });
    expect(await refusal(raw(1100), { dark: biasFree })).toEqual([
      'bad-input',
      asks,
    ]);
    expect(await refusal(raw(1100), { bias: biasFree })).toEqual([
      'bad-input',
      asks,
    ]);
    const unmarked = frame([-3, 4, 5, -1, 6, 2, 9, 3]);
    expect((await calibrate(raw(1100), { dark: unmarked })).warnings).toEqual([
      asks,
    ]);
  });

  test('a light without its bias does not lose it twice', async () => {
    const light = frame(100, { CALSTAT: 'B' });
    const biasFree = frame(10, { CALSTAT: 'B' });
    expect((await calibrate(light, { bias, dark: biasFree })).pixels).toEqual(
      all(90),
    );
    expect((await calibrate(light, { bias })).pixels).toEqual(all(100));
    expect(await refusal(light, { dark })).toEqual([
      'bad-input',
      expect.stringContaining('already had a bias removed'),
    ]);
  });

  test('a second flat, and a dark of another exposure, are warned of', async () => {
    const { warnings } = await calibrate(
      raw(1100, { EXPTIME: 60, CALSTAT: 'F' }),
      { dark: frame(1010, { EXPTIME: 70 }), flat },
    );
    expect(warnings).toEqual([
      expect.stringContaining('Exposure 70 s'),
      'These lights have been calibrated with a flat before',
    ]);
  });

  test('a flat alone is warned of', async () => {
    expect((await calibrate(raw(1100), { flat })).warnings).toEqual([
      expect.stringContaining('corners too bright'),
    ]);
  });
});

describe('scale', () => {
  test.each([
    [raw(1100), frame(1010 / 65535), 90, 'multiplied by 65535'],
    [frame(200, {}, 8), frame(50 / 255), 150, 'multiplied by 255'],
    [frame(0.5), raw(13107), 0.3, 'divided by 65535'],
    [frame(0.5), frame(13107), 0.3, 'divided by 65535'],
  ])('case %# is converted, and says so', async (light, dark, level, note) => {
    expect(await calibrate(light, { dark })).toMatchObject({
      pixels: all(level),
      notes: [expect.stringContaining(note)],
    });
  });

  test('one hot pixel shows that a quiet dark is in counts', async () => {
    const shape = { width: 600, height: 200 };
    const values = new Float32Array(600 * 200).fill(1);
    const light = memoryFits(
      shape,
      values.map(() => 100),
    );
    values[1] = 40;
    const { pixels } = await calibrate(light, {
      dark: memoryFits(shape, values, { bitpix: -32 }),
    });
    expect(pixels.slice(0, 2)).toEqual([99, 60]);
  });

  test.each([30000, 1, 0.004])(
    'a flat near %d gives the same',
    async (unit) => {
      const flat = frame(
        [0.5, 1.5, 1, 1, 0.005, 1.995, 1, NaN].map((share) => unit * share),
      );
      expect((await calibrate(raw(399), { flat })).pixels).toEqual([
        798, 266, 399, 399, 399, 200, 399, 399,
      ]);
    },
  );

  test.each([0, NaN])('a flat of %d is refused', async (value) => {
    expect(await refusal(raw(1), { flat: frame(value) })).toEqual([
      'bad-input',
      expect.stringContaining('no light'),
    ]);
  });
});

describe('colour', () => {
  const mosaic = [55, 100, 55, 100, 100, 40, 100, 40];
  const tinted = [300, 100, 300, 100, 100, 700, 100, 700];

  test('a tinted flat leaves a mosaic’s colour alone', async () => {
    const result = await calibrate(raw(mosaic, { BAYERPAT: 'RGGB' }), {
      flat: raw(tinted),
    });
    expect(result).toMatchObject({
      pixels: mosaic,
      info: { bayerPattern: 'RGGB' },
    });
  });

  test('so it does with a pattern set by hand, and stored the other way up', async () => {
    const light = raw(mosaic, { ROWORDER: 'BOTTOM-UP' });
    light.patternByHand = 'RGGB';
    const flat = raw(turnOver(tinted, 4), { ROWORDER: 'TOP-DOWN' });
    expect(await calibrate(light, { flat })).toMatchObject({
      pixels: mosaic,
      info: { bayerPattern: 'RGGB' },
    });
  });

  test('and the planes of an RGB light', async () => {
    const rgb = (values) =>
      memoryFits({ width: 2, height: 1, channels: 3 }, values);
    const { pixels } = await calibrate(rgb([10, 30, 50, 50, 7, 7]), {
      flat: rgb([100, 300, 900, 900, 5, 5]),
    });
    expect(pixels).toEqual([20, 20, 50, 50, 7, 7]);
  });
});

test.each([
  ['TOP-DOWN', 'BOTTOM-UP', [95, 94, 93, 92, 99, 98, 97, 96]],
  ['BOTTOM-UP', 'BOTTOM-UP', [99, 98, 97, 96, 95, 94, 93, 92]],
  ['', 'BOTTOM-UP', [99, 98, 97, 96, 95, 94, 93, 92]],
])(
  'a "%s" light takes a "%s" dark the right way up',
  async (light, dark, pixels) => {
    const result = await calibrate(raw(100, { ROWORDER: light }), {
      dark: raw([1, 2, 3, 4, 5, 6, 7, 8], { ROWORDER: dark }),
    });
    expect(result.pixels).toEqual(pixels);
  },
);

test('a master of another size is refused with both sizes', async () => {
  const flat = memoryFits({ width: 2, height: 4 }, all(9));
  expect(await refusal(raw(1), { flat })).toEqual([
    'size-mismatch',
    'Calibration size mismatch: the flat is 2×4, the frames are 4×2',
  ]);
});

test('the header names only the masters that were used', async () => {
  const named = (name, level) => memoryFits(SHAPE, all(level), { name });
  const { cards } = await calibrate(raw(1100), {
    bias: named('b.fit', 1000),
    dark: named('night/d.fit', 1010),
  });
  expect(
    ['CALIBIAS', 'CALIBDRK', 'CALSTAT'].map((key) => findText(cards, key)),
  ).toEqual([null, 'd.fit', 'BD']);
});

describe('a dark whose header says nothing', () => {
  const night = createNight({ pattern: 'RGGB' });
  const warningsFor = async (exposure, sensor = night.sensor) => {
    const values = expose(sensor, { seed: 7, exposureSec: 60, ...exposure });
    const dark = memoryFits(
      sensor,
      turnOver(values, sensor.width).map((value) => value / 65535),
      {
        bitpix: -32,
        cards: { ROWORDER: 'BOTTOM-UP' },
      },
    );
    const light = memoryFits(night.sensor, night.counts(), {
      cards: { ROWORDER: 'TOP-DOWN' },
    });
    return (await calibrate(light, { dark })).warnings;
  };
  const strength = async (...options) =>
    Number(/(\d+)%/.exec(await warningsFor(...options))[1]);

  test('passes when it matches', async () =>
    expect(await warningsFor({})).toEqual([]));

  test('is caught by its hot pixels when it does not', async () => {
    const otherCamera = createSensor({ ...night.sensor, seed: 77 });
    expect(Math.abs((await strength({ tempC: -8 })) - 79)).toBeLessThan(3);
    expect(Math.abs((await strength({ exposureSec: 30 })) - 200)).toBeLessThan(
      5,
    );
    expect(await strength({}, otherCamera)).toBeLessThan(3);
  });

  test('is not blamed for hot pixels that clip in the light', async () => {
    const { sensor } = night;
    const clipped = (values) =>
      memoryFits(
        sensor,
        values.map((value) => Math.min(value, 4095)),
      );
    const dark = clipped(expose(sensor, { seed: 7, exposureSec: 60 }));
    expect(
      (await calibrate(clipped(night.counts()), { dark })).warnings,
    ).toEqual([]);
  });
});

describe('integer masters of another depth', () => {
  test('one spread over 32 bits is brought to counts', async () => {
    const dark = frame(1010 * 65537, {}, 32);
    expect(await calibrate(raw(1100), { dark })).toMatchObject({
      pixels: all(90),
      warnings: [],
    });
  });

  test('32-bit counts stay as they are', async () => {
    expect(
      (await calibrate(raw(1100), { dark: frame(1010, {}, 32) })).pixels,
    ).toEqual(all(90));
    expect(
      (await calibrate(frame(6e6), { dark: frame(5e6, {}, 32) })).pixels,
    ).toEqual(all(1e6));
  });

  test('an 8-bit one is refused for 16-bit lights', async () => {
    expect(await refusal(raw(1100), { dark: frame(4, {}, 8) })).toEqual([
      'bad-input',
      expect.stringContaining('is 8-bit'),
    ]);
  });
});
