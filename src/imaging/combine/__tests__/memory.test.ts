import { execFileSync } from 'node:child_process';

import { runtimeBytes } from '@/imaging/pool/memory';

import { bundled } from '../../../../tools/engine/bundle';
import { planStrips } from '../plan-strips';

const measure = (job) =>
  JSON.parse(
    execFileSync(
      process.execPath,
      [
        '--expose-gc',
        bundled('testing/memory-program.ts'),
        JSON.stringify(job),
      ],
      { encoding: 'utf8' },
    ),
  );

test.each([
  { count: 20, bitpix: 16 },
  { count: 10, bitpix: -32 },
  { count: 20, bitpix: 16, isTinted: true },
])('the strips of %j hold what their plan says', (job) => {
  const { held, grown, planned } = measure({ ...job, threads: 1 });
  expect(held).toBeLessThan(1.1 * planned);
  expect(held).toBeGreaterThan(planned / 2);
  expect(grown).toBeLessThan(planned + runtimeBytes(1));
});

test('on threads, the process grows by less than the plan and the runtimes', () => {
  const { grown, planned } = measure({ count: 30, bitpix: 16, threads: 4 });
  expect(grown).toBeLessThan(planned + runtimeBytes(4));
  // Most of the plan is a browser's reading ahead, which Node does without.
  expect(grown).toBeGreaterThan(runtimeBytes(4) / 3);
});

test('200 flats of 61 MP keep every thread busy in under 150 MB', () => {
  const info = { width: 9576, height: 6388, bitpix: 16 };
  const inputs = Array(200).fill({ frame: { info, encoding: info } });
  const { lanes, bytes } = planStrips({ inputs }, 4);
  expect(lanes).toBe(5);
  expect(bytes).toBeLessThan(150e6);
});
