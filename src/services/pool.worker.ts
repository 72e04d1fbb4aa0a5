import type { TaskCall } from '@/imaging/pool/tasks';
import { buffersIn, replyTo } from '@/imaging/pool/tasks';

self.onmessage = ({ data }: MessageEvent<TaskCall>) => {
  const reply = replyTo(data);
  self.postMessage(reply, { transfer: buffersIn(reply) });
};
