import type { Job } from '@/imaging/job';

/** As many samples as an interpreter handles in about 10 ms. */
export const STEP_SAMPLES = 1 << 17;

/** Runs `work` over 0–`count` in pieces, between which the interface can run. */
export const inSteps = async (
  count: number,
  job: Job,
  work: (from: number, to: number) => void,
): Promise<void> => {
  for (let from = 0; from < count; from += STEP_SAMPLES) {
    work(from, Math.min(count, from + STEP_SAMPLES));
    await job.checkpoint();
  }
};
