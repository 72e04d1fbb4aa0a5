import { createCamera, times } from '@testing/calibration-sets';
import { expectCleanFailures } from '@testing/faults';
import { memoryFits, memoryFrame, readWhole } from '@testing/frames';
import { MemoryFile } from '@testing/memory-file';

import { findText } from '@/fits/cards';
import { inspectFrame } from '@/fits/frame';
import { createJob } from '@/imaging/job';
import { buildMasterFromFiles } from '@/imaging/masters/building/build-from-files';
import { buildMaster } from '@/imaging/masters/building/build-master';
import { measureMaster } from '@/imaging/masters/building/figures';
import { defaultMasterName } from '@/imaging/masters/building/master-header';
import { profileFiles } from '@/imaging/masters/checking/profile';
import { planSubtraction } from '@/imaging/masters/checking/subtraction';

import { masterCards } from '../master-header';

const build = async (type, files, { job = createJob(), ...order } = {}) => {
  const file = new MemoryFile('master.fits');
  const report = await buildMasterFromFiles(
    { type, files, method: 'median', kappa: 2.5, bias: null, ...order },
    file,
    job,
  );
  return { file, ...report, ...(await readWhole(file)) };
};
const mean = (values) => values.reduce((a, b) => a + b, 0) / values.length;
const worstError = (flat, response) => {
  const level = mean(response);
  return flat.reduce(
    (worst, value, i) =>
      Math.max(worst, Math.abs((value * level) / response[i] - 1)),
    0,
  );
};

const camera = createCamera({ width: 192, height: 128 });
const darks = (count) => times(count, () => camera.dark());

test('a dark stays in counts and says what it is made of', async () => {
  const files = [-9, -10, -11.5].map((tempC) =>
    camera.dark({ cards: { 'CCD-TEMP': tempC, FRAME: 'Dark' } }),
  );
  const { info, cards, planes } = await build('dark', files);
  const raw = await Promise.all(files.map(readWhole));
  expect(planes[0]).toEqual(
    planes[0].map(
      (_, i) => raw.map((one) => one.planes[0][i]).sort((a, b) => a - b)[1],
    ),
  );
  expect(info).toMatchObject({
    bitpix: -32,
    imageType: 'dark',
    combinedCount: 3,
    ccdTempC: -10,
    biasRemoved: false,
  });
  expect(findText(cards, 'STACKMTH')).toBe('median');
  expect(
    defaultMasterName('dark', await profileFiles(files, createJob())),
  ).toBe('master_dark_60s_gain100_-10C');
});

test('sky flats that turn blue make as clean a master as those that do not', async () => {
  const colour = createCamera({ width: 192, height: 128, pattern: 'GRBG' });
  const { response } = colour.sensor;
  const reds = (values) => values.filter((_, i) => i % 2 && i % 384 < 192);
  const redNoise = async (drift) => {
    const { planes } = await build(
      'flat',
      times(9, (n) => colour.skyFlat(30000 * 0.93 ** n, drift ** n)),
      {
        bias: memoryFits(
          colour.sensor,
          response.map(() => 500),
        ),
      },
    );
    const ratios = reds(planes[0].map((value, i) => value / response[i]));
    const level = mean(ratios);
    return Math.sqrt(mean(ratios.map((ratio) => (ratio / level - 1) ** 2)));
  };
  // A dimmer red alone accounts for 6%; unlevelled, it is over twice as noisy.
  expect((await redNoise(1.03)) / (await redNoise(1))).toBeLessThan(1.2);
});

test('fading sky flats give the response, without their stars', async () => {
  const files = times(7, (n) => camera.skyFlat(40000 * 0.8 ** n));
  const bias = (
    await build(
      'bias',
      times(5, () => camera.bias()),
    )
  ).file;
  const { planes, cards, used, info } = await build('flat', files, { bias });
  expect(used).toEqual(files);
  expect(mean(planes[0])).toBeCloseTo(1, 6);
  expect(worstError(planes[0], camera.sensor.response)).toBeLessThan(0.03);
  expect(findText(cards, 'CALIBIAS')).toBe('master.fits');
  expect(info.biasRemoved).toBe(true);
});

test('a 0–1 bias stored the other way up gives the same flat', async () => {
  const ramp = (value, _x, y) => value + Math.round(400 * y);
  const cards = { ROWORDER: 'TOP-DOWN' };
  const files = times(3, () => camera.flat({ cards, alter: ramp }));
  const bias = camera.bias({ cards, alter: ramp });
  const [counts] = (await readWhole(bias)).planes;
  const foreign = memoryFits(
    camera.sensor,
    counts.map(
      (_, i) => counts[(127 - Math.floor(i / 192)) * 192 + (i % 192)] / 65535,
    ),
    { bitpix: -32, cards: { ROWORDER: 'BOTTOM-UP' } },
  );
  const plain = await build('flat', files, { bias });
  const other = await build('flat', files, { bias: foreign });
  expect(worstError(other.planes[0], plain.planes[0])).toBeLessThan(1e-6);
  expect(other.warnings).toHaveLength(2);
});

test('a dark-flat takes hot pixels out of long flats', async () => {
  const exposure = { exposureSec: 10 };
  const files = times(5, () => camera.flat(exposure));
  const errorWith = async (bias) =>
    worstError(
      (await build('flat', files, { bias })).planes[0],
      camera.sensor.response,
    );
  expect(await errorWith(camera.bias())).toBeGreaterThan(0.1);
  expect(await errorWith(camera.dark(exposure))).toBeLessThan(0.02);
});

