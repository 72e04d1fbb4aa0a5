import { memoryFits } from '@testing/frames';
import { say, stackChosen, stackInMemory } from '@testing/lights';
import { drawLight, FIELD, lightFile, starField } from '@testing/star-frames';

import { findNumber, findText } from '@/fits/cards';
import { median } from '@/imaging/basics/statistics';
import { createRandom } from '@/imaging/simulation/random';
import { skipHeading } from '@/imaging/stack/skip-heading';

const STARS = starField(1);
const MOVES = [
  [0, 0],
  [3, -5],
  [7, 2],
  [-11, 9],
];
const drifting = (options = () => ({})) =>
  MOVES.map(([dx, dy], n) =>
    lightFile(STARS, { placement: { dx, dy }, ...options(n) }),
  );
const good = drifting();
const reasonsOf = ({ skipped }) =>
  skipped.map(({ index, reason }) => [index, say(reason)]);
const usedIn = ({ frames }) => frames.map(({ index }) => index);

test('bad lights are left out with their reasons, and the first good one leads', async () => {
  const bad = [{ sky: 8000 }, { clear: () => 0.3 }, { clear: () => 0 }].map(
    (options) => lightFile(STARS, options),
  );
  const stack = await stackInMemory([...bad, ...good]);
  expect(
    stack.skipped.map(({ reason }) => say({ key: skipHeading(reason) })),
  ).toEqual(['Bright sky', 'Cloud', 'Cloud']);
  expect(stack.planes).toEqual((await stackInMemory(good)).planes);
});

/** Lights of these stars and moves, on one sensor with 30 ragged clumps of hot pixels. */
const amongClumps = (sensorSeed, shots) => {
  const { between } = createRandom(sensorSeed);
  const clumps = new Float32Array(FIELD.width * FIELD.height);
  for (let n = 0; n < 30; n++) {
    const at = Math.floor(between(5, 350)) * 480 + Math.floor(between(5, 470));
    const charge = Math.exp(between(5.5, 9.5));
    for (let pixel = 0; pixel < 9; pixel++)
      clumps[at + 480 * Math.floor(pixel / 3) + (pixel % 3)] =
        charge * Math.exp(between(-4, 0));
  }
  return shots.map(([stars, [dx, dy]], seed) =>
    memoryFits(
      FIELD,
      drawLight(stars, { seed, placement: { dx, dy } }).map((value, i) =>
        Math.min(65535, value + clumps[i]),
      ),
    ),
  );
};

test('a clouded first light does not hold the others on its hot clumps', async () => {
  const lights = amongClumps(3, [
    [[], [0, 0]],
    ...MOVES.map((move) => [STARS, move]),
  ]);
  const stack = await stackInMemory(lights);
  expect([usedIn(stack), stack.offsets]).toEqual([[1, 2, 3, 4], MOVES]);
  await expect(stackInMemory(lights.slice(0, 2))).rejects.toThrow();
});

test.each([1, 4])(
  '%d stars are refused, not outvoted by clumps or fitted to some',
  async (count) => {
    for (let seed = 1; seed <= 12; seed++) {
      const { between } = createRandom(100 + seed);
      const stars = Array.from({ length: count }, () => ({
        x: between(40, 440),
        y: between(40, 320),
        peak: between(2000, 9000),
      }));
      const outcome = await stackInMemory(
        amongClumps(
          seed,
          MOVES.slice(0, 2).map((move) => [stars, move]),
        ),
      ).catch(({ code }) => ({ offsets: code }));
      expect([seed, outcome.offsets]).toEqual([seed, 'too-few-frames']);
    }
  },
);

test('two lights of another field do not outvote the rest', async () => {
  const strays = [0, 1].map(() => lightFile(starField(9)));
  expect(usedIn(await stackInMemory([...strays, ...good]))).toEqual([
    2, 3, 4, 5,
  ]);
});

test.each(['m1_1.fits', 'l (2).fits'])(
  'a file counts once, and its copy %s is the one named',
  async (copyName) => {
    const counts = drawLight(STARS, { seed: 900 });
    const [copy, original] = [copyName, 'm1.fits'].map((name) =>
      memoryFits(FIELD, counts, { name }),
    );
    const stack = await stackInMemory([copy, original, good[1], good[1]]);
    expect(reasonsOf(stack)).toEqual([
      [0, 'It is a copy of m1.fits'],
      [3, `It is a copy of ${good[1].name}`],
    ]);
  },
);

