import { execFileSync } from 'node:child_process';

import {
  expectedPlanes,
  randomRequest,
  wrongPixels,
} from '@testing/combine-cases';

import { COMBINE_METHODS } from '@/imaging/combine/method';
import { createJob } from '@/imaging/job';
import { sumCells } from '@/imaging/measure/frame-sums';

// hermes-engine-cli has no build for Linux on Arm.
const hasHermes = process.platform !== 'linux' || process.arch === 'x64';

(hasHermes ? test : test.skip)(
  'what a worklet runtime is sent is complete, and right on Hermes',
  async () => {
    const jobs = [1, 2, 3, 4, 5, 6, 7, 8, 10, 12, 20, 33, 40].flatMap(
      (frames) => COMBINE_METHODS.map((method) => ({ frames, method })),
    );
    const printed = execFileSync(
      process.execPath,
      [
        'tools/bench/hermes.js',
        'testing/worklet-program.ts',
        JSON.stringify(jobs),
      ],
      { encoding: 'utf8' },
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
  },
);
