import { judgedLightsOf } from '@/actions/figures/measuring';
import { frameFileOf } from '@/actions/files/files';
import { CUT_SHORT } from '@/actions/files/short-files';
import { explainFault } from '@/fits/fault';
import type { MasterType } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import type { MasterFiles } from '@/imaging/calibration/masters';
import { findMasterFault } from '@/imaging/calibration/masters';
import { chooseMasters, masterFilesOf } from '@/imaging/choice/choose-masters';
import { chooseLights } from '@/imaging/stack/choose-lights';
import { withMosaics } from '@/imaging/stack/mosaics';
import type { LightVerdict } from '@/imaging/stars/judge-lights';
import { flawIn } from '@/imaging/stars/judge-lights';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords, infoOf } from '@/stores/files.store';
import { listMasters, masterRecords } from '@/stores/masters.store';
import type { ProjectRecord } from '@/stores/project.store';

import type { ProjectGroup, ProjectMaster, ProjectRequest } from './choice';
import { isCleared, requestFor, takenFor } from './choice';

export interface Slot {
  type: MasterType;
  /** One by hand, or as many as Automatic gives the groups. */
  taken: ProjectMaster[];
  /** The user has made no choice. */
  automatic: boolean;
  /** Why the slot can do without a master, or null if it should have one. */
  excuse: 'calibrated' | 'spare' | null;
  /** The name of a master that was removed from it, while it is empty. */
  removed: string | null;
}

export interface SetupLight {
  file: FileRecord;
  /** Its tick, as shown. */
  included: boolean;
  /** Of another target or filter than the one chosen. */
  aside: boolean;
  verdict: LightVerdict | null;
  /** Its bad verdict or its rejection, which leaves it unticked unless the user ticks it. */
  flaw: Phrase | null;
  /** Why an included light will be skipped. */
  misfit: Phrase | null;
}

/** A project with its records joined: what a stack would be given, and what stops one. */
export interface ProjectSetup {
  lights: SetupLight[];
  included: FileRecord[];
  /** The included lights that fit each other, the reference first, each with the mosaic that it is stacked by. */
  usable: FileRecord[];
  /** The same lights by night and setting, the reference's first, each group with its masters. */
  groups: ProjectGroup[];
  request: ProjectRequest;
  /** False until the pixels have been asked all that the choice depends on. */
  isChecked: boolean;
  slots: Record<MasterType, Slot>;
  /** Those that fill the slots, less a lost bias that is not needed. */
  masters: ProjectMaster[];
  fitDark: boolean;
  /** The included lights and the chosen masters that need a relink. A stack can do without a light that is cut short, but not without such a master. */
  stale: FileRecord[];
  /** Those masters that the system cleared before they were saved, which no relink brings back. */
  cleared: ProjectMaster[];
  blocker: Phrase | null;
}

const REJECTED: Phrase = { key: 'projects.lights.rejected' };

const slotOf = (
  type: MasterType,
  { removedMasters }: ProjectRecord,
  groups: ProjectGroup[],
  request: ProjectRequest,
): Slot => {
  const taken = takenFor(type, groups, request);
  const canDoWithout = (group: ProjectGroup): boolean =>
    type === 'bias' ? group.isBiasSpare : group.isCalibrated;
  const excuse = groups[0]?.isCalibrated ? 'calibrated' : 'spare';
  return {
    type,
    taken,
    automatic: request.byHand[type] === undefined,
    excuse: groups.length > 0 && groups.every(canDoWithout) ? excuse : null,
    removed: (taken.length === 0 && removedMasters[type]) || null,
  };
};

/** Each group's masters as a stack takes them, with one file for a master that several share. */
export const masterFilesIn = ({
  masters,
  fitDark,
}: ProjectSetup): ((group: ProjectGroup) => MasterFiles) => {
  const files = new Map(masters.map((one) => [one, frameFileOf(one.file)]));
  return (group) => masterFilesOf(group, fitDark, (one) => files.get(one)!);
};

