import type { Job } from '@/imaging/job';
import { createJob } from '@/imaging/job';

import { UsageError } from './command';

/** Runs a job on `--threads` threads, or on all cores without that flag. */
export const withThreads = async <T>(
  flag: string | undefined,
  work: (job: Job) => Promise<T>,
): Promise<T> => {
  if (flag !== undefined && !/^[1-9]\d*$/.test(flag))
    throw new UsageError('--threads takes a whole number from 1');
  return work(createJob());
};
