import { memoryFits } from '@testing/frames';
import { say, stackChosen, stackGroups, turnOver } from '@testing/lights';

import { findNumber, findText } from '@/fits/cards';
import { debayerTile } from '@/imaging/basics/debayer';
import { placerFor, UNMOVED } from '@/imaging/basics/placement';
import { meanOf, median } from '@/imaging/basics/statistics';
import { createSensor, expose } from '@/imaging/simulation/sensor';
import { createSky, renderSky } from '@/imaging/simulation/sky';

const [WIDTH, HEIGHT] = [384, 256];
const SIZE = { width: WIDTH, height: HEIGHT };
const READ_VARIANCE = 8 ** 2 + 12;
const sensorOf = (options = {}) =>
  createSensor({
    seed: 1,
    ...SIZE,
    hotPixels: 0,
    vignetting: 0,
    dustMotes: 0,
    ...options,
  });
const MONO = sensorOf();
const MOSAIC = sensorOf({ pattern: 'RGGB' });
const FIELD = createSky(MONO, {
  seed: 2,
  stars: 120,
  brightest: 15000,
  background: [0, 0, 0],
});
const STARS = renderSky(MONO, FIELD);

let seed;
beforeEach(() => {
  seed = 100;
});

const at = (value, i) =>
  typeof value === 'number'
    ? value
    : value((i % WIDTH) / WIDTH, Math.floor(i / WIDTH) / HEIGHT);

/** `sky`, the stars' `share` and what is left `open` of both are numbers, or functions of x and y from 0 to 1. */
const counts = ({
  sky = 300,
  share = 1,
  open = 1,
  gain = 1,
  sensor = MONO,
  field = FIELD,
  ...placement
} = {}) => {
  const place = placerFor({ ...UNMOVED, ...placement }, SIZE);
  const moved = (glows) =>
    glows.map((glow) => ({ ...glow, ...place(glow.x, glow.y) }));
  const light = renderSky(sensor, {
    ...field,
    stars: moved(field.stars),
    nebula: moved(field.nebula),
  }).map((value, i) => (value * at(share, i) + at(sky, i)) * at(open, i));
  return expose(sensor, { seed: seed++, exposureSec: 60, light }).map((value) =>
    Math.min(65535, 500 + gain * (value - 500)),
  );
};
const shoot = (count, { cards = {}, ...options } = {}) =>
  Array.from({ length: count }, () =>
    memoryFits(options.sensor ?? MONO, counts(options), {
      name: `${seed}.fits`,
      cards,
    }),
  );

const skyOf = (plane, where = (_x, _y) => true) =>
  plane.filter((_, i) => STARS[i] < 0.5 && at(where, i));
const spreadOf = (values) => {
  const middle = median(values);
  return 1.4826 * median(values.map((value) => Math.abs(value - middle)));
};
/** From the lowest to the highest of 6 × 4 squares of sky. */
const unevennessOf = (plane) => {
  const squares = Array.from({ length: 24 }, () => []);
  plane.forEach((value, i) => {
    if (STARS[i] < 0.5)
      squares[6 * ((i / WIDTH) >> 6) + ((i % WIDTH) >> 6)].push(value);
  });
  const levels = squares.map(median);
  return Math.max(...levels) - Math.min(...levels);
};
/** The share of their true flux that the stars' pixels between two heights hold. */
const fluxOf = (plane, from = 50, to = Infinity) => {
  const within = (_, i) => STARS[i] > from && STARS[i] < to;
  return (
    (meanOf(plane.filter(within)) - median(skyOf(plane))) /
    meanOf(STARS.filter(within))
  );
};
const each = ({ frames }, part) =>
  frames.map(({ normalisation }) => normalisation[part]);
const near = (value, digits = 1) => expect.closeTo(value, digits);
const roof =
  (edge, blur = 0.015) =>
  (x) =>
    1 / (1 + Math.exp((edge - x) / blur));

test.each([
  ['moonlit', 1, 3000],
  ['hazy', 0.3, 200],
])('%s lights add depth to those of a dark sky', async (_, share, sky) => {
  const {
    planes: [plane],
  } = await stackChosen([
    ...shoot(5, { sky: 100 }),
    ...shoot(4, { share, sky, dx: 3 }),
  ]);
  const least =
    (5 / (100 + READ_VARIANCE) + (4 * share ** 2) / (sky + READ_VARIANCE)) **
    -0.5;
  expect(spreadOf(skyOf(plane)) / least).toBeLessThan(1.06);
  expect(Math.abs(fluxOf(plane) - 1)).toBeLessThan(0.02);
});

