import type { Pool } from '@/imaging/pool/pool';
import { buffersIn } from '@/imaging/pool/tasks';
import { createWorkerPool } from '@/imaging/pool/worker-pool';

/** More gain little, as one thread reads for them all. */
const MOST_THREADS = 6;

const pool = createWorkerPool(
  Math.max(2, Math.min(MOST_THREADS, navigator.hardwareConcurrency)),
  () => {
    const worker = new Worker(new URL('./pool.worker', window.location.href));
    return {
      run: (call) =>
        new Promise((resolve, reject) => {
          worker.onmessage = ({ data }) => resolve(data);
          worker.onerror = worker.onmessageerror = reject;
          worker.postMessage(call, buffersIn(call));
        }),
    };
  },
);

/** The app's one pool. Its workers start when they are first needed. */
export const devicePool = (): Pool => pool;
