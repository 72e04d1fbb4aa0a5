import type { Job, Stage } from '@/imaging/job';

export const reportFrames = (
  job: Job,
  stage: Stage,
  done: number,
  total: number,
): void => job.report({ stage, done, total, fraction: done / total });
