import { router } from 'expo-router';

import type { MasterType } from '@/fits/frame-info';
import { groupIntoSets } from '@/imaging/masters/frame-sets';
import { checkFrameCount, profileFiles } from '@/imaging/masters/profile';
import { FEWEST_FRAMES } from '@/imaging/masters/verdict';
import type { BuilderFrame, Draft } from '@/stores/builder.store';
import {
  BUILDER,
  canBuild,
  EMPTY_DRAFT,
  tickedProfiles,
  useBuilder,
} from '@/stores/builder.store';
import type { FileRecord } from '@/stores/files.store';
import { isWatched, jobOf, useJobs } from '@/stores/jobs.store';
import type { MasterRecord } from '@/stores/masters.store';
import { showNotice } from '@/stores/notice.store';
import { currentSettings } from '@/stores/settings.store';

import { reviewDraft } from './builder-review';
import { frameFileOf } from './files';
import type { FrameSource } from './frame-sources';
import { chooseFrames } from './frame-sources';
import { forgetFiles } from './housekeeping';
import { attempt, clearFailure, runJob } from './jobs';
import { chooseMasterFile } from './master-files';
import { makeMaster } from './masters';
import { saveOutput } from './outputs';

const { getState, setState } = useBuilder;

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
  clearFailure(BUILDER);
  await changeDraft({ ...EMPTY_DRAFT, type, typeByUser: type !== null });
  await forgetFiles(ids);
};

/** An unfinished draft carries on, unless a master of another type is asked for. */
export const enterBuilder = async (type: MasterType | null): Promise<void> => {
  const draft = getState();
  if (jobOf(BUILDER)) return;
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
  attempt(BUILDER, async () => {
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
  const candidates = await runJob(BUILDER, (job) =>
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
  attempt(BUILDER, async () => {
    const intake = await chooseFrames(source, getState().type);
    const files = intake && (await takeOneSet(intake.records));
    if (!files || jobOf(BUILDER)) return;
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
  if (!type || !canBuild(draft) || jobOf(BUILDER)) return;
  const recipe = {
    type,
    method,
    frames: tickedProfiles(draft.frames),
    kappa: draft.kappa ?? currentSettings().defaultKappa,
    subtraction: review?.subtraction ?? null,
  };
  await attempt(BUILDER, async () => {
    const builtId = await runJob(BUILDER, (job) => makeMaster(recipe, job));
    setState({ builtId });
    if (isWatched(BUILDER)) router.push(`/master/${builtId}?built=1`);
    else showNotice({ key: 'masters.builder.built' });
  });
  // A frame that has gone then shows as such, and the rest can be built.
  if (useJobs.getState().failures[BUILDER])
    await checkFiles(filesOf(draft.frames)).catch(() => {});
};

/** Saving the master just built ends the draft, and leads back past the builder. */
export const saveMaster = async (
  { id, name, fileRefId }: MasterRecord,
  overBuilder: boolean,
): Promise<void> => {
  if (!(await saveOutput(fileRefId, name))) return;
  if (getState().builtId !== id || jobOf(BUILDER)) return;
  if (overBuilder) router.dismiss(2);
  await clearDraft();
};
