import { Fault } from '@/fits/fault';

import type { Pool } from './pool/pool';
import { IN_PLACE } from './pool/pool';

export type Stage =
  | 'reading'
  | 'checking'
  | 'calibrating'
  | 'aligning'
  | 'combining'
  | 'measuring';

export interface Progress {
  stage: Stage;
  /** Frames, as the user counts them: n of N. */
  done: number;
  total: number;
  /** Of the whole job, 0–1. */
  fraction: number;
}

/** A long piece of pixel work's link to whoever started it. */
export interface Job {
  /** Lets the interface run if it is due, and throws `cancelled` after a cancel. */
  checkpoint(): Promise<void>;
  report(progress: Progress): void;
  readonly pool: Pool;
}

export interface JobOptions {
  signal?: { readonly aborted: boolean };
  onProgress?: (progress: Progress) => void;
  pool?: Pool;
  /** How long work may keep the interface waiting. */
  timeSliceMs?: number;
}

/** With the step that overruns it, a turn stays under 50 ms. */
export const TIME_SLICE_MS = 20;

let giveTurn = (resume: () => void): void => void setTimeout(resume, 0);

/** Sets how every job lets the interface run: `turn` calls `resume` once it has. */
export const giveTurnsBy = (turn: typeof giveTurn): void => {
  giveTurn = turn;
};

export const createJob = ({
  signal,
  onProgress,
  pool = IN_PLACE,
  timeSliceMs = TIME_SLICE_MS,
}: JobOptions = {}): Job => {
  let sliceStart = Date.now();
  return {
    async checkpoint() {
      if (Date.now() - sliceStart >= timeSliceMs) {
        await new Promise<void>(giveTurn);
        sliceStart = Date.now();
      }
      if (signal?.aborted) throw new Fault('cancelled');
    },
    report: (progress) => onProgress?.(progress),
    pool,
  };
};

/** A part of `job` whose own 0–1 fills `from`–`to` of the whole. */
export const partOfJob = (job: Job, from: number, to: number): Job => ({
  ...job,
  report: (progress) =>
    job.report({
      ...progress,
      fraction: from + (to - from) * progress.fraction,
    }),
});

/** Combining reads all frames at once, so its progress is a fraction. This reports it as n of `total` frames. */
export const combiningReporter =
  (job: Job, total: number) =>
  (fraction: number): void =>
    job.report({
      stage: 'combining',
      done: Math.floor(fraction * total),
      total,
      fraction,
    });

/** For a stage whose frames take alike shares of its time. */
export const reportFrames = (
  job: Job,
  stage: Stage,
  done: number,
  total: number,
): void => job.report({ stage, done, total, fraction: done / total });
