import { Fault } from '@/fits/fault';
import type { ByteSink } from '@/fits/file';
import type { CombineMethod } from '@/imaging/combine/method';
import { KAPPA } from '@/imaging/combine/method';
import type { Job } from '@/imaging/job';
import type { MasterHeader } from '@/imaging/matching/rank';

import type { MasterReport, Ticks } from './building/build-from-files';
import { buildCheckedFiles } from './building/build-from-files';
import { MASTER_METHOD } from './building/build-master';
import { checkFrameCount } from './checking/profile';
import type { KnownMaster, PlannedSet } from './plan';
import { subtractionFor } from './plan';

export interface SetChoices<M> {
  method?: CombineMethod;
  kappa?: number;
  ticks?: Ticks;
  /** What comes off a flat, in place of the best of the masters. */
  bias?: M | null;
  /** The sets that were to be built and were not. A flat that needs one of them fails too. */
  failed?: readonly MasterHeader[];
}

/** Builds one set of a plan from the samples that the plan took. A flat has the best of `masters` taken off. */
export const buildPlannedSet = async <M extends KnownMaster>(
  set: PlannedSet,
  masters: readonly M[],
  sink: ByteSink,
  job: Job,
  {
    method = MASTER_METHOD,
    kappa = KAPPA.initial,
    ticks,
    bias,
    failed = [],
  }: SetChoices<M> = {},
): Promise<MasterReport & { subtracted: M | null }> => {
  checkFrameCount(set.files.length);
  const subtracted =
    bias === undefined ? subtractionFor(set, masters, ticks) : bias;
  if (!subtracted && bias === undefined && subtractionFor(set, failed, ticks))
    throw new Fault('bad-input', { key: 'checks.biasFailed' });
  const report = await buildCheckedFiles(
    {
      type: set.type,
      method,
      kappa,
      ticks,
      files: set.files.map(({ file }) => file),
      bias: subtracted?.file ?? null,
    },
    set.checked,
    sink,
    job,
  );
  return {
    ...report,
    warnings: [...set.notes.map(({ phrase }) => phrase), ...report.warnings],
    subtracted,
  };
};
