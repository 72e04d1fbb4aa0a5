import { memoryFrame } from '@testing/frames';
import { createNight } from '@testing/lights';
import { MemoryFile } from '@testing/memory-file';

import { inspectFrame, withFrame } from '@/fits/frame';
import { createJob } from '@/imaging/job';
import { calibrateLight } from '@/imaging/lights/calibrate-light';
import { measureBackground } from '@/imaging/measure/background';
import {
  measureFlatness,
  measureSkyFlatness,
} from '@/imaging/measure/flatness';
import { countBadPixels } from '@/imaging/measure/hot-pixels';
import { expose } from '@/imaging/simulation/sensor';
import { measureLight } from '@/imaging/stars/measure-light';

const job = createJob();
const countHotPixels = async (frame) =>
  (await countBadPixels(frame, job)).hotPixels;
const figures = async (frame) => [
  await countHotPixels(frame),
  await measureFlatness(frame, job),
];

test.each([null, 'RGGB'])(
  'calibration takes away hot pixels and vignetting, with mosaic %s',
  async (pattern) => {
    const night = createNight(
      { width: 800, height: 600, pattern, dustMotes: 0 },
      { stars: 300 },
    );
    const light = night.shoot();
    const [hot, flatness] = await figures(await inspectFrame(light));
    // Of 60, among 300 stars.
    expect(Math.abs(hot - 60)).toBeLessThanOrEqual(3);
    // The corner patches lose 0.81 × 30% of the sky, above a pedestal of 512.
    const sky = pattern ? 825 : 1000;
    expect(flatness).toBeCloseTo((512 + 0.757 * sky) / (512 + sky), 2);

    const sink = new MemoryFile('out.fits');
    await calibrateLight(
      light,
      { dark: night.dark(), flat: night.flat() },
      sink,
      job,
    );
    const [hotAfter, flatnessAfter] = await figures(await inspectFrame(sink));
    expect(hotAfter).toBeLessThanOrEqual(2);
    expect(flatnessAfter).toBeCloseTo(1, 2);
  },
);

test.each([null, 'RGGB'])(
  'a dark twice too strong leaves pits, with mosaic %s',
  async (pattern) => {
    const { sensor, counts } = createNight(
      { width: 800, height: 600, pattern },
      { stars: 300 },
    );
    const less = async (seconds) =>
      countBadPixels(
        await memoryFrame(
          sensor,
          counts().map((value, i) => value - seconds * sensor.darkCurrent[i]),
          { bitpix: -32 },
        ),
        job,
      );
    expect((await less(60)).pits).toBeLessThanOrEqual(2);
    expect(Math.abs((await less(120)).pits - 60)).toBeLessThanOrEqual(3);
  },
);

test('a nebula in the centre is not taken for vignetting', async () => {
  const night = createNight({ width: 720, height: 480 }, { nebula: true });
  const [light, calibrated] = [night.shoot(), new MemoryFile('out.fits')];
  await calibrateLight(
    light,
    { dark: night.dark(), flat: night.flat() },
    calibrated,
    job,
  );
  const [before, after] = await Promise.all(
    [light, calibrated].map(async (file) =>
      measureSkyFlatness(await inspectFrame(file), job),
    ),
  );
  expect(before).toBeLessThan(0.9);
  expect(after).toBeCloseTo(1, 2);
});

test('the shot noise of a bright nebula makes no hot pixels', async () => {
  const night = createNight(
    { hotPixels: 0 },
    { stars: 0, background: [0, 20, 0] },
  );
  night.sky.nebula = [{ x: 160, y: 120, sigma: 25, peak: [0, 40000, 0] }];
  expect(
    await countHotPixels(await inspectFrame(night.shoot())),
  ).toBeLessThanOrEqual(1);
});

test('a dark’s hot pixels, level and noise are its sensor’s', async () => {
  const { sensor } = createNight({ width: 800, height: 600, hotPixels: 200 });
  const dark = await memoryFrame(
    sensor,
    expose(sensor, { seed: 1, exposureSec: 60 }),
  );
  expect(await countHotPixels(dark)).toBe(
    sensor.darkCurrent.filter((rate) => rate > 1).length,
  );
  const { sky, noise } = await withFrame(dark, (open) =>
    measureBackground(open, job),
  );
  expect(sky).toBe(512);
  expect(noise / Math.sqrt(64 + 12)).toBeCloseTo(1, 1);
});

test.each([
  [20, 7, 1],
  [20, 0, null],
  [20, NaN, null],
  [1, 7, 1],
])(
  'a frame %d a side of all %d has no hot pixels',
  async (side, value, flatness) => {
    const frame = await memoryFrame(
      { width: side, height: side },
      Array(side * side).fill(value),
      {
        bitpix: -32,
      },
    );
    expect(await figures(frame)).toEqual([0, flatness]);
  },
);

// As release 0.2.0 stored them. The sampled rows and the noise both go into one.
test.each([
  [null, '1rnj6ik103rxok'],
  ['RGGB', '6lrtzu7xi04f'],
])(
  'a light with mosaic %s keeps its stored fingerprint',
  async (pattern, stored) => {
    const frame = await inspectFrame(createNight({ pattern }).shoot());
    expect((await measureLight(frame, job)).figures.fingerprint).toBe(stored);
  },
);
