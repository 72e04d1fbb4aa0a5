import { parseArgs } from 'node:util';

import { MASTER_TYPES } from '@/fits/frame-info';
import { buildMasterFromFiles } from '@/imaging/masters/build-from-files';
import { MASTER_METHOD } from '@/imaging/masters/build-master';

import { readChoice, readCombineFlags } from './combine-flags';
import type { Command } from './command';
import { inEnglish, print, UsageError } from './command';
import { nodeFile, withNodeOutput } from './node-files';
import { withThreads } from './threads';

const TEXT = { type: 'string' } as const;

export const master: Command = async (args) => {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      type: TEXT,
      combine: TEXT,
      kappa: TEXT,
      bias: TEXT,
      threads: TEXT,
      out: TEXT,
    },
  });
  const { out, bias, threads } = values;
  if (!out) throw new UsageError('--out FILE is needed');
  const order = {
    type: readChoice('type', values.type, MASTER_TYPES),
    ...readCombineFlags(values, MASTER_METHOD),
    files: positionals.map(nodeFile),
    bias: bias ? nodeFile(bias) : null,
  };
  const inputs = bias ? [bias, ...positionals] : positionals;
  const { used, excluded, warnings } = await withThreads(threads, (job) =>
    withNodeOutput(out, inputs, (sink) =>
      buildMasterFromFiles(order, sink, job),
    ),
  );
  print({
    used: used.map(({ name }) => name),
    excluded: excluded.map(({ file, reason }) => ({
      file: file.name,
      reason: inEnglish(reason),
    })),
    warnings: warnings.map(inEnglish),
  });
};
