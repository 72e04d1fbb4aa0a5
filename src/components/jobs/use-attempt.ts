import { useId } from 'react';

import { attempt, clearFailure } from '@/actions/jobs';
import type { Phrase } from '@/i18n/phrase';
import { useJobs } from '@/stores/jobs.store';

export interface Attempt {
  /** Why the last attempt failed, to show inline. */
  failure: Phrase | undefined;
  attempt(work: () => Promise<unknown>): Promise<void>;
  clearFailure(): void;
}

/** The attempts of a named owner, or else of this component alone. */
export const useAttempt = (named?: string): Attempt => {
  const own = useId();
  const owner = named ?? own;
  return {
    failure: useJobs(({ failures }) => failures[owner]),
    attempt: (work) => attempt(owner, work),
    clearFailure: () => clearFailure(owner),
  };
};
