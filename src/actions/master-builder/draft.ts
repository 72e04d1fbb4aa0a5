import { router } from 'expo-router';

import { saveOutput } from '@/actions/files/outputs';
import { isCutShort, withoutShortFiles } from '@/actions/files/short-files';
import { attempt, clearFailure, runJob } from '@/actions/jobs';
import { chooseMasterFile } from '@/actions/masters/choose-file';
import { makeMaster } from '@/actions/masters/masters';
import { offerToSlot } from '@/actions/project/slots';
import type { MasterType } from '@/fits/frame-info';
import type { Job } from '@/imaging/job';
import { isWatched, jobOf, useJobs } from '@/stores/jobs.store';
import type { ProjectSlot } from '@/stores/master-builder.store';
import {
  BUILDER,
  canBuild,
  filesOf,
  isTicked,
  tickedProfiles,
  useBuilder,
} from '@/stores/master-builder.store';
import type { MasterRecord } from '@/stores/masters.store';
import { showNotice } from '@/stores/notice.store';
import { currentSettings } from '@/stores/settings.store';

import { clearDraft, recheckFrames } from './frames';
import { changeDraft, lostFilesOf } from './review';

const { getState, setState } = useBuilder;

/**
 * Opens the builder, for a project's slot or for a type if one is given. A draft
 * of that type carries on, unless its master has been built.
 */
export const showBuilder = (wanted: Partial<ProjectSlot> = {}): void => {
  const { frames, builtId, type } = getState();
  const { projectId, type: wantedType } = wanted;
  const slot = projectId && wantedType ? { projectId, type: wantedType } : null;
  const carriesOn =
    frames.length > 0 && !builtId && type === (wantedType ?? type);
  // A build that is running is shown as it is.
  if (!jobOf(BUILDER))
    void (carriesOn
      ? changeDraft({ slot })
      : clearDraft(slot, wantedType ?? null));
  router.navigate('/builder');
};

/** Ticks were set against the verdicts for one type, and go with it. */
export const chooseType = (type: MasterType): Promise<void> => {
  const { frames, type: before } = getState();
  return changeDraft({
    type,
    typeByUser: true,
    frames:
      before === null || before === type
        ? frames
        : frames.map(({ tickedByUser, ...frame }) => frame),
  });
};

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

export const buildDraft = async (): Promise<void> => {
  const draft = getState();
  const { type, method, review, slot } = draft;
  if (!type || !canBuild(draft) || jobOf(BUILDER)) return;
  const recipe = {
    type,
    method,
    kappa: draft.kappa ?? currentSettings().defaultKappa,
    subtraction: review?.subtraction ?? null,
  };
  const ticked = draft.frames.filter(isTicked);
  const build = (job: Job): Promise<string> =>
    withoutShortFiles(filesOf(ticked), () => {
      const whole = ticked.filter(({ file }) => file && !isCutShort(file));
      return makeMaster({ ...recipe, frames: tickedProfiles(whole) }, job);
    });
  await attempt(BUILDER, async () => {
    const builtId = await runJob(BUILDER, build);
    setState({ builtId });
    if (slot?.type === type) offerToSlot(slot.projectId, type, builtId);
    if (isWatched(BUILDER)) router.push(`/master/${builtId}?built=1`);
    else showNotice({ key: 'masters.builder.built' });
  });
  if (!useJobs.getState().failures[BUILDER]) return;
  // Checking again marks the frames that went missing, so that the rest can be built.
  await recheckFrames().catch(() => {});
  if (lostFilesOf(getState()).length > 0) clearFailure(BUILDER);
};

/** Saving the master just built ends its draft, and leads back past the builder. */
export const saveMaster = async (
  { id, name, fileRefId }: MasterRecord,
  overBuilder: boolean,
): Promise<void> => {
  if (!(await saveOutput(fileRefId, name))) return;
  if (getState().builtId !== id || jobOf(BUILDER)) return;
  if (overBuilder) router.dismiss(2);
  await clearDraft(null);
};
