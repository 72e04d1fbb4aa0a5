import { registerFiles } from '@/actions/files/files';
import { attempt, runJob } from '@/actions/jobs';
import type { Job } from '@/imaging/job';
import { groupBy } from '@/imaging/masters/sorting/frame-sets';
import type {
  FoundFile,
  PickedFolder,
  Reference,
} from '@/services/file-access';
import { files } from '@/services/files.service';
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
import { LIBRARY, noteLook } from '@/stores/library.store';
import { inOrder, listedFiles } from '@/stores/library-order';
import { newId } from '@/stores/record-store';

import { sortRefused } from './arrivals';
import { setSifted, showFromTop } from './library';
import { clearProblems } from './problems';
import { shareList } from './share-list';

/** A folder that the Library has had before keeps its record. */
const putFolder = (
  name: string,
  reference: Reference | null,
  openedAt: string,
): string => {
  const { id = newId() } =
    folderRecords
      .all()
      .find((known) => reference && known.reference?.uri === reference.uri) ??
    {};
  folderRecords.put({
    id,
    name,
    reference,
    openedAt,
    folded: false,
    passedOver: [],
  });
  return id;
};

/** Puts a heading at the top, with these files under it. A folder that loses all its rows to it goes. */
export const listFolder = (
  name: string,
  reference: Reference | null,
  records: FileRecord[],
): string => {
  const lastOpenedAt = new Date().toISOString();
  const folderId = putFolder(name, reference, lastOpenedAt);
  const losers = new Set(records.map(folderIdOf));
  fileRecords.put(
    records.map((record) => ({ ...record, folderId, lastOpenedAt })),
  );
  for (const id of losers)
    if (id && rowsOfFolder(id).length === 0)
      folderRecords.patch(id, { openedAt: null });
  setSifted(false);
  showFromTop();
  return folderId;
};

/** The Library's folders that these files lie deeper in, each with the path down to the folder that they were found in. */
const outerFolders = (found: FoundFile[]): Map<string, string> => {
  const outer = new Map<string, string>();
  for (const { uri, path } of found) {
    for (const row of recordsAt(uri)) {
      const [id, longer] = [folderIdOf(row), pathOf(row)];
      if (id && longer.endsWith(`/${path}`))
        outer.set(id, longer.slice(0, -path.length));
    }
  }
  return outer;
};

const readFolder = async (
  { isSnapshot, ...picked }: PickedFolder,
  job: Job,
): Promise<void> => {
  const found = await (await files.listFolder(picked)).locate();
  const outer = outerFolders(found);
  const { records, refused } = await registerFiles(found, job);
  const id = listFolder(
    picked.displayName,
    isSnapshot ? null : picked,
    records,
  );
  outer.delete(id);
  outer.forEach((subfolder, outerId) => passOver(outerId, [subfolder]));
  clearProblems();
  noteLook(id, { waiting: sortRefused(id, found, refused) });
};

/** A folder may be empty: the night's first frame is still to come. */
export const openFolder = (): Promise<void> =>
  attempt(LIBRARY, async () => {
    const picked = await files.pickFolder();
    if (picked)
      await runJob(LIBRARY, (job) => readFolder(picked, job), {
        alongside: true,
      });
  });

export const toggleFolded = ({ id, folded }: FolderRecord): void =>
  folderRecords.patch(id, { folded: !folded });

export const shareFolder = ({ id, name }: FolderRecord): Promise<void> =>
  shareList(name, inOrder(rowsOfFolder(id), id, 'opened'));

/** On the web a record of format 2 has only the folder's name, and one of format 1 nothing. */
const formerFolderOf = (
  file: FileRecord,
): Pick<FolderRecord, 'name' | 'reference'> | null => {
  const reference = files.folderBehind(file);
  const name = file.folder?.split('/')[0] ?? reference?.displayName;
  return name ? { name, reference } : null;
};

/** Rows from before format 3 go under the folder that they were picked with. */
const migrateRows = (): void => {
  const rows = listedFiles().filter(({ folderId }) => folderId === undefined);
  const byFolder = groupBy(rows, (file) => {
    const folder = formerFolderOf(file);
    return folder && (folder.reference?.uri ?? folder.name);
  });
  for (const group of byFolder.values()) {
    const folder = formerFolderOf(group[0]!);
    const times = group.map(({ lastOpenedAt }) => lastOpenedAt!).sort();
    const folderId =
      folder && putFolder(folder.name, folder.reference, times.at(-1)!);
    fileRecords.put(group.map((file) => ({ ...file, folderId })));
  }
};

/** At launch, drops the folders that the Library no longer shows. */
export const prepareFolders = (): void => {
  migrateRows();
  const isShown = ({ id, reference }: FolderRecord): boolean =>
    !!listedFolder(id) && (!!reference || rowsOfFolder(id).length > 0);
  folderRecords.remove(
    folderRecords.all().flatMap((folder) => (isShown(folder) ? [] : folder.id)),
  );
};
