import { calibrateInMemory } from '@testing/calibrate';
import { memoryFits } from '@testing/frames';
import { stackGroups } from '@testing/lights';

import { findNumber } from '@/fits/cards';
import { meanOf, median } from '@/imaging/basics/statistics';
import { createRandom } from '@/imaging/simulation/random';

const [WIDTH, HEIGHT] = [400, 280];
const SKY = 300;
const draw = (at) =>
  Float32Array.from({ length: WIDTH * HEIGHT }, (_, i) =>
    at(i % WIDTH, Math.floor(i / WIDTH), i),
  );
const AMPLIFIER = (x, y) => 300 * Math.exp(-Math.hypot(x - 420, y - 90) / 60);

/** A camera whose 60 s dark holds 10 counts of current, `glow`, hot pixels, and a bias with columns. */
const camera = ({ pattern = null, glow = AMPLIFIER, shape = () => 0 } = {}) => {
  const { normal, between } = createRandom(5);
  const columns = Array.from({ length: WIDTH }, () => 2 * normal());
  const bias = draw((x, y) => 500 + columns[x] + shape(x, y));
  const hot = new Float32Array(WIDTH * HEIGHT);
  for (let n = 0; n < 150; n++)
    hot[Math.floor(between(0, hot.length))] = Math.exp(between(4, 9));
  // A camera's white balance amplifies the glow in one colour.
  const glows = draw((x, y) => glow(x, y) * (pattern && x & y & 1 ? 1.8 : 1));
  const file = (values, cards = {}, bitpix = -32) =>
    memoryFits({ width: WIDTH, height: HEIGHT, pattern }, values, {
      cards,
      bitpix,
    });
  const current = (heat, glowing, i) =>
    heat * (10 + hot[i]) + glowing * glows[i];
  return {
    file,
    bias: file(bias),
    dark: file(
      draw((x, y, i) => bias[i] + current(1, 1, i) + 0.5 * normal()),
      { EXPTIME: 60 },
    ),
    /** With the sky and the noise that are rightly left of it. */
    shoot(heat, glowing, EXPTIME = 60, sky = () => SKY, unit = 1) {
      const truth = draw((x, y, i) => {
        const own = sky(x, y);
        return own + Math.sqrt(own + current(heat, glowing, i)) * normal();
      });
      const counts = truth.map(
        (value, i) =>
          Math.round(value + bias[i] + current(heat, glowing, i)) / unit,
      );
      return { truth, light: file(counts, { EXPTIME }, unit > 1 ? -32 : 16) };
    },
    /** The worst mean error of one colour in a 20 px square, and the hot pixels that are off by over 5σ of the sky and 4σ of their own. */
    errorsOf(pixels, truth) {
      const errors = pixels.map((value, i) => value - truth[i]);
      const level = median(errors);
      const squares = new Map();
      let specks = 0;
      errors.forEach((error, i) => {
        const [x, y] = [i % WIDTH, Math.floor(i / WIDTH)];
        const own = [(x / 20) | 0, (y / 20) | 0, x & 1, y & 1].join();
        if (!squares.has(own)) squares.set(own, []);
        if (!hot[i]) squares.get(own).push(error - level);
        else if (Math.abs(error) > 90 + 4 * Math.sqrt(2 * hot[i])) specks++;
      });
      const means = [...squares.values()].map((all) => Math.abs(meanOf(all)));
      return { printed: Math.max(...means), specks, errors };
    },
  };
};

const calibrated = async (own, { light, truth }, masters) => {
  const result = await calibrateInMemory(light, { dark: own.dark, ...masters });
  return { ...result, ...own.errorsOf(result.planes[0], truth) };
};

describe.each([
  ['with a bias', null, true],
  ['with no bias', null, false],
  ['in a mosaic with a bias', 'RGGB', true],
  ['in a mosaic with no bias', 'RGGB', false],
])('%s, no glow is printed and no pit is left', (_, pattern, hasBias) => {
  const own = camera({ pattern });
  test.each([
    ['4 °C colder', 0.63, 1, 60],
    ['1 °C colder', 0.89, 1, 60],
    ['a tenth shorter', 0.9, 0.9, 54],
    ['half as long, and 6 °C warmer', 1, 0.5, 30],
    ['shorter and colder', 0.4, 2 / 3, 40],
    ['warmer, with a glow that warms too', 1.6, 1.6, 60],
  ])('in a light that is %s', async (_, ...shot) => {
    const { printed, specks } = await calibrated(own, own.shoot(...shot), {
      bias: hasBias ? own.bias : null,
    });
    expect(printed).toBeLessThan(pattern ? 7 : 4);
    expect(specks).toBe(0);
  });
});

