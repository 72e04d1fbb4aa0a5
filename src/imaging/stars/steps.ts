import type { Job } from '@/imaging/job';

/** Work that yields wherever the interface may have a turn. */
export type Steps<Result> = Generator<void, Result>;

export const atOnce = <Result>(steps: Steps<Result>): Result => {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
};

export const inTurns = async <Result>(
  steps: Steps<Result>,
  job: Job,
): Promise<Result> => {
  for (;;) {
    await job.checkpoint();
    const step = steps.next();
    if (step.done) return step.value;
  }
};
