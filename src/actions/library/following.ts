import { AppState } from 'react-native';

import { folderRecords } from '@/stores/folders.store';
import { jobOf } from '@/stores/jobs.store';
import { LIBRARY } from '@/stores/library.store';
import { untilLoaded } from '@/stores/loading.store';

import { lookInto } from './arrivals';

export const LOOK_EVERY_MS = 3000;
/** A huge folder or a slow card is listed for at most a quarter of the time. */
const REST_PER_LOOK = 3;

/** One for each heading, row or Viewer in view. */
const watchers = new Set<{ folderId: string }>();
/** Folders to look into now, in view or not. */
const due = new Set<string>();
/** Those looked into since the last rest. */
const seen = new Set<string>();
let isLooking = false;
let timer: ReturnType<typeof setTimeout> | undefined;

const inView = (): string[] => [...watchers].map(({ folderId }) => folderId);

const startRound = (others: string[] = []): void => {
  seen.clear();
  void lookSoon([...inView(), ...others]);
};

/** One folder at a time, and then a rest for as long as any is in view. */
const lookSoon = async (folderIds: string[]): Promise<void> => {
  folderIds.forEach((id) => due.add(id));
  if (isLooking || due.size === 0) return;
  isLooking = true;
  clearTimeout(timer);
  await untilLoaded();
  let restMs = 0;
  for (const id of due) {
    const startedAt = Date.now();
    seen.add(id);
    // The Library's own job may be reading this very folder.
    if (AppState.currentState !== 'background' && !jobOf(LIBRARY))
      await lookInto(id);
    due.delete(id);
    if (inView().includes(id))
      restMs += REST_PER_LOOK * (Date.now() - startedAt);
  }
  isLooking = false;
  timer = setTimeout(startRound, Math.max(LOOK_EVERY_MS, restMs));
};

/** Looks for new frames every few seconds, until the returned function is called. */
export const followFolder = (folderId: string): (() => void) => {
  const watcher = { folderId };
  watchers.add(watcher);
  if (!seen.has(folderId)) void lookSoon([folderId]);
  return () => void watchers.delete(watcher);
};

/** Looks into every folder at each return to the front, until the returned function is called. */
export const followOnReturn = (): (() => void) => {
  const listener = AppState.addEventListener('change', (state) => {
    if (state === 'active') startRound(folderRecords.all().map(({ id }) => id));
  });
  return () => {
    listener.remove();
    clearTimeout(timer);
    seen.clear();
  };
};