const nameCleared = ([first, ...others]: ProjectMaster[]): Phrase | undefined =>
  first && {
    key: `projects.start.${others.length > 0 ? 'clearedMany' : 'cleared'}`,
    values: { name: first.name, count: others.length },
  };

const nameStale = ([first, ...others]: FileRecord[]): Phrase | null => {
  if (!first) return null;
  const name = first.displayName;
  if (others.length > 0)
    return {
      key: 'projects.start.staleMany',
      values: { name, count: others.length },
    };
  const cause: Phrase | false = first.replaced
    ? { key: 'files.replaced' }
    : first.accessState === 'short' && CUT_SHORT;
  return cause
    ? { key: 'faults.inFile', values: { name, cause } }
    : { key: 'projects.start.stale', values: { name } };
};

/** All that the project lists, ticked or not. */
export const lightFilesOf = (
  { lights }: Pick<ProjectRecord, 'lights'>,
  filesById = fileRecords.use.getState().byId,
): FileRecord[] =>
  lights.flatMap(({ fileRefId }) => filesById[fileRefId] ?? []);

export const setupOf = (
  project: ProjectRecord,
  filesById = fileRecords.use.getState().byId,
  mastersById = masterRecords.use.getState().byId,
  judged = judgedLightsOf(lightFilesOf(project, filesById)),
): ProjectSetup => {
  const listed = project.lights.flatMap(
    ({ fileRefId, included, choice, aside = false }) => {
      const file = filesById[fileRefId];
      if (!file) return [];
      const verdict = judged.get(file.id)?.verdict ?? null;
      const flaw = flawIn(verdict) ?? (file.rejected ? REJECTED : null);
      const ticked = included && (!flaw || choice === 'kept');
      return [{ file, included: ticked, aside, verdict, flaw }];
    },
  );
  const included = listed
    .filter((light) => light.included)
    .map(({ file }) => file);
  const candidates = withMosaics(
    included.map((file) => ({
      name: file.displayName,
      info: infoOf(file),
      patternByHand: file.patternByHand,
      figures: judged.get(file.id)?.figures,
      verdict: judged.get(file.id)?.verdict,
      flaw: file.accessState === 'short' ? CUT_SHORT : null,
    })),
  );
  const fitting = chooseLights(candidates);
  // One light is too few to stack, but enough to find masters for.
  const usable = (included.length === 1 ? [0] : fitting.usable).map(
    (index) => ({
      ...included[index]!,
      patternByHand: candidates[index]!.patternByHand ?? null,
    }),
  );
  const misfits = new Map(
    fitting.skipped.map(({ index, reason }) => [included[index], reason]),
  );

  const library = listMasters(filesById, mastersById);
  const request = requestFor(project, usable, library);
  const { groups, wanted } = chooseMasters(request);
  const slot = (type: MasterType): Slot =>
    slotOf(type, project, groups, request);
  const masters = [
    ...new Set(groups.flatMap((group) => Object.values(group.masters))),
  ].filter((master) => master !== undefined);
  const cleared = masters.filter(isCleared);
  const stale = [
    ...included.filter(({ accessState }) => accessState === 'stale'),
    ...masters
      .map(({ file }) => file)
      .filter(({ accessState }) => accessState !== 'ok'),
  ];
  const blocker =
    fitting.blocker ??
    groups
      .map(({ typical, masters, flatHoldsBias }) =>
        findMasterFault(typical, { ...masters, flatHoldsBias }),
      )
      .find(Boolean);
  return {
    lights: listed.map((light) => ({
      ...light,
      misfit: misfits.get(light.file) ?? null,
    })),
    included,
    usable,
    groups,
    request,
    isChecked: wanted.length === 0,
    slots: { bias: slot('bias'), dark: slot('dark'), flat: slot('flat') },
    masters,
    fitDark: project.fitDark,
    stale,
    cleared,
    blocker:
      nameCleared(cleared) ??
      nameStale(stale) ??
      (blocker ? explainFault(blocker) : null),
  };
};
