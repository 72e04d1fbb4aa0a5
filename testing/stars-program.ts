// Runs on the Hermes VM: lights.
import { inspectFrame } from '@/fits/frame';
import { createJob } from '@/imaging/job';
import { measureLight } from '@/imaging/stars/measure-light';

import { memoryFits } from './frames';
import { drawLight, FIELD, starField } from './star-frames';

const main = async () => {
  const counts = drawLight(starField(1, 120, 4000), { seed: 1 });
  const results = [];
  for (const options of JSON.parse(args[0])) {
    const frame = await inspectFrame(memoryFits(FIELD, counts, options));
    results.push((await measureLight(frame, createJob())).figures);
  }
  console.log(JSON.stringify(results));
};

main().catch((error) => console.log(error.stack));
