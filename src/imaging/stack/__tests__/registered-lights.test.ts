import { memoryFits } from '@testing/frames';
import { stackChosen } from '@testing/lights';

import { meanOf } from '@/imaging/basics/statistics';
import { createRandom } from '@/imaging/simulation/random';

const SIZE = { width: 240, height: 160 };
const SKY = 1000;

const covers = (degrees, i) => {
  const [x, y] = [(i % 240) - 119.5, Math.floor(i / 240) - 79.5];
  const [cos, sin] = [Math.cos, Math.sin].map((f) => f(degrees / 57.3));
  return Math.abs(cos * x + sin * y) < 120 && Math.abs(cos * y - sin * x) < 80;
};
const shoot = (valueAt) =>
  Float32Array.from({ length: 240 * 160 }, (_, i) => valueAt(i));
const stackOf = async (lights, bitpix, method) =>
  (
    await stackChosen(
      lights.map((values) => memoryFits(SIZE, values, { bitpix })),
      { alignment: 'none', method },
    )
  ).planes[0];

test.each([
  [16, 1, 'mean', [0, 14, 28, 42, 56]],
  [16, 1, 'sigma', [56, 42, 28, 14, 0]],
  [-32, 1, 'median', [0, 14, 28, 42, 56]],
  [-32, 65535, 'sigma', [56, 42, 28, 14, 0]],
])(
  'zero borders are missing at BITPIX %i, over %i, in a %s',
  async (bitpix, white, method, turns) => {
    const random = createRandom(1);
    const lights = turns.map((degrees, n) =>
      shoot((i) =>
        covers(degrees, i) ? (SKY + 40 * n + 5 * random.normal()) / white : 0,
      ),
    );
    const stack = await stackOf(lights, bitpix, method);
    const wrong = stack.filter(
      (value) => !(Math.abs(value * white - SKY) < 30),
    );
    expect(wrong.length).toBe(0);
  },
);

test.each([16, -32])(
  'a camera at offset 0 keeps its zeros at BITPIX %i',
  async (bitpix) => {
    const random = createRandom(2);
    // Its first row is dead, and over a quarter of the rest is clipped.
    const lights = [0, 1, 2, 3].map(() =>
      shoot((i) =>
        i < 240 ? 0 : Math.max(0, Math.round(3 + 4 * random.normal())),
      ),
    );
    const stack = await stackOf(lights, bitpix, 'mean');
    expect(meanOf([...stack])).toBeCloseTo(
      meanOf(lights.map((values) => meanOf([...values]))),
      2,
    );
  },
);
