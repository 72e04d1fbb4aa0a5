import { combineInMemory } from '@testing/combine-cases';
import { expectCleanFailures } from '@testing/faults';
import { memoryFrame } from '@testing/frames';

import { findNumber } from '@/fits/cards';
import { LIMITS } from '@/fits/limits';
import { createJob } from '@/imaging/job';
import { meanOfCells, sumCells } from '@/imaging/measure/frame-sums';

import { combineFrames } from '../combine-frames';

const SQUARE = { width: 2, height: 2 };
const floats = (values, shape = SQUARE) =>
  memoryFrame(shape, values, { bitpix: -32 });

/** Frames of one value each. */
const levels = (values, bitpix = 16) =>
  Promise.all(
    values.map(async (value) => ({
      frame: await memoryFrame(SQUARE, Array(4).fill(value), { bitpix }),
    })),
  );

const pixelOf = async (values, request, bitpix?) =>
  (await combineInMemory({ inputs: await levels(values, bitpix), ...request }))
    .planes[0][0];

describe.each(['jit', 'interpreter', null])(
  'with kernels for %s',
  (dialect) => {
    const sigma = { method: 'sigma', dialect };
    const background = { levels: [100], noise: [10] };

    test('the second pass rejects what the first outlier hid', async () => {
      const quiet = [99, 101, 99, 101, 99, 101, 99, 101, 99, 101];
      expect(await pixelOf([...quiet, 150, 60000], sigma)).toBe(100);
      expect(await pixelOf([...quiet, 150, 1e30], sigma, -32)).toBe(100);
    });

    test('a sample exactly on κσ stays', async () => {
      const values = [...Array(25).fill(40000), ...Array(4).fill(40029)];
      expect(await pixelOf(values, sigma)).toBe(40004);
    });

    test('too few frames to clip drop a trail by the sky’s noise', async () => {
      const values = [90, 100, 110, 100, 700];
      expect(await pixelOf(values, sigma)).toBe(220);
      expect(await pixelOf(values, { ...sigma, background })).toBe(100);
    });

    test('a star that varies with the seeing keeps all its samples', async () => {
      expect(await pixelOf([1600, 2100, 2900], { ...sigma, background })).toBe(
        2200,
      );
    });

    test('two frames that disagree are both the closest', async () => {
      expect(await pixelOf([100, 900], { ...sigma, background })).toBe(500);
    });

    test('the mean of 256 saturated frames does not overflow', async () => {
      expect(
        await pixelOf(Array(256).fill(65535), { method: 'mean', dialect }),
      ).toBe(65535);
    });

    test.each([33, 70, 201])(
      'the median of %i frames is found far from their mean',
      async (count) => {
        const split = (few, many) =>
          Array.from({ length: count }, (_, k) => (k % 3 ? many : few));
        expect(
          await pixelOf(split(0, 60000), { method: 'median', dialect }),
        ).toBe(60000);
        expect(
          await pixelOf(split(60000, 5), { method: 'median', dialect }),
        ).toBe(5);
      },
    );

    test.each(['median', 'mean', 'sigma'])(
      '%s leaves out missing samples, and writes 0 for none',
      async (method) => {
        expect(
          await pixelOf(
            [NaN, 4, 1e300, 6, -Infinity],
            { method, dialect },
            -64,
          ),
        ).toBe(5);
        expect(await pixelOf([NaN, NaN, NaN], { method, dialect }, -32)).toBe(
          0,
        );
      },
    );
  },
);

test('normalising gives a mean of 1 and a true DATAMAX', async () => {
  const inputs = [{ frame: await floats([10, 20, 30, 20]) }];
  const { planes, cards, mean } = await combineInMemory({
    inputs,
    method: 'mean',
    normalise: true,
    stripRows: 1,
  });
  expect([[...planes[0]], findNumber(cards, 'DATAMAX'), mean]).toEqual([
    [0.5, 1, 1.5, 1],
    1.5,
    20,
  ]);
});

test('progress rises to N of N', async () => {
  const reports = [];
  const inputs = await levels([1, 2, 3]);
  await combineInMemory(
    { inputs, method: 'median', normalise: true, stripRows: 1 },
    createJob({ onProgress: (progress) => reports.push(progress) }),
  );
  const fractions = reports.map(({ fraction }) => fraction);
  expect(fractions).toEqual([...new Set(fractions)].sort());
  expect(reports.at(-1)).toEqual({
    stage: 'combining',
    done: 3,
    total: 3,
    fraction: 1,
  });
});

test('a job takes up to its limit of frames, and closes them', async () => {
  const inputs = await levels(
    Array.from({ length: LIMITS.framesPerJob }, (_, k) => k),
  );
  const { planes } = await combineInMemory({
    inputs,
    method: 'median',
    stripRows: 1,
  });
  const stillOpen = inputs.filter(({ frame }) => frame.file.openCount > 0);
  expect([planes[0][3], stillOpen]).toEqual([499.5, []]);
  await expect(
    combineInMemory({ inputs: [...inputs, inputs[0]], method: 'median' }),
  ).rejects.toMatchObject({ code: 'too-large' });
});

test('a frame of another size is named', async () => {
  const odd = await memoryFrame({ width: 4, height: 1 }, [1, 2, 3, 4], {
    name: 'odd.fits',
  });
  await expect(
    combineInMemory({
      inputs: [...(await levels([1])), { frame: odd }],
      method: 'mean',
    }),
  ).rejects.toMatchObject({ code: 'size-mismatch', fileName: 'odd.fits' });
});

test('any fault leaves no open file and no output', async () => {
  const [a, b, dark] = await levels([100, 120, 10]);
  await expectCleanFailures(({ file, sink, job }) => {
    const watched = ({ frame }) => ({ ...frame, file: file(frame.file) });
    return combineFrames(
      {
        inputs: [{ frame: watched(a) }, { frame: watched(b) }],
        calibration: {
          subtract: [{ frame: watched(dark), scale: 1 }],
        },
        method: 'mean',
        kappa: 2.5,
        normalise: true,
        cards: [],
        stripRows: 1,
      },
      sink,
      job,
    );
  });
});

test.each([
  [16, 1200],
  [16, 1201],
  [-32, 1200],
])('cell sums are exact for BITPIX %i, %i wide', async (bitpix, width) => {
  const cellOf = (i) => 2 * (Math.floor(i / width) & 1) + ((i % width) & 1);
  const values = Array.from({ length: 3 * width }, (_, i) =>
    bitpix < 0 && i === 5 ? NaN : [65535, 0, 32768 + i, 255][cellOf(i)],
  );
  const present = (cell) =>
    values.filter((value, i) => cellOf(i) === cell && !Number.isNaN(value));
  const sumOf = (list) => list.reduce((sum, value) => sum + value, 0);
  const cells = await sumCells(
    await memoryFrame({ width, height: 3 }, values, { bitpix }),
    createJob(),
  );
  const expected = [0, 1, 2, 3].map(present);
  expect(cells).toEqual(
    expected.map((list) => ({ sum: sumOf(list), count: list.length })),
  );
  expect(meanOfCells(cells)).toBe(
    sumOf(expected.flat()) / expected.flat().length,
  );
});
