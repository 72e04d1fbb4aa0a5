import { memoryFits, memoryFrame } from '@testing/frames';
import { createNight, say, stackChosen, turnOver } from '@testing/lights';

import { inspectFrame } from '@/fits/frame';
import { debayerTile } from '@/imaging/basics/debayer';
import { createJob } from '@/imaging/job';
import { createRandom } from '@/imaging/simulation/random';
import { alignLights } from '@/imaging/stack/align';
import { findStars } from '@/imaging/stars/find-stars';
import { measureLight } from '@/imaging/stars/measure-light';

const SEEDS = Array.from(
  { length: Number(process.env.FIELDSTACK_SEEDS ?? 1) },
  (_, n) => n + 1,
);
const [WIDTH, HEIGHT] = [480, 360];
const SHIFTS = [
  [0, 0],
  [1, 0],
  [2.8, -5.1],
  [-61.2, 47],
];

const nightOf = (seed, sensor = {}, sky = {}) =>
  createNight(
    { width: WIDTH, height: HEIGHT, seed, ...sensor },
    { seed: 50 + seed, ...sky },
  );

/** Each of `others` alone against the reference: its shift, its turn too if it has one, or why it is skipped. */
const place = async (reference, others, alignment = 'rotation') => {
  const starred = async (file, index) => {
    const frame = await inspectFrame(file);
    return { index, frame, ...(await measureLight(frame, createJob())) };
  };
  const first = await starred(reference, 0);
  const placements = [];
  for (const other of others) {
    const lights = [first, await starred(other, 1)];
    placements.push(
      await alignLights(lights, alignment, createJob()).then(
        ({ aligned }) => {
          const { dx, dy, angle, scale } = aligned[1].placement;
          return angle ? [dx, dy, angle, scale] : [dx, dy];
        },
        ({ phrase }) => say(phrase.values.reason ?? phrase),
      ),
    );
  }
  return placements;
};

const widths = (sigma) => (night) =>
  night.sky.stars.forEach((star) => (star.sigma = sigma));

const doughnuts = (radius) => (night) => {
  night.sky.stars = night.sky.stars.flatMap(({ x, y, peak }) =>
    Array.from({ length: 24 }, (_, n) => ({
      x: x + radius * Math.cos((n * Math.PI) / 12),
      y: y + radius * Math.sin((n * Math.PI) / 12),
      sigma: radius / 3.5,
      peak: peak.map((value) => value / 10),
    })),
  );
};

const drawnOut = (night) => {
  night.sky.stars = night.sky.stars.flatMap((star) =>
    [-4, -2, 0, 2, 4].map((step) => ({
      ...star,
      x: star.x + step,
      y: star.y + step / 2,
    })),
  );
};

const hotClumps = ({ sensor }) => {
  const { between } = createRandom(9);
  for (let n = 0; n < 70; n++) {
    const at =
      Math.floor(between(5, HEIGHT - 5)) * WIDTH +
      Math.floor(between(5, WIDTH - 5));
    for (const step of [0, 1, WIDTH, WIDTH + 1])
      sensor.darkCurrent[at + step] = between(300, 400);
  }
};

const brightNebula = ({ sky }) =>
  sky.nebula.forEach(
    (cloud) => (cloud.peak = cloud.peak.map((value) => 40 * value)),
  );

const glare = (light) =>
  light.map((value, i) => value + 15000 + 50 * (i % WIDTH));

const trail = (light) => {
  const slope = light[0] % 0.5;
  for (let x = 0; x < WIDTH; x++)
    for (let across = -1; across <= 1; across++)
      light[(60 + across + Math.round(slope * x)) * WIDTH + x] +=
        20000 / (1 + across * across);
  return light;
};

const FIELDS = {
  ordinary: {},
  sparse: { sky: { stars: 14, brightest: 50000 } },
  crowded: { sky: { stars: 2500 } },
  'mostly clipped': { sky: { stars: 200, brightest: 2e7 } },
  nebulous: { sky: { nebula: true }, prepare: brightNebula },
  undersampled: { prepare: widths(0.55) },
  'undersampled and faint': { sky: { brightest: 8000 }, prepare: widths(0.6) },
  oversampled: { sky: { stars: 40 }, prepare: widths(6) },
  defocused: { sky: { stars: 40 }, prepare: doughnuts(7) },
  'badly defocused': {
    sky: { stars: 20, brightest: 150000 },
    prepare: doughnuts(13),
  },
  'poorly tracked': { prepare: drawnOut },
  vignetted: {
    sensor: { vignetting: 0.8 },
    sky: { background: [9000, 14000, 8000] },
  },
  'light-polluted': { edit: glare },
  'hot-pixel-ridden': { sensor: { hotPixels: 3000 }, sky: { brightest: 3000 } },
  'hot-clump-ridden': { sky: { brightest: 4000 }, prepare: hotClumps },
  'satellite-crossed': { edit: trail },
};

