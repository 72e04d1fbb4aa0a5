import type { Phrase } from '@/i18n/phrase';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import type { FolderRecord } from '@/stores/folders.store';
import {
  folderRecords,
  listedFolder,
  passOver,
  pathOf,
  rowsOfFolder,
} from '@/stores/folders.store';
import { listedFiles } from '@/stores/library-order';
import { showNotice } from '@/stores/notice.store';
import { askToConfirm } from '@/stores/question.store';
import { useStorageHealth } from '@/stores/record-storage';

import { clearProblems } from './problems';

/** The records stay until the next launch at least. Undo puts `folders` back as they are given. */
const unlist = (
  files: FileRecord[],
  folders: FolderRecord[],
  notice: Phrase,
): void => {
  clearProblems();
  fileRecords.put(files.map((file) => ({ ...file, lastOpenedAt: null })));
  showNotice(notice, () => {
    // A full store drops the records at once.
    folderRecords.put(
      folders.map((folder) => ({
        ...(folderRecords.find(folder.id) ?? folder),
        openedAt: folder.openedAt,
        passedOver: folder.passedOver,
      })),
    );
    fileRecords.put(
      files.map((file) => ({
        ...(fileRecords.find(file.id) ?? file),
        lastOpenedAt: file.lastOpenedAt,
      })),
    );
  });
};

const unlistFolders = (folders: FolderRecord[]): void =>
  useStorageHealth.getState().saveFailed
    ? folderRecords.remove(folders.map(({ id }) => id))
    : folderRecords.put(
        folders.map((folder) => ({ ...folder, openedAt: null })),
      );

/** The file does not come back by itself, only when its folder is opened again. */
export const removeRow = (file: FileRecord): void => {
  const folder = listedFolder(file.folderId);
  if (folder) passOver(folder.id, [pathOf(file)]);
  unlist([file], folder ? [folder] : [], {
    key: 'library.removed',
    values: { name: file.displayName },
  });
};

export const removeFolder = (folder: FolderRecord): void => {
  unlistFolders([folder]);
  unlist(rowsOfFolder(folder.id), [folder], {
    key: 'library.folder.removed',
    values: { name: folder.name },
  });
};

export const removeAllRows = async (): Promise<void> => {
  const values = { count: listedFiles().length };
  // Folders that are still empty cost nothing to open again.
  const agreed =
    values.count === 0 ||
    (await askToConfirm(
      { key: 'library.removeAll.title', values },
      { key: 'library.removeAll.message' },
      { key: 'common.remove' },
    ));
  if (!agreed) return;
  const folders = folderRecords.all();
  unlistFolders(folders);
  unlist(listedFiles(), folders, { key: 'library.removeAll.done', values });
};
