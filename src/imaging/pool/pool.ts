/**
 * A loop that a worker can run, once it is listed in `tasks.ts`. `steps` takes
 * and returns plain data, and yields wherever the interface may have a turn.
 */
export interface Task<Input, Output> {
  name: string;
  steps(input: Input): Generator<void, Output>;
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
  async run(task, load, checkpoint) {
    const steps = task.steps(await load());
    for (;;) {
      await checkpoint();
      const step = steps.next();
      if (step.done) return step.value;
    }
  },
};
