import { memoryFits } from '@testing/frames';
import { createNight, say, stackChosen, stackInMemory } from '@testing/lights';

import { findText } from '@/fits/cards';
import { createJob } from '@/imaging/job';
import { measureLight } from '@/imaging/stars/measure-light';

const night = createNight({ width: 200, height: 160 });
const overcast = (light) => light.map(() => 3000);
const failure = (...request) =>
  stackInMemory(...request).then(
    () => null,
    (fault) => [fault.code, say(fault.phrase)],
  );
const plain = (values, options?) =>
  memoryFits({ width: values.length, height: 1 }, values, options);

test('the header keeps the reference’s true cards and records the stack', async () => {
  const colour = { ...night.sensor, pattern: 'RGGB' };
  const cards = {
    OBJECT: 'M 27',
    NCOMBINE: 9,
    XBAYROFF: 0,
    DATAMIN: 3,
    ROWORDER: 'TOP-DOWN',
  };
  const flatName = `平场 🌙 it's 100% ${'long '.repeat(20)}.fits`;
  const stack = await stackInMemory(
    [cards, { OBJECT: 'other' }].map((each) =>
      memoryFits(colour, night.counts(), { cards: each }),
    ),
    {
      masters: {
        dark: night.dark(),
        flat: memoryFits(colour, night.sensor.response, {
          name: flatName,
          bitpix: -32,
        }),
      },
    },
  );
  const values = (...keys) => keys.map((key) => findText(stack.cards, key));
  expect(
    values(
      'OBJECT',
      'ROWORDER',
      'NCOMBINE',
      'STACKMTH',
      'CALIBDRK',
      'CALIBFLT',
    ),
  ).toEqual(['M 27', 'TOP-DOWN', '2', 'sigma', 'dark.fits', flatName]);
  expect(
    values('BAYERPAT', 'XBAYROFF', 'DATAMIN', 'BZERO', 'CALIBIAS'),
  ).toEqual(Array(5).fill(null));
  expect(stack.info).toMatchObject({ bitpix: -32, channels: 3 });
});

test('a first light of another size is skipped, and masters go by the next', async () => {
  const odd = plain([1, 2], { name: 'odd.fits' });
  const lights = [odd, night.shoot(), night.shoot(3, 1)];
  const { frames, skipped } = await stackInMemory(lights, {
    masters: { dark: night.dark() },
  });
  expect(frames).toMatchObject([
    { index: 1, dx: 0, dy: 0 },
    { index: 2, dx: 3, dy: 1 },
  ]);
  expect(skipped).toMatchObject([{ index: 0 }]);
  expect(await failure(lights, { masters: { dark: odd } })).toEqual([
    'size-mismatch',
    expect.stringContaining('Calibration size mismatch'),
  ]);
});

test('a light whose header no longer fits the others ends the stack', async () => {
  const cards = { BAYERPAT: 'RGGB' };
  const edited = memoryFits(night.sensor, night.counts(), { cards });
  await expect(
    stackChosen([night.shoot(), night.shoot(), edited]),
  ).rejects.toMatchObject({
    fileName: edited.name,
    phrase: { key: 'stacking.otherPattern' },
  });
});

test('a light is placed by the stars that it is handed, or else by those of a search', async () => {
  const [first, second] = [night.shoot(), night.shoot(3, 1)];
  const { stars } = await measureLight(night.shoot(7, -4), createJob());
  const offsetOf = async (light) =>
    (await stackChosen([first, light])).offsets[1];
  expect(await offsetOf({ file: second, stars })).toEqual([7, -4]);
  expect(await offsetOf(second)).toEqual([3, 1]);
});

test.each([
  [null, 0],
  ['RGGB', 1],
  ['GBRG', 1],
  ['GBRG', 0, 60],
])(
  'lights of mosaic %s that state none get %d warning',
  async (pattern, count, height = 240) => {
    const { sensor, counts } = createNight({ pattern, height });
    const lights = [0, 3].map((dx) =>
      memoryFits({ ...sensor, pattern: null }, counts(dx)),
    );
    const { warnings } = await stackInMemory(lights);
    expect(warnings.map(say)).toEqual(
      Array(count).fill(expect.stringContaining('colour camera')),
    );
  },
);

