import type { TaskCall } from '@/imaging/pool/tasks';
import { buffersIn, runTask } from '@/imaging/pool/tasks';

self.onmessage = ({ data }: MessageEvent<TaskCall>) => {
  const output = runTask(data);
  self.postMessage(output, { transfer: buffersIn(output) });
};
