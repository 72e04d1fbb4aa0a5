import { router } from 'expo-router';

import { checkAccess, frameFileOf } from '@/actions/files/files';
import { writeOutput } from '@/actions/files/outputs';
import { relinkFile, relinkFolder } from '@/actions/files/relink';
import { Fault } from '@/fits/fault';
import type { ByteSink } from '@/fits/file';
import { inspectFrame } from '@/fits/frame';
import type { MasterType } from '@/fits/frame-info';
import type { Job, JobOptions } from '@/imaging/job';
import { createJob } from '@/imaging/job';
import type { MasterRecipe } from '@/imaging/masters/building/build-master';
import { buildMaster } from '@/imaging/masters/building/build-master';
import type { MasterFigures } from '@/imaging/masters/building/figures';
import { measureMaster } from '@/imaging/masters/building/figures';
import type { Making } from '@/imaging/masters/building/master-header';
import {
  defaultMasterName,
  readMaking,
} from '@/imaging/masters/building/master-header';
import { unusedName } from '@/imaging/masters/building/master-name';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import type { MasterRecord } from '@/stores/masters.store';
import { masterRecords } from '@/stores/masters.store';
import { askName } from '@/stores/question.store';
import { newId } from '@/stores/record-store';

const withoutExtension = (name: string): string =>
  name.replace(/(?!^)\.(fits?|fts)$/i, '');

export const addMaster = (
  file: FileRecord,
  type: MasterType,
  facts: Partial<Pick<MasterRecord, 'name' | 'frameNoise'>> = {},
): string => {
  const id = newId();
  masterRecords.put({
    id,
    name: withoutExtension(file.displayName),
    type,
    fileRefId: file.id,
    sourceCount: file.info.combinedCount,
    holdsBias: false,
    foundBiasFree: false,
    createdAt: new Date().toISOString(),
    ...facts,
  });
  return id;
};

/** Lists as a master, unsaved, what `build` writes. `name` is numbered if another master has it. */
export const writeMaster = async <T extends { frameNoise: number }>(
  type: MasterType,
  wantedName: string,
  job: Job,
  build: (sink: ByteSink) => Promise<T>,
): Promise<T & { id: string }> => {
  const name = unusedName(
    wantedName,
    masterRecords.all().map((master) => master.name),
  );
  const { record, result } = await writeOutput(name, 'temporary', job, build);
  const { frameNoise } = result;
  return { ...result, id: addMaster(record, type, { name, frameNoise }) };
};

export const noteFramesOf = (id: string, frames: FileRecord[]): void =>
  masterRecords.patch(id, {
    madeOf: frames.flatMap(({ fingerprint }) => fingerprint ?? []),
  });

/** Resolves to the new master's id. */
export const makeMaster = async (
  recipe: MasterRecipe,
  job: Job,
): Promise<string> => {
  const name = defaultMasterName(recipe.type, recipe.frames);
  const { id } = await writeMaster(recipe.type, name, job, (sink) =>
    buildMaster(recipe, sink, job),
  );
  return id;
};

export const checkMasters = async (): Promise<void> => {
  for (const { fileRefId } of masterRecords.all()) await checkAccess(fileRefId);
};

export const measureMasterFile = async (
  fileId: string,
  type: MasterType,
  signal: JobOptions['signal'],
): Promise<{ figures: MasterFigures; making: Making }> => {
  const file = fileRecords.find(fileId);
  if (!file) throw new Fault('moved');
  const frame = await inspectFrame(frameFileOf(file));
  return {
    figures: await measureMaster(frame, type, createJob({ signal })),
    making: readMaking(frame),
  };
};

export const relinkMaster = async ({
  id,
  fileRefId,
}: MasterRecord): Promise<boolean> => {
  if (!(await relinkFile(fileRefId))) return false;
  const sourceCount = fileRecords.find(fileRefId)?.info.combinedCount ?? null;
  masterRecords.patch(id, { sourceCount });
  return true;
};

/** Asks for a lost file again or, with none named, for the folder that such files are in. */
export const relinkLost = async (fileId?: string): Promise<void> => {
  if (!fileId) await relinkFolder();
  // A browser grants access again on a tap, and a card may be back in its reader.
  else if (await checkAccess(fileId)) await relinkFile(fileId);
};

export const showMaster = (id: string): void =>
  router.navigate(`/master/${id}`);

export const renameMaster = async ({
  id,
  name,
}: MasterRecord): Promise<void> => {
  const typed = await askName(name);
  if (typed) masterRecords.patch(id, { name: typed });
};
