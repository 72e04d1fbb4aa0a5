import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { Fault } from '@/fits/fault';
import { jobOf, useJobs } from '@/stores/jobs.store';

import { attempt, cancelJob, runJob } from '../jobs';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('progress is told a few times a second, with the time left at the stage’s pace', async () => {
  const told = [];
  const stop = useJobs.subscribe(({ queue }) =>
    told.push(...queue.map(({ status }) => status)),
  );
  await runJob('stack', async (job) => {
    jest.advanceTimersByTime(1000);
    // The second half of the work takes 10 s.
    for (let step = 0; step <= 1000; step++) {
      job.report({
        stage: 'combining',
        done: step,
        total: 1000,
        fraction: 0.5 + step / 2000,
      });
      jest.advanceTimersByTime(10);
    }
  });
  stop();
  expect(told.length).toBeLessThan(50);
  const at = (seconds) => told.find(({ elapsedSec }) => elapsedSec === seconds);
  expect(at(0.5)).toMatchObject({ stage: 'reading', leftSec: null });
  expect(at(7).leftSec).toBeCloseTo(4, 1);
  expect(told.at(-1)).toMatchObject({ done: 1000, leftSec: 0 });
});

test.each([
  ['stands still, as on a phone', 0, 80],
  ['creeps on, as in a hidden tab', 30, 50],
])(
  'time left does not count ten minutes in the background, where the job %s',
  async (_, stepsAway, leftSec) => {
    const listeners = new Set();
    AppState.addEventListener.mockImplementationOnce((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    const become = (state) => listeners.forEach((listener) => listener(state));
    await runJob('stack', async (job) => {
      let done = 0;
      // A hundred steps, of a second each in the foreground.
      const work = (steps, stepMs = 1000) => {
        for (let n = 0; n < steps; n++) {
          jest.advanceTimersByTime(stepMs - 1);
          job.report({
            stage: 'reading',
            done: ++done,
            total: 100,
            fraction: done / 100,
          });
          jest.advanceTimersByTime(1);
        }
      };
      work(10);
      become('background');
      work(stepsAway, 5000);
      jest.setSystemTime(Date.now() + 600_000 - 5000 * stepsAway);
      become('active');
      work(10);
      expect(jobOf('stack').status.leftSec).toBeCloseTo(leftSec, 0);
    });
    expect(listeners.size).toBe(0);
  },
);

test('a refused wake lock does not stop the work', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('NotAllowedError'));
  expect(await runJob('stack', async () => 'stacked')).toBe('stacked');
});

describe('while a stack runs', () => {
  let failStack, stack;
  const build = jest.fn(async () => 'built');
  beforeEach(() => {
    build.mockClear();
    stack = attempt('stack', () =>
      runJob('stack', () => new Promise((_, fail) => (failStack = fail))),
    );
  });
  const endStack = () => {
    failStack(new Fault('disk-full'));
    return stack;
  };
  afterEach(endStack);

  test('a build waits, and starts even though the stack fails', async () => {
    const built = runJob('builder', build);
    await jest.advanceTimersByTimeAsync(1000);
    expect(jobOf('builder').status.stage).toBe('waiting');
    expect(build).not.toHaveBeenCalled();
    await endStack();
    expect(await built).toBe('built');
    expect(useJobs.getState()).toMatchObject({
      queue: [],
      failures: { stack: { key: 'faults.disk-full' } },
    });
  });

  test('a waiting build is cancelled at once, which is no failure', async () => {
    const built = attempt('builder', () => runJob('builder', build));
    cancelJob('builder');
    await built;
    const { queue, failures } = useJobs.getState();
    expect([queue.map(({ owner }) => owner), failures]).toEqual([
      ['stack'],
      {},
    ]);
    await endStack();
    expect(build).not.toHaveBeenCalled();
  });

  test('a small job goes alongside', async () => {
    expect(await runJob('plan', build, { alongside: true })).toBe('built');
  });
});
