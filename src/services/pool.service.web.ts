import { buffersIn } from '@/imaging/pool/messages';
import type { Pool } from '@/imaging/pool/pool';
import { createWorkerPool } from '@/imaging/pool/worker-pool';

/** More only wait: one thread reads for them all, and a browser reads slowly. */
const THREADS = 3;

const pool = createWorkerPool(THREADS, () => {
  const worker = new Worker(new URL('./pool.worker', window.location.href));
  return {
    run: (call) =>
      new Promise((resolve, reject) => {
        worker.onmessage = ({ data }) => resolve(data);
        worker.onerror = worker.onmessageerror = reject;
        worker.postMessage(call, buffersIn(call));
      }),
  };
});

/** The app's one pool. Its workers start when they are first needed. */
export const devicePool = (): Pool => pool;
