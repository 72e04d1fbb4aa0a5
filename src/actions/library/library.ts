import { checkAccess, needsRelink, registerFiles } from '@/actions/files/files';
import { writeOutput } from '@/actions/files/outputs';
import { explainRefusals } from '@/actions/files/refusals';
import { relinkFile, relinkFolder } from '@/actions/files/relink';
import { pickFolderOfFrames, pickFrames } from '@/actions/files/sources';
import { attempt, clearFailure, runJob } from '@/actions/jobs';
import { changeSettings } from '@/actions/settings';
import { showInViewer } from '@/actions/viewer/frame-list';
import { explainFault } from '@/fits/fault';
import type { Phrase } from '@/i18n/phrase';
import type { Job } from '@/imaging/job';
import { reportFrames } from '@/imaging/job';
import { planSampleNight } from '@/imaging/simulation/sample-night';
import type { FileLocation } from '@/services/file-access';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import type { LibraryProblem } from '@/stores/library.store';
import { LIBRARY, recentsOf, useLibrary } from '@/stores/library.store';
import { showNotice } from '@/stores/notice.store';
import { askToConfirm } from '@/stores/question.store';
import type { LibraryOrder } from '@/stores/settings.store';
import { currentSettings } from '@/stores/settings.store';

const setProblems = (problems: LibraryProblem[]): void => {
  clearFailure(LIBRARY);
  useLibrary.setState({ problems });
};

export const clearProblems = (): void => setProblems([]);

/** Lets the rows that were opened move to where their order puts them. */
export const releaseRows = (): void => {
  const { heldTimes, revision } = useLibrary.getState();
  if (Object.keys(heldTimes).length > 0)
    useLibrary.setState({ heldTimes: {}, revision: revision + 1 });
};

const showFromTop = (): void => {
  releaseRows();
  useLibrary.setState(({ sortings }) => ({ sortings: sortings + 1 }));
};

export const orderRecents = (libraryOrder: LibraryOrder): void => {
  changeSettings({ libraryOrder });
  showFromTop();
};

const addToRecents = (records: FileRecord[]): void => {
  if (records.length === 0) return;
  const lastOpenedAt = new Date().toISOString();
  fileRecords.put(records.map((record) => ({ ...record, lastOpenedAt })));
  if (currentSettings().libraryOrder === 'opened') showFromTop();
};

/** Opens a file that has just been added, among the Library's others. */
const showAdded = (id: string): void =>
  showInViewer(
    id,
    recentsOf(currentSettings().libraryOrder).map((file) => file.id),
  );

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
  if (records[0] && locations.length === 1) showAdded(records[0].id);
  else if (records.length > 0)
    showNotice({ key: 'library.added', values: { count: records.length } });
};

export const openFromPicker = (): Promise<void> =>
  attempt(LIBRARY, async () => openLocations(await pickFrames()));

export const openFolder = (): Promise<void> =>
  attempt(LIBRARY, async () =>
    openLocations((await pickFolderOfFrames()) ?? []),
  );

/** `ids` are the rows as they are shown. The row keeps its place, so that Back finds the same list. */
export const openRecent = async (id: string, ids: string[]): Promise<void> => {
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
  showInViewer(id, ids);
};

export const relinkRecent = (id: string, ids: string[]): Promise<void> =>
  attempt(LIBRARY, async () => {
    if (await relinkFile(id)) await openRecent(id, ids);
  });

export const relinkRecentsInFolder = (): Promise<void> =>
  attempt(LIBRARY, async () => {
    await relinkFolder();
    const relinkId = useLibrary.getState().problems[0]?.relinkId ?? null;
    if (fileRecords.find(relinkId)?.accessState === 'ok') clearProblems();
  });

/** The records stay until the next launch, and after that while a master or project uses them. */
const unlist = (files: FileRecord[], notice: Phrase): void => {
  clearProblems();
  fileRecords.put(files.map((file) => ({ ...file, lastOpenedAt: null })));
  // A full store drops them at once.
  showNotice(notice, () =>
    fileRecords.put(
      files.map((file) => ({
        ...(fileRecords.find(file.id) ?? file),
        lastOpenedAt: file.lastOpenedAt,
      })),
    ),
  );
};

export const removeFromRecents = (file: FileRecord): void =>
  unlist([file], {
    key: 'library.removed',
    values: { name: file.displayName },
  });

export const removeAllRecents = async (): Promise<void> => {
  const listed = (): FileRecord[] =>
    fileRecords.all().filter(({ lastOpenedAt }) => lastOpenedAt);
  const values = { count: listed().length };
  const agreed = await askToConfirm(
    { key: 'library.removeAll.title', values },
    { key: 'library.removeAll.message' },
    { key: 'common.remove' },
  );
  if (agreed) unlist(listed(), { key: 'library.removeAll.done', values });
};

const writeSampleNight = async (job: Job): Promise<FileRecord[]> => {
  const night = planSampleNight();
  const records: FileRecord[] = [];
  for (const { name, encode } of night) {
    const { record } = await writeOutput(name, 'kept', job, (sink) =>
      sink.write(0, encode()),
    );
    await job.checkpoint();
    const [done, total] = [records.push(record), night.length];
    reportFrames(job, 'reading', done, total);
  }
  return records;
};

export const makeSampleFrames = (): Promise<void> =>
  attempt(LIBRARY, async () => {
    const records = await runJob(LIBRARY, writeSampleNight, {
      alongside: true,
    });
    addToRecents(records);
    showAdded(records[0]!.id);
  });