describe.each([null, 'RGGB', 'GRBG'])('with mosaic %s', (pattern) => {
  test.each(Object.keys(FIELDS))('a field that is %s aligns', async (name) => {
    const { sensor, sky, prepare, edit } = FIELDS[name];
    for (const seed of SEEDS) {
      const night = nightOf(seed, { ...sensor, pattern }, sky);
      prepare?.(night);
      const shots = SHIFTS.map(([dx, dy]) => night.shoot(dx, dy, edit));
      expect([seed, await place(night.shoot(0, 0, edit), shots)]).toEqual([
        seed,
        SHIFTS.map((shift) => shift.map(Math.round)),
      ]);
    }
  });
});

test.each([8, 32, -32, -64])('BITPIX %d aligns', async (bitpix) => {
  const night = nightOf(1);
  const unit = { 8: 1 / 257, 32: 1 }[bitpix] ?? 1 / 65535;
  const shot = (dx, dy) =>
    memoryFits(
      night.sensor,
      night
        .counts(dx, dy)
        .map((value, i) => (bitpix < 0 && i % 97 === 0 ? NaN : unit * value)),
      { bitpix },
    );
  expect(await place(shot(0, 0), [shot(7, -12)])).toEqual([[7, -12]]);
});

test('hot pixels that debayering has spread do not capture RGB lights', async () => {
  const night = nightOf(
    1,
    { pattern: 'RGGB', hotPixels: 900 },
    { brightest: 3000 },
  );
  const whole = { x: 0, y: 0, width: WIDTH, height: HEIGHT };
  const shot = (dx, dy) =>
    memoryFits(
      { ...whole, channels: 3 },
      debayerTile(night.counts(dx, dy), whole, whole, 'RGGB').flatMap(
        (plane) => [...plane],
      ),
    );
  expect(await place(shot(0, 0), [shot(5, 3)])).toEqual([[5, 3]]);
});

test.each([14, 80, 2500])(
  'among %d stars, no place is found for a mirrored or foreign frame',
  async (stars) => {
    for (const seed of SEEDS) {
      const night = nightOf(seed, {}, { stars, brightest: 50000 });
      const others = [
        memoryFits(night.sensor, turnOver(night.counts(), WIDTH)),
        nightOf(
          seed,
          {},
          { stars, brightest: 50000, seed: 900 + seed },
        ).shoot(),
      ];
      expect(await place(night.shoot(), others)).toEqual(
        Array(2).fill(expect.stringContaining('mirrored or another target')),
      );
    }
  },
);

const TURNS = [
  [3.3, -2.1, 0.25, 1],
  [-20, 11.5, -33, 1.004],
  [0, 0, 90, 1],
  [40.2, 7, 179.7, 0.99],
];

describe.each([null, 'GRBG'])('with mosaic %s', (pattern) => {
  test.each([
    'ordinary',
    'sparse',
    'crowded',
    'mostly clipped',
    'undersampled',
    'defocused',
    'hot-clump-ridden',
  ])('a field that is %s is placed at any angle', async (name) => {
    const { sensor, sky, prepare } = FIELDS[name];
    for (const seed of SEEDS) {
      const night = nightOf(seed, { ...sensor, pattern }, sky);
      prepare?.(night);
      const shots = TURNS.map(([dx, dy, angle, scale]) =>
        night.shootTurned({ dx, dy, angle, scale }),
      );
      const placements = await place(night.shoot(), shots);
      // Half a pixel at the centre, and as much at the corners.
      const within = [0.5, 0.5, 0.1, 0.0017];
      expect([
        seed,
        placements.map((found, n) =>
          TURNS[n].every((truth, k) => Math.abs(found[k] - truth) < within[k])
            ? TURNS[n]
            : found,
        ),
      ]).toEqual([seed, TURNS]);
    }
  });
});

