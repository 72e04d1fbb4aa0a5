import { Fault } from '@/fits/fault';
import type { FileLocation } from '@/services/file-access';
import { files } from '@/services/files.service';
import { figuresRecords } from '@/stores/figures.store';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords, recordsAt } from '@/stores/files.store';
import { folderRecords } from '@/stores/folders.store';
import { judgingRecords } from '@/stores/judging.store';
import { untilLoaded } from '@/stores/loading.store';
import { flushRecords, useStorageHealth } from '@/stores/record-storage';
import type { RecordChange } from '@/stores/record-store';

import { setJudgingAside } from './frame-settings';
import { heldFileIds } from './holders';

/** Every record is in memory, and Android's database is sized for this many. */
export const MOST_FILES = 100_000;

/** Gives up the grants and the app's own files that no record needs, `dropped` among them. */
export const releaseUnusedFiles = async (
  dropped: FileLocation[],
): Promise<void> => {
  await untilLoaded();
  await flushRecords();
  // A record that is unread or unwritten may be the only one that needs a file.
  const { unreadable, saveFailed } = useStorageHealth.getState();
  if (unreadable > 0 || saveFailed) return;
  // A failure only leaves the tidying to the next launch.
  const folders = folderRecords
    .all()
    .flatMap(({ reference }) => reference ?? []);
  await files
    .releaseAllBut([...fileRecords.all(), ...folders], dropped)
    .catch(() => {});
};

const unusedAmong = (ids: string[]): string[] => {
  if (ids.length === 0) return [];
  const held = heldFileIds();
  return ids.filter(
    (id) => !held.has(id) && !fileRecords.find(id)?.lastOpenedAt,
  );
};

const unlistedIds = (): string[] =>
  fileRecords
    .all()
    .filter(({ lastOpenedAt }) => !lastOpenedAt)
    .map(({ id }) => id);

/** Drops those of these file records that neither the Library nor anything else uses. Their frames' judging stays. */
export const forgetFiles = async (ids = unlistedIds()): Promise<void> => {
  await untilLoaded();
  // Until its removal is stored, a master or a project still holds its files.
  await flushRecords();
  if (useStorageHealth.getState().unreadable > 0) return;
  const unused = unusedAmong(ids);
  const dropped = unused.flatMap((id) => fileRecords.find(id) ?? []);
  const judged = setJudgingAside(dropped);
  fileRecords.remove(unused);
  figuresRecords.remove(unused);
  await flushRecords();
  // Deleting has to free a full store, so there the judging gives way.
  if (useStorageHealth.getState().saveFailed) judgingRecords.remove(judged);
  await releaseUnusedFiles(dropped);
};

// A row that leaves the Library keeps its record until the next launch, for
// Undo. A full store cannot wait for that.
export const freeFullStore = (changes: RecordChange<FileRecord>[]): void => {
  if (!useStorageHealth.getState().saveFailed) return;
  const unlisted = changes.flatMap(({ before, after }) =>
    before?.lastOpenedAt && after?.lastOpenedAt === null ? after.id : [],
  );
  if (unlisted.length > 0) void forgetFiles(unlisted);
};

export const ensureRoomFor = (locations: FileLocation[]): void => {
  if (fileRecords.count() + locations.length <= MOST_FILES) return;
  const added = locations.filter(({ uri }) => recordsAt(uri).length === 0);
  const total =
    fileRecords.count() - unusedAmong(unlistedIds()).length + added.length;
  if (added.length > 0 && total > MOST_FILES)
    throw new Fault('too-large', {
      key: 'files.tooMany',
      values: { total, limit: MOST_FILES },
    });
};
