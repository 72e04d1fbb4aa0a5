import { router } from 'expo-router';

import { askAboutDraft } from '@/actions/master-builder/draft';
import { clearDraft } from '@/actions/master-builder/frames';
import { changeDraft } from '@/actions/master-builder/review';
import type { FrameType } from '@/fits/frame-info';
import { fileRecords } from '@/stores/files.store';
import { jobOf } from '@/stores/jobs.store';
import {
  BUILDER,
  EMPTY_DRAFT,
  useBuilder,
} from '@/stores/master-builder.store';
import { showNotice } from '@/stores/notice.store';

import { buildSets } from './building';
import { changeFrames, changeType, checkFolder } from './folder';
import type { ListedSet } from './sets';
import { changeSet, chosenBias, listSets } from './sets';
import { retypableIn } from './types';

// A set of the plan in the builder: what the user changes there goes back to the plan.

const mayTakeBuilder = async (): Promise<boolean> => {
  if (!jobOf(BUILDER)) return (await askAboutDraft()) === 'clear';
  showNotice({ key: 'masters.night.builderBusy' });
  return false;
};

export const openInBuilder = async ({
  key,
  planned,
  stored,
  ticks,
}: ListedSet): Promise<void> => {
  if (!(await mayTakeBuilder())) return;
  await clearDraft(null);
  const bias = chosenBias(stored);
  void changeDraft({
    setKey: key,
    type: planned.type,
    typeByUser: true,
    method: stored.method ?? EMPTY_DRAFT.method,
    kappa: stored.kappa ?? null,
    biasId: bias?.id ?? null,
    biasByUser: bias !== undefined,
    frames: planned.files.map(({ record }, n) => {
      const file = fileRecords.find(record.id) ?? record;
      return {
        key: file.id,
        name: file.displayName,
        file,
        candidate: planned.checked[n]!,
        verdict: planned.verdicts[n]!,
        // A rejection is not a tick, and can be taken back in the Library.
        tickedByUser: file.rejected && !ticks[n] ? undefined : ticks[n],
      };
    }),
  });
  router.navigate('/builder');
};

const keepChanges = async (key: string): Promise<void> => {
  const { frames, method, kappa, biasId, biasByUser } = useBuilder.getState();
  changeFrames(
    new Map(frames.map((frame) => [frame.key, { ticked: frame.tickedByUser }])),
  );
  changeSet(key, {
    method,
    kappa: kappa ?? undefined,
    biasId: biasByUser ? biasId : undefined,
  });
  const checked = listSets().find((set) => set.key === key)?.planned.checked;
  // After a relink the plan's samples are out of date.
  if (checked && frames.some(({ candidate }, n) => candidate !== checked[n]))
    await checkFolder();
};

export const leaveBiasToPlan = (key: string): Promise<void> => {
  changeSet(key, { biasId: undefined });
  return changeDraft({ biasByUser: false });
};

export const leaveSet = async (): Promise<void> => {
  const { setKey } = useBuilder.getState();
  if (setKey) await Promise.all([keepChanges(setKey), clearDraft(null)]);
};

/** Goes back to the plan, which sorts these frames again. */
export const retypeOpenSet = async (
  { planned }: ListedSet,
  type: FrameType,
): Promise<void> => {
  if (type === planned.type) return;
  const left = leaveSet();
  router.back();
  await left;
  await changeType(retypableIn(planned.files), type);
};

/** Goes back to the plan, which builds this set and what it needs. */
export const buildOpenSet = async (key: string): Promise<void> => {
  router.back();
  await keepChanges(key);
  changeSet(key, { ticked: true });
  await buildSets(key);
};
