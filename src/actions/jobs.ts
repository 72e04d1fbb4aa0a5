import { explainFault, Fault, isFault } from '@/fits/fault';
import type { Job, Progress } from '@/imaging/job';
import { createJob } from '@/imaging/job';
import { keepAwake } from '@/services/awake.service';
import { devicePool } from '@/services/pool.service';
import type { JobStatus, QueuedJob } from '@/stores/jobs.store';
import { useJobs } from '@/stores/jobs.store';
import { untilLoaded, useIsLoading } from '@/stores/loading.store';

import { trackTimeLeft } from './time-left';

/** `signal` aborts when the job is cancelled. */
type Work<T> = (job: Job, signal: AbortSignal) => Promise<T>;

const STATUS_EVERY_MS = 250;
const UNSTARTED = { done: 0, total: 0, fraction: 0 };

const changeQueue = (change: (queue: QueuedJob[]) => QueuedJob[]): void =>
  useJobs.setState(({ queue }) => ({ queue: change(queue) }));

const perform = async <T>(
  work: Work<T>,
  signal: AbortSignal,
  show: (status: JobStatus) => void,
): Promise<T> => {
  const startedAt = Date.now();
  let progress: Progress = { stage: 'reading', ...UNSTARTED };
  const timeLeft = trackTimeLeft(progress);
  const tell = (): void =>
    show({
      ...progress,
      elapsedSec: (Date.now() - startedAt) / 1000,
      leftSec: timeLeft.seconds(),
    });
  const onProgress = (latest: Progress): void => {
    const newStage = latest.stage !== progress.stage;
    progress = latest;
    timeLeft.note(latest);
    if (newStage || latest.fraction === 1) tell();
  };

  const letSleep = keepAwake();
  const timer = setInterval(tell, STATUS_EVERY_MS);
  tell();
  try {
    const job = createJob({ signal, onProgress, pool: devicePool() });
    if (useIsLoading.getState()) await untilLoaded(signal).then(job.checkpoint);
    return await work(job, signal);
  } finally {
    clearInterval(timer);
    timeLeft.stop();
    letSleep();
  }
};

const turnOf = (controller: AbortController): Promise<void> =>
  new Promise((start, refuse) => {
    const stop = useJobs.subscribe(({ queue }) => {
      if (queue.find((job) => !job.alongside)?.controller !== controller)
        return;
      stop();
      start();
    });
    controller.signal.addEventListener('abort', () => {
      stop();
      refuse(new Fault('cancelled'));
    });
  });

/**
 * The one way the app runs long work: on the device's pool, with the screen
 * kept awake. Jobs take turns, since two may not fit in memory; one that holds
 * a frame or so may go `alongside`. A cancel rejects with a `cancelled` Fault.
 */
export const runJob = async <T>(
  owner: string,
  work: Work<T>,
  { alongside = false, controller = new AbortController() } = {},
): Promise<T> => {
  const mustWait =
    !alongside && useJobs.getState().queue.some((job) => !job.alongside);
  const status: JobStatus = {
    stage: mustWait ? 'waiting' : 'reading',
    ...UNSTARTED,
    elapsedSec: 0,
    leftSec: null,
  };
  changeQueue((queue) => [...queue, { owner, alongside, controller, status }]);
  try {
    if (mustWait) await turnOf(controller);
    return await perform(work, controller.signal, (status) =>
      changeQueue((queue) =>
        queue.map((job) =>
          job.controller === controller ? { ...job, status } : job,
        ),
      ),
    );
  } finally {
    changeQueue((queue) =>
      queue.filter((job) => job.controller !== controller),
    );
  }
};

export const cancelJob = (owner: string): void =>
  useJobs
    .getState()
    .queue.forEach((job) => job.owner === owner && job.controller.abort());

export const clearFailure = (owner: string): void =>
  useJobs.setState(({ failures: { [owner]: _, ...failures } }) => ({
    failures,
  }));

/** Does what the user asked, and keeps a failure for `owner`'s screen to show. A cancel is none. */
export const attempt = async (
  owner: string,
  work: () => Promise<unknown>,
): Promise<void> => {
  clearFailure(owner);
  await work().catch((error: unknown) => {
    if (isFault(error, 'cancelled')) return;
    useJobs.setState(({ failures }) => ({
      failures: { ...failures, [owner]: explainFault(error) },
    }));
  });
};
