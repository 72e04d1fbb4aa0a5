import { checkAccess, needsRelink, registerFiles } from '@/actions/files/files';
import { explainRefusals } from '@/actions/files/refusals';
import { relinkFile, relinkFolder } from '@/actions/files/relink';
import { pickFrames } from '@/actions/files/sources';
import { attempt, runJob } from '@/actions/jobs';
import { changeSettings } from '@/actions/settings';
import { explainFault } from '@/fits/fault';
import type { FileLocation } from '@/services/file-access';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import { folderIdOf } from '@/stores/folders.store';
import { LIBRARY, useLibrary } from '@/stores/library.store';
import { inOrder } from '@/stores/library-order';
import { showNotice } from '@/stores/notice.store';
import type { LibraryOrder } from '@/stores/settings.store';
import { currentSettings } from '@/stores/settings.store';

import { clearProblems, setProblems } from './problems';
import { showRow } from './sequence';

/** Lets the rows that were opened move to where their order puts them. */
export const releaseRows = (): void => {
  const { heldTimes, revision } = useLibrary.getState();
  if (Object.keys(heldTimes).length > 0)
    useLibrary.setState({ heldTimes: {}, revision: revision + 1 });
};

export const showFromTop = (): void => {
  releaseRows();
  useLibrary.setState(({ sortings }) => ({ sortings: sortings + 1 }));
};

export const orderRecents = (libraryOrder: LibraryOrder): void => {
  changeSettings({ libraryOrder });
  showFromTop();
};

export const setSifted = (isSifted: boolean): void =>
  useLibrary.setState({ isSifted });

/** A file that stands in a folder stays there. */
const addToRecents = (records: FileRecord[]): void => {
  if (records.length === 0) return;
  const lastOpenedAt = new Date().toISOString();
  fileRecords.put(
    records.map((record) => ({
      ...record,
      folderId: folderIdOf(record),
      lastOpenedAt,
    })),
  );
  setSifted(false);
  if (currentSettings().libraryOrder === 'opened') showFromTop();
};

/** The one way in for picked and handed-over files. A single good file opens at once. */
export const openLocations = async (
  locations: FileLocation[],
): Promise<void> => {
  if (locations.length === 0) return;
  const { records, refused } = await runJob(
    LIBRARY,
    (job) => registerFiles(locations, job),
    { alongside: true },
  );
  addToRecents(records);
  setProblems(explainRefusals(refused).map((phrase) => ({ phrase })));
  if (records[0] && locations.length === 1) showRow(records[0].id);
  else if (records.length > 0)
    showNotice({ key: 'library.added', values: { count: records.length } });
};

export const openFromPicker = (): Promise<void> =>
  attempt(LIBRARY, async () => openLocations(await pickFrames()));

/** The row keeps its place, so that Back finds the same list. */
export const openRecent = async (
  id: string,
  order?: LibraryOrder,
): Promise<void> => {
  const fault = await checkAccess(id);
  if (fault) {
    setProblems([
      {
        phrase: explainFault(fault),
        relinkId: needsRelink(fault) ? id : undefined,
      },
    ]);
    return;
  }
  clearProblems();
  const listedAt = fileRecords.find(id)?.lastOpenedAt;
  if (listedAt)
    useLibrary.setState(({ heldTimes }) => ({
      heldTimes: { [id]: listedAt, ...heldTimes },
    }));
  fileRecords.patch(id, { lastOpenedAt: new Date().toISOString() });
  showRow(id, order);
};

/** Opens the light that was taken last, where the Viewer goes on to each new one. */
export const openLatest = (lights: FileRecord[]): Promise<void> =>
  openRecent(inOrder(lights, null, 'captured').at(-1)!.id, 'captured');

export const relinkRecent = (id: string): Promise<void> =>
  attempt(LIBRARY, async () => {
    if (await relinkFile(id)) await openRecent(id);
  });

export const relinkRecentsInFolder = (): Promise<void> =>
  attempt(LIBRARY, async () => {
    await relinkFolder();
    const relinkId = useLibrary.getState().problems[0]?.relinkId ?? null;
    if (fileRecords.find(relinkId)?.accessState === 'ok') clearProblems();
  });
