import type { MasterType } from '@/fits/frame-info';
import { masterRecords } from '@/stores/masters.store';
import type { ProjectRecord } from '@/stores/project.store';
import { projectRecords } from '@/stores/project.store';

import { markChanged } from './project';
import type { Slot } from './setup';
import { setupOf } from './setup';

const without = <T>(
  slots: Partial<Record<MasterType, T>>,
  type: MasterType,
): Partial<Record<MasterType, T>> => {
  const { [type]: _, ...others } = slots;
  return others;
};

const withChoice = (
  { chosenMasters }: ProjectRecord,
  type: MasterType,
  masterId: string | null | undefined,
): Pick<ProjectRecord, 'chosenMasters'> => {
  const others = without(chosenMasters, type);
  return {
    chosenMasters:
      masterId === undefined ? others : { ...others, [type]: masterId },
  };
};

/** A master's id or null for None, as the user's own choice; undefined lets the slot fill itself. */
export const chooseForSlot = (
  id: string,
  type: MasterType,
  masterId: string | null | undefined,
): void => {
  const before = projectRecords.find(id);
  if (!before) return;
  const change = {
    ...withChoice(before, type, masterId),
    removedMasters: without(before.removedMasters, type),
  };
  const [was, is] = [before, { ...before, ...change }].map(
    (project) => setupOf(project).slots[type].filled?.master.id,
  );
  if (was === is) projectRecords.patch(id, change);
  else markChanged(before, change);
};

const slotHolding = (
  project: ProjectRecord,
  masterId: string,
): Slot | undefined =>
  Object.values(setupOf(project).slots).find(
    ({ filled }) => filled?.master.id === masterId,
  );

export const projectsUsingMaster = (masterId: string): ProjectRecord[] =>
  projectRecords.all().filter((project) => slotHolding(project, masterId));

/** Stored with the flat, so it changes every project that uses it. */
export const stateFlatHoldsBias = (
  masterId: string,
  holdsBias: boolean,
): void => {
  masterRecords.patch(masterId, { holdsBias });
  for (const project of projectsUsingMaster(masterId)) markChanged(project);
};

/**
 * Call it before a master is removed. A slot that another listed master would
 * fill unnoticed is set to None. Otherwise it takes the next match that is built.
 */
export const emptySlotsOf = (masterId: string): void => {
  for (const project of projectRecords.all()) {
    const slot = slotHolding(project, masterId);
    if (!slot) continue;
    const hasOtherMatch = slot.ranked.some(
      ({ fit, master }) => fit === 'full' && master.id !== masterId,
    );
    projectRecords.patch(project.id, {
      ...withChoice(project, slot.type, hasOtherMatch ? null : undefined),
      removedMasters: {
        ...project.removedMasters,
        [slot.type]: slot.filled!.master.name,
      },
    });
  }
};
