import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useId, useRef, useState } from 'react';

import { attempt, clearFailure, runJob } from '@/actions/jobs';
import type { Phrase } from '@/i18n/phrase';
import type { Job } from '@/imaging/job';
import { useJobs } from '@/stores/jobs.store';

import { useAttempt } from './use-attempt';

/** Lets `owner`'s job know that its progress is on screen. */
export const useWatch = (owner: string): void =>
  useFocusEffect(
    useCallback(() => {
      useJobs.setState({ watched: owner });
      return () =>
        useJobs.setState(({ watched }) => ({
          watched: watched === owner ? null : watched,
        }));
    }, [owner]),
  );

/** With neither a result nor a failure, it is running or has no work. */
export interface JobResult<T> {
  owner: string;
  result?: T;
  failure?: Phrase;
  retry(): void;
}

/** Runs a screen's own small job, and again for each new `key`. `signal` aborts once the result is not needed. */
export const useJobResult = <T>(
  key: string,
  work?: (job: Job, signal: AbortSignal) => Promise<T>,
): JobResult<T> => {
  const [tries, setTries] = useState(0);
  const owner = `${useId()} ${tries} ${key}`;
  const [ended, setEnded] = useState<{ owner: string; result: T }>();
  const result = ended?.owner === owner ? ended.result : undefined;
  const latest = useRef(work);
  latest.current = work;
  // Behind another screen, unfinished work would only slow that one down.
  const wanted = useIsFocused() || result !== undefined;

  useEffect(() => {
    const given = latest.current;
    if (!given || !wanted) return;
    const controller = new AbortController();
    void attempt(owner, async () => {
      const options = { alongside: true, controller };
      const result = await runJob(owner, given, options);
      if (!controller.signal.aborted) setEnded({ owner, result });
    });
    return () => {
      controller.abort();
      clearFailure(owner);
    };
  }, [owner, wanted]);

  const { failure } = useAttempt(owner);
  return { owner, result, failure, retry: () => setTries(tries + 1) };
};
