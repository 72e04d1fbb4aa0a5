import {
  combineInMemory,
  expectedPlanes,
  randomRequest,
  wrongPixels,
} from '@testing/combine-cases';
import { memoryFrame } from '@testing/frames';

import { NO_CALIBRATION } from '@/imaging/calibration/calibration';
import { COMBINE_METHODS } from '@/imaging/combine/method';
import { createRandom } from '@/imaging/simulation/random';

import { medianNetwork, middleRanks, sortingNetwork } from '../kernels/network';

const FRAME_COUNTS = [
  1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 13, 16, 17, 20, 27, 32, 33, 50, 64, 65,
];

describe.each(COMBINE_METHODS)('%s', (method) => {
  const counts = [
    ...Array(4).fill(FRAME_COUNTS).flat(),
    200,
    200,
    201,
    256,
    257,
  ];

  test('both dialects of kernel give the definition', async () => {
    for (const [seed, frames] of counts.entries()) {
      const request = await randomRequest(seed, { frames, method });
      const expected = await expectedPlanes(request);
      for (const dialect of ['jit', 'interpreter']) {
        const { planes } = await combineInMemory({ ...request, dialect });
        const wrong = wrongPixels(planes, expected);
        expect({ seed, dialect, wrong }).toEqual({ seed, dialect, wrong: [] });
      }
    }
  });

  test('the file is the same at any strip height', async () => {
    for (const [seed, frames] of FRAME_COUNTS.entries()) {
      const request = await randomRequest(1000 + seed, { frames, method });
      const whole = await combineInMemory(request);
      for (const stripRows of [1, 2, 3]) {
        const { bytes, mean } = await combineInMemory({
          ...request,
          stripRows,
        });
        expect([Buffer.compare(bytes, whole.bytes), mean]).toEqual([
          0,
          whole.mean,
        ]);
      }
    }
  });
});

// Random jobs seldom meet these kernels, which need plain 16-bit frames.
test.each(['median', 'mean'])(
  'a %s of plain frames holds at every level',
  async (method) => {
    const { normal, uniform } = createRandom(1);
    const shape = { width: 12, height: 6 };
    for (const frames of FRAME_COUNTS) {
      for (const level of [0, 500, 32768, 65535]) {
        const sample = () =>
          uniform() < 0.005
            ? 65535 - level
            : Math.round(Math.max(0, Math.min(65535, level + 20 * normal())));
        const cards = { BZERO: frames % 2 ? 0 : 32768 };
        const inputs = await Promise.all(
          Array.from({ length: frames }, async () => ({
            frame: await memoryFrame(
              shape,
              Array.from({ length: 72 }, sample),
              { cards },
            ),
            scale: 1,
          })),
        );
        const request = { inputs, method, calibration: NO_CALIBRATION };
        const expected = await expectedPlanes(request);
        for (const dialect of ['jit', 'interpreter']) {
          const { planes } = await combineInMemory({ ...request, dialect });
          expect(wrongPixels(planes, expected)).toEqual([]);
        }
      }
    }
  },
);

// A network that sorts every list of zeros and ones sorts any list.
test.each([2, 3, 5, 6, 7, 10, 11, 12])(
  'networks of %i order every list of zeros and ones',
  (count) => {
    const after = (network, list) => {
      const values = [...list];
      for (const { low, high, keeps } of network) {
        const pair = [values[low], values[high]];
        values[low] = keeps === 'high' ? NaN : Math.min(...pair);
        values[high] = keeps === 'low' ? NaN : Math.max(...pair);
      }
      return values;
    };
    const middleOf = (values) =>
      middleRanks(count)
        .map((rank) => values[rank])
        .join();
    const [sorting, median] = [sortingNetwork(count), medianNetwork(count)];
    const wrong = Array.from({ length: 2 ** count }, (_, bits) =>
      Array.from({ length: count }, (_, k) => (bits >> k) & 1),
    ).filter((list) => {
      const sorted = [...list].sort();
      return (
        after(sorting, list).join() !== sorted.join() ||
        middleOf(after(median, list)) !== middleOf(sorted)
      );
    });
    expect(wrong).toEqual([]);
  },
);
