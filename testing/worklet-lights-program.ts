// Runs on the Hermes VM: seeded stacks whose tiles go through what a worklet runtime is sent.
import { combineLightsInMemory, randomLights } from '@testing/light-cases';

import { workletJob } from './worklet-job';

const main = async () => {
  const job = workletJob();
  const results = [];
  for (const [seed, method] of JSON.parse(args[0]).entries()) {
    const { planes } = await combineLightsInMemory(
      await randomLights(seed, method),
      job,
    );
    results.push(planes.map((plane) => [...plane]));
  }
  console.log(JSON.stringify(results));
};

main().catch((error) => console.log(error.stack));
