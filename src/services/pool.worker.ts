import type { TaskCall } from '@/imaging/pool/messages';
import { buffersIn } from '@/imaging/pool/messages';
import { replyTo } from '@/imaging/tasks';

self.onmessage = ({ data }: MessageEvent<TaskCall>) => {
  const reply = replyTo(data);
  self.postMessage(reply, { transfer: buffersIn(reply) });
};
