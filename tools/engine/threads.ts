import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';

import type { Job } from '@/imaging/job';
import { createJob } from '@/imaging/job';
import { buffersIn } from '@/imaging/pool/messages';
import type { Pool } from '@/imaging/pool/pool';
import { IN_PLACE } from '@/imaging/pool/pool';
import type { TaskWorker } from '@/imaging/pool/worker-pool';
import { createWorkerPools } from '@/imaging/pool/worker-pool';

import { bundled } from './bundle.js';
import { UsageError } from './command';

const MOST_THREADS = 64;
/** One thread reads for them all, and feeds no more. */
const MOST_BY_DEFAULT = 8;

const startWorker = (script: string): TaskWorker => {
  const worker = new Worker(script);
  let failure: Error | undefined;
  worker.on('error', (error) => (failure = error));
  // An idle worker does not keep the runner alive.
  worker.unref();
  return {
    async run(call) {
      if (failure) throw failure;
      worker.postMessage(call, buffersIn(call));
      return (await once(worker, 'message'))[0];
    },
  };
};

export const poolOf = (threads: number): Pool => {
  if (threads === 1) return IN_PLACE;
  // Started now, they are ready by the time that the frames are checked.
  const script = bundled('tools/engine/worker.ts');
  const workers = Array.from({ length: threads }, () => startWorker(script));
  let hasWarned = false;
  const warn = (failure: string | null): void => {
    if (failure === null || hasWarned) return;
    hasWarned = true;
    console.error(`Working on one thread: ${failure}`);
  };
  return createWorkerPools(threads, () => workers.pop()!, warn)();
};

/** Runs a job on `--threads` threads, or on the machine's cores without that flag. */
export const withThreads = async <T>(
  flag: string | undefined,
  work: (job: Job) => Promise<T>,
): Promise<T> => {
  const threads =
    flag === undefined
      ? Math.min(availableParallelism(), MOST_BY_DEFAULT)
      : Number(flag);
  if (!Number.isInteger(threads) || threads < 1 || threads > MOST_THREADS)
    throw new UsageError(
      `--threads takes a whole number from 1 to ${MOST_THREADS}`,
    );
  return work(
    createJob({
      timeSliceMs: Infinity,
      pool: poolOf(threads),
    }),
  );
};
