import type { Steps } from '@/imaging/basics/steps';
import { inTurns } from '@/imaging/basics/steps';

/**
 * A loop that a worker can run, once it is listed in `tasks.ts`. `steps` takes
 * and returns plain data.
 */
export interface Task<Input, Output> {
  name: string;
  steps(input: Input): Steps<Output>;
}

/** Where a job's heavy loops run. */
export interface Pool {
  readonly threads: number;
  /**
   * A worker takes the arrays that `load` gives, so they
   * must be fresh, and `load` is called again if that worker fails. A throw from
   * `checkpoint` ends the wait at once.
   */
  run<Input, Output>(
    task: Task<Input, Output>,
    load: () => Promise<Input>,
    checkpoint: () => Promise<void>,
  ): Promise<Output>;
  /** A buffer that a worker has handed back, with whatever it held. */
  takeSpare?(): ArrayBuffer | undefined;
}

export const IN_PLACE: Pool = {
  threads: 1,
  run: async (task, load, checkpoint) =>
    inTurns(task.steps(await load()), { checkpoint }),
};
