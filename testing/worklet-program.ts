// Runs on the Hermes VM: seeded jobs whose tasks go through what a worklet runtime is sent.
import { combineInMemory, randomRequest } from '@testing/combine-cases';

import { sumCells } from '@/imaging/measure/frame-sums';

import { workletJob } from './worklet-job';

const main = async () => {
  const job = workletJob();
  const results = [];
  for (const [seed, options] of JSON.parse(args[0]).entries()) {
    const request = await randomRequest(seed, options);
    const { planes } = await combineInMemory(request, job);
    results.push({
      planes: planes.map((plane) => [...plane]),
      cells: await sumCells(request.inputs[0].frame, job),
    });
  }
  console.log(JSON.stringify(results));
};

main().catch((error) => console.log(error.stack));
