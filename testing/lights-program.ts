// Runs on the Hermes VM: seeded stacks.
import { createJob } from '@/imaging/job';

import { combineLightsInMemory, randomLights } from './light-cases';

const main = async () => {
  const job = createJob();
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
