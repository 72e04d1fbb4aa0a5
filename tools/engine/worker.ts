import { parentPort } from 'node:worker_threads';

import type { TaskCall } from '@/imaging/pool/tasks';
import { buffersIn, runTask } from '@/imaging/pool/tasks';

parentPort!.on('message', (call: TaskCall) => {
  const output = runTask(call);
  // The largest buffer goes back to be filled again: fresh memory costs more than reading into it.
  const spare = buffersIn(call).reduce((a, b) =>
    b.byteLength > a.byteLength ? b : a,
  );
  parentPort!.postMessage({ output, spare }, [...buffersIn(output), spare]);
});
