import { combineInMemory, randomRequest } from '@testing/combine-cases';

import { COMBINE_METHODS } from '@/imaging/combine/method';
import { createJob } from '@/imaging/job';
import { buffersIn } from '@/imaging/pool/messages';
import { createRandom } from '@/imaging/simulation/random';
import { replyTo } from '@/imaging/tasks';

import { createWorkerPools } from '../worker-pool';

const tell = jest.fn();
const createWorkerPool = (threads, start) =>
  createWorkerPools(threads, start, tell)();

beforeEach(() => tell.mockClear());

const moved = (message) =>
  structuredClone(message, { transfer: buffersIn(message) });

/** Workers that take their buffers and answer out of order. `onCall` may throw or stall. */
const fakeWorkers = (onCall = async (_number) => {}) => {
  const { between } = createRandom(1);
  const seen = { started: 0, calls: 0, overlaps: 0 };
  const start = () => {
    seen.started++;
    let isBusy = false;
    return {
      async run(call) {
        if (isBusy) seen.overlaps++;
        isBusy = true;
        const taken = moved(call);
        await onCall(++seen.calls);
        await new Promise((resolve) => setTimeout(resolve, between(0, 4)));
        isBusy = false;
        return moved(replyTo(taken));
      },
    };
  };
  return { start, seen };
};

const smallJob = async (seed = 3, method = 'sigma') => ({
  ...(await randomRequest(seed, { frames: 3 + seed, method })),
  stripRows: 1,
});

const expectSameAsInPlace = async (request, pool) => {
  const [pooled, inPlace] = [
    await combineInMemory(request, createJob({ pool })),
    await combineInMemory(request),
  ];
  expect([Buffer.compare(pooled.bytes, inPlace.bytes), pooled.mean]).toEqual([
    0,
    inPlace.mean,
  ]);
};

test.each([2, 3, 8])(
  '%i threads write the same file as one',
  async (threads) => {
    const { start, seen } = fakeWorkers();
    const pool = createWorkerPool(threads, start);
    let strips = 0;
    for (let seed = 0; seed < 12; seed++) {
      const request = await smallJob(seed, COMBINE_METHODS[seed % 3]);
      const { height, channels } = request.inputs[0].frame.info;
      strips += height * channels;
      await expectSameAsInPlace(request, pool);
    }
    expect(seen).toEqual({ started: threads, calls: strips, overlaps: 0 });
  },
);

test('the job runs in place when no worker can start', async () => {
  const start = jest.fn(() => {
    throw new Error('No threads here');
  });
  await expectSameAsInPlace(await smallJob(), createWorkerPool(4, start));
  expect(tell).toHaveBeenLastCalledWith('No threads here');
});

test('a strip that a dying worker took is read again', async () => {
  const { start, seen } = fakeWorkers(async (call) => {
    if (call === 2) throw new Error('Out of memory');
  });
  await expectSameAsInPlace(await smallJob(), createWorkerPool(2, start));
  expect(seen.calls).toBeGreaterThanOrEqual(2);
  expect(tell).toHaveBeenLastCalledWith('Out of memory');
});

test('the next job replaces a failed worker, and the failure is forgotten', async () => {
  const { start, seen } = fakeWorkers(async (call) => {
    if (call === 1) throw new Error('Out of memory');
  });
  const poolForJob = createWorkerPools(2, start, tell);
  const request = await smallJob();
  await expectSameAsInPlace(request, poolForJob());
  const { height, channels } = request.inputs[0].frame.info;
  const before = seen.calls;
  await expectSameAsInPlace(request, poolForJob());
  expect([seen.calls - before, seen.started]).toEqual([height * channels, 3]);
  expect(tell).toHaveBeenLastCalledWith(null);
});

test('a task’s own error is thrown, and not blamed on the threads', async () => {
  const task = {
    name: 'unlisted',
    steps: () => {
      throw new Error('A bug');
    },
  };
  const job = createJob({ pool: createWorkerPool(2, fakeWorkers().start) });
  await expect(
    job.pool.run(task, async () => ({}), job.checkpoint),
  ).rejects.toThrow('A bug');
  expect(tell).not.toHaveBeenCalled();
});

test('buffers that workers hand back are filled again', async () => {
  const pool = createWorkerPool(2, fakeWorkers().start);
  const taking = jest.spyOn(pool, 'takeSpare');
  const request = await smallJob();
  await expectSameAsInPlace(request, pool);
  await expectSameAsInPlace(request, pool);
  // One that was sent again has been moved away.
  const spares = taking.mock.results.map(({ value }) => value?.byteLength);
  expect(spares).toContain(0);
});

test('a cancel does not wait for the workers', async () => {
  const signal = { aborted: false };
  const { start } = fakeWorkers(() => {
    signal.aborted = true;
    return new Promise(() => {});
  });
  const request = await smallJob();
  await expect(
    combineInMemory(
      request,
      createJob({ signal, pool: createWorkerPool(2, start) }),
    ),
  ).rejects.toMatchObject({ code: 'cancelled' });
  expect(
    request.inputs.filter(({ frame }) => frame.file.openCount > 0),
  ).toEqual([]);
});
