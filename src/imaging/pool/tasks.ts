import { sumColumns } from '@/imaging/combine/cell-sums';
import { combineStrip } from '@/imaging/combine/strip';

/**
 * The loops that a worker can run. Each is a generator that takes and returns
 * plain data, and yields wherever the interface may have a turn. It, and all
 * that it calls, is marked 'worklet' and is defined above its first use.
 */
const TASKS = { combineStrip, sumColumns };

export type TaskName = keyof typeof TASKS;
export type TaskInput<Name extends TaskName> = Parameters<
  (typeof TASKS)[Name]
>[0];
export type TaskOutput<Name extends TaskName> =
  ReturnType<(typeof TASKS)[Name]> extends Generator<void, infer Output>
    ? Output
    : never;

export interface TaskCall {
  name: TaskName;
  input: unknown;
}

export function startTask({ name, input }: TaskCall): Generator<void, unknown> {
  'worklet';
  return TASKS[name](input as never);
}

/** Runs a task to its end, as a worker does. */
export function runTask(call: TaskCall): unknown {
  'worklet';
  const steps = startTask(call);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** The buffers of all typed arrays in a message, which can move to the other thread uncopied. */
export const buffersIn = (message: unknown): ArrayBuffer[] => {
  const buffers = new Set<ArrayBuffer>();
  const visit = (value: unknown): void => {
    if (value instanceof ArrayBuffer) buffers.add(value);
    else if (ArrayBuffer.isView(value))
      buffers.add(value.buffer as ArrayBuffer);
    else if (typeof value === 'object' && value)
      Object.values(value).forEach(visit);
  };
  visit(message);
  return [...buffers];
};

export interface Reply {
  output: unknown;
  /** The call's largest buffer, to be filled again: fresh memory costs more than reading into it. */
  spare: ArrayBuffer;
}

/** The answer of a worker that can move buffers between threads. */
export const replyTo = (call: TaskCall): Reply => ({
  output: runTask(call),
  spare: buffersIn(call).reduce((a, b) =>
    b.byteLength > a.byteLength ? b : a,
  ),
});
