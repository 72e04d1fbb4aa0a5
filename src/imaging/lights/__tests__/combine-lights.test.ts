import { memoryFrame } from '@testing/frames';
import {
  combineLightsInMemory,
  expectedStack,
  randomLights,
  worstError,
} from '@testing/light-cases';

import { debayerTile } from '@/imaging/basics/debayer';
import { median } from '@/imaging/basics/statistics';
import { createJob } from '@/imaging/job';
import { buffersIn } from '@/imaging/pool/messages';
import { IN_PLACE } from '@/imaging/pool/pool';
import { createRandom } from '@/imaging/simulation/random';
import { runTask } from '@/imaging/tasks';

const SEEDS = Array.from({ length: 60 }, (_, seed) => seed);

const sumOf = (samples, part) =>
  samples.reduce((sum, sample) => sum + part(sample), 0);
const weightedMean = (samples) => {
  const weight = sumOf(samples, (sample) => sample.weight);
  return {
    weight,
    value: sumOf(samples, (sample) => sample.weight * sample.value) / weight,
  };
};
const clippedTwice = (samples) => {
  let kept = samples;
  for (let pass = 0; pass < 2; pass++) {
    const mean = weightedMean(kept).value;
    const squared = ({ value, weight }) => weight * (value - mean) ** 2;
    const variance = sumOf(kept, squared) / kept.length;
    kept = samples.filter((sample) => squared(sample) <= 1.5 ** 2 * variance);
  }
  return weightedMean(kept);
};
const middle = (samples) => ({
  value: median(samples.map(({ value }) => value)),
  weight: samples.length,
});

test.each([
  ['mean', weightedMean],
  ['sigma', clippedTwice],
  ['median', middle],
])(
  'a stack by %s is that of the calibrated, corrected, normalised and placed lights',
  async (method, combine) => {
    for (const seed of SEEDS) {
      // So much noise leaves MAD clipping out.
      const request = await randomLights(seed, method, 1e6);
      const { planes } = await combineLightsInMemory({
        ...request,
        kappa: 1.5,
      });
      const error = worstError(planes, await expectedStack(request, combine));
      expect([seed, error < 1e-3]).toEqual([seed, true]);
    }
  },
);

test('mosaics that have not moved give the bilinear colours of their mean', async () => {
  const shape = { x: 0, y: 0, width: 8, height: 6, pattern: 'GBRG' };
  const { between } = createRandom(1);
  const values = Float32Array.from({ length: 48 }, () =>
    Math.round(between(0, 999)),
  );
  const frame = await memoryFrame(shape, values);
  const { planes } = await combineLightsInMemory({
    lights: [frame, frame],
    method: 'mean',
  });
  const inner = (plane) =>
    [...plane].filter((_, i) => i > 8 && i < 40 && i % 8 > 0 && i % 8 < 7);
  expect(planes.map(inner)).toEqual(
    debayerTile(values, shape, shape, 'GBRG').map(inner),
  );
});

test('workers that take their arrays, and one that asks for a tile again, make the same file', async () => {
  let calls = 0;
  const pool = {
    threads: 3,
    async run(task, load, checkpoint) {
      const call = { name: task.name, input: await load() };
      const taken = structuredClone(call, { transfer: buffersIn(call) });
      return calls++ % 5 === 0
        ? IN_PLACE.run(task, load, checkpoint)
        : runTask(taken);
    },
  };
  for (const seed of SEEDS.slice(0, 12)) {
    const request = await randomLights(seed, 'sigma');
    expect(
      (await combineLightsInMemory(request, createJob({ pool }))).bytes,
    ).toEqual((await combineLightsInMemory(request)).bytes);
  }
});

test('each of 300 turned lights is opened once, and closed', async () => {
  const frame = await memoryFrame(
    { width: 40, height: 30 },
    Array(1200).fill(100),
  );
  const opens = Array(300).fill(0);
  const lights = opens.map((_, k) => ({
    frame: {
      ...frame,
      file: { name: `${k}`, open: () => (opens[k]++, frame.file.open()) },
    },
    placement: { angle: k / 2 },
  }));
  const { planes } = await combineLightsInMemory({ lights, tileSide: 8 });
  expect(new Set(planes[0])).toEqual(new Set([100]));
  expect([new Set(opens), frame.file.openCount]).toEqual([new Set([1]), 0]);
});

test.each([
  ['drift', 0],
  ['turn', 3],
])(
  'lights that %s are read about once, though their rows cross several blocks',
  async (_, degrees) => {
    const frame = await memoryFrame(
      { width: 64, height: 200, pattern: 'RGGB' },
      Array(12800).fill(100),
    );
    let bytesRead = 0;
    const open = async () => {
      const source = await frame.file.open();
      return {
        size: source.size,
        close: () => source.close(),
        read: (offset, length) => (
          (bytesRead += length),
          source.read(offset, length)
        ),
      };
    };
    const lights = Array.from({ length: 10 }, (_, k) => ({
      frame: { ...frame, file: { name: `${k}`, open } },
      placement: { dy: k, angle: k * degrees + (k > 4 ? 180 : 0) },
    }));
    await combineLightsInMemory({ lights, tileSide: 16 });
    expect(bytesRead / (10 * 2 * 12800)).toBeLessThan(1.2);
  },
);

test('an infinite float is a missing sample', async () => {
  const lights = await Promise.all(
    [
      [Infinity, 10, -Infinity],
      [4, 20, 6],
    ].map((values) =>
      memoryFrame({ width: 3, height: 1 }, values, { bitpix: -32 }),
    ),
  );
  const { planes } = await combineLightsInMemory({ lights, method: 'mean' });
  expect([...planes[0]]).toEqual([4, 15, 6]);
});

test('a light that goes while the next block is read fails the stack by name', async () => {
  const shape = { width: 40, height: 300 };
  const lights = await Promise.all(
    ['a', 'b'].map((name) =>
      memoryFrame(shape, Array(12000).fill(100), { name }),
    ),
  );
  const pool = {
    threads: 3,
    run: (...call) =>
      IN_PLACE.run(...call).finally(() => (lights[1].file.access = 'moved')),
  };
  await expect(
    combineLightsInMemory({ lights, tileSide: 8 }, createJob({ pool })),
  ).rejects.toMatchObject({
    code: 'moved',
    fileName: 'b',
  });
  expect(lights.map(({ file }) => file.openCount)).toEqual([0, 0]);
});
