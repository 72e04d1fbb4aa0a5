import { router } from 'expo-router';

import { isAnyOutdated } from '@/actions/files/checks';
import { frameFileOf, registerFiles } from '@/actions/files/files';
import { forgetFiles } from '@/actions/files/housekeeping';
import { explainRefusals } from '@/actions/files/refusals';
import { pickFolderOfFrames } from '@/actions/files/sources';
import { attempt, clearFailure, runJob } from '@/actions/jobs';
import { checkMasters, relinkLost } from '@/actions/masters/masters';
import { MASTER_TYPES } from '@/fits/frame-info';
import type { Job } from '@/imaging/job';
import { partOfJob } from '@/imaging/job';
import { isProfile } from '@/imaging/masters/checking/profile';
import { planMasters } from '@/imaging/masters/plan';
import type { BuildAllRecord, PlanFile } from '@/stores/build-all.store';
import { BUILD_ALL, buildAllRecords, usePlan } from '@/stores/build-all.store';
import { fileRecords, infoOf } from '@/stores/files.store';
import type { FolderRecord } from '@/stores/folders.store';
import { rowsOfFolder } from '@/stores/folders.store';
import { isLight } from '@/stores/frame-kinds';
import { jobOf } from '@/stores/jobs.store';
import { inOrder } from '@/stores/library-order';
import { askChoice } from '@/stores/question.store';

import { asPlanMaster, countToBuild, lostFrames, mastersInReach } from './sets';

type FolderFrame = BuildAllRecord['frames'][number];

const HEADERS_SHARE_OF_TIME = 0.3;

const folderFrames = (): FolderFrame[] =>
  buildAllRecords.find(BUILD_ALL)?.frames ?? [];

export const changeFrames = (
  changes: Map<string, Partial<FolderFrame>>,
): void =>
  buildAllRecords.patch(BUILD_ALL, {
    frames: folderFrames().map((frame) => ({
      ...frame,
      ...changes.get(frame.fileRefId),
    })),
  });

const makePlan = async (job: Job): Promise<void> => {
  const files = folderFrames().flatMap(({ fileRefId, type }): PlanFile[] => {
    const record = fileRecords.find(fileRefId);
    if (!record) return [];
    const info = { ...infoOf(record), ...(type && { imageType: type }) };
    return [{ record, info, folder: record.folder, file: frameFileOf(record) }];
  });
  await checkMasters();
  const plan = await planMasters(
    files,
    mastersInReach().map(asPlanMaster),
    job,
  );
  usePlan.setState({ plan });
  countToBuild();
};

/** Reads the folder's frames again. The user's choices stay. */
export const checkFolder = (): Promise<void> =>
  attempt(BUILD_ALL, async () => {
    if (jobOf(BUILD_ALL)) return;
    usePlan.setState({ plan: null });
    await runJob(BUILD_ALL, makePlan, { alongside: true });
  });

/** Plans again if a frame has been mended, cut or lost since the plan was made. */
export const refreshPlan = async (signal?: AbortSignal): Promise<void> => {
  const { plan } = usePlan.getState();
  const sampled = (plan?.sets ?? []).flatMap(({ files, checked }) =>
    files.map(({ record: { id } }, n) => ({
      id,
      wasRead: isProfile(checked[n]!),
    })),
  );
  const isOutdated = await isAnyOutdated(sampled, signal);
  if (isOutdated && usePlan.getState().plan === plan) await checkFolder();
};

const replaceRecord = async (
  buildAll: BuildAllRecord | null,
): Promise<void> => {
  const held = folderFrames().map(({ fileRefId }) => fileRefId);
  if (buildAll) buildAllRecords.put(buildAll);
  else buildAllRecords.remove(BUILD_ALL);
  await forgetFiles(held);
};

/** Asks for a folder, and plans it in place of any other. Throws if it holds no FITS file. */
export const chooseFolder = async (): Promise<void> => {
  const found = await pickFolderOfFrames();
  if (!found || jobOf(BUILD_ALL)) return;
  const name = found[0]!.folder.split('/')[0]!;
  const read = async (job: Job): Promise<void> => {
    const { records, refused } = await registerFiles(
      found,
      partOfJob(job, 0, HEADERS_SHARE_OF_TIME),
    );
    usePlan.setState({ refusals: explainRefusals(refused) });
    const frames = records.map(({ id }) => ({ fileRefId: id }));
    await replaceRecord({
      id: BUILD_ALL,
      name,
      folderId: null,
      frames,
      sets: {},
      toBuild: 0,
    });
    await makePlan(partOfJob(job, HEADERS_SHARE_OF_TIME, 1));
  };
  usePlan.setState(usePlan.getInitialState());
  void attempt(BUILD_ALL, () => runJob(BUILD_ALL, read, { alongside: true }));
  router.navigate('/build-all');
};

/** Opens the stored plan, and checks its frames if this launch has not. */
export const showBuildAll = (): void => {
  if (!usePlan.getState().plan) void checkFolder();
  router.navigate('/build-all');
};

/** Plans a folder of the Library in place of any other. A plan of the same folder keeps the user's choices, and a running one goes on. */
export const planLibraryFolder = ({ id, name }: FolderRecord): void => {
  const stored = buildAllRecords.find(BUILD_ALL);
  const before = stored?.folderId === id ? stored : undefined;
  const chosen = new Map(before?.frames.map((one) => [one.fileRefId, one]));
  const frames = inOrder(rowsOfFolder(id), id, 'name')
    .filter((file) => !isLight(file))
    .map(({ id: fileRefId }) => chosen.get(fileRefId) ?? { fileRefId });
  const isPlanned =
    frames.length === chosen.size &&
    frames.every(({ fileRefId }) => chosen.has(fileRefId));
  if (!isPlanned && !jobOf(BUILD_ALL)) {
    usePlan.setState(usePlan.getInitialState());
    const { sets = {}, toBuild = 0 } = before ?? {};
    void replaceRecord({
      id: BUILD_ALL,
      name,
      folderId: id,
      frames,
      sets,
      toBuild,
    });
  }
  showBuildAll();
};

/** Forgets the plan. Its masters stay. */
export const dropPlan = async (): Promise<void> => {
  if (jobOf(BUILD_ALL)) return;
  usePlan.setState(usePlan.getInitialState());
  clearFailure(BUILD_ALL);
  await replaceRecord(null);
};

export const dropFinishedPlan = async (): Promise<void> => {
  if (buildAllRecords.find(BUILD_ALL)?.toBuild === 0) await dropPlan();
};

export const askTypeOf = async (files: PlanFile[]): Promise<void> => {
  const type = await askChoice({
    title: { key: 'masters.night.askType' },
    message: {
      key: 'masters.night.askTypeOf',
      values: { count: files.length, name: files[0]!.record.displayName },
    },
    choices: MASTER_TYPES.map((value) => ({
      value,
      label: { key: `common.type.${value}` },
    })),
  });
  if (!type) return;
  changeFrames(new Map(files.map(({ record }) => [record.id, { type }])));
  await checkFolder();
};

export const relinkPlan = (fileId?: string): Promise<void> =>
  attempt(BUILD_ALL, async () => {
    const lost = lostFrames().length;
    await relinkLost(fileId);
    if (lostFrames().length === lost) return;
    usePlan.setState({ failures: {} });
    await checkFolder();
  });
