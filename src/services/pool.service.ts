import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import type { TaskWorker } from '@/imaging/pool/worker-pool';
import { createWorkerPools } from '@/imaging/pool/worker-pool';
import { runTask } from '@/imaging/tasks';

import { noteThreads } from './thread-failure';

/** Phones have six cores or more, and report no number. The rest serve the interface. */
const THREADS = 4;

const startWorker = (): TaskWorker => {
  const runtime = createWorkletRuntime({
    name: 'pixels',
  });
  return {
    run: async (call) => ({
      output: await runOnRuntimeAsync(runtime, runTask, call),
    }),
  };
};

/** A pool for one job, of the workers that all jobs share. */
export const devicePool = createWorkerPools(THREADS, startWorker, noteThreads);
