import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import type { TaskCall } from '@/imaging/pool/messages';
import type { TaskWorker } from '@/imaging/pool/worker-pool';
import { createWorkerPools } from '@/imaging/pool/worker-pool';

// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- A worklet's file is written into node_modules, where @/ does not resolve.
import { runTask } from '../imaging/tasks';
import { noteThreads } from './thread-failure';

/** Phones have six cores or more, and report no number. The rest serve the interface. */
const THREADS = 4;

/** The only worklet among the pixel code. Its runtime imports `runTask` from the app's own bytecode; see babel.config.js. */
const onWorker = (call: TaskCall): unknown => {
  'worklet';
  return runTask(call);
};

const startWorker = (): TaskWorker => {
  const runtime = createWorkletRuntime({
    name: 'pixels',
  });
  return {
    run: async (call) => ({
      output: await runOnRuntimeAsync(runtime, onWorker, call),
    }),
  };
};

/** A pool for one job, of the workers that all jobs share. */
export const devicePool = createWorkerPools(THREADS, startWorker, noteThreads);