test('lights of two gains leave faint and bright parts on one scale', async () => {
  const {
    planes: [plane],
  } = await stackChosen([...shoot(6), ...shoot(2, { gain: 3 })]);
  expect([fluxOf(plane, 10, 50), fluxOf(plane, 1000)]).toEqual([
    near(1),
    near(1),
  ]);
});

test.each(['last', 'first'])(
  'a gradient in the %s lights is not in the stack',
  async (when) => {
    const lights = [
      ...shoot(6),
      ...shoot(2, { sky: (x, y) => 300 + 300 * x + 100 * y * y }),
    ];
    const {
      planes: [plane],
    } = await stackChosen(when === 'last' ? lights : lights.reverse());
    expect(unevennessOf(plane)).toBeLessThan(4);
    expect(
      spreadOf(skyOf(plane, (x) => x > 0.8)) /
        spreadOf(skyOf(plane, (x) => x < 0.2)),
    ).toBeLessThan(1.15);
    // The level stays the reference's.
    expect(
      Math.abs(median(skyOf(plane)) - (when === 'last' ? 812 : 995)),
    ).toBeLessThan(4);
  },
);

const inColour = (values) => {
  const whole = { x: 0, y: 0, ...SIZE };
  return memoryFits(
    { ...SIZE, channels: 3 },
    debayerTile(values, whole, whole, 'RGGB').flatMap((plane) => [...plane]),
  );
};

test.each([
  ['mono', MONO, (values) => memoryFits(MONO, values)],
  ['mosaic', MOSAIC, (values) => memoryFits(MOSAIC, values)],
  ['RGB', MOSAIC, inColour],
])(
  'a turned night of %s lights with its own gradient leaves no seam',
  async (_, sensor, fileOf) => {
    const turned = { angle: 65, share: 0.8, sky: (x) => 300 + 120 * x };
    const stack = await stackChosen(
      [{}, {}, {}, turned, turned, turned].map((night) =>
        fileOf(counts({ sensor, ...night })),
      ),
    );
    expect(Math.max(...stack.planes.map(unevennessOf))).toBeLessThan(5);
    expect(each(stack, 'scale')).toEqual([
      1,
      1,
      1,
      near(1.25),
      near(1.25),
      near(1.25),
    ]);
  },
);

test('a nebula that fills the frame keeps its shape under changing gradients', async () => {
  const field = {
    ...FIELD,
    nebula: [{ x: 180, y: 120, sigma: 80, peak: [900, 900, 900] }],
  };
  const lights = [0, 1, 2, 3].flatMap((n) =>
    shoot(1, {
      field,
      dx: 15 * n,
      dy: -9 * n,
      sky: (x) => 200 + n * (50 + 80 * x),
    }),
  );
  const truth = renderSky(MONO, field);
  const { planes } = await stackChosen(lights);
  expect(
    unevennessOf(planes[0].map((value, i) => value - truth[i])),
  ).toBeLessThan(9);
});

test('like lights give the plain mean', async () => {
  const values = [counts(), counts(), counts(), counts()];
  const { planes } = await stackChosen(
    values.map((light) => memoryFits(MONO, light)),
    { method: 'mean' },
  );
  expect(
    planes[0].every(
      (value, i) => value === meanOf(values.map((light) => light[i])),
    ),
  ).toBe(true);
});

test('each group is measured through its own masters, whatever its units and row order', async () => {
  const groupOf = (sensor, options, store) => ({
    lights: [0, 1].map(() => store(counts({ sensor, ...options }))),
    masters: {
      dark: store(sensor.darkCurrent.map((rate) => 500 + 60 * rate)),
      flat: store(sensor.response.map((share) => 3e4 * share)),
    },
  });
  const storing = (ROWORDER, edit) => (values) =>
    memoryFits(MONO, edit(values), { bitpix: -32, cards: { ROWORDER } });
  const stack = await stackGroups([
    groupOf(
      sensorOf({ vignetting: 0.2 }),
      {},
      storing('TOP-DOWN', (values) => values),
    ),
    groupOf(
      sensorOf({ seed: 5, vignetting: 0.2, dustMotes: 5 }),
      { share: 0.5, dy: 7, sky: (_, y) => 200 + 100 * y },
      storing('BOTTOM-UP', (values) =>
        turnOver(values, WIDTH).map((value) => value / 65535),
      ),
    ),
  ]);
  expect(each(stack, 'scale')).toEqual([1, 1, near(2), near(2)]);
  expect(unevennessOf(stack.planes[0])).toBeLessThan(4);
});

