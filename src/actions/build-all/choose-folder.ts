import { router } from 'expo-router';

import { registerFiles } from '@/actions/files/files';
import { explainRefusals } from '@/actions/files/refusals';
import { pickFolderOfFrames } from '@/actions/files/sources';
import { attempt, runJob } from '@/actions/jobs';
import { stackFolder } from '@/actions/library/stack-folder';
import type { Job } from '@/imaging/job';
import { partOfJob } from '@/imaging/job';
import { isUnsettled } from '@/imaging/masters/mistyped';
import type { BuildAllRecord } from '@/stores/build-all.store';
import { BUILD_ALL, buildAllRecords, usePlan } from '@/stores/build-all.store';
import { fileRecords } from '@/stores/files.store';
import type { FolderRecord } from '@/stores/folders.store';
import { rowsOfFolder } from '@/stores/folders.store';
import { isCalibration, isLight } from '@/stores/frame-kinds';
import { jobOf } from '@/stores/jobs.store';
import { LIBRARY } from '@/stores/library.store';
import { inOrder } from '@/stores/library-order';
import { askToConfirm } from '@/stores/question.store';

import { makePlan, replaceRecord, showBuildAll } from './folder';
import { asPlanFile, settleTypes } from './types';

// There is one plan. Another folder takes its place; the same one keeps the user's choices.

const HEADERS_SHARE_OF_TIME = 0.3;

const mayReplacePlan = async (next: string): Promise<boolean> => {
  const { name = '', toBuild = 0 } = buildAllRecords.find(BUILD_ALL) ?? {};
  return (
    toBuild === 0 ||
    askToConfirm(
      { key: 'masters.night.unfinished', values: { name, count: toBuild } },
      { key: 'masters.night.replacePlan.message', values: { name: next } },
      { key: 'masters.night.replacePlan.accept' },
    )
  );
};

const startRecord = (
  folder: Pick<BuildAllRecord, 'name' | 'folderId'>,
  fileIds: string[],
  before: BuildAllRecord | undefined,
): Promise<void> => {
  const chosen = new Map(before?.frames.map((one) => [one.fileRefId, one]));
  return replaceRecord({
    id: BUILD_ALL,
    ...folder,
    frames: fileIds.map((fileRefId) => chosen.get(fileRefId) ?? { fileRefId }),
    sets: before?.sets ?? {},
    toBuild: before?.toBuild ?? 0,
  });
};

/** The stored plan, if it is unfinished and all its frames are among these files. */
const planWithin = (files: { uri: string }[]): BuildAllRecord | undefined => {
  const stored = buildAllRecords.find(BUILD_ALL);
  const uris = new Set<string | undefined>(files.map(({ uri }) => uri));
  const isWithin = stored?.frames.every(({ fileRefId }) =>
    uris.has(fileRecords.find(fileRefId)?.uri),
  );
  return isWithin && stored?.toBuild ? stored : undefined;
};

/** Asks for a folder, and plans it. Throws if it holds no FITS file. */
export const chooseFolder = async (): Promise<void> => {
  const found = await pickFolderOfFrames();
  if (!found) return;
  const name = found[0]!.folder.split('/')[0]!;
  const before = planWithin(found);
  if (!(before || (await mayReplacePlan(name))) || jobOf(BUILD_ALL)) return;
  const read = async (job: Job): Promise<void> => {
    const { records, refused } = await registerFiles(
      found,
      partOfJob(job, 0, HEADERS_SHARE_OF_TIME),
    );
    usePlan.setState({ refusals: explainRefusals(refused) });
    const ids = records.map(({ id }) => id);
    await startRecord({ name, folderId: null }, ids, before);
    await makePlan(partOfJob(job, HEADERS_SHARE_OF_TIME, 1));
  };
  usePlan.setState(usePlan.getInitialState());
  void attempt(BUILD_ALL, () => runJob(BUILD_ALL, read, { alongside: true }));
  router.navigate('/build-all');
};

/** A plan that is running goes on, and is shown. */
const planLibraryFolder = async ({ id, name }: FolderRecord): Promise<void> => {
  const stored = buildAllRecords.find(BUILD_ALL);
  const rows = inOrder(rowsOfFolder(id), id, 'name');
  const before = stored?.folderId === id ? stored : planWithin(rows);
  const ids = rows
    .filter((file) => !isLight(file) || file.retyped?.byHand)
    .map((file) => file.id);
  const held = new Set(before?.frames.map(({ fileRefId }) => fileRefId));
  const isPlanned =
    before?.folderId === id &&
    ids.length === held.size &&
    ids.every((fileId) => held.has(fileId));
  if (!isPlanned && !jobOf(BUILD_ALL)) {
    if (!before && !(await mayReplacePlan(name))) return;
    usePlan.setState(usePlan.getInitialState());
    void startRecord({ name, folderId: id }, ids, before);
  }
  showBuildAll();
};

/** From a folder of the Library to its masters or, if it has no calibration frames, to its stack. */
export const leadOnFrom = (folder: FolderRecord): Promise<void> =>
  attempt(LIBRARY, async () => {
    const files = inOrder(rowsOfFolder(folder.id), folder.id, 'name').map(
      asPlanFile,
    );
    if (files.some(isUnsettled)) {
      if (jobOf(LIBRARY)) return;
      await runJob(LIBRARY, (job) => settleTypes(files, job), {
        alongside: true,
      });
    }
    await (rowsOfFolder(folder.id).some(isCalibration)
      ? planLibraryFolder(folder)
      : stackFolder(folder));
  });
