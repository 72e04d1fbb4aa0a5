import { Fault } from '@/fits/fault';
import type { ByteSink } from '@/fits/file';
import { KAPPA } from '@/imaging/combine/method';
import type { Job } from '@/imaging/job';

import type { MasterReport } from './build-from-files';
import { buildCheckedFiles } from './build-from-files';
import { MASTER_METHOD } from './build-master';
import type { KnownMaster, PlannedSet } from './night-plan';
import { subtractionFor } from './night-plan';

/** Builds one set of a plan from the samples that the plan took. A flat has the best of `masters` taken off. */
export const buildPlannedSet = async <M extends KnownMaster>(
  set: PlannedSet,
  masters: readonly M[],
  sink: ByteSink,
  job: Job,
): Promise<MasterReport & { subtracted: M | null }> => {
  if (set.fault) throw new Fault('bad-input', set.fault);
  const subtracted = subtractionFor(set, masters);
  const report = await buildCheckedFiles(
    {
      type: set.type,
      method: MASTER_METHOD,
      kappa: KAPPA.initial,
      files: set.files.map(({ file }) => file),
      bias: subtracted?.file ?? null,
    },
    set.checked,
    sink,
    job,
  );
  return { ...report, subtracted };
};
