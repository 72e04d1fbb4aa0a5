import { memoryFits } from '@testing/frames';
import { createNight, say, stackInMemory, turnOver } from '@testing/lights';

import { debayerTile } from '@/imaging/basics/debayer';
import { median } from '@/imaging/basics/statistics';
import { renderPanel, renderSky } from '@/imaging/simulation/sky';

const [WIDTH, HEIGHT] = [320, 240];
const DITHERS = [
  [0, 0],
  [5, -3],
  [-7, 9],
  [12, 1],
  [-3, -11],
];
const mean = (values) => values.reduce((a, b) => a + b) / values.length;
const spread = (values) =>
  Math.sqrt(mean(values.map((value) => value ** 2)) - mean(values) ** 2);
const mastersOf = (night) => ({ dark: night.dark(), flat: night.flat() });

/** What is left of a stack's plane when the true sky is taken off, away from the stars. */
const residuals = (night, plane, where = (_x, _y) => true) => {
  const truth = renderSky(night.sensor, night.sky);
  const throughput = mean(night.sensor.response);
  return [...plane].flatMap((value, i) =>
    truth[i] < 1001 && where(i % WIDTH, Math.floor(i / WIDTH))
      ? [value - throughput * truth[i]]
      : [],
  );
};

test('60 hot pixels brighter than every star do not capture the alignment', async () => {
  const night = createNight({}, { brightest: 2500 });
  night.sensor.darkCurrent.forEach(
    (rate, i, rates) => (rates[i] = rate > 1 ? 500 + rate : rate),
  );
  const { offsets } = await stackInMemory(
    DITHERS.map((dither) => night.shoot(...dither)),
  );
  expect(offsets).toEqual(DITHERS);
});

test('a satellite trail is gone from 5 frames, where a mean keeps it', async () => {
  const night = createNight();
  const trail = (light) =>
    light.map((value, i) => value + (Math.floor(i / WIDTH) === 109 ? 600 : 0));
  const lights = DITHERS.map(([dx, dy], n) =>
    night.shoot(dx, dy, n === 2 ? trail : undefined),
  );
  const left = async (method) => {
    const { planes } = await stackInMemory(lights, {
      masters: mastersOf(night),
      method,
    });
    return mean(residuals(night, planes[0], (_, y) => y === 100));
  };
  expect(await left('mean')).toBeGreaterThan(100);
  expect(Math.abs(await left('sigma'))).toBeLessThan(4);
});

test.each(['header', 'hand'])(
  'colours survive odd shifts and a tinted flat, with the pattern from the %s',
  async (source) => {
    const night = createNight({ pattern: 'GRBG' });
    const star = { x: 160, y: 120, sigma: 3, peak: [30000, 15000, 5000] };
    night.sky.stars = [
      star,
      ...night.sky.stars.filter(({ x }) => Math.abs(x - 160) > 25),
    ];
    const shape = {
      ...night.sensor,
      pattern: source === 'header' ? 'GRBG' : null,
    };
    const lights = DITHERS.map((dither) =>
      memoryFits(shape, night.counts(...dither)),
    );
    if (source === 'hand') lights[0].patternByHand = 'GRBG';
    const panel = renderPanel(night.sensor, [9000, 20000, 40000]);
    const flat = memoryFits(
      shape,
      panel.map((level, i) => level * night.sensor.response[i]),
    );
    const { planes, offsets, info } = await stackInMemory(lights, {
      masters: { dark: night.dark(), flat },
    });
    expect([offsets, info.colourFormat]).toEqual([DITHERS, 'rgb']);
    const skies = planes.map(median);
    const fluxes = planes.map(
      (plane, channel) =>
        mean(
          plane.filter(
            (_, i) =>
              Math.hypot((i % WIDTH) - 160, Math.floor(i / WIDTH) - 120) < 12,
          ),
        ) - skies[channel],
    );
    expect(skies[0] / skies[1]).toBeCloseTo(0.7, 2);
    expect(skies[2] / skies[1]).toBeCloseTo(0.6, 2);
    expect(fluxes[0] / fluxes[1]).toBeCloseTo(2, 1);
    expect(fluxes[2] / fluxes[1]).toBeCloseTo(1 / 3, 2);
  },
);

