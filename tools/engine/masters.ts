import { mkdirSync, readdirSync } from 'node:fs';
import { dirname, join, parse } from 'node:path';
import { parseArgs } from 'node:util';

import { explainFault } from '@/fits/fault';
import { inspectFrame } from '@/fits/frame';
import type { Phrase } from '@/i18n/phrase';
import type { Job } from '@/imaging/job';
import { buildPlannedSet } from '@/imaging/masters/build-set';
import { unusedName } from '@/imaging/masters/building/master-name';
import type {
  KnownMaster,
  PlacedFile,
  PlannedSet,
} from '@/imaging/masters/plan';
import { planMasters } from '@/imaging/masters/plan';

import type { Command } from './command';
import { inEnglish, print, UsageError } from './command';
import { findFiles } from './find-files';
import { TEXT } from './flags';
import { describeReport } from './master';
import { nodeFile, withNodeOutput } from './node-files';
import { withThreads } from './threads';

const buildAll = async (
  paths: string[],
  out: string,
  job: Job,
): Promise<object> => {
  const files: PlacedFile[] = [];
  const skipped: { files: string[]; reason: string }[] = [];
  const skip = (names: string[], reason: Phrase): void => {
    skipped.push({ files: names, reason: inEnglish(reason) });
  };
  const namesOf = (set: PlacedFile[]): string[] =>
    set.map(({ file }) => file.name);

  for (const path of findFiles(paths)) {
    await inspectFrame(nodeFile(path)).then(
      ({ file, info }) => files.push({ file, info, folder: dirname(path) }),
      (error) => skip([path], explainFault(error)),
    );
  }
  const plan = await planMasters(files, job);
  for (const set of plan.untyped) skip(namesOf(set), { key: 'checks.untyped' });

  const built: KnownMaster[] = [];
  const failed: PlannedSet[] = [];
  const reports: object[] = [];
  for (const set of plan.sets) {
    const { type, info } = set;
    const taken = readdirSync(out).map((entry) => parse(entry).name);
    const name = unusedName(set.name, taken);
    const path = join(out, `${name}.fits`);
    try {
      const report = await withNodeOutput(path, [], (sink) =>
        buildPlannedSet(set, [...built, ...plan.saved], sink, job, { failed }),
      );
      built.push({ type, info, name, file: nodeFile(path) });
      reports.push({
        file: path,
        type,
        subtracted: report.subtracted?.file.name ?? null,
        ...describeReport(report),
      });
    } catch (error) {
      if (!set.fault) failed.push(set);
      skip(namesOf(set.files), explainFault(error));
    }
  }
  return { masters: reports, skipped };
};

export const masters: Command = async (args) => {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { threads: TEXT, out: TEXT },
  });
  const { out, threads } = values;
  if (!out) throw new UsageError('--out names the folder to write to');
  if (positionals.length === 0)
    throw new UsageError('Name the files and folders of a night');
  mkdirSync(out, { recursive: true });
  print(await withThreads(threads, (job) => buildAll(positionals, out, job)));
};
