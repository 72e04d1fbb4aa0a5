import { execFile, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { compileForHermes } from '../../../tools/bench/hermes';

// hermes-engine-cli has no build for Linux on Arm, and Windows has no ps.
const canWatch =
  process.platform === 'darwin' ||
  (process.platform === 'linux' && process.arch === 'x64');

/** The process's largest resident size, and the bytes that the memory guard sets aside for runtimes. */
const watch = async ([program, bytecode]) => {
  const running = promisify(execFile)(program, [bytecode]);
  let peak = 0;
  const timer = setInterval(() => {
    const { stdout } = spawnSync('ps', ['-o', 'rss=', '-p', running.child.pid]);
    peak = Math.max(peak, 1024 * Number(stdout));
  }, 150);
  const { stdout } = await running.finally(() => clearInterval(timer));
  expect(stdout).toMatch(/^\d+\n$/);
  return { peak, allowed: Number(stdout) };
};

let folder, compiled;
beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'fieldstack-long-run-'));
});
afterAll(() => rmSync(folder, { recursive: true }));

(canWatch ? test : test.skip).each(['flat', 'stack'])(
  'on Hermes, a %s four times as long takes little more memory',
  async (kind) => {
    const command = await (compiled ??= compileForHermes(
      'testing/long-run-program.ts',
      folder,
    ));
    const short = await watch(command(kind, '1'));
    const long = await watch(command(kind, '4'));
    expect(long.peak).toBeLessThan(1.4 * short.peak);
    expect(long.peak).toBeLessThan(long.allowed);
  },
);