describe('the scale', () => {
  test('is measured on the stars with no alignment too', async () => {
    const stack = await stackChosen(
      [...shoot(1), ...shoot(1, { share: 0.5 })],
      { alignment: 'none' },
    );
    expect(each(stack, 'scale')).toEqual([1, near(2)]);
  });

  test('passes over the stars that a long exposure has clipped', async () => {
    const stack = await stackChosen([...shoot(1), ...shoot(1, { share: 60 })]);
    expect(60 * each(stack, 'scale')[1]).toBeCloseTo(1, 1);
  });

  test('goes by the exposures where there are no stars', async () => {
    const lights = [60, 15].flatMap((EXPTIME) =>
      shoot(1, { share: 0, sky: 5 * EXPTIME, cards: { EXPTIME } }),
    );
    expect(
      each(await stackChosen(lights, { alignment: 'none' }), 'scale'),
    ).toEqual([1, 4]);
  });
});

test('a quiet light with no stars does not outweigh the others', async () => {
  const stack = await stackChosen([...shoot(3), ...shoot(1, { open: 0 })], {
    alignment: 'none',
  });
  expect(each(stack, 'weight')).toEqual([1, 1, 1, 1]);
});

describe('a blocked light', () => {
  const ROOFED = { sky: 600, open: roof(0.2) };
  const sparse = {
    ...FIELD,
    stars: FIELD.stars.filter(({ x, peak }) => x > 100 && peak[1] > 2000),
  };

  test.each([
    ['a roof', ROOFED],
    ['a roof under a dark sky', { sky: 40, open: roof(0.2) }],
    ['a soft shadow', { sky: 600, open: roof(0.15, 0.07) }],
    ['a roof where there are no stars', { ...ROOFED, field: sparse }],
    ['a lit tree', { share: roof(0.2), sky: (x) => 1200 - 600 * roof(0.2)(x) }],
  ])('is skipped for %s, and leaves no trace', async (_, options) => {
    const { field = FIELD, sky } = options;
    const clear = shoot(3, { field, sky: at(sky, WIDTH - 1) });
    const stack = await stackChosen([...clear, ...shoot(2, options)]);
    expect(unevennessOf(stack.planes[0])).toBeLessThan(3);
    expect(
      stack.skipped.map(({ index, reason }) => [index, say(reason)]),
    ).toEqual(
      [3, 4].map((index) => [
        index,
        expect.stringMatching(/About \d+% of it is blocked/),
      ]),
    );
  });

  test('is not the reference, even where most lights are blocked', async () => {
    const clear = [
      ...shoot(1, { sky: 600, dx: 4 }),
      ...shoot(1, { sky: 600, dy: 3 }),
    ];
    const stack = await stackChosen([...shoot(4, ROOFED), ...clear]);
    const alone = await stackChosen(clear);
    expect(stack.skipped.map(({ index }) => index)).toEqual([0, 1, 2, 3]);
    expect(stack.cards).toEqual(alone.cards);
    expect(
      stack.planes[0].every((value, i) => value === alone.planes[0][i]),
    ).toBe(true);
  });

  test('is named if it is one of two', async () => {
    const fault = await stackChosen([
      ...shoot(1, { sky: 600 }),
      ...shoot(1, ROOFED),
    ]).then(
      () => null,
      (error) => error,
    );
    expect(say(fault.phrase)).toMatch(/102\.fits: About \d+% of it is blocked/);
  });

  test('is not one with strong vignetting and no flat, across a flip', async () => {
    const open = (x, y) => (Math.hypot(x - 0.56, y - 0.45) > 0.52 ? 0.7 : 1);
    const stack = await stackChosen(
      [0, 180].flatMap((angle) =>
        shoot(2, { sky: 8000, share: 3, open, angle }),
      ),
    );
    expect(stack.skipped).toEqual([]);
  });
});

test('the header names the lights and what was done to them, and a restack forgets them', async () => {
  const names = ['night/1e5', `仙女座 O'Neil ${'long '.repeat(20)}.fits`, 'T'];
  const { cards } = await stackChosen(
    [{}, { share: 0.5, sky: (x) => 300 + 50 * x }, {}].map((options, n) =>
      memoryFits(MONO, counts(options), {
        name: names[n],
        cards: { LGT0009: 'old.fits', NRM0001: 'scale 3' },
      }),
    ),
  );
  expect(
    cards
      .filter(({ key }) => key.startsWith('LGT'))
      .map(({ value, kind }) => [value, kind]),
  ).toEqual(['1e5', names[1], 'T'].map((name) => [name, 'string']));
  expect(
    ['NORMSCL', 'NORMSKY', 'NORMWGT'].map((key) => findNumber(cards, key)),
  ).toEqual([1, 1, 1]);
  expect(findText(cards, 'NRM0001')).toBeNull();
  expect(findText(cards, 'NRM0002')).toMatch(
    /^scale (1\.9\d|2|2\.0\d), sky quadratic, weight 0\.2\d+$/,
  );
});
