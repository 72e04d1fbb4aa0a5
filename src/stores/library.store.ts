import { create } from 'zustand';

import type { Phrase } from '@/i18n/phrase';

import type { FileRecord } from './files.store';
import { fileRecords } from './files.store';
import type { FolderRecord } from './folders.store';
import type { RecordChange } from './record-store';

/** The owner of the Library's jobs and failures. */
export const LIBRARY = 'library';

export interface LibraryProblem {
  phrase: Phrase;
  /** The stale record that a relink would bring back. */
  relinkId?: string;
}

/** A file of a folder that does not open yet. */
export interface WaitingFile {
  path: string;
  /** It is not opened again while it is smaller than this. */
  wholeAtBytes: number;
  /** Until it is refused, unless it is only cut short. */
  looksLeft: number;
}

/** What came of listing a folder. */
export interface Look {
  waiting: WaitingFile[];
  /** Paths whose row is another folder's, or is spelt otherwise. */
  elsewhere: string[];
  /** Why it could not be listed. */
  failure: Phrase | null;
}

const NO_NEWS: Look = { waiting: [], elsewhere: [], failure: null };

interface LibraryState {
  /** From the last thing that the user tried. */
  problems: LibraryProblem[];
  /** By file id, the time that holds a row in its place although it has been opened since. */
  heldTimes: Record<string, string>;
  /** Counts the changes that can add, remove or move a row, or change its night. */
  revision: number;
  /** Counts the times that the list is to be read from its top again. */
  sortings: number;
  /** Only the doubtful and the rejected frames are shown. */
  isSifted: boolean;
  /** The last of each folder, by its id. */
  looks: Record<string, Look>;
}

export const useLibrary = create<LibraryState>(() => ({
  problems: [],
  heldTimes: {},
  revision: 0,
  sortings: 0,
  isSifted: false,
  looks: {},
}));

export const listedTime = (file: FileRecord | undefined): string | null =>
  file?.lastOpenedAt
    ? (useLibrary.getState().heldTimes[file.id] ?? file.lastOpenedAt)
    : null;

const LISTED_BY = [
  'displayName',
  'folder',
  'folderId',
  'fingerprint',
  'patternByHand',
] as const;

const revise = (): void =>
  useLibrary.setState(({ revision }) => ({ revision: revision + 1 }));

/** Sorting a season takes too long to repeat whenever a row is checked or rejected. */
export const reviseLibrary = (changes: RecordChange<FileRecord>[]): void => {
  const changesList = changes.some(
    ({ before, after }) =>
      listedTime(before) !== listedTime(after) ||
      (!!after?.lastOpenedAt &&
        LISTED_BY.some((field) => before?.[field] !== after[field])),
  );
  if (changesList) revise();
};

export const reviseFolders = (changes: RecordChange<FolderRecord>[]): void => {
  if (changes.some(({ before, after }) => before?.openedAt !== after?.openedAt))
    revise();
};

export const lastLookAt = (
  folderId: string,
  { looks } = useLibrary.getState(),
): Look => looks[folderId] ?? NO_NEWS;

export const useLastLook = (folderId: string): Look =>
  useLibrary((library) => lastLookAt(folderId, library));

/** Most looks find nothing new, and then nothing is drawn again. */
export const noteLook = (folderId: string, news: Partial<Look>): void => {
  const look = { ...NO_NEWS, ...news };
  if (JSON.stringify(look) !== JSON.stringify(lastLookAt(folderId)))
    useLibrary.setState(({ looks }) => ({
      looks: { ...looks, [folderId]: look },
    }));
};

export const rowsNamed = fileRecords.index(({ lastOpenedAt, displayName }) =>
  lastOpenedAt ? displayName : null,
);

const byListedAccess = fileRecords.index(({ lastOpenedAt, accessState }) =>
  lastOpenedAt && accessState === 'stale' ? accessState : null,
);

export const useHasStaleRecents = (): boolean =>
  fileRecords.use(() => byListedAccess('stale').length > 0);
