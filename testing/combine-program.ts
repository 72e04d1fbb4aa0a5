// Runs on the Hermes VM: seeded jobs.
import { createJob } from '@/imaging/job';
import { sumCells } from '@/imaging/measure/frame-sums';

import { combineInMemory, randomRequest } from './combine-cases';

const main = async () => {
  const job = createJob();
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
