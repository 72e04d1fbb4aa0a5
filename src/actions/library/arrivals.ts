import { isLoss, registerFiles } from '@/actions/files/files';
import type { RefusedFile } from '@/actions/files/identify';
import { patternsSetIn } from '@/actions/viewer/viewer';
import { explainFault } from '@/fits/fault';
import { inBatches } from '@/helpers/batches';
import type { Job } from '@/imaging/job';
import { createJob } from '@/imaging/job';
import type { FolderListing, FoundFile } from '@/services/file-access';
import { files } from '@/services/files.service';
import { LISTING_SLICE_MS, SIFTED_AT_ONCE } from '@/services/files/listing';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords, recordsAt } from '@/stores/files.store';
import type { FolderRecord } from '@/stores/folders.store';
import {
  folderIdOf,
  folderRecords,
  listedFolder,
  passOver,
  pathOf,
  rowsOfFolder,
} from '@/stores/folders.store';
import type { Look, WaitingFile } from '@/stores/library.store';
import { lastLookAt, noteLook } from '@/stores/library.store';

import { addRefusals } from './problems';
import { extendSequence } from './sequence';

/**
 * A file that is being copied may be locked, or have its full size before it
 * has a header. So a new one is tried this often, for about a minute, before it is refused.
 */
export const PATIENT_LOOKS = 20;

const mayOpenLater = (
  { wholeAtBytes, cause }: RefusedFile,
  looksLeft: number,
): boolean =>
  wholeAtBytes !== null || (looksLeft > 0 && cause.key !== 'faults.compressed');

/** Of those `found` that could not be opened, the ones to wait for. The others are named once, and passed over. */
export const sortRefused = (
  folderId: string,
  found: FoundFile[],
  refused: RefusedFile[],
  looksLeftFor: (path: string) => number = () => 0,
): WaitingFile[] => {
  const pathAt = new Map(found.map(({ uri, path }) => [uri, path]));
  const waiting: WaitingFile[] = [];
  const givenUp: RefusedFile[] = [];
  for (const file of refused) {
    const path = pathAt.get(file.uri)!;
    const looksLeft = looksLeftFor(path);
    if (mayOpenLater(file, looksLeft))
      waiting.push({ path, looksLeft, wholeAtBytes: file.wholeAtBytes ?? 0 });
    else givenUp.push(file);
  }
  passOver(
    folderId,
    givenUp.map(({ uri }) => pathAt.get(uri)!),
  );
  addRefusals(givenUp);
  return waiting;
};

/** The listed paths that have no row, or whose row lacks its file. */
const newPathsIn = async (
  { id, passedOver }: FolderRecord,
  { paths }: FolderListing,
  job: Job,
): Promise<string[]> => {
  const known = new Set([...passedOver, ...lastLookAt(id).elsewhere]);
  for (const batch of inBatches(rowsOfFolder(id), SIFTED_AT_ONCE)) {
    for (const row of batch)
      if (row.accessState === 'ok') known.add(pathOf(row));
    await job.checkpoint();
  }
  const subfolders = passedOver.filter((path) => path.endsWith('/'));
  return paths.filter(
    (path) =>
      !known.has(path) && !subfolders.some((start) => path.startsWith(start)),
  );
};

/** A capture program may use the name of a deleted frame again. */
const forgetGone = (
  { id, passedOver }: FolderRecord,
  paths: string[],
): void => {
  // A cloud provider may list nothing while it loads.
  if (passedOver.length === 0 || paths.length === 0) return;
  const present = new Set(paths);
  const kept = passedOver.filter(
    (path) => path.endsWith('/') || present.has(path),
  );
  if (kept.length < passedOver.length)
    folderRecords.patch(id, { passedOver: kept });
};

const keepReference = (
  { id, reference }: FolderRecord,
  { folder }: FolderListing,
): void => {
  if (folder.uri !== reference?.uri || folder.bookmark !== reference.bookmark)
    folderRecords.patch(id, { name: folder.displayName, reference: folder });
};

/** A file that the app knows already, as from a project, need not be opened. */
const knownAs = ({ uri, folder }: FoundFile): FileRecord | undefined => {
  const record = recordsAt(uri).find(({ accessState }) => accessState === 'ok');
  return record && { ...record, folder };
};

const giveRows = (folderId: string, records: FileRecord[]): void => {
  const now = new Date().toISOString();
  const patternFor = patternsSetIn(rowsOfFolder(folderId));
  const rows = records.flatMap(({ id, folder }) => {
    const record = fileRecords.find(id);
    const headed = record && folderIdOf(record);
    // A row stays under another folder's heading.
    if (!record || (headed && headed !== folderId)) return [];
    if (headed && record.folder === folder) return [];
    const lastOpenedAt = record.lastOpenedAt ?? now;
    const patternByHand = headed ? record.patternByHand : patternFor(record);
    return { ...record, folder, folderId, lastOpenedAt, patternByHand };
  });
  fileRecords.put(rows);
  extendSequence(folderId, rows);
};

const takeIn = async (
  folderId: string,
  found: FoundFile[],
  job: Job,
): Promise<Partial<Look>> => {
  const last = lastLookAt(folderId);
  const before = new Map(last.waiting.map((file) => [file.path, file]));
  const known: FileRecord[] = [];
  const unread: FoundFile[] = [];
  const growing: WaitingFile[] = [];
  for (const file of found) {
    const [record, waiting] = [knownAs(file), before.get(file.path)];
    if (record) known.push(record);
    else if (waiting && file.sizeBytes < waiting.wholeAtBytes)
      growing.push(waiting);
    else unread.push(file);
  }
  const { records, refused } = await registerFiles(unread, job);
  if (!listedFolder(folderId)) return {};
  giveRows(folderId, [...known, ...records]);
  const looksLeftFor = (path: string): number =>
    (before.get(path)?.looksLeft ?? PATIENT_LOOKS) - 1;
  const waiting = [
    ...growing,
    ...sortRefused(folderId, unread, refused, looksLeftFor),
  ];
  const placed = new Set([
    ...rowsOfFolder(folderId).map(pathOf),
    ...waiting.map(({ path }) => path),
    ...folderRecords.find(folderId)!.passedOver,
  ]);
  const strays = found.flatMap(({ path }) => (placed.has(path) ? [] : path));
  return { waiting, elsewhere: [...last.elsewhere, ...strays] };
};

/** Lists a folder once, and gives its new frames rows. A failure is kept for its heading. */
export const lookInto = async (folderId: string): Promise<void> => {
  const { reference } = listedFolder(folderId) ?? {};
  if (!reference) return;
  try {
    const listing = await files.listFolder(reference);
    const folder = listedFolder(folderId);
    if (!folder) return;
    keepReference(folder, listing);
    forgetGone(folder, listing.paths);
    const job = createJob({ timeSliceMs: LISTING_SLICE_MS });
    const paths = await newPathsIn(folder, listing, job);
    noteLook(
      folderId,
      paths.length > 0
        ? await takeIn(folderId, await listing.locate(paths), job)
        : { elsewhere: lastLookAt(folderId).elsewhere },
    );
  } catch (error) {
    noteLook(folderId, {
      failure: isLoss(error)
        ? { key: 'library.folder.lost' }
        : explainFault(error),
    });
  }
};
