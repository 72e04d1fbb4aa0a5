import { create } from 'zustand';

import type { ThreadWatcher } from '@/imaging/pool/worker-pool';

/** Why the latest job ran on one thread, in the system's words. Null if it did not. */
export const useThreadFailure = create<string | null>(() => null);

export const noteThreads: ThreadWatcher = (failure) =>
  useThreadFailure.setState(failure, true);