test.each(['sigma', 'median'])(
  'by %s, edges stay at sky level as the sky fades',
  async (method) => {
    const night = createNight();
    const lights = DITHERS.map(([dx, dy], n) =>
      night.shoot(dx, dy, (light) => light.map((value) => value - 120 * n)),
    );
    const { planes } = await stackInMemory(lights, {
      masters: mastersOf(night),
      method,
    });
    for (const edge of [
      (x) => x === 0,
      (x) => x === WIDTH - 1,
      (_, y) => y === 0,
      (_, y) => y === HEIGHT - 1,
    ])
      expect(Math.abs(mean(residuals(night, planes[0], edge)))).toBeLessThan(6);
    expect(spread(residuals(night, planes[0]))).toBeLessThan(18);
  },
);

test('a mirrored frame is skipped with its reason, and leaves no trace', async () => {
  const night = createNight();
  const good = DITHERS.slice(0, 3).map((dither) => night.shoot(...dither));
  const mirrored = memoryFits(night.sensor, turnOver(night.counts(), WIDTH), {
    name: 'mirrored.fits',
  });
  const stack = await stackInMemory([good[0], mirrored, good[1], good[2]]);
  expect(
    stack.skipped.map(({ index, reason }) => [index, say(reason)]),
  ).toEqual([[1, expect.stringContaining('mirrored')]]);
  expect(stack.info.combinedCount).toBe(3);
  expect(stack.planes).toEqual((await stackInMemory(good)).planes);
});

test('a stack of 16 has a quarter of one frame’s noise', async () => {
  const night = createNight({ vignetting: 0, dustMotes: 0 });
  const lights = Array.from({ length: 16 }, (_, n) =>
    night.shoot(n % 5, -(n % 3)),
  );
  const { planes } = await stackInMemory(lights, { masters: mastersOf(night) });
  const oneFrame = Math.sqrt(1000 + 12 + 8 ** 2);
  expect(
    Math.abs(spread(residuals(night, planes[0])) / (oneFrame / 4) - 1),
  ).toBeLessThan(0.1);
});

describe.each([null, 'RGGB', 'rgb'])('lights of colour %s', (colour) => {
  const pattern = colour && 'RGGB';
  const night = createNight({ pattern });
  const whole = { x: 0, y: 0, width: WIDTH, height: HEIGHT };
  const shape = colour === 'rgb' ? { ...whole, channels: 3 } : night.sensor;
  const planesOf = (values) =>
    colour === 'rgb' ? debayerTile(values, whole, whole, pattern) : [values];
  const shots = DITHERS.slice(0, 3).map((dither) =>
    planesOf(night.counts(...dither)),
  );
  const file = (
    planes,
    edit = (plane) => plane,
    ROWORDER = 'TOP-DOWN',
    bitpix = -32,
  ) =>
    memoryFits(
      shape,
      planes.flatMap((plane) => [...edit(plane)]),
      { cards: { ROWORDER }, bitpix },
    );
  const masters = {
    dark: file(
      planesOf(night.sensor.darkCurrent.map((rate) => 500 + 60 * rate)),
    ),
  };

  test('stack the same when one is stored upside down and one runs 0–1', async () => {
    const plain = await stackInMemory(
      shots.map((shot) => file(shot)),
      { masters, method: 'median' },
    );
    const mixed = await stackInMemory(
      [
        file(shots[0]),
        file(shots[1], (plane) => turnOver(plane, WIDTH), 'BOTTOM-UP'),
        file(shots[2], (plane) => plane.map((value) => value / 65535)),
      ],
      { masters, method: 'median' },
    );
    expect(mixed.offsets).toEqual(DITHERS.slice(0, 3));
    expect(mixed.planes).toHaveLength(colour ? 3 : 1);
    mixed.planes.forEach((plane, channel) => {
      const errors = plane.map((value, i) =>
        Math.abs(value - plain.planes[channel][i]),
      );
      expect(errors.reduce((a, b) => Math.max(a, b))).toBeLessThan(0.02);
    });
  });
});
