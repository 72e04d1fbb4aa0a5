import { create } from 'zustand';

import type { JobStatus } from '@/imaging/job';

export interface StackRun {
  projectId: string;
  controller: AbortController;
  status: JobStatus;
}

interface StackRunState {
  /** One stack runs at a time, whatever screen is shown. */
  run: StackRun | null;
  /** Its progress is on screen. */
  watched: boolean;
}

export const useStackRun = create<StackRunState>(() => ({
  run: null,
  watched: false,
}));
