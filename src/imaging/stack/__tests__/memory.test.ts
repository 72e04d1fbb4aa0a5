import { execFileSync } from 'node:child_process';

import { bundled } from '../../../../tools/engine/bundle';

test.each([
  [
    '3 turning float lights of 26 MP',
    { width: 6248, height: 4176, count: 3, bitpix: -32, turn: 30 },
  ],
  [
    '20 mosaics on threads',
    { width: 3000, height: 2000, count: 20, pattern: 'RGGB', threads: 4 },
  ],
  [
    '12 nights, each with its own masters',
    { width: 3000, height: 2000, count: 12, nights: 12, threads: 4 },
  ],
  [
    'a mean of 12 mosaics',
    { width: 3000, height: 2000, count: 12, pattern: 'RGGB', method: 'mean' },
  ],
])(
  '%s take less than their estimate, but not far less, and no whole frame',
  (_, stack) => {
    // In a process of its own, where no other test's garbage comes and goes.
    const { peak, estimate, largestRead } = JSON.parse(
      execFileSync(
        process.execPath,
        [bundled('testing/stack-memory-program.ts'), JSON.stringify(stack)],
        { encoding: 'utf8' },
      ),
    );
    expect(peak).toBeLessThan(estimate);
    expect(peak).toBeGreaterThan(estimate / 3);
    expect(largestRead).toBeLessThan(stack.width * stack.height);
  },
);
