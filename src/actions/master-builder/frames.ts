import { isAnyOutdated } from '@/actions/files/checks';
import { frameFileOf } from '@/actions/files/files';
import { forgetFiles } from '@/actions/files/housekeeping';
import { summariseRefusals } from '@/actions/files/refusals';
import type { FrameSource } from '@/actions/files/sources';
import { chooseFrames } from '@/actions/files/sources';
import { attempt, clearFailure, runJob } from '@/actions/jobs';
import { relinkLost } from '@/actions/masters/masters';
import {
  checkFrameCount,
  isProfile,
  profileFiles,
} from '@/imaging/masters/checking/profile';
import { FEWEST_FRAMES } from '@/imaging/masters/limits';
import { groupIntoSets } from '@/imaging/masters/sorting/frame-sets';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import { jobOf } from '@/stores/jobs.store';
import type { BuilderFrame } from '@/stores/master-builder.store';
import {
  BUILDER,
  EMPTY_DRAFT,
  filesOf,
  useBuilder,
} from '@/stores/master-builder.store';

import { changeDraft, followTicks } from './review';

const { getState, setState } = useBuilder;

// A stray frame or two is for the verdicts to deal with.
const takeOneSet = async (
  files: FileRecord[],
): Promise<FileRecord[] | null> => {
  const sets = groupIntoSets(files);
  if (sets.filter((set) => set.length >= FEWEST_FRAMES).length < 2)
    return files;
  const { type } = getState();
  const isWanted = ([first]: FileRecord[]): number =>
    Number(type !== null && first!.info.imageType === type);
  sets.sort((a, b) => isWanted(b) - isWanted(a));
  const taken = await new Promise<FileRecord[] | null>((answer) =>
    setState({ offer: { sets, answer } }),
  );
  // The chosen set's own type overrides one that the user picked before seeing it.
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
    setState({ builtId: null });
    await checkFiles(
      files,
      summariseRefusals(intake.refused).map(({ name, cause }) => ({
        key: name,
        name,
        file: null,
        candidate: { cause },
        verdict: null,
      })),
    );
  });

export const recheckFrames = (): Promise<void> =>
  checkFiles(
    filesOf(getState().frames).map((file) => fileRecords.find(file.id) ?? file),
  );

/** Checks the frames again if one has been mended, cut or lost since they were read. */
export const refreshDraft = async (signal?: AbortSignal): Promise<void> => {
  const { frames } = getState();
  const sampled = frames.flatMap(({ file, candidate }) =>
    file ? { id: file.id, wasRead: isProfile(candidate) } : [],
  );
  if ((await isAnyOutdated(sampled, signal)) && !jobOf(BUILDER))
    await attempt(BUILDER, recheckFrames);
  // A rejection in the Library unticks a frame.
  else await followTicks();
};

export const relinkDraft = (fileId?: string): Promise<void> =>
  attempt(BUILDER, async () => {
    await relinkLost(fileId);
    await recheckFrames();
  });

export const clearDraft = async (
  slot = getState().slot,
  type = slot?.type ?? null,
): Promise<void> => {
  const ids = filesOf(getState().frames).map(({ id }) => id);
  clearFailure(BUILDER);
  await changeDraft({ ...EMPTY_DRAFT, slot, type, typeByUser: type !== null });
  await forgetFiles(ids);
};
