import { create } from 'zustand';

import type { Phrase } from '@/i18n/phrase';
import type { Progress } from '@/imaging/job';

export interface JobStatus extends Omit<Progress, 'stage'> {
  stage: Progress['stage'] | 'waiting';
  elapsedSec: number;
  /** Null until the pace is known. */
  leftSec: number | null;
}

export interface QueuedJob {
  /** Whose it is: a project's id, or a screen's name. */
  owner: string;
  /** It neither waits for other jobs nor holds them up. */
  alongside: boolean;
  controller: AbortController;
  status: JobStatus;
}

interface JobsState {
  /** Oldest first. They outlive their screens. */
  queue: QueuedJob[];
  /** Why each owner's last attempt failed. */
  failures: Record<string, Phrase>;
  /** The owner whose progress is on screen. */
  watched: string | null;
}

export const useJobs = create<JobsState>(() => ({
  queue: [],
  failures: {},
  watched: null,
}));

export const jobOf = (
  owner: string,
  { queue } = useJobs.getState(),
): QueuedJob | undefined => queue.find((job) => job.owner === owner);

export const useJobStatus = (owner: string): JobStatus | undefined =>
  useJobs((jobs) => jobOf(owner, jobs)?.status);

export const useBusy = (owner: string): boolean =>
  useJobs((jobs) => jobOf(owner, jobs) !== undefined);

export const isWatched = (owner: string): boolean =>
  useJobs.getState().watched === owner;
