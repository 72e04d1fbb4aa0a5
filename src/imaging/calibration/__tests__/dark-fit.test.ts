import { calibrateInMemory } from '@testing/calibrate';
import { memoryFits, memoryFrame } from '@testing/frames';
import { createNight, say, stackInMemory } from '@testing/lights';

import { findNumber, findText } from '@/fits/cards';
import { createJob } from '@/imaging/job';
import { createRandom } from '@/imaging/simulation/random';
import { createSensor, expose } from '@/imaging/simulation/sensor';
import { renderSky } from '@/imaging/simulation/sky';

import { fitDark } from '../dark-fit';
import { planLights } from '../plan-lights';

const job = createJob();
const FLOAT = { bitpix: -32 };

/** 60 s lights, from a sensor whose left quarter glows. */
const camera = (options = {}) => {
  const { sensor, sky } = createNight({ hotPixels: 120, ...options });
  const { width, darkCurrent, response } = sensor;
  const hot = [...darkCurrent.keys()].filter((i) => darkCurrent[i] > 1);
  darkCurrent.forEach(
    (_, i) => (darkCurrent[i] += i % width < width / 4 ? 2 : 0),
  );
  const light = renderSky(sensor, sky);
  let seed = 0;
  const counts = (more = {}) =>
    expose(sensor, { seed: ++seed, exposureSec: 60, light, ...more });
  const master = (
    seconds,
    { bias = 500, unit = 1, cards = {}, name = 'dark.fits', of = sensor } = {},
  ) =>
    memoryFits(
      sensor,
      of.darkCurrent.map(
        (rate) => Math.min(65535, bias + seconds * rate) / unit,
      ),
      { ...FLOAT, cards, name },
    );
  const errorAt = (pixels, i) => pixels[i] - light[i] * response[i];
  const mean = (values) => values.reduce((a, b) => a + b) / values.length;
  return {
    sensor,
    counts,
    light: (more?) => memoryFits(sensor, counts(more)),
    dark: master,
    bias: (options?) => master(0, { name: 'bias.fits', ...options }),
    /** Hot pixels that are off by more than their own noise explains. */
    leftOver: ([pixels], seconds = 60) =>
      hot.filter(
        (i) =>
          Math.abs(errorAt(pixels, i)) >
          250 + 5 * Math.sqrt(seconds * darkCurrent[i]),
      ).length,
    glow: ([pixels]) =>
      mean(
        [...pixels.keys()]
          .filter((i) => i % width < width / 4)
          .map((i) => errorAt(pixels, i)),
      ),
  };
};

describe.each([null, 'RGGB'])('with mosaic %s', (pattern) => {
  const { sensor, counts, light, dark, bias, leftOver, glow } = camera({
    pattern,
  });

  test.each([60, 60.2])(
    'a %d s dark fits, and comes off exactly',
    async (seconds) => {
      const values = counts();
      const { planes, formula, cards } = await calibrateInMemory(
        memoryFits(sensor, values),
        { bias: bias(), dark: dark(seconds) },
      );
      const stored = (i) => Math.fround(500 + seconds * sensor.darkCurrent[i]);
      expect(
        values.findIndex(
          (value, i) => Math.fround(value - stored(i)) !== planes[0][i],
        ),
      ).toBe(-1);
      expect(formula).toBe('light − dark · the bias is not needed');
      expect(findNumber(cards, 'CALIBSCL')).toBeNull();
    },
  );

  test.each([15, 54, 66.7, 90, 600])(
    'a %d s dark is scaled with a bias',
    async (seconds) => {
      const { planes, formula, cards, warnings } = await calibrateInMemory(
        light(),
        { bias: bias(), dark: dark(seconds) },
      );
      expect(leftOver(planes)).toBeLessThanOrEqual(1);
      expect(Math.abs(glow(planes))).toBeLessThan(2);
      expect((findNumber(cards, 'CALIBSCL') * seconds) / 60).toBeCloseTo(1, 1);
      expect(findText(cards, 'CALIBIAS')).toBe('bias.fits');
      expect(formula).toMatch(/^light − bias − \d\.\d\d × \(dark − bias\)$/);
      expect(
        warnings.filter((text) => text.includes('does not fit')),
      ).toHaveLength(Math.abs(seconds - 60) > 10 ? 1 : 0);
    },
  );

  test.each([30, 90])(
    'a %d s dark has its hot pixels scaled without one',
    async (seconds) => {
      const { planes, formula, cards, notes } = await calibrateInMemory(
        light(),
        {
          dark: dark(seconds),
        },
      );
      expect(leftOver(planes)).toBeLessThanOrEqual(3);
      expect((findNumber(cards, 'CALIBSCL') * seconds) / 60).toBeCloseTo(1, 1);
      expect(formula).toMatch(/^light − dark · hot pixels × (2\.00|0\.67)/);
      expect(notes).toEqual([expect.stringContaining('is scaled')]);
    },
  );
});

const { sensor, counts, light, dark, bias, leftOver, glow } = camera();

test('switched off, a dark comes off as it is and the warning stays', async () => {
  const { planes, formula, warnings } = await calibrateInMemory(light(), {
    bias: bias(),
    dark: dark(120),
    fitDark: false,
  });
  expect(leftOver(planes)).toBeGreaterThan(110);
  expect(formula).toBe('light − dark · the bias is not needed');
  expect(warnings).toEqual([expect.stringContaining('at 50% strength')]);
});

