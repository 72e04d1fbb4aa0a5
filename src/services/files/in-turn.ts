export type InTurn = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one after another, whether or not the earlier ones succeed. */
export const createTurns = (): InTurn => {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
};
