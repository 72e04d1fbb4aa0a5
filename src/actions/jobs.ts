import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Job, JobStatus, Progress } from '@/imaging/job';
import { createJob } from '@/imaging/job';
import { devicePool } from '@/services/pool.service';
import { newId } from '@/stores/record-store';

interface RunOptions {
  /** Aborting it makes the job reject with a `cancelled` Fault. */
  signal?: AbortSignal;
  /** Heard at once, at each new stage, a few times a second and at the end. */
  onStatus?: (status: JobStatus) => void;
}

const STATUS_EVERY_MS = 250;
const STEADY_AFTER_MS = 1500;

/** The one way the app runs long work: on the device's pool, with the screen kept awake. */
export const runJob = async <T>(
  work: (job: Job) => Promise<T>,
  { signal, onStatus }: RunOptions = {},
): Promise<T> => {
  const startedAt = Date.now();
  let progress: Progress = { stage: 'reading', done: 0, total: 0, fraction: 0 };
  // Stages run at different paces, so time left goes by the current one.
  let stageStart = { at: startedAt, fraction: 0 };
  const tell = (): void => {
    const now = Date.now();
    const gained = progress.fraction - stageStart.fraction;
    const spent = now - stageStart.at;
    onStatus?.({
      ...progress,
      elapsedSec: (now - startedAt) / 1000,
      leftSec:
        spent >= STEADY_AFTER_MS && gained > 0
          ? ((1 - progress.fraction) * spent) / gained / 1000
          : null,
    });
  };
  const onProgress = (latest: Progress): void => {
    const newStage = latest.stage !== progress.stage;
    progress = latest;
    if (!newStage) return;
    stageStart = { at: Date.now(), fraction: latest.fraction };
    tell();
  };

  const tag = newId();
  // A browser may refuse the wake lock, which costs the job nothing.
  const awake = activateKeepAwakeAsync(tag).catch(() => {});
  const timer = setInterval(tell, STATUS_EVERY_MS);
  tell();
  try {
    const result = await work(
      createJob({ signal, onProgress, pool: devicePool() }),
    );
    tell();
    return result;
  } finally {
    clearInterval(timer);
    void awake.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }
};
