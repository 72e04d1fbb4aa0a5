import type { TaskInput, TaskName, TaskOutput } from './tasks';
import { startTask } from './tasks';

/** Where a job's heavy loops run. */
export interface Pool {
  readonly threads: number;
  /**
   * Runs one of `tasks.ts`. A worker takes the arrays that `load` gives, so they
   * must be fresh, and `load` is called again if that worker fails. A throw from
   * `checkpoint` ends the wait at once.
   */
  run<Name extends TaskName>(
    name: Name,
    load: () => Promise<TaskInput<Name>>,
    checkpoint: () => Promise<void>,
  ): Promise<TaskOutput<Name>>;
  /** A buffer that a worker has handed back, with whatever it held. */
  takeSpare?(): ArrayBuffer | undefined;
}

export const IN_PLACE: Pool = {
  threads: 1,
  async run(name, load, checkpoint) {
    const steps = startTask({ name, input: await load() });
    for (;;) {
      await checkpoint();
      const step = steps.next();
      if (step.done) return step.value as TaskOutput<typeof name>;
    }
  },
};
