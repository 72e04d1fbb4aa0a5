import { parentPort } from 'node:worker_threads';

import type { TaskCall } from '@/imaging/pool/tasks';
import { buffersIn, replyTo } from '@/imaging/pool/tasks';

parentPort!.on('message', (call: TaskCall) => {
  const reply = replyTo(call);
  parentPort!.postMessage(reply, buffersIn(reply));
});
