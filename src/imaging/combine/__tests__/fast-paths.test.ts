// A fallback gives the right pixels whatever the fast path does, so these watch who does the work.
import {
  combineInMemory,
  expectedPlanes,
  randomRequest,
  wrongPixels,
} from '@testing/combine-cases';
import { memoryFrame } from '@testing/frames';

import * as samples from '@/fits/samples';
import { createJob } from '@/imaging/job';
import { sumCells } from '@/imaging/measure/frame-sums';
import { createRandom } from '@/imaging/simulation/random';

import * as compile from '../kernels/compile';
import { COMBINE_METHODS } from '../method';
import { DEFINITIONS } from '../methods';

afterEach(() => jest.restoreAllMocks());

/** Noise, with an outlier now and then, and no missing pixel. */
const ordinary = (frames, bitpix, width, height = 6) => {
  const { normal, uniform } = createRandom(frames);
  const sample = () => (uniform() < 0.02 ? 250 : Math.round(60 + 5 * normal()));
  return Promise.all(
    Array.from({ length: frames }, async () => ({
      frame: await memoryFrame(
        { width, height },
        Array.from({ length: width * height }, sample),
        { bitpix },
      ),
    })),
  );
};

describe.each(COMBINE_METHODS)('%s', (method) => {
  const background = { levels: [60], noise: [5] };

  test.each(['jit', 'interpreter'])(
    'a %s kernel leaves no ordinary pixel to the definition',
    async (dialect) => {
      const definition = jest.spyOn(DEFINITIONS, method);
      for (const frames of [2, 5, 20, 40, 70, 256]) {
        for (const [bitpix, width] of [
          [16, 8],
          [16, 7],
          [8, 8],
          [-32, 8],
        ]) {
          const inputs = await ordinary(frames, bitpix, width);
          await combineInMemory({ inputs, method, dialect, background });
          const calls = definition.mock.calls.length;
          expect([frames, bitpix, calls]).toEqual([frames, bitpix, 0]);
        }
      }
    },
  );

  test('a missing sample sends its own pixel, and no other, to the definition', async () => {
    const definition = jest.spyOn(DEFINITIONS, method);
    const gap = Array.from({ length: 48 }, (_, i) => (i === 9 ? NaN : 60));
    const frame = await memoryFrame({ width: 8, height: 6 }, gap, {
      bitpix: -32,
    });
    const inputs = [...(await ordinary(9, -32, 8)), { frame }];
    await combineInMemory({ inputs, method, background });
    expect(definition).toHaveBeenCalledTimes(1);
  });

  test('the definition alone runs a whole job, evaluating no source', async () => {
    const compiling = jest.spyOn(compile, 'compileKernel');
    for (let seed = 0; seed < 40; seed++) {
      const request = await randomRequest(seed, { frames: 1 + seed, method });
      const { planes } = await combineInMemory({ ...request, dialect: null });
      expect(wrongPixels(planes, await expectedPlanes(request))).toEqual([]);
    }
    expect(compiling).not.toHaveBeenCalled();
  });
});

test.each([
  ['median', 'jit'],
  ['mean', 'jit'],
  ['mean', 'interpreter'],
])('a %s on a %s makes two 16-bit pixels a turn', async (method, dialect) => {
  const compiling = jest.spyOn(compile, 'compileKernel');
  await combineInMemory({ inputs: await ordinary(20, 16, 8), method, dialect });
  expect(compiling.mock.calls[0][0].match(/setFloat32/g)).toHaveLength(2);
});

test.each([16, -32])('BITPIX %i is summed without decoding', async (bitpix) => {
  const [{ frame }] = await ordinary(1, bitpix, 8);
  const decoding = jest.spyOn(samples, 'decodeByView');
  await sumCells(frame, createJob());
  expect(decoding).not.toHaveBeenCalled();
});

test('a file that prefers long reads is opened and read once for many strips', async () => {
  const [{ frame }] = await ordinary(1, 16, 8, 100);
  const source = await frame.file.open();
  const read = jest.fn(source.read);
  const open = jest.fn(async () => ({
    ...source,
    read,
    prefersLongReads: true,
  }));
  await combineInMemory({
    inputs: [{ frame: { ...frame, file: { name: 'slow.fits', open } } }],
    method: 'mean',
    stripRows: 2,
  });
  expect([open.mock.calls.length, read.mock.calls.length]).toEqual([1, 1]);
});