const plain = camera();

test('the formula and the header give the glow’s own scale', async () => {
  const shot = plain.shoot(0.5, 1);
  const both = await calibrated(plain, shot, { bias: plain.bias });
  expect(both.formula).toBe(
    'light − bias − 0.50 × (dark − bias) · glow × 1.00',
  );
  expect(findNumber(both.cards, 'CALIBGLW')).toBe(1);
  expect((await calibrated(plain, plain.shoot(1, 0.5, 30))).formula).toBe(
    'light − dark · glow × 0.50',
  );
});

test('a dark that fits stays as it is, whatever its header says', async () => {
  const { formula } = await calibrated(plain, plain.shoot(1, 1, 30));
  expect(formula).toBe('light − dark');
});

test('with no bias, the bias’s columns and its ramp are not scaled', async () => {
  const own = camera({ glow: () => 0, shape: (x) => 40 * Math.exp(-x / 25) });
  const { printed, errors } = await calibrated(own, own.shoot(3, 3, 180));
  const means = Array.from({ length: WIDTH }, (_, x) =>
    median(Array.from({ length: HEIGHT }, (_, y) => errors[y * WIDTH + x])),
  );
  expect(printed).toBeLessThan(1);
  expect(Math.max(...means) - Math.min(...means)).toBeLessThan(1);
});

test('a gradient of current across the frame warms with the hot pixels', async () => {
  const own = camera({ glow: (x, y) => 0.1 * x + 0.05 * y });
  const { printed } = await calibrated(own, own.shoot(2, 2), {
    bias: own.bias,
  });
  expect(printed).toBeLessThan(1);
});

test('where a nebula hides the glow, it goes by the exposure', async () => {
  const nebula = (x, y) =>
    3000 + 2000 * Math.sin(x / 11 + y / 37) * Math.sin(y / 13 - x / 47);
  const { printed } = await calibrated(
    plain,
    plain.shoot(0.4, 2 / 3, 40, nebula),
  );
  expect(printed).toBeLessThan(4);
});

test('glow in all four corners is told from vignetting, and draws no warning of corners', async () => {
  const out = (x, y) => ((x - 200) ** 2 + (y - 140) ** 2) / 59600;
  const own = camera({ glow: (x, y) => 200 * out(x, y) ** 2 });
  const flat = draw((x, y) => 1 - 0.4 * out(x, y) ** 2);
  const { light, truth } = own.shoot(
    0.5,
    1,
    60,
    (x, y) => 600 * flat[y * WIDTH + x],
  );
  const { planes, warnings } = await calibrateInMemory(light, {
    bias: own.bias,
    dark: own.dark,
    flat: own.file(flat),
  });
  const mean = meanOf(flat);
  const undivided = planes[0].map((value, i) => (value * flat[i]) / mean);
  expect(own.errorsOf(undivided, truth).printed).toBeLessThan(4);
  expect(warnings).not.toContainEqual(expect.stringContaining('corners'));
});

test.each([1, 65535])(
  'a stack of cooling and shorter lights has no glow, with a second group in units of %d',
  async (unit) => {
    const shots = [
      plain.shoot(1, 1),
      plain.shoot(0.7, 1),
      plain.shoot(0.5, 0.5, 30, undefined, unit),
      plain.shoot(1, 0.5, 30, undefined, unit),
    ];
    const { planes } = await stackGroups(
      [shots.slice(0, 2), shots.slice(2)].map((own) => ({
        lights: own.map(({ light }) => light),
        masters: { dark: plain.dark },
      })),
      { alignment: 'none', method: 'mean' },
    );
    const truth = draw((x, y, i) => meanOf(shots.map(({ truth }) => truth[i])));
    const { printed, specks } = plain.errorsOf(planes[0], truth);
    expect(printed).toBeLessThan(2);
    expect(specks).toBe(0);
  },
);
