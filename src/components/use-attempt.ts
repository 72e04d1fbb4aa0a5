import { useState } from 'react';

import { explainFault, isFault } from '@/fits/fault';
import type { Phrase } from '@/i18n/phrase';

export interface Attempt {
  /** Why the last attempt failed, to show inline. */
  failure: Phrase | null;
  attempt(work: () => Promise<unknown>): Promise<void>;
  clearFailure(): void;
}

export const useAttempt = (): Attempt => {
  const [failure, setFailure] = useState<Phrase | null>(null);
  return {
    failure,
    async attempt(work) {
      setFailure(null);
      await work().catch((error: unknown) => {
        if (!isFault(error, 'cancelled')) setFailure(explainFault(error));
      });
    },
    clearFailure: () => setFailure(null),
  };
};
