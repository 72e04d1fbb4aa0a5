import { parentPort } from 'node:worker_threads';

import type { TaskCall } from '@/imaging/pool/messages';
import { buffersIn } from '@/imaging/pool/messages';
import { replyTo } from '@/imaging/tasks';

parentPort!.on('message', (call: TaskCall) => {
  const reply = replyTo(call);
  parentPort!.postMessage(reply, buffersIn(reply));
});
