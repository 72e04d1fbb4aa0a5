import { execFileSync } from 'node:child_process';

// hermes-engine-cli has no build for Linux on Arm.
const hasHermes = process.platform !== 'linux' || process.arch === 'x64';

export const hermesTest = hasHermes ? test : test.skip;

/** What a TypeScript program prints on the Hermes VM. */
export const printedOnHermes = (program, ...args) =>
  execFileSync(process.execPath, ['tools/bench/hermes.js', program, ...args], {
    encoding: 'utf8',
  });
