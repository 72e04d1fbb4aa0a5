import {
  expectedPlanes,
  randomRequest,
  wrongPixels,
} from '@testing/combine-cases';
import { hermesTest, printedOnHermes } from '@testing/on-hermes';

import { COMBINE_METHODS } from '@/imaging/combine/method';
import { createJob } from '@/imaging/job';
import { sumCells } from '@/imaging/measure/frame-sums';

hermesTest('combining and summing frames are right on Hermes', async () => {
  const jobs = [1, 2, 3, 4, 5, 6, 7, 8, 10, 12, 20, 33, 40].flatMap((frames) =>
    COMBINE_METHODS.map((method) => ({ frames, method })),
  );
  const printed = printedOnHermes(
    'testing/combine-program.ts',
    JSON.stringify(jobs),
  );
  expect(printed).toMatch(/^\[/);

  const results = JSON.parse(printed);
  for (const [seed, options] of jobs.entries()) {
    const request = await randomRequest(seed, options);
    const { planes, cells } = results[seed];
    expect(wrongPixels(planes, await expectedPlanes(request))).toEqual([]);
    const onNode = await sumCells(request.inputs[0].frame, createJob());
    expect(cells).toEqual(
      onNode.map(({ sum, count }) => ({
        sum: expect.closeTo(sum, 3),
        count,
      })),
    );
  }
});
