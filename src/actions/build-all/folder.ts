import { router } from 'expo-router';

import {
  explainRefusal,
  frameFileOf,
  registerFiles,
} from '@/actions/files/files';
import { forgetFiles } from '@/actions/files/housekeeping';
import { pickFolderOfFrames } from '@/actions/files/sources';
import { attempt, clearFailure, runJob } from '@/actions/jobs';
import { checkMasters, relinkLost } from '@/actions/masters/masters';
import { MASTER_TYPES } from '@/fits/frame-info';
import type { Job } from '@/imaging/job';
import { partOfJob } from '@/imaging/job';
import { planMasters } from '@/imaging/masters/plan';
import type { NightRecord, PlanFile } from '@/stores/build-all.store';
import { NIGHT, nightRecords, usePlan } from '@/stores/build-all.store';
import { fileRecords, infoOf } from '@/stores/files.store';
import { jobOf } from '@/stores/jobs.store';
import { askChoice } from '@/stores/question.store';

import { asPlanMaster, countToBuild, lostFrames, mastersInReach } from './sets';

type NightFrame = NightRecord['frames'][number];

const HEADERS_SHARE_OF_TIME = 0.3;

const nightFrames = (): NightFrame[] => nightRecords.find(NIGHT)?.frames ?? [];

export const changeFrames = (changes: Map<string, Partial<NightFrame>>): void =>
  nightRecords.patch(NIGHT, {
    frames: nightFrames().map((frame) => ({
      ...frame,
      ...changes.get(frame.fileRefId),
    })),
  });

const makePlan = async (job: Job): Promise<void> => {
  const files = nightFrames().flatMap(({ fileRefId, type }): PlanFile[] => {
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

/** Reads the night's frames again. The user's choices stay. */
export const checkNight = (): Promise<void> =>
  attempt(NIGHT, async () => {
    if (jobOf(NIGHT)) return;
    usePlan.setState({ plan: null });
    await runJob(NIGHT, makePlan, { alongside: true });
  });

const replaceNight = async (night: NightRecord | null): Promise<void> => {
  const held = nightFrames().map(({ fileRefId }) => fileRefId);
  if (night) nightRecords.put(night);
  else nightRecords.remove(NIGHT);
  await forgetFiles(held);
};

/** Asks for a night's folder, and plans it in place of any other. Throws if it holds no FITS file. */
export const chooseNight = async (): Promise<void> => {
  const found = await pickFolderOfFrames();
  if (!found || jobOf(NIGHT)) return;
  const name = found[0]!.folder.split('/')[0]!;
  const read = async (job: Job): Promise<void> => {
    const { records, refused } = await registerFiles(
      found,
      partOfJob(job, 0, HEADERS_SHARE_OF_TIME),
    );
    usePlan.setState({ refusals: refused.map(explainRefusal) });
    const frames = records.map(({ id }) => ({ fileRefId: id }));
    await replaceNight({ id: NIGHT, name, frames, sets: {}, toBuild: 0 });
    await makePlan(partOfJob(job, HEADERS_SHARE_OF_TIME, 1));
  };
  usePlan.setState(usePlan.getInitialState());
  void attempt(NIGHT, () => runJob(NIGHT, read, { alongside: true }));
  router.navigate('/build-all');
};

/** Takes up the night in hand. */
export const showNight = (): void => {
  if (!usePlan.getState().plan) void checkNight();
  router.navigate('/build-all');
};

/** Forgets the plan. Its masters stay. */
export const dropNight = async (): Promise<void> => {
  if (jobOf(NIGHT)) return;
  usePlan.setState(usePlan.getInitialState());
  clearFailure(NIGHT);
  await replaceNight(null);
};

export const dropFinishedNight = async (): Promise<void> => {
  if (nightRecords.find(NIGHT)?.toBuild === 0) await dropNight();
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
  await checkNight();
};

export const relinkNight = (fileId?: string): Promise<void> =>
  attempt(NIGHT, async () => {
    const lost = lostFrames().length;
    await relinkLost(fileId);
    if (lostFrames().length === lost) return;
    usePlan.setState({ failures: {} });
    await checkNight();
  });
