import { timeOf } from '@/fits/frame-info';
import { byKeys, naturalKey, sortedBy } from '@/helpers/natural-order';
import type { Steps } from '@/imaging/basics/steps';
import {
  atOnce,
  eachInSteps,
  mapInSteps,
  sortInSteps,
} from '@/imaging/basics/steps';

import { figuresOf, figuresRecords } from './figures.store';
import type { FileRecord } from './files.store';
import { fileRecords } from './files.store';
import type { FolderRecord } from './folders.store';
import { folderIdOf, folderRecords } from './folders.store';
import { isLight } from './frame-kinds';
import { listedTime, useLibrary } from './library.store';
import { useIsLoading } from './loading.store';
import type { LibraryOrder } from './settings.store';

type KeysOf = (file: FileRecord) => (string | number)[];

/** Files picked together have one time, and then each folder's stay together. */
const placeOf = ({ folder, displayName }: FileRecord): string[] => [
  naturalKey(folder ?? ''),
  naturalKey(displayName),
];

const capturedAt = ({ info }: FileRecord): number => timeOf(info) ?? Infinity;

/** A light with too few stars to measure is worse than any that has a radius. */
const softnessOf = (file: FileRecord): number => {
  const figures = isLight(file) && figuresOf(file);
  return figures ? (figures.hfr ?? Infinity) : 0;
};

const KEYS: Record<LibraryOrder, KeysOf> = {
  // Among files opened together, lights come first: they are what there is to judge.
  opened: (file) => [
    -Date.parse(listedTime(file)!),
    Number(!isLight(file)),
    ...placeOf(file),
  ],
  name: (file) => placeOf(file).reverse(),
  captured: (file) => [capturedAt(file), ...placeOf(file)],
  // The widest stars first, as those are the frames to look at.
  radius: (file) => [-softnessOf(file), ...placeOf(file)],
};

/** A folder is opened as a whole, so its night stays as it was shot. */
const asShot: KeysOf = (file) => [
  Number(!isLight(file)),
  naturalKey(file.folder ?? ''),
  capturedAt(file),
  naturalKey(file.displayName),
];

function* ordering(
  files: FileRecord[],
  folderId: string | null,
  order: LibraryOrder,
): Steps<FileRecord[]> {
  const keysOf = folderId && order === 'opened' ? asShot : KEYS[order];
  const keyed = yield* mapInSteps(files, (file) => ({
    file,
    keys: keysOf(file),
  }));
  return (yield* sortInSteps(keyed, byKeys)).map(({ file }) => file);
}

/** The rows of one folder or, with none, the single files. */
export const inOrder = (
  files: FileRecord[],
  folderId: string | null,
  order: LibraryOrder,
): FileRecord[] => atOnce(ordering(files, folderId, order));

const areSame = (a: unknown[], b: unknown[]): boolean =>
  a.length === b.length && a.every((item, n) => item === b[n]);

/** By folder. A new frame changes one folder, and the others need no sorting. */
const lastSorted = new Map<
  string | null,
  { given: FileRecord[]; by: unknown[]; files: FileRecord[] }
>();

function* orderingOnce(
  given: FileRecord[] = [],
  folderId: string | null,
  order: LibraryOrder,
): Steps<FileRecord[]> {
  // All that `KEYS` read beside the records.
  const by = [
    order,
    order === 'radius' && figuresRecords.use.getState(),
    !folderId && useLibrary.getState().heldTimes,
  ];
  const last = lastSorted.get(folderId);
  if (last && areSame(last.by, by) && areSame(last.given, given))
    return last.files;
  const files = yield* ordering(given, folderId, order);
  lastSorted.set(folderId, { given, by, files });
  return files;
}

export const listedFiles = (): FileRecord[] =>
  fileRecords.all().filter(({ lastOpenedAt }) => lastOpenedAt !== null);

/** A folder's rows, or a run of single files. */
export interface Section {
  folderId: string | null;
  files: FileRecord[];
}

/** Newest first. One that is empty stays while frames can still come to it. */
const shownFolders = (
  filesOf: Map<string | null, FileRecord[]>,
): FolderRecord[] =>
  sortedBy(
    folderRecords
      .all()
      .filter(
        ({ id, openedAt, reference }) =>
          openedAt && (reference || filesOf.has(id) || useIsLoading.getState()),
      ),
    ({ openedAt }) => [-Date.parse(openedAt!)],
  );

/** The Library from its top. Single files stand after the folders or, by last opened, among them. */
export function* listSections(order: LibraryOrder): Steps<Section[]> {
  const filesOf = new Map<string | null, FileRecord[]>();
  yield* eachInSteps(fileRecords.all(), (file) => {
    if (!file.lastOpenedAt) return;
    const folderId = folderIdOf(file);
    if (!filesOf.get(folderId)?.push(file)) filesOf.set(folderId, [file]);
  });
  const singles = yield* orderingOnce(filesOf.get(null), null, order);
  const folders = shownFolders(filesOf);
  const sections: Section[] = [];
  let placed = 0;
  for (const { id, openedAt } of order === 'name'
    ? sortedBy(folders, ({ name }) => [naturalKey(name)])
    : folders) {
    const first = placed;
    while (
      order === 'opened' &&
      (listedTime(singles[placed]) ?? '') > openedAt!
    )
      placed++;
    sections.push(
      { folderId: null, files: singles.slice(first, placed) },
      { folderId: id, files: yield* orderingOnce(filesOf.get(id), id, order) },
    );
  }
  sections.push({ folderId: null, files: singles.slice(placed) });
  return sections.filter(({ folderId, files }) => folderId || files.length > 0);
}

export const sectionsOf = (order: LibraryOrder): Section[] =>
  atOnce(listSections(order));

/** The Library's files. */
export const recentsOf = (order: LibraryOrder): FileRecord[] =>
  sectionsOf(order).flatMap(({ files }) => files);
