import type { MasterType } from '@/fits/frame-info';
import type { ProjectRecord } from '@/stores/projects.store';
import { projectRecords } from '@/stores/projects.store';

import type { Slot } from './project-setup';
import { setupOf } from './project-setup';
import { editProject } from './projects';

const withChoice = (
  { chosenMasters }: ProjectRecord,
  type: MasterType,
  masterId: string | null | undefined,
): Pick<ProjectRecord, 'chosenMasters'> => {
  const chosen = { ...chosenMasters, [type]: masterId };
  if (masterId === undefined) delete chosen[type];
  return { chosenMasters: chosen };
};

/** A master's id or null for None, as the user's own choice; undefined lets the slot fill itself. */
export const chooseForSlot = (
  id: string,
  type: MasterType,
  masterId: string | null | undefined,
): void => editProject(id, (project) => withChoice(project, type, masterId));

const slotHolding = (
  project: ProjectRecord,
  masterId: string,
): Slot | undefined =>
  Object.values(setupOf(project).slots).find(
    ({ filled }) => filled?.master.id === masterId,
  );

export const projectsUsingMaster = (masterId: string): ProjectRecord[] =>
  projectRecords.all().filter((project) => slotHolding(project, masterId));

/**
 * Before a master is removed. No other that is already there slips into its
 * slots unseen, but one that is built to replace it does.
 */
export const emptySlotsOf = (masterId: string): void => {
  for (const project of projectRecords.all()) {
    const slot = slotHolding(project, masterId);
    if (!slot) continue;
    const hasUnderstudy = slot.ranked.some(
      ({ fit, master }) => fit === 'full' && master.id !== masterId,
    );
    projectRecords.patch(
      project.id,
      withChoice(project, slot.type, hasUnderstudy ? null : undefined),
    );
  }
};
