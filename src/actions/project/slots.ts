import type { MasterType } from '@/fits/frame-info';
import { isEligible, matchMaster } from '@/imaging/matching/match';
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
  const [was, is] = [before, { ...before, ...change }].map((project) =>
    setupOf(project)
      .groups.map(({ masters }) => masters[type]?.id)
      .join(),
  );
  if (was === is) projectRecords.patch(id, change);
  else markChanged(before, change);
};

/**
 * For a master that was built from a slot. Automatic gives it to the lights that it suits, and
 * leaves the other nights theirs. A slot that it cannot fill in that way takes it as a choice by hand.
 */
export const offerToSlot = (
  id: string,
  type: MasterType,
  masterId: string,
): void => {
  const project = projectRecords.find(id);
  if (!project) return;
  const { slots, groups, request } = setupOf(project);
  const { automatic, taken } = slots[type];
  const built = request.masters.find((master) => master.id === masterId);
  const suits = groups.some(
    ({ typical }) =>
      built &&
      isEligible(
        matchMaster(type, built.info, { kind: 'lights', frames: [typical] }),
      ),
  );
  const staysAutomatic =
    automatic && (suits || taken.some(({ lost }) => !lost));
  chooseForSlot(id, type, staysAutomatic ? undefined : masterId);
  if (staysAutomatic && suits) markChanged(project);
};

const slotHolding = (
  project: ProjectRecord,
  masterId: string,
): Slot | undefined =>
  Object.values(setupOf(project).slots).find(({ taken }) =>
    taken.some(({ id }) => id === masterId),
  );

/** Those that give this master to any of their lights, by hand or on Automatic. */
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
 * Call it before a master is removed. A choice by hand that Automatic would replace
 * unnoticed becomes None. Any other slot takes the next best, or the next that is built.
 */
export const emptySlotsOf = (masterId: string): void => {
  const others = { ...masterRecords.use.getState().byId };
  const name = others[masterId]?.name;
  delete others[masterId];
  for (const project of projectRecords.all()) {
    const slot = slotHolding(project, masterId);
    if (!slot) continue;
    const { type, automatic } = slot;
    const released = { ...project, ...withChoice(project, type, undefined) };
    const isReplaced =
      !automatic &&
      setupOf(released, undefined, others).slots[type].taken.length > 0;
    projectRecords.patch(project.id, {
      ...withChoice(project, type, isReplaced ? null : undefined),
      removedMasters: { ...project.removedMasters, [type]: name },
    });
  }
};
