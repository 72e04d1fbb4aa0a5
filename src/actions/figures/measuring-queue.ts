import { create } from 'zustand';

import { frameFileOf } from '@/actions/files/files';
import { isFault } from '@/fits/fault';
import { inspectFrame } from '@/fits/frame';
import { isLight } from '@/fits/frame-info';
import type { Steps } from '@/imaging/basics/steps';
import { inTurns } from '@/imaging/basics/steps';
import type { Job } from '@/imaging/job';
import { createJob } from '@/imaging/job';
import { measureLight } from '@/imaging/stars/measure-light';
import type { PackedStars } from '@/imaging/stars/packed-stars';
import { devicePool } from '@/services/pool.service';
import { figuresOf, figuresRecords } from '@/stores/figures.store';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import { useJobs } from '@/stores/jobs.store';
import { keepStars } from '@/stores/star-cache';

/** Records as they were when measuring failed. One that changes is tried again. */
const failed = new WeakSet<FileRecord>();
export const useFailureCount = create(() => 0);

export const canMeasure = (file: FileRecord): boolean =>
  file.accessState === 'ok' && isLight(file.info) && !failed.has(file);

/** Stores a light's figures, and keeps its stars. */
export const measureFile = async (
  file: FileRecord,
  job: Job,
): Promise<PackedStars> => {
  const { id } = file;
  const frame = await inspectFrame(frameFileOf(file));
  const fingerprint = fileRecords.find(id)?.fingerprint ?? null;
  const patternByHand = frame.file.patternByHand ?? null;
  const { figures, stars } = await measureLight(frame, job);
  if (fileRecords.find(id)) {
    figuresRecords.put({ id, fingerprint, patternByHand, figures });
    await keepStars(id, figures, stars);
  }
  return stars;
};

/** Only a cancel throws: whatever uses an unreadable file reports that. */
export const tryToMeasure = (file: FileRecord, job: Job): Promise<unknown> =>
  measureFile(file, job).catch((error: unknown) => {
    if (isFault(error, 'cancelled')) throw error;
    failed.add(fileRecords.find(file.id) ?? file);
    useFailureCount.setState((count) => count + 1);
  });

interface Request {
  ids: readonly string[];
  /** Where the search for an unmeasured light goes on. */
  next: number;
}

/** Each oldest first. */
const rows = new Set<Request>();
const lists = new Set<Request>();
let rightsOfWay = 0;
let isRunning = false;
/** Something has changed since the search for a light began. */
let hasNews = false;

const mustGiveWay = (): boolean =>
  rightsOfWay > 0 || useJobs.getState().queue.length > 0;

const SOUGHT_A_STEP = 4096;

function* firstWaitingIn(requests: Request[]): Steps<FileRecord | undefined> {
  for (const request of requests) {
    const { ids, next } = request;
    for (let n = 0; n < ids.length; n++) {
      const at = (next + n) % ids.length;
      const file = fileRecords.find(ids[at]!);
      if (file && !figuresOf(file) && canMeasure(file)) {
        request.next = at;
        return file;
      }
      if ((n + 1) % SOUGHT_A_STEP === 0) yield;
    }
  }
}

function* nextLight(): Steps<FileRecord | undefined> {
  const shown = yield* firstWaitingIn([...rows]);
  if (!shown) return yield* firstWaitingIn([...lists].reverse());
  // Its verdict needs its neighbours, so the lists go on from here.
  for (const list of lists) {
    const at = list.ids.indexOf(shown.id);
    if (at >= 0) list.next = at;
  }
  return shown;
}

/** A light is dropped, not paused, since it may be holding threads and memory. */
const signal = {
  get aborted() {
    return mustGiveWay();
  },
};

const run = async (): Promise<void> => {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    hasNews = false;
    if (mustGiveWay()) break;
    const file = await inTurns(nextLight(), createJob({ timeSliceMs: 10 }));
    if (!file && !hasNews) break;
    if (!file) continue;
    const job = createJob({ signal, pool: devicePool(), timeSliceMs: 10 });
    await tryToMeasure(file, job).catch(() => {});
  }
  isRunning = false;
};

export const resumeMeasuring = (): void => {
  hasNews = true;
  if (isRunning || rows.size + lists.size === 0 || mustGiveWay()) return;
  isRunning = true;
  void run();
};

const request = (among: Set<Request>, ids: readonly string[]): (() => void) => {
  const made = { ids, next: 0 };
  among.add(made);
  resumeMeasuring();
  return () => void among.delete(made);
};

/** For a light that is on screen. The function returned withdraws the request. */
export const measureSoon = (id: string): (() => void) => request(rows, [id]);

/** The list that was shown last goes first. */
export const measureInBackground = (ids: readonly string[]): (() => void) =>
  request(lists, ids);

/** Nothing is measured in the background until `work` has ended. */
export const giveWay = <T>(work: Promise<T>): Promise<T> => {
  rightsOfWay++;
  return work.finally(() => {
    rightsOfWay--;
    resumeMeasuring();
  });
};
