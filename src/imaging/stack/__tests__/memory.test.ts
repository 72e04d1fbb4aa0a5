import { execFileSync } from 'node:child_process';

import { bundled } from '../../../../tools/engine/bundle';

test.each([
  ['mono', 26, { bitpix: -32 }],
  ['Bayer', 6, { pattern: 'RGGB' }],
])(
  'a %s stack of %d MP holds less than its estimate, and no whole frame',
  (_, megapixels, format) => {
    // In a process of its own, where no other test's garbage comes and goes.
    const { peak, estimate, largestRead } = JSON.parse(
      execFileSync(
        process.execPath,
        [
          '--expose-gc',
          bundled('testing/stack-memory-program.ts'),
          JSON.stringify([megapixels, format]),
        ],
        { encoding: 'utf8' },
      ),
    );
    // The estimate also leaves room for garbage.
    expect(peak).toBeLessThan(estimate / 2);
    expect(peak).toBeGreaterThan(estimate / 60);
    expect(largestRead).toBeLessThan(1e6 * megapixels);
  },
);
