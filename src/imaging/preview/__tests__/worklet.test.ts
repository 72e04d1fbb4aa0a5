import { execFileSync } from 'node:child_process';

// hermes-engine-cli has no build for Linux on Arm.
const hasHermes = process.platform !== 'linux' || process.arch === 'x64';

(hasHermes ? test : test.skip)(
  'the full pass is right on a worklet runtime',
  () => {
    const printed = execFileSync(
      process.execPath,
      ['tools/bench/hermes.js', 'testing/preview-program.ts'],
      { encoding: 'utf8' },
    );
    expect(printed).toMatch(/^\[/);
    // JSON writes NaN as null.
    const green = Array.from({ length: 24 }, (_, block) =>
      block % 6 === 0
        ? null
        : block === 5
          ? 255
          : 59 + 10 * ((block % 6) + Math.floor(block / 6)),
    );
    const expected = { range: { min: 0, max: 255 }, high: 100 / 2000, green };
    expect(JSON.parse(printed)).toEqual(new Array(5).fill(expected));
  },
);
