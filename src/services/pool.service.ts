import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import type { Pool } from '@/imaging/pool/pool';
import { createWorkerPool } from '@/imaging/pool/worker-pool';
import { runTask } from '@/imaging/tasks';

/** Phones have six cores or more, and report no number. The rest serve the interface. */
const THREADS = 4;

const pool = createWorkerPool(THREADS, () => {
  const runtime = createWorkletRuntime({
    name: 'pixels',
  });
  return {
    run: async (call) => ({
      output: await runOnRuntimeAsync(runtime, runTask, call),
    }),
  };
});

/** The app's one pool. Its workers start when they are first needed. */
export const devicePool = (): Pool => pool;
