import { buffersIn } from '@/imaging/pool/messages';
import type { TaskWorker } from '@/imaging/pool/worker-pool';
import { createWorkerPools } from '@/imaging/pool/worker-pool';

import { noteThreads } from './thread-failure';

/** More only wait: one thread reads for them all, and a browser reads slowly. */
const THREADS = 3;

const startWorker = (): TaskWorker => {
  const worker = new Worker(new URL('./pool.worker', window.location.href));
  return {
    run: (call) =>
      new Promise((resolve, reject) => {
        worker.onmessage = ({ data }) => resolve(data);
        worker.onerror = ({ message }) =>
          reject(new Error(message ?? 'A Web Worker did not load'));
        worker.onmessageerror = () =>
          reject(new Error('A Web Worker’s answer could not be read'));
        worker.postMessage(call, buffersIn(call));
      }),
    stop: () => worker.terminate(),
  };
};

/** A pool for one job, of the workers that all jobs share. */
export const devicePool = createWorkerPools(THREADS, startWorker, noteThreads);