test.each([
  [{ STACKCNT: 40 }, 'It is a finished stack, among single lights'],
  [
    { CALSTAT: 'BDF' },
    'It is already calibrated, and the other lights are raw',
  ],
])(
  'a first frame with %j is named, and the lights keep their dark',
  async (cards, reason) => {
    const dark = memoryFits(FIELD, new Float32Array(480 * 360).fill(500));
    const stack = await stackInMemory([lightFile(STARS, { cards }), ...good], {
      masters: { dark },
    });
    expect(reasonsOf(stack)).toEqual([[0, reason]]);
    expect(median(stack.planes[0])).toBeCloseTo(300, -1);
  },
);

describe('each light is debayered', () => {
  const TINTS = { RGGB: [0.5, 1, 1, 0.25], BGGR: [0.25, 1, 1, 0.5] };
  const expectColours = async (lights) => {
    const { frames, planes } = await stackInMemory(lights);
    expect(frames).toHaveLength(4);
    planes.forEach((plane, channel) =>
      expect(median(plane)).toBeCloseTo([650, 800, 575][channel], -1),
    );
  };

  test('by its own card', () =>
    expectColours(
      drifting((n) => {
        const BAYERPAT = n === 0 ? 'RGGB' : 'BGGR';
        return { cards: { BAYERPAT }, tint: TINTS[BAYERPAT] };
      }),
    ));

  test('by another’s, if it has none', () =>
    expectColours(
      drifting((n) => ({
        cards: n === 2 ? { BAYERPAT: 'BGGR' } : {},
        tint: TINTS.BGGR,
      })),
    ));

  test('by the pattern set by hand on the first, even if that is left out', () => {
    const wrong = { cards: { BAYERPAT: 'RGGB' }, tint: TINTS.BGGR };
    const first = lightFile(STARS, { ...wrong, clear: () => 0 });
    first.patternByHand = 'BGGR';
    return expectColours([first, ...drifting(() => wrong)]);
  });
});

test('X-Trans is refused by name', async () => {
  const cards = { BAYERPAT: 'GGRGGBGGBGGRBRGRBGGGBGGRGGRGGBRBGBRG' };
  const fault = await stackInMemory(drifting(() => ({ cards }))).catch(
    (error) => error,
  );
  expect(say(fault.phrase)).toContain('X-Trans');
});

test('lights that have only drifted give the same file under Rotation and Translation', async () => {
  const lights = drifting((n) => ({
    placement: { dx: 2.3 * n, dy: -1.2 * n, angle: 0.02 * n },
  }));
  const { planes, frames } = await stackInMemory(lights);
  expect(
    await stackInMemory(lights, { alignment: 'translation' }),
  ).toMatchObject({ planes, frames });
});

test('the header gives the total exposure, and no card that has become false', async () => {
  const cards = { TOTALEXP: 60, CALIBDRK: 'old.fits', KAPPA: 3, OBJECT: 'M 1' };
  const stack = await stackInMemory(
    drifting((n) => ({ cards: { ...cards, EXPTIME: 60 + n / 10 } })),
    { method: 'mean' },
  );
  expect([stack.exposureSec, findNumber(stack.cards, 'LIVETIME')]).toEqual([
    240.6, 240.6,
  ]);
  expect(Object.keys(cards).map((key) => findText(stack.cards, key))).toEqual([
    null,
    null,
    null,
    'M 1',
  ]);
});

test('stacks that are stacked again add up their totals', async () => {
  const stacks = drifting((n) => ({
    cards: { NCOMBINE: 10, ...(n > 0 && { LIVETIME: 500 }) },
  }));
  expect((await stackInMemory(stacks)).exposureSec).toBe(600 + 3 * 500);
});

test('a stack opens each light and master twice at most', async () => {
  const plain = (level) =>
    memoryFits(FIELD, new Float32Array(480 * 360).fill(level));
  const opens = new Map();
  const counted = (file) => ({
    name: file.name,
    open() {
      opens.set(file, (opens.get(file) ?? 0) + 1);
      return file.open();
    },
  });
  await stackChosen([...good, lightFile(starField(9))].map(counted), {
    masters: { dark: counted(plain(500)), flat: counted(plain(20000)) },
  });
  expect([...opens.values()]).toEqual(Array(7).fill(2));
});
