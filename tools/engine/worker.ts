import { parentPort } from 'node:worker_threads';

import type { TaskCall } from '@/imaging/pool/tasks';
import { buffersIn, runTask } from '@/imaging/pool/tasks';

parentPort!.on('message', (call: TaskCall) => {
  const output = runTask(call);
  parentPort!.postMessage(output, buffersIn(output));
});
