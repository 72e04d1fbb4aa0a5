import { execFileSync } from 'node:child_process';

import {
  combineLightsInMemory,
  randomLights,
  worstError,
} from '@testing/light-cases';

import { COMBINE_METHODS } from '@/imaging/combine/method';

// hermes-engine-cli has no build for Linux on Arm.
const hasHermes = process.platform !== 'linux' || process.arch === 'x64';

(hasHermes ? test : test.skip)(
  'a light’s steps give the same in a worklet runtime on Hermes',
  async () => {
    const methods = Array(10).fill(COMBINE_METHODS).flat();
    const printed = execFileSync(
      process.execPath,
      [
        'tools/bench/hermes.js',
        'testing/worklet-lights-program.ts',
        JSON.stringify(methods),
      ],
      { encoding: 'utf8' },
    );
    expect(printed).toMatch(/^\[/);
    for (const [seed, planes] of JSON.parse(printed).entries()) {
      const onNode = await combineLightsInMemory(
        await randomLights(seed, methods[seed]),
      );
      expect(worstError(onNode.planes, planes)).toBeLessThan(1e-3);
    }
  },
);