test('a starless first light does not lead, and with no stars at all it is named as the cause', async () => {
  const first = night.shoot(0, 0, overcast);
  const { frames } = await stackInMemory([first, night.shoot(), night.shoot()]);
  expect(frames.map(({ index }) => index)).toEqual([1, 2]);
  expect(await failure([first, night.shoot(0, 0, overcast)])).toEqual([
    'too-few-frames',
    expect.stringContaining(`The reference, ${first.name}, has too few stars`),
  ]);
});

test('one usable frame is a failure, with the other’s reason', async () => {
  const second = night.shoot(0, 0, overcast);
  expect(await failure([night.shoot(), second])).toEqual([
    'too-few-frames',
    expect.stringContaining(`${second.name}: Too few stars`),
  ]);
});

test('too many lights are refused before any is opened', async () => {
  const file = { name: 'light.fits', open: jest.fn() };
  expect((await failure(Array(1001).fill(file)))[0]).toBe('too-large');
  expect(file.open).not.toHaveBeenCalled();
});

test('without alignment a mean is that of the pixels that are there, on the first light’s sky', async () => {
  const lights = [
    [10, 10, 20, 4, NaN],
    [30, 30, 60, NaN, NaN],
  ].map((values) => plain(values, { bitpix: -32 }));
  const { planes } = await stackInMemory(lights, {
    alignment: 'none',
    method: 'mean',
  });
  expect([...planes[0]]).toEqual([10, 10, 30, 4, 0]);
});

test.each([
  [[10, 20], 8, [2570, 5140]],
  [[2570 / 65535, 5140 / 65535], -32, [2570, 5140]],
])(
  'a light of %j is brought to the reference’s counts',
  async (values, bitpix, expected) => {
    const { planes } = await stackInMemory(
      [plain(expected), plain(values, { bitpix })],
      {
        alignment: 'none',
        method: 'mean',
      },
    );
    expect([...planes[0]].map(Math.round)).toEqual(expected);
  },
);

test.each([[[7]], [[7, 7, 7]], [[NaN, 3]]])(
  'frames of %j give a message or a plain result',
  async (values) => {
    const lights = [0, 1, 2].map(() => plain(values, { bitpix: -32 }));
    expect((await failure(lights))[1]).toContain('too few stars');
    for (const method of ['sigma', 'median']) {
      const { planes } = await stackInMemory(lights, {
        alignment: 'none',
        method,
      });
      expect([...planes[0]]).toEqual(values.map((value) => value || 0));
    }
  },
);

test('a light that is blank all over is not counted', async () => {
  const lights = [
    [5, 6],
    [NaN, NaN],
    [5, 6],
  ].map((values) => plain(values, { bitpix: -32 }));
  const { info, skipped } = await stackInMemory(lights, { alignment: 'none' });
  expect([info.combinedCount, skipped.map(({ index }) => index)]).toEqual([
    2,
    [1],
  ]);
});

test('progress goes forward through its stages, each to n of N', async () => {
  const reports = [];
  await stackChosen(
    [night.shoot(), night.shoot(1, 1), night.shoot(2, 2)],
    { masters: { dark: night.dark() } },
    createJob({ onProgress: (progress) => reports.push(progress) }),
  );
  const last = new Map(
    reports.map(({ stage, done, total }) => [stage, `${done}/${total}`]),
  );
  expect([...last]).toEqual([
    ['reading', '3/3'],
    ['measuring', '3/3'],
    ['aligning', '3/3'],
    ['calibrating', '3/3'],
    ['combining', '3/3'],
  ]);
  const fractions = reports.map(({ fraction }) => fraction);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test('with no alignment, a dark among the lights is skipped and mixed filters are named', async () => {
  const { skipped, warnings, planes } = await stackInMemory(
    [
      plain([10, 10, 20], { cards: { IMAGETYP: 'Light', FILTER: 'R' } }),
      plain([0, 0, 0], { cards: { IMAGETYP: 'Dark' } }),
      plain([30, 30, 60], { cards: { FILTER: 'G' } }),
    ],
    { alignment: 'none', method: 'mean' },
  );
  expect([...planes[0]]).toEqual([10, 10, 30]);
  expect(skipped.map(({ reason }) => say(reason))).toEqual([
    'Its header says it is a dark, not a light',
  ]);
  expect(warnings.map(say)).toEqual([expect.stringContaining('(R, G)')]);
});
