import { router } from 'expo-router';

import { isAnyOutdated } from '@/actions/files/checks';
import { forgetFiles } from '@/actions/files/housekeeping';
import { attempt, clearFailure, runJob } from '@/actions/jobs';
import { checkMasters, relinkLost } from '@/actions/masters/masters';
import type { FrameType } from '@/fits/frame-info';
import { FRAME_TYPES } from '@/fits/frame-info';
import type { Job } from '@/imaging/job';
import { partOfJob } from '@/imaging/job';
import { isProfile } from '@/imaging/masters/checking/profile';
import { planMasters } from '@/imaging/masters/plan';
import type { BuildAllRecord, PlanFile } from '@/stores/build-all.store';
import { BUILD_ALL, buildAllRecords, usePlan } from '@/stores/build-all.store';
import { fileRecords } from '@/stores/files.store';
import { jobOf } from '@/stores/jobs.store';
import { askChoice } from '@/stores/question.store';

import { countToBuild, lostFrames } from './sets';
import { asPlanFile, settleTypes, typeByHand } from './types';

type FolderFrame = BuildAllRecord['frames'][number];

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

const planFiles = (): PlanFile[] =>
  folderFrames()
    .flatMap(({ fileRefId }) => fileRecords.find(fileRefId) ?? [])
    .map(asPlanFile);

const takeOverStoredTypes = (): void => {
  const typed = folderFrames().filter(({ type }) => type);
  if (typed.length === 0) return;
  for (const { fileRefId, type } of typed)
    fileRecords.patch(fileRefId, { retyped: { type: type!, byHand: true } });
  changeFrames(
    new Map(typed.map(({ fileRefId }) => [fileRefId, { type: undefined }])),
  );
};

export const makePlan = async (job: Job): Promise<void> => {
  takeOverStoredTypes();
  await settleTypes(planFiles(), partOfJob(job, 0, 0));
  await checkMasters();
  usePlan.setState({ plan: await planMasters(planFiles(), job) });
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

export const replaceRecord = async (
  buildAll: BuildAllRecord | null,
): Promise<void> => {
  const held = folderFrames().map(({ fileRefId }) => fileRefId);
  if (buildAll) buildAllRecords.put(buildAll);
  else buildAllRecords.remove(BUILD_ALL);
  await forgetFiles(held);
};

/** Opens the stored plan, and checks its frames if this launch has not. */
export const showBuildAll = (): void => {
  if (!usePlan.getState().plan) void checkFolder();
  router.navigate('/build-all');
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

/** Ticks and choices were made for the old type, and go with it. */
export const changeType = (
  files: PlanFile[],
  type: FrameType,
): Promise<void> => {
  const ids = new Set(files.map(({ record }) => record.id));
  const { sets = {} } = buildAllRecords.find(BUILD_ALL) ?? {};
  typeByHand(files, type);
  changeFrames(new Map([...ids].map((id) => [id, { ticked: undefined }])));
  buildAllRecords.patch(BUILD_ALL, {
    sets: Object.fromEntries(
      Object.entries(sets).filter(([key]) => !ids.has(key)),
    ),
  });
  return checkFolder();
};

export const askTypeOf = async (files: PlanFile[]): Promise<void> => {
  const type = await askChoice({
    title: { key: 'masters.night.askType' },
    message: {
      key: 'masters.night.askTypeOf',
      values: { count: files.length, name: files[0]!.record.displayName },
    },
    choices: FRAME_TYPES.map((value) => ({
      value,
      label: { key: `common.type.${value}` },
    })),
  });
  if (type) await changeType(files, type);
};

export const relinkPlan = (fileId?: string): Promise<void> =>
  attempt(BUILD_ALL, async () => {
    const lost = lostFrames().length;
    await relinkLost(fileId);
    if (lostFrames().length === lost) return;
    usePlan.setState({ failures: {} });
    await checkFolder();
  });
