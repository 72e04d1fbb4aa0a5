import { create } from 'zustand';

import { frameFileOf } from '@/actions/files/files';
import { isFault } from '@/fits/fault';
import { inspectFrame } from '@/fits/frame';
import { isLight } from '@/fits/frame-info';
import { LIMITS } from '@/fits/limits';
import type { Job } from '@/imaging/job';
import { createJob } from '@/imaging/job';
import type { LightFigures } from '@/imaging/stars/figures';
import { measureLight } from '@/imaging/stars/measure-light';
import type { PackedStars } from '@/imaging/stars/packed-stars';
import { devicePool } from '@/services/pool.service';
import { figuresOf, figuresRecords } from '@/stores/figures.store';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import { useJobs } from '@/stores/jobs.store';

/** Records as they were when measuring failed. One that changes is tried again. */
const failed = new WeakSet<FileRecord>();
export const useFailureCount = create(() => 0);

export const canMeasure = (file: FileRecord): boolean =>
  file.accessState === 'ok' && isLight(file.info) && !failed.has(file);

/** Stars take five times the room of figures, so they are not stored: those of the last lights measured are held, up to 5 MB. */
const heldStars = new Map<LightFigures | undefined, PackedStars>();
const MOST_HELD = 2 * LIMITS.framesPerJob;

/** The stars that were found with a light's figures, if they are still held. */
export const starsOf = (file: FileRecord): PackedStars | undefined =>
  heldStars.get(figuresOf(file));

/** Stores a light's figures, and holds its stars. */
export const measureFile = async (
  file: FileRecord,
  job: Job,
): Promise<void> => {
  const { id } = file;
  const frame = await inspectFrame(frameFileOf(file));
  const fingerprint = fileRecords.find(id)?.fingerprint ?? null;
  const patternByHand = frame.file.patternByHand ?? null;
  const { figures, stars } = await measureLight(frame, job);
  if (!fileRecords.find(id)) return;
  heldStars.set(figures, stars);
  if (heldStars.size > MOST_HELD)
    heldStars.delete(heldStars.keys().next().value);
  figuresRecords.put({ id, fingerprint, patternByHand, figures });
};

/** Only a cancel throws: whatever uses an unreadable file reports that. */
export const tryToMeasure = (file: FileRecord, job: Job): Promise<void> =>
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

const mustGiveWay = (): boolean =>
  rightsOfWay > 0 || useJobs.getState().queue.length > 0;

const waitingIn = (request: Request): FileRecord | undefined => {
  const { ids } = request;
  for (let n = 0; n < ids.length; n++) {
    const at = (request.next + n) % ids.length;
    const file = fileRecords.find(ids[at]!);
    if (file && canMeasure(file) && !figuresOf(file)) {
      request.next = at;
      return file;
    }
  }
};

const firstWaitingIn = (requests: Request[]): FileRecord | undefined => {
  for (const request of requests) {
    const file = waitingIn(request);
    if (file) return file;
  }
};

const nextLight = (): FileRecord | undefined => {
  const shown = firstWaitingIn([...rows]);
  if (!shown) return firstWaitingIn([...lists].reverse());
  // Its verdict needs its neighbours, so the lists go on from here.
  for (const list of lists) {
    const at = list.ids.indexOf(shown.id);
    if (at >= 0) list.next = at;
  }
  return shown;
};

/** A light is dropped, not paused, since it may be holding threads and memory. */
const signal = {
  get aborted() {
    return mustGiveWay();
  },
};

const run = async (): Promise<void> => {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    const file = mustGiveWay() ? undefined : nextLight();
    if (!file) break;
    const job = createJob({ signal, pool: devicePool(), timeSliceMs: 10 });
    await tryToMeasure(file, job).catch(() => {});
  }
  isRunning = false;
};

export const resumeMeasuring = (): void => {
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
