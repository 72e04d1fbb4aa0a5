import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import type { TaskCall } from '@/imaging/pool/messages';
import type { TaskWorker } from '@/imaging/pool/worker-pool';
import { createWorkerPools } from '@/imaging/pool/worker-pool';

// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- A worklet's file is written into node_modules, where @/ does not resolve.
import { runTask } from '../imaging/tasks';
import { noteThreads } from './thread-failure';

/** Phones have six cores or more, and report no number. The rest serve the interface. */
const THREADS = 4;

/**
 * Worklets holds on to a call's arguments and its answer until the main
 * runtime's next full collection. So each travels in a parcel, which whoever
 * receives it empties.
 */
type Parcel<T> = T[];

const startWorker = (): TaskWorker => {
  const runtime = createWorkletRuntime({ name: 'pixels' });
  // One for each worker: a worklet caches its unpacked form with no lock, so threads that shared one could race.
  // Its runtime imports `runTask` from the app's own bytecode; see babel.config.js.
  const onWorker = (calls: Parcel<TaskCall>): Parcel<unknown> => {
    'worklet';
    return [runTask(calls.pop()!)];
  };
  return {
    run: async (call) => ({
      output: (await runOnRuntimeAsync(runtime, onWorker, [call])).pop(),
    }),
  };
};

/** A pool for one job, of the workers that all jobs share. */
export const devicePool = createWorkerPools(THREADS, startWorker, noteThreads);
