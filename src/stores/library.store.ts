import { create } from 'zustand';

import { timeOf } from '@/fits/frame-info';
import { naturalKey, sortedBy } from '@/helpers/natural-order';
import type { Phrase } from '@/i18n/phrase';

import { figuresOf } from './figures.store';
import type { FileRecord } from './files.store';
import { fileRecords } from './files.store';
import type { RecordChange } from './record-store';
import type { LibraryOrder } from './settings.store';

/** The owner of the Library's jobs and failures. */
export const LIBRARY = 'library';

export interface LibraryProblem {
  phrase: Phrase;
  /** The stale record that a relink would bring back. */
  relinkId?: string;
}

interface LibraryState {
  /** From the last thing that the user tried. */
  problems: LibraryProblem[];
  /** By file id, the time that holds a row in its place although it has been opened since. */
  heldTimes: Record<string, string>;
  /** Counts the changes that can add, remove or move a row, or change its night. */
  revision: number;
  /** Counts the times that the list is to be read from its top again. */
  sortings: number;
}

export const useLibrary = create<LibraryState>(() => ({
  problems: [],
  heldTimes: {},
  revision: 0,
  sortings: 0,
}));

const listedTime = (file: FileRecord | undefined): string | null =>
  file?.lastOpenedAt
    ? (useLibrary.getState().heldTimes[file.id] ?? file.lastOpenedAt)
    : null;

const LISTED_BY = [
  'displayName',
  'folder',
  'fingerprint',
  'patternByHand',
] as const;

/** Sorting a season takes too long to repeat whenever a row is checked or rejected. */
export const reviseLibrary = (changes: RecordChange<FileRecord>[]): void => {
  const changesList = changes.some(
    ({ before, after }) =>
      listedTime(before) !== listedTime(after) ||
      (!!after?.lastOpenedAt &&
        LISTED_BY.some((field) => before?.[field] !== after[field])),
  );
  if (changesList)
    useLibrary.setState(({ revision }) => ({ revision: revision + 1 }));
};

/** Files picked together have one time, and then each folder's stay together. */
const placeOf = ({ folder, displayName }: FileRecord): string[] => [
  naturalKey(folder ?? ''),
  naturalKey(displayName),
];

const KEYS: Record<LibraryOrder, (file: FileRecord) => (string | number)[]> = {
  // Among files opened together, lights come first: they are what there is to judge.
  opened: (file) => [
    -Date.parse(listedTime(file)!),
    Number((file.info.imageType ?? 'light') !== 'light'),
    ...placeOf(file),
  ],
  name: (file) => placeOf(file).reverse(),
  captured: (file) => [timeOf(file.info) ?? Infinity, ...placeOf(file)],
  // The widest stars first, as those are the frames to look at.
  radius: (file) => [-(figuresOf(file)?.hfr ?? 0), ...placeOf(file)],
};

/** The Library's files. */
export const recentsOf = (order: LibraryOrder): FileRecord[] =>
  sortedBy(
    fileRecords.all().filter(({ lastOpenedAt }) => lastOpenedAt !== null),
    KEYS[order],
  );

const byListedAccess = fileRecords.index(({ lastOpenedAt, accessState }) =>
  lastOpenedAt && accessState === 'stale' ? accessState : null,
);

export const useHasStaleRecents = (): boolean =>
  fileRecords.use(() => byListedAccess('stale').length > 0);