test('Translation shifts a light that has hardly turned, and skips one whose central cluster would match', async () => {
  const night = nightOf(1, {}, { stars: 120, brightest: 4000 });
  const { normal } = createRandom(3);
  for (let n = 0; n < 60; n++) {
    const [x, y] = [WIDTH / 2 + 35 * normal(), HEIGHT / 2 + 35 * normal()];
    night.sky.stars.push({ x, y, sigma: 1.5, peak: [0, 30000, 0] });
  }
  // The corners are 300 px out, so these move them 1.6 and 2.6 px.
  const shots = [0.3, 0.5].map((angle) =>
    night.shootTurned({ dx: 4, dy: -3, angle, scale: 1 }),
  );
  expect(await place(night.shoot(), shots, 'translation')).toEqual([
    [4, -3],
    expect.stringMatching(/^Turned by 0\.(49|5).* 3 px.*Rotation$/),
  ]);
});

test('clumps of hot pixels vouch for no mirrored or overcast frame', async () => {
  const night = nightOf(1, {}, { brightest: 4000 });
  hotClumps(night);
  const others = [
    (light) => turnOver(light, WIDTH),
    (light) => light.fill(1000),
  ];
  expect(
    await place(
      night.shoot(),
      others.map((edit) => night.shoot(0, 0, edit)),
    ),
  ).toEqual([expect.any(String), expect.any(String)]);
});

describe.each([
  ['bright', 50, 400, 0.6],
  ['ragged', 100, 400, 0],
  ['faint', 3, 9, 0.6],
])('300 %s clumps of hot pixels', (_, least, most, weakest) => {
  const clumpedNight = (sky) => {
    const night = nightOf(1, { hotPixels: 0 }, sky);
    const { between } = createRandom(4);
    const within = (side) => Math.floor(between(5, side - 7));
    for (let n = 0; n < 300; n++) {
      const at = within(HEIGHT) * WIDTH + within(WIDTH);
      const rate = between(least, most);
      for (let pixel = 0; pixel < 6; pixel++)
        night.sensor.darkCurrent[at + (pixel >> 1) * WIDTH + (pixel & 1)] =
          rate * between(weakest, 1);
    }
    return night;
  };

  test('neither hold a dithered frame still nor lose a still one', async () => {
    const night = clumpedNight({ brightest: 8000 });
    expect(
      await place(night.shoot(), [night.shoot(9, -14), night.shoot()]),
    ).toEqual([
      [9, -14],
      [0, 0],
    ]);
  });

  test.each([3, 4])('do not outvote %d stars', async (stars) => {
    const night = clumpedNight({ stars });
    const outcome = await place(night.shoot(), [night.shoot(9, -14)]);
    expect(outcome).toEqual([expect.stringContaining('stars')]);
  });
});

test('a frame through thin cloud aligns, and one through thick cloud says why not', async () => {
  const night = nightOf(1);
  const cloud = (share) => (light) =>
    light.map((value) => 3000 + share * value);
  expect(
    await place(night.shoot(), [
      night.shoot(4, 4, cloud(0.1)),
      night.shoot(4, 4, cloud(0)),
    ]),
  ).toEqual([
    [4, 4],
    expect.stringContaining('Too few stars to align (0 found, 5 needed)'),
  ]);
});

test.each([
  [8, 80, 'poorReference'],
  [80, 8, 'poorFrame'],
  [12, 12, 'sparseMatch'],
])('%d stars that do not match %d are a %s', async (first, second, key) => {
  const [reference, other] = [first, second].map((stars, n) =>
    nightOf(n + 1, {}, { stars, brightest: 50000 }).shoot(),
  );
  await expect(stackChosen([reference, other])).rejects.toMatchObject({
    phrase: { values: { reason: { key: `stacking.${key}` } } },
  });
});

test('stars are centred to a tenth of a pixel, across the seam of two strips too', async () => {
  const night = createNight(
    { width: 4096, height: 640, dustMotes: 0, hotPixels: 0 },
    { stars: 0 },
  );
  const truth = [20.2, 509.6, 511.1, 512.4, 513.8, 620.5].map((y, n) => ({
    x: 300.3 + 500.1 * n,
    y,
    sigma: 2,
    peak: [0, 20000, 0],
  }));
  night.sky.stars = truth;
  const frame = await memoryFrame(night.sensor, night.counts());
  for (const search of ['glance', 'quick', 'thorough']) {
    const found = (await findStars(frame, search, createJob())).sort(
      (a, b) => a.x - b.x,
    );
    expect(found).toHaveLength(truth.length);
    found.forEach(({ x, y }, n) =>
      expect(Math.hypot(x - truth[n].x, y - truth[n].y)).toBeLessThan(0.1),
    );
  }
});
