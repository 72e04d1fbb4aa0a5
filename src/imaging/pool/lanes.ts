/** One more than the workers, so that the next piece is read while they all work. */
export const lanesFor = (threads: number): number =>
  threads > 1 ? threads + 1 : 1;

/**
 * Runs `work` for 0 to `count` − 1, `lanes` at a time. After a failure it starts
 * no more, and waits for those under way, so that nothing outlives the call.
 */
export const inLanes = async (
  count: number,
  lanes: number,
  work: (index: number) => Promise<void>,
): Promise<void> => {
  const failures: unknown[] = [];
  let next = 0;
  const lane = async (): Promise<void> => {
    try {
      while (next < count && failures.length === 0) await work(next++);
    } catch (error) {
      failures.push(error);
    }
  };
  await Promise.all(Array.from({ length: Math.min(lanes, count) }, lane));
  if (failures.length > 0) throw failures[0];
};
