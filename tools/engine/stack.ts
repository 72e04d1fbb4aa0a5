import { parseArgs } from 'node:util';

import { COMBINE_METHODS } from '@/imaging/combine/method';
import { ALIGNMENTS, STACK_DEFAULTS } from '@/imaging/stack/alignment';
import { stackLights } from '@/imaging/stack/stack-lights';

import type { Command } from './command';
import { inEnglish, print } from './command';
import {
  MASTER_FLAGS,
  readChoice,
  readKappa,
  readMasters,
  readOut,
  TEXT,
} from './flags';
import { nodeFile, withNodeOutput } from './node-files';
import { withThreads } from './threads';

export const stack: Command = async (args) => {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      ...MASTER_FLAGS,
      align: TEXT,
      combine: TEXT,
      kappa: TEXT,
      threads: TEXT,
      out: TEXT,
    },
  });
  const { align = STACK_DEFAULTS.alignment, combine = STACK_DEFAULTS.method } =
    values;
  const { masters, paths } = readMasters(values);
  const request = {
    lights: positionals.map(nodeFile),
    masters,
    alignment: readChoice('align', ALIGNMENTS, align),
    method: readChoice('combine', COMBINE_METHODS, combine),
    kappa: readKappa(values.kappa),
  };
  const { frames, skipped, notes, warnings } = await withNodeOutput(
    readOut(values.out),
    [...positionals, ...paths],
    (sink) =>
      withThreads(values.threads, (job) => stackLights(request, sink, job)),
  );
  print({
    frames: frames.map(({ index, ...frame }) => frame),
    skipped: skipped.map(({ file, reason }) => ({
      file,
      reason: inEnglish(reason),
    })),
    warnings: [...warnings, ...notes].map(inEnglish),
  });
};
