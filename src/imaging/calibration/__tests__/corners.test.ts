import { calibrateInMemory } from '@testing/calibrate';
import { memoryFits, memoryFrame } from '@testing/frames';
import { createNight } from '@testing/lights';

import { createJob } from '@/imaging/job';
import { measureFlatness } from '@/imaging/measure/flatness';
import { expose } from '@/imaging/simulation/sensor';
import { renderSky } from '@/imaging/simulation/sky';

describe.each([
  [1, null],
  [2, 'RGGB'],
])('seed %d, mosaic %s', (seed, pattern) => {
  const [width, height] = [480, 320];
  const { sensor, sky } = createNight(
    { seed, width, height, pattern, vignetting: 0.35 },
    { seed, background: [200, 300, 150] },
  );
  const clear = renderSky(sensor, sky);
  /** `more` is further light, by the place from −1 to 1 along the diagonal. */
  const light = ({ more = (_x, _y) => 0, current = 0, cards = {} } = {}) =>
    memoryFits(
      sensor,
      expose(sensor, {
        seed,
        exposureSec: 60,
        biasLevel: 500 + current,
        light: clear.map(
          (value, i) =>
            value + more(((i % width) - 240) / 288, (i / width - 160) / 288),
        ),
      }),
      { cards },
    );
  const float = (values, cards = {}) =>
    memoryFits(sensor, values, { bitpix: -32, cards });
  const dark = (level, cards?) =>
    float(
      sensor.darkCurrent.map((rate) => level + 60 * rate),
      cards,
    );
  const bias = (level = 500, cards?) =>
    float(
      clear.map(() => level),
      cards,
    );
  const flat = float(sensor.response);

  const outcome = async (frame, masters) => {
    const result = await calibrateInMemory(frame, { flat, ...masters });
    const calibrated = await memoryFrame(sensor, result.planes[0], {
      bitpix: -32,
    });
    return {
      ...result,
      corners: await measureFlatness(calibrated, createJob()),
    };
  };
  const galaxy = (size, peak) => (x, y) =>
    peak * Math.exp(-(x * x + y * y) / 2 / size ** 2);

  test.each([
    ['an even sky', undefined],
    ['the Moon’s gradient', (x, y) => 300 + 200 * x + 150 * y],
    ['a galaxy', galaxy(0.15, 2000)],
    ['a galaxy that fills the frame', galaxy(0.45, 600)],
    ['a faint, wide nebula', galaxy(0.4, 60)],
    [
      'a town’s glow in one corner',
      (x, y) => 100 * Math.exp(3 * (x + y - 1.4)),
    ],
  ])('right masters get no warning under %s', async (_, more) =>
    expect(
      (await outcome(light({ more }), { dark: dark(500) })).warnings,
    ).toEqual([]),
  );

  test.each([
    [
      'a bias-free dark',
      { dark: dark(0) },
      /too bright\. The dark has probably had its bias removed/,
    ],
    [
      'a bias of a lower offset',
      { bias: bias(350) },
      /too bright\. The bias probably takes off too little/,
    ],
    [
      'a dark of a higher offset',
      { dark: dark(560) },
      /too dark\. The dark probably takes off too much/,
    ],
  ])('%s is named, under a gradient too', async (_, masters, cause) => {
    const { warnings, corners } = await outcome(light(), masters);
    expect(warnings[0]).toMatch(cause);
    expect(
      Math.abs(/\d+/.exec(warnings[0])[0] - 100 * Math.abs(corners - 1)),
    ).toBeLessThan(4);
    expect(
      (await outcome(light({ more: (x) => 60 * x }), masters)).warnings[0],
    ).toMatch(cause);
  });

  test.each([30, 300, 480, 900])(
    'a bias-free dark of %d counts with no card is found beside a bias',
    async (current) => {
      const { formula, corners, warnings } = await outcome(light({ current }), {
        bias: bias(),
        dark: dark(current),
      });
      expect([formula, warnings]).toEqual(['(light − bias − dark) / flat', []]);
      expect(Math.abs(corners - 1)).toBeLessThan(0.02);
    },
  );

  test('its level alone finds it, with no flat', async () => {
    const { formula } = await outcome(light({ current: 400 }), {
      bias: bias(),
      dark: dark(400),
      flat: null,
    });
    expect(formula).toBe('light − bias − dark');
  });

  test.each([
    ['a few counts under its bias', bias(520), dark(500)],
    [
      'of another offset than the bias',
      bias(1500, { OFFSET: 150 }),
      dark(500, { OFFSET: 50 }),
    ],
    ['under a bias that the light cannot hold as well', bias(700), dark(500)],
  ])('a dark %s is whole', async (_, bias, dark) =>
    expect((await outcome(light(), { bias, dark })).formula).toMatch(
      /^\(light − dark\)/,
    ),
  );

  describe('a flat that holds its bias', () => {
    const raw = sensor.response.map((share) => 500 + 2000 * share);
    const masters = {
      bias: bias(),
      dark: dark(500),
      flat: memoryFits(sensor, raw),
    };

    test('is suspected', async () =>
      expect((await outcome(light(), masters)).warnings).toEqual([
        expect.stringContaining('too dark. The flat may still hold its bias'),
      ]));

    test.each([
      ['counts', masters.flat],
      ['0–1', float(raw.map((value) => value / 65535))],
    ])('loses it once the user says so, in %s', async (_, flat) => {
      const { formula, corners, warnings } = await outcome(light(), {
        ...masters,
        flat,
        flatHoldsBias: true,
      });
      expect([formula, warnings]).toEqual([
        '(light − dark) / (flat − bias)',
        [],
      ]);
      expect(Math.abs(corners - 1)).toBeLessThan(0.015);
    });

    test('asks for a bias', () =>
      expect(
        outcome(light(), { ...masters, bias: null, flatHoldsBias: true }),
      ).rejects.toMatchObject({
        phrase: { key: 'calibration.flatNeedsBias' },
      }));
  });
});
