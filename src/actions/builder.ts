import { router } from 'expo-router';

import { explainFault, isFault } from '@/fits/fault';
import type { MasterType } from '@/fits/frame-info';
import type { Job } from '@/imaging/job';
import { buildMaster } from '@/imaging/masters/build-master';
import { groupIntoSets } from '@/imaging/masters/frame-sets';
import { defaultMasterName } from '@/imaging/masters/master-header';
import { checkFrameCount, profileFiles } from '@/imaging/masters/profile';
import { FEWEST_FRAMES } from '@/imaging/masters/verdict';
import type { BuilderFrame, Draft } from '@/stores/builder.store';
import {
  canBuild,
  EMPTY_DRAFT,
  tickedProfiles,
  useBuilder,
} from '@/stores/builder.store';
import type { FileRecord } from '@/stores/files.store';
import type { MasterRecord } from '@/stores/masters.store';
import { showNotice } from '@/stores/notice.store';
import { currentSettings } from '@/stores/settings.store';

import { reviewDraft } from './builder-review';
import { frameFileOf } from './files';
import type { FrameSource } from './frame-sources';
import { chooseFrames } from './frame-sources';
import { forgetFiles } from './housekeeping';
import { runJob } from './jobs';
import { chooseMasterFile } from './master-files';
import { addMaster, unusedMasterName } from './masters';
import { saveOutput, writeOutput } from './outputs';

const { getState, setState } = useBuilder;

const reporting = async (work: () => Promise<void>): Promise<void> => {
  setState({ failure: null });
  await work().catch((error: unknown) => {
    if (!isFault(error, 'cancelled'))
      setState({ failure: explainFault(error) });
  });
};

const withProgress = <T>(work: (job: Job) => Promise<T>): Promise<T> => {
  const controller = new AbortController();
  const cancel = (): void => controller.abort();
  return runJob(work, {
    signal: controller.signal,
    onStatus: (status) => setState({ running: { status, cancel } }),
  }).finally(() => setState({ running: null }));
};

const changeDraft = (change: Partial<Draft>): Promise<void> => {
  setState(change);
  return reviewDraft();
};

const filesOf = (frames: BuilderFrame[]): FileRecord[] =>
  frames.flatMap(({ file }) => file ?? []);

export const clearDraft = async (
  type: MasterType | null = null,
): Promise<void> => {
  const ids = filesOf(getState().frames).map(({ id }) => id);
  await changeDraft({ ...EMPTY_DRAFT, type, typeByUser: type !== null });
  await forgetFiles(ids);
};

/** An unfinished draft carries on, unless a master of another type is asked for. */
export const enterBuilder = async (type: MasterType | null): Promise<void> => {
  const draft = getState();
  if (draft.running) return;
  if (draft.frames.length === 0 || (type && type !== draft.type))
    await clearDraft(type);
  else await reviewDraft();
};

export const chooseType = (type: MasterType): Promise<void> =>
  changeDraft({
    type,
    typeByUser: true,
    frames: getState().frames.map(({ tickedByUser, ...frame }) => frame),
  });

export const chooseBias = (biasId: string | null): Promise<void> =>
  changeDraft({ biasId, biasByUser: true });

export const chooseBiasFile = (): Promise<void> =>
  reporting(async () => {
    const id = await chooseMasterFile('bias', 'dark');
    if (id) await chooseBias(id);
  });

export const tickFrame = (key: string, tickedByUser: boolean): void =>
  setState(({ frames }) => ({
    frames: frames.map((frame) =>
      frame.key === key ? { ...frame, tickedByUser } : frame,
    ),
  }));

// A stray frame or two is for the verdicts to deal with.
const takeOneSet = async (
  files: FileRecord[],
): Promise<FileRecord[] | null> => {
  const sets = groupIntoSets(files);
  if (sets.filter((set) => set.length >= FEWEST_FRAMES).length < 2)
    return files;
  const taken = await new Promise<FileRecord[] | null>((answer) =>
    setState({ offer: { sets, answer } }),
  );
  // The set that is taken says more than a type chosen before it was seen.
  const stated = taken?.[0]?.info.imageType;
  const retyped =
    stated && stated !== 'light' && sets.some((set) => set === taken);
  setState({
    offer: null,
    ...(retyped && getState().frames.length === 0 && { typeByUser: false }),
  });
  return taken;
};

/** Profiles `files`, each in place of its earlier row if it has one. */
const checkFiles = async (
  files: FileRecord[],
  unreadable: BuilderFrame[] = [],
): Promise<void> => {
  const rows = new Map(getState().frames.map((frame) => [frame.key, frame]));
  checkFrameCount(new Set([...rows.keys(), ...files.map(({ id }) => id)]).size);
  const candidates = await withProgress((job) =>
    profileFiles(files.map(frameFileOf), job),
  );
  files.forEach((file, index) =>
    rows.set(file.id, {
      ...rows.get(file.id),
      key: file.id,
      name: file.displayName,
      file,
      candidate: candidates[index]!,
      verdict: null,
    }),
  );
  unreadable.forEach((frame) => rows.set(frame.key, frame));
  await changeDraft({ frames: [...rows.values()] });
};

export const addFrames = (source: FrameSource): Promise<void> =>
  reporting(async () => {
    const intake = await chooseFrames(source, getState().type);
    const files = intake && (await takeOneSet(intake.records));
    if (!files || getState().running) return;
    await checkFiles(
      files,
      intake.refused.map(({ name, cause }) => ({
        key: name,
        name,
        file: null,
        candidate: { cause },
        verdict: null,
      })),
    );
  });

export const buildDraft = async (): Promise<void> => {
  const draft = getState();
  const { type, method, review } = draft;
  if (!type || !canBuild(draft)) return;
  const recipe = {
    type,
    method,
    frames: tickedProfiles(draft.frames),
    kappa: draft.kappa ?? currentSettings().defaultKappa,
    subtraction: review?.subtraction ?? null,
  };
  await reporting(async () => {
    const name = unusedMasterName(defaultMasterName(type, recipe.frames));
    const { record, result } = await withProgress((job) =>
      writeOutput(name, 'temporary', job, (sink) =>
        buildMaster(recipe, sink, job),
      ),
    );
    const builtId = addMaster(record, type, { name, ...result });
    setState({ builtId });
    if (getState().onScreen) router.push(`/master/${builtId}?built=1`);
    else showNotice({ key: 'masters.builder.built' });
  });
  // A frame that has gone then shows as such, and the rest can be built.
  if (getState().failure)
    await checkFiles(filesOf(draft.frames)).catch(() => {});
};

/** Saving the master just built ends the draft, and leads back past the builder. */
export const saveMaster = async (
  { id, name, fileRefId }: MasterRecord,
  overBuilder: boolean,
): Promise<void> => {
  if (!(await saveOutput(fileRefId, name))) return;
  const { builtId, running } = getState();
  if (builtId !== id || running) return;
  if (overBuilder) router.dismiss(2);
  await clearDraft();
};
