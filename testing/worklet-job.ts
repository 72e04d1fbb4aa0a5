import { createJob } from '@/imaging/job';
import { runTask } from '@/imaging/tasks';

/** A copy as react-native-worklets makes one. A function is rebuilt from its text, outside this program's scope. */
const sent = (value) => {
  if (typeof value === 'function') {
    if (!value.__initData) throw new Error(`${value.name} is not a worklet`);
    return (0, eval)(`(${value.__initData.code})`).bind({
      __closure: sent(value.__closure),
    });
  }
  if (ArrayBuffer.isView(value))
    return new value.constructor(
      value.buffer.slice(0),
      value.byteOffset,
      value.length,
    );
  if (Array.isArray(value)) return value.map(sent);
  if (typeof value !== 'object' || value === null) return value;
  if (Object.getPrototypeOf(value) !== Object.prototype)
    throw new Error(`A ${value.constructor.name} is not plain data`);
  return Object.fromEntries(
    Object.entries(value).map(([key, each]) => [key, sent(each)]),
  );
};

/** A job, on the Hermes VM, whose tasks go through what a worklet runtime is sent. */
export const workletJob = () => {
  const onRuntime = sent(runTask);
  return createJob({
    pool: {
      threads: 2,
      run: async ({ name }, load) =>
        sent(onRuntime(sent({ name, input: await load() }))),
    },
  });
};
