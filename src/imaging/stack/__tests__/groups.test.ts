import { memoryFits } from '@testing/frames';
import { createNight, say, stackGroups, turnOver } from '@testing/lights';

import { findText } from '@/fits/cards';

const { sensor } = createNight({ width: 160, height: 120 });
const { width, height } = sensor;
const draw = (at) =>
  Array.from({ length: width * height }, (_, i) =>
    at(i % width, Math.floor(i / width)),
  );
const SKY = 1000;
const MEAN = { alignment: 'none', method: 'mean' };

/** A night with its own dust and dark, whose calibrated lights are an even sky. */
const night = (n, { unit = 1, turned = false, offset = 0 } = {}) => {
  const response = (x, y) =>
    1 -
    (0.3 * ((x - 80) ** 2 + (y - 60) ** 2)) / 1e4 -
    (Math.hypot(x - 40 * n, y - 30) < 8 ? 0.1 : 0);
  const mean = draw(response).reduce((a, b) => a + b) / (width * height);
  const dark = (x, y) => 500 + 20 * n + ((7 * x + 3 * n * y) % 5);
  const file = (name, at, cards = {}) =>
    memoryFits(sensor, turned ? turnOver(draw(at), width) : draw(at), {
      name: `${name}${n}.fits`,
      bitpix: -32,
      cards,
    });
  const light = () =>
    file(
      'light',
      (x, y) => ((SKY * response(x, y)) / mean + dark(x, y) + offset) / unit,
      { ROWORDER: turned ? 'BOTTOM-UP' : 'TOP-DOWN' },
    );
  return {
    lights: [light(), light()],
    masters: { dark: file('dark', dark), flat: file('flat', response) },
  };
};

const worstOff = ([pixels], level = SKY) =>
  pixels.reduce((worst, value) => Math.max(worst, Math.abs(value - level)), 0);

test('each night takes its own masters, and the header and the result say which', async () => {
  const groups = [night(1), night(2)];
  const { planes, frames, cards, warnings } = await stackGroups(groups, MEAN);
  expect(worstOff(planes)).toBeLessThan(0.01);
  expect(warnings).toEqual([]);
  expect(frames.map(({ index, masters }) => [index, masters])).toEqual(
    [0, 1, 2, 3].map((n) => [n, { bias: null, ...groups[n >> 1].masters }]),
  );
  expect(
    ['CALIBDRK', 'CALIBD2', 'CALIBFLT', 'CALIBF2'].map((key) =>
      findText(cards, key),
    ),
  ).toEqual(['dark1.fits', 'dark2.fits', 'flat1.fits', 'flat2.fits']);
  expect(cards.find(({ key }) => key === 'CALIBF2').comment).toBe(
    'master flat for 2 of 4',
  );
});

test.each([
  ['in 0–1', {}, { unit: 65535 }, 1],
  ['in counts among 0–1', { unit: 65535 }, {}, 65535],
  [
    'stored the other way up, with masters that do not say so',
    {},
    { turned: true },
    1,
  ],
])('a night %s comes out as the first does', async (_, first, second, unit) => {
  const groups = [night(1, first), night(2, second)];
  const { planes } = await stackGroups(groups, MEAN);
  expect(unit * worstOff(planes, SKY / unit)).toBeLessThan(0.01);
});

test('corners are checked in every group, and said once where they agree', async () => {
  const warningsOf = async (...groups) =>
    (await stackGroups(groups, MEAN)).warnings.map(say);
  const wrong = () => night(2, { offset: 400 });
  expect(await warningsOf(night(1), wrong())).toEqual([
    expect.stringMatching(
      /^In 2 of 4 lights, such as light2.fits: Calibrated corners are \d+% too bright/,
    ),
  ]);
  expect(await warningsOf(wrong(), wrong())).toEqual([
    expect.stringMatching(/^Calibrated corners/),
  ]);
});

test('a later group’s master of another size is refused', async () => {
  const dark = memoryFits({ width: 2, height: 1 }, [1, 2]);
  await expect(
    stackGroups([night(1), { ...night(2), masters: { dark } }], MEAN),
  ).rejects.toMatchObject({ code: 'size-mismatch' });
});

test('a flat that groups share is opened and read as for one group, and named once', async () => {
  const shape = { width: 64, height: 2400 };
  const even = (value, name) =>
    memoryFits(shape, Array(64 * 2400).fill(value), { name });
  const stackIn = async (count) => {
    const flat = even(3000, 'flat.fits');
    const [opens, reads] = ['open', 'read'].map((f) => jest.spyOn(flat, f));
    const groups = Array.from({ length: count }, () => ({
      lights: Array.from({ length: 4 / count }, () => even(900)),
      masters: { dark: even(500), flat },
    }));
    const { cards } = await stackGroups(groups, MEAN);
    const bytes = reads.mock.calls.reduce((sum, [, size]) => sum + size, 0);
    return { opens: opens.mock.calls.length, bytes, cards };
  };
  const [one, four] = [await stackIn(1), await stackIn(4)];
  expect(four.opens).toBe(one.opens);
  // Each group samples a few rows for its sky and corners.
  expect(four.bytes / one.bytes).toBeLessThan(1.1);
  expect(findText(four.cards, 'CALIBF2')).toBeNull();
});
