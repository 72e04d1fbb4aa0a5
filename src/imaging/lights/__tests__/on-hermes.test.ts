import {
  combineLightsInMemory,
  randomLights,
  worstError,
} from '@testing/light-cases';
import { hermesTest, printedOnHermes } from '@testing/on-hermes';

import { COMBINE_METHODS } from '@/imaging/combine/method';

hermesTest('a light’s steps give the same on Hermes', async () => {
  const methods = Array(10).fill(COMBINE_METHODS).flat();
  const printed = printedOnHermes(
    'testing/lights-program.ts',
    JSON.stringify(methods),
  );
  expect(printed).toMatch(/^\[/);
  for (const [seed, planes] of JSON.parse(printed).entries()) {
    const onNode = await combineLightsInMemory(
      await randomLights(seed, methods[seed]),
    );
    expect(worstError(onNode.planes, planes)).toBeLessThan(1e-3);
  }
});
