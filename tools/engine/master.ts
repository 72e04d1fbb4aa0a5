import { parseArgs } from 'node:util';

import { MASTER_TYPES } from '@/fits/frame-info';
import { COMBINE_METHODS } from '@/imaging/combine/method';
import type { MasterReport } from '@/imaging/masters/building/build-from-files';
import { buildMasterFromFiles } from '@/imaging/masters/building/build-from-files';
import { MASTER_METHOD } from '@/imaging/masters/building/build-master';

import type { Command } from './command';
import { inEnglish, print } from './command';
import { readChoice, readKappa, readMasters, readOut, TEXT } from './flags';
import { nodeFile, withNodeOutput } from './node-files';
import { withThreads } from './threads';
import { warmUp } from './warm-up';

export const describeReport = ({
  used,
  excluded,
  warnings,
}: MasterReport): object => ({
  used: used.map(({ name }) => name),
  excluded: excluded.map(({ file, reason }) => ({
    file: file.name,
    reason: inEnglish(reason),
  })),
  warnings: warnings.map(inEnglish),
});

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
  const { out, threads, combine = MASTER_METHOD } = values;
  const { masters, paths } = readMasters(values);
  const order = {
    type: readChoice('type', MASTER_TYPES, values.type),
    method: readChoice('combine', COMBINE_METHODS, combine),
    kappa: readKappa(values.kappa),
    files: positionals.map(nodeFile),
    bias: masters.bias ?? null,
  };
  const report = await withThreads(threads, (job) =>
    withNodeOutput(readOut(out), [...positionals, ...paths], async (sink) => {
      // The build says what is wrong with a file.
      if (order.type !== 'flat')
        await warmUp(order.files, order, job).catch(() => {});
      return buildMasterFromFiles(order, sink, job);
    }),
  );
  print(describeReport(report));
};
