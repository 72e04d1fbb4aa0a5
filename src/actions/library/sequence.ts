import { showInViewer } from '@/actions/viewer/frame-list';
import { identifyFilter } from '@/imaging/matching/settings';
import { targetKey } from '@/imaging/stars/nights';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import { folderIdOf, rowsOfFolder } from '@/stores/folders.store';
import { kindOf, targetOf } from '@/stores/frame-kinds';
import { useFrameList } from '@/stores/frame-list.store';
import { inOrder, listedFiles } from '@/stores/library-order';
import { untilLoaded, useIsLoading } from '@/stores/loading.store';
import { currentSettings } from '@/stores/settings.store';

// A sequence is what the Viewer steps through: a folder's lights of one target
// and filter, its flats of one filter, or its frames of another kind.

const sequenceKey = (file: FileRecord): string => {
  const kind = kindOf(file);
  return [
    kind,
    kind === 'light' && targetKey(targetOf(file)),
    ['light', 'flat'].includes(kind) && identifyFilter(file.info.filter ?? ''),
  ].join('\n');
};

const alike = (files: FileRecord[], file: FileRecord): FileRecord[] => {
  const key = sequenceKey(file);
  return files.filter((other) => sequenceKey(other) === key);
};

const idsOf = (files: FileRecord[]): string[] => files.map(({ id }) => id);

/** Opens a row among its sequence or, if it stands in no folder, among the single files. */
export const showRow = (
  id: string,
  order = currentSettings().libraryOrder,
): void => {
  const file = fileRecords.find(id);
  if (!file) return;
  const folderId = folderIdOf(file);
  const sequence = (): string[] => {
    const files = folderId
      ? alike(rowsOfFolder(folderId), file)
      : listedFiles().filter((other) => !folderIdOf(other));
    return idsOf(inOrder(files, folderId, order));
  };
  if (!useIsLoading.getState())
    return showInViewer(id, sequence(), undefined, folderId);
  // The Viewer starts on the frames that are read, and gets the others when they are.
  showInViewer(id, sequence());
  const { list } = useFrameList.getState();
  void untilLoaded().then(() => {
    if (list && list === useFrameList.getState().list)
      useFrameList.setState({
        list: { ...list, fileIds: sequence(), folderId },
      });
  });
};

/** Adds a folder's new frames to the end of the sequence that the Viewer has of it. */
export const extendSequence = (
  folderId: string,
  arrived: FileRecord[],
): void => {
  const { list } = useFrameList.getState();
  const opened = list?.folderId === folderId && fileRecords.find(list.openedId);
  if (!opened) return;
  const shown = new Set(list.fileIds);
  const fresh = alike(arrived, opened).filter(({ id }) => !shown.has(id));
  if (fresh.length === 0) return;
  const fileIds = [...shown, ...idsOf(inOrder(fresh, folderId, 'captured'))];
  useFrameList.setState({ list: { ...list, fileIds } });
};
