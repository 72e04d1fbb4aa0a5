import { execFileSync } from 'node:child_process';

import { bundled } from '../../../../tools/engine/bundle';
import { estimateCombineBytes } from '../memory';

const load = (width, frames, more = {}) => ({
  shape: { width, height: 400, channels: 1 },
  bitpix: 16,
  frames,
  masters: 0,
  debayer: false,
  method: 'sigma',
  threads: 1,
  ...more,
});

test.each([
  ['a master', load(6248, 20, { method: 'median' })],
  ['a mean of floats', load(6248, 10, { method: 'mean', bitpix: -32 })],
  ['a colour stack', load(6248, 10, { masters: 2, debayer: true })],
  ['a stack on threads', load(6248, 30, { masters: 2, threads: 4 })],
])(
  'the memory that %s takes stays under the estimate, which is not far above',
  (_, job) => {
    const peak = Number(
      execFileSync(
        process.execPath,
        [bundled('testing/memory-program.ts'), JSON.stringify(job)],
        { encoding: 'utf8' },
      ),
    );
    expect(peak).toBeLessThan(estimateCombineBytes(job));
    expect(peak).toBeGreaterThan(estimateCombineBytes(job) / 4);
  },
);

test('the strips of 200 flats of 61 MP stay under 200 MB', () => {
  const shape = { width: 9576, height: 6388, channels: 1 };
  const runtimes = estimateCombineBytes(load(1, 1, { threads: 8 }));
  expect(
    estimateCombineBytes(
      load(0, 200, { shape, masters: 1, bitpix: -32, threads: 8 }),
    ) - runtimes,
  ).toBeLessThan(200e6);
});

test('a mean needs less than the other methods', () => {
  expect(estimateCombineBytes(load(9576, 10, { method: 'mean' }))).toBeLessThan(
    estimateCombineBytes(load(9576, 10)),
  );
});
