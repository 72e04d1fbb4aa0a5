import type { Reply, TaskCall } from './messages';
import type { Pool } from './pool';
import { IN_PLACE } from './pool';

/** A thread that answers one call at a time with `runTask`. It rejects if it cannot start or dies. */
export interface TaskWorker {
  run(call: TaskCall): Promise<Reply>;
  stop?(): void;
}

/** Hears why a job lost its threads, and null whenever one that has not uses them. */
export type ThreadWatcher = (failure: string | null) => void;

/** Empty until it is needed, and again after its worker has failed. */
interface Place {
  worker?: TaskWorker;
}

const CANCEL_CHECK_MS = 100;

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
 * Workers that start as they are needed, and a function that gives each job its
 * pool of them. Once one has failed, the rest of that job runs in place; the
 * next job starts another.
 */
export const createWorkerPools = (
  threads: number,
  startWorker: () => TaskWorker,
  tell: ThreadWatcher,
): (() => Pool) => {
  const free: Place[] = Array.from({ length: threads }, () => ({}));
  const waiting: ((place: Place) => void)[] = [];

  return () => {
    const spares: ArrayBuffer[] = [];
    let failure: string | null = null;

    const onWorker = async (
      call: TaskCall,
      isWanted: () => boolean,
    ): Promise<Reply | null> => {
      const place =
        free.pop() ?? (await new Promise<Place>((take) => waiting.push(take)));
      try {
        if (failure !== null || !isWanted()) return null;
        place.worker ??= startWorker();
        const reply = await place.worker.run(call);
        if (reply.spare && spares.push(reply.spare) > threads) spares.shift();
        if (failure === null) tell(null);
        return reply;
      } catch (error) {
        failure ??= (error as Error | null)?.message || String(error);
        place.worker?.stop?.();
        place.worker = undefined;
        return null;
      } finally {
        (waiting.shift() ?? ((idle) => free.push(idle)))(place);
      }
    };

    return {
      threads,
      takeSpare: () => spares.pop(),
      async run(task, load, checkpoint) {
        if (failure === null) {
          await checkpoint();
          let isWanted = true;
          const call = { name: task.name, input: await load() };
          const reply = await watching(
            onWorker(call, () => isWanted),
            checkpoint,
          ).finally(() => (isWanted = false));
          if (reply) return reply.output as never;
        }
        // A task that is itself at fault throws its own error here, and the threads are not blamed.
        const output = await IN_PLACE.run(task, load, checkpoint);
        tell(failure);
        return output;
      },
    };
  };
};
