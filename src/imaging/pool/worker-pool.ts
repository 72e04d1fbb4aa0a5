import type { Reply, TaskCall } from './messages';
import type { Pool } from './pool';
import { IN_PLACE } from './pool';

/** A thread that answers one call at a time with `runTask`. It rejects if it cannot start or dies. */
export interface TaskWorker {
  run(call: TaskCall): Promise<Pick<Reply, 'output'> & Partial<Reply>>;
}

const CANCEL_CHECK_MS = 100;
const FAILED = Symbol('failed');

/** Waits for `work`, unless `checkpoint` throws first. */
const watching = async <T>(
  work: Promise<T>,
  checkpoint: () => Promise<void>,
): Promise<T> => {
  let timer: ReturnType<typeof setInterval> | undefined;
  const stopped = new Promise<never>((_, reject) => {
    timer = setInterval(() => checkpoint().catch(reject), CANCEL_CHECK_MS);
  });
  try {
    return await Promise.race([work, stopped]);
  } finally {
    clearInterval(timer);
  }
};

/**
 * Starts workers as they are needed. Once one has failed, all further work runs
 * in place, where a task that is itself at fault throws its own error.
 */
export const createWorkerPool = (
  threads: number,
  startWorker: () => TaskWorker,
): Pool => {
  const idle: TaskWorker[] = [];
  const waiting: ((worker: TaskWorker) => void)[] = [];
  const spares: ArrayBuffer[] = [];
  let started = 0;
  let hasFailed = false;

  const takeWorker = async (): Promise<TaskWorker> => {
    if (idle.length === 0 && started < threads) {
      const worker = startWorker();
      started++;
      return worker;
    }
    return idle.pop() ?? new Promise((resolve) => waiting.push(resolve));
  };

  const onWorker = async (
    call: TaskCall,
    isWanted: () => boolean,
  ): Promise<unknown> => {
    let worker: TaskWorker | undefined;
    try {
      worker = await takeWorker();
      if (hasFailed || !isWanted()) return FAILED;
      const { output, spare } = await worker.run(call);
      if (spare && spares.push(spare) > threads) spares.shift();
      return output;
    } catch {
      hasFailed = true;
      return FAILED;
    } finally {
      if (worker) (waiting.shift() ?? ((free) => idle.push(free)))(worker);
    }
  };

  return {
    threads,
    takeSpare: () => spares.pop(),
    async run(task, load, checkpoint) {
      if (hasFailed) return IN_PLACE.run(task, load, checkpoint);
      await checkpoint();
      let isWanted = true;
      const answer = onWorker(
        { name: task.name, input: await load() },
        () => isWanted,
      );
      const output = await watching(answer, checkpoint).finally(
        () => (isWanted = false),
      );
      return output === FAILED
        ? IN_PLACE.run(task, load, checkpoint)
        : (output as never);
    },
  };
};
