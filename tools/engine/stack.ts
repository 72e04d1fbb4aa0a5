import { parseArgs } from 'node:util';

import { COMBINE_METHODS } from '@/imaging/combine/method';
import { ALIGNMENTS, STACK_DEFAULTS } from '@/imaging/stack/alignment';
import { stackFromFiles } from '@/imaging/stack/stack-from-files';

import type { Command } from './command';
import { inEnglish, print } from './command';
import {
  MASTER_FLAGS,
  readChoice,
  readKappa,
  readLibrary,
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
      masters: TEXT,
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
  const library = readLibrary(values.masters);
  const request = {
    lights: positionals.map(nodeFile),
    masters,
    library: library.map(nodeFile),
    alignment: readChoice('align', ALIGNMENTS, align),
    method: readChoice('combine', COMBINE_METHODS, combine),
    kappa: readKappa(values.kappa),
  };
  const { frames, skipped, notes, warnings } = await withNodeOutput(
    readOut(values.out),
    [...positionals, ...paths, ...library],
    (sink) =>
      withThreads(values.threads, (job) => stackFromFiles(request, sink, job)),
  );
  const nameAt = (index: number): string => request.lights[index]!.name;
  print({
    frames: frames.map(
      ({
        index,
        masters: { bias, dark, flat },
        normalisation,
        ...placement
      }) => ({
        file: nameAt(index),
        ...placement,
        fluxScale: normalisation.scale,
        sky: normalisation.sky,
        noise: normalisation.noise,
        weight: normalisation.weight,
        masters: {
          bias: bias?.name ?? null,
          dark: dark?.name ?? null,
          flat: flat?.name ?? null,
        },
      }),
    ),
    skipped: skipped.map(({ index, reason }) => ({
      file: nameAt(index),
      reason: inEnglish(reason),
    })),
    warnings: [...warnings, ...notes].map(inEnglish),
  });
};
