import { createJob } from '@/imaging/job';
import { calibrateLight } from '@/imaging/lights/calibrate-light';

import { readWhole } from './frames';
import { say } from './lights';
import { MemoryFile } from './memory-file';

/** One calibrated light, with what its plan said in English. */
export const calibrateInMemory = async (light, masters) => {
  const sink = new MemoryFile('out.fits');
  const plan = await calibrateLight(light, masters, sink, createJob());
  return {
    ...(await readWhole(sink)),
    formula: say(plan.formula),
    notes: plan.notes.map(say),
    warnings: plan.warnings.map(say),
  };
};
