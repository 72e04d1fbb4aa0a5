import { activateKeepAwakeAsync } from 'expo-keep-awake';

import { runJob } from '../jobs';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('progress is told a few times a second, with the time left at the stage’s pace', async () => {
  const told = [];
  await runJob(
    async (job) => {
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
    },
    { onStatus: (status) => told.push(status) },
  );
  expect(told.length).toBeLessThan(50);
  const at = (seconds) => told.find(({ elapsedSec }) => elapsedSec === seconds);
  expect(at(0.5)).toMatchObject({ stage: 'reading', leftSec: null });
  expect(at(7).leftSec).toBeCloseTo(4, 1);
  expect(told.at(-1)).toMatchObject({ done: 1000, leftSec: 0 });
});

test('a refused wake lock does not stop the work', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('NotAllowedError'));
  expect(await runJob(async () => 'stacked')).toBe('stacked');
});
