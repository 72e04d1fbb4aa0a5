import type { FileLocation } from '@/services/file-access';
import { files } from '@/services/files.service';
import { useBuilder } from '@/stores/builder.store';
import { fileRecords } from '@/stores/files.store';
import { masterRecords } from '@/stores/masters.store';
import { fileIdsOfProject, projectRecords } from '@/stores/projects.store';
import { flushRecords, useStorageHealth } from '@/stores/record-storage';
import { viewRecords } from '@/stores/views.store';

// A record that is unread or unwritten may be the only one that needs a file.
const recordsAreComplete = (): boolean => {
  const { unreadable, saveFailed } = useStorageHealth.getState();
  return unreadable === 0 && !saveFailed;
};

/** Gives up the grants and the app's own files that no record needs, `dropped` among them. */
export const releaseUnusedFiles = async (
  dropped: FileLocation[],
): Promise<void> => {
  await flushRecords();
  // A failure only leaves the tidying to the next launch.
  if (recordsAreComplete())
    await files.releaseAllBut(fileRecords.all(), dropped).catch(() => {});
};

/** Drops those of these file records that the Library, masters, projects and the builder do not use. */
export const forgetFiles = async (ids: string[]): Promise<void> => {
  if (!recordsAreComplete()) return;
  const used = new Set([
    ...masterRecords.all().map(({ fileRefId }) => fileRefId),
    ...projectRecords.all().flatMap(fileIdsOfProject),
    ...useBuilder.getState().frames.map(({ file }) => file?.id),
  ]);
  const unused = ids.filter(
    (id) => !used.has(id) && !fileRecords.find(id)?.lastOpenedAt,
  );
  const dropped = unused.flatMap((id) => fileRecords.find(id) ?? []);
  fileRecords.remove(...unused);
  viewRecords.remove(...unused);
  await releaseUnusedFiles(dropped);
};