test('a Bayer flat keeps its mosaic', async () => {
  const colour = createCamera({ width: 96, height: 64, pattern: 'GRBG' });
  const { info, planes } = await build(
    'flat',
    times(3, () => colour.flat()),
    {
      bias: colour.bias(),
    },
  );
  expect(info).toMatchObject({ bayerPattern: 'GRBG', channels: 1 });
  expect(planes[0][1] / planes[0][0]).toBeCloseTo(0.7, 1);
});

test('three planes keep their own levels', async () => {
  const shape = { width: 192, height: 128, channels: 3 };
  const files = await Promise.all(
    times(4, async (n) => {
      const planes = await Promise.all(
        [300, 500, 700].map((biasLevel) =>
          readWhole(camera.bias({ biasLevel })),
        ),
      );
      return memoryFits(
        shape,
        planes.flatMap((one) => [...one.planes[0]]),
        {
          name: `${n}.fits`,
        },
      );
    }),
  );
  const { planes, used } = await build('bias', files, { method: 'sigma' });
  expect(used).toHaveLength(4);
  expect(planes.map((plane) => Math.round(mean(plane)))).toEqual([
    300, 500, 700,
  ]);
});

test.each([3, 5, 7])(
  'sigma-clip of %d frames drops a cosmic ray at no cost in noise',
  async (count) => {
    const hit = (value, x, y) => value + (x === 0 && y === 0 ? 3000 : 0);
    const files = [
      camera.bias({ alter: hit }),
      ...times(count - 1, () => camera.bias()),
    ];
    const [pixels] = (await build('bias', files, { method: 'sigma' })).planes;
    expect(Math.abs(pixels[0] - 500)).toBeLessThan(20);
    const noise = Math.sqrt(mean(pixels.map((value) => (value - 500) ** 2)));
    expect(noise / (8 / Math.sqrt(count))).toBeCloseTo(1, 1);
  },
);

test('a spoiled frame is left out and not counted', async () => {
  const light = camera.light();
  const { info, excluded } = await build('dark', [light, ...darks(3)]);
  expect(excluded.map(({ file }) => file)).toEqual([light]);
  expect(info.combinedCount).toBe(3);
});

test.each([
  ['too-few-frames', 'dark', () => darks(2), {}],
  ['too-few-frames', 'dark', () => [...darks(2), camera.light()], {}],
  ['too-few-frames', 'dark', () => [], {}],
  ['bad-input', 'dark', () => darks(3), { bias: camera.bias() }],
  [
    'too-few-frames',
    'flat',
    () => times(3, () => camera.flat({ level: 0 })),
    { bias: camera.bias() },
  ],
  [
    'size-mismatch',
    'flat',
    () => times(3, () => camera.flat()),
    { bias: createCamera().bias() },
  ],
  [
    'cancelled',
    'dark',
    () => darks(3),
    { job: createJob({ signal: { aborted: true } }) },
  ],
])(
  'fails with %s (%#), leaving no file open',
  async (code, type, make, order) => {
    const files = make();
    await expect(build(type, files, order)).rejects.toMatchObject({ code });
    expect(files.filter((file) => file.openCount > 0)).toEqual([]);
  },
);

test('a fault at any read or write of a build gives its cause and no master', async () => {
  const tiny = createCamera({
    width: 24,
    height: 16,
    hotPixels: 0,
    dustMotes: 0,
  });
  const [bias, ...flats] = [tiny.bias(), ...times(3, () => tiny.flat())];
  await expectCleanFailures(async ({ file, sink, job }) => {
    const profiles = await profileFiles(flats, createJob());
    const subtraction = await planSubtraction(
      profiles[0].frame,
      await inspectFrame(file(bias)),
      job,
    );
    const frames = profiles.map((one) => ({
      ...one,
      frame: { ...one.frame, file: file(one.frame.file) },
    }));
    await buildMaster(
      { type: 'flat', frames, method: 'median', kappa: 2.5, subtraction },
      sink,
      job,
    );
  });
});

describe('figures', () => {
  const measure = async (file, type) =>
    measureMaster(await inspectFrame(file), type, createJob());

  test('of a dark, in counts or as 0–1', async () => {
    const { file, planes } = await build('dark', darks(9), { method: 'mean' });
    const unit = memoryFits(
      camera.sensor,
      planes[0].map((v) => v / 65535),
      { bitpix: -32 },
    );
    const hotPixels = camera.sensor.darkCurrent.filter(
      (rate) => rate > 1,
    ).length;
    for (const figures of [
      await measure(file, 'dark'),
      await measure(unit, 'dark'),
    ]) {
      expect(figures.level).toBeCloseTo(512, 0);
      expect(figures.noise).toBeCloseTo(Math.sqrt(64 + 12) / 3, 0);
      expect(Math.abs(figures.hotPixels - hotPixels)).toBeLessThanOrEqual(2);
    }
  });

  test('of a flat with a dead column', async () => {
    const flat = camera.flat({
      biasLevel: 0,
      alter: (v, x) => (x === 0.25 ? 5 : v),
    });
    const { cornerFalloff, deadPixels } = await measure(flat, 'flat');
    // 30% at the very corner; the patches lie a tenth of the way in.
    expect(cornerFalloff).toBeCloseTo(0.3 * 0.9 ** 2, 1);
    expect(deadPixels).toBe(128);
  });
});

test('a master keeps no other name for its type or its count', async () => {
  const cards = { CALFRAME: 'bias', NUMFRAME: 1, TOTALEXP: 1, OBSERVER: 'A' };
  const frame = await memoryFrame({ width: 1, height: 1 }, [0], { cards });
  const keys = masterCards({
    type: 'bias',
    frames: [{ frame }],
    method: 'mean',
  }).map(({ key }) => key);
  expect(keys).toEqual(['OBSERVER', 'IMAGETYP', 'NCOMBINE', 'STACKMTH']);
});
