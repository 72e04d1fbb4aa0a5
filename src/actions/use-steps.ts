import { useEffect, useMemo, useState } from 'react';

import { isFault } from '@/fits/fault';
import type { Steps } from '@/imaging/basics/steps';
import { atOnce, inTurns } from '@/imaging/basics/steps';
import { createJob } from '@/imaging/job';

/** Hermes sorts or groups this many files in some 50 ms. */
const MOST_AT_ONCE = 1000;

/**
 * The result of work on `size` files. A long list is worked on between the
 * screen's own turns, and meanwhile the last result stands. Keep `work` stable.
 */
export const useSteps = <T extends object>(
  work: () => Steps<T>,
  size: number,
): T | undefined => {
  const isShort = size <= MOST_AT_ONCE;
  const ready = useMemo(
    () => (isShort ? atOnce(work()) : undefined),
    [work, isShort],
  );
  const [last, setLast] = useState(ready);
  if (ready && last !== ready) setLast(ready);
  useEffect(() => {
    if (isShort) return;
    const controller = new AbortController();
    const job = createJob({ signal: controller.signal, timeSliceMs: 10 });
    inTurns(work(), job).then(setLast, (error: unknown) => {
      if (!isFault(error, 'cancelled')) throw error;
    });
    return () => controller.abort();
  }, [work, isShort]);
  return ready ?? last;
};
