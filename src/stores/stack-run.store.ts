import { create } from 'zustand';

import type { JobStatus } from '@/imaging/job';

export interface StackRun {
  projectId: string;
  controller: AbortController;
  status: JobStatus;
}

/** One stack runs at a time, whatever screen is shown. */
export const useStackRun = create<{ run: StackRun | null }>(() => ({
  run: null,
}));
