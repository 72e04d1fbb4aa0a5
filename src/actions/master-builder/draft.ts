import { router } from 'expo-router';

import { saveOutput } from '@/actions/files/outputs';
import { isCutShort, withoutShortFiles } from '@/actions/files/short-files';
import { attempt, clearFailure, runJob } from '@/actions/jobs';
import { chooseMasterFile } from '@/actions/masters/choose-file';
import { makeMaster, noteFramesOf } from '@/actions/masters/masters';
import { offerToSlot } from '@/actions/project/slots';
import type { MasterType } from '@/fits/frame-info';
import type { Job } from '@/imaging/job';
import { isWatched, jobOf, useJobs } from '@/stores/jobs.store';
import type { ProjectSlot } from '@/stores/master-builder.store';
import {
  BUILDER,
  canBuild,
  filesOf,
  groupOf,
  isTicked,
  tickedProfiles,
  useBuilder,
} from '@/stores/master-builder.store';
import type { MasterRecord } from '@/stores/masters.store';
import { showNotice } from '@/stores/notice.store';
import { askChoice } from '@/stores/question.store';
import { currentSettings } from '@/stores/settings.store';

import { clearDraft, recheckFrames } from './frames';
import { changeDraft, followTicks, lostFilesOf } from './review';

const { getState, setState } = useBuilder;

/** Asks before frames that have not been built are dropped. Null if the user backs out. */
export const askAboutDraft = async (
  mayCarryOn = false,
): Promise<'clear' | 'continue' | null> => {
  const { frames, builtId } = getState();
  if (frames.length === 0 || builtId) return 'clear';
  return askChoice<'clear' | 'continue'>({
    title: { key: 'masters.builder.replaceDraft.title' },
    message: { key: 'masters.builder.replaceDraft.message' },
    choices: [
      { value: 'clear', label: { key: 'masters.builder.clear' }, fill: 'stop' },
      ...(mayCarryOn
        ? [
            {
              value: 'continue',
              label: { key: 'masters.builder.replaceDraft.keep' },
              fill: 'go',
            } as const,
          ]
        : []),
    ],
  });
};

/** Opens the builder, for a project's slot or for a type if one is given. A draft of a slot's type carries on unasked. */
export const showBuilder = async (
  wanted: Partial<ProjectSlot> = {},
): Promise<void> => {
  const { frames, builtId, type } = getState();
  const { projectId, type: wantedType } = wanted;
  const slot = projectId && wantedType ? { projectId, type: wantedType } : null;
  // A build that is running is shown as it is.
  if (!jobOf(BUILDER)) {
    const fitsSlot = frames.length > 0 && !builtId && type === slot?.type;
    const answer = fitsSlot ? 'continue' : await askAboutDraft(true);
    if (!answer) return;
    void (answer === 'continue'
      ? changeDraft({ slot })
      : clearDraft(slot, wantedType ?? null));
  }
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

export const tickFrame = (key: string, tickedByUser: boolean): void => {
  setState(({ frames }) => ({
    frames: frames.map((frame) =>
      frame.key === key ? { ...frame, tickedByUser } : frame,
    ),
  }));
  void followTicks();
};

/** Ticks one of the review's two groups in place of the other. The first is what the verdicts tick. */
export const takeGroup = (taken: number): void => {
  setState((draft) => ({
    frames: draft.frames.map((frame) => {
      const group = groupOf(draft, frame.key);
      if (group < 0) return frame;
      const isAsJudged = taken === 0 || frame.file?.rejected;
      return {
        ...frame,
        tickedByUser: isAsJudged ? undefined : group === taken,
      };
    }),
  }));
  void followTicks();
};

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
    noteFramesOf(builtId, filesOf(ticked));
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