test('another camera’s dark leaves no pits', async () => {
  const other = createSensor({ ...sensor, seed: 77, hotPixels: 120 });
  const { planes, cards } = await calibrateInMemory(light(), {
    bias: bias(),
    dark: dark(60, { of: other }),
  });
  expect(planes[0].filter((value) => value < 400)).toHaveLength(0);
  expect(findNumber(cards, 'CALIBSCL')).toBeCloseTo(0, 2);
});

test.each([
  [
    'in 0–1',
    { bias: bias({ unit: 65535 }), dark: dark(90, { unit: 65535 }) },
    /0\.67 × \(dark − bias\)$/,
  ],
  [
    'with no bias in it',
    { bias: bias(), dark: dark(90, { bias: 0 }) },
    /bias − 0\.67 × dark$/,
  ],
])('a dark %s is scaled', async (_, masters, wanted) => {
  const { planes, formula } = await calibrateInMemory(light(), masters);
  expect(formula).toMatch(wanted);
  expect(leftOver(planes)).toBeLessThanOrEqual(1);
  expect(Math.abs(glow(planes))).toBeLessThan(2);
});

test('a bias of another offset takes no part', async () => {
  const { formula } = await calibrateInMemory(light(), {
    bias: bias({ bias: 200, cards: { OFFSET: 20 } }),
    dark: dark(90, { cards: { OFFSET: 50 } }),
  });
  expect(formula).toMatch(/^light − dark · hot pixels × 0\.67/);
});

test.each([
  ['the dark', 60, 300],
  ['the light', 300, 60],
])(
  'hot pixels that clip in %s leave nothing once scaled',
  async (_, exposureSec, seconds) => {
    const { planes } = await calibrateInMemory(light({ exposureSec }), {
      bias: bias(),
      dark: dark(seconds),
    });
    expect(leftOver(planes, exposureSec)).toBeLessThanOrEqual(3);
  },
);

test('hot pixels that warm at rates of their own are scaled, and mended', async () => {
  const { between } = createRandom(4);
  const darkCurrent = sensor.darkCurrent.map((rate) =>
    rate > 5 ? (rate / 1.6) * between(0.65, 1.35) : rate,
  );
  const { planes } = await calibrateInMemory(light(), {
    bias: bias(),
    dark: dark(60, { of: { darkCurrent } }),
  });
  expect(leftOver(planes)).toBeLessThanOrEqual(3);
});

test('each light of a warming night gets its own scale, and the warning counts them', async () => {
  const lights = [-10, -10, -10, -10, -4, -4, -4].map((tempC) =>
    light({ tempC }),
  );
  const { planes, warnings } = await stackInMemory(lights, {
    masters: { bias: bias(), dark: dark(60) },
    method: 'mean',
    alignment: 'none',
  });
  expect(leftOver(planes)).toBeLessThanOrEqual(1);
  expect(warnings.map(say)).toEqual([
    expect.stringMatching(/not fit 3 of 7 lights.* (199|20[01])/),
  ]);
});

test('a large sensor with few hot pixels is measured in a few reads of each light', async () => {
  const large = createSensor({
    seed: 3,
    width: 2000,
    height: 1500,
    hotPixels: 30,
    dustMotes: 0,
  });
  const file = memoryFits(
    large,
    large.darkCurrent.map((rate) => 900 + 30 * rate),
  );
  const plan = await planLights(
    file,
    {
      dark: memoryFits(
        large,
        large.darkCurrent.map((rate) => 500 + 60 * rate),
      ),
    },
    job,
  );
  const open = file.open.bind(file);
  const lengths = [];
  file.open = async () => {
    const source = await open();
    return {
      ...source,
      close: () => source.close(),
      read: (at, length) => (lengths.push(length), source.read(at, length)),
    };
  };
  expect((await fitDark(plan, plan.reference, job)).scale).toBeCloseTo(0.5, 2);
  expect(lengths.length).toBeLessThanOrEqual(12);
  expect(lengths.reduce((a, b) => a + b)).toBeLessThan(file.bytes.length / 2);
});

test('hot pixels lost in a bright sky’s noise give no false alarm', async () => {
  const faint = {
    ...sensor,
    darkCurrent: sensor.darkCurrent.map((rate) => rate / 40),
  };
  const plan = await planLights(
    memoryFits(
      sensor,
      expose(faint, { seed: 1, exposureSec: 60, readNoise: 150 }),
    ),
    { dark: dark(60, { of: faint }) },
    job,
  );
  for (let seed = 2; seed < 22; seed++) {
    const frame = await memoryFrame(
      sensor,
      expose(faint, { seed, exposureSec: 60, readNoise: 150 }),
    );
    expect((await fitDark(plan, frame, job)).misfit).toBeNull();
  }
});

test('an 8-bit camera’s dark is scaled', async () => {
  const inBytes = (values) =>
    memoryFits(
      sensor,
      values.map((value) => Math.round(value / 257)),
      { bitpix: 8 },
    );
  const capped = (exposureSec) =>
    inBytes(counts({ exposureSec, light: undefined }));
  const { cards } = await calibrateInMemory(inBytes(counts()), {
    bias: capped(0),
    dark: capped(120),
  });
  expect(findNumber(cards, 'CALIBSCL')).toBeCloseTo(0.5, 1);
});
