// Runs on the Hermes VM: lights whose bands go through what a worklet runtime is sent.
import { inspectFrame } from '@/fits/frame';
import { measureLight } from '@/imaging/stars/measure-light';

import { memoryFits } from './frames';
import { drawLight, FIELD, starField } from './star-frames';
import { workletJob } from './worklet-job';

const main = async () => {
  const counts = drawLight(starField(1, 120, 4000), { seed: 1 });
  const results = [];
  for (const options of JSON.parse(args[0])) {
    const frame = await inspectFrame(memoryFits(FIELD, counts, options));
    results.push(await measureLight(frame, workletJob()));
  }
  console.log(JSON.stringify(results));
};

main().catch((error) => console.log(error.stack));
