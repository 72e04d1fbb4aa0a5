import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';

import type { Job } from '@/imaging/job';
import { createJob } from '@/imaging/job';
import { IN_PLACE } from '@/imaging/pool/pool';
import { buffersIn } from '@/imaging/pool/tasks';
import type { TaskWorker } from '@/imaging/pool/worker-pool';
import { createWorkerPool } from '@/imaging/pool/worker-pool';

import { bundled } from './bundle.js';
import { UsageError } from './command';

const MOST_THREADS = 64;

const startWorker = (): TaskWorker => {
  const worker = new Worker(bundled('tools/engine/worker.ts'));
  // `once` rejects on an error; between calls there is nobody to tell.
  worker.on('error', () => {});
  return {
    async run(call) {
      worker.postMessage(call, buffersIn(call));
      const [output] = await once(worker, 'message');
      // An idle worker does not keep the runner alive.
      worker.unref();
      return output;
    },
  };
};

/** Runs a job on `--threads` threads, or on all cores without that flag. */
export const withThreads = async <T>(
  flag: string | undefined,
  work: (job: Job) => Promise<T>,
): Promise<T> => {
  const threads =
    flag === undefined
      ? Math.min(availableParallelism(), MOST_THREADS)
      : Number(flag);
  if (!Number.isInteger(threads) || threads < 1 || threads > MOST_THREADS)
    throw new UsageError(
      `--threads takes a whole number from 1 to ${MOST_THREADS}`,
    );
  return work(
    createJob({
      timeSliceMs: Infinity,
      pool: threads === 1 ? IN_PLACE : createWorkerPool(threads, startWorker),
    }),
  );
};
