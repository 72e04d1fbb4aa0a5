import { parseArgs } from 'node:util';

import { calibrateLight } from '@/imaging/lights/calibrate-light';

import type { Command } from './command';
import { inEnglish, print, UsageError } from './command';
import { MASTER_FLAGS, readMasters, readOut, TEXT } from './flags';
import { nodeFile, withNodeOutput } from './node-files';
import { withThreads } from './threads';

export const calibrate: Command = async (args) => {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { ...MASTER_FLAGS, threads: TEXT, out: TEXT },
  });
  const [light, ...others] = positionals;
  if (light === undefined || others.length > 0)
    throw new UsageError('calibrate takes one light');
  const { masters, paths } = readMasters(values);
  const { formula, notes, warnings } = await withNodeOutput(
    readOut(values.out),
    [light, ...paths],
    (sink) =>
      withThreads(values.threads, (job) =>
        calibrateLight(nodeFile(light), masters, sink, job),
      ),
  );
  print({
    formula: inEnglish(formula),
    warnings: [...warnings, ...notes].map(inEnglish),
  });
};
